import { useRef, useState } from 'react';

import { messageOf } from '@/utils/errors';

export interface Task {
  /** Runs a job unless one is running. If it fails, `failure` gives `what` and the reason. */
  run: (what: string, job: () => Promise<unknown>) => Promise<void>;
  busy: boolean;
  failure: string | null;
}

/** An action that takes a moment and can fail, and that a second tap must not repeat. */
export function useTask(): Task {
  const running = useRef(false);
  const [state, setState] = useState({ busy: false, failure: null as string | null });

  async function run(what: string, job: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, failure: null });
    let failure = null;
    try {
      await job();
    } catch (error) {
      failure = `${what} ${messageOf(error)}`;
    }
    running.current = false;
    setState({ busy: false, failure });
  }

  return { run, ...state };
}
