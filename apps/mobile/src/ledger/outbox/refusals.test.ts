import { buildEntry, buildTransaction } from '@test/builders';
import { Refusal } from '@test/fake-server';
import { openStore } from '@test/open-store';

import { selectPeriodRows, selectPeriodTotals, selectTransaction } from '../selectors/transactions';
import { syncLedger } from '../sync/sync-ledger';
import {
  addEntry,
  deleteEntry,
  discardRefusedChanges,
  editTransaction,
  retryRefusedChanges,
} from './outbox-actions';

/** The server responds with `status` to a body that names the account `deleted`. */
async function openValidatingStore(transactions = [], status = 404) {
  const device = await openStore({ transactions });
  const { server } = device;
  const validateAccounts = ({ body }) => {
    if ([body.accountId, body.transferAccountId].includes('deleted')) {
      throw new Refusal(status, 'not_found');
    }
  };
  server.setHandlers({
    'POST /transactions': (request) => {
      validateAccounts(request);
      server.transactions = [...server.transactions, buildTransaction(request.body)];
    },
    'PATCH /transactions/:id': validateAccounts,
  });
  return device;
}

async function openStoreWithFailedEntry(status) {
  const device = await openValidatingStore([], status);
  const id = await device.store.dispatch(addEntry(buildEntry({ accountId: 'deleted' })));
  await device.store.dispatch(syncLedger());
  return { ...device, id };
}

it.each([404, 500])('uploads later entries after a %i', async (status) => {
  const { store, server } = await openStoreWithFailedEntry(status);

  await store.dispatch(addEntry(buildEntry()));
  await store.dispatch(syncLedger());

  expect(server.transactions).toMatchObject([{ accountId: 'wallet' }]);
});

describe('a refused entry', () => {
  it('stays visible with its reason', async () => {
    const { store } = await openStoreWithFailedEntry();

    expect(selectPeriodRows(store.getState(), '2027-01')).toMatchObject([
      { refusal: { code: 'not_found' } },
    ]);
  });

  it('counts in no total', async () => {
    const { store } = await openStoreWithFailedEntry();

    expect(selectPeriodTotals(store.getState(), '2027-01').spendingJpy).toBe(0);
  });

  it('is sent again once corrected', async () => {
    const { store, server, id } = await openStoreWithFailedEntry();

    await store.dispatch(editTransaction(id, { accountId: 'wallet' }));
    await store.dispatch(syncLedger());

    expect(server.transactions).toMatchObject([{ id, accountId: 'wallet' }]);
  });

  it('is sent again with the correction that was queued before the refusal', async () => {
    const { store, server } = await openValidatingStore();
    server.isOffline = true;
    const id = await store.dispatch(addEntry(buildEntry({ accountId: 'deleted' })));
    await store.dispatch(editTransaction(id, { accountId: 'wallet' }));
    server.isOffline = false;
    await store.dispatch(syncLedger());

    await store.dispatch(retryRefusedChanges(id));

    expect(server.transactions).toMatchObject([{ id, accountId: 'wallet' }]);
  });

  it('loses its receiving account when it is no longer a transfer', async () => {
    const { store, server } = await openValidatingStore();
    const transfer = buildEntry({ kind: 'transfer', transferAccountId: 'deleted' });
    const id = await store.dispatch(addEntry(transfer));
    await store.dispatch(syncLedger());

    await store.dispatch(editTransaction(id, { kind: 'expense' }));
    await store.dispatch(syncLedger());

    expect(server.transactions).toMatchObject([{ kind: 'expense', transferAccountId: null }]);
  });

  it('leaves the outbox when deleted', async () => {
    const { store, id } = await openStoreWithFailedEntry();

    await store.dispatch(deleteEntry(id));

    expect(store.getState().outbox).toEqual([]);
  });
});

describe('a refused edit', () => {
  async function openStoreWithRefusedEdit() {
    const { store } = await openValidatingStore([buildTransaction({ id: 'lunch' })]);
    await store.dispatch(editTransaction('lunch', { accountId: 'deleted' }));
    await store.dispatch(syncLedger());
    return store;
  }

  const getRefusal = (store) => selectTransaction(store.getState(), 'lunch').refusal;

  it('leaves the stored value in the row', async () => {
    const store = await openStoreWithRefusedEdit();

    expect(selectTransaction(store.getState(), 'lunch').accountId).toBe('wallet');
  });

  it('is removed when discarded', async () => {
    const store = await openStoreWithRefusedEdit();

    await store.dispatch(discardRefusedChanges('lunch'));

    expect(getRefusal(store)).toBeUndefined();
  });

  it('is removed when a later edit of its field is accepted', async () => {
    const store = await openStoreWithRefusedEdit();

    await store.dispatch(editTransaction('lunch', { accountId: 'bank' }));
    await store.dispatch(syncLedger());

    expect(getRefusal(store)).toBeUndefined();
  });

  it('stays when a later edit of another field is accepted', async () => {
    const store = await openStoreWithRefusedEdit();

    await store.dispatch(editTransaction('lunch', { memo: '同僚と' }));
    await store.dispatch(syncLedger());

    expect(getRefusal(store)).toMatchObject({ code: 'not_found' });
  });
});
