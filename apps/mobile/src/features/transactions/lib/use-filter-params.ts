import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import type { Filters } from './filters';

/** Keeps the filters in the route's parameters, so that a link to the list replaces them. */
export function useFilterParams(): [filters: Filters, setFilters: (filters: Filters) => void] {
  const { accountId, categoryId } = useLocalSearchParams<{
    accountId?: string;
    categoryId?: string;
  }>();
  const filters = useMemo(
    () => ({ accountId: accountId || null, categoryId: categoryId || null }),
    [accountId, categoryId],
  );
  return [
    filters,
    (value) =>
      router.setParams({ accountId: value.accountId ?? '', categoryId: value.categoryId ?? '' }),
  ];
}
