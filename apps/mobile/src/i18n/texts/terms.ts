import { defineTexts } from '../define-texts'

export const terms = defineTexts({
  ja: {
    title: '利用規約と個人情報',
    sections: {
      use: {
        title: 'ご利用について',
        body: 'このアプリは、市が住民の健康づくりのために提供します。市内にお住まいの方が、ご自身のスマートフォンで、1人1つ登録できます。利用は無料ですが、通信料はご負担ください。',
      },
      points: {
        title: 'ポイント',
        body: '歩数のポイントは、1日が終わったあと（日本時間の0時）につきます。歩数はその後7日間まで送信でき、歩数や記録が変わるとポイントも変わります。\n100ポイント単位で地域ポイントアプリに移し、1ポイント1円で使えます。ほかの人の歩数や、事実とちがう記録でポイントを受け取ってはいけません。',
      },
      medical: {
        title: '健康について',
        body: 'このアプリは、診断や治療の助言をしません。体調に合わせて無理なく歩き、気になることは医師にご相談ください。歩きながら画面を見るのはおやめください。',
      },
      phones: {
        title: '機種変更と紛失',
        body: '機種変更の前に、今のスマートフォンで引き継ぎコードを発行してください。お名前や連絡先をお預かりしないため、スマートフォンをなくしたり、アプリを削除したりすると、記録とポイントは元に戻せません。',
      },
      collected: {
        title: 'お預かりする情報',
        body: 'ニックネーム、生まれた年、性別（任意）、参加している会社とグループ、1日ごとの歩数、入力した測定値と食事、健診の結果と写真、イベント・アンケート・コースの記録、ポイントの履歴、端末を見分ける番号です。登録と引き継ぎのときには、機種と画面の大きさも確認します。\nヘルスケア機能から読み取るのは歩数だけです。位置情報は、コースのチェックポイントを通ったときの位置だけを確認のために送り、市は保存しません。',
      },
      purpose: {
        title: '使いみちと、見える範囲',
        body: 'ポイントの計算、記録とランキングの表示、この事業の運営に使います。広告には使わず、販売もしません。\nほかの利用者に見えるのは、ランキングのニックネームと歩数です。年代別・会社別・グループ別のランキングにも表示されます。市の担当者は、健診の申請、イベントの参加、アンケートの回答、ポイントの残高と交換を確認します。',
      },
      others: {
        title: '市の外に送られる情報',
        body: '地域ポイントアプリの運営者には、連携コードとポイント数を伝えます。アプリに不具合が起きたときは、エラーの内容、機種、利用者番号を不具合の調査サービス（Bugsnag）に送ることがあります。健康情報は含みません。コースの地図は、Apple または Google の地図で表示します。',
      },
      leaving: {
        title: '退会',
        body: '「その他」からいつでも退会できます。残っているポイントはなくなります。個人の記録は30日以内に消去し、ポイントの履歴は、だれのものか分からない形で残します。ご不明な点は、市の窓口にお問い合わせください。',
      },
    },
  },
  en: {
    title: 'Terms and privacy',
    sections: {
      use: {
        title: 'Using the app',
        body: 'The city provides this app to help its residents stay healthy. Each resident may have one account, on their own smartphone. The app is free; you pay for your own mobile data.',
      },
      points: {
        title: 'Points',
        body: 'Step points are credited after the day ends, at midnight Japan time. Steps can be sent for 7 more days, and when steps or records change, so do their points.\nYou can move points to the local point app in hundreds, where 1 point is 1 yen. You must not earn points with someone else\'s steps or with untrue records.',
      },
      medical: {
        title: 'Your health',
        body: 'The app gives no diagnosis or medical advice. Walk at a pace that suits you, and ask a doctor about anything that worries you. Do not look at the screen while walking.',
      },
      phones: {
        title: 'Changing or losing your phone',
        body: 'Issue a transfer code on your current phone before you change it. We hold no name or contact details, so if you lose the phone or delete the app, your records and points cannot be recovered.',
      },
      collected: {
        title: 'What the city keeps',
        body: 'Your nickname, birth year, sex if you give it, company and groups, daily steps, the readings and meals you enter, checkup results and photos, your events, survey answers and courses, your point history, and a number that identifies this installation. When you register or transfer, the phone\'s model and screen size are checked too.\nOnly steps are read from the health platform. Your position is sent only as you pass a course\'s checkpoint, to confirm it, and the city does not store it.',
      },
      purpose: {
        title: 'How it is used, and who sees it',
        body: 'It is used to work out points, to show your records and the rankings, and to run this programme. It is never used for advertising or sold.\nOther residents see your nickname and steps in the rankings, including those of your age group, company and groups. City officers see checkup claims, event attendance, survey answers, point balances and transfers.',
      },
      others: {
        title: 'What goes outside the city',
        body: 'The operator of the local point app is given link codes and their points. If the app fails, the error, the phone\'s model and your user number may be sent to Bugsnag, a fault-reporting service, without any health data. Course maps are drawn by Apple or Google.',
      },
      leaving: {
        title: 'Leaving',
        body: 'You can delete your account under More at any time. Any points left are lost. Personal records are erased within 30 days, and the point history is kept with no link to you. If you have questions, please ask the city\'s help desk.',
      },
    },
  },
})
