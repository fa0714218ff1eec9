import type { TestPhone } from './support/phone'
import { Buffer } from 'node:buffer'
import { PassThrough } from 'node:stream'
import { instantAt } from '@health-points/rules/days'
import { MAX_PHOTO_BYTES } from '@health-points/rules/photos'
import sharp from 'sharp'
import { beforeEach, describe, expect, it } from 'vitest'
import { photos } from '../src/features/photos/tables'
import { residents } from '../src/features/residents/tables'
import { ensureSampleProgrammes } from '../src/features/sample-city/programmes'
import { surveyAnswers } from '../src/features/surveys/tables'
import { signedInOfficer } from './support/officer'
import { registeredPhone } from './support/phone'
import { checkupOn, eventOn, outcomeOf, purge, surveyClosingIn } from './support/programmes'
import { serviceForFile } from './support/service-for-file'

const city = serviceForFile()
const photo = (await sharp({ create: { width: 30, height: 40, channels: 3, background: 'white' } }).png().toBuffer()).toString('base64')
let officer: Awaited<ReturnType<typeof signedInOfficer>>
let phone: TestPhone
let year = 2028

// Each test has a January of its own, so that no earlier event or survey is still listed.
beforeEach(async () => {
  city.nowMs = instantAt(`${year += 2}-01-10`, '10:00')
  officer = await signedInOfficer(city)
  phone = await registeredPhone(city)
})

describe('checkups', () => {
  const submit = (date: string, fields?: object) => phone.ok('POST', '/checkups', checkupOn(date, fields))
  const decide = (id: string, decision: object = { status: 'approved' }) => officer.call('POST', `/admin/checkups/${id}/decision`, decision)
  const paidFor = async (date: string) => (await decide((await submit(date)).id)).body.points
  const queued = async () => (await officer.ok('GET', '/admin/checkups')).checkups.map(({ id }: { id: string }) => id)

  it('pays 50 points once a fiscal year, by the checkup\'s date, and not for years before registration', async () => {
    expect(await paidFor(`${year - 1}-03-31`)).toBe(0)
    expect(await paidFor(`${year - 1}-04-01`)).toBe(50)
    city.nowMs = instantAt(`${year}-04-02`, '10:00')
    await officer.signIn()
    expect(await paidFor(`${year}-03-31`)).toBe(0)
    expect(await paidFor(`${year}-04-01`)).toBe(50)
    expect(await phone.balance()).toBe(100)
  })

  it('is decided once, and a rejection carries its reason to the resident', async () => {
    const { id, status } = await submit(city.day())
    expect([status, await queued()]).toEqual(['pending', expect.arrayContaining([id])])
    expect(outcomeOf(await decide(id, { status: 'rejected', reason: ' ' }))).toBe('required')
    expect((await decide(id, { status: 'rejected', reason: '写真が読めません' })).body.reviewedBy).toBe(officer.name)
    expect(outcomeOf(await decide(id))).toBe('already_decided')
    expect((await phone.ok('GET', '/checkups')).checkups).toMatchObject([{ status: 'rejected', rejectionReason: '写真が読めません', points: 0 }])
    expect(await queued()).not.toContain(id)
    expect(await paidFor(city.day())).toBe(50)
  })

  it('keeps the height of the latest checkup that gives one and was not rejected', async () => {
    const height = async () => (await phone.ok('GET', '/me')).heightCm
    const latest = await submit(city.day(-5), { results: { heightCm: 161 } })
    const older = await submit(city.day(-50), { results: { heightCm: 162.5 } })
    await submit(city.day(-1))
    expect(await height()).toBe(161)
    await decide(latest.id, { status: 'rejected', reason: '日付' })
    expect(await height()).toBe(162.5)
    await decide(older.id, { status: 'rejected', reason: '日付' })
    expect(await height()).toBeNull()
  })

  it('stores a retried checkup and its photo once, and shows the photo only to its owner and officers', async () => {
    const before = await city.db.$count(photos)
    const body = checkupOn(city.day(), { photo })
    const first = await phone.ok('POST', '/checkups', body)
    expect(await phone.ok('POST', '/checkups', body)).toEqual(first)
    expect(await city.db.$count(photos)).toBe(before + 1)

    const own = await phone.call('GET', `/checkups/${first.id}/photo`)
    expect(own.headers).toMatchObject({ 'content-type': 'image/jpeg', 'cache-control': 'no-store' })
    expect(await sharp(own.bytes).metadata()).toMatchObject({ format: 'jpeg', width: 30 })
    expect((await officer.call('GET', `/admin/checkups/${first.id}/photo`)).bytes).toEqual(own.bytes)
    const neighbour = await registeredPhone(city)
    expect((await neighbour.call('GET', `/checkups/${first.id}/photo`)).status).toBe(404)
    expect((await neighbour.ok('GET', '/checkups')).checkups).toEqual([])
  })

  it('takes a photo of exactly 10 MB, and saves nothing of a refused checkup', async () => {
    const padded = (bytes: number) => Buffer.concat([Buffer.from(photo, 'base64')], bytes).toString('base64')
    const tried = async (fields: object) => outcomeOf(await phone.call('POST', '/checkups', checkupOn(city.day(), fields)))
    expect(await tried({ date: city.day(1) })).toBe('future_date')
    expect(await tried({ venue: '' })).toBe('required')
    expect(await tried({ results: { systolic: 80, diastolic: 90 } })).toBe('pressure_order')
    expect(await tried({ photo: 'bm90IGEgcGhvdG8=' })).toBe('photo_format')
    expect(await tried({ photo: padded(MAX_PHOTO_BYTES + 1) })).toBe('photo_too_large')
    expect(await tried({ photo: padded(MAX_PHOTO_BYTES * 1.1) })).toBe('too_large')
    expect((await phone.ok('GET', '/checkups')).checkups).toEqual([])
    expect(await tried({ photo: padded(MAX_PHOTO_BYTES) })).toBe(201)
  })

  it('turns uploads away while too many bytes are on their way in, and has room again afterwards', async () => {
    const upload = async () => outcomeOf(await phone.call('POST', '/checkups', checkupOn(city.day(), { photo })))
    // A body of unstated length counts as the largest allowed.
    const slowBodies = [new PassThrough(), new PassThrough()]
    const slowCalls = slowBodies.map(body => phone.call('POST', '/checkups', body, { 'content-type': 'application/json' }))
    await expect.poll(() => slowBodies.every(body => body.readableFlowing !== null)).toBe(true)
    expect(await upload()).toBe('photos_busy')
    slowBodies.forEach(body => body.end(JSON.stringify(checkupOn(city.day()))))
    expect([...(await Promise.all(slowCalls)).map(outcomeOf), await upload()]).toEqual([201, 201, 201])
  })

  it('lets 10 wait at a time', async () => {
    const [oldest] = await Promise.all(Array.from({ length: 10 }, () => submit(city.day())))
    expect(outcomeOf(await phone.call('POST', '/checkups', checkupOn(city.day())))).toBe('too_many_pending')
    await decide(oldest.id)
    expect(outcomeOf(await phone.call('POST', '/checkups', checkupOn(city.day())))).toBe(201)
  })

  it('leaves the queue when the account is deleted, and takes its photo with it at the purge', async () => {
    const before = await city.db.$count(photos)
    const { id } = await submit(city.day(), { photo })
    await phone.ok('DELETE', '/me')
    expect(await queued()).not.toContain(id)
    expect([(await decide(id)).status, (await officer.call('GET', `/admin/checkups/${id}/photo`)).status]).toEqual([404, 404])
    await purge(city)
    expect(await city.db.$count(photos)).toBe(before)
  })
})

describe('events', () => {
  const create = (offset: number, fields?: object) => officer.ok('POST', '/admin/events', eventOn(city, offset, fields))
  const enter = async (who: TestPhone, id: string) => outcomeOf(await who.call('PUT', `/events/${id}/entry`))
  const checkIn = (id: string, proof: object) => phone.call('POST', `/events/${id}/check-in`, proof)

  it('closes registration at capacity; cancelling or deleting an account frees the seat', async () => {
    const { id } = await create(3, { capacity: 1 })
    const neighbour = await registeredPhone(city)
    expect([await enter(phone, id), await enter(phone, id), await enter(neighbour, id)]).toEqual([200, 200, 'event_full'])
    await phone.ok('DELETE', `/events/${id}/entry`)
    expect(await phone.ok('DELETE', `/events/${id}/entry`)).toMatchObject({ entry: 'cancelled', seatsTaken: 0 })
    expect([await enter(neighbour, id), await enter(phone, id)]).toEqual([200, 'event_full'])
    await neighbour.ok('DELETE', '/me')
    expect(await enter(phone, id)).toBe(200)
    expect((await officer.ok('GET', `/admin/events/${id}/entries`)).entries).toMatchObject([{ residentId: phone.id, status: 'registered' }])
  })

  it('checks in from 1 hour before the start to the end of the day, and pays once', async () => {
    const [first, second, third] = [await create(1), await create(1), await create(1)]
    const scan = ({ id, qrText }: typeof first) => checkIn(id, { by: 'qr', text: qrText })
    await Promise.all([enter(phone, first.id), enter(phone, third.id)])
    city.goTo(1, '08:59')
    expect(outcomeOf(await scan(first))).toBe('check_in_not_open')
    city.goTo(0, '09:00')
    expect(outcomeOf(await scan({ ...first, qrText: second.qrText }))).toBe('wrong_qr')
    expect((await scan(first)).body).toMatchObject({ awarded: 20, event: { entry: 'attended' } })
    expect((await scan(first)).body).toMatchObject({ awarded: 0, event: { entry: 'attended' } })
    expect(outcomeOf(await phone.call('DELETE', `/events/${first.id}/entry`))).toBe('already_attended')

    city.goTo(0, '23:59')
    expect(outcomeOf(await scan(second))).toBe('not_registered')
    await enter(phone, second.id)
    expect((await checkIn(second.id, { by: 'code', code: second.manualCode.toLowerCase().replace(/.{4}/, '$&ー') })).body.awarded).toBe(20)
    expect((await phone.ok('GET', '/events')).events).toHaveLength(3)

    city.goTo(1, '00:00')
    expect([outcomeOf(await scan(third)), await enter(await registeredPhone(city), third.id)]).toEqual(['event_over', 'event_over'])
    expect((await phone.ok('GET', '/events')).events).toEqual([])
    expect(await phone.ok('GET', '/points')).toMatchObject({ balance: 40, history: [{ reason: 'event', title: '歩こう会' }, { reason: 'event' }] })
  })

  it('never shows a resident the codes, and stops guessing at them', async () => {
    const { id, qrText, manualCode } = await create(0)
    const seen = [await phone.ok('PUT', `/events/${id}/entry`), await phone.ok('GET', '/events')]
    const guesses = []
    for (let guess = 0; guess < 10; guess++)
      guesses.push(outcomeOf(await checkIn(id, { by: 'code', code: '22222222' })))
    expect(new Set(guesses)).toEqual(new Set(['wrong_code']))
    expect((await checkIn(id, { by: 'code', code: manualCode })).status).toBe(429)
    city.goTo(0, '10:15')
    seen.push((await checkIn(id, { by: 'code', code: manualCode })).body)
    expect(seen.at(-1).awarded).toBe(20)
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${qrText.slice(-20)}|${manualCode}`))
  })

  it('can be edited without losing seats or its codes, and deleted until someone attends', async () => {
    const event = await create(0)
    const path = `/admin/events/${event.id}`
    await Promise.all([enter(phone, event.id), enter(await registeredPhone(city), event.id)])
    expect(outcomeOf(await officer.call('POST', '/admin/events', eventOn(city, -1)))).toBe('past_date')
    expect(outcomeOf(await officer.call('PUT', path, eventOn(city, 0, { capacity: 1 })))).toBe('below_seats_taken')
    expect(await officer.ok('PUT', path, eventOn(city, 0, { capacity: 2, points: 30 }))).toEqual({ ...event, capacity: 2, seatsTaken: 2, points: 30 })
    expect((await checkIn(event.id, { by: 'qr', text: event.qrText })).body.awarded).toBe(30)
    expect(outcomeOf(await officer.call('DELETE', path))).toBe('has_attendance')

    const rainedOff = await create(1)
    await enter(phone, rainedOff.id)
    await officer.ok('DELETE', `/admin/events/${rainedOff.id}`)
    expect(await enter(phone, rainedOff.id)).toBe('not_found')
  })

  it('pages in order through events that start together', async () => {
    await Promise.all(Array.from({ length: 52 }, (_, index) => create(index % 2)))
    const first = await phone.ok('GET', '/events')
    const second = await phone.ok('GET', `/events?cursor=${first.next}`)
    const keys = [...first.events, ...second.events].map(event => event.startsAt + event.id)
    expect([new Set(keys).size, second.next]).toEqual([52, null])
    expect(keys).toEqual(keys.toSorted())
    const latest = await officer.ok('GET', '/admin/events')
    const following = await officer.ok('GET', `/admin/events?cursor=${latest.next}`)
    expect([...latest.events, ...following.events].slice(0, 52).map(event => event.startsAt + event.id)).toEqual(keys.toReversed())
  })
})

describe('surveys', () => {
  const create = () => officer.ok('POST', '/admin/surveys', surveyClosingIn(city, 0))
  const answer = (who: TestPhone, id: string, answers: unknown[], revision = 1) => who.call('POST', `/surveys/${id}/answers`, { revision, answers })
  const csvOf = async (id: string) => String(await officer.ok('GET', `/admin/surveys/${id}/answers.csv`))

  it('keeps the first valid answer, pays once, and closes on time', async () => {
    const { id } = await create()
    expect((await answer(phone, id, [[], [], ''])).body.error).toMatchObject({ code: 'required', field: 'answers.0' })
    expect((await answer(phone, id, [[1], [1], '=1+1\n"ベンチ", 日陰'])).body).toEqual({ awarded: 10 })
    expect((await answer(phone, id, [[0], [], ''])).body).toEqual({ awarded: 0 })
    expect((await phone.ok('GET', '/surveys')).surveys).toMatchObject([{ id, answered: true }])
    expect(await phone.balance()).toBe(10)
    expect(await csvOf(id)).toBe(`\uFEFF回答日時,Q1 頻度,Q2 場所 [公園],Q2 場所 [川沿い],Q3 ご意見\r\n${year}/01/10 10:00:00,週1回,0,1,"'=1+1\n""ベンチ"", 日陰"\r\n`)

    city.goTo(0, '17:00')
    expect(outcomeOf(await answer(await registeredPhone(city), id, [[0], [], '']))).toBe('survey_closed')
    expect((await phone.ok('GET', '/surveys')).surveys).toEqual([])
  })

  it('refuses an answer to old questions, and locks the questions at the first answer', async () => {
    const survey = await create()
    const path = `/admin/surveys/${survey.id}`
    const shorter = { ...survey, questions: survey.questions.slice(0, 1) }
    await officer.ok('PUT', path, shorter)
    expect(outcomeOf(await answer(phone, survey.id, [[0]], 1))).toBe('questions_changed')
    expect(outcomeOf(await answer(phone, survey.id, [[0]], 2))).toBe(200)
    expect([outcomeOf(await officer.call('PUT', path, survey)), outcomeOf(await officer.call('DELETE', path))]).toEqual(['questions_locked', 'has_answers'])
    expect(await officer.ok('PUT', path, { ...shorter, title: '改題' })).toMatchObject({ title: '改題', answerCount: 1 })

    await phone.ok('DELETE', '/me')
    await purge(city)
    await officer.signIn()
    expect(await officer.ok('GET', path)).toMatchObject({ answerCount: 0, questionsLocked: true })
  })

  it('exports every answer of a survey that is longer than one batch', async () => {
    const { id: surveyId } = await create()
    const at = new Date(city.nowMs)
    const crowd = await city.db.insert(residents).values(Array.from({ length: 1005 }, () => ({ nickname: 'まつ', birthYear: 1950, registeredOn: city.day(), createdAt: at }))).returning()
    await city.db.insert(surveyAnswers).values(crowd.map(({ id }, index) => ({ residentId: id, surveyId, submittedAt: at, answers: [[0], [], `no. ${index}`] })))
    const written = (await csvOf(surveyId)).match(/no\. \d+/g)!
    expect([written.length, new Set(written).size]).toEqual([1005, 1005])
  })
})

it('gives the sample city one open survey, and each day one event whose printed code works', async () => {
  for (const time of ['00:00', '23:59']) {
    city.goTo(1, time)
    const printed = await ensureSampleProgrammes(city.context)
    expect(await ensureSampleProgrammes(city.context)).toEqual(printed)
    const { events: [event, ...others] } = await phone.ok('GET', '/events')
    await phone.ok('PUT', `/events/${event.id}/entry`)
    const { awarded } = await phone.ok('POST', `/events/${event.id}/check-in`, { by: 'code', code: printed.join().match(/code: ([\w-]+)/)![1] })
    expect([awarded, others, (await phone.ok('GET', '/surveys')).surveys.length]).toEqual([20, [], 1])
  }
})
