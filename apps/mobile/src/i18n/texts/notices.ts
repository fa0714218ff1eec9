import { defineTexts } from '../define-texts'

export const notices = defineTexts({
  ja: {
    fromCity: '市からのお知らせ',
    eventCancelled: '{{day}}の「{{title}}」は中止です',
    paidOnPhone: 'このスマートフォンでは、別のアカウントがすでにこのポイントを受け取っているため、今回はつきません。',
  },
  en: {
    fromCity: 'From the city',
    eventCancelled: '“{{title}}” on {{day}} is cancelled',
    paidOnPhone: 'Another account on this phone has already received these points, so they are not paid again.',
  },
})
