import type { Books, Cohort } from './api/figures'
import type { Wording } from './problems'
import type { Sex } from './profile'
import { earningReasonSchema } from './api/figures'
import { REASON_NAMES } from './api/points'
import { AGE_BAND_YEARS } from './rankings'

/** An average of fewer people would say too much about each. */
export const FEWEST_FOR_AVERAGE = 5

/** What the month's movements leave owing. It must equal `closing`. */
export function carriedForward({ opening, earned, claimed, forfeited }: Books): number {
  return opening + earned - claimed - forfeited
}

export function unexplained(books: Books): number {
  return books.closing - carriedForward(books)
}

export interface StatementLine {
  name: Wording
  points: number
  /** They add up to `points`. */
  parts?: StatementLine[]
}

/** The books line by line, for the console and the CSV alike. */
export function statementOf(books: Books): StatementLine[] {
  const earnings = earningReasonSchema.options
    .map(reason => ({ name: REASON_NAMES[reason], points: books.earnedBy[reason] ?? 0 }))
  const owed = [
    { name: { ja: '利用者の残高', en: 'Residents\' balances' }, points: books.balances },
    { name: { ja: '未受け取りの連携コード', en: 'Open link codes' }, points: books.openCodes },
  ]
  return [
    { name: { ja: '月初の未払い', en: 'Opening' }, points: books.opening },
    { name: { ja: '付与', en: 'Earned' }, points: books.earned, parts: earnings },
    { name: { ja: '受け取り済み', en: 'Claimed' }, points: books.claimed },
    { name: { ja: '退会による失効', en: 'Forfeited' }, points: books.forfeited },
    { name: { ja: '月末の未払い', en: 'Closing' }, points: books.closing, parts: owed },
    { name: { ja: '照合の差額', en: 'Difference' }, points: unexplained(books) },
    { name: { ja: '連携コードの発行', en: 'Link codes issued' }, points: books.issued },
    { name: { ja: '連携コードから残高へ返却', en: 'Link codes returned' }, points: books.returned },
  ]
}

export const COHORT_HEADINGS: Record<keyof Cohort, Wording> = {
  ageBand: { ja: '年代', en: 'Age band' },
  sex: { ja: '性別', en: 'Sex' },
  participants: { ja: '参加者数', en: 'Participants' },
  walkers: { ja: '歩数のある人数', en: 'With steps' },
  averageSteps: { ja: '1日の平均歩数', en: 'Average steps a day' },
}

const SEX_NAMES: Record<Sex, Wording> = {
  female: { ja: '女性', en: 'Female' },
  male: { ja: '男性', en: 'Male' },
  other: { ja: 'その他', en: 'Other' },
}

export function cohortNames({ ageBand, sex }: Cohort): Record<'ageBand' | 'sex', Wording> {
  const oldest = ageBand + AGE_BAND_YEARS - 1
  return {
    ageBand: { ja: `${ageBand}〜${oldest}歳`, en: `Ages ${ageBand}–${oldest}` },
    sex: sex ? SEX_NAMES[sex] : { ja: '回答なし', en: 'Not given' },
  }
}
