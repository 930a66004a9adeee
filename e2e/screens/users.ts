import { ApiUser, getToday } from '../support/api-user';

const SEED_PASSWORD = 'tsuzuri-dev-password';
const LONG_NAME = '家族みんなで行く北海道一周旅行のための積立と予備費のお財布';
const LONG_PAYEE = `${'株式会社とても長い名前の総合生活用品販売センター'.repeat(2)}東京都港区六本木本店営業部`;

export function logInSeedUser(plan: 'free' | 'premium'): Promise<ApiUser> {
  return ApiUser.logIn(`${plan}@example.com`, SEED_PASSWORD);
}

/** A premium user with the largest amounts, the longest names and a record of every kind. */
export async function createExtremeUser(): Promise<ApiUser> {
  const user = await ApiUser.signUp();
  const { http } = user;
  await user.setBillingStatus('active');
  const connectionId = await user.linkInstitution();
  await user.addBankTransaction(connectionId, { amountJpy: 9_999_999_999, payee: LONG_PAYEE });
  await http.post(`/dev/connections/${connectionId}/login-error`);

  await user.importStatement(['日付,摘要,入金,出金', `${getToday()},${LONG_PAYEE},,99999999`]);

  const account = { name: LONG_NAME, type: 'card', balanceJpy: -9_999_999_999 };
  const { data } = await http.post<{ id: string }>('/accounts', account);
  await http.post('/groups', { name: LONG_NAME, accountIds: [data.id] });
  await http.post('/categories', { name: LONG_NAME, parentId: 'food' });
  await http.post('/goals', { name: LONG_NAME, targetJpy: 99_999_999, monthlyJpy: 9_999_999 });
  await http.put(`/budgets/${getToday().slice(0, 7)}`, {
    limits: [{ categoryId: 'food', limitJpy: 9_999_999 }],
  });
  await http.post('/support/tickets', { subject: LONG_PAYEE, body: LONG_PAYEE.repeat(3) });
  await user.waitForConnections();
  const entry = { accountId: data.id, amountJpy: -99_999_999, payee: LONG_PAYEE, memo: LONG_PAYEE };
  await user.addEntry(entry);
  return user;
}
