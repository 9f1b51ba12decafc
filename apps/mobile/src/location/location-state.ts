import type { Barrier, Fix, Permission } from '../device/locator/types';

/** From here up, a fix names a part of town rather than a street. */
const APPROXIMATE_FROM_M = 1000;

const ON = ['asking', 'locating', 'ready', 'approximate', 'noFix'] as const;

/** `lapsed`: an "Allow Once" ran out, so turning the toggle on will ask again. */
type LocationStatus = (typeof ON)[number] | 'off' | 'lapsed' | Barrier;

/** It holds no coordinates: they go from the system straight into a request. */
export interface LocationState {
  status: LocationStatus;
  /** What the system last said. Null until it has been read. */
  permission: Permission | null;
  /** A submit has waited long enough to be offered a way on without a fix. */
  isOverdue: boolean;
}

export type LocationEvent =
  | { type: 'switchedOn' | 'switchedOff' | 'searching' | 'overdue' | 'waitEnded' }
  /** `answered` follows the toggle, and `reread` a return from elsewhere. */
  | { type: 'answered' | 'reread'; permission: Permission }
  | { type: 'searched'; fix: Fix };

export const INITIAL_LOCATION: LocationState = {
  status: 'off',
  permission: null,
  isOverdue: false,
};

export function isOn(status: LocationStatus): boolean {
  return ON.some(on => on === status);
}

function afterReread(status: LocationStatus, permission: Permission): LocationStatus {
  // Android reports a return when its own prompt closes, just ahead of the answer.
  if (status === 'off' || status === 'asking') return status;
  if (permission === 'granted') return isOn(status) ? status : 'off';
  if (permission === 'undetermined') return isOn(status) ? 'lapsed' : status;
  return permission;
}

function afterSearch(fix: Fix): LocationStatus {
  if (fix.type !== 'found') return fix.type;
  return fix.coordinates.accuracyM < APPROXIMATE_FROM_M ? 'ready' : 'approximate';
}

export function reduceLocation(state: LocationState, event: LocationEvent): LocationState {
  switch (event.type) {
    case 'switchedOn':
      return { ...state, status: 'asking' };
    case 'switchedOff':
      return { ...state, status: 'off' };
    case 'answered': {
      const { permission } = event;
      if (state.status !== 'asking') return { ...state, permission };
      const refusal = permission === 'undetermined' ? 'denied' : permission;
      return { ...state, permission, status: refusal === 'granted' ? 'locating' : refusal };
    }
    case 'reread':
      return {
        ...state,
        permission: event.permission,
        status: afterReread(state.status, event.permission),
      };
    case 'searching':
      return state.status === 'noFix' ? { ...state, status: 'locating' } : state;
    case 'searched':
      return isOn(state.status) ? { ...state, status: afterSearch(event.fix) } : state;
    case 'overdue':
      return { ...state, isOverdue: true };
    case 'waitEnded':
      return { ...state, isOverdue: false };
  }
}
