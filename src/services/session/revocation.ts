import { isUnreachableError } from '@/services/api/errors';
import { revokeSession } from '@/services/api/generated';
import type { SecureStorageService } from '@/services/device/secureStorage';

import { createAuthHeaders } from './privateRequests';

const PENDING_TOKEN_KEY = 'tokenToRevoke';

/** Returns false when the server is unreachable. A 401 means that the session is already gone. */
function sendRevocation(token: string): Promise<boolean> {
  return revokeSession({ headers: createAuthHeaders({ token }) }).then(
    () => true,
    (error: unknown) => !isUnreachableError(error),
  );
}

let activeToken: string | undefined;

async function revokePendingToken(
  secureStorage: SecureStorageService,
  token: string,
): Promise<void> {
  // A sign-out also triggers `retryRevocation`.
  if (token === activeToken) return;
  activeToken = token;
  const isRevoked = await sendRevocation(token);
  activeToken = undefined;
  if (isRevoked) await secureStorage.removeItem(PENDING_TOKEN_KEY);
}

/** Stores `token` first, because the app may be closed before the server answers. */
export async function revokeToken(
  secureStorage: SecureStorageService,
  token: string,
): Promise<void> {
  await secureStorage.setItem(PENDING_TOKEN_KEY, token).catch(console.warn);
  await revokePendingToken(secureStorage, token);
}

export async function retryRevocation(secureStorage: SecureStorageService): Promise<void> {
  const token = await secureStorage.getItem(PENDING_TOKEN_KEY);
  if (token) await revokePendingToken(secureStorage, token);
}
