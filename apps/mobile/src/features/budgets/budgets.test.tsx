import { screen } from '@testing-library/react-native';
import { buildAccount, buildTransaction } from '@test/builders';
import { Refusal } from '@test/fake-server';
import { goOffline } from '@test/interactions';
import { renderApp } from '@test/render-app';

const BUDGETS = [
  { id: '1', categoryId: 'food', month: '2026-11', limitJpy: 50_000 },
  { id: '2', categoryId: 'transport', month: '2026-11', limitJpy: 8_000 },
  { id: '3', categoryId: 'entertainment', month: '2026-12', limitJpy: 10_000 },
  { id: '4', categoryId: 'food', month: '2027-01', limitJpy: 60_000 },
  { id: '5', categoryId: 'transport', month: '2027-01', limitJpy: 0 },
];

const TRANSACTIONS = [
  { categoryId: 'food.groceries', amountJpy: -41_280 },
  { categoryId: 'entertainment', amountJpy: -12_900, accountId: 'bank' },
  { categoryId: 'housing', amountJpy: -82_000, accountId: 'bank' },
  { categoryId: 'food', amountJpy: -30_000, date: '2026-12-26' },
].map(buildTransaction);

const SUGGESTIONS = [
  { categoryId: 'food', suggestedJpy: 64_000, source: 'peers' },
  { categoryId: 'utilities', suggestedJpy: 23_000, source: 'national' },
];

const GROUP_OPTIONS = {
  snapshot: { groups: [{ id: 'cash-only', name: '現金', isLocked: false }] },
  preferences: { groupId: 'cash-only' },
};

function renderBudget(path, { snapshot, handlers, ...options } = {}) {
  return renderApp(path, {
    snapshot: {
      user: { householdSize: 2, ageBand: '30s' },
      accounts: [buildAccount({ groupIds: ['cash-only'] }), buildAccount({ id: 'bank' })],
      budgets: BUDGETS,
      ...snapshot,
    },
    transactions: TRANSACTIONS,
    handlers: {
      'GET /budget-suggestions': () => SUGGESTIONS,
      'PUT /budgets/:month': () => null,
      ...handlers,
    },
    ...options,
  });
}

const getButton = (name) => screen.getByRole('button', { name });

describe('Home', () => {
  it('compares only the spending of categories that have a limit', async () => {
    await renderBudget('/');

    expect(screen.getByText('¥54,180 / ¥70,000')).toBeVisible();
    expect(screen.getByText('ほかに、予算のないカテゴリで ¥82,000')).toBeVisible();
  });

  it('shows the whole month’s spending in the title when some has no limit', async () => {
    await renderBudget('/');

    expect(screen.getByRole('heading', { name: '今月の支出 ¥136,180' })).toBeVisible();
  });

  it('shows the daily allowance for the days left, today included', async () => {
    await renderBudget('/');

    expect(screen.getByText('残り8日・1日あたり ¥1,977 使えます')).toBeVisible();
  });

  it('shows all spending when there is no limit', async () => {
    await renderBudget('/', { snapshot: { budgets: [] } });

    expect(screen.getByText('¥136,180')).toBeVisible();
  });

  it('does not compare a group with the whole budget', async () => {
    await renderBudget('/', GROUP_OPTIONS);

    expect(screen.getByText('¥41,280')).toBeVisible();
    expect(screen.queryByLabelText('予算の消化率')).toBeNull();
  });
});

describe('Budget', () => {
  it('shows what remains of a limit, with the suggestion and its source', async () => {
    await renderBudget('/budget');
    await screen.findByText('似た世帯 ¥64,000');

    expect(getButton(/食費/)).toHaveTextContent(
      '食費あと ¥18,720¥41,280 / ¥60,000似た世帯 ¥64,000',
    );
  });

  it('shows overspending', async () => {
    await renderBudget('/budget');

    expect(screen.getByText('¥2,900 超過')).toBeVisible();
  });

  it('uses the limits that were in force in an earlier month', async () => {
    const { user } = await renderBudget('/budget');

    await user.press(getButton('前の月'));

    expect(screen.getByText('¥30,000 / ¥68,000')).toBeVisible();
  });

  it('follows the month start day', async () => {
    await renderBudget('/budget', { snapshot: { user: { monthStartDay: 25 } } });

    expect(screen.getByText('¥84,180 / ¥70,000')).toBeVisible();
    expect(screen.getByText('残り1日')).toBeVisible();
  });

  it('ignores the active group', async () => {
    await renderBudget('/budget', GROUP_OPTIONS);

    expect(screen.getByText('¥54,180 / ¥70,000')).toBeVisible();
  });

  it('sets a limit for the month on show', async () => {
    const { user, server } = await renderBudget('/budget');
    await user.press(getButton(/住まい/));

    await user.type(screen.getByLabelText('1か月の予算'), '85000');
    await user.press(getButton('保存する'));

    expect(server.listBodies('PUT /budgets/2027-01')).toEqual([
      { limits: [{ categoryId: 'housing', limitJpy: 85_000 }] },
    ]);
  });

  it('removes a limit', async () => {
    const { user, server } = await renderBudget('/budget');
    await user.press(getButton(/食費/));

    await user.press(getButton('予算を解除する'));

    expect(server.listBodies('PUT /budgets/2027-01')).toEqual([
      { limits: [{ categoryId: 'food', limitJpy: 0 }] },
    ]);
  });

  it('refuses an empty limit', async () => {
    const { user } = await renderBudget('/budget');
    await user.press(getButton(/住まい/));

    await user.press(getButton('保存する'));

    expect(screen.getByText('金額は1円から99,999,999円の間で入力してください。')).toBeVisible();
  });

  it('keeps the typed limit when saving fails', async () => {
    const handlers = { 'PUT /budgets/:month': () => Promise.reject(new Refusal(500, 'unknown')) };
    const { user } = await renderBudget('/budget', { handlers });
    await user.press(getButton(/住まい/));
    await user.type(screen.getByLabelText('1か月の予算'), '85000');

    await user.press(getButton('保存する'));

    expect(await screen.findByText(/うまくいきませんでした/)).toBeVisible();
    expect(screen.getByLabelText('1か月の予算')).toHaveDisplayValue('85,000');
  });
});

describe('suggestions', () => {
  it('adopts the checked suggestions', async () => {
    const { user, server } = await renderBudget('/budget/suggestions');
    await user.press(await screen.findByRole('checkbox', { name: /食費/ }));

    await user.press(getButton('この予算にする'));

    expect(server.listBodies('PUT /budgets/2027-01')).toEqual([
      { limits: [{ categoryId: 'utilities', limitJpy: 23_000 }] },
    ]);
  });

  it('credits the source of national figures', async () => {
    await renderBudget('/budget/suggestions');

    expect(await screen.findByText(/総務省統計局「家計調査」/)).toBeVisible();
  });

  it('asks for a missing household size and age band', async () => {
    const { user, server } = await renderBudget('/budget/suggestions', {
      snapshot: { user: {} },
      handlers: { 'PATCH /me': () => null },
    });

    await user.press(screen.getByRole('radio', { name: '3人' }));
    await user.press(screen.getByRole('radio', { name: '40代' }));

    expect(server.listBodies('PATCH /me')).toEqual([{ householdSize: 3, ageBand: '40s' }]);
  });
});

it('says why a limit cannot be saved offline', async () => {
  const { user, server } = await renderBudget('/budget');
  await goOffline(server);

  await user.press(getButton(/^食費/));

  expect(screen.getByText('この操作には通信が必要です。')).toBeVisible();
});

it('names the active group that filters a category’s transactions', async () => {
  const { user } = await renderBudget('/budget', GROUP_OPTIONS);

  await user.press(getButton(/^食費/));
  await user.press(getButton('明細を見る'));

  expect(getButton('グループを切り替える。表示中：現金')).toBeVisible();
});
