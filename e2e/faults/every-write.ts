import { randomUUID } from 'node:crypto'
import { addDays, dayOf } from '@health-points/rules/days'
import { HANDSET } from '../support/api'
import { OPERATOR_KEY } from './setting'

function newPhone() {
  return { requestId: randomUUID(), device: { id: randomUUID(), os: HANDSET.os } }
}

async function programmes(send, { officer, resident, at, photo }) {
  const checkup = await send(resident, 'POST /checkups', { requestId: randomUUID(), date: dayOf(Date.parse(at)), venue: '保健センター', results: { heightCm: 160 }, photo })
  await send(officer, `POST /admin/checkups/${checkup.id}/decision`, { status: 'rejected', reason: '写真が不鮮明です' })

  const eventBody = { title: '歩こう会', startsAt: at, place: '中央公園', capacity: 10, points: 200 }
  const event = await send(officer, 'POST /admin/events', eventBody)
  await send(officer, `PUT /admin/events/${event.id}`, eventBody)
  await send(resident, `PUT /events/${event.id}/entry`)
  await send(resident, `POST /events/${event.id}/check-in`, { by: 'code', code: event.manualCode })

  const questions = [{ kind: 'multiple', text: '場所', required: true, options: ['公園', '川沿い'] }, { kind: 'text', text: 'ご意見', required: true }]
  const surveyBody = { title: '運動習慣', points: 10, closesAt: `${addDays(dayOf(Date.parse(at)), 9)}T00:00:00Z`, questions }
  const survey = await send(officer, 'POST /admin/surveys', surveyBody)
  await send(officer, `PUT /admin/surveys/${survey.id}`, surveyBody)
  const { surveys: [{ revision }] } = await send(resident, 'GET /surveys')
  await send(resident, `POST /surveys/${survey.id}/answers`, { revision, answers: [[1], 'なし'] })
}

async function courses(send, { officer, resident, at, photo }) {
  const { photoKey } = await send(officer, 'POST /admin/course-photos', { photo })
  const stops = [1, 2].map(id => ({ id, name: `地点${id}`, lat: 35 + id / 100, lng: 139, atM: id * 1000, caption: '景色', photoKey }))
  const body = kind => ({ kind, name: '川の道', points: 10, listed: true, stops })
  const [real, virtual] = [await send(officer, 'POST /admin/courses', body('real')), await send(officer, 'POST /admin/courses', body('virtual'))]
  await send(officer, `PUT /admin/courses/${virtual.id}`, body('virtual'))
  await send(resident, `POST /courses/${real.id}/hits`, { hits: [{ stopId: real.stops[0].id, lat: 35.01, lng: 139, accuracyM: 5 }] })
  await send(resident, `POST /courses/${virtual.id}/pick`, { today: { date: dayOf(Date.parse(at)), steps: 100 } })
}

/** One valid call to every route that takes a body, in an order in which each succeeds. Returns a token of each kind. */
export async function makeEveryWrite(send, { password, at, photo }) {
  const { token: officer } = await send(undefined, 'POST /admin/sign-in', { name: 'tester', password })
  const company = await send(officer, 'POST /admin/teams', { kind: 'company', name: '商店' })
  await send(officer, `PATCH /admin/teams/${company.id}`, { name: '商店街' })

  const profile = { nickname: 'うめ', birthYear: 1950, sex: 'female', companyCode: company.joinCode }
  const { token: resident } = await send(undefined, 'POST /register', { ...newPhone(), ...profile, termsAccepted: true })
  await send(resident, 'PATCH /me', profile)
  const date = dayOf(Date.parse(at))
  await send(resident, 'POST /sync', { steps: [{ date, steps: 5000, source: 'sensor', readAt: at }] })
  await send(resident, 'POST /sync', { vitals: [{ id: randomUUID(), type: 'bp', value1: 120, value2: 80, value3: 60, measuredAt: at, updatedAt: at }] })
  await send(resident, 'POST /sync', { meals: [{ id: randomUUID(), date, slot: 'lunch', eaten: true, note: 'そば', updatedAt: at }] })

  await programmes(send, { officer, resident, at, photo })
  await courses(send, { officer, resident, at, photo })

  const { linkCode } = await send(resident, 'POST /redemptions', { requestId: randomUUID(), points: 100 })
  await send(OPERATOR_KEY, 'POST /operator/claims', { requestId: randomUUID(), linkCode })
  const { code } = await send(resident, 'POST /transfer-codes')
  const { token } = await send(undefined, 'POST /transfer-codes/claim', { ...newPhone(), code })
  return { resident: token, officer, operator: OPERATOR_KEY }
}
