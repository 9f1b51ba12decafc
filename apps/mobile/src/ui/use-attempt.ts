import { useRef, useState } from 'react';
import { messageOf } from '../api/error';

interface Attempt {
  busy: boolean;
  /** Why the last try failed, fit to show. */
  error: string | null;
  /** Ignores a second tap that lands before the first has been drawn. */
  run(work: () => Promise<void>): void;
}

export function useAttempt(): Attempt {
  const [state, setState] = useState({ busy: false, error: null as string | null });
  const isRunning = useRef(false);

  async function run(work: () => Promise<void>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ busy: true, error: null });
    const error = await work().then(() => null, messageOf);
    isRunning.current = false;
    setState({ busy: false, error });
  }

  return { ...state, run: work => void run(work) };
}
