import { screen } from '@testing-library/react-native';
import { buildAccount, buildTransaction } from '@test/builders';
import { Refusal } from '@test/fake-server';
import { renderApp } from '@test/render-app';

const ACCOUNTS = [
  buildAccount({ balanceJpy: 20_000, groupIds: ['cash-only'] }),
  buildAccount({ id: 'bank', name: '普通預金', type: 'deposit', balanceJpy: 480_000 }),
  buildAccount({ id: 'card', name: 'カード', type: 'card', balanceJpy: -50_000 }),
];

const TRANSACTIONS = [
  { categoryId: 'housing.rent', amountJpy: -75_000, accountId: 'bank' },
  { categoryId: 'food.groceries', amountJpy: -21_000, payee: 'ライフ' },
  { categoryId: 'food.cafe', amountJpy: -5_000, payee: 'ドトール' },
  { categoryId: 'food.groceries', amountJpy: 1_000, payee: 'ライフ返品' },
  { categoryId: 'food', amountJpy: -9_000, payee: '立て替え', excluded: true },
  { categoryId: 'clothing_beauty', amountJpy: 3_000, accountId: 'card' },
  { categoryId: 'uncategorized', amountJpy: -30_000, kind: 'transfer' },
  { categoryId: 'salary', amountJpy: 300_000, kind: 'income', accountId: 'bank' },
  { categoryId: 'food', amountJpy: -100_000, date: '2026-12-24' },
  { categoryId: 'food', amountJpy: -7_000, date: '2026-12-25' },
  { categoryId: 'food', amountJpy: -2_000, date: '2026-11-30' },
].map(buildTransaction);

const SNAPSHOTS = [
  { date: '2026-06-01', totalJpy: 300_000, byType: { deposit: 300_000 } },
  { date: '2026-12-20', totalJpy: 380_000, byType: { deposit: 380_000 } },
  { date: '2026-12-31', totalJpy: 400_000, byType: { deposit: 400_000 } },
  { date: '2027-01-05', totalJpy: 410_000, byType: { deposit: 410_000 } },
];

function renderLedger(path, { user = {}, snapshot = {}, ...options } = {}) {
  const getHistory = ({ params }) => ({
    snapshots: params.groupId ? [{ date: '2026-06-01', totalJpy: 5_000, byType: null }] : SNAPSHOTS,
  });
  return renderApp(path, {
    snapshot: { user, accounts: ACCOUNTS, ...snapshot },
    transactions: TRANSACTIONS,
    handlers: { 'GET /asset-history': getHistory },
    ...options,
  });
}

function renderPremium(path, options = {}) {
  return renderLedger(path, { ...options, user: { plan: 'premium', ...options.user } });
}

const findChart = (name) => screen.findByRole('img', { name });

describe('Home', () => {
  it('shows the change in assets since the end of last month', async () => {
    await renderLedger('/');

    expect(await screen.findByText('先月より +¥50,000')).toBeVisible();
  });

  it('ends the chart at the total', async () => {
    await renderLedger('/');

    expect(await findChart('総資産の推移。2026年7月24日は¥300,000、今日は¥450,000')).toBeVisible();
  });
});

describe('on the free plan', () => {
  it('draws only the total-assets chart', async () => {
    await renderLedger('/analysis');
    await findChart(/総資産の推移/);

    expect(screen.getAllByRole('img')).toHaveLength(1);
    expect(screen.getAllByRole('button', { name: /プレミアム限定/ })).toHaveLength(3);
  });

  it('lists spending by category', async () => {
    await renderLedger('/analysis');

    expect(screen.getByRole('button', { name: /住まい/ })).toHaveTextContent('住まい75%¥75,000');
    expect(screen.getByRole('button', { name: /食費/ })).toHaveTextContent('食費25%¥25,000');
  });

  it('shows a refund-only category as negative, without a share', async () => {
    await renderLedger('/analysis');

    expect(screen.getByRole('button', { name: /衣服/ })).toHaveTextContent('衣服・美容返金−¥3,000');
  });

  it('shows the change over the selected range', async () => {
    const { user } = await renderLedger('/analysis');

    await user.press(screen.getByRole('tab', { name: '1か月' }));

    expect(screen.getByText('+¥70,000')).toBeVisible();
  });

  it('follows the active group', async () => {
    await renderLedger('/analysis', {
      snapshot: { groups: [{ id: 'cash-only', name: '現金', isLocked: false }] },
      preferences: { groupId: 'cash-only' },
    });

    expect(await findChart(/は¥5,000、今日は¥20,000$/)).toBeVisible();
    expect(screen.getByRole('button', { name: /食費/ })).toHaveTextContent('食費100%¥25,000');
  });

  it('draws the stored history after an offline restart', async () => {
    const { storage, server, tokenStorage } = await renderLedger('/analysis');
    await findChart(/総資産の推移/);
    screen.unmount();
    server.isOffline = true;

    await renderApp('/analysis', { storage, server, tokenStorage });

    expect(await findChart(/は¥300,000、今日は¥450,000$/)).toBeVisible();
  });

  it('offers a retry when the history fails to load', async () => {
    const handlers = { 'GET /asset-history': () => Promise.reject(new Refusal(500, 'unknown')) };
    const { user, server } = await renderLedger('/analysis', { handlers });
    await screen.findByText('資産の推移を読み込めませんでした');
    server.setHandlers({ 'GET /asset-history': () => ({ snapshots: SNAPSHOTS }) });

    await user.press(screen.getByRole('button', { name: 'もう一度試す' }));

    expect(await findChart(/総資産の推移/)).toBeVisible();
  });
});

describe('on the premium plan', () => {
  it('summarizes the donut', async () => {
    await renderPremium('/analysis');

    expect(await findChart('支出の内訳。合計¥97,000, 住まい 75%, 食費 25%')).toBeVisible();
  });

  it('compares the current month with as many days of the last one', async () => {
    await renderPremium('/analysis');

    expect(screen.getByText('先月同日比 −¥3,000')).toBeVisible();
  });

  it('compares an ended month with the whole month before it', async () => {
    const { user } = await renderPremium('/analysis');

    await user.press(screen.getByRole('button', { name: '前の月' }));

    expect(screen.getByText('前月比 +¥105,000')).toBeVisible();
  });

  it('follows the month start day', async () => {
    await renderPremium('/analysis', { user: { monthStartDay: 25 } });

    expect(await findChart(/合計¥104,000/)).toBeVisible();
  });

  it('has income and spending for six months', async () => {
    await renderPremium('/analysis');

    expect(screen.getAllByRole('radio').map((bar) => bar.props.accessibilityLabel)).toEqual([
      '2026年8月 収入¥0 支出¥0',
      '2026年9月 収入¥0 支出¥0',
      '2026年10月 収入¥0 支出¥0',
      '2026年11月 収入¥0 支出¥2,000',
      '2026年12月 収入¥0 支出¥107,000',
      '2027年1月 収入¥300,000 支出¥97,000',
    ]);
  });

  it('shows the net of a tapped month', async () => {
    const { user } = await renderPremium('/analysis');

    await user.press(screen.getByRole('radio', { name: /2026年12月/ }));

    expect(screen.getByText('−¥107,000')).toBeVisible();
  });

  it('lists assets by type, with cards as debt', async () => {
    const { user } = await renderPremium('/analysis');

    await user.press(screen.getByRole('tab', { name: '資産' }));

    expect(await screen.findByRole('button', { name: /預金/ })).toHaveTextContent(
      '預金96%¥480,000',
    );
    expect(screen.getByRole('button', { name: /カード/ })).toHaveTextContent('カード負債−¥50,000');
  });

  it('offers to add an expense in a month without one', async () => {
    await renderPremium('/analysis', { transactions: [] });

    expect(screen.getByRole('button', { name: '支出を記録する' })).toBeVisible();
  });
});

describe('a category', () => {
  it('opens with the rows that sum to its total', async () => {
    const { user } = await renderLedger('/analysis');

    await user.press(screen.getByRole('button', { name: /食費/ }));

    const amounts = screen.getAllByRole('button', { name: /食費・/ });
    expect(amounts).toHaveLength(3);
    expect(screen.getByText('¥25,000')).toBeVisible();
    expect(screen.queryByText('立て替え')).toBeNull();
  });

  it('narrows to a subcategory', async () => {
    const { user } = await renderLedger('/spending/food');

    await user.press(screen.getByRole('radio', { name: 'カフェ ¥5,000' }));

    expect(screen.getByText('ドトール')).toBeVisible();
    expect(screen.queryByText('ライフ')).toBeNull();
  });

  it('switches month from its bars', async () => {
    const { user } = await renderPremium('/spending/food');

    await user.press(screen.getByRole('radio', { name: '2026年12月 ¥107,000' }));

    expect(screen.getByText('¥107,000')).toBeVisible();
  });
});
