import { describe, expect, test } from 'vitest';
import { formatDate, formatMoment, formatWait, formatWhen } from './time';

const at = (day: number, hour: number, minute = 0, second = 0) =>
  new Date(2027, 0, day, hour, minute, second);

describe('a time', () => {
  const now = at(6, 23, 50).getTime();

  test('is tomorrow as soon as it is past midnight', () => {
    expect(formatWhen(at(7, 0, 5).toISOString(), now)).toMatch(/^tomorrow at /);
  });

  test('is today however many hours ago the day began', () => {
    expect(formatMoment(at(6, 0, 1).toISOString(), now)).toMatch(/^Today at /);
  });

  test('has its date once it is older than yesterday', () => {
    const time = at(4, 12).toISOString();
    expect(formatWhen(at(5, 12).toISOString(), now)).toMatch(/^yesterday at /);
    expect(formatWhen(time, now)).toContain(`${formatDate(time)} at `);
  });
});

test.each([
  [at(7, 9, 59, 58), '22 h'],
  [at(6, 15, 20), '3 h 20 min'],
  [at(6, 12, 4, 1), '5 min'],
  [at(6, 11), '1 min'],
])('a wait from noon until %s reads %s', (time, words) => {
  expect(formatWait(time.toISOString(), at(6, 12).getTime())).toBe(words);
});
