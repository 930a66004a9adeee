import { screen } from '@testing-library/react-native';
import { buildToken } from '@test/builders';
import { createRefusalHandler } from '@test/fake-server';
import { fillField, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const EMAIL = 'hanako@example.com';
const PASSWORD = 'correct-horse-battery';

const issueToken = () => ({ token: buildToken() });
const renderSignedOut = (path, handlers = {}) => renderApp(path, { isSignedOut: true, handlers });

describe('Welcome', () => {
  it('switches to English', async () => {
    const { user } = await renderSignedOut('/welcome');

    await pressButton(user, 'English');

    expect(screen.getByRole('button', { name: 'Start for free' })).toBeVisible();
  });
});

describe('Sign-up', () => {
  async function submitSignUp(user, { email = EMAIL, password = PASSWORD, consentCount = 3 } = {}) {
    fillField('メールアドレス', email);
    fillField('パスワード（10文字以上）', password);
    for (const checkbox of screen.getAllByRole('checkbox').slice(0, consentCount)) {
      await user.press(checkbox);
    }
    await pressButton(user, 'はじめる');
  }

  it('opens Home for the new account', async () => {
    const { user, getPathname } = await renderSignedOut('/sign-up', {
      'POST /auth/signup': issueToken,
    });

    await submitSignUp(user);

    expect(getPathname()).toBe('/');
  });

  it('sends a full-width address as ASCII, with the consents and the language', async () => {
    const { user, server } = await renderSignedOut('/sign-up', { 'POST /auth/signup': issueToken });

    await submitSignUp(user, { email: ' ｈａｎａｋｏ＠example.com　' });

    expect(server.listBodies('POST /auth/signup')).toEqual([
      {
        email: 'hanako@example.com',
        password: PASSWORD,
        language: 'ja',
        termsConsent: true,
        aggregationConsent: true,
        bankDataConsent: true,
      },
    ]);
  });

  it.each([
    [{ consentCount: 2 }, 'ご利用には、3つすべてへの同意が必要です。'],
    [{ password: '123456789' }, '10文字以上で入力してください。'],
    [{ email: 'hanako@' }, 'メールアドレスを正しく入力してください。'],
  ])('refuses %j without a request', async (input, expectedMessage) => {
    const { user, server } = await renderSignedOut('/sign-up');

    await submitSignUp(user, input);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(server.requests).toEqual([]);
  });

  it('says once that the address is registered', async () => {
    const { user } = await renderSignedOut('/sign-up', {
      'POST /auth/signup': createRefusalHandler(409, 'email_taken'),
    });

    await submitSignUp(user);

    expect(screen.getAllByText('このメールアドレスはすでに登録されています。')).toHaveLength(1);
  });

  it('carries the address over to sign-in', async () => {
    const { user } = await renderSignedOut('/sign-up');
    fillField('メールアドレス', EMAIL);

    await pressButton(user, /アカウントをお持ちの方は/);

    expect(screen.getByLabelText('メールアドレス')).toHaveDisplayValue(EMAIL);
  });

  it('keeps the input while the terms are read', async () => {
    const { user } = await renderSignedOut('/sign-up');
    fillField('メールアドレス', EMAIL);

    await pressButton(user, '口座連携の規約を読む');
    expect(screen.getByRole('heading', { name: '1. お預かりする情報' })).toBeVisible();
    await pressButton(user, '戻る');

    expect(screen.getByLabelText('メールアドレス')).toHaveDisplayValue(EMAIL);
  });
});

describe('Sign-in', () => {
  async function submitSignIn(user) {
    fillField('メールアドレス', EMAIL);
    fillField('パスワード', PASSWORD);
    await pressButton(user, 'ログイン');
  }

  it('opens Home', async () => {
    const { user, getPathname } = await renderSignedOut('/sign-in', {
      'POST /auth/login': issueToken,
    });

    await submitSignIn(user);

    expect(getPathname()).toBe('/');
  });

  it.each([
    [401, 'invalid_credentials', 'メールアドレスまたはパスワードが違います。'],
    [429, 'rate_limited', /一時的に制限しています/],
  ])('explains a %i', async (status, code, expectedMessage) => {
    const { user } = await renderSignedOut('/sign-in', {
      'POST /auth/login': createRefusalHandler(status, code),
    });

    await submitSignIn(user);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('explains that the phone is offline', async () => {
    const { user, server } = await renderSignedOut('/sign-in');
    server.isOffline = true;

    await submitSignIn(user);

    expect(screen.getByText(/通信できません/)).toBeVisible();
  });
});

describe('Password reset', () => {
  const RESET_PATH = `/reset-password?email=${EMAIL}`;

  async function submitReset(user) {
    fillField('確認コード（6桁）', '123456');
    fillField('新しいパスワード（10文字以上）', PASSWORD);
    await pressButton(user, '再設定してログイン');
  }

  it('requests a code for the address typed at sign-in', async () => {
    const { user, server } = await renderSignedOut('/sign-in', {
      'POST /auth/password-reset': () => null,
    });
    fillField('メールアドレス', EMAIL);

    await pressButton(user, 'パスワードをお忘れですか？');
    await pressButton(user, '確認コードを送る');

    expect(server.listBodies('POST /auth/password-reset')).toEqual([{ email: EMAIL }]);
  });

  it('signs in with the new password', async () => {
    const { user, getPathname } = await renderSignedOut(RESET_PATH, {
      'POST /auth/password-reset/confirmation': issueToken,
    });

    await submitReset(user);

    expect(getPathname()).toBe('/');
  });

  it.each(['123 456', '１２３４５６', '1234567'])('reads the code %s as 123456', async (text) => {
    await renderSignedOut(RESET_PATH);

    fillField('確認コード（6桁）', text);

    expect(screen.getByLabelText('確認コード（6桁）')).toHaveDisplayValue('123456');
  });

  it('explains a wrong code', async () => {
    const { user } = await renderSignedOut(RESET_PATH, {
      'POST /auth/password-reset/confirmation': createRefusalHandler(422, 'invalid_code'),
    });

    await submitReset(user);

    expect(screen.getByText(/コードが違うか、有効期限が切れています/)).toBeVisible();
  });

  it('clears the typed code when a new one is sent', async () => {
    const { user } = await renderSignedOut(RESET_PATH, { 'POST /auth/password-reset': () => null });
    fillField('確認コード（6桁）', '123456');

    await pressButton(user, 'コードを再送する');

    expect(screen.getByLabelText('確認コード（6桁）')).toHaveDisplayValue('');
  });

  it('sends a new code on request', async () => {
    const { user, server } = await renderSignedOut(RESET_PATH, {
      'POST /auth/password-reset': () => null,
    });

    await pressButton(user, 'コードを再送する');

    expect(server.listBodies('POST /auth/password-reset')).toEqual([{ email: EMAIL }]);
  });
});
