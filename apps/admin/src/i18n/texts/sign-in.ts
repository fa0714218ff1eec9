import { defineTexts } from '../define-texts'

export const signIn = defineTexts({
  ja: {
    title: 'ログイン',
    name: '職員名',
    password: 'パスワード',
    submit: 'ログイン',
    help: 'パスワードが分からないときは、システム管理者に再発行を依頼してください。',
    signOut: 'ログアウト',
    expired: 'ログインの有効期限が切れました',
    expiredHelp: 'もう一度ログインすると、入力中の内容のまま続けられます。',
  },
  en: {
    title: 'Sign in',
    name: 'Officer name',
    password: 'Password',
    submit: 'Sign in',
    help: 'If you have lost your password, ask your system administrator for a new one.',
    signOut: 'Sign out',
    expired: 'Your sign-in has expired',
    expiredHelp: 'Sign in again to carry on. What you typed is still there.',
  },
})
