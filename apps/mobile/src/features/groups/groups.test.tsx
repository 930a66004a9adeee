import { screen } from '@testing-library/react-native';
import { buildAccount } from '@test/builders';
import { createRefusalHandler } from '@test/fake-server';
import { renderApp } from '@test/render-app';

const HOME_GROUP = { id: 'home', name: '家計', isLocked: false };
const LOCKED_GROUP = { id: 'business', name: '事業', isLocked: true };
const SAVE_BUTTON = { name: '保存する' };
const accounts = [
  buildAccount({ balanceJpy: 3_000, groupIds: ['home'] }),
  buildAccount({ id: 'card', name: 'カード', balanceJpy: -1_000, groupIds: ['home'] }),
  buildAccount({ id: 'bank', name: '事業口座', balanceJpy: 50_000 }),
];
const snapshot = { accounts, groups: [HOME_GROUP, LOCKED_GROUP] };

it('shows the account count and net balance of a group', async () => {
  await renderApp('/groups', { snapshot });

  expect(screen.getByRole('radio', { name: /家計/ })).toHaveTextContent(/^家計2口座¥2,000/);
});

it('selects a group from the list', async () => {
  const { user } = await renderApp('/groups', { snapshot });

  await user.press(screen.getByRole('radio', { name: /家計/ }));

  expect(screen.getByRole('radio', { name: /家計/ })).toBeChecked();
});

it('opens the premium prompt instead of selecting a locked group', async () => {
  const { user } = await renderApp('/groups', { snapshot });

  await user.press(screen.getByRole('radio', { name: /^事業/ }));

  expect(screen.getByText('無料プランで使えるグループは1つです。')).toBeVisible();
});

it('leads from the group limit to Premium', async () => {
  const { user, getPathname } = await renderApp('/groups', { snapshot });

  await user.press(screen.getByRole('button', { name: 'グループを追加' }));
  await user.press(screen.getByRole('button', { name: 'プレミアムを見る' }));

  expect(getPathname()).toBe('/premium');
});

it('creates a group with a trimmed name and the chosen accounts', async () => {
  const handlers = { 'POST /groups': () => HOME_GROUP };
  const { user, server } = await renderApp('/groups/new', { snapshot: { accounts }, handlers });

  await user.paste(screen.getByLabelText('グループ名'), ' 事業 ');
  await user.press(screen.getByRole('checkbox', { name: /事業口座/ }));
  await user.press(screen.getByRole('button', SAVE_BUTTON));

  expect(server.listBodies('POST /groups')).toEqual([{ name: '事業', accountIds: ['bank'] }]);
});

it('fills the name from a suggestion', async () => {
  const { user } = await renderApp('/groups/new');

  await user.press(screen.getByRole('button', { name: 'おこづかい' }));

  expect(screen.getByLabelText('グループ名')).toHaveDisplayValue('おこづかい');
});

it('refuses a name of 31 characters', async () => {
  const { user } = await renderApp('/groups/new');

  await user.paste(screen.getByLabelText('グループ名'), 'あ'.repeat(31));
  await user.press(screen.getByRole('button', SAVE_BUTTON));

  expect(screen.getByText('グループ名は1〜30文字で入力してください。')).toBeVisible();
});

it('refuses a group without accounts', async () => {
  const { user } = await renderApp('/groups/new');

  await user.press(screen.getByRole('button', SAVE_BUTTON));

  expect(screen.getByText('口座を1つ以上選んでください。')).toBeVisible();
});

it('keeps the input when saving fails', async () => {
  const handlers = { 'PATCH /groups/:id': createRefusalHandler(500, 'unknown') };
  const { user } = await renderApp('/groups/home', { snapshot, handlers });

  await user.paste(screen.getByLabelText('グループ名'), '共通');
  await user.press(screen.getByRole('button', SAVE_BUTTON));

  expect(await screen.findByText(/うまくいきませんでした/)).toBeVisible();
  expect(screen.getByLabelText('グループ名')).toHaveDisplayValue('共通');
});

it('deletes a locked group after confirmation', async () => {
  const { user, server } = await renderApp('/groups', { snapshot });
  server.setHandlers({
    'DELETE /groups/:id': ({ id }) => {
      server.snapshot.groups = snapshot.groups.filter((group) => group.id !== id);
    },
  });

  await user.press(screen.getByRole('button', { name: '事業を削除' }));
  await user.press(screen.getByRole('button', { name: '削除する' }));

  expect(await screen.findByText('グループを削除しました')).toBeOnTheScreen();
  expect(screen.queryByText('事業')).toBeNull();
});
