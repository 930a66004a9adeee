import { openApp } from '../../support/fixtures';
import { showScreen } from '../navigation';
import { test } from './fixtures';

test('own category', async ({ page, user, t, tapControl, captureStep }) => {
  const saveName = async (name: string) => {
    await page.getByRole('textbox', { name: t('categories.name') }).fill(name);
    await tapControl(t('common.save'));
  };
  await openApp(page, user, '/categories');
  await tapControl(t('categories.add'));
  await saveName('');
  await captureStep('categories-add-invalid');
  await saveName('推し活');
  await tapControl(/^推し活/);
  await captureStep('categories-id-own');
  await tapControl(t('categories.addSubcategory'));
  await saveName('遠征');
  await tapControl(t('categories.deleteCategory'));
  await captureStep('categories-id-delete');
});

test('uncategorized rows and rules', async ({ page, user, t, tapControl, captureStep }) => {
  const connectionId = await user.linkInstitution();
  for (const amountJpy of [-3_000, -4_200, -1_580]) {
    await user.addBankTransaction(connectionId, { amountJpy, payee: 'ホシゾラシヨウカイ' });
  }
  await user.addBankTransaction(connectionId, { amountJpy: -12_000, payee: 'カ）ツキカゲ' });
  await openApp(page, user, '/uncategorized');
  await page.getByRole('heading', { name: 'ホシゾラシヨウカイ' }).waitFor();
  await captureStep('uncategorized-payee');
  await tapControl(/^(日用品|Daily goods)$/i, 'radio');
  await captureStep('uncategorized-single-row');
  await tapControl(t('ledger.kinds.transfer'), 'radio');
  await captureStep('uncategorized-finished');

  await showScreen(page, '/rules');
  await page.getByRole('searchbox').waitFor();
  await captureStep('rules-list');
  await tapControl('ホシゾラシヨウカイ');
  await captureStep('rules-edit');
  await tapControl(t('categories.rules.delete'));
  await captureStep('rules-delete');
});

test('merge prompt', async ({ page, user, t, captureStep }) => {
  const connectionId = await user.linkInstitution('rakuten-card');
  const amountJpy = -1_234;
  const { id } = await user.addEntry({ amountJpy, payee: 'ファミリーマート', source: 'receipt' });
  await user.addBankTransaction(connectionId, { amountJpy, payee: 'ﾌｱﾐﾘ-ﾏ-ﾄ/ID' });
  await openApp(page, user, `/transactions/${id}`);
  await page.getByText(t('merges.dismiss')).scrollIntoViewIfNeeded();
  await captureStep('merge-prompt');
});
