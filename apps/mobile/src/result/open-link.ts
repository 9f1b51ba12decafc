import { opener } from '../device/opener';
import { showNotice } from '../ui';

export function openLink(url: string): void {
  opener.openUrl(url).catch(() => showNotice('The link could not be opened.', 'error'));
}
