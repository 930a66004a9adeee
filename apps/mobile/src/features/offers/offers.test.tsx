import { act, screen, waitFor } from '@testing-library/react-native';
import { buildTransaction } from '@test/builders';
import { createRefusalHandler } from '@test/fake-server';
import { renderApp } from '@test/render-app';

const OFFER = {
  id: 'offer-1',
  kind: 'campaign',
  title: '特別金利',
  body: '期間限定です。\n条件があります。',
  englishTitle: null,
  englishBody: null,
  linkUrl: null,
  startsAt: '2027-01-01T00:00:00',
  endsAt: '2027-03-01T00:00:00',
  targetTags: [],
};

function serveOffer(overrides = {}) {
  return { handlers: { 'GET /offers': () => [{ ...OFFER, ...overrides }] } };
}

it('opens the full text from the list', async () => {
  const { user } = await renderApp('/offers', serveOffer());

  await user.press(await screen.findByRole('button', { name: /特別金利/ }));

  expect(screen.getByText(/条件があります/)).toBeVisible();
});

it.each([
  ['2027-03-01T00:00:00', '2027年2月28日まで'],
  ['2027-01-27T18:00:00', 'あと3日'],
  ['2027-01-25T00:00:00', '本日まで'],
])('shows the end %s as %s', async (endsAt, expectedText) => {
  await renderApp('/offers/offer-1', serveOffer({ endsAt }));

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('hides an offer that has ended since it was fetched', async () => {
  await renderApp('/offers', serveOffer({ endsAt: '2027-01-24T00:00:00' }));

  expect(await screen.findByText('ご案内はありません')).toBeVisible();
});

it('shows cached offers after an offline restart', async () => {
  const { server, storage } = await renderApp('/offers', serveOffer());
  await screen.findByText('特別金利');
  screen.unmount();
  server.isOffline = true;

  await renderApp('/offers', { server, storage });

  expect(await screen.findByText('特別金利')).toBeVisible();
});

it('loads the offers again after a failure', async () => {
  const handlers = { 'GET /offers': createRefusalHandler(500, 'unknown') };
  const { user, server } = await renderApp('/offers', { handlers });
  const retryButton = await screen.findByRole('button', { name: 'もう一度試す' });
  server.setHandlers(serveOffer().handlers);

  await user.press(retryButton);

  expect(await screen.findByText('特別金利')).toBeVisible();
});

it('drops a targeted offer from Home when the consent is withdrawn', async () => {
  const { server } = await renderApp('/', { transactions: [buildTransaction()], ...serveOffer() });
  await screen.findByText('特別金利');
  server.snapshot.user.bankDataConsent = false;
  server.setHandlers({ 'GET /offers': () => [] });

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  await waitFor(() => expect(screen.queryByText('特別金利')).toBeNull());
});

it('says that a linked offer has ended', async () => {
  await renderApp('/offers/offer-2', serveOffer());

  expect(await screen.findByText('掲載は終了しました')).toBeVisible();
});

it('shows English where staff wrote it, and Japanese elsewhere', async () => {
  const preferences = { language: 'en' };

  await renderApp('/offers', { ...serveOffer({ englishTitle: 'Special rate' }), preferences });

  expect(await screen.findByText('Special rate')).toBeVisible();
  expect(screen.getByText('期間限定です。')).toBeVisible();
});
