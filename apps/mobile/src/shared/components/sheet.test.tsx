import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildTransaction } from '@test/builders';
import { createFakeBiometrics } from '@test/gateways/biometrics';
import { renderApp } from '@test/render-app';
import { Modal, Platform, TextInput } from 'react-native';

import { premiumPromptOpened } from '@/ledger/status-slice';

async function openFieldSheet(name = /^メモ/) {
  const transactions = [buildTransaction({ id: 'lunch' })];
  const app = await renderApp('/transactions/lunch', { transactions });
  await app.user.press(screen.getByRole('button', { name }));
  return app;
}

it('closes when a tapped notification opens another screen', async () => {
  const { gateways } = await openFieldSheet();

  await act(async () => gateways.push.tapPush({ kind: 'budget_warning' }));
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(screen.queryByRole('button', { name: '完了', includeHiddenElements: true })).toBeNull();
});

describe('a sheet that opens while the app is locked', () => {
  async function openPromptWhileLocked() {
    const biometrics = createFakeBiometrics({ isAccepted: false });
    const preferences = { isAppLockEnabled: true };
    const { store, user } = await renderApp('/', { preferences, gateways: { biometrics } });
    await act(async () => store.dispatch(premiumPromptOpened('groups')));
    return { user, biometrics };
  }

  it('is not mounted above the cover', async () => {
    await openPromptWhileLocked();

    expect(screen.queryByLabelText('閉じる', { includeHiddenElements: true })).toBeNull();
  });

  it('appears after unlocking', async () => {
    const { user, biometrics } = await openPromptWhileLocked();
    biometrics.authenticate.mockResolvedValue(true);

    await user.press(screen.getByRole('button', { name: /解除/ }));

    expect(screen.getByRole('button', { name: '閉じる' })).toBeVisible();
  });
});

if (Platform.OS === 'ios') {
  it('focuses an amount with the command that also selects it', async () => {
    const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();

    await openFieldSheet(/^金額/);

    expect(focus).toHaveBeenCalledTimes(1);
  });

  it('presents no view controller', async () => {
    await openFieldSheet();

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
} else {
  it('focuses its field only after the dialog is shown', async () => {
    const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();
    await openFieldSheet();
    expect(focus).not.toHaveBeenCalled();

    fireEvent(screen.UNSAFE_getByType(Modal), 'show');
    await act(() => jest.advanceTimersByTimeAsync(1_000));

    expect(focus).toHaveBeenCalledTimes(1);
  });
}
