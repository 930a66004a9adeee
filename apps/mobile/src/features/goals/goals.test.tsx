import { screen } from '@testing-library/react-native';
import { buildAccount } from '@test/builders';
import { renderApp } from '@test/render-app';

const GOAL = {
  id: 'trip',
  name: '沖縄旅行',
  targetJpy: 300_000,
  monthlyJpy: 20_000,
  accountId: null,
  contributedJpy: 170_000,
};

function renderGoal(path, overrides = {}) {
  return renderApp(path, {
    snapshot: {
      accounts: [
        buildAccount({ balanceJpy: -580 }),
        buildAccount({ id: 'savings', name: '定期預金', type: 'deposit', balanceJpy: 280_000 }),
      ],
      savingsGoals: [{ ...GOAL, ...overrides }],
    },
    handlers: {
      'GET /goals/:id/contributions': () => [
        { id: 'first', date: '2027-01-05', amountJpy: 170_000 },
      ],
      'POST /goals': () => GOAL,
      'PUT /goals/:id': () => null,
      'DELETE /goals/:id': () => null,
      'POST /goals/:id/contributions': () => null,
      'DELETE /goals/:id/contributions/:contributionId': () => null,
    },
  });
}

const getButton = (name) => screen.getByRole('button', { name });

it('rounds the expected completion up to a whole month', async () => {
  await renderGoal('/budget');

  expect(getButton(/沖縄旅行/)).toHaveTextContent(
    '沖縄旅行¥170,000 / ¥300,000毎月 ¥20,0002027年8月に達成予定',
  );
});

it('takes progress from the chosen account', async () => {
  await renderGoal('/goals/trip', { accountId: 'savings' });

  expect(screen.getByText('93%')).toBeVisible();
  expect(screen.getByText('あと ¥20,000')).toBeVisible();
});

it('counts an overdrawn account as nothing saved', async () => {
  await renderGoal('/goals/trip', { accountId: 'wallet' });

  expect(screen.getByText('あと ¥300,000')).toBeVisible();
});

it('marks a goal as reached', async () => {
  await renderGoal('/goals/trip', { contributedJpy: 300_000 });

  expect(screen.getByText('目標を達成しました')).toBeVisible();
});

it('names no month for a goal over a century away', async () => {
  await renderGoal('/goals/trip', { monthlyJpy: 1 });

  expect(screen.getByText('達成まで100年以上')).toBeVisible();
});

it('records the monthly amount as the default contribution', async () => {
  const { user, server } = await renderGoal('/goals/trip');
  await user.press(getButton('積立を記録する'));

  await user.press(getButton('保存する'));

  expect(server.listBodies('POST /goals/trip/contributions')).toEqual([
    { date: '2027-01-24', amountJpy: 20_000 },
  ]);
});

it('deletes a contribution after confirmation', async () => {
  const { user, server } = await renderGoal('/goals/trip');
  await user.press(await screen.findByRole('button', { name: '2027年1月5日 ¥170,000を削除' }));

  await user.press(getButton('削除する'));

  expect(server.listBodies('DELETE /goals/trip/contributions/first')).toHaveLength(1);
});

it('shows an error beside each empty field of a new goal', async () => {
  const { user } = await renderGoal('/goals/edit');

  await user.press(getButton('保存する'));

  expect(await screen.findByText('目標の名前を入力してください。')).toBeVisible();
  expect(screen.getAllByText('金額は1円から99,999,999円の間で入力してください。')).toHaveLength(2);
});

it('names a new goal after a tapped example', async () => {
  const { user } = await renderGoal('/goals/edit');

  await user.press(getButton('もしもの備え'));

  expect(screen.getByLabelText('目標の名前')).toHaveDisplayValue('もしもの備え');
});

it('forecasts the completion month while a goal is being entered', async () => {
  const { user } = await renderGoal('/goals/edit');

  await user.paste(screen.getByLabelText('目標金額'), '120000');
  await user.paste(screen.getByLabelText('毎月の積立額'), '10000');

  expect(screen.getByText('2028年1月に達成予定')).toBeVisible();
});

it('changes a goal to follow an account', async () => {
  const { user, server } = await renderGoal('/goals/edit?id=trip');
  await user.press(getButton(/貯まった額/));
  await user.press(screen.getByRole('radio', { name: /定期預金/ }));

  await user.press(getButton('保存する'));

  expect(server.listBodies('PUT /goals/trip')).toEqual([
    { name: '沖縄旅行', targetJpy: 300_000, monthlyJpy: 20_000, accountId: 'savings' },
  ]);
});

it('deletes a goal after confirmation', async () => {
  const { user, server } = await renderGoal('/goals/trip');
  await user.press(getButton('目標を削除'));

  await user.press(getButton('削除する'));

  expect(server.listBodies('DELETE /goals/trip')).toHaveLength(1);
});

it('says so when the goal no longer exists', async () => {
  await renderGoal('/goals/unknown');

  expect(screen.getByText('この目標は削除されています')).toBeVisible();
});
