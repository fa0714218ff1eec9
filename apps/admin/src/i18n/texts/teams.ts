import { defineTexts } from '../define-texts'

export const teams = defineTexts({
  ja: {
    title: '会社・グループ',
    description: '参加コードをメンバーに伝えてください。アプリでコードを入力した人が、その会社やグループのランキングに参加します。',
    name: '名前',
    joinCode: '参加コード',
    members: '人数',
    rename: '名前を変更',
    renameOf: '{{name}}の名前を変更',
    company: { title: '会社', add: '会社を追加', empty: '会社はまだありません。「会社を追加」から登録してください。' },
    group: { title: 'グループ', add: 'グループを追加', empty: 'グループはまだありません。「グループを追加」から登録してください。' },
  },
  en: {
    title: 'Companies and groups',
    description: 'Give the join code to the members. Whoever enters it in the app joins the ranking of that company or group.',
    name: 'Name',
    joinCode: 'Join code',
    members: 'Members',
    rename: 'Rename',
    renameOf: 'Rename {{name}}',
    company: { title: 'Companies', add: 'Add a company', empty: 'There are no companies yet. Choose "Add a company".' },
    group: { title: 'Groups', add: 'Add a group', empty: 'There are no groups yet. Choose "Add a group".' },
  },
})
