import type { OfficerLog } from '@health-points/rules/api/officer-log'
import type { SurveyBody } from '@health-points/rules/api/surveys'
import type { Reply, TestService } from './test-service'
import { randomUUID } from 'node:crypto'
import { instantAt, yearOf } from '@health-points/rules/days'
import { signedInOfficer } from './officer'
import { registeredPhone } from './phone'

export type TestOfficer = Awaited<ReturnType<typeof signedInOfficer>>

/** Moves on to 10 January two years later, when no earlier event or survey is still listed, with new people. */
export async function freshJanuary(city: TestService) {
  const year = yearOf(city.day()) + 2
  city.nowMs = instantAt(`${year}-01-10`, '10:00')
  return { year, officer: await signedInOfficer(city), phone: await registeredPhone(city) }
}

/** What the log holds of one officer, oldest first. */
export async function actsOf(officer: TestOfficer) {
  const { acts }: OfficerLog = await officer.ok('GET', '/admin/log')
  return acts.filter(act => act.officer === officer.name).reverse()
}

export function checkupOn(date: string, fields: object = {}) {
  return { requestId: randomUUID(), date, venue: '保健センター', ...fields }
}

/** It starts at 10:00 on the day `offset` days from today. */
export function eventOn(city: TestService, offset: number, fields: object = {}) {
  return {
    title: '歩こう会',
    place: '中央公園',
    startsAt: `${city.day(offset)}T10:00:00+09:00`,
    capacity: 10,
    points: 20,
    ...fields,
  }
}

export function surveyClosingIn(city: TestService, days: number): SurveyBody {
  return {
    title: '運動習慣',
    points: 10,
    closesAt: `${city.day(days)}T17:00:00+09:00`,
    questions: [
      { kind: 'single', text: '頻度', required: true, options: ['毎日', '週1回'] },
      { kind: 'multiple', text: '場所', required: false, options: ['公園', '川沿い'] },
      { kind: 'text', text: 'ご意見', required: false },
    ],
  }
}

/** The error's code, or the status of a call that succeeded. */
export function outcomeOf({ status, body }: Reply): string | number {
  return body.error?.code ?? status
}

/** Moves on to when every deleted account must be gone. */
export async function purge(city: TestService) {
  city.goTo(30)
  await city.runDueJobs()
}
