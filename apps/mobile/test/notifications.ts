import { buildSnapshot, TODAY } from './builders';
import { createFakePush } from './gateways/push';
import { renderApp } from './render-app';

export function buildNotification(overrides = {}) {
  return {
    id: 'notification-1',
    kind: 'new_transactions',
    title: 'こもれび銀行に新しい明細',
    body: '−¥580 ローソン',
    transactionId: null,
    ticketId: null,
    createdAt: new Date(`${TODAY}T09:12:00`).toISOString(),
    readAt: null,
    ...overrides,
  };
}

/** Renders the app against a server that stores preferences and read marks. */
export async function renderWithNotifications(path, options = {}) {
  const { plan = 'free', preferences = {}, notifications = [], transactions, push } = options;
  const notificationPreferences = { ...buildSnapshot().notificationPreferences, ...preferences };
  const app = await renderApp(path, {
    snapshot: { user: { plan }, notificationPreferences, notifications },
    transactions,
    gateways: { push: createFakePush({ permission: 'granted', ...push }) },
    handlers: {
      'PATCH /notifications/preferences': ({ body }) =>
        Object.assign(notificationPreferences, body),
      'POST /notifications/read': () =>
        notifications.forEach((notification) => (notification.readAt = notification.createdAt)),
    },
  });
  return { ...app, notifications, storedPreferences: notificationPreferences };
}
