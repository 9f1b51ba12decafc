export interface SharedSync {
  /** Resolves after a sync that began after this call. */
  request(): Promise<void>;
  /** Resolves after every sync requested so far. */
  settled(): Promise<void>;
}

/** Lets all the commits that land during one sync share the next. */
export function shareSync(sync: () => Promise<void>): SharedSync {
  let last: Promise<void> = Promise.resolve();
  let next: Promise<void> | undefined;

  function begin(): Promise<void> {
    next = undefined;
    return sync();
  }

  return {
    request(): Promise<void> {
      if (!next) {
        next = last.then(begin);
        // Its callers see the failure. The next sync only needs to know that it is over.
        last = next.catch(() => undefined);
      }
      return next;
    },
    settled: () => last,
  };
}
