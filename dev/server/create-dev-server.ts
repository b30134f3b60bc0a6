import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { createServer, type ServerOptions } from '../../apps/server/src/create-server';

const AUTH_SECRET = 'development-only-secret-of-32-characters';

/** The production server, with CORS for the preview. */
export async function createDevServer(
  options: Pick<ServerOptions, 'databaseUrl' | 'mailer'> & Partial<ServerOptions>,
): Promise<FastifyInstance> {
  const server = await createServer({
    authSecret: AUTH_SECRET,
    clock: { now: () => new Date() },
    logStream: process.stderr,
    ...options,
  });
  server.log.level = 'warn';
  await server.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 3600,
  });
  return server;
}
