import { showSheet, START_OVER } from '../phone/sheets';

// Other programs may have used this port, and their data is not ours to erase.
const isOurs = (name: string): boolean => /^aside[/-]/.test(name);

export async function startOver(): Promise<void> {
  if ((await showSheet(START_OVER)) !== 'erase') return;
  await Promise.all((await caches.keys()).filter(isOurs).map(name => caches.delete(name)));
  for (const key of Object.keys(localStorage).filter(isOurs)) localStorage.removeItem(key);
  location.replace('/');
}
