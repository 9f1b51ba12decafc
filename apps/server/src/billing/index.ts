import type { Routes } from '../http/routes';
import type { Services } from '../services';
import { createChecks } from './checks';
import { billingRoutes } from './routes';
import { openStores } from './stores';

export interface Billing {
  routes: Routes;
  sweep(): Promise<void>;
  /** Waits for the checks that routes have started, so that storage can be closed. */
  close(): Promise<void>;
}

export function createBilling(services: Services): Billing {
  const stores = openStores(services);
  const checks = createChecks(services, stores);
  return {
    routes: billingRoutes(services, stores, checks),
    sweep: checks.sweep,
    close: checks.idle,
  };
}
