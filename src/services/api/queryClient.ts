import NetInfo from '@react-native-community/netinfo';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { FileService } from '@/services/device/files';

import { trimPersistedPages } from './pagedQuery';
import { PUBLIC_QUERY_KEY } from './publicQuery';
import { createQueryStorage } from './queryCacheFiles';

const STALE_TIME_MS = 60_000;

// NetInfo's default reachability probe contacts a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

export function createQueryClient(files: FileService): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // A paused or retried request would keep the skeleton on screen, so one attempt decides.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
  const { persisterFn } = experimental_createQueryPersister({
    storage: createQueryStorage(files),
    serialize: ({ state, ...query }) => ({
      ...query,
      state: { ...state, data: trimPersistedPages(state.data) },
    }),
    deserialize: (query) => query,
    maxAge: Infinity,
    refetchOnRestore: 'always',
  });
  queryClient.setQueryDefaults([PUBLIC_QUERY_KEY], { persister: persisterFn });
  return queryClient;
}
