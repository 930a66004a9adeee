import { parseISO } from 'date-fns';
import { router } from 'expo-router';

import { selectPeriodContaining } from '@/ledger/selectors/snapshot';
import type { AppThunk } from '@/ledger/store';
import type { NotificationKind } from '@/shared/api/generated';
import { addMonths, toDateString } from '@/shared/lib/dates';
import { openTab } from '@/shared/lib/navigation';

interface NotificationTarget {
  kind?: unknown;
  transactionId?: unknown;
  ticketId?: unknown;
  /** Absent from a push, which counts as sent today. */
  createdAt?: unknown;
}

/** Takes an inbox item or a push's data. A kind from a newer server opens the inbox. */
export function openNotification(target: NotificationTarget): AppThunk<void> {
  const { kind, transactionId, ticketId, createdAt } = target;
  return (_dispatch, getState) => {
    if (typeof transactionId === 'string') return router.push(`/transactions/${transactionId}`);
    if (typeof ticketId === 'string') return router.push(`/support/${ticketId}`);
    const sentAt = typeof createdAt === 'string' ? parseISO(createdAt) : new Date();
    const { month } = selectPeriodContaining(getState(), toDateString(sentAt));
    switch (kind as NotificationKind) {
      case 'new_transactions':
        return openTab('/transactions');
      case 'login_error':
        return openTab('/accounts');
      case 'monthly_summary':
        return openTab({ pathname: '/analysis', params: { month: addMonths(month, -1) } });
      case 'budget_warning':
      case 'budget_reached':
        return router.push({ pathname: '/budget', params: { month } });
      default:
        return router.navigate('/notifications');
    }
  };
}
