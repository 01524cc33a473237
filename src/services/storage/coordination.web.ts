import type { Coordination } from './coordination';

const NAME = 'fuel-ledger';

export function createCoordination(): Coordination {
  const channel = new BroadcastChannel(NAME);
  return {
    exclusively: async (job) => {
      if (!navigator.locks) {
        throw new Error('This browser stores entries safely only over HTTPS or on localhost.');
      }
      return navigator.locks.request(NAME, job);
    },
    announceWrite: () => channel.postMessage(null),
    onWriteElsewhere: (listener) => {
      channel.addEventListener('message', listener);
      return () => channel.removeEventListener('message', listener);
    },
  };
}
