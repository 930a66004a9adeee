import { expect, openApp, test } from '../support/fixtures';
import { addExpense } from '../support/quick-add';

test('a quick entry of 580 shows as −¥580 today under food', async ({ page, user }) => {
  await openApp(page, user);

  await addExpense(page, '580', '食費');
  await page.getByRole('tab', { name: '入出金' }).click();

  await expect(page.getByRole('heading', { name: /^今日/ })).toBeVisible();
  await expect(page.getByRole('button', { name: '食費 財布 −¥580', exact: true })).toBeVisible();
});
