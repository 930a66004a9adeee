import { defineMessages } from '../define-messages';

export const offers = defineMessages({
  ja: {
    title: 'おトク情報',
    seeAll: 'おトク情報をすべて見る',
    kinds: { offer: 'ご案内', campaign: 'キャンペーン' },
    forYou: 'あなた向け',
    until: '{{date}}まで',
    daysLeft: 'あと{{count}}日',
    endsToday: '本日まで',
    startDate: '開始日',
    endDate: '終了日',
    openLink: '銀行のサイトで見る',
    source: '提携銀行からの広告です。',
    targetedSource:
      '提携銀行からの広告です。年代や資産の範囲などをもとに表示しています。情報の提供は設定から停止できます。',
    emptyTitle: 'ご案内はありません',
    emptyMessage: '提携銀行のキャンペーンなどが届きます。',
    refresh: '更新する',
    ended: '掲載は終了しました',
  },
  en: {
    title: 'Offers',
    seeAll: 'See all offers',
    kinds: { offer: 'Offer', campaign: 'Campaign' },
    forYou: 'For you',
    until: 'Until {{date}}',
    daysLeft: '{{count}} days left',
    daysLeft_one: '1 day left',
    endsToday: 'Ends today',
    startDate: 'Starts',
    endDate: 'Ends',
    openLink: 'View on the bank’s site',
    source: 'Advertising from our partner bank.',
    targetedSource:
      'Advertising from our partner bank, chosen by details such as your age and asset range. You can stop sharing these in Settings.',
    emptyTitle: 'No offers right now',
    emptyMessage: 'Campaigns from our partner bank will appear here.',
    refresh: 'Refresh',
    ended: 'This offer has ended',
  },
});
