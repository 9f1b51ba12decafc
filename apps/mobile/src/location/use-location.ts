import { api } from '../api';
import { environment } from '../device/environment';
import { locator } from '../device/locator';
import type { Permission } from '../device/locator/types';
import { onUserCleared, useUser } from '../user';
import { createLocationStore } from './location-store';

function recordConsent(permission: Permission): void {
  const { me } = useUser.getState();
  const locationConsent = permission === 'granted';
  // With the phone's own switch off, iOS does not say what the person chose for this app.
  if (!me || permission === 'servicesOff' || me.locationConsent === locationConsent) return;
  // The next reading tries again.
  api.updateMe({ locationConsent }).catch(() => undefined);
}

export const useLocation = createLocationStore(locator, recordConsent);

export const { locationForSubmit, switchOff } = useLocation.getState();

function reread(): void {
  void useLocation.getState().reread();
}

environment.onForeground(reread);
locator.onPermissionChange?.(reread);
onUserCleared(switchOff);
useUser.subscribe(({ me }, before) => {
  if (me?.id !== before.me?.id || me?.locationConsent !== before.me?.locationConsent) reread();
});
