import type { Answer, Call, Request } from '@agri/core/contract/index';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryKeyOf } from './cache';
import { callServer, type RequestParts } from './client';

const POLL_INTERVAL = 30_000;

interface ReadOptions {
  enabled?: boolean;
  /** Milliseconds between refetches while the screen is shown. */
  poll?: number | false;
  /** Shows the last answer while a changed request loads. */
  keepPrevious?: boolean;
  staleTime?: number;
}

/** The request may be left out where the call needs nothing. */
type ReadArguments<C extends Call> =
  object extends Request<C>
    ? [request?: Request<C>, options?: ReadOptions]
    : [request: Request<C>, options?: ReadOptions];

export function answerQuery<C extends Call>(call: C, request?: Request<C>) {
  return queryOptions({
    queryKey: queryKeyOf(call, request),
    queryFn: ({ signal }): Promise<Answer<C>> => callServer(call, request, { signal }),
    refetchInterval: POLL_INTERVAL,
  });
}

export function useAnswer<C extends Call>(call: C, ...[request, options = {}]: ReadArguments<C>) {
  const { poll = POLL_INTERVAL, keepPrevious, ...rest } = options;
  return useQuery({
    ...answerQuery(call, request),
    ...rest,
    // A screen under another one neither polls nor re-renders, and catches up when it is shown again.
    subscribed: useIsFocused(),
    refetchInterval: poll,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

interface Page<Item = unknown> {
  items: Item[];
  next_cursor: string | null;
}
type PagedCall = {
  [C in Call]: [Answer<C>] extends [never] ? never : Answer<C> extends Page ? C : never;
}[Call];
export type ItemOf<C extends Call> = Answer<C> extends Page<infer Item> ? Item : never;

export function usePages<C extends PagedCall>(call: C, ...[request, options = {}]: ReadArguments<C>) {
  const { poll = POLL_INTERVAL, keepPrevious, ...rest } = options;
  const query = useInfiniteQuery({
    ...rest,
    queryKey: queryKeyOf(call, request, 'pages'),
    initialPageParam: undefined as string | undefined,
    queryFn: async ({ pageParam: cursor, signal }) => {
      const parts = (request ?? {}) as RequestParts;
      const paged = { ...parts, query: { ...parts.query, cursor } } as Request<C>;
      return (await callServer(call, paged, { signal })) as Answer<C> & Page<ItemOf<C>>;
    },
    getNextPageParam: (page) => page.next_cursor,
    subscribed: useIsFocused(),
    // A refetch asks for every loaded page in turn, so a long list is not polled.
    refetchInterval: ({ state }) => (state.data && state.data.pages.length > 1 ? false : poll),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page): ItemOf<C>[] => page.items), [pages]);
  return {
    /** Every row loaded so far. */
    data: items,
    /** For the totals that an answer carries beside its rows. */
    firstPage: pages?.[0] as Answer<C> | undefined,
    error: query.error,
    isFetching: query.isFetching,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
  };
}
