import { defineTexts } from '../define-texts'

export const checkups = defineTexts({
  ja: { title: '健診の承認' },
  en: { title: 'Checkups' },
})
