import type { ApiErrorCode } from '@all-one/sync/protocol';

const STATUS_BY_CODE: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 401,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  cursor_invalid: 409,
  unsupported_schema_version: 409,
  request_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
};

/** Thrown to send an error response. It also rolls back the transaction that it passes through. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.statusCode = STATUS_BY_CODE[code];
  }
}

export class RateLimitError extends ApiError {
  constructor(
    message: string,
    readonly retryAfterSeconds: number,
  ) {
    super('rate_limited', message);
  }
}
