import type { Page } from '@playwright/test';

import { addDays } from '@/shared/lib/dates';

import { type ApiUser, getToday, STAND_IN_LOGIN } from '../support/api-user';
import { expect, getVisibleText, openApp, test } from '../support/fixtures';

const MIZUHO_BANK_ID = '0001';
const RAKUTEN_BANK_ID = '0036';
const OTHER_BANK_IDS = ['0005', '0009', '0010', '0033', '0034', '0038', '0039', '0040', '9900'];

async function listDisabledBankIds(user: ApiUser): Promise<string[]> {
  const { connections } = await user.getLedger();
  return connections
    .filter(({ status }) => status === 'disabled')
    .map((item) => item.institutionId);
}

async function listRowIds(user: ApiUser): Promise<string[]> {
  return (await user.getLedger()).transactions.map(({ id }) => id).sort();
}

async function openFromMenu(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'メニュー' }).click();
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

test('purchase, expiry, choice of connections and restore lose no row', async ({ page, user }) => {
  await test.step('purchase', async () => {
    await openApp(page, user, '/premium');
    await page.getByRole('button', { name: '月額 ¥500 ではじめる' }).click();
    await expect(getVisibleText(page, /^ご利用中・/)).toBeVisible();
  });

  for (const institutionId of [MIZUHO_BANK_ID, ...OTHER_BANK_IDS, RAKUTEN_BANK_ID]) {
    await user.http.post('/connections', { institutionId, ...STAND_IN_LOGIN });
  }
  await user.waitForConnections();
  const oldEntry = await user.addEntry({ date: addDays(getToday(), -400), payee: '昔の書店' });
  const premiumRowIds = await listRowIds(user);

  await test.step('expiry hides old history and disables the newest connection', async () => {
    await user.setBillingStatus('expired');
    await page.goto('/');
    await expect(page.getByRole('button', { name: '連携を選ぶ' })).toBeVisible();
    expect(await listRowIds(user)).toEqual(premiumRowIds.filter((id) => id !== oldEntry.id));
    expect(await listDisabledBankIds(user)).toEqual([RAKUTEN_BANK_ID]);
  });

  await test.step('choose the connections that stay', async () => {
    await page.getByRole('button', { name: '連携を選ぶ' }).click();
    await page.getByRole('checkbox', { name: /みずほ銀行/ }).click();
    await page.getByRole('checkbox', { name: /楽天銀行/ }).click();
    await page.getByRole('button', { name: 'この連携で続ける' }).click();
    await expect(page.getByRole('button', { name: 'メニュー' })).toBeVisible();
    await expect(page.getByRole('button', { name: '連携を選ぶ' })).toBeHidden();
    expect(await listDisabledBankIds(user)).toEqual([MIZUHO_BANK_ID]);
  });

  await test.step('restore a subscription that was resumed in the store', async () => {
    await user.http.put('/dev/billing/purchase', { status: 'active' });
    await openFromMenu(page, 'プレミアム');
    await page.getByRole('button', { name: '購入を復元する' }).click();
    await expect(getVisibleText(page, /^ご利用中・/)).toBeVisible();
  });

  await user.waitForConnections();
  expect(await listDisabledBankIds(user)).toEqual([]);
  expect(await listRowIds(user)).toEqual(premiumRowIds);
  await page.goto(`/transactions/${oldEntry.id}`);
  await expect(getVisibleText(page, '昔の書店').first()).toBeVisible();
});

test('a payment made while the app was closed applies at launch', async ({ page, user }) => {
  await user.http.put('/dev/billing/purchase', { status: 'active' });

  await openApp(page, user, '/premium');

  await expect(getVisibleText(page, /^ご利用中・/)).toBeVisible();
});
