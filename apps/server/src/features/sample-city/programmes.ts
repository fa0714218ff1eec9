import type { Question } from '@health-points/rules/surveys'
import type { Context } from '../../context'
import { groupCode } from '@health-points/rules/codes'
import { addDays, dayOf, HOUR_MS, instantAt, startOfDay } from '@health-points/rules/days'
import { and, eq, gt, gte, isNull } from 'drizzle-orm'
import { EVENT } from '../events/manage'
import { events } from '../events/tables'
import { saveItem } from '../items/saving'
import { SURVEY } from '../surveys/manage'
import { surveys } from '../surveys/tables'

const WALK = { title: 'みんなで歩こう会（サンプル）', place: '市役所前広場', capacity: 50, points: 20 }
const POLL = { title: 'ウォーキングについてのアンケート（サンプル）', points: 10 }
const SURVEY_DAYS = 30

const QUESTIONS: Question[] = [
  { kind: 'single', required: true, text: 'ふだん、どのくらい歩いていますか？', options: ['ほぼ毎日', '週に2〜3日', '週に1日以下'] },
  { kind: 'multiple', required: false, text: 'よく歩く場所はどこですか？', options: ['公園', '川沿い', '商店街', '家の近所'] },
  { kind: 'text', required: false, text: '歩きやすいまちにするためのご意見をお聞かせください。' },
]

/** Returns its manual code. A new one starts on the present hour, so check-in is open for the rest of the day. */
async function ensureTodaysEvent(context: Context): Promise<string> {
  const nowMs = context.now()
  const stillOn = and(gte(events.startsAt, new Date(startOfDay(dayOf(nowMs)))), isNull(events.cancellationReason))
  const [existing] = await context.db.select().from(events).where(and(eq(events.title, WALK.title), stillOn))
  const body = { ...WALK, startsAt: new Date(nowMs - nowMs % HOUR_MS).toISOString() }
  return (existing ?? await saveItem(context, EVENT, { body })).manualCode
}

async function ensureOpenSurvey(context: Context): Promise<void> {
  const nowMs = context.now()
  const closesAt = new Date(instantAt(addDays(dayOf(nowMs), SURVEY_DAYS), '23:59')).toISOString()
  if (!await context.db.$count(surveys, and(eq(surveys.title, POLL.title), gt(surveys.closesAt, new Date(nowMs)))))
    await saveItem(context, SURVEY, { body: { ...POLL, closesAt, questions: QUESTIONS } })
}

/** Runs at every start of `local`, and returns lines to print. */
export async function ensureSampleProgrammes(context: Context): Promise<string[]> {
  await ensureOpenSurvey(context)
  return [
    'Today\'s sample event (register for it in the app, then check in)',
    `  Check-in code: ${groupCode(await ensureTodaysEvent(context))}`,
    '',
  ]
}
