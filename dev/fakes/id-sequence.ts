import { randomUUID } from 'node:crypto';

/** UUIDs in ascending order, so that records written at one fake instant keep their order. */
export function createIdSequence(): () => string {
  const prefix = randomUUID().slice(0, -12);
  let sequenceNumber = 0;
  return () => {
    sequenceNumber += 1;
    return prefix + String(sequenceNumber).padStart(12, '0');
  };
}
