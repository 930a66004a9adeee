import { fireEvent, screen } from '@testing-library/react-native';
import { buildAccount } from '@test/builders';
import { Refusal } from '@test/fake-server';
import { getButton } from '@test/interactions';
import { advanceTimers, openCamera, RECEIPT, scanReceipt } from '@test/receipts';

const UNREAD_RECEIPT = {
  totalJpy: null,
  date: null,
  merchantName: null,
  isLowConfidence: true,
  suggestedCategoryId: null,
};

async function enterTotal({ press }, text) {
  await press(/^合計/);
  fireEvent.changeText(screen.getByLabelText('金額'), text);
  await press('完了');
}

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
    await advanceTimers();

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
    await advanceTimers(60_000);

    expect(server.transactions).toMatchObject([{ amountJpy: -1_234 }]);
  });

  it('marks a low-confidence total until the user confirms it', async () => {
    const warning = '写真と見比べてください';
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

    expect(screen.getByText('入力を破棄しますか？')).toBeVisible();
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
