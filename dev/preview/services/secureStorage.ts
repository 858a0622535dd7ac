import type { SecureStorageService } from '@/services/device/secureStorage';

export const browserSecureStorageService: SecureStorageService = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};
