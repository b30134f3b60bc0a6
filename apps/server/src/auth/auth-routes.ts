import { codeRequestSchema, sessionRequestSchema } from '@all-one/domain/accounts';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { ApiError } from '../http/api-error';
import type { ServerContext } from '../server-context';
import { authenticateRequest, authorizeUserRoute, type UserRoute } from './authenticate-request';
import { createSession, deleteSession } from './sessions';
import { consumeSignInCode, sendSignInCode } from './sign-in-codes';
import { deleteUser, findOrCreateUser } from './users';

/** Checks the JSON types. The yup schemas, which the sign-in form shares, check the values. */
function requireStringFields(...fieldNames: string[]): FastifySchema {
  const properties = Object.fromEntries(
    fieldNames.map((name) => [name, { type: 'string', maxLength: 1000 }]),
  );
  return {
    body: { type: 'object', required: fieldNames, properties, additionalProperties: false },
  };
}

export function registerAuthRoutes(server: FastifyInstance, context: ServerContext): void {
  const { database, clock } = context;

  server.post(
    '/v1/auth/codes',
    { schema: requireStringFields('email') },
    async (request, reply) => {
      const { email } = codeRequestSchema.validateSync(request.body);
      await sendSignInCode(context, { email, ipAddress: request.ip });
      return reply.status(202).send();
    },
  );

  server.post(
    '/v1/auth/sessions',
    { schema: requireStringFields('email', 'code') },
    async (request, reply) => {
      const { email, code } = sessionRequestSchema.validateSync(request.body);
      const session = await database.transaction().execute(async (transaction) => {
        if (
          !(await consumeSignInCode(transaction, context, { email, code, ipAddress: request.ip }))
        )
          return null;
        const uid = await findOrCreateUser(transaction, email, clock.now());
        return { token: await createSession(transaction, uid, clock.now()), uid };
      });
      if (!session) throw new ApiError('invalid_code', 'code is wrong, expired or already used');
      return reply.status(201).send(session);
    },
  );

  server.delete('/v1/auth/sessions/current', async (request, reply) => {
    const { token } = await authenticateRequest(context, request);
    await deleteSession(database, token);
    return reply.status(204).send();
  });

  server.delete<UserRoute>('/v1/users/:uid', async (request, reply) => {
    await authorizeUserRoute(context, request);
    await deleteUser(context, request.params.uid);
    return reply.status(204).send();
  });
}
