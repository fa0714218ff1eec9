import { defineTexts } from '../define-texts'

export const notice = defineTexts({
  ja: {
    title: 'お知らせ',
    description: '台風やメンテナンスなどのお知らせを1件、アプリのホームに表示します。届くのは、参加者が次にアプリを開いて通信したときです。',
    up: '{{day}} まで掲載中です。',
    down: '掲載中のお知らせはありません。',
    text: '本文',
    textHelp: '{{max}}文字まで。短いほど読まれます。',
    endsOn: '掲載の最終日',
    endsOnHelp: 'この日の23:59（日本時間）まで表示します。',
    publish: '掲載する',
    takeDown: '掲載をやめる',
    takeDownTitle: 'お知らせの掲載をやめますか？',
    takeDownBody: '本文は消え、アプリには次に通信したときから表示されなくなります。',
  },
  en: {
    title: 'Notice',
    description: 'One notice, such as of a typhoon or maintenance, is shown on the app’s Home. It arrives when a resident next opens the app with a connection.',
    up: 'The notice is shown through {{day}}.',
    down: 'No notice is being shown.',
    text: 'Text',
    textHelp: 'Up to {{max}} characters. A short one is more likely to be read.',
    endsOn: 'Last day',
    endsOnHelp: 'It is shown until 23:59 that day, Japan time.',
    publish: 'Publish',
    takeDown: 'Take it down',
    takeDownTitle: 'Take the notice down?',
    takeDownBody: 'Its text is erased, and it leaves each phone the next time that phone connects.',
  },
})
