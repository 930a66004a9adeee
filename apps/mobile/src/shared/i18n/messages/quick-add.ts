import { defineMessages } from '../define-messages';

export const quickAdd = defineMessages({
  ja: {
    scanReceipt: 'レシートを読み取る',
    details: 'お店・メモ',
    allCategories: 'すべて',
    toAccountRequired: '振替先の口座を選んでください。',
    needsSecondAccount: '振替には口座が2つ必要です。',
    addAccount: '口座を追加',
    keys: { '÷': 'わる', '×': 'かける', '−': 'ひく', '+': 'たす', backspace: '1文字消す' },
  },
  en: {
    scanReceipt: 'Scan a receipt',
    details: 'Note',
    allCategories: 'All',
    toAccountRequired: 'Choose the account that receives the money.',
    needsSecondAccount: 'A transfer needs two accounts.',
    addAccount: 'Add one',
    keys: { '÷': 'Divide', '×': 'Multiply', '−': 'Subtract', '+': 'Add', backspace: 'Backspace' },
  },
});
