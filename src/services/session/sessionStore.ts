import type { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';

import type { ClergySession } from '@/services/api/generated';
import { PRIVATE_FILE_DIRECTORY } from '@/services/device/cacheDirectories';
import type { DeviceServices } from '@/services/device/DeviceServicesContext';

const SESSION_STORAGE_KEY = 'clergySession';
export const PRIVATE_QUERY_KEY = 'private';

export interface SessionResources extends Pick<DeviceServices, 'files' | 'secureStorage'> {
  queryClient: QueryClient;
}

interface SessionState {
  session: ClergySession | null;
  isRestored: boolean;
  /** True when the last session ended by expiry or a 401, which sign-in then explains. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  isRestored: false,
  hasExpired: false,
}));

export function isSessionExpired(session: ClergySession): boolean {
  return Date.parse(session.expiresAt) <= Date.now();
}

export async function restoreSession(resources: SessionResources): Promise<void> {
  try {
    const storedText = await resources.secureStorage.getItem(SESSION_STORAGE_KEY);
    const session = storedText ? (JSON.parse(storedText) as ClergySession) : null;
    if (session && isSessionExpired(session)) await endSession(resources, { hasExpired: true });
    else useSessionStore.setState({ session });
  } finally {
    useSessionStore.setState({ isRestored: true });
    // Each document is downloaded anew when it is opened, so earlier copies have no use.
    await resources.files.deleteDirectory(PRIVATE_FILE_DIRECTORY);
  }
}

export async function startSession(
  { secureStorage }: SessionResources,
  session: ClergySession,
): Promise<void> {
  await secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  useSessionStore.setState({ session, hasExpired: false });
}

/** Removes the token, the private queries and the downloaded documents. It needs no network. */
export async function endSession(
  { files, queryClient, secureStorage }: SessionResources,
  { hasExpired }: { hasExpired: boolean },
): Promise<void> {
  useSessionStore.setState({ session: null, hasExpired });
  queryClient.removeQueries({ queryKey: [PRIVATE_QUERY_KEY] });
  await Promise.all([
    secureStorage.removeItem(SESSION_STORAGE_KEY),
    files.deleteDirectory(PRIVATE_FILE_DIRECTORY),
  ]);
}
