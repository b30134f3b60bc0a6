import { parseConfig } from './config';
import { createServer } from './create-server';
import { createSmtpMailer } from './mail/smtp-mailer';

const configResult = parseConfig(process.env);
if (configResult.status === 'invalid') {
  console.error(configResult.errors.join('\n'));
  process.exit(1);
}

const { config } = configResult;
const server = await createServer({
  databaseUrl: config.databaseUrl,
  authSecret: config.authSecret,
  trustedProxyCount: config.trustedProxyCount,
  mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
  clock: { now: () => new Date() },
  logStream: process.stdout,
});
await server.listen({ host: config.host, port: config.port });

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
