import type { Wording } from './problems'

/** The day these texts last changed. It is recorded with each resident's consent. */
export const TERMS_VERSION = '2027-01-07'

export interface LegalText {
  title: Wording
  sections: { title: Wording, paragraphs: Wording[] }[]
}

const TERMS: LegalText = {
  title: { ja: '利用規約', en: 'Terms of use' },
  sections: [
    {
      title: { ja: 'ご利用について', en: 'Using the app' },
      paragraphs: [{
        ja: 'このアプリは、市が住民の健康づくりのために提供します。市内にお住まいの方が、ご自身のスマートフォンで、1人1つ登録できます。1台のスマートフォンで使えるアカウントは1つです。利用は無料ですが、通信料はご負担ください。',
        en: 'The city provides this app to help its residents stay healthy. Each resident may have one account, on their own smartphone, and a phone holds one account. The app is free; you pay for your own mobile data.',
      }],
    },
    {
      title: { ja: 'ポイント', en: 'Points' },
      paragraphs: [{
        ja: '歩数のポイントは、1日が終わったあと（日本時間の0時）につきます。歩数はその後7日間まで送信でき、歩数や記録が変わるとポイントも変わります。',
        en: 'Step points are credited after the day ends, at midnight Japan time. Steps can be sent for 7 more days, and when steps or records change, so do their points.',
      }, {
        ja: '100ポイント単位で地域ポイントアプリに移し、1ポイント1円で使えます。市全体で1日に移せるポイントには上限があります。',
        en: 'You can move points to the local point app in hundreds, where 1 point is 1 yen. There is a limit to how many points the whole city can move in a day.',
      }, {
        ja: '同じスマートフォンで別のアカウントが受け取った分のポイントは、もう一度はつきません。',
        en: 'What one account was paid on a phone is not paid again to another account on that phone.',
      }],
    },
    {
      title: { ja: 'してはいけないこと', en: 'Misuse' },
      paragraphs: [{
        ja: 'ほかの人の歩数や、事実とちがう記録でポイントを受け取ってはいけません。人を傷つけるニックネームも使えません。誤りや不正があったとき、市はポイントの訂正、ニックネームの初期化、ランキングからの除外、ポイント交換の停止をすることがあります。',
        en: 'You must not earn points with someone else\'s steps or with untrue records, or use a nickname that hurts others. After a mistake or misuse, the city may correct your points, reset your nickname, leave you out of the rankings or stop your transfers.',
      }],
    },
    {
      title: { ja: '健康について', en: 'Your health' },
      paragraphs: [{
        ja: 'このアプリは、診断や治療の助言をしません。体調に合わせて無理なく歩き、気になることは医師にご相談ください。歩きながら画面を見るのはおやめください。',
        en: 'The app gives no diagnosis or medical advice. Walk at a pace that suits you, and ask a doctor about anything that worries you. Do not look at the screen while walking.',
      }],
    },
    {
      title: { ja: '機種変更と紛失', en: 'Changing or losing your phone' },
      paragraphs: [{
        ja: '機種変更の前に、今のスマートフォンで引き継ぎコードを発行してください。紛失や故障にそなえて、控えコードを紙に書いて保管してください。お名前や連絡先をお預かりしないため、スマートフォンも控えコードもないときは、記録とポイントを元に戻せません。',
        en: 'Issue a transfer code on your current phone before you change it, and keep a spare code on paper in case the phone is lost or broken. We hold no name or contact details, so without the phone or a spare code your records and points cannot be recovered.',
      }],
    },
    {
      title: { ja: '事業の変更と終了', en: 'Changes, and the end of the programme' },
      paragraphs: [{
        ja: '市は、ポイントのつき方やこの規約を変更したり、事業を休止・終了したりすることがあります。そのときは、アプリや市のホームページで前もってお知らせします。終了するときは、残っているポイントを移せる期限もお知らせします。',
        en: 'The city may change how points are earned, change these terms, or pause or end the programme. It will give notice beforehand in the app or on its website. If the programme ends, the notice will say until when you can move the points you have left.',
      }],
    },
  ],
}

const PRIVACY: LegalText = {
  title: { ja: '個人情報の取り扱い', en: 'Privacy notice' },
  sections: [
    {
      title: { ja: 'お預かりする情報', en: 'What the city keeps' },
      paragraphs: [{
        ja: 'ニックネーム、生まれた年、性別（任意）、参加している会社とグループ、1日ごとの歩数、入力した測定値と食事、健診の結果と写真、イベント・アンケート・コースの記録、ポイントの履歴、同意した規約の版、スマートフォンを見分ける番号です。登録と引き継ぎのときには、機種と画面の大きさも確認します。',
        en: 'Your nickname, birth year, sex if you give it, company and groups, daily steps, the readings and meals you enter, checkup results and photos, your events, survey answers and courses, your point history, the version of the terms you agreed to, and a number that identifies your phone. When you register or transfer, the phone\'s model and screen size are checked too.',
      }, {
        ja: 'ヘルスケア機能と歩数計から読み取るのは歩数だけです。アプリを閉じている間も読み取ることがあります。位置情報は、コースのチェックポイントを通ったときの位置だけを確認のために送り、市は保存しません。',
        en: 'Only steps are read from the health platform and the pedometer, at times while the app is closed. Your position is sent only as you pass a course\'s checkpoint, to confirm it, and the city does not store it.',
      }],
    },
    {
      title: { ja: '使いみち', en: 'How it is used' },
      paragraphs: [{
        ja: 'ポイントの計算、記録とランキングの表示、不正の防止、この事業の運営と、個人が分からない形の統計に使います。広告には使わず、販売もしません。',
        en: 'It is used to work out points, to show your records and the rankings, to prevent misuse, to run this programme, and for statistics that name nobody. It is never used for advertising or sold.',
      }],
    },
    {
      title: { ja: '見える範囲', en: 'Who sees it' },
      paragraphs: [{
        ja: 'ほかの利用者に見えるのは、ランキングのニックネームと歩数です。年代別・会社別・グループ別のランキングにも表示されます。',
        en: 'Other residents see your nickname and steps in the rankings, including those of your age group, company and groups.',
      }, {
        ja: '市の担当者は、会員番号、ニックネーム、生まれた年、登録日、1日ごとの歩数、ポイントの履歴と交換、健診の申請、イベントの参加、アンケートの回答を見ることができます。毎日の体重・血圧・体温と食事の記録は、担当者には見えません。',
        en: 'City officers can see your member number, nickname, birth year, date of registration, daily steps, point history and transfers, checkup claims, event attendance and survey answers. They cannot see the weights, blood pressures, temperatures and meals that you log.',
      }],
    },
    {
      title: { ja: '市の外に送られる情報', en: 'What goes outside the city' },
      paragraphs: [{
        ja: '地域ポイントアプリの運営者には、連携コードとポイント数を伝えます。アプリに不具合が起きたときは、エラーの内容、機種、利用者番号を不具合の調査サービス（Bugsnag）に送ることがあります。健康情報は含みません。コースの地図は、Apple または Google の地図で表示します。',
        en: 'The operator of the local point app is given link codes and their points. If the app fails, the error, the phone\'s model and your user number may be sent to Bugsnag, a fault-reporting service, without any health data. Course maps are drawn by Apple or Google.',
      }],
    },
  ],
}

const DELETION: LegalText = {
  title: { ja: 'アカウントの削除', en: 'Deleting your account' },
  sections: [
    {
      title: { ja: '削除のしかた', en: 'How to delete it' },
      paragraphs: [{
        ja: 'アプリの「その他」にある「アカウントの削除」から、いつでも削除できます。アプリを使えないときは、会員番号かニックネームを添えて、市の窓口にご依頼ください。',
        en: 'You can delete your account at any time with "Delete account", under More in the app. If you cannot use the app, ask the city\'s help desk, giving your member number or nickname.',
      }],
    },
    {
      title: { ja: '消えるものと、残るもの', en: 'What is erased, and what stays' },
      paragraphs: [{
        ja: '残っているポイントはなくなります。個人の記録と写真は30日以内に消去し、ポイントの履歴は、だれのものか分からない形で残します。',
        en: 'Any points left are lost. Personal records and photos are erased within 30 days, and the point history is kept with no link to you.',
      }, {
        ja: 'ポイントの二重払いを防ぐため、スマートフォンを見分ける番号と、そのスマートフォンでポイントを受け取り済みの日付・健診の年度・イベント・アンケート・コースは残します。これには、ニックネームも健康の記録も含まれません。機種変更で使わなくなったスマートフォンについても同じです。',
        en: 'So that nothing is paid twice, the city keeps the number that identifies your phone, with the days, checkup years, events, surveys and courses already paid on it. This holds no nickname and no health records. The same is kept for a phone that your account has moved from.',
      }],
    },
  ],
}

/** The app shows these, and the service publishes each at the path of its key, for the stores. */
export const LEGAL_TEXTS = { 'terms': TERMS, 'privacy': PRIVACY, 'delete-account': DELETION }
