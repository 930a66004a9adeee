import { defineMessages } from '../define-messages';

export const appLock = defineMessages({
  ja: {
    title: 'アプリロック',
    description: '生体認証かパスコードで開きます',
    unavailable: '端末の設定で、パスコードか生体認証を登録してください。',
    prompt: 'つづりのロックを解除',
    confirmationPrompt: 'アプリロックの設定を変更',
    locked: 'ロックされています',
    lockedHint: '生体認証かパスコードで解除します。',
    unlock: 'ロックを解除する',
  },
  en: {
    title: 'App lock',
    description: 'Open with biometrics or a passcode',
    unavailable: 'Set up a passcode or biometrics in your phone’s settings first.',
    prompt: 'Unlock Tsuzuri',
    confirmationPrompt: 'Change the app lock setting',
    locked: 'Tsuzuri is locked',
    lockedHint: 'Use biometrics or your phone’s passcode.',
    unlock: 'Unlock',
  },
});
