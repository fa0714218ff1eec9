import { defineTexts } from '../define-texts'

export const help = defineTexts({
  ja: {
    earning: {
      title: 'ポイントのため方',
      steps: { title: '歩く', detail: '1日{{goal}}歩で1ポイント、そのあと{{further}}歩ごとに1ポイント（1日{{most}}ポイントまで）。夜0時のあとにつきます。{{days}}日に1度はアプリを開いてください。' },
      vital: { title: '血圧・体重・体温を記録する', detail: 'どれか1つを記録すると、1日{{vital}}ポイント。' },
      meal: { title: '食事を記録する', detail: '朝・昼・夕の3食がそろうと、1日{{meal}}ポイント。' },
      checkup: { title: '健診を受ける', detail: '結果を登録し、市が承認すると{{checkup}}ポイント（年度に1回）。' },
      items: { title: 'イベント・アンケート・コース', detail: 'それぞれに表示されているポイントが、1回ずつつきます。' },
      spending: { title: 'ポイントを使う', detail: '{{unit}}ポイント単位で地域ポイントアプリに移すと、市内のお店で1ポイント1円として使えます。' },
    },
    contact: {
      title: 'お問い合わせ',
      desk: '市の窓口',
      advice: 'ご不明な点は、{{desk}}にお問い合わせください。そのとき、会員番号をお伝えください。',
      memberNumber: '会員番号',
      call: '電話をかける',
      page: '市のページを開く',
    },
  },
  en: {
    earning: {
      title: 'How to earn',
      steps: { title: 'Walk', detail: '1 point at {{goal}} steps in a day, and 1 for each further {{further}}, up to {{most}} a day. They arrive after midnight. Open the app at least every {{days}} days.' },
      vital: { title: 'Log blood pressure, weight or temperature', detail: '{{vital}} point a day for any of them.' },
      meal: { title: 'Log your meals', detail: '{{meal}} point a day for breakfast, lunch and dinner together.' },
      checkup: { title: 'Have a checkup', detail: '{{checkup}} points when the city approves your results, once a fiscal year.' },
      items: { title: 'Events, surveys and courses', detail: 'Each pays the points shown on it, once.' },
      spending: { title: 'Spend your points', detail: 'Move them to the local point app, {{unit}} at a time, and spend them in the city\'s shops at 1 yen each.' },
    },
    contact: {
      title: 'Contact',
      desk: 'the city\'s help desk',
      advice: 'If you have a question, ask {{desk}} and give your member number.',
      memberNumber: 'Member number',
      call: 'Call',
      page: 'Open the city\'s page',
    },
  },
})
