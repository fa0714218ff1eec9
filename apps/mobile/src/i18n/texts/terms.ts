import { defineTexts } from '../define-texts'

export const terms = defineTexts({
  ja: { title: '利用規約と個人情報', version: '{{version}} 版' },
  en: { title: 'Terms and privacy', version: 'Version of {{version}}' },
})
