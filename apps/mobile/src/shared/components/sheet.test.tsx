import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildTransaction } from '@test/builders';
import { renderApp } from '@test/render-app';
import { Modal, Platform, TextInput } from 'react-native';

async function openMemoSheet() {
  const transactions = [buildTransaction({ id: 'lunch' })];
  const app = await renderApp('/transactions/lunch', { transactions });
  await app.user.press(screen.getByRole('button', { name: /^メモ/ }));
  return app;
}

it('closes when a tapped notification opens another screen', async () => {
  const { gateways } = await openMemoSheet();

  await act(async () => gateways.push.tapPush({ kind: 'budget_warning' }));
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(screen.queryByRole('button', { name: '完了', includeHiddenElements: true })).toBeNull();
});

if (Platform.OS === 'ios') {
  it('presents no view controller', async () => {
    await openMemoSheet();

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
} else {
  it('focuses its field only after the dialog is shown', async () => {
    const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();
    await openMemoSheet();
    expect(focus).not.toHaveBeenCalled();

    fireEvent(screen.UNSAFE_getByType(Modal), 'show');
    await act(() => jest.advanceTimersByTimeAsync(1_000));

    expect(focus).toHaveBeenCalledTimes(1);
  });
}
