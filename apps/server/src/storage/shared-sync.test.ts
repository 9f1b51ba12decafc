import { setImmediate as tick } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { shareSync } from './shared-sync';

test('commits that land during a sync wait for the next one, and share it', async () => {
  const finishers = [];
  const sync = shareSync(() => new Promise(resolve => finishers.push(resolve)));
  const first = sync.request();
  await tick();
  const acknowledged = vi.fn();
  const later = Promise.all([sync.request(), sync.request(), sync.request()]).then(acknowledged);
  finishers[0]();
  await first;
  await tick();
  expect(acknowledged).not.toHaveBeenCalled();
  finishers[1]();
  await later;
  expect(finishers).toHaveLength(2);
});

test('a failed sync fails its commits, and not the next ones', async () => {
  const sync = shareSync(vi.fn().mockRejectedValueOnce(new Error('ENOSPC')).mockResolvedValue());
  await expect(sync.request()).rejects.toThrow('ENOSPC');
  await expect(sync.request()).resolves.toBeUndefined();
});
