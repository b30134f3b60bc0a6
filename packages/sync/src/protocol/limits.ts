export const MAX_RECORD_BYTES = 16 * 1024;
export const MAX_BATCH_MUTATION_COUNT = 500;
export const MAX_BATCH_BYTES = 512 * 1024;
export const MAX_REQUEST_BYTES = 1024 * 1024;

const textEncoder = new TextEncoder();

export function countUtf8Bytes(text: string): number {
  return textEncoder.encode(text).length;
}
