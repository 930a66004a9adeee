import type { ConnectionResponse, CopyOutcome, LinkCopyResult } from '@/shared/api/generated';

export type CopyStatus = CopyOutcome | 'checking' | 'login_error';

/** Whether a copied login works is known only after its connection's first sync. */
export function getCopyStatus(
  { outcome }: LinkCopyResult,
  connection: ConnectionResponse | undefined,
): CopyStatus {
  if (outcome !== 'copied') return outcome;
  if (!connection || connection.status === 'syncing') return 'checking';
  return connection.status === 'login_error' ? 'login_error' : 'copied';
}
