import { phone } from '../browser-phone';
import type { ChatHost } from './types';

export const chatHost: ChatHost = phone.chatHost;
export const shareHost: ChatHost = phone.shareHost;
