import type { Api, Context, Feature } from '../../context'
import { pageQuerySchema } from '@health-points/rules/api/common'
import {
  answerBodySchema,
  managedSurveyPageSchema,
  managedSurveySchema,
  surveyBodySchema,
  surveyEditSchema,
  surveyPageSchema,
} from '@health-points/rules/api/surveys'
import { paymentSchema } from '@health-points/rules/items'
import { idParams } from '../../http/id-params'
import { saveItem } from '../items/saving'
import { sendCsv } from '../reports/csv'
import { answerSurvey, listOpen, purgeAnswers } from './answering'
import { answersCsv } from './answers-csv'
import { deleteSurvey, describeManaged, findSurvey, listManaged, SURVEY } from './manage'

function residentRoutes(api: Api, context: Context): void {
  const config = { caller: 'resident' } as const

  api.get('/surveys', {
    config,
    schema: {
      summary: 'Open surveys, the first to close first',
      querystring: pageQuerySchema,
      response: { 200: surveyPageSchema },
    },
  }, ({ resident, query }) => listOpen(context, resident.id, query.cursor))

  api.post('/surveys/:id/answers', {
    config,
    schema: {
      summary: 'Answer a survey: for each question, text or the positions of the chosen options',
      params: idParams,
      body: answerBodySchema,
      response: { 200: paymentSchema },
    },
  }, ({ resident, params, body }) => answerSurvey(context, resident, params.id, body))
}

function officerRoutes(api: Api, context: Context): void {
  const { db, patientDb, now } = context
  const config = { caller: 'officer' } as const

  api.get('/admin/surveys', {
    config,
    schema: {
      summary: 'Every survey, the last to close first',
      querystring: pageQuerySchema,
      response: { 200: managedSurveyPageSchema },
    },
  }, ({ query }) => listManaged(db, query.cursor))

  api.post('/admin/surveys', {
    config,
    schema: { summary: 'Create a survey', body: surveyBodySchema, response: { 201: managedSurveySchema } },
  }, async ({ officer, body }, reply) => {
    const survey = await saveItem(context, SURVEY, { officer, body })
    return reply.code(201).send(describeManaged(survey))
  })

  api.get('/admin/surveys/:id', {
    config,
    schema: {
      summary: 'One survey, with its number of answers',
      params: idParams,
      response: { 200: managedSurveySchema },
    },
  }, async ({ params }) => describeManaged(await findSurvey(db, params.id)))

  api.put('/admin/surveys/:id', {
    config,
    schema: {
      summary: 'Edit a survey; its questions only until the first answer',
      params: idParams,
      body: surveyEditSchema,
      response: { 200: managedSurveySchema },
    },
  }, ({ officer, params: { id }, body }) => saveItem(context, SURVEY, { officer, id, body }).then(describeManaged))

  api.delete('/admin/surveys/:id', {
    config,
    schema: { summary: 'Delete a survey that nobody has answered', params: idParams },
  }, async ({ officer, params }, reply) => {
    await deleteSurvey(db, { officer: officer.name, nowMs: now() }, params.id)
    return reply.code(204).send()
  })

  api.get('/admin/surveys/:id/answers.csv', {
    config,
    schema: { summary: 'The answers as CSV, without who gave them', params: idParams },
  }, async ({ params }, reply) => sendCsv(context, reply, answersCsv(patientDb, await findSurvey(db, params.id))))
}

export const surveysFeature: Feature = {
  routes(api, context) {
    residentRoutes(api, context)
    officerRoutes(api, context)
  },
  purgeResident: purgeAnswers,
}
