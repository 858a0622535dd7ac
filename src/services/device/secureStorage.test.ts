import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureStorageService } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('an item is stored for this device only, so a backup cannot move it', async () => {
  await secureStorageService.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'this-device-only',
  });
});

test('a missing item reads as null', async () => {
  getItemAsync.mockResolvedValueOnce(null);

  expect(await secureStorageService.getItem('key')).toBeNull();
});

test('a failed deletion reaches the caller', async () => {
  deleteItemAsync.mockRejectedValueOnce(new Error('Keychain is locked.'));

  await expect(secureStorageService.removeItem('key')).rejects.toThrow('Keychain is locked.');
});
