import { screen } from '@testing-library/react-native';
import { buildTransaction } from '@test/builders';
import { goOffline, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const buildRow = (id, payee, overrides = {}) =>
  buildTransaction({ id, payee, categoryId: 'uncategorized', source: 'import', ...overrides });
const ROWS = [buildRow('a', 'スズキ'), buildRow('b', 'ヤマダ'), buildRow('c', 'ヤマダ')];
const chooseTile = (user, name) => user.press(screen.getByRole('radio', { name }));

it('starts with the payee that has the most rows', async () => {
  await renderApp('/uncategorized', { transactions: ROWS });

  expect(screen.getByRole('heading', { name: 'ヤマダ' })).toBeOnTheScreen();
  expect(screen.getByText('−¥1,160')).toBeOnTheScreen();
});

it('categorizes all rows of a payee with one request', async () => {
  const { user, server } = await renderApp('/uncategorized', { transactions: ROWS });

  await chooseTile(user, '日用品');

  expect(server.listBodies('PATCH /transactions/:id')).toEqual([
    { categoryId: 'daily_goods', applyToPayee: true },
  ]);
});

it('leaves a row of the payee that already has a category', async () => {
  const transactions = [...ROWS, buildRow('d', 'ヤマダ', { categoryId: 'car' })];
  const { user, server } = await renderApp('/uncategorized', { transactions });

  await chooseTile(user, '日用品');

  expect(server.listBodies('PATCH /transactions/:id')).toEqual([
    { categoryId: 'daily_goods' },
    { categoryId: 'daily_goods' },
  ]);
});

it('corrects a payee that was marked as a transfer', async () => {
  const { user, server } = await renderApp('/uncategorized', { transactions: [ROWS[0]] });

  await chooseTile(user, '振替');
  await pressButton(user, '前へ');
  await chooseTile(user, '食費');

  expect(server.transactions[0]).toMatchObject({ kind: 'expense', categoryId: 'food' });
});

it('counts the categorized rows but not the skipped ones, also offline', async () => {
  const { user, server } = await renderApp('/uncategorized', { transactions: ROWS });
  await goOffline(server);

  await chooseTile(user, '日用品');
  await pressButton(user, 'スキップ');

  expect(screen.getByText('2件を分類しました')).toBeVisible();
});

it('categorizes every row of a payee while offline', async () => {
  const { user, server } = await renderApp('/categories', { transactions: ROWS });
  await goOffline(server);
  await pressButton(user, /^未分類を整理/);

  await chooseTile(user, '日用品');
  await pressButton(user, '戻る');

  expect(screen.getByRole('button', { name: /^未分類を整理/ })).toHaveTextContent('未分類を整理1');
});

it('omits transfers and excluded rows', async () => {
  const transactions = [
    buildRow('a', 'スズキ', { kind: 'transfer' }),
    buildRow('b', 'ヤマダ', { excluded: true }),
  ];

  await renderApp('/uncategorized', { transactions });

  expect(screen.getByText('未分類はありません')).toBeVisible();
});
