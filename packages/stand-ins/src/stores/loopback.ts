import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

export interface Loopback {
  url: string;
  /** Each call so far, such as `GET /path`. */
  calls: string[];
  /** Runs before each call. It may hold the call up, or give a status to fail it with. */
  interfere(hook: (call: string) => number | void | Promise<number | void>): void;
  /** Ends the interference. */
  recover(): void;
  close(): Promise<void>;
}

export async function serveOnLoopback(app: Hono): Promise<Loopback> {
  const calls: string[] = [];
  let hook: Parameters<Loopback['interfere']>[0] | undefined;

  async function answer(request: Request): Promise<Response> {
    const call = `${request.method} ${new URL(request.url).pathname}`;
    calls.push(call);
    const status = await hook?.(call);
    return status ? new Response('Failed on purpose', { status }) : app.fetch(request);
  }

  const server = createServer(getRequestListener(answer, { overrideGlobalObjects: false }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    calls,
    interfere: next => void (hook = next),
    recover: () => void (hook = undefined),
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
