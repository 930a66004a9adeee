import { toCountOptions } from '@/shared/i18n/count-options';

import { openApp } from '../../support/fixtures';
import {
  BANK_LINES,
  CARD_LINES,
  MONEY_FORWARD_LINES,
  pickStatement,
} from '../../support/statements';
import { showScreen } from '../navigation';
import { test as base } from './fixtures';

const test = base.extend<{
  previewFile: (lines: string[]) => Promise<void>;
  importRows: (rowCount: number) => Promise<void>;
}>({
  previewFile: ({ page, t }, use) =>
    use(async (lines) => {
      await pickStatement(page.getByRole('button', { name: t('imports.pickFile') }), lines);
      await page.getByRole('heading', { name: t('imports.previewTitle') }).waitFor();
    }),
  importRows: ({ page, t, tapControl }, use) =>
    use(async (rowCount) => {
      await tapControl(t('imports.start', toCountOptions(rowCount)));
      await page.getByText(t('imports.completed', toCountOptions(rowCount))).waitFor();
    }),
});

test('bank file', async ({ page, user, t, tapControl, captureStep, previewFile, importRows }) => {
  await openApp(page, user, '/imports/new');
  await pickStatement(page.getByRole('button', { name: t('imports.pickFile') }), ['a,b', '1,2']);
  await page.getByRole('alert').waitFor();
  await captureStep('imports-new-refused');
  await previewFile(BANK_LINES);
  await captureStep('imports-preview');
  await tapControl(t('imports.newAccount', { name: '三菱UFJ銀行' }));
  await captureStep('imports-preview-destination');
  await tapControl(t('common.close'));
  await importRows(3);
  await captureStep('imports-id-completed');

  await tapControl(t('imports.importAnother'));
  await previewFile(BANK_LINES);
  await captureStep('imports-preview-duplicate');
  await showScreen(page, '/imports');
  await tapControl('三菱UFJ銀行');
  await tapControl(t('imports.undo'));
  await captureStep('imports-id-undo');
  await tapControl(t('imports.undoConfirm'));
  await page.getByText(t('imports.undone'), { exact: true }).waitFor();
  await captureStep('imports-id-undone');
});

test('card file', async ({ page, user, t, tapControl, captureStep, previewFile, importRows }) => {
  const oldLine = '2020-04-01,ユニクロ,本人,1回払い,1990,0,1990';
  const unreadableLine = '2020-04-02,ユニクロ,本人,1回払い,1.990,0,1.990';
  await openApp(page, user, '/imports/new');
  await previewFile([...CARD_LINES, oldLine, unreadableLine]);
  await captureStep('imports-preview-warnings');
  await page.getByText('2020').last().scrollIntoViewIfNeeded();
  await captureStep('imports-preview-rows');
  await importRows(4);
  await tapControl(/^楽天カード/);
  await captureStep('accounts-id-imported-card');
});

test('ledger app file', async ({
  page,
  user,
  tapControl,
  captureStep,
  previewFile,
  importRows,
}) => {
  await openApp(page, user, '/imports/new');
  await previewFile(MONEY_FORWARD_LINES);
  await captureStep('imports-preview-accounts');
  await importRows(4);
  await captureStep('imports-id-accounts');
  await tapControl(/^三井住友銀行/);
  await captureStep('accounts-id-sum-of-rows');
  await showScreen(page, '/accounts');
  await captureStep('accounts-imported');
  await showScreen(page, '/imports');
  await captureStep('imports-history');
});

test('unfinished import', async ({ page, user, t, captureStep, previewFile, importRows }) => {
  await openApp(page, user, '/imports/new');
  await previewFile(BANK_LINES);
  await importRows(3);
  const path = new URL(page.url()).pathname;
  const { data: record } = await user.http.get<object>(path);
  const states = {
    running: { status: 'running', newCount: 12_400, processedCount: 5_000 },
    failed: { status: 'failed', errorCode: 'import_failed' },
  } as const;
  for (const state of Object.values(states)) {
    const json = { ...record, ...state };
    await page.route(`${user.http.defaults.baseURL}${path}`, (route) => route.fulfill({ json }));
    await page.reload();
    await page.getByRole('heading', { name: t(`imports.${state.status}`) }).waitFor();
    await captureStep(`imports-id-${state.status}`);
  }
});
