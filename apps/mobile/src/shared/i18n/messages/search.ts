import { defineMessages } from '../define-messages';

export const search = defineMessages({
  ja: {
    title: '検索',
    placeholder: 'お店・メモ・金額',
    promptTitle: 'すべての入出金から探せます',
    promptMessage: 'ひらがな・カタカナ、全角・半角のどれで入力しても見つかります。',
    resultCount: '{{count}}件',
    noResults: '見つかりませんでした',
    noResultsMessage: '言葉を短くするか、絞り込みを変えてみてください。',
  },
  en: {
    title: 'Search',
    placeholder: 'Payee, memo or amount',
    promptTitle: 'Search all your transactions',
    promptMessage: 'Hiragana, katakana, full-width and half-width text all match.',
    resultCount: '{{count}} results',
    resultCount_one: '1 result',
    noResults: 'Nothing found',
    noResultsMessage: 'Try a shorter word or other filters.',
  },
});
