import type { Day } from '@health-points/rules/days'
import type { StepCounter, StepCounters } from '../../../src/lib/steps/step-counter'
import type { Database } from '../../../src/lib/storage/database'
import type { Call, Network, Reply } from './handset'
import { randomUUID } from 'node:crypto'
import { SERVICE_TIME_HEADER } from '@health-points/rules/api/common'
import { instantAt } from '@health-points/rules/days'
import { Handset } from './handset'

export const TODAY = '2027-03-16'
export const NO_HISTORY = { steps: [], vitals: [], meals: [], next: null }
export const HOTEL_PAGE = '<html><title>Welcome to the hotel</title></html>'

export const ok = (body: unknown) => ({ status: 200, body })
export const noReply = () => Promise.reject(new Error('timeout'))
export const accept = async () => ok({ balance: 0, refused: [] })

export function refusal(status: number, code: string, message = code) {
  return { status, body: { error: { code, message } } }
}

/** The reply with the mark that only the API's own have. */
export function sentAt(serviceMs: number, reply: Reply): Reply {
  return { ...reply, headers: { [SERVICE_TIME_HEADER]: new Date(serviceMs).toISOString() } }
}

export function weight(value1: number, day = TODAY, time = '07:00') {
  return { type: 'weight' as const, value1, measuredAt: new Date(instantAt(day, time)).toISOString() }
}

export function downloadedWeight(value1: number, day = TODAY) {
  const reading = weight(value1, day)
  return { ...reading, id: randomUUID(), updatedAt: reading.measuredAt }
}

export function counterOf(stepsOn: (day: Day) => number | undefined): StepCounter {
  return {
    access: async () => 'granted',
    request: async () => {},
    openSettings: async () => {},
    read: async (days, report) => days.forEach(day => report(day, stepsOn(day) ?? 0)),
  }
}

/** A health platform that holds these totals. */
export function platformWith(walked: Record<Day, number>) {
  return () => ({ platform: counterOf(day => walked[day]) })
}

export function signInReply(id: string) {
  const profile = { nickname: id, birthYear: 1954, sex: null, heightCm: null, company: null, groups: [] }
  return { token: `token-of-${id}`, user: { ...profile, id, registeredOn: '2027-01-01' } }
}

interface Script {
  nowMs: number
  sync: Network
  history: Network
  calls: Call[]
}

/** A signed-in phone whose service accepts everything, until the test scripts other replies. */
export async function scriptedPhone(
  counters?: (database: Database, now: () => number) => StepCounters,
  extraSenders?: Array<() => Promise<void>>,
) {
  const script: Script = {
    nowMs: instantAt(TODAY, '11:47'),
    sync: accept,
    history: async () => ok(NO_HISTORY),
    calls: [],
  }
  const now = () => script.nowMs
  const handset = await new Handset({
    now,
    extraSenders,
    counters: database => counters?.(database, now) ?? {},
    network(call) {
      script.calls.push(call)
      return call.path === '/sync' ? script.sync(call) : script.history(call)
    },
  }).launch()
  await handset.session.signIn(signInReply('ume'))
  return {
    script,
    handset,
    /** Everything of one kind that was posted, in order. */
    sent: (kind: 'steps' | 'vitals' | 'meals') => script.calls.flatMap(call => call.body?.[kind] ?? []),
  }
}
