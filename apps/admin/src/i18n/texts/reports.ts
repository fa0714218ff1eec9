import { defineTexts } from '../define-texts'

export const reports = defineTexts({
  ja: { title: '出力と出力履歴' },
  en: { title: 'Exports' },
})
