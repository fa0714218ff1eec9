import type { Api, Context, Feature } from '../../context'
import { pageQuerySchema } from '@health-points/rules/api/common'
import { answerBodySchema, answerReplySchema, managedSurveyPageSchema, managedSurveySchema, surveyBodySchema, surveyPageSchema } from '@health-points/rules/api/surveys'
import { idParams } from '../../http/id-params'
import { sendCsv } from '../reports/csv'
import { answerSurvey, listOpen, purgeAnswers } from './answering'
import { answersCsv } from './answers-csv'
import { findSurvey } from './find'
import { createSurvey, deleteSurvey, describeManaged, editSurvey, listManaged } from './manage'

function residentRoutes(api: Api, context: Context): void {
  const config = { caller: 'resident' } as const

  api.get('/surveys', {
    config,
    schema: { summary: 'Open surveys, the first to close first', querystring: pageQuerySchema, response: { 200: surveyPageSchema } },
  }, ({ resident, query }) => listOpen(context, resident.id, query.cursor))

  api.post('/surveys/:id/answers', {
    config,
    schema: { summary: 'Answer a survey: for each question, text or the positions of the chosen options', params: idParams, body: answerBodySchema, response: { 200: answerReplySchema } },
  }, ({ resident, params, body }) => answerSurvey(context, resident, params.id, body))
}

function officerRoutes(api: Api, context: Context): void {
  const { db } = context
  const config = { caller: 'officer' } as const

  api.get('/admin/surveys', {
    config,
    schema: { summary: 'Every survey, the last to close first', querystring: pageQuerySchema, response: { 200: managedSurveyPageSchema } },
  }, ({ query }) => listManaged(db, query.cursor))

  api.post('/admin/surveys', {
    config,
    schema: { summary: 'Create a survey', body: surveyBodySchema, response: { 201: managedSurveySchema } },
  }, async ({ body }, reply) => reply.code(201).send(await createSurvey(context, body)))

  api.get('/admin/surveys/:id', {
    config,
    schema: { summary: 'One survey, with its number of answers', params: idParams, response: { 200: managedSurveySchema } },
  }, async ({ params }) => describeManaged(await findSurvey(db, params.id)))

  api.put('/admin/surveys/:id', {
    config,
    schema: { summary: 'Edit a survey; its questions only until the first answer', params: idParams, body: surveyBodySchema, response: { 200: managedSurveySchema } },
  }, ({ params, body }) => editSurvey(db, params.id, body))

  api.delete('/admin/surveys/:id', {
    config,
    schema: { summary: 'Delete a survey that nobody has answered', params: idParams },
  }, ({ params }, reply) => deleteSurvey(db, params.id).then(() => reply.code(204).send()))

  api.get('/admin/surveys/:id/answers.csv', {
    config,
    schema: { summary: 'The answers as CSV, without who gave them', params: idParams },
  }, async ({ params }, reply) => sendCsv(context, reply, answersCsv(db, await findSurvey(db, params.id))))
}

export const surveysFeature: Feature = {
  routes(api, context) {
    residentRoutes(api, context)
    officerRoutes(api, context)
  },
  purgeResident: purgeAnswers,
}
