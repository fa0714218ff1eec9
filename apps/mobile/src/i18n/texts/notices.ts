import { defineTexts } from '../define-texts'

export const notices = defineTexts({
  ja: {
    fromCity: '市からのお知らせ',
    eventCancelled: '{{day}}の「{{title}}」は中止です',
    awarded_one: '{{points}}ポイントがつきました。',
    awarded_other: '{{points}}ポイントがつきました。',
    paidOnPhone: 'このスマートフォンでは、別のアカウントがすでにこのポイントを受け取っているため、今回はつきません。',
  },
  en: {
    fromCity: 'From the city',
    eventCancelled: '“{{title}}” on {{day}} is cancelled',
    awarded_one: 'You earned {{points}} point.',
    awarded_other: 'You earned {{points}} points.',
    paidOnPhone: 'Another account on this phone has already received these points, so they are not paid again.',
  },
})
