import { once } from 'node:events';
import { join } from 'node:path';
import { MessageChannel, receiveMessageOnPort, Worker } from 'node:worker_threads';

/** A real SMTP server on loopback. A message can be read as soon as it has been accepted. */
export async function startMailSink() {
  const { port1: inbox, port2: received } = new MessageChannel();
  const refusing = new Int32Array(new SharedArrayBuffer(4));
  const thread = new Worker(join(__dirname, 'mailThread.mjs'), {
    workerData: { inbox, refusing },
    transferList: [inbox],
    execArgv: [],
  });
  const [port] = await once(thread, 'message');
  const messages = [];
  const sink = {
    url: `smtp://127.0.0.1:${port}`,
    /** @returns {{ from: string, to: string[], text: string }[]} */
    get messages() {
      for (let next; (next = receiveMessageOnPort(received));) {
        messages.push({ ...next.message, to: [...next.message.to] });
      }
      return messages;
    },
    /** While true, every recipient is refused. */
    set refusing(value) {
      Atomics.store(refusing, 0, Number(value));
    },
    /** The code in the latest message to this address. */
    codeFor: (email) =>
      sink.messages.findLast(({ to }) => to.includes(email))?.text.match(/code is (\d{6})\./)[1],
    stop: () => thread.terminate(),
  };
  return sink;
}
