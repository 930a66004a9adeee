import { screen } from '@testing-library/react-native';
import { buildTransaction } from '@test/builders';
import { Refusal } from '@test/fake-server';
import { goOffline, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const ENTRY = buildTransaction({
  id: 'entry',
  payee: 'ローソン',
  source: 'receipt',
  date: '2026-12-31',
});
const CARD_ROW = buildTransaction({
  id: 'card-row',
  payee: 'ﾛｰｿﾝ',
  source: 'sync',
  date: '2027-01-02',
  mergeCandidateId: 'entry',
});
const DECISION = { transactionId: 'card-row', entryId: 'entry' };

function renderRow(id, handlers = {}) {
  return renderApp(`/transactions/${id}`, { transactions: [ENTRY, CARD_ROW], handlers });
}

it('shows the entry beside the card’s row', async () => {
  await renderRow('card-row');

  expect(screen.getByText('12月31日・レシート・財布')).toBeVisible();
});

it('merges the pair when the user accepts', async () => {
  const { user, server } = await renderRow('card-row', { 'POST /merges/accept': () => ({}) });

  await pressButton(user, '1件にまとめる');

  expect(server.listBodies('POST /merges/accept')).toEqual([DECISION]);
});

it('moves from a merged entry to the row that remains', async () => {
  const { user, getPathname } = await renderRow('entry', { 'POST /merges/accept': () => ({}) });

  await pressButton(user, '1件にまとめる');

  expect(getPathname()).toBe('/transactions/card-row');
});

it('removes the prompt when the user keeps both', async () => {
  const { user, server } = await renderRow('card-row');
  server.setHandlers({
    'POST /merges/dismiss': () => {
      server.transactions = [ENTRY, { ...CARD_ROW, mergeCandidateId: null }];
    },
  });

  await pressButton(user, '別の取引です');

  expect(screen.queryByText('同じ取引ですか？')).toBeNull();
});

it('explains a suggestion that has been withdrawn', async () => {
  const refuseMerge = () => Promise.reject(new Refusal(409, 'merge_not_suggested'));
  const { user } = await renderRow('card-row', { 'POST /merges/accept': refuseMerge });

  await pressButton(user, '1件にまとめる');

  expect(await screen.findByText(/明細が変更されました/)).toBeOnTheScreen();
});

it('disables merging while offline', async () => {
  const { server } = await renderRow('card-row');

  await goOffline(server);

  expect(screen.getByRole('button', { name: '1件にまとめる' })).toBeDisabled();
});

describe('Home', () => {
  it('leads to a suggestion in an earlier month', async () => {
    const { user, getPathname } = await renderApp('/', {
      transactions: [ENTRY, CARD_ROW],
      now: '2027-03-10T12:00:00',
    });

    await pressButton(user, '確認する');

    expect(getPathname()).toBe('/transactions/card-row');
  });

  it('counts only the suggestions in the viewable period', async () => {
    const hiddenRow = { ...CARD_ROW, id: 'hidden-row', date: '2025-06-01' };

    await renderApp('/', {
      transactions: [ENTRY, CARD_ROW, hiddenRow],
      historyStartDate: '2026-01-24',
    });

    expect(screen.getByText('重複の可能性が1件あります')).toBeVisible();
  });
});
