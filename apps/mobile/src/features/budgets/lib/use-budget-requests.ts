import { useCachedQuery } from '@/ledger/use-cached-query';
import {
  type BudgetLimit,
  useListBudgetSuggestionsQuery,
  useSetBudgetLimitsMutation,
} from '@/shared/api/generated';

export function useSuggestions() {
  const query = useListBudgetSuggestionsQuery();
  const cachedQuery = useCachedQuery('budget-suggestions', query, {
    refetchesOnLedgerChange: true,
  });
  return { ...cachedQuery, isFetching: query.isFetching };
}

/** Returns a request that sets limits from `month` on. */
export function useSetLimits(month: string): (limits: BudgetLimit[]) => Promise<unknown> {
  const [setBudgetLimits] = useSetBudgetLimitsMutation();
  return (limits) => setBudgetLimits({ month, budgetUpdate: { limits } }).unwrap();
}
