import { buildAccount, buildConnection } from './builders';
import { renderApp } from './render-app';

export const WALLET = buildAccount({ balanceJpy: 10_000 });
const ENVELOPE = buildAccount({ id: 'envelope', name: '封筒', balanceJpy: 5_000 });
const BANK_ACCOUNT = buildAccount({
  id: 'bank',
  connectionId: 'connection-1',
  institutionName: '三菱UFJ銀行',
  name: '普通預金',
  type: 'deposit',
  balanceJpy: 842_300,
});
export const CARD = buildAccount({
  id: 'card',
  name: '会社のカード',
  type: 'card',
  balanceJpy: -9_564,
});
const HANDLERS = {
  'POST /accounts': () => null,
  'PATCH /accounts/:id': () => null,
  'PUT /accounts/:id/balance': () => null,
  'DELETE /accounts/:id': () => null,
  'POST /connections/:id/refresh': () => null,
};

/** Renders `path` with a wallet, a cash envelope, a linked bank account and a manual card. */
export function renderAccounts(
  path,
  { connections = [buildConnection()], handlers, ...options } = {},
) {
  return renderApp(path, {
    snapshot: { connections, accounts: [WALLET, ENVELOPE, BANK_ACCOUNT, CARD] },
    handlers: { ...HANDLERS, ...handlers },
    ...options,
  });
}
