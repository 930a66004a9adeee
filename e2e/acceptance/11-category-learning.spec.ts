import { expect, getVisibleText, openApp, test } from '../support/fixtures';

test('the next synced transaction from a payee takes the category that the user chose', async ({
  page,
  user,
}) => {
  const connectionId = await user.linkInstitution();
  const addPurchase = (approvalNumber: string, amountJpy: number) =>
    user.addBankTransaction(connectionId, {
      amountJpy,
      payee: `JCBデビット ${approvalNumber} まいばすけっと`,
    });
  await addPurchase('A0000001', -1_111);
  await openApp(page, user, '/transactions');

  await page.getByRole('button', { name: /まいばすけっと.*食費.*−¥1,111/ }).click();
  await page.getByRole('button', { name: /^カテゴリ.*食料品/ }).click();
  await page.getByRole('radio', { name: '交際費', exact: true }).click();
  await expect.poll(async () => (await user.http.get('/rules')).data).toHaveLength(1);
  await addPurchase('A0000002', -2_222);
  await page.goto('/transactions');

  await expect(page.getByRole('button', { name: /まいばすけっと.*交際費.*−¥2,222/ })).toBeVisible();
  await expect(getVisibleText(page, '−¥1,111')).toBeVisible();
});
