import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { addEntry, deleteEntry, editTransaction } from '@/ledger/outbox/outbox-actions';
import { selectTotalAssets, selectWallet } from '@/ledger/selectors/accounts';
import { selectAllRows } from '@/ledger/selectors/transactions';
import { addDays } from '@/shared/lib/dates';

import { ApiUser, getToday } from '../support/api-user';
import { SimulatedPhone } from '../support/simulated-phone';

const NETWORKS = ['online', 'dropsRequests', 'losesResponses', 'rejectsToken'];
const ACTIONS = ['add', 'add', 'edit', 'edit', 'delete', 'restart'];

const stepArbitrary = fc.record({
  phoneIndex: fc.integer({ min: 0, max: 1 }),
  action: fc.constantFrom(...ACTIONS),
  network: fc.constantFrom(...NETWORKS, ...NETWORKS.slice(0, 3)),
  value: fc.integer({ min: 1, max: 9_999 }),
});

/**
 * Applies `step` and records it in `expectedRows`. Each phone edits its own fields, so the last
 * value of every field is known, in whichever order the uploads arrive.
 */
async function applyStep(phone, { action, phoneIndex, value }, expectedRows) {
  if (action === 'restart') return phone.restart();
  const { dispatch, getState } = phone.store;
  const date = addDays(getToday(), -(value % 70));
  if (action === 'add') {
    const fields = { date, amountJpy: -value, memo: '' };
    const accountId = selectWallet(getState()).id;
    const id = await dispatch(
      addEntry({ ...fields, accountId, kind: 'expense', categoryId: 'food' }),
    );
    return expectedRows.set(id, { id, ...fields });
  }
  const rows = selectAllRows(getState());
  const row = rows[value % rows.length];
  if (!row) return;
  if (action === 'delete') {
    expectedRows.delete(row.id);
    return dispatch(deleteEntry(row.id));
  }
  const changes = phoneIndex === 0 ? { memo: `memo ${value}` } : { amountJpy: -value, date };
  Object.assign(expectedRows.get(row.id) ?? {}, changes);
  return dispatch(editTransaction(row.id, changes));
}

function summarizeRows(rows) {
  const summaries = rows.map(({ id, date, amountJpy, memo }) => ({ id, date, amountJpy, memo }));
  return summaries.sort((left, right) => left.id.localeCompare(right.id));
}

test('two phones converge with the server through network faults and restarts', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 40 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const user = await ApiUser.signUp();
    const phones = [new SimulatedPhone(user.email), new SimulatedPhone(user.email)];
    const expectedRows = new Map();
    for (const phone of phones) await phone.sync();

    for (const step of steps) {
      const phone = phones[step.phoneIndex];
      phone.network = step.network;
      await applyStep(phone, step, expectedRows);
      await phone.sync();
    }
    for (const phone of [...phones, ...phones]) {
      phone.network = 'online';
      await phone.sync();
    }

    const ledger = await user.getLedger();
    const expected = summarizeRows([...expectedRows.values()]);
    expect(summarizeRows(ledger.transactions)).toEqual(expected);
    for (const { store } of phones) {
      expect(summarizeRows(selectAllRows(store.getState()))).toEqual(expected);
      expect(selectTotalAssets(store.getState())).toBe(ledger.accounts[0].balanceJpy);
      expect(store.getState().outbox).toEqual([]);
    }
  });

  await fc.assert(property, { seed: 20_270_110, numRuns: 8, endOnFailure: true });
});
