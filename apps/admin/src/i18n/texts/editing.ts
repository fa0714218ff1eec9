import { defineTexts } from '../define-texts'

export const editing = defineTexts({
  ja: {
    title: 'ほかの職員が保存した変更',
    kept: 'あなたが入力した内容は、そのまま残っています。',
    removed: '（削除）',
    taken: '入力欄に反映済みです。',
    replaced: 'このまま保存すると、あなたの入力に置き換わります。',
  },
  en: {
    title: 'What your colleague saved',
    kept: 'What you typed is still in the form.',
    removed: '(removed)',
    taken: 'The form now has this.',
    replaced: 'If you save as it is, yours replaces this.',
  },
})
