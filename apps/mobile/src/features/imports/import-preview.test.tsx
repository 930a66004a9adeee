import { screen } from '@testing-library/react-native';
import { buildAccount } from '@test/builders';
import { Refusal } from '@test/fake-server';
import { buildImport, IMPORTED_BANK } from '@test/imports';
import { getButton, goOffline } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { getDocumentAsync } from 'expo-document-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function pickFile({ preview = {}, size = 1_000, handlers = {}, ...options } = {}) {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///1234567.csv', size }] });
  const app = await renderApp(options.path ?? '/imports/new', {
    ...options,
    handlers: {
      'POST /imports': () => buildImport({ status: 'preview', ...preview }),
      ...handlers,
    },
  });
  await app.user.press(await screen.findByRole('button', { name: 'ファイルを選ぶ' }));
  return app;
}

describe('picking a file', () => {
  it('names the line of a malformed file', async () => {
    const refuse = () => Promise.reject(new Refusal(422, 'statement_malformed', { line: 7 }));

    await pickFile({ handlers: { 'POST /imports': refuse } });

    expect(await screen.findByText(/^7行目の区切りや引用符/)).toBeVisible();
  });

  it('refuses a file over 20 MB without uploading it', async () => {
    const { server } = await pickFile({ size: 21 * 1024 * 1024 });

    expect(await screen.findByText(/20MBを超えています/)).toBeVisible();
    expect(server.listBodies('POST /imports')).toEqual([]);
  });

  it('sends the account whose screen opened the import', async () => {
    const { server } = await pickFile({ path: '/imports/new?accountId=bank' });

    expect(server.listBodies('POST /imports')[0].get('accountId')).toBe('bank');
  });

  it('reports a picker that fails', async () => {
    getDocumentAsync.mockRejectedValueOnce(new Error('Another picker is open'));

    await pickFile();

    expect(await screen.findByText(/^ファイルを開けませんでした/)).toBeOnTheScreen();
  });

  it('sends the institution that has no connector', async () => {
    const institution = { id: '0005', name: '三菱UFJ銀行', kind: 'bank', isLinkable: false };

    const { server } = await pickFile({
      path: '/link/0005',
      handlers: { 'GET /institutions/:id': () => institution },
    });

    expect(server.listBodies('POST /imports')[0].get('institutionId')).toBe('0005');
  });

  it('is disabled while offline', async () => {
    const { server } = await renderApp('/imports/new');
    await goOffline(server);

    expect(getButton('ファイルを選ぶ')).toBeDisabled();
  });
});

describe('the preview', () => {
  it.each([
    ['period', '2026年12月1日〜12月27日'],
    ['sum', '+¥271,600'],
    ['destination', '三菱UFJ銀行（新規）'],
  ])('shows the %s', async (_name, expectedText) => {
    await pickFile();

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('counts new and duplicate rows', async () => {
    await pickFile();

    expect(await screen.findByLabelText('新規 12')).toBeVisible();
    expect(screen.getByLabelText('登録済み 3')).toBeVisible();
  });

  it('lists each unreadable line with its cause', async () => {
    const unreadableRows = [{ lineNumber: 9, cause: 'amount' }];

    await pickFile({ preview: { unreadableCount: 1, unreadableRows } });

    expect(await screen.findByText('9行目')).toBeVisible();
    expect(screen.getByText('金額が読めません')).toBeVisible();
  });

  it('tells a free user that old rows are hidden', async () => {
    await pickFile({ preview: { hiddenCount: 1_200 } });

    expect(await screen.findByText(/1年より前の1,200件は、無料プランでは非表示/)).toBeVisible();
  });

  it('offers no import when every row is a duplicate', async () => {
    await pickFile({ preview: { newCount: 0 } });

    expect(await screen.findByText('このファイルの明細は、すべて登録済みです。')).toBeVisible();
    expect(screen.queryByRole('button', { name: /取り込む|残高だけ/ })).toBeNull();
  });

  it('offers the balance of a duplicate file when it is newer', async () => {
    const accounts = [
      { ...IMPORTED_BANK, accountId: 'bank', balanceJpy: 500, balanceDate: '2026-12-27' },
    ];

    await pickFile({
      preview: { newCount: 0, accounts },
      snapshot: { accounts: [buildAccount(), buildAccount({ id: 'bank' })] },
    });

    expect(await screen.findByRole('button', { name: '残高だけ更新する' })).toBeVisible();
  });

  it('offers the categories of a Zaim export whose rows are all duplicates', async () => {
    await pickFile({ preview: { formatId: 'zaim', formatName: 'Zaim', newCount: 0 } });

    expect(await screen.findByRole('button', { name: 'カテゴリとメモを反映する' })).toBeEnabled();
  });

  it('maps one account of a Zaim export and keeps the others', async () => {
    const accounts = [IMPORTED_BANK, { ...IMPORTED_BANK, name: 'へそくり', type: 'cash' }];
    const { server, user } = await pickFile({
      preview: { formatId: 'zaim', formatName: 'Zaim', accounts },
      handlers: { 'PUT /imports/:id/accounts': () => buildImport({ status: 'preview' }) },
    });

    await user.press(await screen.findByRole('button', { name: /へそくり/ }));
    await user.press(screen.getByRole('radio', { name: /財布/ }));

    expect(server.listBodies('PUT /imports/:id/accounts')).toEqual([
      { accountIds: [null, 'wallet'] },
    ]);
  });

  it('reads a file without years again for the chosen year', async () => {
    const { server, user } = await pickFile({ preview: { isYearInferred: true } });

    await user.press(await screen.findByRole('button', { name: /最新の明細の年/ }));
    await user.press(screen.getByRole('radio', { name: '2024年' }));

    expect(server.listBodies('POST /imports')[1].get('latestYear')).toBe('2024');
  });

  it('starts the import and shows its progress', async () => {
    const getRunningImport = () => buildImport({ status: 'running', processedCount: 5 });
    const { user } = await pickFile({
      handlers: {
        'POST /imports/:id/start': getRunningImport,
        'GET /imports/:id': getRunningImport,
      },
    });

    await user.press(await screen.findByRole('button', { name: '12件を取り込む' }));

    expect(await screen.findByText('5 / 12件')).toBeVisible();
  });
});
