export type Serial = <Value>(work: () => Promise<Value>) => Promise<Value>;

/** Runs each piece of work after the one before has ended, however it ended. */
export function createSerial(): Serial {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work, work);
    last = result;
    return result;
  };
}

/** Calls made while `work` runs share one further run, which starts when it has ended. */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  const inTurn = createSerial();
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = null;
      return work();
    }));
}
