import { selectConnection } from '@/features/accounts/lib/account-selectors';
import type { RootState } from '@/ledger/store';
import type { CopyOutcome, LinkCopyResult } from '@/shared/api/generated';

export type CopyStatus = CopyOutcome | 'checking' | 'login_error';

/** Whether a copied login works is known only after its connection's first sync. */
export function selectCopyStatus(state: RootState, result: LinkCopyResult): CopyStatus {
  if (result.outcome !== 'copied') return result.outcome;
  const connection = selectConnection(state, result.connectionId);
  if (!connection || connection.status === 'syncing') return 'checking';
  return connection.status === 'login_error' ? 'login_error' : 'copied';
}

/** The number of copied links whose login has not been rejected. */
export function selectCopiedCount(state: RootState, results: LinkCopyResult[]): number {
  const statuses = results.map((result) => selectCopyStatus(state, result));
  return statuses.filter((status) => status === 'copied' || status === 'checking').length;
}
