import { defineMessages } from '../define-messages';

export const home = defineMessages({
  ja: {
    menu: 'メニュー',
    emptyTitle: 'お金の流れを、ひとつに',
    emptyMessage: '銀行やカードをつなぐと、\n入出金が自動で家計簿になります。',
    emptyImportMessage: '銀行やカードの明細を取り込むと、\nそのまま家計簿になります。',
    linkFirstAccount: '最初の口座を連携する',
    addExpense: '支出を記録する',
    latest: '最近の入出金',
    noTransactions: 'まだ入出金はありません',
    refused: '保存できなかった記録が{{count}}件あります',
    review: '確認する',
  },
  en: {
    menu: 'Menu',
    emptyTitle: 'All your money, in one place',
    emptyMessage: 'Link your banks and cards,\nand your ledger writes itself.',
    emptyImportMessage: 'Import your statements,\nand your ledger writes itself.',
    linkFirstAccount: 'Link your first account',
    addExpense: 'Add an expense',
    latest: 'Latest transactions',
    noTransactions: 'No transactions yet',
    refused: '{{count}} changes couldn’t be saved',
    refused_one: '1 change couldn’t be saved',
    review: 'Review',
  },
});
