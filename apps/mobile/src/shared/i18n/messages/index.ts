import { accounts } from './accounts';
import { analysis } from './analysis';
import { appLock } from './app-lock';
import { auth } from './auth';
import { budgets } from './budgets';
import { categories } from './categories';
import { common } from './common';
import { copyLinks } from './copy-links';
import { faq } from './faq';
import { goals } from './goals';
import { groups } from './groups';
import { home } from './home';
import { imports } from './imports';
import { ledger } from './ledger';
import { legal } from './legal';
import { linking } from './linking';
import { menu } from './menu';
import { merges } from './merges';
import { notifications } from './notifications';
import { offers } from './offers';
import { premium } from './premium';
import { quickAdd } from './quick-add';
import { receipts } from './receipts';
import { search } from './search';
import { settings } from './settings';
import { shell } from './shell';
import { support } from './support';
import { transactions } from './transactions';

const FEATURES = {
  accounts,
  analysis,
  appLock,
  auth,
  budgets,
  categories,
  common,
  copyLinks,
  faq,
  goals,
  groups,
  home,
  imports,
  ledger,
  legal,
  linking,
  menu,
  merges,
  notifications,
  offers,
  premium,
  quickAdd,
  receipts,
  search,
  settings,
  shell,
  support,
  transactions,
};

type Messages = { [Feature in keyof typeof FEATURES]: (typeof FEATURES)[Feature]['ja'] };
type ErrorCode<Feature> = Feature extends { errors: infer Errors } ? keyof Errors : never;
type ErrorMessages = Record<ErrorCode<Messages[keyof Messages]>, string>;

/** Each feature's messages under its name, and all features' `errors` merged by error code. */
export function getMessages(language: 'ja' | 'en'): Messages & { errors: ErrorMessages } {
  const entries = Object.entries(FEATURES).map(([name, texts]) => [name, texts[language]] as const);
  const errors = entries.map(([, messages]) => ('errors' in messages ? messages.errors : {}));
  return { ...(Object.fromEntries(entries) as Messages), errors: Object.assign({}, ...errors) };
}
