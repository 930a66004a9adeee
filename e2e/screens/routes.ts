import type { ApiUser } from '../support/api-user';

export const SIGNED_OUT_PATHS = [
  '/welcome',
  '/sign-up',
  '/sign-in',
  '/forgot-password',
  '/reset-password?email=hanako%40example.com',
  '/legal/terms',
];

/** Screens that load data of their own, and so have a loading and an error state. */
export const REMOTE_PATHS = [
  '/analysis',
  '/link',
  '/link/0005',
  '/budget/suggestions',
  '/imports',
  '/rules',
  '/offers',
  '/support',
];

const LOCAL_PATHS = [
  '/',
  '/transactions',
  '/accounts',
  '/quick-add',
  '/search',
  '/receipt',
  '/spending/food',
  '/budget',
  '/goals/edit',
  '/accounts/new',
  '/copy-links',
  '/imports/new',
  '/categories',
  '/categories/food',
  '/uncategorized',
  '/groups',
  '/groups/new',
  '/premium',
  '/premium/connections',
  '/menu',
  '/notifications',
  '/notifications/settings',
  '/support/new',
  '/faq',
  '/settings',
  '/settings/month-start',
  '/settings/email',
  '/settings/verify-email',
  '/settings/password',
  '/settings/export',
  '/settings/delete',
];

/** Every signed-in screen, with one of the user's records for each screen that shows a record. */
export async function listSignedInPaths(user: ApiUser): Promise<string[]> {
  const ledger = await user.getLedger();
  const listRecords = async (path: string) => (await user.http.get<{ id: string }[]>(path)).data;
  const recordsByPath = {
    '/transactions/:id': ledger.transactions,
    '/accounts/:id': ledger.accounts,
    '/connections/:id': ledger.connections,
    '/connections/:id/relink': ledger.connections,
    '/goals/:id': ledger.savingsGoals,
    '/groups/:id': ledger.groups,
    '/offers/:id': await listRecords('/offers'),
    '/imports/:id': await listRecords('/imports'),
    '/support/:id': await listRecords('/support/tickets'),
  };
  const recordPaths = Object.entries(recordsByPath).flatMap(([path, records]) =>
    records.slice(-1).map(({ id }) => path.replace(':id', id)),
  );
  return [...LOCAL_PATHS, ...REMOTE_PATHS, ...recordPaths];
}
