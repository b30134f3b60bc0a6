import { MINUTE_MS, type Clock } from '@all-one/domain/dates';
import { MAX_REQUEST_BYTES } from '@all-one/sync/protocol';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { registerAuthRoutes } from './auth/auth-routes';
import { connectDatabase } from './database/connect-database';
import { deleteExpiredRows } from './database/delete-expired-rows';
import { migrateDatabase } from './database/migrate-database';
import { sendErrorResponse, sendNotFoundResponse } from './http/error-responses';
import { closeConnectionsOnShutdown } from './http/graceful-shutdown';
import { registerHealthRoute } from './http/health-route';
import type { Mailer } from './mail/mailer';
import { registerSyncRoute } from './sync/sync-route';

/** Long enough for a 1 MiB body at 100 kbit/s. */
const REQUEST_TIMEOUT_MS = 100_000;

const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

export interface ServerOptions {
  databaseUrl: string;
  authSecret: string;
  mailer: Mailer;
  clock: Clock;
  logStream: { write(line: string): void };
  trustedProxyCount?: number;
}

/** Migrates the database and returns a server that is not yet listening. Closing it closes the database. */
export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { databaseUrl, authSecret, mailer, clock, logStream, trustedProxyCount = 0 } = options;
  const server = Fastify({
    logger: { stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_REQUEST_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: (_address, hopIndex) => hopIndex < trustedProxyCount,
    ajv: { customOptions: { coerceTypes: false } },
    frameworkErrors: sendErrorResponse,
  });

  const database = connectDatabase(databaseUrl, (error) =>
    server.log.warn(`PostgreSQL connection lost: ${error.message}`),
  );
  await migrateDatabase(database);

  const cleanupIntervalId = setInterval(() => {
    deleteExpiredRows(database, clock.now()).catch(() =>
      server.log.warn('deleting expired rows failed'),
    );
  }, CLEANUP_INTERVAL_MS);
  server.addHook('onClose', async () => {
    clearInterval(cleanupIntervalId);
    await database.destroy();
  });
  closeConnectionsOnShutdown(server);

  await server.register(helmet);
  await server.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    zlibOptions: { level: 3 },
  });
  server.setErrorHandler(sendErrorResponse);
  server.setNotFoundHandler(sendNotFoundResponse);

  const context = { database, mailer, clock, authSecret };
  registerHealthRoute(server, context);
  registerAuthRoutes(server, context);
  registerSyncRoute(server, context);
  return server;
}
