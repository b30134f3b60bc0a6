import { SCHEMA_VERSION } from '@all-one/domain/collections';
import { MAX_BATCH_MUTATION_COUNT } from '@all-one/sync/protocol';
import type { FastifyInstance } from 'fastify';
import { authorizeUserRoute, type UserRoute } from '../auth/authenticate-request';
import { ApiError } from '../http/api-error';
import type { ServerContext } from '../server-context';
import type { UncheckedMutation } from './parse-mutation';
import { syncUser, type SyncOutput } from './sync-user';

interface SyncRoute extends UserRoute {
  Body: { schemaVersion: number; cursor: string | null; mutations: UncheckedMutation[] };
}

const BODY_SCHEMA = {
  type: 'object',
  required: ['schemaVersion', 'cursor', 'mutations'],
  properties: {
    schemaVersion: { type: 'integer', minimum: 1 },
    cursor: { type: 'string', nullable: true, maxLength: 100 },
    mutations: {
      type: 'array',
      maxItems: MAX_BATCH_MUTATION_COUNT,
      items: { type: 'object', required: ['id'], properties: { id: { type: 'string' } } },
    },
  },
};

// Records are stored as JSON text, so they are inserted into the response without being parsed.
function serializeResponse({ results, recordsJson, cursor, hasMore }: SyncOutput): string {
  return `{"results":${JSON.stringify(results)},"records":${recordsJson},"cursor":"${cursor}","hasMore":${hasMore}}`;
}

export function registerSyncRoute(server: FastifyInstance, context: ServerContext): void {
  server.post<SyncRoute>(
    '/v1/users/:uid/sync',
    // onRequest runs before the body is read, so an unauthenticated body is never parsed.
    { schema: { body: BODY_SCHEMA }, onRequest: (request) => authorizeUserRoute(context, request) },
    async (request, reply) => {
      const { schemaVersion, cursor, mutations } = request.body;
      if (schemaVersion > SCHEMA_VERSION) {
        throw new ApiError(
          'unsupported_schema_version',
          `schemaVersion must be at most ${SCHEMA_VERSION}, received ${schemaVersion}`,
        );
      }
      const output = await syncUser(context, { uid: request.params.uid, cursor, mutations });
      return reply.type('application/json').send(serializeResponse(output));
    },
  );
}
