import { act, screen } from '@testing-library/react-native';
import { emitAppStates } from '@test/app-state';
import { createFakeBiometrics } from '@test/gateways/biometrics';
import { renderApp } from '@test/render-app';

async function renderWithLock({ isEnabled = true, ...biometricsOptions } = {}) {
  const biometrics = createFakeBiometrics(biometricsOptions);
  const preferences = { isAppLockEnabled: isEnabled };
  const { user } = await renderApp('/settings', { preferences, gateways: { biometrics } });
  return { user, biometrics };
}

const isContentVisible = () => screen.queryByRole('heading', { name: '設定' }) !== null;
const getLockSwitch = () => screen.getByRole('switch', { name: /アプリロック/ });

it('hides the ledger at launch when the prompt is cancelled', async () => {
  await renderWithLock({ isAccepted: false });

  expect(isContentVisible()).toBe(false);
});

it('shows the ledger at launch when authentication succeeds', async () => {
  await renderWithLock();

  expect(isContentVisible()).toBe(true);
});

it('prompts again from the unlock button', async () => {
  const { user, biometrics } = await renderWithLock({ isAccepted: false });
  biometrics.authenticate.mockResolvedValue(true);

  await user.press(screen.getByRole('button', { name: 'ロックを解除する' }));

  expect(isContentVisible()).toBe(true);
});

it('locks after returning from the background', async () => {
  const { biometrics } = await renderWithLock();
  biometrics.authenticate.mockResolvedValue(false);

  await emitAppStates('background', 'active');

  expect(isContentVisible()).toBe(false);
});

it('covers the ledger in the app switcher', async () => {
  const { biometrics } = await renderWithLock();

  await emitAppStates('inactive');

  expect(isContentVisible()).toBe(false);
  expect(biometrics.setAppSwitcherProtection).toHaveBeenLastCalledWith(true);
});

it('does not prompt after returning from the inactive state', async () => {
  const { biometrics } = await renderWithLock();

  await emitAppStates('inactive', 'active');

  expect(isContentVisible()).toBe(true);
  expect(biometrics.authenticate).toHaveBeenCalledTimes(1);
});

it('stays unlocked when its own prompt sent the app to the background', async () => {
  const { user, biometrics } = await renderWithLock({ isAccepted: false });
  let resolvePrompt;
  biometrics.authenticate.mockReturnValueOnce(new Promise((resolve) => (resolvePrompt = resolve)));
  await user.press(screen.getByRole('button', { name: 'ロックを解除する' }));

  await emitAppStates('background');
  await act(async () => resolvePrompt(true));
  await emitAppStates('active');

  expect(isContentVisible()).toBe(true);
  expect(biometrics.authenticate).toHaveBeenCalledTimes(2);
});

it('opens on a phone whose passcode was removed', async () => {
  await renderWithLock({ isAvailable: false, isAccepted: false });

  expect(isContentVisible()).toBe(true);
});

it('never prompts while the lock is off', async () => {
  const { biometrics } = await renderWithLock({ isEnabled: false });

  await emitAppStates('background', 'active');

  expect(biometrics.authenticate).not.toHaveBeenCalled();
});

it.each([true, false])('turns on only if authentication succeeds: %s', async (isAccepted) => {
  const { user } = await renderWithLock({ isEnabled: false, isAccepted });

  await user.press(getLockSwitch());

  expect(screen.getByRole('switch', { name: /アプリロック/, checked: isAccepted })).toBeVisible();
});

it('stays off on a phone without a passcode, and says why', async () => {
  const { user } = await renderWithLock({ isEnabled: false, isAvailable: false });

  await user.press(getLockSwitch());

  expect(getLockSwitch()).not.toBeChecked();
  expect(screen.getByText(/パスコードか生体認証を登録してください/)).toBeOnTheScreen();
});
