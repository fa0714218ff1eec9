import type { AnswerBody, SurveyPage } from '@health-points/rules/api/surveys'
import type { Payment } from '@health-points/rules/items'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { SignedInResident } from '../residents/guard'
import { dayOf } from '@health-points/rules/days'
import { judge, problem } from '@health-points/rules/problems'
import { answerSheetSchema } from '@health-points/rules/surveys'
import { and, eq, gt, inArray, sql } from 'drizzle-orm'
import { pageOf } from '../../http/paging'
import { Refusal } from '../../http/refusal'
import { byTime } from '../../http/time-paging'
import { nothingPaid, payForItem } from '../items/paying'
import { lockCaller } from '../residents/locks'
import { lockSurvey } from './manage'
import { surveyAnswers, surveys } from './tables'

const PAGE_SIZE = 20

const CLOSED = problem('survey_closed', 'このアンケートは締め切られました。', 'This survey has closed.')
const QUESTIONS_CHANGED = problem(
  'questions_changed',
  '質問が変更されました。新しい質問をお確かめのうえ、もう一度送信してください。',
  'The questions have changed. Please look over the new ones and send again.',
)

export async function listOpen({ db, now }: Context, residentId: string, cursor?: string): Promise<SurveyPage> {
  const { order, afterCursor } = byTime([surveys.closesAt, surveys.id], 'asc', cursor)
  const fetched = await db.select({ survey: surveys, answeredAt: surveyAnswers.submittedAt })
    .from(surveys)
    .leftJoin(surveyAnswers, and(eq(surveyAnswers.surveyId, surveys.id), eq(surveyAnswers.residentId, residentId)))
    .where(and(gt(surveys.closesAt, new Date(now())), afterCursor))
    .orderBy(...order)
    .limit(PAGE_SIZE + 1)
  const { rows, next } = pageOf(fetched, PAGE_SIZE, ({ survey }) => [survey.closesAt, survey.id])
  const open = rows.map(({ survey, answeredAt }) => ({
    ...survey,
    closesAt: survey.closesAt.toISOString(),
    answered: answeredAt !== null,
  }))
  return { surveys: open, next }
}

/** The first answer stands. A repeat, such as a retry after a lost reply, succeeds and changes nothing. */
export function answerSurvey(
  { db, now }: Context,
  caller: SignedInResident,
  surveyId: string,
  { revision, answers }: AnswerBody,
): Promise<Payment> {
  const residentId = caller.id
  const ownAnswer = and(eq(surveyAnswers.residentId, residentId), eq(surveyAnswers.surveyId, surveyId))
  return db.transaction(async (tx) => {
    await lockCaller(tx, caller)
    const survey = await lockSurvey(tx, surveyId)
    if (await tx.$count(surveyAnswers, ownAnswer))
      return nothingPaid(tx, { residentId, reason: 'survey', refId: surveyId })
    if (now() >= survey.closesAt.getTime())
      throw new Refusal(422, CLOSED)
    if (revision !== survey.revision)
      throw new Refusal(422, QUESTIONS_CHANGED)
    const sheet = judge(answerSheetSchema(survey.questions), { answers })
    if (!sheet.ok)
      throw new Refusal(422, sheet.problem, sheet.field)

    await tx.insert(surveyAnswers).values({ ...sheet.value, residentId, surveyId, submittedAt: new Date(now()) })
    await tx.update(surveys)
      .set({ questionsLocked: true, answerCount: survey.answerCount + 1 })
      .where(eq(surveys.id, surveyId))
    const { id: refId, points: amount, title } = survey
    return payForItem(tx, { residentId, reason: 'survey', refId, day: dayOf(now()), amount, title })
  })
}

export async function purgeAnswers(tx: Db, residentId: string): Promise<void> {
  const removed = await tx.delete(surveyAnswers).where(eq(surveyAnswers.residentId, residentId)).returning()
  const answered = inArray(surveys.id, removed.map(({ surveyId }) => surveyId))
  await tx.update(surveys).set({ answerCount: sql`${surveys.answerCount} - 1` }).where(answered)
}
