import type { Day } from './days'
import type { Problem, Wording } from './problems'
import { DAY_MS, endOfDay } from './days'
import { problem } from './problems'

/** How much of something one resident may store. Whatever is stored already stays, and can be edited or deleted. */
export interface Ceiling {
  most: number
  problem: Problem
}

const MAX_DAY_READINGS = 50

export const DAY_READINGS: Ceiling = {
  most: MAX_DAY_READINGS,
  problem: problem(
    'too_many_readings',
    `測定値は1日${MAX_DAY_READINGS}件まで記録できます。`,
    `A day holds at most ${MAX_DAY_READINGS} readings.`,
  ),
}

/** Longer than any entry can still earn, so that no ceiling ever costs a point. */
const RECENT_DAYS = 40

/** The calendar bounds what recent days can hold, so only additions to older days meet `RECORD_CEILINGS`. */
export function isOldDay(day: Day, nowMs: number): boolean {
  return endOfDay(day) + RECENT_DAYS * DAY_MS <= nowMs
}

function oldRecords(most: number, name: Wording): Ceiling {
  const ja = `${name.ja}が上限の${most}件に達したため、${RECENT_DAYS}日より前の日には追加できません。`
  const en = `You have reached ${most} ${name.en}, so no more can be added to days over ${RECENT_DAYS} days ago.`
  return { most, problem: problem('too_many_records', ja, en) }
}

export const RECORD_CEILINGS = {
  stepDays: oldRecords(5000, { ja: '歩数の記録', en: 'step totals' }),
  readings: oldRecords(50_000, { ja: '測定値', en: 'readings' }),
  meals: oldRecords(15_000, { ja: '食事の記録', en: 'meals' }),
  markers: {
    most: 10_000,
    problem: problem(
      'too_many_records',
      '削除の履歴が上限に達しました。この測定値はもともと保存されていません。',
      'No more deletions can be remembered. This reading was not stored in any case.',
    ),
  },
} satisfies Record<string, Ceiling>
export type RecordKind = keyof typeof RECORD_CEILINGS
