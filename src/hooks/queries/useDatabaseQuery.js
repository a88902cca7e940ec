import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { BEFORE_FIRST_ROW, PAGE_SIZE } from '../../database/sql';
import { useCore } from '../useCore';

// A hidden screen is not subscribed, so it reads again when it is shown and not on every swing.

export function useDatabaseQuery(queryKey, select, options) {
  const { database } = useCore();
  return useQuery({
    queryKey,
    queryFn: () => database.read(select),
    subscribed: useIsFocused(),
    ...options,
  });
}

/** A list that loads page by page. Its `data` is all the rows so far. */
export function usePagedQuery(queryKey, selectPage) {
  const { database } = useCore();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => database.read((db) => selectPage(db, pageParam)),
    initialPageParam: BEFORE_FIRST_ROW,
    getNextPageParam: (page) => (page.length === PAGE_SIZE ? page.at(-1) : null),
    select: ({ pages }) => pages.flat(),
    subscribed: useIsFocused(),
  });
}

export function loadMoreOf(query) {
  if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
}
