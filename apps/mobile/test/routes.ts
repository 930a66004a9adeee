import { readdirSync } from 'node:fs';
import path from 'node:path';

import { buildAccount, buildConnection, buildTransaction, TODAY } from './builders';
import { buildNotification } from './notifications';

/** Every kind of record has this id, so it fills the `[id]` of any route. */
const id = 'record-1';
const createdAt = '2027-01-20T09:00:00Z';

const ROUTE_PARAMS = { id, institutionId: '0005', categoryId: 'food', page: 'terms' };

/** The query parameters without which a screen redirects. */
export const ROUTE_QUERY = '?email=hanako%40example.com';

const INSTITUTION = {
  id: '0005',
  name: '三菱UFJ銀行',
  kind: 'bank',
  code: '0005',
  isPopular: true,
  isPartner: false,
  isLinkable: true,
};

const IMPORT = {
  id,
  status: 'completed',
  formatId: 'mufg',
  formatName: '三菱UFJ銀行',
  accounts: [
    {
      name: '普通預金',
      type: 'deposit',
      accountId: id,
      rowCount: 12,
      balanceJpy: null,
      balanceDate: null,
    },
  ],
  startDate: '2026-12-01',
  endDate: '2026-12-27',
  newCount: 12,
  duplicateCount: 0,
  unreadableCount: 0,
  hiddenCount: 0,
  inflowJpy: 280_000,
  outflowJpy: -8_400,
  processedCount: 12,
  keptCount: 0,
  errorCode: null,
  createdAt,
  unreadableRows: [],
};

const OFFER = {
  id,
  kind: 'campaign',
  title: '特別金利',
  body: '期間限定です。',
  englishTitle: null,
  englishBody: null,
  linkUrl: 'https://example.com/offer',
  startsAt: '2027-01-01T00:00:00',
  endsAt: '2027-03-01T00:00:00',
  targetTags: [],
};

const MESSAGE = { id, body: '更新されません。', isFromStaff: false, createdAt };

/** `renderApp` options under which every screen has data. */
export const ROUTE_FIXTURES = {
  snapshot: {
    user: { plan: 'premium' },
    connections: [buildConnection({ id })],
    accounts: [
      buildAccount(),
      buildAccount({ id, connectionId: id, name: '普通預金', type: 'deposit', groupIds: [id] }),
    ],
    categories: [
      { id, name: 'ペット', nameEn: null, parentId: null, isIncome: false, userDefined: true },
    ],
    groups: [{ id, name: '家計', isLocked: false }],
    budgets: [{ id, categoryId: 'food', month: '2027-01', limitJpy: 60_000 }],
    savingsGoals: [
      {
        id,
        name: '旅行',
        targetJpy: 90_000,
        monthlyJpy: 9_000,
        accountId: null,
        contributedJpy: 500,
      },
    ],
    notifications: [buildNotification({ readAt: createdAt })],
  },
  transactions: [
    buildTransaction({ id, payee: 'ライフ' }),
    buildTransaction({ accountId: id, payee: '青葉商店', categoryId: 'uncategorized' }),
  ],
  handlers: {
    'GET /asset-history': () => ({
      snapshots: [{ date: '2026-12-01', totalJpy: 300_000, byType: { deposit: 300_000 } }],
    }),
    'GET /budget-suggestions': () => [
      { categoryId: 'food', suggestedJpy: 64_000, source: 'peers' },
    ],
    'GET /goals/:id/contributions': () => [{ id, date: TODAY, amountJpy: 500 }],
    'GET /imports': () => [IMPORT],
    'GET /imports/:id': () => IMPORT,
    'GET /institutions': () => ({ institutions: [INSTITUTION], directorySize: 1 }),
    'GET /institutions/:id': () => INSTITUTION,
    'GET /offers': () => [OFFER],
    'GET /rules': () => [
      {
        id,
        payee: 'ライフ',
        payeeKey: 'ライフ',
        isInflow: false,
        categoryId: 'food',
        updatedAt: createdAt,
      },
    ],
    'GET /support/tickets': () => [
      { id, subject: '連携', status: 'open', createdAt, messages: [MESSAGE] },
    ],
  },
};

function toRoutePath(file) {
  const segments = file
    .replace(/\.tsx$/, '')
    .split(path.sep)
    .filter((segment) => segment !== 'index' && !segment.startsWith('('))
    .map((segment) => segment.replace(/^\[(\w+)\]$/, (_match, name) => ROUTE_PARAMS[name]));
  return `/${segments.join('/')}`;
}

/** One item for each screen file in `src/app`. */
export function listRoutes() {
  return readdirSync(path.join(__dirname, '../src/app'), { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => ({ file, path: toRoutePath(file), isSignedOut: file.includes('(signed-out)') }));
}
