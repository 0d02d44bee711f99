import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on a free loopback port. `onMail` takes `{ recipient, subject }`. */
export async function startSmtpSink(onMail) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, session, callback) {
      const { subject } = await simpleParser(stream);
      await onMail({ recipient: session.envelope.rcptTo[0].address, subject });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return { url: `smtp://127.0.0.1:${listener.address().port}`, stop: () => smtpServer.close() };
}
