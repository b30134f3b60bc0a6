import { TextDecoder } from '@exodus/bytes/encoding.js';

/** The runtime's own TextDecoder reads only UTF-8, and imported files also come in UTF-16 and legacy code pages. */
export function installTextDecoder(): void {
  Object.assign(globalThis, { TextDecoder });
}
