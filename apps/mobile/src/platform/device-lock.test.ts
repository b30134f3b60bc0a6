import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { createDeviceLock } from './device-lock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

it.each([
  { securityLevel: 0, success: false, expected: 'no_screen_lock' },
  { securityLevel: 1, success: true, expected: 'success' },
  { securityLevel: 3, success: false, expected: 'failed' },
])(
  'resolves to $expected when securityLevel is $securityLevel and success is $success',
  async ({ securityLevel, success, expected }) => {
    getEnrolledLevelAsync.mockResolvedValue(securityLevel);
    authenticateAsync.mockResolvedValue({ success });

    expect(await createDeviceLock().authenticateUser()).toBe(expected);
  },
);
