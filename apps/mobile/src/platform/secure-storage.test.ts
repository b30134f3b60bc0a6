import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { secureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores an item for this device only, readable after the first unlock', async () => {
  await secureStorage.setItem('credentials', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('credentials', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('rejects when the keychain is unreadable', async () => {
  getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(secureStorage.getItem('credentials')).rejects.toThrow('not allowed');
});
