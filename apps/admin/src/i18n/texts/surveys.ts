import { defineTexts } from '../define-texts'

export const surveys = defineTexts({
  ja: { title: 'アンケート' },
  en: { title: 'Surveys' },
})
