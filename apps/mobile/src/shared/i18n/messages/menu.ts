import { defineMessages } from '../define-messages';

export const menu = defineMessages({
  ja: {
    title: 'メニュー',
    freePlan: '無料プラン',
    budget: '予算',
    groups: 'グループ',
    offers: 'おトク情報',
    premium: 'プレミアム',
    categories: 'カテゴリ',
    rules: '自動分類のルール',
    imports: '明細の取り込み',
    notifications: '通知',
    settings: '設定',
    support: 'お問い合わせ',
  },
  en: {
    title: 'Menu',
    freePlan: 'Free plan',
    budget: 'Budget',
    groups: 'Groups',
    offers: 'Offers',
    premium: 'Premium',
    categories: 'Categories',
    rules: 'Category rules',
    imports: 'Import a statement',
    notifications: 'Notifications',
    settings: 'Settings',
    support: 'Support',
  },
});
