/** Rejects the whole file. The user sees `message`. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
}

/** Skips one row. The user sees `message` as the reason. */
export class RowError extends Error {
  override readonly name = 'RowError';
}
