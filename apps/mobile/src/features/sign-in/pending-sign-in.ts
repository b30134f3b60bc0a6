import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@all-one/domain/accounts';
import { MINUTE_MS } from '@all-one/domain/dates';
import { number, object, string } from 'yup';
import type { Services } from '../../services';

// Stored because the system may kill the app while the user reads their email.
const PENDING_SIGN_IN_KEY = 'pendingSignIn';

const pendingSignInSchema = object({
  email: string().required(),
  expiresAtMs: number().required(),
}).json();

export async function savePendingEmail(
  { secureStorage, clock, reportError }: Services,
  email: string,
): Promise<void> {
  const expiresAtMs = clock.now().getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;
  await secureStorage
    .setItem(PENDING_SIGN_IN_KEY, JSON.stringify({ email, expiresAtMs }))
    .catch(reportError);
}

/** The address of a code that is still valid, or null. */
export async function readPendingEmail({
  secureStorage,
  clock,
  reportError,
}: Services): Promise<string | null> {
  const storedJson = await secureStorage.getItem(PENDING_SIGN_IN_KEY).catch(reportError);
  if (!storedJson) return null;
  const { email, expiresAtMs } = pendingSignInSchema.validateSync(storedJson);
  return clock.now().getTime() < expiresAtMs ? email : null;
}

export async function clearPendingEmail({ secureStorage, reportError }: Services): Promise<void> {
  await secureStorage.deleteItem(PENDING_SIGN_IN_KEY).catch(reportError);
}
