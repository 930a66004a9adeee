import { buildEntry, buildTransaction, TODAY } from '@test/builders';
import { createFakePush } from '@test/gateways/push';
import { createFakeReminders } from '@test/gateways/reminders';
import { fillField, runAndSettle } from '@test/interactions';
import { buildNotification, renderWithNotifications } from '@test/notifications';
import { renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

import { addEntry } from '@/ledger/outbox/outbox-actions';
import { signOut } from '@/ledger/session/session-actions';

const TONIGHT = new Date(`${TODAY}T21:00:00`);
const TOMORROW_NIGHT = new Date('2027-01-25T21:00:00');

const renderSettings = (options) => renderWithNotifications('/notifications/settings', options);
const getSwitch = (title) => screen.getByRole('switch', { name: new RegExp(`^${title}`) });

describe('pushes', () => {
  it('marks the bell when a push arrives', async () => {
    const { gateways, notifications } = await renderWithNotifications('/');
    notifications.push(buildNotification());

    await runAndSettle(() => gateways.push.receivePush({ kind: 'new_transactions' }));

    expect(screen.getByRole('button', { name: 'お知らせ、未読1件' })).toBeVisible();
  });

  it('opens a tapped push’s transaction that was not synced yet', async () => {
    const { gateways, server } = await renderSettings();
    server.transactions = [buildTransaction({ id: 'lawson', memo: '朝ごはん', source: 'sync' })];

    await runAndSettle(() => gateways.push.tapPush({ transactionId: 'lawson' }));

    expect(screen.getByRole('button', { name: '朝ごはん' })).toBeVisible();
  });

  it('opens a tapped push’s screen without waiting for a slow sync', async () => {
    const { gateways, server, getPathname } = await renderSettings();
    server.setHandlers({ 'GET /sync': () => new Promise(() => {}) });

    await runAndSettle(() => gateways.push.tapPush({ kind: 'budget_warning' }));

    expect(getPathname()).toBe('/budget');
  });

  it('opens the screen of the push that launched the app', async () => {
    const push = { ...createFakePush(), onOpen: (handler) => handler({ kind: 'login_error' }) };

    const { getPathname } = await renderApp('/', { gateways: { push } });

    expect(getPathname()).toBe('/accounts');
  });

  it('registers only after the user has granted the permission', async () => {
    const { gateways, user } = await renderSettings({ push: { permission: 'undetermined' } });
    expect(gateways.push.isRegistered).toBe(false);

    await user.press(getSwitch('新しい入出金'));

    expect(gateways.push.isRegistered).toBe(true);
  });

  it('unregisters at sign-out, even offline', async () => {
    const { gateways, server, store } = await renderWithNotifications('/');
    server.isOffline = true;

    await runAndSettle(() => store.dispatch(signOut()));

    expect(gateways.push.isRegistered).toBe(false);
  });
});

describe('reminder', () => {
  const preferences = { reminderTime: '21:00' };
  const getFirstDate = ({ reminders }) => reminders.scheduled[0]?.date;

  it('is scheduled for the chosen time', async () => {
    const { user, gateways } = await renderSettings();

    await user.press(getSwitch('記録のリマインダー'));
    await user.press(screen.getByText('21:00'));
    await runAndSettle(() => fillField('時刻', '12:01'));

    expect(getFirstDate(gateways)).toEqual(new Date(`${TODAY}T12:01:00`));
  });

  it('is cancelled when turned off', async () => {
    const { user, gateways } = await renderSettings({ preferences });

    await user.press(getSwitch('記録のリマインダー'));

    expect(gateways.reminders.scheduled).toEqual([]);
  });

  it('skips today after an offline entry for an earlier date', async () => {
    const { gateways, server, store } = await renderSettings({ preferences });
    server.isOffline = true;

    await runAndSettle(() => store.dispatch(addEntry(buildEntry({ date: '2026-12-31' }))));

    expect(getFirstDate(gateways)).toEqual(TOMORROW_NIGHT);
  });

  it.each([
    ['sync', `${TODAY}T08:00:00`, TONIGHT],
    ['manual', '2027-01-23T23:59:00', TONIGHT],
    ['manual', `${TODAY}T00:30:00`, TOMORROW_NIGHT],
    ['receipt', `${TODAY}T08:00:00`, TOMORROW_NIGHT],
  ])(
    'starts on the expected day after a %s row created at %s',
    async (source, localTime, expectedDate) => {
      const transactions = [
        buildTransaction({ source, createdAt: new Date(localTime).toISOString() }),
      ];

      const { gateways } = await renderSettings({ preferences, transactions });

      expect(getFirstDate(gateways)).toEqual(expectedDate);
    },
  );

  it('opens Quick Add when tapped', async () => {
    const { gateways, getPathname } = await renderWithNotifications('/', { preferences });

    await runAndSettle(() => gateways.reminders.tapReminder());

    expect(getPathname()).toBe('/quick-add');
  });

  it('opens Quick Add when its tap launched the app', async () => {
    const reminders = { ...createFakeReminders(), onOpen: (handler) => handler() };

    const { getPathname } = await renderApp('/', { gateways: { reminders } });

    expect(getPathname()).toBe('/quick-add');
  });

  it('stays scheduled when the app closes', async () => {
    const { gateways } = await renderSettings({ preferences });

    screen.unmount();

    expect(gateways.reminders.scheduled).toHaveLength(60);
  });

  it('is cancelled at sign-out', async () => {
    const { gateways, store } = await renderSettings({ preferences });

    await runAndSettle(() => store.dispatch(signOut()));

    expect(gateways.reminders.scheduled).toEqual([]);
  });
});
