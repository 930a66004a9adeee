import { defineMessages } from '../define-messages';

export const shell = defineMessages({
  ja: {
    tabs: { index: 'ホーム', transactions: '入出金', analysis: '分析', accounts: '口座' },
    quickAdd: '記録する',
    offline: 'オフライン',
    offlineSince: 'オフライン・最終更新 {{time}}',
    syncFailed: '更新できませんでした・最終更新 {{time}}',
    syncing: '明細を取得しています {{percent}}%',
    storageFull: '端末の空き容量が足りません',
    signOut: 'ログアウト',
    crashTitle: '画面を表示できませんでした',
    crashMessage: '記録したデータは失われていません。',
    notFoundTitle: 'ページが見つかりません',
    goHome: 'ホームへ',
  },
  en: {
    tabs: { index: 'Home', transactions: 'Activity', analysis: 'Analysis', accounts: 'Accounts' },
    quickAdd: 'Quick Add',
    offline: 'Offline',
    offlineSince: 'Offline, last updated {{time}}',
    syncFailed: 'Couldn’t update, last updated {{time}}',
    syncing: 'Loading transactions {{percent}}%',
    storageFull: 'This phone is out of storage',
    signOut: 'Sign out',
    crashTitle: 'This screen couldn’t be shown',
    crashMessage: 'Nothing you recorded has been lost.',
    notFoundTitle: 'Page not found',
    goHome: 'Go to Home',
  },
});
