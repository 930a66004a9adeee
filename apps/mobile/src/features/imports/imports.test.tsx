import { act, screen } from '@testing-library/react-native';
import { buildAccount, buildTransaction } from '@test/builders';
import { Refusal } from '@test/fake-server';
import { renderApp } from '@test/render-app';
import { getDocumentAsync } from 'expo-document-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const BANK = { name: '三菱UFJ銀行', type: 'deposit', accountId: null, rowCount: 15 };

function buildImport(overrides = {}) {
  return {
    id: 'import-1',
    status: 'completed',
    formatId: 'mufg',
    formatName: '三菱UFJ銀行',
    accounts: [{ ...BANK, balanceJpy: 291_600, balanceDate: '2026-12-27' }],
    startDate: '2026-12-01',
    endDate: '2026-12-27',
    newCount: 12,
    duplicateCount: 3,
    unreadableCount: 0,
    hiddenCount: 0,
    inflowJpy: 280_000,
    outflowJpy: -8_400,
    processedCount: 0,
    keptCount: 0,
    errorCode: null,
    createdAt: '2027-01-05T03:00:00Z',
    isYearInferred: false,
    unreadableRows: [],
    sampleRows: [{ date: '2026-12-27', amountJpy: -8_400, payee: 'ｽｲﾄﾞｳﾘｮｳ' }],
    ...overrides,
  };
}

const getButton = (name) => screen.getByRole('button', { name });

async function pickFile({ preview = {}, size = 1_000, handlers = {}, ...options } = {}) {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///1234567.csv', size }] });
  const app = await renderApp(options.path ?? '/imports/new', {
    ...options,
    handlers: {
      'POST /imports': () => buildImport({ status: 'preview', ...preview }),
      ...handlers,
    },
  });
  await app.user.press(getButton('ファイルを選ぶ'));
  return app;
}

function openImport(overrides = {}, handlers = {}) {
  return renderApp('/imports/import-1', {
    handlers: { 'GET /imports/:id': () => buildImport(overrides), ...handlers },
  });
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

  it('sends the account that the user came from', async () => {
    const { server } = await pickFile({ path: '/imports/new?accountId=bank' });

    expect(server.listBodies('POST /imports')[0].get('accountId')).toBe('bank');
  });

  it('is disabled while offline', async () => {
    const { server } = await renderApp('/imports/new');
    server.isOffline = true;

    await act(() => jest.advanceTimersByTimeAsync(60_000));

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
    expect(screen.getByText('金額を読み取れません')).toBeVisible();
  });

  it('tells a free user that old rows are stored but hidden', async () => {
    await pickFile({ preview: { hiddenCount: 1_200 } });

    expect(await screen.findByText(/1年より前の1,200件も保存します/)).toBeVisible();
  });

  it('offers no import when every row is a duplicate', async () => {
    await pickFile({ preview: { newCount: 0 } });

    expect(await screen.findByText('このファイルの明細は、すべて登録済みです。')).toBeVisible();
    expect(screen.queryByRole('button', { name: /取り込む|残高だけ/ })).toBeNull();
  });

  it('offers the balance of a duplicate file when it is newer', async () => {
    const accounts = [{ ...BANK, accountId: 'bank', balanceJpy: 500, balanceDate: '2026-12-27' }];

    await pickFile({
      preview: { newCount: 0, accounts },
      snapshot: { accounts: [buildAccount(), buildAccount({ id: 'bank' })] },
    });

    expect(await screen.findByRole('button', { name: '残高だけ更新する' })).toBeVisible();
  });

  it('maps one account of a Zaim export and keeps the others', async () => {
    const accounts = [BANK, { ...BANK, name: 'へそくり', type: 'cash' }];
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

describe('an import', () => {
  it('shows the result once polling sees it complete', async () => {
    const { server } = await openImport({ status: 'running' });

    server.setHandlers({ 'GET /imports/:id': () => buildImport() });

    expect(await screen.findByText('12件を取り込みました')).toBeVisible();
  });

  it('leads to the month of its rows, which have been downloaded', async () => {
    const { server, user } = await openImport({ status: 'running' });
    server.transactions = [buildTransaction({ date: '2026-12-27', payee: '水道料' })];
    server.setHandlers({ 'GET /imports/:id': () => buildImport() });

    await user.press(await screen.findByRole('button', { name: '入出金を見る' }));

    expect(await screen.findByText('水道料')).toBeVisible();
  });

  it('can be retried after a failure', async () => {
    const { server, user } = await openImport(
      { status: 'failed', errorCode: 'import_failed' },
      { 'POST /imports/:id/start': () => buildImport() },
    );
    const retryButton = await screen.findByRole('button', { name: 'もう一度試す' });
    server.setHandlers({ 'GET /imports/:id': () => buildImport() });

    await user.press(retryButton);

    expect(await screen.findByText('12件を取り込みました')).toBeVisible();
  });

  it('is undone after confirmation, and reports the kept rows', async () => {
    const { server, user } = await openImport();
    const undoImport = () =>
      server.setHandlers({
        'GET /imports/:id': () => buildImport({ status: 'undone', keptCount: 2 }),
      });
    server.setHandlers({ 'POST /imports/:id/undo': undoImport });

    await user.press(await screen.findByRole('button', { name: '取り込みを取り消す' }));
    await user.press(getButton('明細を削除する'));

    expect(await screen.findByText('編集した2件は残しています。')).toBeVisible();
  });
});

describe('past imports', () => {
  it('offers the first import when there are none', async () => {
    await renderApp('/imports', { handlers: { 'GET /imports': () => [] } });

    expect(await screen.findByText('まだ取り込んでいません')).toBeVisible();
  });

  it('offers a retry when the list cannot be loaded', async () => {
    const refuse = () => Promise.reject(new Refusal(500, 'unknown'));

    await renderApp('/imports', { handlers: { 'GET /imports': refuse } });

    expect(await screen.findByRole('button', { name: 'もう一度試す' })).toBeVisible();
  });

  it('opens a listed import while offline', async () => {
    const { server, user } = await renderApp('/imports', {
      handlers: { 'GET /imports': () => [buildImport()] },
    });
    const row = await screen.findByRole('button', { name: /三菱UFJ銀行/ });
    server.isOffline = true;

    await user.press(row);

    expect(await screen.findByText('12件を取り込みました')).toBeVisible();
  });
});
