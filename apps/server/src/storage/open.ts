import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Log } from '../log';
import type { Settings } from '../settings/settings';
import { openSqlite, SQLITE_FILE } from './sqlite';
import type { Storage } from './storage';

/** Opens the database that the settings name, migrated to this release. */
export async function openStorage(settings: Settings, log: Log): Promise<Storage> {
  if (settings.ASIDE_DATABASE_URL) {
    const { openPostgres } = await import('./postgres');
    return openPostgres(settings.ASIDE_DATABASE_URL, log);
  }
  await mkdir(settings.ASIDE_DATA_DIR, { recursive: true, mode: 0o700 });
  return openSqlite(join(settings.ASIDE_DATA_DIR, SQLITE_FILE));
}
