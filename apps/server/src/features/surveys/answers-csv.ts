import type { Question } from '@health-points/rules/surveys'
import type { SQL } from 'drizzle-orm'
import type { Db } from '../../db/database'
import type { CsvColumn, CsvExport } from '../reports/csv'
import type { SurveyRow } from './tables'
import { and, eq, sql } from 'drizzle-orm'
import { surveyAnswers } from './tables'

type AnswerRow = typeof surveyAnswers.$inferSelect

const SUBMITTED: CsvColumn<AnswerRow> = { header: { ja: '回答日時', en: 'Submitted' }, cell: row => row.submittedAt }

/** Multiple choice gets a column of 1 and 0 for each option, so that a spreadsheet can add them up. */
function columnsFor(question: Question, index: number): CsvColumn<AnswerRow>[] {
  const header = `Q${index + 1} ${question.text}`
  if (question.kind === 'text')
    return [{ header, cell: row => row.answers[index] as string }]
  const chosenIn = (row: AnswerRow): number[] => row.answers[index] as number[]
  if (question.kind === 'single')
    return [{ header, cell: row => question.options.find((_, position) => chosenIn(row).includes(position)) }]
  return question.options.map((option, position) => ({
    header: `${header} [${option}]`,
    cell: row => Number(chosenIn(row).includes(position)),
  }))
}

/** The app tells residents that their answers are tallied without their names, so no column identifies them. */
export function answersCsv(db: Db, survey: SurveyRow): CsvExport<AnswerRow> {
  const { submittedAt, residentId } = surveyAnswers
  const after = (row: AnswerRow): SQL =>
    sql`(${submittedAt}, ${residentId}) > (${row.submittedAt.toISOString()}, ${row.residentId})`
  return {
    subject: { kind: 'survey-answers', title: survey.title },
    columns: [SUBMITTED, ...survey.questions.flatMap(columnsFor)],
    rowsAfter: (last, limit) => db.select()
      .from(surveyAnswers)
      .where(and(eq(surveyAnswers.surveyId, survey.id), last && after(last)))
      .orderBy(submittedAt, residentId)
      .limit(limit),
  }
}
