import { defineMessages } from '../define-messages';

export const search = defineMessages({
  ja: {
    title: '検索',
    placeholder: 'お店・メモ・金額',
    promptTitle: '入出金を探す',
    promptMessage: 'ひらがなでも半角でも見つかります。',
    frequentPayees: 'よく使うお店',
    resultCount: '{{count}}件',
    noResults: '見つかりませんでした',
    noResultsMessage: '言葉や絞り込みを変えてみてください。',
  },
  en: {
    title: 'Search',
    placeholder: 'Payee, memo or amount',
    promptTitle: 'Search all your transactions',
    promptMessage: 'Hiragana, katakana, full-width and half-width text all match.',
    frequentPayees: 'Frequent payees',
    resultCount: '{{count}} results',
    resultCount_one: '1 result',
    noResults: 'Nothing found',
    noResultsMessage: 'Try a shorter word or other filters.',
  },
});
