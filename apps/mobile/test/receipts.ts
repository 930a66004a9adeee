import { act } from '@testing-library/react-native';

import { fakeCamera } from './fake-camera';
import { pressButton } from './interactions';
import { renderApp } from './render-app';

jest.mock('expo-camera', () => jest.requireActual('@test/fake-camera').expoCamera);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('@test/fake-camera').expoImageManipulator,
);

export const RECEIPT = {
  totalJpy: 1_234,
  date: '2027-01-20',
  merchantName: 'スーパーあおば',
  isLowConfidence: false,
  suggestedCategoryId: 'food.groceries',
};

export const advanceTimers = (durationMs = 0) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export async function openCamera(readReceipt = () => RECEIPT, options = {}) {
  const app = await renderApp('/quick-add', {
    handlers: { 'POST /receipts/read': readReceipt },
    ...options,
  });
  const press = async (name) => {
    await pressButton(app.user, name);
    await advanceTimers();
  };
  await press('レシートを読み取る');
  return { ...app, press };
}

export async function scanReceipt(readReceipt, options) {
  const app = await openCamera(readReceipt, options);
  await app.press('撮影する');
  return app;
}

beforeEach(() => {
  fakeCamera.reset();
  jest.clearAllMocks();
});
