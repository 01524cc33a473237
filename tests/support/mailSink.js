import { once } from 'node:events';

import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, which keeps what it receives. */
export async function startMailSink() {
  const sink = {
    /** @type {{ from: string, to: string[], text: string }[]} */
    messages: [],
    /** While true, every recipient is refused. */
    refusing: false,
    /** The code in the latest message to this address. */
    codeFor: (email) =>
      sink.messages.findLast(({ to }) => to.includes(email))?.text.match(/code is (\d{6})\./)[1],
    stop: () => new Promise((resolve) => smtp.close(resolve)),
    url: '',
  };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (_address, _session, done) => done(sink.refusing ? new Error('No mailbox') : null),
    onData: async (stream, { envelope }, done) => {
      sink.messages.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({ address }) => address),
        text: Buffer.concat(await stream.toArray()).toString(),
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  sink.url = `smtp://127.0.0.1:${smtp.server.address().port}`;
  return sink;
}
