import { router } from 'expo-router';

import type { NotificationKind } from '@/shared/api/generated';
import { openTab } from '@/shared/lib/navigation';

interface NotificationTarget {
  kind?: unknown;
  transactionId?: unknown;
  ticketId?: unknown;
}

/** Takes an inbox item or a push's data. A kind from a newer server opens the inbox. */
export function openNotification({ kind, transactionId, ticketId }: NotificationTarget): void {
  if (typeof transactionId === 'string') return router.push(`/transactions/${transactionId}`);
  if (typeof ticketId === 'string') return router.push(`/support/${ticketId}`);
  switch (kind as NotificationKind) {
    case 'new_transactions':
      return openTab('/transactions');
    case 'login_error':
      return openTab('/accounts');
    case 'monthly_summary':
      return openTab('/analysis');
    case 'budget_warning':
    case 'budget_reached':
      return router.push('/budget');
    default:
      return router.navigate('/notifications');
  }
}
