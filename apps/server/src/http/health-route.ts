import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { ServerContext } from '../server-context';
import { ApiError } from './api-error';

export function registerHealthRoute(server: FastifyInstance, { database }: ServerContext): void {
  server.get('/health', async () => {
    try {
      await sql`SELECT 1`.execute(database);
    } catch (cause) {
      throw new ApiError('database_unavailable', 'PostgreSQL did not answer', { cause });
    }
    return { status: 'ok' };
  });
}
