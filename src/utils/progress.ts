/** Long jobs await this between slices of work, with the share done so far, from 0 to 1. */
export type Progress = (done: number) => Promise<void> | void;

export const noProgress: Progress = () => {};

/** Reports one stage of a job within the job's own range. */
export function stage(progress: Progress, from: number, to: number): Progress {
  return (done) => progress(from + (to - from) * done);
}
