import { randomUUID } from 'node:crypto';
import { formatRecordPath, type Mutation } from '@all-one/sync/protocol';
import type { Write } from '@all-one/sync/store';

/** The mutation that a phone would send for a write. */
export function toMutation(uid: string, { collection, id, ...operation }: Write): Mutation {
  return {
    ...operation,
    id: randomUUID(),
    path: formatRecordPath(uid, { collection, id }),
    timestamp: new Date().toISOString(),
  };
}
