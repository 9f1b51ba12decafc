import { api } from '../api';
import { useUser } from '../user';

/** The user's record is saved where both the app and the extension read it. */
export function hasConsent(): boolean {
  return useUser.getState().me?.aiConsent ?? false;
}

export async function giveConsent(): Promise<void> {
  await api.updateMe({ aiConsent: true });
}

/** The next prompt asks again before it leaves the phone. */
export async function withdrawConsent(): Promise<void> {
  await api.updateMe({ aiConsent: false });
}
