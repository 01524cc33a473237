import type { Progress } from '@/utils/progress';

/** The longest that a job holds the thread before the screen gets a turn. */
const SLICE_MS = 50;

/** Lets the screen draw and respond during a long job, and reports progress when it does. */
export function paced(report?: (done: number) => void): Progress {
  let sliceStart = Date.now();
  return async (done) => {
    if (Math.abs(Date.now() - sliceStart) < SLICE_MS) return;
    report?.(done);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStart = Date.now();
  };
}
