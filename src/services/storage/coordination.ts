/** How the copies of the app that share one store take turns and keep each other up to date. */
export interface Coordination {
  /** Runs a job once every earlier one has ended. */
  exclusively: <T>(job: () => Promise<T>) => Promise<T>;
  announceWrite: () => void;
  onWriteElsewhere: (listener: () => void) => () => void;
}

/** A phone runs one copy of the app, so a queue is enough. */
export function createCoordination(): Coordination {
  let last: Promise<unknown> = Promise.resolve();
  return {
    exclusively: (job) => {
      const result = last.then(job);
      last = result.catch(() => {});
      return result;
    },
    announceWrite: () => {},
    onWriteElsewhere: () => () => {},
  };
}
