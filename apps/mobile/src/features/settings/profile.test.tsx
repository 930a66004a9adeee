import { screen } from '@testing-library/react-native';
import { createRefusalHandler } from '@test/fake-server';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

/** Renders with a server that stores profile changes. */
async function renderSettings(path = '/settings') {
  const app = await renderApp(path);
  const { server } = app;
  server.setHandlers({
    'PATCH /me': ({ body }) => Object.assign(server.snapshot.user, body),
  });
  return app;
}

describe('Profile', () => {
  it('shows the saved household size', async () => {
    const { user } = await renderSettings();

    await pressButton(user, /世帯人数/);
    await user.press(screen.getByRole('radio', { name: '3人' }));

    expect(screen.getByRole('button', { name: /世帯人数/ })).toHaveTextContent('世帯人数3人');
  });

  it('withdraws the partner bank consent', async () => {
    const { user, server } = await renderSettings();

    await user.press(screen.getByRole('switch', { name: /提携銀行への情報提供/ }));

    expect(server.listBodies('PATCH /me')).toEqual([{ bankDataConsent: false }]);
  });

  it('shows the consent text before granting the consent again', async () => {
    const { user, server } = await renderApp('/settings', {
      snapshot: { user: { bankDataConsent: false } },
    });

    await user.press(screen.getByRole('switch', { name: /提携銀行への情報提供/ }));

    expect(screen.getByRole('heading', { name: '1. 提供する情報' })).toBeVisible();
    expect(server.listBodies('PATCH /me')).toEqual([]);
  });

  it('grants the partner bank consent after agreement', async () => {
    const { user, server } = await renderApp('/settings', {
      snapshot: { user: { bankDataConsent: false } },
      handlers: { 'PATCH /me': () => null },
    });

    await user.press(screen.getByRole('switch', { name: /提携銀行への情報提供/ }));
    await pressButton(user, '同意して再開する');

    expect(server.listBodies('PATCH /me')).toEqual([{ bankDataConsent: true }]);
  });

  it('keeps the consent on when saving fails', async () => {
    const { user } = await renderApp('/settings', {
      handlers: { 'PATCH /me': createRefusalHandler(500, 'unknown') },
    });

    await user.press(screen.getByRole('switch', { name: /提携銀行への情報提供/ }));

    expect(screen.getByRole('switch', { name: /提携銀行への情報提供/ })).toBeChecked();
    expect(screen.getByText(/うまくいきませんでした/)).toBeOnTheScreen();
  });

  it('changes the language of the app and of the server', async () => {
    const { user, server } = await renderSettings();

    await pressButton(user, /言語/);
    await user.press(screen.getByRole('radio', { name: 'English' }));

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
    expect(server.listBodies('PATCH /me')).toEqual([{ language: 'en' }]);
  });

  it('stores the theme on the phone', async () => {
    const { user, storage } = await renderSettings();

    await pressButton(user, /テーマ/);
    await user.press(screen.getByRole('radio', { name: 'ダーク' }));

    expect(JSON.parse(await storage.getItem('preferences')).theme).toBe('dark');
  });
});

describe('Month start day', () => {
  async function selectDayAndShift(user) {
    await user.press(screen.getByRole('radio', { name: '20日' }));
    await user.press(screen.getByRole('tab', { name: '前の平日' }));
  }

  it('previews the shifted period', async () => {
    const { user } = await renderSettings('/settings/month-start');

    await selectDayAndShift(user);

    expect(screen.getByText('1月20日(水)〜2月18日(木)')).toBeVisible();
  });

  it('previews the next period', async () => {
    const { user } = await renderSettings('/settings/month-start');

    await selectDayAndShift(user);

    expect(screen.getByText('2月19日(金)〜3月18日(木)')).toBeVisible();
  });

  it('saves the day and the shift', async () => {
    const { user, server } = await renderSettings('/settings/month-start');

    await selectDayAndShift(user);
    await pressButton(user, '保存する');

    expect(server.listBodies('PATCH /me')).toEqual([
      { monthStartDay: 20, monthStartShift: 'previous' },
    ]);
  });
});
