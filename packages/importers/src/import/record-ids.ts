import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/**
 * The same `keyParts` give the same id on every phone, which is what makes an import repeatable.
 * Changing this function, or a caller's `keyParts`, duplicates the records of earlier imports.
 */
export function buildImportId(...keyParts: (string | number)[]): string {
  const key = keyParts.join('|').toLowerCase().replace(/\s+/g, ' ');
  // MD5 for its speed without a JIT: the id has no security role.
  return bytesToHex(md5(utf8ToBytes(key)));
}

/**
 * Like `buildImportId`, but each repetition of a key gets its own id, so identical rows stay separate.
 * An entry's date as `prefix` keeps consecutive rows on one index page: with random ids, a large
 * import exceeds SQLite's page cache and slows down.
 */
export function createIdGenerator(): (prefix: string, ...keyParts: (string | number)[]) => string {
  const countByBaseId = new Map<string, number>();
  return (prefix, ...keyParts) => {
    const baseId = `${prefix}_${buildImportId(...keyParts)}`;
    const count = (countByBaseId.get(baseId) ?? 0) + 1;
    countByBaseId.set(baseId, count);
    return `${baseId}_${count}`;
  };
}
