import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { createMailer } from '../src/integrations/mailer.js';
import { createClient } from './support/clients.js';
import { createTestApp } from './support/testApp.js';

const messagesByRecipient = new Map();

const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  closeTimeout: 1,
  onRcptTo({ address }, session, accept) {
    if (!address.startsWith('stalled')) accept();
  },
  async onData(stream, { envelope }, accept) {
    messagesByRecipient.set(envelope.rcptTo[0].address, await text(stream));
    accept();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
after(() => smtpServer.close());

const mailer = createMailer({
  SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}?socketTimeout=1500`,
  MAIL_FROM: 'hello@example.com',
});
const client = createClient(await createTestApp({ integrations: { mailer } }));

test('the six-digit code in the SMTP message signs the user in', async () => {
  const email = 'ana@example.com';
  await client.post('/auth/email/code', { email });
  const [, code] = messagesByRecipient.get(email).match(/Your Daystone code is (\d{6})\b/);

  const response = await client.post('/auth/email/verify', { email, code });

  assert.equal(response.status, 200);
});

test('a stalled SMTP server is reported as MAIL_UNAVAILABLE', async () => {
  const response = await client.post('/auth/email/code', { email: 'stalled@example.com' });

  assert.equal(response.body.code, 'MAIL_UNAVAILABLE');
});
