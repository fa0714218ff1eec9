import type { TestPhone } from './support/phone'
import type { TestOfficer } from './support/programmes'
import { beforeEach, describe, expect, it } from 'vitest'
import { residents } from '../src/features/residents/tables'
import { ensureSampleCourses } from '../src/features/sample-city/courses'
import { ensureSampleProgrammes } from '../src/features/sample-city/programmes'
import { surveyAnswers } from '../src/features/surveys/tables'
import { hitNear, progressOf, realCourse } from './support/courses'
import { registeredPhone } from './support/phone'
import { actsOf, checkupOn, eventOn, freshJanuary, outcomeOf, purge, surveyClosingIn } from './support/programmes'
import { serviceForFile } from './support/service-for-file'

const city = serviceForFile()
let officer: TestOfficer
let phone: TestPhone
let year: number

beforeEach(async () => {
  ({ officer, phone, year } = await freshJanuary(city))
})

// First, because samples are added only to a city with no courses.
it('adds the sample courses once, and each can be saved again from the console', async () => {
  await ensureSampleCourses(city.context)
  await ensureSampleCourses(city.context)
  const { courses } = await officer.ok('GET', '/admin/courses')
  expect(courses.map(({ kind }: { kind: string }) => kind).toSorted()).toEqual(['real', 'real', 'virtual', 'virtual'])
  for (const course of courses)
    expect(await officer.ok('PUT', `/admin/courses/${course.id}`, course)).toEqual(course)
})

describe('surveys', () => {
  const create = () => officer.ok('POST', '/admin/surveys', surveyClosingIn(city, 0))
  const answer = (who: TestPhone, id: string, answers: unknown[], revision = 1) =>
    who.call('POST', `/surveys/${id}/answers`, { revision, answers })
  const csvOf = async (id: string) => String(await officer.ok('GET', `/admin/surveys/${id}/answers.csv`))

  it('keeps the first valid answer, pays once, and closes on time', async () => {
    const { id } = await create()
    expect((await answer(phone, id, [[], [], ''])).body.error).toMatchObject({ code: 'required', field: 'answers.0' })
    expect((await answer(phone, id, [[1], [1], '=1+1\n"ベンチ", 日陰'])).body).toEqual({ awarded: 10 })
    expect((await answer(phone, id, [[0], [], ''])).body).toEqual({ awarded: 0 })
    expect((await phone.ok('GET', '/surveys')).surveys).toMatchObject([{ id, answered: true }])
    expect(await phone.balance()).toBe(10)
    const header = '回答日時,Q1 頻度,Q2 場所 [公園],Q2 場所 [川沿い],Q3 ご意見'
    expect(await csvOf(id)).toBe(`\uFEFF${header}\r\n${year}/01/10 10:00:00,週1回,0,1,"'=1+1\n""ベンチ"", 日陰"\r\n`)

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
    expect(outcomeOf(await officer.call('PUT', path, survey))).toBe('questions_locked')
    expect(outcomeOf(await officer.call('DELETE', path))).toBe('has_answers')
    expect(await officer.ok('PUT', path, { ...shorter, title: '改題' })).toMatchObject({ title: '改題', answerCount: 1 })

    await phone.ok('DELETE', '/me')
    await purge(city)
    await officer.signIn()
    expect(await officer.ok('GET', path)).toMatchObject({ answerCount: 0, questionsLocked: true })
  })

  it('exports every answer of a survey that is longer than one batch', async () => {
    const { id: surveyId } = await create()
    const at = new Date(city.nowMs)
    const someone = { nickname: 'まつ', birthYear: 1950, registeredOn: city.day(), createdAt: at }
    const crowd = await city.db.insert(residents).values(Array.from(
      { length: 1005 },
      () => ({ ...someone }),
    )).returning()
    await city.db.insert(surveyAnswers).values(crowd.map(({ id }, index) => ({
      residentId: id,
      surveyId,
      submittedAt: at,
      answers: [[0], [], `no. ${index}`],
    })))
    const written = (await csvOf(surveyId)).match(/no\. \d+/g)!
    expect([written.length, new Set(written).size]).toEqual([1005, 1005])
  })

  it('keeps its questions through an edit that leaves them out, so the rest can be saved once they lock', async () => {
    const { id, version, questions } = await create()
    await answer(phone, id, [[0], [], ''])
    const rest = { title: '改題', points: 30, closesAt: new Date(city.nowMs + 60_000).toISOString() }
    const saved = await officer.ok('PUT', `/admin/surveys/${id}`, { ...rest, baseVersion: version })
    expect(saved).toMatchObject({ ...rest, questions })
  })

  it('writes a choice that looks like a date as text', async () => {
    const questions = [{ kind: 'single', text: '回数', required: true, options: ['1-2', '3-4'] }]
    const { id } = await officer.ok('POST', '/admin/surveys', { ...surveyClosingIn(city, 0), questions })
    await answer(phone, id, [[0]])
    expect(await csvOf(id)).toMatch(/,'1-2\r\n$/)
  })

  it('is deleted while unanswered, and that is logged', async () => {
    await officer.ok('DELETE', `/admin/surveys/${(await create()).id}`)
    expect((await phone.ok('GET', '/surveys')).surveys).toEqual([])
    expect((await actsOf(officer)).at(-1)).toMatchObject({ kind: 'survey-deleted', title: '運動習慣', before: 10 })
  })
})

it('gives the sample city one open survey, and each day one event whose printed code works', async () => {
  for (const time of ['00:00', '23:59']) {
    city.goTo(1, time)
    const printed = await ensureSampleProgrammes(city.context)
    expect(await ensureSampleProgrammes(city.context)).toEqual(printed)
    const { events: [event, ...others] } = await phone.ok('GET', '/events')
    await phone.ok('PUT', `/events/${event.id}/entry`)
    const { awarded } = await phone.ok(
      'POST',
      `/events/${event.id}/check-in`,
      { by: 'code', code: printed.join().match(/code: ([\w-]+)/)![1] },
    )
    expect([awarded, others, (await phone.ok('GET', '/surveys')).surveys.length]).toEqual([20, [], 1])
  }
})

it('tells a second account on a phone why each item pays it nothing', async () => {
  const event = await officer.ok('POST', '/admin/events', eventOn(city, 0))
  const survey = await officer.ok('POST', '/admin/surveys', surveyClosingIn(city, 0))
  const course = await officer.ok('POST', '/admin/courses', realCourse())
  const checkIn = () => phone.ok('POST', `/events/${event.id}/check-in`, { by: 'qr', text: event.qrText })
  const answer = () => phone.ok('POST', `/surveys/${survey.id}/answers`, { revision: 1, answers: [[0], [], ''] })

  async function doEverything() {
    await phone.ok('PUT', `/events/${event.id}/entry`)
    await phone.ok('POST', `/courses/${course.id}/hits`, { hits: [0, 1, 2].map(index => hitNear(course.stops[index])) })
    const { id } = await phone.ok('POST', '/checkups', checkupOn(city.day()))
    await officer.ok('POST', `/admin/checkups/${id}/decision`, { status: 'approved' })
    const { checkups } = await phone.ok('GET', '/checkups')
    const replies = [await checkIn(), await checkIn(), await answer(), await answer(), await progressOf(phone, course)]
    return new Set([...replies, ...checkups].map(({ paidOnPhone = false }) => paidOnPhone))
  }

  expect([await doEverything(), await phone.balance()]).toEqual([new Set([false]), 100])
  await phone.ok('DELETE', '/me')
  await phone.register()
  expect([await doEverything(), await phone.balance()]).toEqual([new Set([true]), 0])
})
