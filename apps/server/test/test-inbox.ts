import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startTestInbox() {
  const mails = [];
  let refusal;

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (_address, _session, done) => done(refusal),
    async onData(stream, session, done) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      mails.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    mailsTo: (email: string) => mails.filter((mail) => mail.recipients.includes(email)),
    refuseMail(responseCode: number, message: string) {
      refusal = Object.assign(new Error(message), { responseCode });
    },
    acceptMail: () => void (refusal = undefined),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
