import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { startSmtpListener } from '../../../../dev/server/smtp-listener';
import { createSmtpMailer } from './smtp-mailer';

it('delivers the code to the one address', async () => {
  const listener = await startSmtpListener();
  onTestFinished(listener.stop);

  await createSmtpMailer(listener.url, 'tracker@example.com').sendSignInCode(
    "o'user+tag@example.com",
    '012345',
  );

  expect(listener.messages).toEqual([
    {
      recipients: ["o'user+tag@example.com"],
      source: expect.stringContaining('Your sign-in code is 012345.'),
    },
  ]);
});

it('rejects when the SMTP server never responds', async () => {
  const silentServer = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void silentServer.close());
  await once(silentServer, 'listening');
  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${silentServer.address().port}`,
    'tracker@example.com',
    50,
  );

  await expect(mailer.sendSignInCode('user@example.com', '012345')).rejects.toThrow(
    /timeout|never received/i,
  );
});
