import { type Href, router } from 'expo-router';

import type { NotificationKind } from '@/shared/api/generated';

function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}

/** Takes an inbox item or a push's data. A kind from a newer server opens the inbox. */
export function openNotification(notification: { kind?: unknown; transactionId?: unknown }): void {
  const { kind, transactionId } = notification;
  if (typeof transactionId === 'string') return router.push(`/transactions/${transactionId}`);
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
