import type { TestOfficer } from './support/programmes'
import type { Reply } from './support/test-service'
import { randomUUID } from 'node:crypto'
import { beforeAll, describe, expect, it } from 'vitest'
import { realCourse } from './support/courses'
import { signedInOfficer } from './support/officer'
import { registeredPhone } from './support/phone'
import { actsOf, checkupOn, eventOn, outcomeOf, surveyClosingIn } from './support/programmes'
import { serviceForFile } from './support/service-for-file'

// A race can be missed once, so each is run several times.
const ROUNDS = { repeats: 4 }

const city = serviceForFile()
let officer: TestOfficer
let colleague: TestOfficer

beforeAll(async () => {
  [officer, colleague] = await Promise.all([signedInOfficer(city), signedInOfficer(city)])
})

function atOnce<Result>(count: number, work: () => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, work))
}

function awardsIn(replies: Reply[]) {
  return replies.map(reply => reply.body.awarded).sort()
}

function approve(by: TestOfficer, { id }: { id: string }) {
  return by.call('POST', `/admin/checkups/${id}/decision`, { status: 'approved' })
}

it('gives 10 seats to 10 of 50 residents', async () => {
  const { id } = await officer.ok('POST', '/admin/events', eventOn(city, 1, { capacity: 10 }))
  const phones = await atOnce(50, () => registeredPhone(city))
  const outcomes = (await Promise.all(phones.map(phone => phone.call('PUT', `/events/${id}/entry`)))).map(outcomeOf)
  const count = (outcome: string | number) => outcomes.filter(each => each === outcome).length
  expect([count(200), count('event_full')]).toEqual([10, 40])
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

it('pays once when two officers mark an attendee just as they scan', ROUNDS, async () => {
  const phone = await registeredPhone(city)
  const { id, qrText } = await officer.ok('POST', '/admin/events', eventOn(city, 0))
  await phone.ok('PUT', `/events/${id}/entry`)
  const replies = await Promise.all([
    phone.call('POST', `/events/${id}/check-in`, { by: 'qr', text: qrText }),
    ...[officer, colleague].map(by => by.call('POST', `/admin/events/${id}/attendance`, { residentId: phone.id })),
  ])
  expect([awardsIn(replies), await phone.balance()]).toEqual([[0, 0, 20], 20])
  expect((await officer.ok('GET', `/admin/events/${id}`)).attended).toBe(1)
})

it('never deletes an event from under a resident who has just registered', ROUNDS, async () => {
  const phone = await registeredPhone(city)
  await phone.ok('GET', '/me')
  const { id } = await officer.ok('POST', '/admin/events', eventOn(city, 1))
  const [entry] = await Promise.all([
    phone.call('PUT', `/events/${id}/entry`),
    officer.ok('DELETE', `/admin/events/${id}`),
  ])
  const { cancelledEvents } = await phone.ok('GET', '/notices')
  expect([[200, 1], ['not_found', 0]]).toContainEqual([outcomeOf(entry), cancelledEvents.length])
})

describe.each([
  { kind: 'event', body: eventOn(city, 1) },
  { kind: 'survey', body: surveyClosingIn(city, 1) },
  { kind: 'course', body: realCourse() },
])('saving: $kind', ({ kind, body }) => {
  const list = `/admin/${kind}s`
  const count = async () => (await officer.ok('GET', list))[`${kind}s`].length

  it('adds one, however often and with whatever corrections the form is saved again', async () => {
    const before = await count()
    const form = { ...body, points: 7, requestId: randomUUID() }
    const [first, ...repeats] = await atOnce(4, () => officer.ok('POST', list, form))
    expect(repeats).toEqual([first, first, first])
    await officer.ok('POST', list, { ...form, points: 8 })
    expect(await officer.ok('POST', list, { ...form, points: 9 })).toEqual({ ...first, points: 9, version: 3 })
    expect(await count()).toBe(before + 1)
    expect((await actsOf(officer)).slice(-3)).toMatchObject([
      { kind: `${kind}-created`, before: null, after: 7 },
      { kind: `${kind}-repriced`, before: 7, after: 8 },
      { kind: `${kind}-repriced`, before: 8, after: 9 },
    ])

    await colleague.ok('PUT', `${list}/${first.id}`, { ...body, points: 50 })
    expect(outcomeOf(await officer.call('POST', list, form))).toBe('edited_meanwhile')
  })

  it('tells the second of two officers, who can then save on top of the first', ROUNDS, async () => {
    const { id, version } = await officer.ok('POST', list, body)
    const forms = [officer, colleague].map((by, index) => {
      const form = { ...body, points: 30 + index, requestId: randomUUID() }
      return (baseVersion: number) => by.call('PUT', `${list}/${id}`, { ...form, baseVersion })
    })
    const outcomes = (await Promise.all(forms.map(save => save(version)))).map(outcomeOf)
    expect(outcomes.toSorted()).toEqual([200, 'edited_meanwhile'])
    const winner = outcomes.indexOf(200)
    const retried = await forms[winner]!(version)
    expect(retried.body).toMatchObject({ points: 30 + winner, version: version + 1 })
    expect((await forms[1 - winner]!(version + 1)).body.points).toBe(31 - winner)
  })
})

it('tells the second of two officers who write the notice, the first time and later', async () => {
  for (const baseVersion of [0, 1]) {
    const replies = await Promise.all([officer, colleague].map(by =>
      by.call('PUT', '/admin/notice', { text: `${by.name} ${baseVersion}`, endsOn: city.day(), baseVersion })))
    expect(replies.map(outcomeOf).sort()).toEqual([200, 'edited_meanwhile'])
  }
})
