import { defineTexts } from '../define-texts'

export const teams = defineTexts({
  ja: { title: '企業・グループ' },
  en: { title: 'Companies and groups' },
})
