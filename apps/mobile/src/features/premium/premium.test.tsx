import { act, screen } from '@testing-library/react-native';
import { buildConnection, buildSnapshot } from '@test/builders';
import { createRefusalHandler } from '@test/fake-server';
import { ACTIVE_PURCHASE, createFakeBilling } from '@test/gateways/billing';
import { renderApp } from '@test/render-app';

import { unavailableBilling } from '@/shared/gateways/native/billing';

const PURCHASE_BUTTON = { name: '月額 ¥500 ではじめる' };
const RESTORE_BUTTON = { name: '購入を復元する' };
const PREMIUM_USER = { plan: 'premium', premiumUntil: '2027-02-24T12:00:00' };

function buildSubscription(status) {
  return { productId: 'premium_monthly', status, expiresAt: '2027-02-24T11:00:00' };
}

function renderPremium({ billing = {}, ...options } = {}) {
  const gateways = { billing: { ...createFakeBilling(), ...billing } };
  return renderApp('/premium', { gateways, ...options });
}

function acceptPurchases(server) {
  server.setHandlers({
    'PUT /subscription': () => {
      const subscription = buildSubscription('active');
      server.snapshot = buildSnapshot({ user: PREMIUM_USER, subscription });
      return subscription;
    },
  });
}

function refusePurchases(status, code) {
  return { 'PUT /subscription': createRefusalHandler(status, code) };
}

describe('checkout', () => {
  it('shows the plan as active after a verified purchase', async () => {
    const { user, server } = await renderPremium();
    acceptPurchases(server);

    await user.press(screen.getByRole('button', PURCHASE_BUTTON));

    expect(await screen.findByText('ご利用中・2027年2月24日まで')).toBeVisible();
  });

  it('says that a cancelled purchase costs nothing', async () => {
    const { user } = await renderPremium({ billing: { purchase: async () => null } });

    await user.press(screen.getByRole('button', PURCHASE_BUTTON));

    expect(screen.getByText('キャンセルしました。料金はかかりません。')).toBeVisible();
  });

  it('reports a failed payment', async () => {
    const purchase = () => Promise.reject(new Error('declined'));
    const { user } = await renderPremium({ billing: { purchase } });

    await user.press(screen.getByRole('button', PURCHASE_BUTTON));

    expect(screen.getByText(/購入できませんでした/)).toBeVisible();
  });

  it('points to restore when a payment could not be verified', async () => {
    const { user } = await renderPremium({ handlers: refusePurchases(503, 'store_unavailable') });

    await user.press(screen.getByRole('button', PURCHASE_BUTTON));

    expect(await screen.findByText(/購入をまだ反映できていません/)).toBeVisible();
  });

  it('says when there is nothing to restore', async () => {
    const { user } = await renderPremium();

    await user.press(screen.getByRole('button', RESTORE_BUTTON));

    expect(screen.getByText(/購入が見つかりません/)).toBeVisible();
  });

  it('explains a purchase that belongs to another account', async () => {
    const { user } = await renderPremium({
      billing: { restore: async () => ACTIVE_PURCHASE },
      handlers: refusePurchases(409, 'purchase_in_use'),
    });

    await user.press(screen.getByRole('button', RESTORE_BUTTON));

    expect(await screen.findByText(/別のアカウントで使われています/)).toBeVisible();
  });

  it('submits a payment at launch if the server lacks it', async () => {
    const { server } = await renderPremium({ billing: createFakeBilling(ACTIVE_PURCHASE) });

    expect(server.listBodies('PUT /subscription')).toEqual([{ purchaseToken: 'store-token' }]);
  });

  it.each([
    ['store billing', { billing: unavailableBilling }],
    ['a verifier', { snapshot: { capabilities: { canVerifyPurchases: false } } }],
  ])('is unavailable without %s', async (_name, options) => {
    await renderPremium(options);

    expect(screen.getByText(/現在、アプリからは購入できません/)).toBeVisible();
    expect(screen.queryByRole('button', PURCHASE_BUTTON)).toBeNull();
  });

  it('loads the price again after the store was unreachable', async () => {
    const status = jest.fn().mockRejectedValue(new Error('timeout'));
    const { user } = await renderPremium({ billing: { status } });
    status.mockImplementation(createFakeBilling().status);

    await user.press(screen.getByRole('button', { name: '再読み込み' }));

    expect(screen.getByRole('button', PURCHASE_BUTTON)).toBeVisible();
  });

  it('is disabled offline', async () => {
    const { server } = await renderPremium();
    server.isOffline = true;

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByRole('button', PURCHASE_BUTTON)).toBeDisabled();
  });
});

describe('status', () => {
  it('leads from a benefit to the screen that uses it', async () => {
    const { user, getPathname } = await renderPremium({ snapshot: { user: PREMIUM_USER } });

    await user.press(screen.getByRole('button', { name: /プレミアムの通知/ }));

    expect(getPathname()).toBe('/notifications/settings');
  });

  it('gives the deadline of a grace period', async () => {
    const subscription = buildSubscription('grace');

    await renderPremium({ snapshot: { user: PREMIUM_USER, subscription } });

    expect(screen.getByText(/2月24日までに、ストアのお支払い方法を更新/)).toBeVisible();
  });

  it('offers no checkout while a granted plan runs', async () => {
    await renderPremium({ snapshot: { user: PREMIUM_USER } });

    expect(screen.getByText('ご利用中・2027年2月24日まで')).toBeVisible();
    expect(screen.queryByRole('button', PURCHASE_BUTTON)).toBeNull();
  });
});

describe('after a downgrade', () => {
  const connections = Array.from({ length: 11 }, (_, index) =>
    buildConnection({
      id: `connection-${index}`,
      institutionName: `銀行${index}号`,
      status: index < 10 ? 'ok' : 'disabled',
    }),
  );
  const snapshot = { connections, isConnectionChoicePending: true };
  const SAVE_BUTTON = { name: 'この連携で続ける' };

  it('offers no choice while every connection is active', async () => {
    await renderApp('/premium/connections', {
      snapshot: { connections: connections.slice(0, 10) },
    });

    expect(screen.getByText('停止中の連携はありません。')).toBeVisible();
  });

  it('refuses an eleventh active connection', async () => {
    const { user } = await renderApp('/premium/connections', { snapshot });

    await user.press(screen.getByRole('checkbox', { name: '銀行10号' }));

    expect(screen.getByText('あと1件、選択を外してください')).toBeVisible();
    expect(screen.getByRole('button', SAVE_BUTTON)).toBeDisabled();
  });

  it('sends the chosen connections', async () => {
    const handlers = { 'PUT /plan/connections': () => null };
    const { user, server } = await renderApp('/premium/connections', { snapshot, handlers });

    await user.press(screen.getByRole('checkbox', { name: '銀行0号' }));
    await user.press(screen.getByRole('checkbox', { name: '銀行10号' }));
    await user.press(screen.getByRole('button', SAVE_BUTTON));

    const connectionIds = connections.slice(1).map(({ id }) => id);
    expect(server.listBodies('PUT /plan/connections')).toEqual([{ connectionIds }]);
  });

  it('opens the premium prompt for a plan limit that the app does not know', async () => {
    const refuseChoice = createRefusalHandler(403, 'plan_limit', { limit: 'future_feature' });
    const handlers = { 'PUT /plan/connections': refuseChoice };
    const { user } = await renderApp('/premium/connections', { snapshot, handlers });

    await user.press(screen.getByRole('button', SAVE_BUTTON));

    expect(await screen.findByText('この機能はプレミアムでご利用いただけます。')).toBeVisible();
  });
});
