import { STAND_IN_LOGIN } from '../support/api-user';
import { expect, getVisibleText, openApp, test } from '../support/fixtures';
import { linkThroughForm } from '../support/linking';

test('a valid login shows ok and brings categorized transactions', async ({ page, user }) => {
  await openApp(page, user, '/link');

  await linkThroughForm(page, { institutionName: '楽天カード', ...STAND_IN_LOGIN });
  await expect(page.getByRole('heading', { name: '連携しました' })).toBeVisible();
  await page.getByRole('button', { name: '口座を見る' }).click();

  await expect(page.getByRole('button', { name: /楽天カード/ })).toContainText('正常');
  await page.getByRole('button', { name: /ご利用残高/ }).click();
  await expect(page.getByRole('button', { name: /まいばすけっと/ })).toContainText('食費');
  await expect(page.getByRole('button', { name: /マツモトキヨシ/ })).toContainText('日用品');
  await expect(getVisibleText(page, /未分類/)).toHaveCount(0);
});

test('linking leaves no password in device storage', async ({ page, user }) => {
  await openApp(page, user, '/link');

  await linkThroughForm(page, { institutionName: '楽天カード', ...STAND_IN_LOGIN });
  await expect(page.getByRole('heading', { name: '連携しました' })).toBeVisible();

  const storedText = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  expect(storedText).toContain('楽天カード');
  expect(storedText).not.toContain(STAND_IN_LOGIN.password);
});
