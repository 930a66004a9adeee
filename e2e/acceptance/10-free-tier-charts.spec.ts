import { expect, openApp, test } from '../support/fixtures';

test('a free user sees only the total-assets chart, and the others are locked', async ({
  page,
  user,
}) => {
  await user.addEntry({ amountJpy: -580 });

  await openApp(page, user, '/analysis');

  await expect(page.getByRole('img', { name: /総資産の推移.*今日は−¥580/ })).toBeVisible();
  await expect(page.locator('canvas').filter({ visible: true })).toHaveCount(1);
  await expect(page.getByRole('button', { name: /プレミアム限定/ })).toHaveText([
    /支出の内訳/,
    /6か月の収支/,
    /資産の内訳/,
  ]);
});

test('a locked chart opens the premium prompt', async ({ page, user }) => {
  await openApp(page, user, '/analysis');

  await page.getByRole('button', { name: '支出の内訳（プレミアム限定）' }).click();

  await expect(page.getByRole('button', { name: 'プレミアムを見る' })).toBeVisible();
});

test('a premium user sees the other charts', async ({ page, user }) => {
  await user.addEntry({ amountJpy: -580 });
  await user.setBillingStatus('active');

  await openApp(page, user, '/analysis');

  await expect(page.getByRole('img', { name: '支出の内訳。合計¥580, 食費 100%' })).toBeVisible();
  await expect(page.getByRole('radiogroup', { name: '6か月の収支' })).toBeVisible();
  await page.getByRole('tab', { name: '資産', exact: true }).click();
  await expect(page.getByRole('img', { name: '資産の内訳。現金 −¥580' })).toBeVisible();
});
