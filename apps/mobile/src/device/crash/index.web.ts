import type { CrashReporter } from './types';

/** The preview sends no reports. React has already written the error to the console. */
export const crashReporter: CrashReporter = { start() {}, setUser() {}, report() {} };
