import { once } from 'node:events';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@all-one/domain/accounts';
import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

const DELIVERY_TIMEOUT_MS = 10_000;

async function rejectAfterTimeout(timeoutMs: number): Promise<never> {
  await once(AbortSignal.timeout(timeoutMs), 'abort');
  throw new Error(`SMTP delivery exceeded timeoutMs = ${timeoutMs}`);
}

export function createSmtpMailer(
  smtpUrl: string,
  from: string,
  timeoutMs: number = DELIVERY_TIMEOUT_MS,
): Mailer {
  if (!URL.canParse(smtpUrl))
    throw new Error('SMTP_URL must be a URL with a percent-encoded user and password');
  // nodemailer reads these from the URL. Each covers one step and closes the socket; the race below covers the total.
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout'])
    url.searchParams.set(option, String(timeoutMs));
  const transport = createTransport(url.href);

  return {
    async sendSignInCode(email, code) {
      const delivery = transport.sendMail({
        from,
        to: { name: '', address: email },
        subject: `${code} is your All One Habit Tracker code`,
        text: [
          `Your sign-in code is ${code}.`,
          `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
          'If you did not ask for it, you can ignore this email.',
        ].join('\n\n'),
      });
      await Promise.race([delivery, rejectAfterTimeout(timeoutMs)]);
    },
  };
}
