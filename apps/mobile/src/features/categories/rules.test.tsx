import { screen } from '@testing-library/react-native';
import { Refusal } from '@test/fake-server';
import { getButton, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const RULE = {
  id: 'rule-1',
  payee: 'ﾔﾏﾀﾞｼﾖｳﾃﾝ',
  payeeKey: 'ヤマダ',
  isInflow: false,
  categoryId: 'food.cafe',
};

const acceptRequest = () => ({});

const renderRules = (rules, handlers = {}) =>
  renderApp('/rules', { handlers: { 'GET /rules': () => rules, ...handlers } });

it('explains how rules are learned when there is none', async () => {
  await renderRules([]);

  expect(await screen.findByText('ルールはまだありません')).toBeVisible();
});

it('leads to the transactions when there is no rule and no uncategorized row', async () => {
  const { user, getPathname } = await renderRules([]);

  await user.press(await screen.findByRole('button', { name: '入出金を見る' }));

  expect(getPathname()).toBe('/transactions');
});

it('finds a half-width payee by a hiragana search', async () => {
  const { user } = await renderRules([RULE, { ...RULE, id: 'rule-2', payee: 'スズキ' }]);

  await user.paste(await screen.findByRole('searchbox'), 'やまだ');

  expect(screen.getAllByRole('button', { name: /食費 › カフェ/ })).toEqual([getButton(/ﾔﾏﾀﾞ/)]);
});

it('shows a transfer rule with its other account', async () => {
  const transferFields = { isTransfer: true, transferAccountId: 'wallet' };

  await renderRules([{ ...RULE, ...transferFields, categoryId: 'uncategorized' }]);

  expect(await screen.findByText('振替・財布')).toBeVisible();
});

it('changes a rule and its past rows', async () => {
  const { user, server } = await renderRules([RULE], { 'PATCH /rules/:id': acceptRequest });

  await user.press(await screen.findByRole('button', { name: /ﾔﾏﾀﾞ/ }));
  await pressButton(user, /^カテゴリ/);
  await user.press(screen.getByRole('radio', { name: '交際費' }));
  await user.press(screen.getByRole('switch', { name: '過去の明細も変更する' }));
  await pressButton(user, '保存する');

  expect(server.listBodies('PATCH /rules/rule-1')).toEqual([
    { categoryId: 'social', applyToPayee: true },
  ]);
});

it('deletes a rule after confirmation', async () => {
  const { user, server } = await renderRules([RULE], { 'DELETE /rules/:id': acceptRequest });

  await user.press(await screen.findByRole('button', { name: /ﾔﾏﾀﾞ/ }));
  await pressButton(user, 'ルールを削除');
  await pressButton(user, '削除する');

  expect(server.listBodies('DELETE /rules/rule-1')).toHaveLength(1);
});

it('offers a retry when the rules cannot be loaded', async () => {
  await renderRules([], { 'GET /rules': () => Promise.reject(new Refusal(500, 'unknown')) });

  expect(await screen.findByRole('button', { name: 'もう一度試す' })).toBeVisible();
});
