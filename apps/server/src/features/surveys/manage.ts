import type { ManagedSurvey, ManagedSurveyPage, SurveyBody } from '@health-points/rules/api/surveys'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { SurveyRow } from './tables'
import { isDeepStrictEqual } from 'node:util'
import { problem } from '@health-points/rules/problems'
import { eq } from 'drizzle-orm'
import { pageOf } from '../../http/paging'
import { Refusal } from '../../http/refusal'
import { byTime } from '../../http/time-paging'
import { lockSurvey } from './find'
import { surveys } from './tables'

const PAGE_SIZE = 50

const ALREADY_CLOSED = problem('past_date', 'これから先の日時を入力してください。', 'Enter a time that has not yet passed.')
const LOCKED = problem('questions_locked', '回答が届いているため、質問は変更できません。', 'Answers have arrived, so the questions cannot be changed.')
const HAS_ANSWERS = problem('has_answers', '回答が届いているため、削除できません。', 'Answers have arrived, so this survey cannot be deleted.')

export function describeManaged(survey: SurveyRow): ManagedSurvey {
  return { ...survey, closesAt: survey.closesAt.toISOString() }
}

export async function createSurvey({ db, now }: Context, body: SurveyBody): Promise<ManagedSurvey> {
  const closesAt = new Date(body.closesAt)
  if (closesAt.getTime() <= now())
    throw new Refusal(422, ALREADY_CLOSED, 'closesAt')
  const [created] = await db.insert(surveys).values({ ...body, closesAt }).returning()
  return describeManaged(created!)
}

/** A closing time in the past is allowed here: it closes the survey early. */
export function editSurvey(db: Db, id: string, body: SurveyBody): Promise<ManagedSurvey> {
  return db.transaction(async (tx) => {
    const survey = await lockSurvey(tx, id)
    const questionsChanged = !isDeepStrictEqual(body.questions, survey.questions)
    if (questionsChanged && survey.questionsLocked)
      throw new Refusal(422, LOCKED, 'questions')
    const changes = { ...body, closesAt: new Date(body.closesAt), revision: survey.revision + Number(questionsChanged) }
    await tx.update(surveys).set(changes).where(eq(surveys.id, id))
    return describeManaged({ ...survey, ...changes })
  })
}

export function deleteSurvey(db: Db, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    if ((await lockSurvey(tx, id)).questionsLocked)
      throw new Refusal(422, HAS_ANSWERS)
    await tx.delete(surveys).where(eq(surveys.id, id))
  })
}

export async function listManaged(db: Db, cursor?: string): Promise<ManagedSurveyPage> {
  const { order, afterCursor } = byTime([surveys.closesAt, surveys.id], 'desc', cursor)
  const fetched = await db.select().from(surveys).where(afterCursor).orderBy(...order).limit(PAGE_SIZE + 1)
  const { rows, next } = pageOf(fetched, PAGE_SIZE, row => [row.closesAt, row.id])
  return { surveys: rows.map(describeManaged), next }
}
