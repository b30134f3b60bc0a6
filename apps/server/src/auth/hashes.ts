import { createHash, createHmac } from 'node:crypto';

/** For codes and addresses, which have too few possible values for an unkeyed hash to conceal. */
export function calculateHmac(authSecret: string, text: string): string {
  return createHmac('sha256', authSecret).update(text).digest('hex');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
