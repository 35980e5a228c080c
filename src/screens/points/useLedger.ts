import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { PointEntry } from '../../features/points';
import { useAccount } from '../../hooks/useAccount';
import { useBackend } from '../../hooks/useBackend';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import type { LedgerCursor } from '../../services/firebase/ledger';

export type Ledger = {
  /** The loaded entries, newest first. */
  entries: PointEntry[];
  isLoading: boolean;
  error: Error | null;
  loadNextPage: () => void;
  retryLoad: () => void;
};

/** Loads the ledger one page at a time, and restarts from the first page when the balance changes. */
export function useLedger(): Ledger {
  const { fetchLedgerPage } = useBackend();
  const { uid } = useSession();
  const pointBalance = useAccount()?.pointBalance;
  const isOnline = useIsOnline();
  const query = useInfiniteQuery({
    queryKey: ['ledger', uid, pointBalance],
    queryFn: ({ pageParam }) => fetchLedgerPage(pageParam),
    initialPageParam: undefined as LedgerCursor | undefined,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: isOnline,
  });
  const { data, error, fetchNextPage, hasNextPage, isFetching } = query;
  const entries = useMemo(() => data?.pages.flatMap(page => page.entries) ?? [], [data]);
  return {
    entries,
    isLoading: query.isPending || query.isFetchingNextPage,
    error: isFetching ? null : error,
    loadNextPage: () => {
      if (isOnline && hasNextPage && !isFetching && !error) {
        void fetchNextPage();
      }
    },
    retryLoad: query.isFetchNextPageError ? fetchNextPage : query.refetch,
  };
}
