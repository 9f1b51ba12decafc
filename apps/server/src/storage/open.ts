import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createLog, type Log } from '../log';
import { SetupError, type Settings } from '../settings/settings';
import { openSqlite, SQLITE_FILE } from './sqlite';
import type { Storage } from './storage';

async function open(settings: Settings, serverLog: Log | undefined): Promise<Storage> {
  if (settings.ASIDE_DATABASE_URL) {
    const { openPostgres } = await import('./postgres');
    return openPostgres(
      settings.ASIDE_DATABASE_URL,
      serverLog ?? createLog('silent'),
      serverLog !== undefined
    );
  }
  await mkdir(settings.ASIDE_DATA_DIR, { recursive: true, mode: 0o700 });
  return openSqlite(join(settings.ASIDE_DATA_DIR, SQLITE_FILE));
}

/** Opens the database that the settings name, migrated to this release. A command passes no log. */
export function openStorage(settings: Settings, serverLog?: Log): Promise<Storage> {
  return open(settings, serverLog).catch((error: NodeJS.ErrnoException) => {
    const name = settings.ASIDE_DATABASE_URL ? 'ASIDE_DATABASE_URL' : 'ASIDE_DATA_DIR';
    throw new SetupError(`${name} cannot be opened: ${error.message || error.code}`);
  });
}
