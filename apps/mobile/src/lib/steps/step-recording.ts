import type { Day } from '@health-points/rules/days'
import type { Database } from '../storage/database'
import type { DayCounts } from './step-counter'
import { addDays, dayOf, daysBetween, endOfDay, startOfDay } from '@health-points/rules/days'
import { z } from 'zod'
import { defineSetting } from '../storage/settings'
import { dayCountsSchema, withCount } from './step-counter'

/** Android's Recording API, in the shape that the Pedometer of Expo SDK 59 gives it. */
export interface RecordingApi {
  isRecordingAvailableAsync: () => Promise<boolean>
  subscribeRecordingAsync: () => Promise<void>
  getStepCountAsync: (start: Date, end: Date) => Promise<{ steps: number }>
}

interface RecordingOptions {
  library: RecordingApi
  database: Database
  now: () => number
}

/** The app's copy of the steps that Play services records all day, whether or not the app runs. */
interface StepRecording {
  /** Whether Play services has taken this process's subscription. */
  isOn: () => boolean
  /** Copies these days, and subscribes if need be. `tally` has the steps that the app counted by itself. */
  update: (days: Day[], tally: DayCounts) => Promise<void>
  counts: () => Promise<DayCounts>
}

/** Play services keeps 10 × 24 hours, so the tenth day back is no longer whole. */
const WHOLE_DAYS_KEPT = 9

/** The history may begin again at a subscription, so its day is the steps before it plus those recorded since. */
const subscriptionSchema = z.object({ atMs: z.number(), stepsBefore: z.number() })

export function createStepRecording({ library, database, now }: RecordingOptions): StepRecording {
  const copied = defineSetting(database, 'account', 'recorded-steps', dayCountsSchema)
  const lastSubscription = defineSetting(database, 'account', 'recording-subscription', subscriptionSchema)
  const counts = async (): Promise<DayCounts> => await copied.read() ?? {}
  let isOn = false

  async function stepsUntilMidnight(fromMs: number): Promise<number> {
    const { steps } = await library.getStepCountAsync(new Date(fromMs), new Date(endOfDay(dayOf(fromMs))))
    return steps
  }

  async function recordedOn(day: Day): Promise<number> {
    const wholeDay = await stepsUntilMidnight(startOfDay(day))
    const subscription = await lastSubscription.read()
    if (!subscription || dayOf(subscription.atMs) !== day)
      return wholeDay
    return Math.max(wholeDay, subscription.stepsBefore + await stepsUntilMidnight(subscription.atMs))
  }

  /** A smaller read is a history that was cut short, so it never lowers the copy. */
  async function copy(days: Day[]): Promise<void> {
    for (const day of days) {
      const steps = await recordedOn(day)
      await database.transaction(async (sql) => {
        const before = await copied.read(sql)
        if (steps > (before?.[day] ?? 0))
          await copied.write(withCount(before, day, steps), sql)
      })
    }
  }

  async function subscribe(tally: DayCounts): Promise<void> {
    await library.subscribeRecordingAsync()
    const atMs = now()
    const today = dayOf(atMs)
    const counted = Math.max((await counts())[today] ?? 0, tally[today] ?? 0)
    // On a phone whose clock is fast, some of the steps already counted bear a later time than now.
    const stepsBefore = Math.max(0, counted - await stepsUntilMidnight(atMs))
    await lastSubscription.write({ atMs, stepsBefore })
  }

  async function update(days: Day[], tally: DayCounts): Promise<void> {
    if (!await library.isRecordingAvailableAsync()) {
      isOn = false
      return
    }
    const today = dayOf(now())
    const kept = daysBetween(addDays(today, -WHOLE_DAYS_KEPT), today)
    // Nothing tells whether a subscription still stands, so each process subscribes, after copying all there is.
    if (!isOn) {
      for (const day of kept)
        await copy([day]).catch(() => {})
      await subscribe(tally)
      isOn = true
    }
    await copy(days.filter(day => kept.includes(day)))
  }

  return { isOn: () => isOn, update, counts }
}
