import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildAccount } from '@test/builders';
import { fakeCamera, fakeImageManipulator } from '@test/fake-camera';
import { Refusal } from '@test/fake-server';
import { renderApp } from '@test/render-app';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AppState, Linking } from 'react-native';

jest.mock('expo-camera', () => jest.requireActual('@test/fake-camera').expoCamera);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('@test/fake-camera').expoImageManipulator,
);
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const READ_ROUTE = 'POST /receipts/read';
const RECEIPT = {
  totalJpy: 1_234,
  date: '2027-01-20',
  merchantName: 'スーパーあおば',
  isLowConfidence: false,
  suggestedCategoryId: 'food.groceries',
};
const UNREAD_RECEIPT = {
  totalJpy: null,
  date: null,
  merchantName: null,
  isLowConfidence: true,
  suggestedCategoryId: null,
};

const getButton = (name) => screen.getByRole('button', { name });
const flushTimers = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function openCamera(readReceipt = () => RECEIPT, options = {}) {
  const app = await renderApp('/quick-add', {
    handlers: { [READ_ROUTE]: readReceipt },
    ...options,
  });
  const press = async (name) => {
    await app.user.press(getButton(name));
    await flushTimers();
  };
  await press('レシートを読み取る');
  return { ...app, press };
}

async function scanReceipt(readReceipt, options) {
  const app = await openCamera(readReceipt, options);
  await app.press('撮影する');
  return app;
}

async function enterTotal({ press }, text) {
  await press(/^合計/);
  fireEvent.changeText(screen.getByLabelText('金額'), text);
  await press('完了');
}

beforeEach(() => {
  fakeCamera.reset();
  jest.clearAllMocks();
});

describe('capture', () => {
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

    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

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
    server.isOffline = true;

    await flushTimers(60_000);

    expect(screen.getByText('オフラインでは読み取れません')).toBeVisible();
    expect(screen.queryByRole('button', { name: '撮影する' })).toBeNull();
  });

  it('ignores the result of a cancelled read', async () => {
    const readSlowly = () => new Promise((resolve) => setTimeout(resolve, 5_000, RECEIPT));
    const { press } = await scanReceipt(readSlowly);

    await press('キャンセル');
    await flushTimers(5_000);

    expect(getButton('撮影する')).toBeVisible();
  });
});

describe('preview', () => {
  it('saves the read fields as a receipt expense', async () => {
    const { press, server, getPathname } = await scanReceipt();

    await press('保存する');

    expect(server.listBodies('POST /transactions')).toEqual([
      {
        id: expect.any(String),
        accountId: 'wallet',
        date: '2027-01-20',
        amountJpy: -1_234,
        payee: 'スーパーあおば',
        categoryId: 'food.groceries',
        kind: 'expense',
        source: 'receipt',
      },
    ]);
    expect(getPathname()).toBe('/');
  });

  it('saves a corrected store and account', async () => {
    const card = buildAccount({ id: 'card', name: 'そらいろカード', type: 'card' });
    const snapshot = { accounts: [buildAccount(), card] };
    const { press, user, server } = await scanReceipt(undefined, { snapshot });

    await press(/^お店/);
    fireEvent.changeText(screen.getByLabelText('お店の名前'), 'あおば市場');
    await press('完了');
    await press(/^支払い/);
    await user.press(screen.getByRole('radio', { name: /そらいろカード/ }));
    await press('保存する');

    expect(server.listBodies('POST /transactions')).toMatchObject([
      { payee: 'あおば市場', accountId: 'card' },
    ]);
  });

  it('saves one entry on a double tap', async () => {
    const { server } = await scanReceipt();
    const saveButton = getButton('保存する');

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushTimers();

    expect(server.transactions).toHaveLength(1);
  });

  it('closes after saving an edited receipt', async () => {
    const app = await scanReceipt();
    await enterTotal(app, '980');

    await app.press('保存する');

    expect(app.getPathname()).toBe('/');
  });

  it('returns to Quick Add when that holds typed input', async () => {
    const { press, getPathname } = await openCamera();
    await press('閉じる');
    await press('5');
    await press('レシートを読み取る');
    await press('撮影する');

    await press('保存する');

    expect(getPathname()).toBe('/quick-add');
  });

  it('queues the entry when the connection drops after the read', async () => {
    const { press, server } = await scanReceipt();
    server.isOffline = true;

    await press('保存する');
    server.isOffline = false;
    await flushTimers(60_000);

    expect(server.transactions).toMatchObject([{ amountJpy: -1_234 }]);
  });

  it('marks a low-confidence total until the user confirms it', async () => {
    const warning = '写真の金額と合っているか確認してください';
    const app = await scanReceipt(() => ({ ...RECEIPT, isLowConfidence: true }));
    expect(screen.getByText(warning)).toBeVisible();

    await enterTotal(app, '1234');

    expect(screen.queryByText(warning)).toBeNull();
  });

  it('warns of a date before the viewable period', async () => {
    const readReceipt = () => ({ ...RECEIPT, date: '2025-12-31' });

    await scanReceipt(readReceipt, { historyStartDate: '2026-01-24' });

    expect(screen.getByRole('alert')).toHaveTextContent(/1年より前の明細/);
  });

  it('asks before a retake discards edits', async () => {
    const app = await scanReceipt();
    await enterTotal(app, '980');

    await app.press('撮り直す');

    expect(screen.getByText('入力した内容を破棄しますか？')).toBeVisible();
  });
});

describe('failed read', () => {
  it('leaves the fields empty', async () => {
    await scanReceipt(() => UNREAD_RECEIPT);

    expect(getButton(/^合計/)).toHaveTextContent('合計金額を入力');
    expect(getButton(/^日付/)).toHaveTextContent('日付選択する');
    expect(getButton(/^お店/)).toHaveTextContent('お店入力する');
  });

  it('refuses to save without a total and a date', async () => {
    const { press, server } = await scanReceipt(() => UNREAD_RECEIPT);

    await press('保存する');

    expect(screen.getByText('合計を入力してください。')).toBeVisible();
    expect(screen.getByText('日付を選んでください。')).toBeVisible();
    expect(server.transactions).toEqual([]);
  });

  it('saves what the user enters', async () => {
    const app = await scanReceipt(() => UNREAD_RECEIPT);

    await enterTotal(app, '980');
    await app.press(/^日付/);
    fireEvent.changeText(screen.getByLabelText('日付'), '2027-01-22');
    await app.press('保存する');

    expect(app.server.transactions).toMatchObject([
      { amountJpy: -980, date: '2027-01-22', categoryId: 'uncategorized' },
    ]);
  });

  it('reads the same photo again after a busy reader', async () => {
    const readReceipt = jest
      .fn(() => RECEIPT)
      .mockRejectedValueOnce(new Refusal(429, 'receipt_reader_busy'));
    const { press } = await scanReceipt(readReceipt);

    await press('再試行');

    expect(getButton(/^合計/)).toHaveTextContent(/¥1,234/);
  });

  it('explains a refused photo', async () => {
    await scanReceipt(() => Promise.reject(new Refusal(422, 'receipt_image_invalid')));

    expect(screen.getByText('この写真は読み込めません。別の写真でお試しください。')).toBeVisible();
  });
});
