import type { KeyboardSetup } from './types';

export const keyboardSetup: KeyboardSetup | null = null;
