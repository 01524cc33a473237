// The SMTP server has a thread of its own, since a test's fake timers would stop it.
import { parentPort, workerData } from 'node:worker_threads';

import { SMTPServer } from 'smtp-server';

const { inbox, refusing } = workerData;
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: (_to, _session, done) =>
    done(Atomics.load(refusing, 0) ? new Error('No mailbox') : null),
  onData: async (stream, { envelope }, done) => {
    inbox.postMessage({
      from: envelope.mailFrom.address,
      to: envelope.rcptTo.map(({ address }) => address),
      text: Buffer.concat(await stream.toArray()).toString(),
    });
    done();
  },
});
smtp.listen(0, '127.0.0.1', () => parentPort.postMessage(smtp.server.address().port));
