import { opener } from '../device/opener';
import { showNotice } from './notices';

export function openLink(url: string): void {
  opener.openUrl(url).catch(() => showNotice('The link could not be opened.', 'error'));
}
