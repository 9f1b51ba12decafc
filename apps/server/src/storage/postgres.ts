import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Log } from '../log';
import { migrate } from './migrate';
import { dump } from './postgres-dump';
import { openSignals } from './postgres-signals';
import type { Db, Tables } from './schema';
import type { Storage } from './storage';

const CONNECT_MS = 3000;

export async function openPostgres(connectionString: string, log: Log): Promise<Storage> {
  // Times and counts are all far below 2^53.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const config = { connectionString, connectionTimeoutMillis: CONNECT_MS, keepAlive: true };
  const pool = new pg.Pool(config);
  // A lost connection also rejects its query. Unheard, these events would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', () => undefined));

  const db: Db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await migrate(db);
  const signals = await openSignals(config, log);

  return {
    db,
    write: work => db.transaction().execute(work),
    // PostgreSQL shows a commit only after syncing it, and autovacuum reclaims deleted rows.
    synced: async () => undefined,
    scrub: async () => true,
    snapshot: folder => dump(db, connectionString, folder),
    signals,
    async close() {
      await signals.close();
      await db.destroy();
    },
  };
}
