import type { StepCounters } from '../../../src/lib/steps/step-counter'
import type { Database } from '../../../src/lib/storage/database'
import type { Call, Network } from './handset'
import { instantAt } from '@health-points/rules/days'
import { Handset } from './handset'

export const TODAY = '2027-03-16'
export const NO_HISTORY = { steps: [], vitals: [], meals: [], next: null }
export const HOTEL_PAGE = '<html><title>Welcome to the hotel</title></html>'

export const ok = (body: unknown) => ({ status: 200, body })
export const refusal = (status: number, code: string, message = code) => ({ status, body: { error: { code, message } } })
export const noReply = () => Promise.reject(new Error('timeout'))
export const weight = (value1: number, day = TODAY, time = '07:00') => ({ type: 'weight' as const, value1, measuredAt: new Date(instantAt(day, time)).toISOString() })

export function signInReply(id: string) {
  return { token: `token-of-${id}`, user: { id, nickname: id, birthYear: 1954, sex: null, registeredOn: '2027-01-01', heightCm: null, company: null, groups: [] } }
}

interface Script {
  nowMs: number
  sync: Network
  history: Network
  calls: Call[]
}

/** A signed-in phone whose service accepts everything, until the test scripts other replies. */
export async function scriptedPhone(counters?: (database: Database, now: () => number) => StepCounters, extraSenders?: Array<() => Promise<void>>) {
  const script: Script = {
    nowMs: instantAt(TODAY, '11:47'),
    sync: async () => ok({ balance: 0, refused: [] }),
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
