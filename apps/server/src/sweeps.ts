import type { Log } from './log';

export interface Sweep {
  name: string;
  everyMs: number;
  run(): Promise<void>;
}

export interface Sweeper {
  /** Runs every sweep now, after any pass that is under way. */
  sweep(): Promise<void>;
  stop(): Promise<void>;
}

function repeat({ name, everyMs, run }: Sweep, log: Log): Sweeper {
  let timer: NodeJS.Timeout | undefined;
  let isStopped = false;
  let passes = Promise.resolve();

  async function pass(): Promise<void> {
    if (isStopped) return;
    clearTimeout(timer);
    await run().catch((err: unknown) => log.error({ err, sweep: name }, 'A sweep failed'));
    if (!isStopped) timer = setTimeout(sweep, everyMs);
  }

  function sweep(): Promise<void> {
    return (passes = passes.then(pass));
  }

  void sweep();
  return {
    sweep,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      return passes;
    },
  };
}

/** Each sweep runs now and then on its own timer, so that a slow one delays no other. */
export function startSweeps(sweeps: Sweep[], log: Log): Sweeper {
  const all = sweeps.map(sweep => repeat(sweep, log));
  return {
    sweep: async () => void (await Promise.all(all.map(one => one.sweep()))),
    stop: async () => void (await Promise.all(all.map(one => one.stop()))),
  };
}
