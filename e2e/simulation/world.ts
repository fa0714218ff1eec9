import type { SignInReply } from '@health-points/rules/api/register'
import type { StepCounter } from '../../apps/mobile/src/lib/steps/step-counter'
import type { Call } from '../../apps/mobile/test/lib/support/handset'
import type { TestService } from '../../apps/server/test/support/test-service'
import type { Change, Fault, Happening, Trip } from './events'
import { addDays, dayOf, endOfDay, instantAt, MINUTE_MS } from '@health-points/rules/days'
import { expect } from 'vitest'
import { Handset } from '../../apps/mobile/test/lib/support/handset'
import { HOTEL_PAGE, refusal } from '../../apps/mobile/test/lib/support/scripted-phone'
import { closeDays } from '../../apps/server/src/features/sync/close-days'
import { Diary } from './diary'

/** The service believes the phone's word for an entry's time for 30 days. */
const LONGEST_HISTORY_DAYS = 28

const FAULTY_REPLIES: Partial<Record<Fault, { status: number, body: unknown }>> = {
  tooFast: refusal(429, 'too_many_requests'),
  serverError: refusal(503, 'unavailable'),
  gatewayPage: { status: 502, body: '<h1>Bad Gateway</h1>' },
  hotelPage: { status: 200, body: HOTEL_PAGE },
  hotelLogin: { status: 401, body: HOTEL_PAGE },
}

export function readingText(reading: { type: string, value1: number, value2?: number | null, value3?: number | null, measuredAt: string }) {
  return [reading.type, reading.value1, reading.value2, reading.value3, Date.parse(reading.measuredAt)].join(' ')
}

/** One resident with a phone, and a network that misbehaves between it and the real service. */
export class World {
  readonly diary
  readonly handset
  private trips: Trip[] = []
  /** Calls that the phone gave up on, and that have yet to reach the service. */
  private stragglers: Call[] = []
  private clockErrorMs = 0
  private crashed = false

  constructor(private readonly city: TestService, private readonly account: SignInReply) {
    this.diary = new Diary(account.user.registeredOn)
    const platform: StepCounter = {
      access: async () => 'granted',
      request: async () => {},
      openSettings: async () => {},
      read: async (days, report) => days.forEach(day => report(day, this.diary.walked.get(day) ?? 0)),
    }
    this.handset = new Handset({ network: call => this.travel(call), now: () => city.nowMs - this.clockErrorMs, counters: () => ({ platform }) })
  }

  /** By the phone's clock. */
  private day(daysAgo = 0) {
    return addDays(dayOf(this.city.nowMs - this.clockErrorMs), -daysAgo)
  }

  private async arrive({ method, path, body, token }: Call) {
    const reply = await this.city.call(method, path, { body, token })
    for (const total of body?.steps ?? [])
      this.diary.deliver(total, this.city.day())
    return reply
  }

  private async travel(call: Call) {
    const { fault, meanwhile } = this.trips.shift() ?? {}
    this.city.nowMs += 50
    const reply = !fault || fault === 'lostReply' ? await this.arrive(call) : FAULTY_REPLIES[fault]
    if (fault === 'timeout')
      this.stragglers.push(call)
    if (meanwhile)
      await this.change(meanwhile)
    if (!reply || fault === 'lostReply')
      throw new Error('no reply')
    return reply
  }

  private async saveReading({ values, daysAgo }: Extract<Change, { values: unknown }>, id?: string) {
    const reading = { ...values, measuredAt: new Date(instantAt(this.day(daysAgo), '00:00')).toISOString() }
    this.diary.writeReading(await this.handset.phone.records.saveVital({ ...reading, id }), readingText(reading), this.day(daysAgo), this.day())
  }

  /** The diary is written only after the phone has said "saved". */
  private async change(change: Change) {
    const { diary, handset: { phone: { records } } } = this
    if ('pick' in change) {
      const id = diary.changeableReading(change.pick, this.day())
      if (id)
        await (change.kind === 'edit' ? this.saveReading(change, id) : records.deleteVital(id).then(() => diary.readings.delete(id)))
      return
    }
    const day = this.day(change.daysAgo)
    switch (change.kind) {
      case 'enter': return this.saveReading(change)
      case 'walk': return void diary.walked.set(day, change.steps)
      case 'note': return records.setMealNote(day, change.note).then(() => void (diary.mealsOn(day).note = change.note))
      case 'meals':
        for (const slot of change.slots) {
          await records.setMeal(day, slot, change.eaten)
          diary.mealsOn(day).eaten[change.eaten ? 'add' : 'delete'](slot)
        }
    }
  }

  private async sync(trips: Trip[], byTimer: boolean) {
    this.trips = [...trips]
    await (byTimer ? this.handset.phone.sync.run().catch(() => {}) : this.handset.phone.refreshNow())
    this.trips = []
  }

  private async passMidnights({ days, minutesPast, jobRuns }: Extract<Happening, { kind: 'midnight' }>) {
    if (this.city.day(days) > addDays(this.account.user.registeredOn, LONGEST_HISTORY_DAYS))
      return
    this.city.nowMs = Math.max(this.city.nowMs, endOfDay(this.city.day(days - 1)) + minutesPast * MINUTE_MS)
    if (jobRuns)
      await closeDays(this.city.context)
  }

  private crashAfter(statements: number) {
    this.handset.beforeStatement = () => {
      if (--statements === 0) {
        this.crashed = true
        this.handset.kill()
      }
    }
  }

  private async deliverStragglers() {
    for (const call of this.stragglers.splice(0).reverse())
      await this.arrive(call)
  }

  private async restart() {
    this.handset.beforeStatement = undefined
    this.crashed = false
    await this.handset.launch()
  }

  private play(happening: Happening) {
    switch (happening.kind) {
      case 'sync': return this.sync(happening.trips, happening.byTimer)
      case 'midnight': return this.passMidnights(happening)
      case 'restart': return this.restart()
      case 'crash': return this.crashAfter(happening.afterStatements)
      case 'clockError': return void (this.clockErrorMs = happening.minutesBehind * MINUTE_MS)
      case 'lateArrival': return this.deliverStragglers()
      default: return this.change(happening)
    }
  }

  /** Plays a history, and then lets the phone sync once over a sound network. */
  async live(history: Happening[]) {
    await this.restart()
    await this.handset.session.signIn(this.account)
    for (const happening of history) {
      this.city.nowMs += 5000
      try {
        await this.play(happening)
      }
      catch (error) {
        expect(this.crashed, String(error)).toBe(true)
      }
      if (this.crashed)
        await this.restart()
    }
    this.clockErrorMs = 0
    await this.restart()
    await this.handset.phone.flushQueue()
    await this.deliverStragglers()
  }
}
