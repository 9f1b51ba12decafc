import { DAY_MS, HOUR_MS, MINUTE_MS } from '@aside/contract';

const NEAR_DAYS: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Counts dates and not hours, as a day that changes the clocks has 23 or 25. */
function localDay(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/** "Feb 6, 2027", in the phone's own format. */
export function formatDate(time: string): string {
  return new Date(time).toLocaleDateString(undefined, { dateStyle: 'medium' });
}

/** For the middle of a sentence: "tomorrow at 4:59 AM", or "Feb 6, 2027 at 4:59 AM". */
export function formatWhen(time: string, now: number): string {
  const date = new Date(time);
  const day = NEAR_DAYS[localDay(date) - localDay(new Date(now))] ?? formatDate(time);
  return `${day} at ${date.toLocaleTimeString(undefined, { timeStyle: 'short' })}`;
}

/** To stand alone: "Today at 2:05 PM". */
export function formatMoment(time: string, now: number): string {
  const when = formatWhen(time, now);
  return when.charAt(0).toUpperCase() + when.slice(1);
}

/** "22 h", "3 h 20 min" or "5 min". It rounds up, so that a wait never reads as over. */
export function formatWait(time: string, now: number): string {
  const wait = Math.max(1, Math.ceil((Date.parse(time) - now) / MINUTE_MS)) * MINUTE_MS;
  const hours = Math.floor(wait / HOUR_MS);
  const minutes = (wait % HOUR_MS) / MINUTE_MS;
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}
