import { defineTexts } from '../define-texts'

export const redemptions = defineTexts({
  ja: { title: 'ポイント交換' },
  en: { title: 'Redemptions' },
})
