/** Epoch milliseconds. Every rule takes its time from here, so that a test can move it. */
export interface Clock {
  now(): number;
}

export function isoTime(time: number): string;
export function isoTime(time: number | null): string | null;
export function isoTime(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}
