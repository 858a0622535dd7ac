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

/** Ends the server's session, or keeps `token` for `retryRevocation` alone. */
export async function revokeToken(
  secureStorage: SecureStorageService,
  token: string,
): Promise<void> {
  if (!(await sendRevocation(token))) await secureStorage.setItem(PENDING_TOKEN_KEY, token);
}

export async function retryRevocation(secureStorage: SecureStorageService): Promise<void> {
  const token = await secureStorage.getItem(PENDING_TOKEN_KEY);
  if (token && (await sendRevocation(token))) await secureStorage.removeItem(PENDING_TOKEN_KEY);
}
