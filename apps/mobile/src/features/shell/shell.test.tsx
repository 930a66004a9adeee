import { act, screen } from '@testing-library/react-native';
import { Refusal } from '@test/fake-server';
import { renderApp } from '@test/render-app';

it('opens Welcome when no session is stored', async () => {
  await renderApp('/', { isSignedOut: true });

  expect(screen.getByRole('button', { name: '無料ではじめる' })).toBeVisible();
});

it('switches tabs from the tab bar', async () => {
  const { user, getPathname } = await renderApp('/');

  await user.press(screen.getByRole('tab', { name: '入出金' }));

  expect(getPathname()).toBe('/transactions');
});

it('returns to sign-in after a 401', async () => {
  const { server, getPathname } = await renderApp('/');
  server.setHandlers({ 'GET /sync': () => Promise.reject(new Refusal(401, 'unauthorized')) });

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(getPathname()).toBe('/sign-in');
});

it('shows the time of the last sync while offline', async () => {
  const { server } = await renderApp('/');
  server.isOffline = true;

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText('オフライン・最終更新 12:00')).toBeVisible();
});

it('offers a retry when the first sync fails', async () => {
  const handlers = { 'GET /sync': () => Promise.reject(new Refusal(500, 'unknown')) };

  await renderApp('/', { handlers });

  expect(screen.getByRole('button', { name: 'もう一度試す' })).toBeVisible();
});
