import { defineTexts } from '../define-texts'

export const gate = defineTexts({
  ja: {
    title: 'タブレットでは\nご利用いただけません',
    why: '健康ポイントは、持ち歩くスマートフォンで歩数を数えます。タブレットやパソコンでは歩数を正しく数えられないため、対応していません。',
    usePhone: 'スマートフォンにこのアプリを入れて、ご利用ください。',
    safe: { title: 'ポイントはなくなりません', message: 'すでに登録している方のポイントと記録は、そのまま残っています。' },
    onPhone: {
      title: 'スマートフォンなのに表示されたら',
      advice: '折りたたみ式の機種は、閉じてください。モニターやテレビにつないでいるときは、外してください。',
    },
    checkAgain: 'もう一度確認する',
    stillBlocked: '確認しましたが、この端末ではご利用いただけません。',
    help: {
      title: 'お問い合わせのとき',
      advice: '市の窓口に、次の内容をお伝えください。',
      model: '機種',
      unknownModel: '不明',
      code: '確認コード',
      version: 'アプリのバージョン',
    },
  },
  en: {
    title: 'Tablets are not supported',
    why: 'Health Points counts steps with the phone that you carry. A tablet or computer cannot count them properly.',
    usePhone: 'Please install this app on a smartphone.',
    safe: { title: 'Your points are safe', message: 'If you already have an account, its points and records are unchanged.' },
    onPhone: {
      title: 'Seeing this on a phone?',
      advice: 'If it is a foldable, fold it. If it is connected to a monitor or TV, unplug it.',
    },
    checkAgain: 'Check again',
    stillBlocked: 'We checked again, and this device is still not supported.',
    help: {
      title: 'If you contact us',
      advice: 'Please give the city\'s help desk these details.',
      model: 'Model',
      unknownModel: 'Unknown',
      code: 'Reason code',
      version: 'App version',
    },
  },
})
