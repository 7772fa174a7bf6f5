// An SMTP server for the tests. It prints its port, then one JSON line for each mail.
// Arguments: security (starttls, tls or none), PEM file with key and certificate, password.
import { readFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

const [security, pemPath, password] = process.argv.slice(2);
const pem = readFileSync(pemPath);

const server = new SMTPServer({
  secure: security === 'tls',
  key: pem,
  cert: pem,
  disabledCommands: security === 'none' ? ['STARTTLS', 'AUTH'] : [],
  disableReverseLookup: true,
  onAuth(auth, _session, callback) {
    if (auth.password === password) callback(null, { user: auth.username });
    else callback(new Error('The password is wrong.'));
  },
  async onData(stream, session, callback) {
    const mail = {
      isSecure: session.secure,
      username: session.user || null,
      recipients: session.envelope.rcptTo.map(({ address }) => address),
      source: await text(stream),
    };
    process.stdout.write(`${JSON.stringify(mail)}\n`);
    callback();
  },
});

// A client that refuses the certificate must not end the server.
server.on('error', (error) => process.stderr.write(`${error.message}\n`));
server.listen(0, '127.0.0.1', () => process.stdout.write(`${server.server.address().port}\n`));
