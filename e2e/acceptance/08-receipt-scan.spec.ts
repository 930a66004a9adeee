import { launchWithReceiptCamera, RECEIPT_PATH } from '../support/fake-camera';
import { expect, getVisibleText, openApp, test } from '../support/fixtures';

test.use({ launchOptions: launchWithReceiptCamera });

test('a photographed receipt prefills its total and date', async ({ page, context, user }) => {
  // The receipt has a fixed date, which leaves the free plan's one year of history.
  await user.setBillingStatus('active');
  await context.grantPermissions(['camera']);
  await openApp(page, user);
  await page.getByRole('button', { name: '記録する', exact: true }).click();
  await page.getByRole('button', { name: 'レシートを読み取る' }).click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);

  await page.getByRole('button', { name: '撮影する' }).click();

  await expect(page.getByRole('button', { name: /^合計/ })).toHaveText('合計¥1,234');
  await expect(getVisibleText(page, '2026年3月1日(日)')).toBeVisible();

  await page.getByRole('button', { name: '保存する' }).click();

  await expect(page.getByRole('tab', { name: 'ホーム' })).toBeVisible();
  await expect
    .poll(async () => (await user.getLedger()).transactions)
    .toMatchObject([
      {
        amountJpy: -1_234,
        date: '2026-03-01',
        payee: 'スーパーあおば',
        categoryId: 'food.groceries',
        source: 'receipt',
      },
    ]);
});

test('without camera permission, a library photo is read', async ({ page, context, user }) => {
  await context.grantPermissions([]);
  await openApp(page, user, '/receipt');
  await expect(page.getByRole('button', { name: '設定を開く' })).toBeVisible();

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: '写真から選ぶ' }).click();
  await (await fileChooser).setFiles(RECEIPT_PATH);

  await expect(page.getByRole('button', { name: /^合計/ })).toHaveText('合計¥1,234');
});
