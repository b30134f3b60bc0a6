import { concatBytes } from '@noble/hashes/utils.js';
import CRC32 from 'crc-32';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { ImportError } from '../import-error';
import { assertExpandedSize } from './file-limits';

/** The content of each file, by its path. */
export type ZipFiles = ReadonlyMap<string, Uint8Array>;

/** Deflate expands at most 1,032 times, so one chunk gives at most 17 MB. */
const CHUNK_BYTES = 16 * 1024;
const IGNORED_PATH = /\/$|^__MACOSX\/|\.DS_Store$/;

const DIRECTORY_ENTRY_SIGNATURE = 0x02014b50;
const DIRECTORY_ENTRY_BYTES = 46;
const CHECKSUM_OFFSET = 16;

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);
}

function readDeclaredSizes(bytes: Uint8Array): Map<string, number> {
  const sizeByPath = new Map<string, number>();
  let totalSize = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      totalSize += originalSize;
      if (!IGNORED_PATH.test(name)) sizeByPath.set(name, originalSize);
      return false;
    },
  });
  assertExpandedSize(totalSize);
  return sizeByPath;
}

// Streamed, because unzipSync inflates all of a file that exceeds its declared size and then truncates it.
function inflateFiles(bytes: Uint8Array, sizeByPath: ReadonlyMap<string, number>): ZipFiles {
  const files = new Map<string, Uint8Array>();
  const unzip = new Unzip((file) => {
    const declaredSize = sizeByPath.get(file.name);
    if (declaredSize === undefined || files.has(file.name)) return;
    const chunks: Uint8Array[] = [];
    let size = 0;
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      size += chunk.length;
      if (size > declaredSize || (isFinal && size < declaredSize))
        throw new RangeError(`${file.name} must have ${declaredSize} bytes, received ${size}`);
      chunks.push(chunk);
      if (isFinal) files.set(file.name, concatBytes(...chunks));
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const endOffset = offset + CHUNK_BYTES;
    unzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
  }
  if (files.size < sizeByPath.size)
    throw new RangeError(`the zip must have ${sizeByPath.size} files, received ${files.size}`);
  return files;
}

/** The CRC-32 of each entry in the central directory, which fflate neither verifies nor exposes. */
function readDeclaredChecksums(bytes: Uint8Array): Set<number> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const checksums = new Set<number>();
  for (
    let offset = 0;
    offset >= 0 && offset + DIRECTORY_ENTRY_BYTES <= bytes.length;
    offset = bytes.indexOf(0x50, offset + 1)
  ) {
    if (view.getUint32(offset, true) === DIRECTORY_ENTRY_SIGNATURE)
      checksums.add(view.getInt32(offset + CHECKSUM_OFFSET, true));
  }
  return checksums;
}

function assertChecksums(files: ZipFiles, declaredChecksums: ReadonlySet<number>): void {
  for (const [path, content] of files) {
    const checksum = CRC32.buf(content);
    if (!declaredChecksums.has(checksum))
      throw new Error(`${path} must have a declared CRC-32, received ${checksum}`);
  }
}

export function extractZip(bytes: Uint8Array): ZipFiles {
  try {
    const files = inflateFiles(bytes, readDeclaredSizes(bytes));
    assertChecksums(files, readDeclaredChecksums(bytes));
    return files;
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('This zip file is damaged or has a password. Export it again.', {
      cause: error,
    });
  }
}
