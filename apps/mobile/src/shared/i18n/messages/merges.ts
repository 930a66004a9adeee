import { defineMessages } from '../define-messages';

export const merges = defineMessages({
  ja: {
    suggested: '重複の可能性が{{count}}件あります',
    review: '確認する',
    title: '同じ取引ですか？',
    message: 'まとめると1件になり、入力したカテゴリとメモを引き継ぎます。',
    sources: { manual: '手入力', receipt: 'レシート', statement: '明細' },
    accept: '1件にまとめる',
    dismiss: '別の取引です',
    needsConnection: 'オンラインに戻ると選べます。',
    merged: '1件にまとめました',
    dismissed: 'どちらも残しました',
    errors: { merge_not_suggested: '明細が変更されました。内容を確認してください。' },
  },
  en: {
    suggested: '{{count}} entries may be duplicates',
    suggested_one: '1 entry may be a duplicate',
    review: 'Review',
    title: 'Is this the same transaction?',
    message: 'Merging counts it once and keeps the category and memo that you entered.',
    sources: { manual: 'Typed', receipt: 'Receipt', statement: 'Statement' },
    accept: 'Merge',
    dismiss: 'Keep both',
    needsConnection: 'You can choose when you’re back online.',
    merged: 'Merged into one',
    dismissed: 'Kept both',
    errors: { merge_not_suggested: 'These transactions have changed. Please check them again.' },
  },
});
