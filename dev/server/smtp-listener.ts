import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface SmtpListener {
  url: string;
  messages: { recipients: string[]; source: string }[];
  stop: () => Promise<void>;
}

/** A real SMTP server on loopback that keeps what it receives. */
export async function startSmtpListener(): Promise<SmtpListener> {
  const messages: SmtpListener['messages'] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      text(stream).then((source) => {
        messages.push({ recipients: envelope.rcptTo.map(({ address }) => address), source });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
