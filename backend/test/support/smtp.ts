import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP listener on loopback that keeps what it receives. */
export async function startSmtp({ port = 0, ...options } = {}) {
  const mails = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        mails.push({ ...mail, to: envelope.rcptTo[0].address });
        done();
      }, done);
    },
    ...options,
  });
  // A client that is killed mid-mail resets its connection.
  server.on('error', () => undefined);
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const boundPort = server.server.address().port;
  return {
    port: boundPort,
    url: `smtp://127.0.0.1:${boundPort}`,
    mails,
    mailsTo: (address) => mails.filter((mail) => mail.to === address),
    codeFor: (address) => mails.findLast((mail) => mail.to === address).subject.match(/\d{6}/)[0],
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
