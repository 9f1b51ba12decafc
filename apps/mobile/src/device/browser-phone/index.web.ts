import type { BrowserPhone, PhoneFrame } from './types';

const frame = window.frameElement as PhoneFrame | null;
if (!frame) throw new Error(`This page runs inside the preview. Open ${location.origin}/ instead.`);

export const phone: BrowserPhone = frame.phone;
