import { createApiClient, createAuthService, type SyncCredentials } from '@all-one/sync/client';
import type { FastifyInstance } from 'fastify';
import type { ServerOptions } from '../../apps/server/src/create-server';
import { FakeMailer } from '../fakes/fake-mailer';
import { createTemporaryDatabase } from '../postgres/databases';
import { createDevServer } from './create-dev-server';

export interface TestServer {
  url: string;
  databaseUrl: string;
  instance: FastifyInstance;
  mailer: FakeMailer;
  /** Signs in over HTTP, which creates the user on first use. */
  signIn: (email: string) => Promise<SyncCredentials & { email: string }>;
  stop: () => Promise<void>;
}

/** The real server on a free loopback port, with a database of its own. */
export async function startTestServer(options: Partial<ServerOptions> = {}): Promise<TestServer> {
  const database = await createTemporaryDatabase();
  const mailer = new FakeMailer();
  const instance = await createDevServer({ databaseUrl: database.url, mailer, ...options });
  const url = await instance.listen({ host: '127.0.0.1', port: 0 });
  const authService = createAuthService(createApiClient(url, fetch));

  return {
    url,
    databaseUrl: database.url,
    instance,
    mailer,
    async signIn(email) {
      await authService.requestCode(email);
      const result = await authService.verifyCode(email, mailer.getLastCode(email));
      if (result.status !== 'success')
        throw new Error(`sign-in of ${email} failed with ${result.status}`);
      return { uid: result.uid, token: result.token, email };
    },
    async stop() {
      await instance.close();
      await database.drop();
    },
  };
}
