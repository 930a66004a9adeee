import { useCachedQuery } from '@/ledger/use-cached-query';
import { useListTicketsQuery } from '@/shared/api/generated';

export function useTickets() {
  const query = useListTicketsQuery();
  // A staff reply adds a notification, which advances the sync cursor.
  const { data, error, refetch } = useCachedQuery('tickets', query, {
    refetchesOnLedgerChange: true,
  });
  return { tickets: data, isFetching: query.isFetching, error, refetch };
}
