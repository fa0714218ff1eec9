import type { Answer, Question } from '@health-points/rules/surveys'
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { instant } from '../../db/columns'
import { itemColumns } from '../items/columns'
import { residents } from '../residents/tables'

export const surveys = pgTable('surveys', {
  ...itemColumns,
  title: text().notNull(),
  points: integer().notNull(),
  closesAt: instant().notNull(),
  questions: jsonb().$type<Question[]>().notNull(),
  /** Goes up when the questions change, so that an answer to the old ones is not filed under the new. */
  revision: integer().notNull().default(1),
  /** Stays set even if every answer is later purged. */
  questionsLocked: boolean().notNull().default(false),
  answerCount: integer().notNull().default(0),
}, table => [index('surveys_closing').on(table.closesAt, table.id)])
export type SurveyRow = typeof surveys.$inferSelect

export const surveyAnswers = pgTable('survey_answers', {
  residentId: uuid().notNull().references(() => residents.id, { onDelete: 'cascade' }),
  surveyId: uuid().notNull().references(() => surveys.id),
  answers: jsonb().$type<Answer[]>().notNull(),
  submittedAt: instant().notNull(),
}, table => [
  primaryKey({ name: 'survey_answers_pkey', columns: [table.residentId, table.surveyId] }),
  index('survey_answers_export').on(table.surveyId, table.submittedAt, table.residentId),
])
