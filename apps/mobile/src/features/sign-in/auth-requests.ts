import { pluralizeNoun } from '@all-one/domain/numbers';
import type { AuthFailure } from '@all-one/sync/client';
import type { Services } from '../../services';
import { savePendingEmail } from './pending-sign-in';

function formatDelay(seconds: number): string {
  const minuteCount = Math.max(1, Math.ceil(seconds / 60));
  if (minuteCount <= 90) return `${minuteCount} ${pluralizeNoun(minuteCount, 'minute')}`;
  return `${Math.ceil(minuteCount / 60)} hours`;
}

export function showAuthFailure(
  { snackbar }: Services,
  failure: AuthFailure,
  onRetry: () => void,
): void {
  const action = { label: 'Retry', onPress: onRetry };
  switch (failure.status) {
    case 'rate_limited':
      return snackbar.showMessage({
        text: `Too many tries. Try again in ${formatDelay(failure.retryAfterSeconds)}.`,
      });
    case 'network_error':
      return snackbar.showMessage({
        text: 'Can’t connect. Check your internet connection.',
        action,
      });
    case 'mail_unavailable':
      return snackbar.showMessage({
        text: 'We couldn’t send the email. Check the address, or try again in a few minutes.',
        action,
      });
    default:
      return snackbar.showMessage({ text: 'Something went wrong on our side.', action });
  }
}

/** Resolves to whether the code was sent. A failure has been shown to the user by then. */
export async function requestSignInCode(
  services: Services,
  email: string,
  onRetry: () => void,
): Promise<boolean> {
  const result = await services.authService.requestCode(email);
  if (result.status !== 'success') {
    showAuthFailure(services, result, onRetry);
    return false;
  }
  await savePendingEmail(services, email);
  return true;
}
