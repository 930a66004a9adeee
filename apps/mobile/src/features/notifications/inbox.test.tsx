import { buildTransaction } from '@test/builders';
import { buildNotification, renderWithNotifications } from '@test/notifications';
import { screen } from '@testing-library/react-native';

const TICKET = { id: 'ticket-1', subject: '連携', status: 'answered', messages: [] };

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
    ['monthly_summary', '2026年11月'],
    ['budget_reached', '2026年12月'],
  ])('opens a %s sent in December at %s', async (kind, expectedMonth) => {
    const { user } = await renderWithNotifications('/notifications', {
      notifications: [buildNotification({ kind, createdAt: '2026-12-15T03:00:00Z' })],
    });

    await user.press(screen.getByText('こもれび銀行に新しい明細'));

    expect(screen.getByRole('button', { name: expectedMonth })).toBeVisible();
  });

  it.each([
    [{ transactionId: 'lawson' }, '/transactions/lawson'],
    [{ kind: 'new_transactions' }, '/transactions'],
    [{ kind: 'login_error' }, '/accounts'],
    [{ kind: 'budget_warning' }, '/budget'],
    [{ kind: 'monthly_summary' }, '/analysis'],
    [{ kind: 'support_reply', ticketId: 'ticket-1' }, '/support/ticket-1'],
  ])('opens the screen of %j', async (overrides, expectedPathname) => {
    const { user, server, getPathname } = await renderWithNotifications('/', {
      notifications: [buildNotification(overrides)],
      transactions: [buildTransaction({ id: 'lawson' })],
    });
    server.setHandlers({ 'GET /support/tickets': () => [TICKET] });
    await user.press(screen.getByRole('button', { name: /^お知らせ/ }));

    await user.press(screen.getByText('こもれび銀行に新しい明細'));

    expect(getPathname()).toBe(expectedPathname);
  });
});
