import { open } from 'node:fs/promises';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, sql, SqliteDialect, type SqliteDatabase, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import { migrate } from './migrate';
import type { Db, Tables } from './schema';
import { shareSync } from './shared-sync';
import type { Storage } from './storage';

export const SQLITE_FILE = 'aside.sqlite';

const BUSY_MS = 5000;

function withCachedStatements(sqlite: Database.Database): SqliteDatabase {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    // A plain `begin` fails at its first write if another process, such as a command, has written.
    memoMethod: text => sqlite.prepare(text === 'begin' ? 'begin immediate' : text),
  });
  return {
    prepare(text) {
      // SQLite has rolled back by itself after a full disk, and a second error would hide that one.
      return statements.memo(text === 'rollback' && !sqlite.inTransaction ? 'select 1' : text);
    },
    close: () => void sqlite.close(),
  };
}

export async function openSqlite(path: string): Promise<Storage> {
  const sqlite = new Database(path, { timeout: BUSY_MS });
  sqlite.pragma('journal_mode = WAL');
  // FULL differs from NORMAL only in syncing the log after each commit, which would stop the event
  // loop. `write` does that sync itself, off the loop and once for all the commits that are waiting.
  sqlite.pragma('synchronous = NORMAL');
  sqlite.pragma('secure_delete = ON');
  const dialect = new SqliteDialect({ database: withCachedStatements(sqlite) });
  const db: Db = new Kysely<Tables>({ dialect });

  // Kysely takes no lock on SQLite, so two first starts would race.
  sqlite.exec('begin immediate');
  await migrate(db);
  sqlite.exec('commit');

  const log = await open(`${path}-wal`, 'r+');
  const sync = shareSync(() => log.datasync());

  return {
    db,
    async write(work) {
      const result = await db.transaction().execute(work);
      await sync.request();
      return result;
    },
    synced: sync.settled,
    scrub: () =>
      db.connection().execute(async () => {
        // Waiting for a reader, such as a backup, would stop the event loop.
        sqlite.pragma('busy_timeout = 0');
        try {
          return sqlite.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0;
        } finally {
          sqlite.pragma(`busy_timeout = ${BUSY_MS}`);
        }
      }),
    async snapshot(folder) {
      const copyPath = join(folder, SQLITE_FILE);
      await sql`vacuum into ${copyPath}`.execute(db);
      const copy = new Database(copyPath, { readonly: true });
      const keys = copy.prepare<[], string>('select key from media').pluck().all();
      copy.close();
      return keys;
    },
    // One process serves a SQLite database, so there is nobody to tell.
    signals: { send: () => undefined, listen: () => undefined },
    async close() {
      await sync.settled();
      await log.close();
      await db.destroy();
    },
  };
}
