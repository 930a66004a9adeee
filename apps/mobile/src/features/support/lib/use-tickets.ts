import { useCachedQuery } from '@/ledger/use-cached-query';
import { useListTicketsQuery } from '@/shared/api/generated';

export function useTickets() {
  const { data, error, refetch } = useCachedQuery('tickets', useListTicketsQuery());
  return { tickets: data, error, refetch };
}
