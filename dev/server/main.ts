import { createDatabaseIfAbsent, requirePostgres } from '../postgres/databases';
import { createDevServer } from './create-dev-server';
import { DEMO_EMAIL, seedDemoAccount } from './seed-account';

await requirePostgres();
const databaseUrl = await createDatabaseIfAbsent('all_one_dev');
const port = Number(process.env.PORT ?? 3000);

const server = await createDevServer({
  databaseUrl,
  mailer: {
    sendSignInCode(email, code) {
      console.log(`Sign-in code for ${email}: ${code}`);
      return Promise.resolve();
    },
  },
});
await seedDemoAccount(databaseUrl);
// On every interface, so that a phone on the same network can connect.
await server.listen({ host: '0.0.0.0', port });

console.log(`Listening on http://localhost:${port}. ${DEMO_EMAIL} has a year of sample data.`);
console.log(
  `To try the app offline: kill ${process.pid}. To start the server again: npm run dev:server`,
);
