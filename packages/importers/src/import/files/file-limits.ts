import { ImportError } from '../import-error';

const BYTES_PER_MB = 1024 * 1024;

export const MAX_FILE_BYTES = 20 * BYTES_PER_MB;
const MAX_EXPANDED_BYTES = 100 * BYTES_PER_MB;

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES)
    throw new ImportError(
      'This file is over 20 MB. Export a shorter period and import it in parts.',
    );
}

export function assertExpandedSize(byteCount: number): void {
  if (byteCount > MAX_EXPANDED_BYTES)
    throw new ImportError(
      'This zip file holds over 100 MB, which is more than the app can import.',
    );
}
