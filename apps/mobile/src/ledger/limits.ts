// The server's limits on a transaction, so that an entry made offline is not refused later.
export const MAX_PAYEE_LENGTH = 200;
export const MAX_MEMO_LENGTH = 500;
export const MIN_DATE = '1990-01-01';
export const MAX_DATE = '2099-12-31';
