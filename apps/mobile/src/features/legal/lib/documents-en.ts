import type { LegalDocuments } from './legal-document';

export const documentsEn: LegalDocuments = {
  terms: {
    title: 'Terms of use',
    summary:
      'Tsuzuri is a household ledger that gathers your accounts and cards in one place. It is run by an operator that is separate from the partner bank.',
    sections: [
      {
        heading: 'Your account',
        body: 'Sign up with an e-mail address that you can read, and keep your password to yourself. A forgotten password can be reset only after the address has been verified.',
      },
      {
        heading: 'Free and Premium plans',
        body: 'The free plan includes 10 linked institutions, one group and one year of history. Premium is bought, renewed and cancelled under the rules of your app store. When Premium ends, history older than a year is hidden, not deleted.',
      },
      {
        heading: 'What the app shows',
        body: 'Balances, categories, receipt readings and budget suggestions are produced automatically and can be late or wrong. Your institution holds the official record. Tsuzuri gives no investment or tax advice.',
      },
      {
        heading: 'What is not allowed',
        body: 'Do not link someone else’s account without permission, attempt unauthorized access, disrupt the service or use it to break the law. The operator may suspend an account that does.',
      },
      {
        heading: 'Interruptions and liability',
        body: 'The service may pause for maintenance or because of a fault. If you suffer a loss for which the operator is responsible, the operator will compensate you as the law provides.',
      },
      {
        heading: 'Leaving',
        body: 'You can delete your account in Settings at any time. Deleted data cannot be restored. Deleting it does not cancel a subscription, so cancel that in your app store.',
      },
      {
        heading: 'Changes and governing law',
        body: 'We will tell you in advance what changes and when. These terms are governed by the laws of Japan.',
      },
    ],
  },
  aggregation: {
    title: 'Account linking terms',
    summary:
      'Linking lets Tsuzuri fetch balances and transactions on your behalf. Tsuzuri never makes a transfer or a payment.',
    sections: [
      {
        heading: 'What we keep',
        body: 'We keep only the login ID and password needed to view your statements. We never ask for a transfer PIN, a random number table, a one-time password or a card number.',
      },
      {
        heading: 'How we keep it',
        body: 'Your login is encrypted on our server and used only to fetch balances and transactions. It is not stored on your phone, and support staff cannot see it.',
      },
      {
        heading: 'When we fetch',
        body: 'We fetch when you link, when you refresh and on a schedule. If a login fails, we stop until you relink so that your account is not locked. Nothing can be fetched while an institution is under maintenance.',
      },
      {
        heading: 'Which accounts you may link',
        body: 'Link only your own accounts, or those whose holder has given you permission. Check each institution’s own terms as well.',
      },
      {
        heading: 'Unlinking',
        body: 'You can unlink at any time, which deletes the login at once. You choose whether to keep or delete the transactions already fetched.',
      },
    ],
  },
  'bank-data': {
    title: 'Partner bank sharing',
    summary:
      'We give the partner bank a broad profile so that its offers suit you. It never receives your transactions or balances.',
    sections: [
      {
        heading: 'What is shared',
        body: 'An ID issued for this purpose only, your age band, your household size, a band for your total assets, and the kinds of institution you have linked, such as bank or card.',
      },
      {
        heading: 'What is not shared',
        body: 'Your e-mail address, transactions, exact balances, the names of your institutions and your logins.',
      },
      {
        heading: 'Why it is shared',
        body: 'The partner bank uses it to choose who sees each product or campaign. These offers appear inside Tsuzuri.',
      },
      {
        heading: 'Withdrawing consent',
        body: 'You can withdraw in Settings at any time. We then stop sharing and show only the offers meant for everyone. Your ledger works as before.',
      },
    ],
  },
  privacy: {
    title: 'Privacy policy',
    summary: 'What Tsuzuri collects, how it is used and what you can do about it.',
    sections: [
      {
        heading: 'What we collect',
        body: 'Your e-mail address, your consents, your age band and household size if you give them, balances and transactions, what you enter or import, your subscription status, a device identifier for notifications, and your messages to support. Receipt photos are read and then discarded.',
      },
      {
        heading: 'How we use it',
        body: 'To build your ledger, notify you, answer your questions and prevent abuse. Budget suggestions use the median spending of at least 10 people with the same age band and household size, which identifies no one.',
      },
      {
        heading: 'Who else receives it',
        body: 'No one, except the partner bank to the extent that you have agreed, and where the law requires it.',
      },
      {
        heading: 'What stays on your phone',
        body: 'A copy of your ledger is kept so that the app works offline. Signing out erases it. Unsent entries stay until you sign in again and they are uploaded.',
      },
      {
        heading: 'Export and deletion',
        body: 'You can export all of your records in Settings at any time. When you delete your account, your institution logins are deleted at once and every other record within 30 days.',
      },
      {
        heading: 'Contact',
        body: 'To see or correct your personal data, or to stop its use, contact support from Settings.',
      },
    ],
  },
};
