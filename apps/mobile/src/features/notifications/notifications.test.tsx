import { buildTransaction, TODAY, WALLET_ID } from '@test/builders';
import { createFakePush } from '@test/gateways/push';
import { createFakeReminders } from '@test/gateways/reminders';
import { buildNotification, renderWithNotifications } from '@test/notifications';
import { renderApp } from '@test/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { addEntry } from '@/ledger/outbox/outbox-actions';
import { signOut } from '@/ledger/session/session-actions';

const TONIGHT = new Date(`${TODAY}T21:00:00`);
const TOMORROW_NIGHT = new Date('2027-01-25T21:00:00');

const renderSettings = (options) => renderWithNotifications('/notifications/settings', options);
const getSwitch = (title) => screen.getByRole('switch', { name: new RegExp(`^${title}`) });

async function runAndSettle(action) {
  await act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(100);
  });
}

function returnToApp() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  return runAndSettle(() => listeners.forEach(([, listener]) => listener('active')));
}

beforeEach(() => jest.clearAllMocks());

describe('inbox', () => {
  it('offers the settings while it is empty', async () => {
    const { user, getPathname } = await renderWithNotifications('/notifications');

    await user.press(screen.getByRole('button', { name: '受け取る通知を選ぶ' }));

    expect(getPathname()).toBe('/notifications/settings');
  });

  it('clears the bell’s unread count after a visit', async () => {
    const { user } = await renderWithNotifications('/', { notifications: [buildNotification()] });

    await user.press(screen.getByRole('button', { name: 'お知らせ、未読1件' }));
    await user.press(screen.getByRole('button', { name: '戻る' }));

    expect(await screen.findByRole('button', { name: 'お知らせ' })).toBeVisible();
  });

  it('keeps the unread mark during the visit', async () => {
    const { server } = await renderWithNotifications('/notifications', {
      notifications: [buildNotification()],
    });

    expect(server.listBodies('POST /notifications/read')).toEqual([{ newestId: 'notification-1' }]);
    expect(
      screen.getByLabelText('未読, こもれび銀行に新しい明細, −¥580 ローソン, 9:12'),
    ).toBeVisible();
  });

  it.each([
    [{ transactionId: 'lawson' }, '/transactions/lawson'],
    [{ kind: 'new_transactions' }, '/transactions'],
    [{ kind: 'login_error' }, '/accounts'],
    [{ kind: 'budget_warning' }, '/budget'],
    [{ kind: 'monthly_summary' }, '/analysis'],
  ])('opens the screen of %j', async (overrides, expectedPathname) => {
    const { user, getPathname } = await renderWithNotifications('/', {
      notifications: [buildNotification(overrides)],
      transactions: [buildTransaction({ id: 'lawson' })],
    });
    await user.press(screen.getByRole('button', { name: /^お知らせ/ }));

    await user.press(screen.getByText('こもれび銀行に新しい明細'));

    expect(getPathname()).toBe(expectedPathname);
  });
});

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

describe('settings', () => {
  it('saves the push switch', async () => {
    const { user, storedPreferences } = await renderSettings();

    await user.press(getSwitch('新しい入出金'));

    expect(storedPreferences.pushNewTx).toBe(true);
    expect(getSwitch('新しい入出金')).toBeChecked();
  });

  it('reverts a switch and says why when offline', async () => {
    const { user, server } = await renderSettings();
    server.isOffline = true;

    await user.press(getSwitch('新しい入出金'));

    expect(await screen.findByText(/^通信できません/)).toBeOnTheScreen();
    expect(getSwitch('新しい入出金')).not.toBeChecked();
  });

  it('shows that the permission is needed after a refusal', async () => {
    const push = { permission: 'undetermined', promptAnswer: 'denied' };
    const { user } = await renderSettings({ push });

    await user.press(getSwitch('新しい入出金'));

    expect(getSwitch('新しい入出金')).toHaveTextContent(/オフ（許可が必要です）/);
    expect(getSwitch('新しい入出金')).not.toBeChecked();
  });

  it('opens the system settings when the permission is denied', async () => {
    const { user } = await renderSettings({ push: { permission: 'denied' } });

    await user.press(getSwitch('新しい入出金'));

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('turns on when the user returns with the permission', async () => {
    const { user, gateways } = await renderSettings({ push: { permission: 'denied' } });
    await user.press(getSwitch('新しい入出金'));

    gateways.push.permission = 'granted';
    await returnToApp();

    expect(getSwitch('新しい入出金')).toBeChecked();
  });

  it.each(['大きな入出金', '予算のアラート', '月のまとめ'])(
    'opens the premium prompt when a free user taps %s',
    async (title) => {
      const { user, store } = await renderSettings();
      expect(getSwitch(title)).not.toBeChecked();

      await user.press(getSwitch(title));

      expect(store.getState().status.premiumPromptLimit).toBe('notifications');
    },
  );

  it('saves the e-mail threshold', async () => {
    const preferences = { alertEmailOn: true };
    const { user, storedPreferences } = await renderSettings({ plan: 'premium', preferences });

    await user.press(screen.getByText('¥100,000 以上'));
    fireEvent.changeText(screen.getByLabelText('1回の入出金がこの金額以上のとき'), '50000');
    await user.press(screen.getByRole('button', { name: '完了' }));

    expect(storedPreferences.alertThresholdJpy).toBe(50_000);
    expect(screen.getByText('¥50,000 以上')).toBeVisible();
  });
});

describe('reminder', () => {
  const preferences = { reminderTime: '21:00' };
  const getFirstDate = ({ reminders }) => reminders.scheduled[0]?.date;

  it('is scheduled for the chosen time', async () => {
    const { user, gateways } = await renderSettings();

    await user.press(getSwitch('記録のリマインダー'));
    await user.press(screen.getByText('21:00'));
    await runAndSettle(() => fireEvent.changeText(screen.getByLabelText('時刻'), '12:01'));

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
    const entry = { accountId: WALLET_ID, date: '2026-12-31', amountJpy: -580 };

    await runAndSettle(() =>
      store.dispatch(addEntry({ ...entry, kind: 'expense', categoryId: 'food' })),
    );

    expect(getFirstDate(gateways)).toEqual(TOMORROW_NIGHT);
  });

  it.each([
    ['sync', `${TODAY}T08:00:00`, TONIGHT],
    ['manual', '2027-01-23T23:59:00', TONIGHT],
    ['manual', `${TODAY}T00:30:00`, TOMORROW_NIGHT],
    ['receipt', `${TODAY}T08:00:00`, TOMORROW_NIGHT],
  ])('takes account of a %s row created at %s', async (source, localTime, expectedDate) => {
    const transactions = [
      buildTransaction({ source, createdAt: new Date(localTime).toISOString() }),
    ];

    const { gateways } = await renderSettings({ preferences, transactions });

    expect(getFirstDate(gateways)).toEqual(expectedDate);
  });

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
