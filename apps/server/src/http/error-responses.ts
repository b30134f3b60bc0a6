import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ValidationError } from 'yup';
import { ApiError, RateLimitError } from './api-error';

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 413)
    return new ApiError('request_too_large', 'request body must be at most 1 MiB');
  if (statusCode < 500 || ValidationError.isError(error))
    return new ApiError('invalid_request', message);
  return new ApiError('internal_error', 'the request failed on the server', { cause: error });
}

// PostgreSQL and SMTP error messages can quote an address or record content, so they are not logged.
function describeCause(cause: unknown): object {
  if (!(cause instanceof Error)) return {};
  return {
    name: cause.name,
    code: 'code' in cause ? cause.code : undefined,
    stackFrames: cause.stack?.replace(cause.message, '').split('\n').slice(1),
  };
}

export function sendErrorResponse(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = toApiError(error);
  const { statusCode, code, message } = apiError;
  if (statusCode >= 500)
    request.log.error(
      { route: request.routeOptions.url, cause: describeCause(apiError.cause) },
      code,
    );
  if (apiError instanceof RateLimitError) reply.header('retry-after', apiError.retryAfterSeconds);
  reply.status(statusCode).send({ error: { code, message } });
}

export function sendNotFoundResponse(request: FastifyRequest, reply: FastifyReply): void {
  sendErrorResponse(
    new ApiError('not_found', `no route matches ${request.method} ${request.url}`),
    request,
    reply,
  );
}
