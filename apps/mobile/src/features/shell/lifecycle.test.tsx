import { act, screen } from '@testing-library/react-native';
import { emitAppStates } from '@test/app-state';
import { buildTransaction } from '@test/builders';
import { renderApp } from '@test/render-app';
import { addNetworkStateListener } from 'expo-network';

async function emitNetworkState(state) {
  const [listener] = addNetworkStateListener.mock.lastCall;
  await act(async () => listener(state));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

async function renderWithUnsyncedRow() {
  const { server } = await renderApp('/');
  server.transactions = [buildTransaction({ payee: 'ライフ' })];
}

it('syncs on return from the background', async () => {
  await renderWithUnsyncedRow();

  await emitAppStates('background', 'active');

  expect(await screen.findByText('ライフ')).toBeVisible();
});

it('syncs on reconnection', async () => {
  await renderWithUnsyncedRow();

  await emitNetworkState({ isConnected: false });
  await emitNetworkState({ isConnected: true });

  expect(screen.getByText('ライフ')).toBeVisible();
});

it('does not sync on a network event while it is already online', async () => {
  await renderWithUnsyncedRow();

  await emitNetworkState({ isConnected: true });

  expect(screen.queryByText('ライフ')).toBeNull();
});

it('changes the date at midnight after the phone slept with its timers stopped', async () => {
  const transactions = [buildTransaction({ date: '2027-01-25' })];
  await renderApp('/transactions', { transactions });
  await emitAppStates('background');
  // Pending timers keep their remaining delay.
  jest.setSystemTime(new Date('2027-01-24T23:59:50'));
  await emitAppStates('active');

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByRole('heading', { name: /^今日.1月25日/ })).toBeVisible();
});
