// How the copies of the app that share one store take turns. A phone runs one process, in which
// the screens and any background task share this queue.

let last: Promise<unknown> = Promise.resolve();

/** Runs a job once every earlier one has ended. */
export function exclusively<T>(job: () => Promise<T>): Promise<T> {
  const result = last.then(job);
  last = result.catch(() => {});
  return result;
}

export function announceWrite(): void {}

/** Returns a function that stops listening. */
export function onWriteElsewhere(_listener: () => void): () => void {
  return () => {};
}
