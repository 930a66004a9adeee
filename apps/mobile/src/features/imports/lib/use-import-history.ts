import type { RootState } from '@/ledger/store';
import { useCachedQuery } from '@/ledger/use-cached-query';
import { type ImportResponse, useListImportsQuery } from '@/shared/api/generated';

const CACHE_NAME = 'imports';

export function useImportHistory() {
  return useCachedQuery(CACHE_NAME, useListImportsQuery(), { refetchesOnLedgerChange: true });
}

/** The import from the cached history, which is the only copy available offline. */
export function selectCachedImport(state: RootState, importId: string): ImportResponse | undefined {
  const history = state.cache.responses[CACHE_NAME] as ImportResponse[] | undefined;
  return history?.find(({ id }) => id === importId);
}
