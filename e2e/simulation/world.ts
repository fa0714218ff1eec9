import type { SignInReply } from '@health-points/rules/api/register'
import type { Day } from '@health-points/rules/days'
import type { DayLog } from '../../apps/mobile/src/lib/records/day-log'
import type { StepCounter } from '../../apps/mobile/src/lib/steps/step-counter'
import type { Call, Reply } from '../../apps/mobile/test/lib/support/handset'
import type { TestService } from '../../apps/server/test/support/test-service'
import type { Change, Fault, Happening, Trip } from './events'
import { residentSchema } from '@health-points/rules/api/register'
import { addDays, dayOf, endOfDay, instantAt, MINUTE_MS } from '@health-points/rules/days'
import { MEAL_SLOTS } from '@health-points/rules/meals'
import { expect } from 'vitest'
import { Handset } from '../../apps/mobile/test/lib/support/handset'
import { counterOf, HOTEL_PAGE, refusal } from '../../apps/mobile/test/lib/support/scripted-phone'
import { closeDays } from '../../apps/server/src/features/sync/close-days'
import { TestPhone } from '../../apps/server/test/support/phone'
import { claim } from '../../apps/server/test/support/transfer'
import { Diary, mealText, readingText } from './diary'

/** The service believes the phone's word for an entry's time for 30 days. */
const LONGEST_HISTORY_DAYS = 28

const FAULTY_REPLIES: Partial<Record<Fault, Reply>> = {
  tooOld: refusal(426, 'app_too_old'),
  tooFast: refusal(429, 'too_many_requests'),
  serverError: refusal(503, 'unavailable'),
  gatewayPage: { status: 502, body: '<h1>Bad Gateway</h1>' },
  hotelPage: { status: 200, body: HOTEL_PAGE },
  hotelLogin: { status: 401, body: HOTEL_PAGE },
}

/** In the diary's terms. */
export function pageOf({ vitals, meals }: DayLog) {
  return {
    readings: vitals.map(reading => readingText(reading.id, reading)).sort(),
    meals: mealText(MEAL_SLOTS.filter(slot => meals.eaten[slot]), meals.note),
  }
}

/** One resident with a phone, and a network that misbehaves between it and the real service. */
export class World {
  readonly diary
  handset!: Handset
  private trips: Trip[] = []
  /** Calls that the phone gave up on, and that have yet to reach the service. */
  private stragglers: Call[] = []
  private downloadsToFail = 0
  private clockErrorMs = 0
  private crashed = false

  constructor(private readonly city: TestService, public account: SignInReply) {
    this.diary = new Diary(account.user.registeredOn)
  }

  private counter(source: 'platform' | 'sensor'): StepCounter {
    const isAllowed = () => source === 'sensor' || this.diary.isPlatformLinked
    const counter = counterOf(day => this.diary.counts[source].get(day))
    return { ...counter, access: async () => isAllowed() ? 'granted' : 'notGranted' }
  }

  private async signInOnEmptyPhone() {
    this.handset = new Handset({
      network: call => this.travel(call),
      now: () => this.city.nowMs + this.clockErrorMs,
      counters: () => ({ platform: this.counter('platform'), sensor: this.counter('sensor') }),
    })
    await this.restart()
    await this.handset.session.signIn(this.account)
  }

  /** By the app's clock. */
  private day(daysAgo = 0) {
    return addDays(dayOf(this.handset.clock.now()), -daysAgo)
  }

  private async arrive({ method, path, body, token }: Call) {
    const reply = await this.city.call(method, path, { body, token })
    for (const total of body?.steps ?? [])
      this.diary.deliver(total, this.city.day())
    return reply
  }

  private async travel(call: Call) {
    if (call.path.startsWith('/history') && this.downloadsToFail-- > 0)
      throw new Error('too slow')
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
    const day = this.day(daysAgo)
    const reading = { ...values, measuredAt: new Date(instantAt(day, '00:00')).toISOString() }
    const savedId = await this.handset.phone.records.saveVital({ ...reading, id })
    this.diary.writeReading(savedId, reading, day, this.day())
  }

  /** The resident can change only a reading that the phone shows. */
  private async changeReading(change: Extract<Change, { pick: unknown }>) {
    const { records } = this.handset.phone
    const picked = this.diary.changeableReading(change.pick, this.day())
    const shown = picked ? (await records.dayLog(picked.day)).vitals : []
    const id = shown.find(reading => reading.id === picked?.id)?.id
    if (!id)
      return
    if (change.kind === 'edit')
      return this.saveReading(change, id)
    await records.deleteVital(id)
    this.diary.readings.delete(id)
  }

  private async typeNote(day: Day, note: string) {
    const { records } = this.handset.phone
    const seen = await records.dayLog(day)
    await records.setMealNote(day, note, seen)
    Object.assign(this.diary.mealsOn(day), seen.complete ? { note, addition: '' } : { addition: note })
  }

  private async walk({ legs }: Extract<Change, { kind: 'walks' }>) {
    for (const { steps, isPlatformLinked, isAppOpen } of legs) {
      this.diary.isPlatformLinked = isPlatformLinked
      this.diary.walk(this.day(), steps)
      if (isAppOpen)
        await this.handset.phone.steps.readToday()
    }
  }

  /** The diary is written only after the phone has said "saved". */
  private async change(change: Change) {
    if ('pick' in change)
      return this.changeReading(change)
    if (change.kind === 'walks')
      return this.walk(change)
    const day = this.day(change.daysAgo)
    switch (change.kind) {
      case 'enter': return this.saveReading(change)
      case 'platformSays': return void this.diary.counts.platform.set(day, change.steps)
      case 'note': return this.typeNote(day, change.note)
      case 'meals':
        for (const slot of change.slots) {
          await this.handset.phone.records.setMeal(day, slot, change.eaten)
          this.diary.mealsOn(day).eaten[change.eaten ? 'add' : 'delete'](slot)
        }
    }
  }

  /** At any moment, a day's page shows everything or says that it does not. */
  private async look(day: Day) {
    const log = await this.handset.phone.records.dayLog(day)
    if (log.complete)
      expect(pageOf(log), 'a page that claims to be complete').toEqual(this.diary.page(day))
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

  /** Entries dated by a clock that is ahead may rightly be refused, so such a clock first gets one reply. */
  private async correctFastClock() {
    if (this.handset.clock.now() <= this.city.nowMs)
      return
    await this.restart()
    await this.handset.api.get('/me', residentSchema)
    expect(this.handset.clock.now(), 'the clock after a reply').toBe(this.city.nowMs)
  }

  private async syncOverSoundNetwork() {
    this.downloadsToFail = 0
    await this.restart()
    // A clock that is behind learns of the new day, whose steps are then read.
    await this.handset.api.get('/me', residentSchema)
    await this.handset.phone.flushQueue()
    // When a platform's total shrinks to a fragment, the pedometer's follows it one read later.
    await this.handset.phone.steps.readWeek()
    if (this.handset.timers.size > 0)
      await this.handset.phone.sync.run()
    await this.deliverStragglers()
  }

  private async moveToNewPhone(failedDownloads: number) {
    await this.syncOverSoundNetwork()
    const issued = await this.city.call('POST', '/transfer-codes', { token: this.account.token })
    this.account = (await claim(new TestPhone(this.city), issued.body.code)).body
    this.diary.changePhones()
    this.downloadsToFail = failedDownloads
    await this.signInOnEmptyPhone()
  }

  private play(happening: Happening) {
    switch (happening.kind) {
      case 'sync': return this.sync(happening.trips, happening.byTimer)
      case 'midnight': return this.passMidnights(happening)
      case 'restart': return this.restart()
      case 'crash': return this.crashAfter(happening.afterStatements)
      case 'clockError': return void (this.clockErrorMs = happening.minutesAhead * MINUTE_MS)
      case 'lateArrival': return this.deliverStragglers()
      case 'newPhone': return this.moveToNewPhone(happening.failedDownloads)
      case 'look': return this.look(this.day(happening.daysAgo))
      default: return this.change(happening)
    }
  }

  /** Plays a history, and then lets the phone sync once over a sound network. */
  async live(history: Happening[]) {
    await this.signInOnEmptyPhone()
    for (const happening of history) {
      this.city.nowMs += 5000
      try {
        await this.play(happening)
      }
      catch (error) {
        if (!this.crashed)
          throw error
      }
      if (this.crashed)
        await this.restart()
      await this.correctFastClock()
    }
    await this.syncOverSoundNetwork()
  }
}
