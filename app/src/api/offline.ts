import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, type InfiniteData, onlineManager } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { SERVER_ADDRESS } from '@/device/server-address';
import { CACHE_LIFETIME, queryClient } from './cache';

const MOST_ANSWERS_KEPT = 60;
const NEVER_KEPT = /^\w+ \/(ops|demo)\//;

/** Online means that our own server answers, whatever the phone says about its network. */
export function watchConnection(): void {
  NetInfo.configure({
    reachabilityUrl: `${SERVER_ADDRESS}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: ({ ok }) => Promise.resolve(ok),
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable !== null) onlineManager.setOnline(isInternetReachable);
  });
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

export function checkConnection(): void {
  void NetInfo.refresh();
}

function firstPage({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

function serialize(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .slice(0, MOST_ANSWERS_KEPT)
    .map(({ state, ...query }) => {
      const data =
        query.queryKey[2] === 'pages' ? firstPage(state.data as InfiniteData<unknown>) : state.data;
      // Marked stale, so that a reopened app shows the copy and asks again at once.
      const fresh = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };
      return { ...query, state: { ...state, ...fresh, data } };
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'answers',
  throttleTime: 500,
  serialize,
});

/** Brings back the answers kept on the phone, and keeps new ones from here on. */
export async function keepAnswersOnPhone(): Promise<void> {
  const [, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: CACHE_LIFETIME,
    dehydrateOptions: {
      // The default would drop a list after one failed refetch.
      shouldDehydrateQuery: ({ state, queryKey }) =>
        state.data !== undefined && !NEVER_KEPT.test(String(queryKey[0])),
    },
  });
  // A copy that cannot be read is discarded by the persister, and the app starts without it.
  await restored.catch(console.warn);
}
