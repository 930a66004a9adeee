import { screen } from '@testing-library/react-native';
import { buildTransaction } from '@test/builders';
import { Refusal } from '@test/fake-server';
import { getButton, goOffline, pressButton } from '@test/interactions';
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
const acceptRequest = () => ({});

async function submitName(user, name) {
  await pressButton(user, 'カテゴリを追加');
  await user.paste(screen.getByLabelText('名前'), name);
  await pressButton(user, '保存する');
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

it('requires a name', async () => {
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

  await pressButton(user, '遠征の名前を変更');
  await user.paste(screen.getByLabelText('名前'), 'ライブ');
  await pressButton(user, '保存する');

  expect(server.listBodies('PATCH /categories/trips')).toEqual([{ name: 'ライブ' }]);
});

it('shows the row count of each subcategory', async () => {
  const transactions = ['food.cafe', 'food.cafe', 'food'].map((categoryId) =>
    buildTransaction({ categoryId }),
  );

  await renderApp('/categories/food', { transactions });

  expect(screen.getByText('明細2件')).toBeVisible();
});

it('counts the rows of subcategories before a deletion', async () => {
  const { user } = await renderApp('/categories/hobby', {
    snapshot: { categories: [HOBBY, TRIPS] },
    transactions: ['hobby', 'trips', 'food'].map((categoryId) => buildTransaction({ categoryId })),
  });

  await pressButton(user, 'このカテゴリを削除');

  expect(screen.getByText(/明細（2件）/)).toBeVisible();
});

it('moves the rows of a deleted category to the chosen one', async () => {
  const deleteCategory = jest.fn();
  const { user } = await renderApp('/categories/hobby', {
    snapshot: { categories: [HOBBY] },
    handlers: { 'DELETE /categories/:id': deleteCategory },
  });

  await pressButton(user, 'このカテゴリを削除');
  await pressButton(user, /^移動先/);
  await user.press(screen.getByRole('radio', { name: '交際費' }));
  await pressButton(user, '削除する');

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
