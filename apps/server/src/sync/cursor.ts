import { ApiError } from '../http/api-error';

export interface SyncPosition {
  syncEpoch: string;
  version: number;
}

export function formatCursor({ syncEpoch, version }: SyncPosition): string {
  return `${syncEpoch}.${version}`;
}

/** Returns the last version that the client has. Throws when `cursor` does not precede `current`. */
export function parseCursorVersion(cursor: string | null, current: SyncPosition): number {
  if (cursor === null) return 0;
  const [, syncEpoch, versionText] = /^(.+)\.(\d+)$/.exec(cursor) ?? [];
  if (syncEpoch !== current.syncEpoch || Number(versionText) > current.version) {
    throw new ApiError(
      'cursor_invalid',
      'cursor is from another sync epoch or ahead of the server',
    );
  }
  return Number(versionText);
}
