import { act, screen } from '@testing-library/react-native';
import { emitAppStates } from '@test/app-state';
import { fakeCamera, fakeImageManipulator } from '@test/fake-camera';
import { getButton, goOffline } from '@test/interactions';
import { advanceTimers, openCamera, RECEIPT, scanReceipt } from '@test/receipts';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

it('shrinks a 12-megapixel photo to 4 megapixels', async () => {
  await scanReceipt();

  expect(fakeImageManipulator.resize).toHaveBeenCalledWith({ width: 1_732 });
});

it('turns the torch on', async () => {
  const { user } = await openCamera();

  await user.press(screen.getByRole('switch', { name: 'ライト' }));

  expect(fakeCamera.props.enableTorch).toBe(true);
});

it('stays in the camera when taking the photo fails', async () => {
  fakeCamera.takePictureAsync.mockRejectedValue(new Error('Camera is not running'));

  await scanReceipt();

  expect(screen.getByText('撮影できませんでした。もう一度お試しください。')).toBeOnTheScreen();
  expect(getButton('撮影する')).toBeEnabled();
});

it('explains a camera that fails to start', async () => {
  await openCamera();

  act(() => fakeCamera.props.onMountError());

  expect(screen.getByText('カメラを起動できません')).toBeVisible();
});

it('opens the system settings when permission is denied', async () => {
  fakeCamera.permissionStatus = 'denied';
  const { press } = await openCamera();

  await press('設定を開く');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('starts the camera after permission is granted in the settings', async () => {
  fakeCamera.permissionStatus = 'denied';
  await openCamera();
  fakeCamera.permissionStatus = 'granted';

  await emitAppStates('background', 'active');

  expect(await screen.findByRole('button', { name: '撮影する' })).toBeEnabled();
});

it('reads a library photo without camera permission', async () => {
  fakeCamera.permissionStatus = 'denied';
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'a', width: 900, height: 900 }] });
  const { press } = await openCamera();

  await press('写真から選ぶ');

  expect(getButton(/^合計/)).toHaveTextContent(/¥1,234/);
});

it('disables scanning while offline', async () => {
  const { server } = await openCamera();
  await goOffline(server);

  expect(screen.getByText('オフラインです')).toBeVisible();
  expect(screen.queryByRole('button', { name: '撮影する' })).toBeNull();
});

it('ignores the result of a cancelled read', async () => {
  const readSlowly = () => new Promise((resolve) => setTimeout(resolve, 5_000, RECEIPT));
  const { press } = await scanReceipt(readSlowly);

  await press('キャンセル');
  await advanceTimers(5_000);

  expect(getButton('撮影する')).toBeVisible();
});
