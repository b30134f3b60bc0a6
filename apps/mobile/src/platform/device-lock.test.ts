import { requireOptionalNativeModule } from 'expo';
import { authenticateAsync } from 'expo-local-authentication';
import { Platform } from 'react-native';
import { createDeviceLock } from './device-lock';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

describe('authenticateUser', () => {
  it('resolves to success when the prompt succeeds', async () => {
    authenticateAsync.mockResolvedValue({ success: true });

    expect(await createDeviceLock().authenticateUser()).toBe('success');
  });

  it.each([
    { error: 'user_cancel', android: 'failed', ios: 'failed' },
    { error: 'not_available', android: 'failed', ios: 'failed' },
    { error: 'not_enrolled', android: 'no_screen_lock', ios: 'failed' },
    { error: 'passcode_not_set', android: 'failed', ios: 'no_screen_lock' },
  ])('maps $error to $android on Android and $ios on iOS', async ({ error, ...expected }) => {
    authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await createDeviceLock().authenticateUser()).toBe(expected[Platform.OS]);
  });
});

describe('setWindowSecure', () => {
  it('passes isSecure to the SecureWindow module', async () => {
    const setSecureAsync = jest.fn();
    requireOptionalNativeModule.mockReturnValue({ setSecureAsync });

    await createDeviceLock().setWindowSecure(true);

    expect(setSecureAsync).toHaveBeenCalledWith(true);
  });

  it('resolves when the SecureWindow module is absent', async () => {
    requireOptionalNativeModule.mockReturnValue(null);

    await expect(createDeviceLock().setWindowSecure(true)).resolves.toBeUndefined();
  });
});
