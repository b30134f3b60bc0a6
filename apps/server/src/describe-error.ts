/** The messages of `error` and its causes, on one line. */
export function describeError(error: unknown): string {
  // A failed connection to a host with several addresses has an empty message of its own.
  if (error instanceof AggregateError) return error.errors.map(describeError).join(', ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}
