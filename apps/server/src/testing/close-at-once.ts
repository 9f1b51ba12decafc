import type { RunningServer } from '../server';

/** A test may leave a request held at the provider, which a drain would wait for. */
export function closeAtOnce(server: RunningServer): Promise<void> {
  const { board } = server.services;
  for (const id of board.runningIds) board.end(id);
  return server.close();
}
