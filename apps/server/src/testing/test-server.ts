import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { DayCount } from '@aside/contract';
import { startProviderStandIns, type ProviderStandIns } from '@aside/stand-ins';
import { createLog } from '../log';
import { startServer, type RunningServer } from '../server';
import type { Services } from '../services';
import { changeUser } from '../sessions/users';
import { parseSettings, type Environment } from '../settings/settings';
import type { Clock } from '../time';
import { createCall, createUser, type Call, type TestUser } from './client';
import { providerEnv } from './provider-env';

export interface TestServerOptions {
  /** Over the defaults. An empty value unsets one, such as a provider's key. */
  env?: Environment;
  previewDir?: string | undefined;
  /** Sets no provider key, so that the server's own demo answers instead of `providers`. */
  demo?: boolean;
}

export interface TestServer {
  readonly url: string;
  readonly services: Services;
  dataDir: string;
  providers: ProviderStandIns;
  /** Real time, plus whatever has been skipped. */
  clock: Clock & { advance(ms: number): void };
  logs: string[];
  /** With no token. */
  call: Call;
  newUser(): Promise<TestUser>;
  setQuota(userId: string, count: DayCount): Promise<void>;
  /** Runs every sweep to its end. */
  sweep(): Promise<void>;
  /** Stops, and starts again on the same data and port. */
  restart(env?: Environment): Promise<void>;
  close(): Promise<void>;
}

/** The real server on a loopback port, with its own data folder and scriptable providers. */
export async function startTestServer({
  env,
  previewDir,
  demo,
}: TestServerOptions = {}): Promise<TestServer> {
  const dataDir = await mkdtemp(join(tmpdir(), 'aside-'));
  const providers = await startProviderStandIns();
  const logs: string[] = [];
  const log = createLog('info', { write: line => void logs.push(line) });
  let skipped = 0;
  const clock = { now: () => Date.now() + skipped, advance: (ms: number) => void (skipped += ms) };
  const base = {
    ASIDE_PORT: '0',
    ASIDE_DATA_DIR: dataDir,
    ...(demo ? {} : providerEnv(providers)),
    ...env,
  };

  function start(more?: Environment): Promise<RunningServer> {
    return startServer({ settings: parseSettings({ ...base, ...more }), log, clock, previewDir });
  }

  /** A test may leave a request held at the provider, which a drain would wait for. */
  function stop(): Promise<void> {
    const { board } = server.services;
    for (const id of board.runningIds) board.end(id);
    return server.close();
  }

  let server = await start();
  const call = createCall(() => server.url);
  return {
    get url() {
      return server.url;
    },
    get services() {
      return server.services;
    },
    dataDir,
    providers,
    clock,
    logs,
    call,
    newUser: () => createUser(call),
    setQuota: (userId, count) =>
      server.services.storage.write(trx => changeUser(trx, userId, count)),
    sweep: () => server.sweep(),
    async restart(more) {
      await stop();
      server = await start({ ASIDE_PORT: new URL(server.url).port, ...more });
    },
    async close() {
      await stop();
      await providers.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
