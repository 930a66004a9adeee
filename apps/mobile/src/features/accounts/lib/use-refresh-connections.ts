import { useServerAction } from '@/ledger/use-server-action';
import { type ConnectionResponse, useRefreshConnectionMutation } from '@/shared/api/generated';

/** Skips connections that are already syncing, need a relink or are disabled. */
export function useRefreshConnections(connections: readonly ConnectionResponse[]) {
  const [refreshConnection] = useRefreshConnectionMutation();
  const action = useServerAction({ showsErrorToast: true });
  const requestRefreshes = () =>
    Promise.all(
      connections
        .filter(({ status }) => status === 'ok' || status === 'maintenance')
        .map(({ id }) => refreshConnection({ connectionId: id }).unwrap()),
    );
  return { refreshConnections: () => action.run(requestRefreshes), isPending: action.isPending };
}
