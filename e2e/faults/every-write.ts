import { randomUUID } from 'node:crypto'
import { addDays, dayOf } from '@health-points/rules/days'
import { HANDSET } from '../support/api'
import { OPERATOR_KEY } from './setting'

export function newPhone() {
  return { requestId: randomUUID(), device: { id: randomUUID(), os: HANDSET.os } }
}

async function records(send, { resident, at, date }) {
  const reading = { id: randomUUID(), type: 'bp', value1: 120, value2: 80, value3: 60, measuredAt: at, updatedAt: at }
  const meal = { id: randomUUID(), date, slot: 'lunch', eaten: true, note: 'そば', updatedAt: at }
  await send(resident, 'POST /sync', { steps: [{ date, steps: 5000, source: 'sensor', readAt: at }] })
  await send(resident, 'POST /sync', { vitals: [reading] })
  await send(resident, 'POST /sync', { meals: [meal] })
}

async function checkups(send, { officer, resident, date, photo }) {
  const body = { requestId: randomUUID(), date, venue: '保健センター', results: { heightCm: 160 }, photo }
  const { id } = await send(resident, 'POST /checkups', body)
  await send(officer, `POST /admin/checkups/${id}/decision`, { status: 'rejected', reason: '写真が不鮮明です' })
}

async function events(send, { officer, resident, residentId, at, date }) {
  const body = { title: '歩こう会', startsAt: at, place: '中央公園', capacity: 10, points: 200 }
  const { id, manualCode } = await send(officer, 'POST /admin/events', body)
  await send(officer, `PUT /admin/events/${id}`, { ...body, requestId: randomUUID() })
  await send(resident, `PUT /events/${id}/entry`)
  await send(resident, `POST /events/${id}/check-in`, { by: 'code', code: manualCode })
  await send(officer, `POST /admin/events/${id}/attendance`, { residentId })
  const rainedOff = await send(officer, 'POST /admin/events', body)
  await send(officer, `POST /admin/events/${rainedOff.id}/cancellation`, { reason: '台風のため' })
  await send(officer, 'PUT /admin/notice', { text: '台風に注意', endsOn: addDays(date, 1) })
}

async function surveys(send, { officer, resident, date }) {
  const questions = [
    { kind: 'multiple', text: '場所', required: true, options: ['公園', '川沿い'] },
    { kind: 'text', text: 'ご意見', required: true },
  ]
  const body = { title: '運動習慣', points: 10, closesAt: `${addDays(date, 9)}T00:00:00Z`, questions }
  const { id } = await send(officer, 'POST /admin/surveys', body)
  await send(officer, `PUT /admin/surveys/${id}`, body)
  const { surveys: [{ revision }] } = await send(resident, 'GET /surveys')
  await send(resident, `POST /surveys/${id}/answers`, { revision, answers: [[1], 'なし'] })
}

async function courses(send, { officer, resident, date, photo }) {
  const { photoKey } = await send(officer, 'POST /admin/course-photos', { photo })
  const stop = id => ({ id, name: `地点${id}`, lat: 35 + id / 100, lng: 139, atM: id * 1000, caption: '景色', photoKey })
  const body = kind => ({ kind, name: '川の道', points: 10, listed: true, stops: [stop(1), stop(2)] })
  const real = await send(officer, 'POST /admin/courses', body('real'))
  const virtual = await send(officer, 'POST /admin/courses', body('virtual'))
  await send(officer, `PUT /admin/courses/${virtual.id}`, body('virtual'))
  const hit = { stopId: real.stops[0].id, lat: 35.01, lng: 139, accuracyM: 5 }
  await send(resident, `POST /courses/${real.id}/hits`, { hits: [hit] })
  await send(resident, `POST /courses/${virtual.id}/pick`, { today: { date, steps: 100 } })
}

async function points(send, { officer, resident, residentId }) {
  const { linkCode } = await send(resident, 'POST /redemptions', { requestId: randomUUID(), points: 100 })
  await send(OPERATOR_KEY, 'POST /operator/claims', { requestId: randomUUID(), linkCode })
  await send(officer, 'PUT /admin/ceiling', { points: 50_000, replaces: 100_000 })
  const credit = { requestId: randomUUID(), points: 10, reason: '訂正' }
  await send(officer, `POST /admin/residents/${residentId}/adjustments`, credit)
  await send(officer, `PATCH /admin/residents/${residentId}`, { hidden: true, suspended: false })
}

/** Each ends the token before it. Returns the last. */
async function moves(send, resident) {
  const { code } = await send(resident, 'POST /transfer-codes')
  const claimed = await send(undefined, 'POST /transfer-codes/claim', { ...newPhone(), code })
  const { requestId, device } = newPhone()
  await send(undefined, 'POST /move', { requestId, device, token: claimed.token })
  await send(undefined, 'POST /resume/preview', { device })
  const { token } = await send(undefined, 'POST /resume', { requestId: randomUUID(), device })
  await send(token, 'PUT /me/device', { id: device.id })
  return token
}

/** A valid call to every route that takes a body, in an order in which each succeeds. Returns a token of each kind. */
export async function makeEveryWrite(send, { signIn, at, photo }) {
  const { token: officer } = await send(undefined, 'POST /admin/sign-in', signIn)
  const company = await send(officer, 'POST /admin/teams', { kind: 'company', name: '商店' })
  await send(officer, `PATCH /admin/teams/${company.id}`, { name: '商店街' })

  const profile = { nickname: 'うめ', birthYear: 1950, sex: 'female', companyCode: company.joinCode }
  const { token, user } = await send(undefined, 'POST /register', { ...newPhone(), ...profile, termsAccepted: true })
  await send(token, 'PATCH /me', profile)

  const scene = { officer, resident: token, residentId: user.id, at, date: dayOf(Date.parse(at)), photo }
  for (const write of [records, checkups, events, surveys, courses, points])
    await write(send, scene)
  return { resident: await moves(send, token), officer, operator: OPERATOR_KEY }
}
