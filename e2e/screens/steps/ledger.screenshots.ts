import { addMonths, getCalendarMonth } from '@/shared/lib/dates';

import { getToday } from '../../support/api-user';
import { openApp } from '../../support/fixtures';
import { BANK_LINES, CARD_LINES } from '../../support/statements';
import { logInSeedUser } from '../users';
import { test } from './fixtures';

test('quick add', async ({ page, t, tapControl, captureStep }) => {
  await openApp(page, await logInSeedUser('premium'), '/quick-add');
  await tapControl(t('common.save'));
  await captureStep('quick-add-invalid');
  for (const key of ['1', '2', '00', t('quickAdd.keys.+'), '3', '8', '0']) {
    await page.getByRole('button', { name: key, exact: true }).click();
  }
  await captureStep('quick-add-sum');

  const sheetLabels = {
    date: t('common.today'),
    account: /財布|Wallet/,
    details: t('quickAdd.details'),
    categories: t('quickAdd.allCategories'),
  };
  for (const [name, label] of Object.entries(sheetLabels)) {
    await tapControl(label);
    await captureStep(`quick-add-${name}`);
    await tapControl(t('common.close'));
  }
  for (const kind of ['income', 'transfer'] as const) {
    await tapControl(t(`ledger.kinds.${kind}`), 'tab');
    await captureStep(`quick-add-${kind}`);
  }
  await tapControl(t('common.close'));
  await captureStep('quick-add-discard');
});

test('transaction list', async ({ page, t, tapControl, captureStep }) => {
  await openApp(page, await logInSeedUser('free'), '/transactions');
  await tapControl(t('transactions.showCalendar'));
  await captureStep('transactions-calendar');
  await tapControl(/^(\d{4}年\d+月|\w+ \d{4})$/);
  await captureStep('transactions-months');
  await tapControl(t('common.close'));
  await page.getByRole('button', { name: t('ledger.category'), exact: true }).click();
  await captureStep('transactions-filter');
  await tapControl(t('common.close'));

  await tapControl(t('transactions.search'));
  await page.getByRole('searchbox').fill('らいふ');
  await captureStep('search-results');
  await page.getByRole('searchbox').fill('zzz');
  await captureStep('search-no-results');
});

test('transaction detail', async ({ page, context, user, t, tapControl, captureStep }) => {
  await user.addEntry({ payee: '角のパン屋', amountJpy: -420 });
  const { id } = await user.addEntry({ payee: '角のパン屋' });
  await openApp(page, user, `/transactions/${id}`);
  await tapControl(t('ledger.memo'));
  await captureStep('transactions-id-memo');
  await tapControl(t('common.done'));
  await tapControl(t('common.delete'));
  await captureStep('transactions-id-delete');
  await tapControl(t('common.cancel'));

  await context.setOffline(true);
  await tapControl(t('ledger.category'));
  await tapControl(/^(日用品|Daily goods)$/i, 'radio');
  await captureStep('transactions-id-rule');
});

test('partly imported card bill', async ({ page, user, t, tapControl, captureStep }) => {
  const getMonth = (offset: number) => addMonths(getCalendarMonth(getToday()), offset);
  const purchase = `${getMonth(-2)}-20,ユニクロ,本人,1回払い,3990,0,3990`;
  await user.importStatement([...CARD_LINES.slice(0, 1), purchase]);
  await user.importStatement(BANK_LINES);
  await openApp(page, user, `/transactions?month=${getMonth(-1)}`);
  await page.getByText(t('ledger.missingPurchases')).waitFor();
  await captureStep('transactions-derived');
  await tapControl(t('ledger.missingPurchases'));
  await captureStep('transactions-id-derived');
});

test('analysis', async ({ page, t, tapControl, captureStep }) => {
  await openApp(page, await logInSeedUser('premium'), '/analysis');
  await page.getByRole('img', { name: t('analysis.spendingBreakdown') }).click({
    position: { x: 196, y: 104 },
  });
  await captureStep('analysis-slice');
  await tapControl(t('analysis.views.assets'), 'tab');
  await captureStep('analysis-assets');
});

test('budget', async ({ page, t, tapControl, captureStep }) => {
  await openApp(page, await logInSeedUser('premium'), '/budget');
  await tapControl(/^(食費|Food)/);
  await captureStep('budget-limit');
  await tapControl(t('common.close'));
  await tapControl(t('goals.addGoal'));
  await tapControl(t('common.save'));
  await captureStep('goals-edit-invalid');
  await tapControl(t('goals.source'));
  await captureStep('goals-edit-source');
});
