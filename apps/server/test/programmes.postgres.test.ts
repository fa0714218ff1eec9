import type { Reply } from './support/test-service'
import { beforeAll, expect, it } from 'vitest'
import { signedInOfficer } from './support/officer'
import { registeredPhone } from './support/phone'
import { checkupOn, eventOn, outcomeOf, surveyClosingIn } from './support/programmes'
import { serviceForFile } from './support/service-for-file'

// A race can be missed once, so each is run several times.
const ROUNDS = { repeats: 4 }

const city = serviceForFile()
let officer: Awaited<ReturnType<typeof signedInOfficer>>
let colleague: typeof officer

beforeAll(async () => {
  [officer, colleague] = await Promise.all([signedInOfficer(city), signedInOfficer(city)])
})

function atOnce<Result>(count: number, work: () => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, work))
}

function awardsIn(replies: Reply[]) {
  return replies.map(reply => reply.body.awarded).sort()
}

function approve(by: typeof officer, { id }: { id: string }) {
  return by.call('POST', `/admin/checkups/${id}/decision`, { status: 'approved' })
}

it('gives 10 seats to 10 of 50 residents', async () => {
  const { id } = await officer.ok('POST', '/admin/events', eventOn(city, 1, { capacity: 10 }))
  const phones = await atOnce(50, () => registeredPhone(city))
  const outcomes = (await Promise.all(phones.map(phone => phone.call('PUT', `/events/${id}/entry`)))).map(outcomeOf)
  expect(outcomes.sort()).toEqual([...Array.from({ length: 10 }).fill(200), ...Array.from({ length: 40 }).fill('event_full')])
  expect((await officer.ok('GET', `/admin/events/${id}/entries`)).entries).toHaveLength(10)
  expect((await officer.ok('GET', `/admin/events/${id}`)).seatsTaken).toBe(10)
})

it('pays 50 points when two officers approve one checkup at once', ROUNDS, async () => {
  const phone = await registeredPhone(city)
  const body = checkupOn(city.day())
  const [checkup, retried] = await atOnce(2, () => phone.ok('POST', '/checkups', body))
  expect(retried.id).toBe(checkup.id)
  const replies = await Promise.all([approve(officer, checkup), approve(colleague, checkup)])
  expect(replies.map(outcomeOf).sort()).toEqual([200, 'already_decided'])
  expect(await phone.balance()).toBe(50)
})

it('pays 50 points when two checkups of one year are approved at once', ROUNDS, async () => {
  const phone = await registeredPhone(city)
  const [first, second] = await atOnce(2, () => phone.ok('POST', '/checkups', checkupOn(city.day())))
  const replies = await Promise.all([approve(officer, first), approve(colleague, second)])
  expect(replies.map(reply => reply.body.points).sort()).toEqual([0, 50])
  expect(await phone.balance()).toBe(50)
})

it('pays once for scans and answers that arrive together', ROUNDS, async () => {
  const phone = await registeredPhone(city)
  const event = await officer.ok('POST', '/admin/events', eventOn(city, 0))
  const survey = await officer.ok('POST', '/admin/surveys', surveyClosingIn(city, 1))
  await atOnce(3, () => phone.ok('PUT', `/events/${event.id}/entry`))
  const [scans, answers] = await Promise.all([
    atOnce(3, () => phone.call('POST', `/events/${event.id}/check-in`, { by: 'qr', text: event.qrText })),
    atOnce(3, () => phone.call('POST', `/surveys/${survey.id}/answers`, { revision: 1, answers: [[0], [], ''] })),
  ])
  expect([awardsIn(scans), awardsIn(answers), await phone.balance()]).toEqual([[0, 0, 20], [0, 0, 10], 30])
  expect(await officer.ok('GET', `/admin/events/${event.id}`)).toMatchObject({ seatsTaken: 1, attended: 1 })
  expect((await officer.ok('GET', `/admin/surveys/${survey.id}`)).answerCount).toBe(1)
})

it('takes either an edit of the questions or a first answer to the old ones, never both', { repeats: 8 }, async () => {
  const phone = await registeredPhone(city)
  await phone.ok('GET', '/me')
  const survey = await officer.ok('POST', '/admin/surveys', surveyClosingIn(city, 1))
  const replies = await Promise.all([
    phone.call('POST', `/surveys/${survey.id}/answers`, { revision: 1, answers: [[0], [], ''] }),
    officer.call('PUT', `/admin/surveys/${survey.id}`, { ...survey, questions: survey.questions.toReversed() }),
  ])
  expect([[200, 'questions_locked'], ['questions_changed', 200]]).toContainEqual(replies.map(outcomeOf))
})

it('leaves no seat with an account that is deleted as it registers', ROUNDS, async () => {
  const { id } = await officer.ok('POST', '/admin/events', eventOn(city, 1))
  const phones = await atOnce(5, () => registeredPhone(city))
  await Promise.all(phones.flatMap(phone => [phone.ok('DELETE', '/me'), phone.call('PUT', `/events/${id}/entry`)]))
  expect((await officer.ok('GET', `/admin/events/${id}`)).seatsTaken).toBe(0)
})
