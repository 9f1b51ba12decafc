export interface Gate {
  opened: Promise<void>;
  open(): void;
}

/** Lets a test release a held reply, so that it never has to sleep. */
export function createGate(): Gate {
  let open!: () => void;
  const opened = new Promise<void>(resolve => (open = resolve));
  return { opened, open };
}
