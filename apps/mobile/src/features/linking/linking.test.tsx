import { act, screen } from '@testing-library/react-native';
import { buildConnection } from '@test/builders';
import { Refusal } from '@test/fake-server';
import { ACTIVE_GROUP_OPTIONS } from '@test/groups';
import { getButton, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const BANK = {
  id: '0005',
  name: '三菱UFJ銀行',
  kind: 'bank',
  code: '0005',
  isPopular: true,
  isPartner: false,
  isLinkable: true,
};
const CARD = { ...BANK, id: 'jcb-card', name: 'JCBカード', kind: 'card', code: null };

function listInstitutions({ params }) {
  const institutions = [BANK, CARD].filter(({ kind, name }) =>
    params.query ? name.includes(params.query) : kind === params.kind,
  );
  return { institutions, directorySize: 1_229 };
}

async function renderLinking(path, { handlers, ...options } = {}) {
  const app = await renderApp(path, {
    handlers: {
      'GET /institutions': listInstitutions,
      'GET /institutions/:id': () => BANK,
      'POST /connections': () => buildConnection({ status: 'syncing' }),
      'PUT /connections/:id/credentials': () =>
        buildConnection({ status: 'syncing', credentialRef: 'new-ref' }),
      ...handlers,
    },
    ...options,
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
  return app;
}

async function submitLogin(user, buttonName = '連携する') {
  await user.paste(screen.getByLabelText('ログインID'), 'hanako');
  await user.paste(screen.getByLabelText('ログインパスワード'), 'canary-7f3a');
  await pressButton(user, buttonName);
}

async function finishSync(server, status) {
  server.snapshot = { ...server.snapshot, connections: [buildConnection({ status })] };
  await act(() => jest.advanceTimersByTimeAsync(60_000));
}

describe('institution list', () => {
  it('lists the selected kind', async () => {
    const { user } = await renderLinking('/link');

    await user.press(screen.getByRole('radio', { name: 'カード' }));

    expect(await screen.findByText('JCBカード')).toBeVisible();
  });

  it('searches every kind', async () => {
    const { user } = await renderLinking('/link');

    await user.paste(screen.getByRole('searchbox'), 'JCB');

    expect(await screen.findByText('JCBカード')).toBeVisible();
  });

  it('states the size of the directory', async () => {
    await renderLinking('/link');

    expect(screen.getByText('1,229の金融機関・サービスを掲載')).toBeVisible();
  });

  it('offers a manual account when nothing matches', async () => {
    const { user } = await renderLinking('/link');
    await user.paste(screen.getByRole('searchbox'), '社内預金');

    await user.press(await screen.findByRole('button', { name: '手入力の口座をつくる' }));

    expect(screen.getByLabelText('口座の名前')).toHaveDisplayValue('社内預金');
  });

  it('leads to an import when the server has no connector', async () => {
    const snapshot = { capabilities: { canLinkInstitutions: false } };
    const { user, getPathname } = await renderLinking('/link', { snapshot });

    await pressButton(user, '取り込む');

    expect(getPathname()).toBe('/imports/new');
  });

  it('offers a retry when the directory fails to load', async () => {
    const handlers = { 'GET /institutions': () => Promise.reject(new Refusal(500, 'unknown')) };

    await renderLinking('/link', { handlers });

    expect(screen.getByRole('button', { name: 'もう一度試す' })).toBeVisible();
  });
});

describe('credentials form', () => {
  it('asks for no password when the institution has no connector', async () => {
    const handlers = { 'GET /institutions/:id': () => ({ ...BANK, isLinkable: false }) };

    await renderLinking('/link/0005', { handlers });

    expect(screen.queryByLabelText('ログインパスワード')).toBeNull();
    expect(getButton('ファイルを選ぶ')).toBeVisible();
  });

  it('shows an error beside each empty field', async () => {
    const { user } = await renderLinking('/link/0005');

    await pressButton(user, '連携する');

    expect(screen.getByText('ログインIDを入力してください。')).toBeVisible();
    expect(screen.getByText('パスワードを入力してください。')).toBeVisible();
  });

  it.each([
    ['syncing', '取得しています'],
    ['ok', '連携しました'],
    ['maintenance', 'いまは取得できません'],
    ['login_error', /^ログインできませんでした。/],
  ])('reports status %s of the first sync', async (status, expectedText) => {
    const { user, server } = await renderLinking('/link/0005');
    await submitLogin(user);

    await finishSync(server, status);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('relinks the same connection after a login error', async () => {
    const { user, server } = await renderLinking('/link/0005');
    await submitLogin(user);
    await finishSync(server, 'login_error');

    await submitLogin(user, '再連携する');

    expect(server.listBodies('PUT /connections/connection-1/credentials')).toEqual([
      { loginId: 'hanako', password: 'canary-7f3a' },
    ]);
  });

  it('does not report the status of the old login for a relink', async () => {
    const snapshot = { connections: [buildConnection({ status: 'login_error' })] };
    const { user } = await renderLinking('/connections/connection-1/relink', { snapshot });

    await submitLogin(user, '再連携する');

    expect(screen.getByText('取得しています')).toBeVisible();
  });

  it('opens the premium prompt when the server refuses the link', async () => {
    const refusal = new Refusal(403, 'plan_limit', { limit: 'connections' });
    const handlers = { 'POST /connections': () => Promise.reject(refusal) };
    const { user } = await renderLinking('/link/0005', { handlers });

    await submitLogin(user);

    expect(screen.getByText('連携を無制限に')).toBeVisible();
  });

  it('writes no credential to device storage', async () => {
    const { user, server, storage } = await renderLinking('/link/0005');

    await submitLogin(user);
    await finishSync(server, 'ok');

    const storedText = JSON.stringify([...storage.entries]);
    expect(storedText).toContain('三菱UFJ銀行');
    expect(storedText).not.toContain('canary-7f3a');
  });
});

describe('after linking', () => {
  it('starts the next link with an empty search', async () => {
    const { user } = await renderLinking('/link');
    await user.paste(screen.getByRole('searchbox'), '三菱');
    await user.press(await screen.findByRole('button', { name: /三菱UFJ銀行/ }));
    await screen.findByLabelText('ログインID');
    await submitLogin(user);

    await pressButton(user, '続けて連携する');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });

  it('lists the new connection although a group was active', async () => {
    const { user, server } = await renderLinking('/link/0005', ACTIVE_GROUP_OPTIONS);
    await submitLogin(user);
    await finishSync(server, 'ok');

    await pressButton(user, '口座を見る');

    expect(screen.getByText('三菱UFJ銀行')).toBeVisible();
  });
});
