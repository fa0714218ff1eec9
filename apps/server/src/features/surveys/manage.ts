import type { ManagedSurvey, ManagedSurveyPage, SurveyEdit } from '@health-points/rules/api/surveys'
import type { Db } from '../../db/database'
import type { ItemKind } from '../items/saving'
import type { Actor } from '../officer-log/log'
import type { SurveyRow } from './tables'
import { isDeepStrictEqual } from 'node:util'
import { problem } from '@health-points/rules/problems'
import { eq } from 'drizzle-orm'
import { onlyRow } from '../../http/id-params'
import { pageOf } from '../../http/paging'
import { Refusal } from '../../http/refusal'
import { byTime } from '../../http/time-paging'
import { logAct } from '../officer-log/log'
import { surveys } from './tables'

const PAGE_SIZE = 50

const ALREADY_CLOSED = problem('past_date', 'これから先の日時を入力してください。', 'Enter a time that has not yet passed.')
const LOCKED = problem(
  'questions_locked',
  '回答が届いているため、質問は変更できません。',
  'Answers have arrived, so the questions cannot be changed.',
)
const HAS_ANSWERS = problem(
  'has_answers',
  '回答が届いているため、削除できません。',
  'Answers have arrived, so this survey cannot be deleted.',
)

export async function findSurvey(db: Db, id: string): Promise<SurveyRow> {
  return onlyRow(await db.select().from(surveys).where(eq(surveys.id, id)))
}

/** Saving a survey waits for it too, so questions cannot change under a first answer. */
export async function lockSurvey(tx: Db, id: string): Promise<SurveyRow> {
  return onlyRow(await tx.select().from(surveys).where(eq(surveys.id, id)).for('update'))
}

export function describeManaged(survey: SurveyRow): ManagedSurvey {
  return { ...survey, closesAt: survey.closesAt.toISOString() }
}

export const SURVEY: ItemKind<SurveyRow, SurveyEdit> = {
  table: surveys,
  priceOf: ({ title, points }) => ({ kind: 'survey', title, points }),

  async created(body, { nowMs }) {
    const closesAt = new Date(body.closesAt)
    if (closesAt.getTime() <= nowMs)
      throw new Refusal(422, ALREADY_CLOSED, 'closesAt')
    return { ...body, closesAt }
  },

  // A closing time in the past is allowed here: it closes the survey early.
  async edited(body, survey) {
    const { questions = survey.questions } = body
    const questionsChanged = !isDeepStrictEqual(questions, survey.questions)
    if (questionsChanged && survey.questionsLocked)
      throw new Refusal(422, LOCKED, 'questions')
    const revision = survey.revision + Number(questionsChanged)
    return { ...body, questions, revision, closesAt: new Date(body.closesAt) }
  },
}

export function deleteSurvey(db: Db, actor: Actor, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    const survey = await lockSurvey(tx, id)
    if (survey.questionsLocked)
      throw new Refusal(422, HAS_ANSWERS)
    await tx.delete(surveys).where(eq(surveys.id, id))
    await logAct(tx, actor, { kind: 'survey-deleted', title: survey.title, before: survey.points })
  })
}

export async function listManaged(db: Db, cursor?: string): Promise<ManagedSurveyPage> {
  const { order, afterCursor } = byTime([surveys.closesAt, surveys.id], 'desc', cursor)
  const fetched = await db.select().from(surveys).where(afterCursor).orderBy(...order).limit(PAGE_SIZE + 1)
  const { rows, next } = pageOf(fetched, PAGE_SIZE, row => [row.closesAt, row.id])
  return { surveys: rows.map(describeManaged), next }
}
