import { readFileSync } from 'node:fs';
import path from 'node:path';

export const TODAY = '2027-01-24';
export const USER_ID = 'user-1';
export const WALLET_ID = 'wallet';

let rowCount = 0;

const BUILT_IN_CATEGORIES = readFileSync(
  path.join(__dirname, '../../server/src/tsuzuri/categories/built_in.csv'),
  'utf8',
)
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => {
    const [id, name, ...nameEn] = line.replaceAll('"', '').split(',');
    const [topLevelId, childKey] = id.split('.');
    return {
      id,
      name,
      nameEn: nameEn.join(','),
      parentId: childKey ? topLevelId : null,
      isIncome: ['salary', 'other_income'].includes(topLevelId),
      userDefined: false,
    };
  });

export function buildToken({ userId = USER_ID, ageDays = 0 } = {}) {
  const iat = Date.now() / 1_000 - ageDays * 86_400;
  const claims = JSON.stringify({ sub: userId, iat, exp: iat + 30 * 86_400 });
  return `header.${Buffer.from(claims).toString('base64url')}.signature`;
}

export function buildAccount(overrides = {}) {
  return {
    id: WALLET_ID,
    connectionId: null,
    institutionId: null,
    institutionName: null,
    name: '財布',
    type: 'cash',
    isWallet: !('id' in overrides),
    balanceJpy: 0,
    balanceDate: '2026-01-01',
    reconciledAt: null,
    groupIds: [],
    ...overrides,
  };
}

export function buildConnection(overrides = {}) {
  return {
    id: 'connection-1',
    institutionId: '0005',
    institutionName: '三菱UFJ銀行',
    status: 'ok',
    lastSyncAt: `${TODAY}T11:55:00`,
    nextSyncAt: `${TODAY}T17:55:00`,
    credentialRef: 'credential-ref',
    ...overrides,
  };
}

export function buildTransaction(overrides = {}) {
  rowCount += 1;
  return {
    id: `row-${rowCount}`,
    accountId: WALLET_ID,
    date: TODAY,
    amountJpy: -580,
    payee: '',
    payeeKey: overrides.payee ?? '',
    merchantName: null,
    categoryId: 'food',
    memo: '',
    source: 'manual',
    kind: 'expense',
    excluded: false,
    transferAccountId: null,
    transferPeerId: null,
    mergeCandidateId: null,
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildEntry(overrides = {}) {
  const entry = { accountId: WALLET_ID, date: TODAY, kind: 'expense', categoryId: 'food' };
  return { ...entry, amountJpy: -580, ...overrides };
}

/** `user` is merged into the default user, and `categories` are added to the built-in ones. */
export function buildSnapshot({ user = {}, categories = [], ...overrides } = {}) {
  return {
    user: {
      id: USER_ID,
      email: 'hanako@example.com',
      isEmailVerified: true,
      createdAt: '2026-01-01T00:00:00Z',
      plan: 'free',
      premiumUntil: null,
      consentVersion: '2027-01',
      bankDataConsent: true,
      language: 'ja',
      householdSize: null,
      ageBand: null,
      monthStartDay: 1,
      monthStartShift: 'none',
      ...user,
    },
    capabilities: { canLinkInstitutions: true, canCopyLinks: true, canVerifyPurchases: true },
    subscription: null,
    isConnectionChoicePending: false,
    connections: [],
    accounts: [buildAccount()],
    categories: [...BUILT_IN_CATEGORIES, ...categories],
    groups: [],
    budgets: [],
    savingsGoals: [],
    notificationPreferences: {
      pushNewTx: false,
      alertEmailOn: false,
      alertThresholdJpy: 100_000,
      budgetAlertOn: true,
      monthlySummaryOn: true,
      reminderTime: null,
    },
    notifications: [],
    ...overrides,
  };
}
