import { defineTexts } from '../define-texts'

export const more = defineTexts({
  ja: {
    settings: '設定',
    about: 'このアプリについて',
    version: 'バージョン {{version}}',
    profile: {
      title: 'プロフィール',
      joined: '参加中です。抜けるときは、チェックを外してください。',
      company: '会社：{{name}}',
      group: 'グループ：{{name}}',
      saved: 'プロフィールを保存しました。ランキングには1時間以内に反映されます。',
    },
    permissions: { title: 'アプリの許可', detail: '通知、位置情報、カメラ', on: '許可済み' },
    recommend: {
      title: 'このアプリをすすめる',
      message: '{{official}}「{{name}}」を使っています。歩いたり血圧を記録したりすると、市内のお店で使えるポイントがたまります。App Store や Google Play で「{{name}}」と検索してみてください。',
      copied: '紹介文をコピーしました。メールなどに貼り付けてお使いください。',
    },
    deletion: {
      title: 'アカウントの削除',
      lost: '削除すると、ポイントはすべてなくなります。元には戻せません。',
      effectsTitle: '削除すると',
      effects: {
        phone: 'このスマートフォンの記録は、すぐに消去されます。',
        city: 'ランキングから外れ、イベントの申し込みは取り消されます。',
        records: '市が預かっている記録や写真は、30日以内に削除されます。',
        linkCodes: '発行済みの連携コードは期限まで使えますが、このアプリでは見られなくなります。',
      },
      moving: '機種変更の場合は、削除せずに引き継いでください。',
      submit: 'アカウントを削除する',
      confirmTitle: '本当に削除しますか？',
      confirmMessage_one: '残高の{{balance}}ポイントと、すべての記録がなくなります。元には戻せません。',
      confirmMessage_other: '残高の{{balance}}ポイントと、すべての記録がなくなります。元には戻せません。',
      confirm: '削除する',
    },
  },
  en: {
    settings: 'Settings',
    about: 'About this app',
    version: 'Version {{version}}',
    profile: {
      title: 'Profile',
      joined: 'You are a member of these. Untick one to leave it.',
      company: 'Company: {{name}}',
      group: 'Group: {{name}}',
      saved: 'Your profile has been saved. The rankings follow within an hour.',
    },
    permissions: { title: 'Permissions', detail: 'Notifications, location and camera', on: 'Allowed' },
    recommend: {
      title: 'Recommend this app',
      message: '{{official}}: {{name}}. I use it to earn points for local shops by walking and recording my blood pressure. Search for “{{name}}” on the App Store or Google Play.',
      copied: 'A message about the app has been copied. Paste it into an email or a chat.',
    },
    deletion: {
      title: 'Delete account',
      lost: 'All your points will be lost. This cannot be undone.',
      effectsTitle: 'What happens',
      effects: {
        phone: 'The records on this phone are erased at once.',
        city: 'You leave the rankings, and your event registrations are cancelled.',
        records: 'The records and photos that the city holds are removed within 30 days.',
        linkCodes: 'Open link codes work until they expire, but this app can no longer show them.',
      },
      moving: 'Changing phones? Move your account instead of deleting it.',
      submit: 'Delete my account',
      confirmTitle: 'Delete your account?',
      confirmMessage_one: 'Your balance of {{balance}} point and all your records will be lost. This cannot be undone.',
      confirmMessage_other: 'Your balance of {{balance}} points and all your records will be lost. This cannot be undone.',
      confirm: 'Delete',
    },
  },
})
