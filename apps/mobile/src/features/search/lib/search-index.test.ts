import { buildTransaction } from '@test/builders';
import { openStore } from '@test/open-store';

import { searchRows, selectSearchIndex } from './search-index';

const transactions = [
  buildTransaction({ id: 'market', payee: 'ﾏｲﾊﾞｽｹﾂﾄ ｼﾌﾞﾔ', amountJpy: -2_184, date: '2019-03-01' }),
  buildTransaction({ id: 'video', payee: 'ＮＥＴＦＬＩＸ．ＣＯＭ', amountJpy: -1_590 }),
  buildTransaction({ id: 'power', payee: 'ﾄｳﾃﾞﾝ', merchantName: '東京電力', memo: '1月分' }),
  buildTransaction({ id: 'coffee', payee: 'ドト－ル', amountJpy: -15_900 }),
];

it.each([
  ['まいばすけっと', ['market']],
  ['netflix', ['video']],
  ['東京電力', ['power']],
  ['1月分', ['power']],
  ['どとーる', ['coffee']],
  ['1590', ['video']],
  ['￥２，１８４', ['market']],
  ['2184円', ['market']],
  ['しぶや　2184', ['market']],
  ['しぶや 1590', []],
  ['.*', []],
])('finds the rows for %s', async (query, expectedIds) => {
  const { store } = await openStore({ transactions });

  const rows = searchRows(selectSearchIndex(store.getState()), query, () => true);

  expect(rows.map(({ id }) => id)).toEqual(expectedIds);
});
