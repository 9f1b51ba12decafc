/** Does nothing in a build with no key. */
export interface CrashReporter {
  start(): void;
  setUser(id: string | null): void;
  report(error: Error): void;
}
