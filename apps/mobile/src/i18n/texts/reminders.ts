import { defineTexts } from '../define-texts'

export const reminders = defineTexts({
  ja: {
    title: '通知の設定',
    daily: '毎日のお知らせ',
    dailyDetail: '毎日 {{time}} に、記録の時間をお知らせします。',
    time: 'お知らせの時刻',
    timeHint: '朝7時30分なら 730、夜7時なら 1900',
    saveTime: '時刻を保存する',
    timeSaved: '時刻を保存しました。',
    beforeExpiry: '送信忘れのお知らせ',
    beforeExpiryDetail: '歩数は7日を過ぎるとポイントになりません。送信されていないときは、その前にお知らせします。',
    noValues: '血圧や体重などの数値は、通知には出ません。',
    inBrowser: 'ブラウザ版では通知は届きません。',
    text: {
      daily: '今日の記録はお済みですか？ アプリを開くと、歩数も送信されます。',
      beforeExpiry: 'しばらく歩数が送信されていません。ポイントの期限が近いため、明日までに電波のよい場所でアプリを開いてください。',
    },
  },
  en: {
    title: 'Reminders',
    daily: 'Daily reminder',
    dailyDetail: 'Reminds you to record, every day at {{time}}.',
    time: 'Time of the reminder',
    timeHint: 'Type 730 for 7:30, or 1900 for 19:00',
    saveTime: 'Save the time',
    timeSaved: 'The time has been saved.',
    beforeExpiry: 'Unsent steps',
    beforeExpiryDetail: 'Steps stop earning points after 7 days. If yours have not been sent, you are told before then.',
    noValues: 'Readings such as blood pressure and weight never appear in a notification.',
    inBrowser: 'The browser version sends no notifications.',
    text: {
      daily: 'Have you made today\'s entries? Opening the app also sends your steps.',
      beforeExpiry: 'Your steps have not been sent for a while and will soon stop earning. Please open the app by tomorrow, where you have a signal.',
    },
  },
})
