import { expect, getVisibleText, openApp, test } from '../support/fixtures';

test('a limit set on Budget appears on Home', async ({ page, user }) => {
  await user.addEntry({ amountJpy: -12_000, categoryId: 'food.groceries' });
  await openApp(page, user);

  await page.getByRole('button', { name: '予算を決める' }).click();
  await page.getByRole('button', { name: /食費.*設定/ }).click();
  await page.getByLabel('1か月の予算').fill('30000');
  await page.getByRole('button', { name: '保存する' }).click();
  await page.getByRole('button', { name: '戻る' }).click();

  await expect(page.getByRole('heading', { name: '今月の支出' })).toBeVisible();
  await expect(getVisibleText(page, '¥12,000 / ¥30,000')).toBeVisible();
});

test('a new household adopts the national figures', async ({ page, user }) => {
  await openApp(page, user, '/budget');

  await page.getByRole('button', { name: 'おすすめを使う' }).click();
  await page.getByRole('radio', { name: '2人' }).click();
  await page.getByRole('radio', { name: '30代' }).click();
  await expect(page.getByRole('checkbox', { name: '食費 全国平均 ¥79,000' })).toBeChecked();
  await page.getByRole('button', { name: 'この予算にする' }).click();

  await expect(getVisibleText(page, '¥0 / ¥165,000')).toBeVisible();
});

test('a contribution advances a new savings goal', async ({ page, user }) => {
  await openApp(page, user, '/budget');
  await page.getByRole('button', { name: /目標を追加/ }).click();
  await page.getByLabel('目標の名前').fill('沖縄旅行');
  await page.getByLabel('目標金額').fill('300000');
  await page.getByLabel('毎月の積立額').fill('20000');
  await page.getByRole('button', { name: '保存する' }).click();

  await page.getByRole('button', { name: /沖縄旅行/ }).click();
  await page.getByRole('button', { name: '積立を記録する' }).click();
  await page.getByRole('button', { name: '保存する' }).click();

  await expect(getVisibleText(page, 'あと ¥280,000')).toBeVisible();
  await expect(getVisibleText(page, '+¥20,000')).toBeVisible();
});

test('scrubbing the chart on Home shows an earlier total until release', async ({ page, user }) => {
  await user.addEntry({ amountJpy: 5_000, kind: 'income', categoryId: 'salary' });
  await openApp(page, user);
  const chart = page.getByRole('img', { name: /総資産の推移/ });
  const total = getVisibleText(page, '総資産').locator('+ *');

  await chart.hover({ position: { x: 40, y: 50 } });
  await page.mouse.down();
  await chart.hover({ position: { x: 80, y: 50 } });
  await chart.hover({ position: { x: 120, y: 50 } });

  await expect(total).toHaveText('¥0');
  await page.mouse.up();
  await expect(total).toHaveText('¥5,000');
});

test('a slice of the donut opens the rows behind it', async ({ page, user }) => {
  await user.addEntry({ amountJpy: -9_000, categoryId: 'housing', payee: '家賃' });
  await user.addEntry({ amountJpy: -3_000, payee: '八百屋' });
  await user.setBillingStatus('active');
  await openApp(page, user, '/analysis');

  await page.getByRole('img', { name: /支出の内訳/ }).click({ position: { x: 40, y: 40 } });
  await page.getByRole('button', { name: /食費 25%.*明細を見る/ }).click();

  await expect(getVisibleText(page, '八百屋')).toBeVisible();
});
