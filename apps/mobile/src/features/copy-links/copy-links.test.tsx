import { screen } from '@testing-library/react-native';
import { buildConnection } from '@test/builders';
import { Refusal } from '@test/fake-server';
import { ACTIVE_GROUP_OPTIONS } from '@test/groups';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const LOGIN = { email: 'hanako@example.com', password: 'ledger-secret' };
const LINKS = [
  {
    id: 'bank',
    institutionId: '0005',
    institutionName: '三菱UFJ銀行',
    accounts: [{ name: '普通預金', balanceJpy: 842_300 }],
  },
  { id: 'card', institutionId: 'jcb-card', institutionName: 'JCBカード', accounts: [] },
];

async function signIn({ handlers, ...options } = {}) {
  const app = await renderApp('/copy-links', {
    ...options,
    handlers: {
      'POST /general-ledger/links': () => LINKS,
      'POST /general-ledger/copies': () => [],
      ...handlers,
    },
  });
  await app.user.paste(screen.getByLabelText('メールアドレス'), LOGIN.email);
  await app.user.paste(screen.getByLabelText('パスワード'), LOGIN.password);
  await pressButton(app.user, 'ログイン');
  return app;
}

it('shows the balances of the general ledger account', async () => {
  await signIn();

  expect(screen.getByText('普通預金 ¥842,300')).toBeVisible();
});

it('explains a rejected sign-in', async () => {
  const refuse = () => Promise.reject(new Refusal(422, 'general_ledger_login_failed'));

  await signIn({ handlers: { 'POST /general-ledger/links': refuse } });

  expect(screen.getByText('メールアドレスまたはパスワードが違います。')).toBeVisible();
});

it('explains an account without links', async () => {
  await signIn({ handlers: { 'POST /general-ledger/links': () => [] } });

  expect(screen.getByText('コピーできる連携がありません')).toBeVisible();
});

it('copies only the checked links', async () => {
  const { user, server } = await signIn();

  await user.press(screen.getByRole('checkbox', { name: /JCBカード/ }));
  await pressButton(user, '1件をコピーする');

  expect(server.listBodies('POST /general-ledger/copies')).toEqual([
    { ...LOGIN, linkIds: ['bank'] },
  ]);
});

it.each([
  ['copied', 'syncing', '確認中'],
  ['copied', 'ok', 'コピー済み'],
  ['copied', 'login_error', 'ログインエラー'],
  ['already_linked', 'ok', '連携済み'],
  ['over_limit', 'ok', '上限超過'],
])('shows outcome %s with connection status %s as %s', async (outcome, status, expectedText) => {
  const results = [{ linkId: 'bank', outcome, connectionId: 'connection-1' }];
  const { user } = await signIn({
    snapshot: { connections: [buildConnection({ status })] },
    handlers: { 'POST /general-ledger/copies': () => results },
  });

  await pressButton(user, '2件をコピーする');

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('leaves the active group, which lacks the copied accounts', async () => {
  const { user } = await signIn(ACTIVE_GROUP_OPTIONS);

  await pressButton(user, '2件をコピーする');
  await pressButton(user, '口座を見る');

  expect(screen.getByRole('heading', { name: '口座' })).toBeVisible();
});
