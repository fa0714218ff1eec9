import { defineTexts } from '../define-texts'

export const reports = defineTexts({
  ja: {
    title: '出力と出力履歴',
    description: 'CSVはExcelでそのまま開けます。出力してもポイントは動きません。期間や状態を選ぶときは「ポイント交換」から出力してください。',
    downloadBalances: 'ポイント残高をCSVで出力',
    downloadRedemptions: 'ポイント交換をCSVで出力',
    when: '日時',
    who: '職員',
    what: '内容',
    scope: '対象',
    everything: 'すべて',
    period: '{{from}}〜{{to}}',
    empty: 'まだ出力されていません。',
    kinds: { 'balances': 'ポイント残高', 'redemptions': 'ポイント交換', 'survey-answers': 'アンケートの回答' },
  },
  en: {
    title: 'Exports',
    description: 'The CSV files open in Excel as they are. Exporting never moves points. To choose a period or a status, export from Redemptions.',
    downloadBalances: 'Export balances as CSV',
    downloadRedemptions: 'Export redemptions as CSV',
    when: 'When',
    who: 'Officer',
    what: 'What',
    scope: 'Covering',
    everything: 'Everything',
    period: '{{from}} – {{to}}',
    empty: 'Nothing has been exported yet.',
    kinds: { 'balances': 'Point balances', 'redemptions': 'Redemptions', 'survey-answers': 'Survey answers' },
  },
})
