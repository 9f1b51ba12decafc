import { test as base } from 'vitest';
import type { TestUser } from './client';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

interface Fixtures {
  /** Starts a server that lasts for this test. */
  serve(options?: TestServerOptions): Promise<TestServer>;
  server: TestServer;
  user: TestUser;
}

export const test = base.extend<Fixtures>({
  serve: ({ onTestFinished }, use) =>
    use(async options => {
      const server = await startTestServer(options);
      onTestFinished(server.close);
      return server;
    }),
  server: async ({ serve }, use) => use(await serve()),
  user: async ({ server }, use) => use(await server.newUser()),
});
