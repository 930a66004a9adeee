import { useAppSelector } from '@/ledger/hooks';
import { selectIsOffline } from '@/ledger/status-slice';
import { useServerAction } from '@/ledger/use-server-action';
import { type ConnectionResponse, useRefreshConnectionMutation } from '@/shared/api/generated';

/** Skips connections that are already syncing, need a relink or are disabled. */
export function useRefreshConnections(connections: readonly ConnectionResponse[]) {
  const [refreshConnection] = useRefreshConnectionMutation();
  const isOffline = useAppSelector(selectIsOffline);
  const action = useServerAction({ showsErrorToast: true });
  const refreshableConnections = connections.filter(
    ({ status }) => status === 'ok' || status === 'maintenance',
  );
  const requestRefreshes = () =>
    Promise.all(
      refreshableConnections.map(({ id }) => refreshConnection({ connectionId: id }).unwrap()),
    );
  return {
    refreshConnections: () => action.run(requestRefreshes),
    canRefresh: refreshableConnections.length > 0 && !isOffline && !action.isPending,
    isPending: action.isPending,
  };
}
