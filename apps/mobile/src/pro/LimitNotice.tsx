import { APP_NAME } from '@aside/contract';
import type { ReactElement } from 'react';
import { opener } from '../device/opener';
import { Banner, formatWait, formatWhen, showNotice } from '../ui';
import { useUser } from '../user';
import { useNow } from './use-now';

export function useIsAtLimit(): boolean {
  return useUser(state => state.me?.quota.remaining === 0);
}

function openPlans(): void {
  opener
    .openApp('upgrade')
    .catch(() => showNotice(`Open ${APP_NAME} from your home screen to see plans.`, 'error'));
}

/** States the facts and points to the app: Apple allows no marketing inside an extension. */
export function LimitNotice(): ReactElement | null {
  const isAtLimit = useIsAtLimit();
  const resetAt = useUser(state => state.me?.quota.resetAt);
  const now = useNow();
  if (!isAtLimit) return null;
  return (
    <Banner
      tone="warning"
      title="Daily limit reached"
      detail={
        resetAt ? `Resets in ${formatWait(resetAt, now)}, ${formatWhen(resetAt, now)}.` : undefined
      }
      action={{ label: 'See plans', onPress: openPlans }}
    />
  );
}
