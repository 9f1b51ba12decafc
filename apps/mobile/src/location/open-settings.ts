import { opener } from '../device/opener';
import { showNotice } from '../ui';

export function openSettings(): void {
  opener.openSettings().catch(() => showNotice('Open Settings from the home screen.', 'error'));
}
