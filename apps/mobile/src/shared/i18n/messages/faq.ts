import { defineMessages } from '../define-messages';

export const faq = defineMessages({
  ja: {
    title: 'よくある質問',
    search: 'キーワードで探す',
    noMatch: '一致する質問がありません',
    noMatchHint: '別の言葉でもお試しください。',
    contact: 'サポートに問い合わせる',
    sections: {
      accounts: {
        title: '口座の連携',
        entries: {
          credentials: {
            question: '振込もできてしまいますか？',
            answer:
              'できません。お預かりするのは明細の取得に必要なログインIDとパスワードだけで、暗号化して保管します。振込用の暗証番号、乱数表、ワンタイムパスワード、カード番号はお聞きしません。',
          },
          loginError: {
            question: '「ログインエラー」と表示されます',
            answer:
              '金融機関のパスワードが変わった可能性があります。口座がロックされないよう更新を止めていますので、「口座」タブの「再連携」から入力し直してください。',
          },
          unsupported: {
            question: '連携できない金融機関があります',
            answer:
              '金融機関のサイトでダウンロードしたCSVの明細を取り込むか、手入力の口座として追加できます。同じ明細を2回取り込んでも重複しません。',
          },
        },
      },
      ledger: {
        title: '家計簿',
        entries: {
          cardPayment: {
            question: 'カード払いは重複しませんか？',
            answer:
              '重複しません。カードの利用明細が家計簿にあれば、銀行からの引き落としは振替になり、支出には含まれません。ATMでの引き出しは財布への、家計簿にある電子マネーへのチャージはその口座への振替になります。',
          },
          category: {
            question: 'カテゴリが間違っています',
            answer:
              '明細を開いてカテゴリを変更してください。つづりがそのお店を覚え、次からは同じカテゴリに分類します。',
          },
          monthStart: {
            question: '給料日から1か月を始められますか？',
            answer:
              '設定で月の開始日を変えられます。開始日が土日や祝日のときに、前後の平日へずらすこともできます。',
          },
          offline: {
            question: '電波がなくても記録できますか？',
            answer:
              'できます。記録は「送信待ち」として端末に保存され、つながると自動で送信されます。',
          },
        },
      },
      premium: {
        title: 'プレミアム',
        entries: {
          cancel: {
            question: '解約するには？',
            answer:
              'App StoreまたはGoogle Playの定期購入の設定から解約できます。アプリやアカウントを削除しても解約されませんのでご注意ください。',
          },
          downgrade: {
            question: '解約するとデータは消えますか？',
            answer:
              '消えません。1年より前の記録は非表示になり、10件を超える連携と2つめ以降のグループは停止しますが、再開すれば元に戻ります。',
          },
        },
      },
      privacy: {
        title: 'アカウントとデータ',
        entries: {
          partner: {
            question: '提携銀行には何が伝わりますか？',
            answer:
              '仮名のIDと、年代、世帯人数、資産の範囲、連携している金融機関の種類だけです。メールアドレスや明細は伝わりません。提供は設定からいつでも停止できます。',
          },
          password: {
            question: 'パスワードを忘れました',
            answer:
              '「パスワードをお忘れですか？」から、メールで届く確認コードで再設定できます。メールアドレスが未確認のときは、ログアウトする前に設定で確認を済ませてください。',
          },
          newPhone: {
            question: '機種変更するときは？',
            answer:
              '新しい端末で、同じメールアドレスでログインしてください。その前に、古い端末に「送信待ち」の記録が残っていないことをご確認ください。',
          },
          export: {
            question: '書き出しや削除はできますか？',
            answer:
              '設定から、明細をCSVで、すべての記録をJSONで書き出せます。アカウントを削除すると、連携のログイン情報はすぐに、ほかの記録は30日以内に消去されます。',
          },
        },
      },
    },
  },
  en: {
    title: 'FAQ',
    search: 'Search the FAQ',
    noMatch: 'No matching question',
    noMatchHint: 'Try other words, or write to us.',
    contact: 'Contact support',
    sections: {
      accounts: {
        title: 'Linking accounts',
        entries: {
          credentials: {
            question: 'Can Tsuzuri move my money?',
            answer:
              'No. We keep only the login ID and password needed to read your statements, and store them encrypted. We never ask for a transfer PIN, random number table, one-time password or card number.',
          },
          loginError: {
            question: 'Why do I see a login error?',
            answer:
              'Your password at the institution may have changed. We stop updating so that your account isn’t locked. Choose Relink on the Accounts tab and enter it again.',
          },
          unsupported: {
            question: 'What if my institution can’t be linked?',
            answer:
              'Import a CSV statement from its website, or add a manual account. Importing the same statement twice adds no duplicates.',
          },
        },
      },
      ledger: {
        title: 'Your ledger',
        entries: {
          cardPayment: {
            question: 'Is my card bill counted twice?',
            answer:
              'No. When the card’s purchases are in your ledger, the bank’s payment is a transfer, not spending. So are ATM withdrawals to your wallet, and top-ups of e-money that is in your ledger.',
          },
          category: {
            question: 'How do I fix a wrong category?',
            answer:
              'Open the transaction and change its category. Tsuzuri remembers the store and uses your choice from then on.',
          },
          monthStart: {
            question: 'Can my month start on payday?',
            answer:
              'Yes. Change the start day in Settings. It can also shift to a nearby business day when it falls on a weekend or holiday.',
          },
          offline: {
            question: 'Can I add entries offline?',
            answer: 'Yes. They’re saved on your phone as Pending and sent when you’re back online.',
          },
        },
      },
      premium: {
        title: 'Premium',
        entries: {
          cancel: {
            question: 'How do I cancel?',
            answer:
              'Cancel in your App Store or Google Play subscription settings. Deleting the app or your account doesn’t cancel it.',
          },
          downgrade: {
            question: 'Do I lose data if I cancel?',
            answer:
              'No. Records older than a year are hidden, and links beyond 10 and groups beyond 1 are paused. Everything returns when you resume.',
          },
        },
      },
      privacy: {
        title: 'Account and data',
        entries: {
          partner: {
            question: 'What does the partner bank receive?',
            answer:
              'Only a pseudonymous ID with your age band, household size, asset range and the kinds of institution you link. It never gets your e-mail address or transactions. You can stop this in Settings.',
          },
          password: {
            question: 'What if I forget my password?',
            answer:
              'Choose “Forgot your password?” and we’ll e-mail you a code. If your address isn’t verified yet, verify it in Settings before you sign out.',
          },
          newPhone: {
            question: 'How do I move to a new phone?',
            answer:
              'Sign in on the new phone with the same e-mail address. First check that the old phone shows no Pending entries.',
          },
          export: {
            question: 'Can I export or delete my data?',
            answer:
              'In Settings, export your transactions as CSV or all your records as JSON. If you delete your account, institution logins are erased at once and everything else within 30 days.',
          },
        },
      },
    },
  },
});
