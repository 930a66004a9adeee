import { act, screen } from '@testing-library/react-native';

import { buildTransaction } from '@test/builders';
import { Refusal } from '@test/fake-server';
import { renderApp } from '@test/render-app';

const HOBBY = {
  id: 'hobby',
  name: '推し活',
  nameEn: null,
  parentId: null,
  isIncome: false,
  userDefined: true,
};
const TRIPS = { ...HOBBY, id: 'trips', name: '遠征', parentId: 'hobby' };
const RULE = {
  id: 'rule-1',
  payee: 'ﾔﾏﾀﾞｼﾖｳﾃﾝ',
  payeeKey: 'ヤマダ',
  isInflow: false,
  categoryId: 'food.cafe',
};

const getButton = (name) => screen.getByRole('button', { name });
const acceptRequest = () => ({});

async function goOffline(server) {
  server.isOffline = true;
  await act(() => jest.advanceTimersByTimeAsync(60_000));
}

describe('own categories', () => {
  async function submitName(user, name) {
    await user.press(getButton('カテゴリを追加'));
    await user.paste(screen.getByLabelText('名前'), name);
    await user.press(getButton('保存する'));
  }

  it('lists a category after it is added', async () => {
    const { user, server } = await renderApp('/categories');
    server.setHandlers({
      'POST /categories': ({ body }) => server.snapshot.categories.push({ ...HOBBY, ...body }),
    });

    await submitName(user, '猫');

    expect(await screen.findByRole('button', { name: /^猫/ })).toBeVisible();
  });

  it('adds an income category from the income tab', async () => {
    const handlers = { 'POST /categories': acceptRequest };
    const { user, server } = await renderApp('/categories', { handlers });

    await user.press(screen.getByRole('tab', { name: '収入' }));
    await submitName(user, '仕送り');

    expect(server.listBodies('POST /categories')).toEqual([
      { name: '仕送り', parentId: null, isIncome: true },
    ]);
  });

  it('asks for a name', async () => {
    const { user } = await renderApp('/categories');

    await submitName(user, ' ');

    expect(screen.getByText('名前は1〜30文字で入力してください。')).toBeVisible();
  });

  it('explains a name that is taken', async () => {
    const refuseName = () => Promise.reject(new Refusal(409, 'category_name_taken'));
    const { user } = await renderApp('/categories', {
      handlers: { 'POST /categories': refuseName },
    });

    await submitName(user, '食費');

    expect(await screen.findByText(/同じ名前のカテゴリがあります/)).toBeVisible();
  });

  it('renames a subcategory', async () => {
    const { user, server } = await renderApp('/categories/hobby', {
      snapshot: { categories: [HOBBY, TRIPS] },
      handlers: { 'PATCH /categories/:id': acceptRequest },
    });

    await user.press(getButton('遠征の名前を変更'));
    await user.paste(screen.getByLabelText('名前'), 'ライブ');
    await user.press(getButton('保存する'));

    expect(server.listBodies('PATCH /categories/trips')).toEqual([{ name: 'ライブ' }]);
  });

  it('counts the rows of subcategories before a deletion', async () => {
    const { user } = await renderApp('/categories/hobby', {
      snapshot: { categories: [HOBBY, TRIPS] },
      transactions: ['hobby', 'trips', 'food'].map((categoryId) =>
        buildTransaction({ categoryId }),
      ),
    });

    await user.press(getButton('このカテゴリを削除'));

    expect(screen.getByText(/明細（2件）/)).toBeVisible();
  });

  it('moves the rows of a deleted category to the chosen one', async () => {
    const deleteCategory = jest.fn();
    const { user } = await renderApp('/categories/hobby', {
      snapshot: { categories: [HOBBY] },
      handlers: { 'DELETE /categories/:id': deleteCategory },
    });

    await user.press(getButton('このカテゴリを削除'));
    await user.press(getButton(/明細の移動先/));
    await user.press(screen.getByRole('radio', { name: '交際費' }));
    await user.press(getButton('削除する'));

    expect(deleteCategory).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'hobby', params: { destinationId: 'social' } }),
    );
  });

  it('offers no deletion of a built-in category', async () => {
    await renderApp('/categories/food');

    expect(screen.queryByRole('button', { name: /削除/ })).toBeNull();
  });

  it('disables adding while offline', async () => {
    const { server } = await renderApp('/categories');

    await goOffline(server);

    expect(getButton('カテゴリを追加')).toBeDisabled();
  });
});

describe('learned rules', () => {
  const renderRules = (rules, handlers = {}) =>
    renderApp('/rules', { handlers: { 'GET /rules': () => rules, ...handlers } });

  it('explains how rules are learned when there is none', async () => {
    await renderRules([]);

    expect(await screen.findByText('ルールはまだありません')).toBeVisible();
  });

  it('finds a half-width payee by a hiragana search', async () => {
    const { user } = await renderRules([RULE, { ...RULE, id: 'rule-2', payee: 'スズキ' }]);

    await user.paste(await screen.findByRole('searchbox'), 'やまだ');

    expect(screen.getAllByRole('button', { name: /食費 › カフェ/ })).toEqual([getButton(/ﾔﾏﾀﾞ/)]);
  });

  it('changes a rule and its past rows', async () => {
    const { user, server } = await renderRules([RULE], { 'PATCH /rules/:id': acceptRequest });

    await user.press(await screen.findByRole('button', { name: /ﾔﾏﾀﾞ/ }));
    await user.press(getButton(/^カテゴリ/));
    await user.press(screen.getByRole('radio', { name: '交際費' }));
    await user.press(screen.getByRole('switch', { name: 'これまでの明細も変更する' }));
    await user.press(getButton('保存する'));

    expect(server.listBodies('PATCH /rules/rule-1')).toEqual([
      { categoryId: 'social', applyToPayee: true },
    ]);
  });

  it('deletes a rule after confirmation', async () => {
    const { user, server } = await renderRules([RULE], { 'DELETE /rules/:id': acceptRequest });

    await user.press(await screen.findByRole('button', { name: /ﾔﾏﾀﾞ/ }));
    await user.press(getButton('ルールを削除'));
    await user.press(getButton('削除する'));

    expect(server.listBodies('DELETE /rules/rule-1')).toHaveLength(1);
  });

  it('offers a retry when the rules cannot be loaded', async () => {
    await renderRules([], { 'GET /rules': () => Promise.reject(new Refusal(500, 'unknown')) });

    expect(await screen.findByRole('button', { name: 'もう一度試す' })).toBeVisible();
  });
});

describe('uncategorized rows', () => {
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
    await user.press(getButton('前へ'));
    await chooseTile(user, '食費');

    expect(server.transactions[0]).toMatchObject({ kind: 'expense', categoryId: 'food' });
  });

  it('counts the sorted rows but not the skipped ones, also offline', async () => {
    const { user, server } = await renderApp('/uncategorized', { transactions: ROWS });
    await goOffline(server);

    await chooseTile(user, '日用品');
    await user.press(getButton('スキップ'));

    expect(screen.getByText('2件を分類しました')).toBeVisible();
  });

  it('has nothing to sort among transfers and excluded rows', async () => {
    const transactions = [
      buildRow('a', 'スズキ', { kind: 'transfer' }),
      buildRow('b', 'ヤマダ', { excluded: true }),
    ];

    await renderApp('/uncategorized', { transactions });

    expect(screen.getByText('未分類の明細はありません')).toBeVisible();
  });
});
