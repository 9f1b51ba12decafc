import { spawn } from 'node:child_process';
import type { Socket } from 'node:net';
import { join } from 'node:path';

/** The real server, in a process of its own because it cannot load under React Native's preset. */
export default async function startServer(): Promise<void> {
  const server = spawn(process.execPath, ['--import', 'tsx', join(__dirname, 'serve.mts')], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  process.env.TEST_SERVER_URL = await new Promise<string>((resolve, reject) => {
    server.stdout.once('data', line => resolve(String(line).trim()));
    server.once('exit', () => reject(new Error('The test server did not start.')));
  });
  for (const handle of [server, server.stdin as Socket, server.stdout as Socket]) handle.unref();
}
