import { defineMessages } from '../define-messages';

export const appLock = defineMessages({
  ja: {
    title: 'アプリロック',
    description: '開くときに生体認証かパスコードを求めます',
    unavailable: '端末の設定で、パスコードか生体認証を登録してください。',
    prompt: 'つづりのロックを解除',
    confirmationPrompt: 'アプリロックの設定を変更',
    locked: 'ロックされています',
    unlock: 'ロックを解除する',
  },
  en: {
    title: 'App lock',
    description: 'Ask for biometrics or your passcode on opening',
    unavailable: 'Set up a passcode or biometrics in your phone’s settings first.',
    prompt: 'Unlock Tsuzuri',
    confirmationPrompt: 'Change the app lock setting',
    locked: 'Tsuzuri is locked',
    unlock: 'Unlock',
  },
});
