import { createAssetHistory, getSnapshotOn, listTypeSeries, sampleHistory } from './asset-series';

const TODAY = '2027-01-24';
const ACCOUNTS = [
  { type: 'deposit', balanceJpy: 9_000 },
  { type: 'deposit', balanceJpy: 1_000 },
  { type: 'card', balanceJpy: -4_000 },
  { type: 'cash', balanceJpy: 0 },
];

function createHistory(totalsByDate) {
  const snapshots = Object.entries(totalsByDate).map(([date, totalJpy]) => ({
    date,
    totalJpy,
    byType: null,
  }));
  return createAssetHistory(snapshots, ACCOUNTS, TODAY);
}

it('ends with the balances on the phone, also if the server is a day ahead', () => {
  expect(createHistory({ '2027-01-24': 1, '2027-01-25': 2 })).toEqual([
    { date: TODAY, totalJpy: 6_000, byType: { deposit: 10_000, card: -4_000, cash: 0 } },
  ]);
});

it('holds a balance until it changes', () => {
  const points = sampleHistory(createHistory({ '2027-01-18': 100, '2027-01-21': 200 }), 1);

  expect(points.map(({ totalJpy }) => totalJpy)).toEqual([100, 100, 100, 200, 200, 200, 6_000]);
});

it('draws a single snapshot as a flat week', () => {
  const points = sampleHistory(createHistory({}), 6);

  expect(points.map(({ totalJpy }) => totalJpy)).toEqual(Array(7).fill(6_000));
});

it.each([
  [1, '2026-12-24', 32],
  [12, '2026-01-24', 93],
  ['all', '2020-03-01', 93],
])('starts the range %s on %s, with %d points', (range, startDate, pointCount) => {
  const points = sampleHistory(createHistory({ '2020-03-01': 100 }), range);

  expect([points[0].date, points.at(-1).date, points.length]).toEqual([
    startDate,
    TODAY,
    pointCount,
  ]);
});

it('uses the first balance for a date before the history', () => {
  expect(getSnapshotOn(createHistory({ '2027-01-18': 100 }), '2026-12-31').totalJpy).toBe(100);
});

it('omits an account type that is always zero', () => {
  expect(listTypeSeries(createHistory({}))).toEqual([
    { type: 'deposit', values: [10_000] },
    { type: 'card', values: [-4_000] },
  ]);
});
