import { defineTexts } from '../define-texts'

export const courses = defineTexts({
  ja: { title: 'コース' },
  en: { title: 'Courses' },
})
