import { screen } from '@testing-library/react-native';
import { buildTransaction } from '@test/builders';
import { Refusal } from '@test/fake-server';
import { ACTIVE_GROUP_OPTIONS } from '@test/groups';
import { buildImport, IMPORTED_BANK } from '@test/imports';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

function openImport(overrides = {}, handlers = {}) {
  return renderApp('/imports/import-1', {
    handlers: { 'GET /imports/:id': () => buildImport(overrides), ...handlers },
  });
}

describe('an import', () => {
  it('shows the result when a poll returns status completed', async () => {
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

  it('leads to its rows although they are outside the active group', async () => {
    const { user } = await renderApp('/imports/import-1', {
      ...ACTIVE_GROUP_OPTIONS,
      transactions: [buildTransaction({ date: '2026-12-27', payee: '水道料' })],
      handlers: { 'GET /imports/:id': () => buildImport() },
    });

    await user.press(await screen.findByRole('button', { name: '入出金を見る' }));

    expect(await screen.findByText('水道料')).toBeVisible();
  });

  it('says that a row may duplicate an entry', async () => {
    await renderApp('/imports/import-1', {
      transactions: [buildTransaction({ source: 'import', mergeCandidateId: 'entry' })],
      handlers: { 'GET /imports/:id': () => buildImport() },
    });

    expect(await screen.findByText('重複の可能性が1件あります')).toBeVisible();
  });

  it('leads to the rows that need a category', async () => {
    const { user, getPathname } = await renderApp('/imports/import-1', {
      transactions: [buildTransaction({ categoryId: 'uncategorized' })],
      handlers: { 'GET /imports/:id': () => buildImport() },
    });

    await user.press(await screen.findByRole('button', { name: /^未分類を整理/ }));

    expect(getPathname()).toBe('/uncategorized');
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
    await pressButton(user, '明細を削除する');

    expect(await screen.findByText('編集した2件は残しています。')).toBeVisible();
  });
});

describe('past imports', () => {
  it('offers the first import when there are none', async () => {
    await renderApp('/imports', { handlers: { 'GET /imports': () => [] } });

    expect(await screen.findByText('履歴はまだありません')).toBeVisible();
  });

  it('offers a retry when the list cannot be loaded', async () => {
    const refuse = () => Promise.reject(new Refusal(500, 'unknown'));

    await renderApp('/imports', { handlers: { 'GET /imports': refuse } });

    expect(await screen.findByRole('button', { name: 'もう一度試す' })).toBeVisible();
  });

  it('names a statement after its account', async () => {
    const record = buildImport({ accounts: [{ ...IMPORTED_BANK, accountId: 'wallet' }] });

    await renderApp('/imports', { handlers: { 'GET /imports': () => [record] } });

    expect(await screen.findByRole('button', { name: /^財布/ })).toBeVisible();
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
