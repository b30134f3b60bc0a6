import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/api-error';
import type { ServerContext } from '../server-context';
import { resumeSession } from './sessions';

export interface UserRoute {
  Params: { uid: string };
}

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'the bearer token is missing, unknown or expired');
}

export async function authenticateRequest(
  { database, clock }: ServerContext,
  request: FastifyRequest,
): Promise<{ uid: string; token: string }> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const uid = token && (await resumeSession(database, token, clock.now()));
  if (!token || !uid) throw createUnauthorizedError();
  return { uid, token };
}

/** Throws unless the session belongs to the `uid` in the URL. */
export async function authorizeUserRoute(
  context: ServerContext,
  request: FastifyRequest<UserRoute>,
): Promise<void> {
  const { uid } = await authenticateRequest(context, request);
  if (uid !== request.params.uid)
    throw new ApiError('forbidden', "uid must be the session's user id");
}
