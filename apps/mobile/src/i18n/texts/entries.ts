import { defineTexts } from '../define-texts'

export const entries = defineTexts({
  ja: {
    entry: {
      steps: '歩数',
      breakfast: '朝食',
      lunch: '昼食',
      dinner: '夕食',
      note: '食事のメモ',
      noteErased: 'メモを消去',
      stepCount: '{{steps}}歩',
      eaten: '食べた',
      notEaten: '食べていない',
      withNote: '{{meal}}・メモ「{{note}}」',
      deletion: '{{values}}（削除）',
    },
    refused: { title: '送信できなかった記録があります', dismiss: '確認しました' },
  },
  en: {
    entry: {
      steps: 'Steps',
      breakfast: 'Breakfast',
      lunch: 'Lunch',
      dinner: 'Dinner',
      note: 'Note on meals',
      noteErased: 'Note erased',
      stepCount: '{{steps}} steps',
      eaten: 'Eaten',
      notEaten: 'Not eaten',
      withNote: '{{meal}}, note “{{note}}”',
      deletion: '{{values}} (to be deleted)',
    },
    refused: { title: 'An entry could not be sent', dismiss: 'I have seen this' },
  },
})
