import type { Href } from 'expo-router';

import type { NotificationKind } from '@/shared/api/generated';

const DESTINATIONS: Record<NotificationKind, Href> = {
  new_transactions: '/transactions',
  login_error: '/accounts',
  budget_warning: '/budget',
  budget_reached: '/budget',
  monthly_summary: '/analysis',
};

function isKnownKind(kind: unknown): kind is NotificationKind {
  return typeof kind === 'string' && Object.hasOwn(DESTINATIONS, kind);
}

/** Takes an inbox item or a push's data. A kind from a newer server opens the inbox. */
export function getDestination(notification: { kind?: unknown; transactionId?: unknown }): Href {
  const { kind, transactionId } = notification;
  if (typeof transactionId === 'string') {
    return { pathname: '/transactions/[id]', params: { id: transactionId } };
  }
  return isKnownKind(kind) ? DESTINATIONS[kind] : '/inbox';
}
