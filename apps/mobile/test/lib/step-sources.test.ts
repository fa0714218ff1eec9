import type { Day } from '@health-points/rules/days'
import type { Access, StepCounters } from '../../src/lib/steps/step-counter'
import type { Sample } from './support/fake-step-libraries'
import { addDays, DAY_MS, endOfDay, instantAt, startOfDay } from '@health-points/rules/days'
import { stepPoints } from '@health-points/rules/steps'
import { afterEach, describe, expect, it, vi } from 'vitest'
import { createHealthConnect } from '../../src/lib/steps/health-connect'
import { createHealthKit } from '../../src/lib/steps/health-kit'
import { createAndroidPedometer, createIosPedometer } from '../../src/lib/steps/pedometer'
import { dayCountsSchema } from '../../src/lib/steps/step-counter'
import { defineSetting } from '../../src/lib/storage/settings'
import { FakeHealthConnect, FakeHealthKit, FakePedometer } from './support/fake-step-libraries'
import { scriptedPhone, TODAY } from './support/scripted-phone'

const day = (offset: number) => addDays(TODAY, offset)
const walk = (on: Day, count: number, from?: Sample['from']): Sample => ({ start: instantAt(on, '08:00'), end: instantAt(on, '09:00'), count, from })

async function stepPhone(os: 'ios' | 'android', { link = true, sensor = false } = {}) {
  const [healthConnect, healthKit, pedometer] = [new FakeHealthConnect(), new FakeHealthKit(), new FakePedometer()]
  const openUrl = vi.fn(async () => {})
  let counters: StepCounters
  pedometer.available = sensor
  const { script, handset, sent } = await scriptedPhone((database, now) => {
    const options = { library: pedometer.library(os, now), now, openSettings: async () => {} }
    return counters = os === 'ios'
      ? { platform: createHealthKit(healthKit.library(), openUrl), sensor: createIosPedometer(options) }
      : { platform: createHealthConnect(healthConnect.library(), defineSetting(database, 'account', 'typed', dayCountsSchema), openUrl), sensor: createAndroidPedometer(options, database) }
  })
  if (link)
    await handset.phone.linkSteps()
  return {
    script,
    handset,
    sent,
    openUrl,
    healthConnect,
    healthKit,
    pedometer,
    platform: os === 'ios' ? healthKit : healthConnect,
    listen: () => counters.sensor!.watch!(() => {}),
    /** Syncs, and gives the phone's totals by day. */
    async totals() {
      await handset.phone.flushQueue()
      return Object.fromEntries((await handset.phone.records.stepDays({ from: day(-30), to: day(30) })).map(({ date, steps }) => [date, steps]))
    },
    async state() {
      await handset.phone.steps.readWeek()
      return handset.phone.steps.status.getState().state
    },
  }
}

afterEach(() => void vi.useRealTimers())

describe.each(['android', 'ios'] as const)('the health platform on %s', (os) => {
  it('counts a phone and a watch once', async () => {
    const { platform, totals } = await stepPhone(os)
    platform.samples = [walk(TODAY, 12_500), walk(TODAY, 12_200, 'watch')]
    expect(await totals()).toEqual({ [TODAY]: 12_500 })
  })

  it('leaves out steps that were typed in', async () => {
    const { platform, totals } = await stepPhone(os)
    platform.samples = [walk(TODAY, 50), walk(TODAY, 5000, 'typed')]
    expect(await totals()).toEqual({ [TODAY]: 50 })
  })

  it('is never negative when more was typed than the total', async () => {
    const { platform, totals, sent } = await stepPhone(os)
    platform.samples = [walk(TODAY, 5000, 'typed')]
    platform.forcedTotal = 3000
    platform.readsLeft = os === 'android' ? 1 : 2
    expect(await totals()).toEqual({})
    expect(sent('steps')).toEqual([])
  })

  it('takes all of a whole-day record that is read at 11:47', async () => {
    const { platform, totals } = await stepPhone(os)
    platform.samples = [{ start: startOfDay(TODAY), end: endOfDay(TODAY), count: 9878 }]
    expect(await totals()).toEqual({ [TODAY]: 9878 })
  })

  // Summer time began in Los Angeles two days before TODAY.
  it.each(['Asia/Tokyo', 'America/Los_Angeles', 'Asia/Kolkata'])('gives the same days in %s, cut at 15:00Z', async (zone) => {
    vi.stubEnv('TZ', zone)
    const { platform, totals } = await stepPhone(os)
    platform.samples = [-5, -1].flatMap((offset) => {
      const midnight = Date.parse(`${day(offset)}T15:00:00Z`)
      return [{ start: midnight - 1000, end: midnight, count: 3 }, { start: midnight, end: midnight + 1000, count: 2 }]
    })
    expect(await totals()).toEqual({ [day(-5)]: 3, [day(-4)]: 2, [day(-1)]: 3, [TODAY]: 2 })
  })

  it('gives the same days when the phone writes dates in the Japanese calendar', async ({ onTestFinished }) => {
    onTestFinished(() => void vi.restoreAllMocks())
    const japanese = new Intl.DateTimeFormat('ja-JP-u-ca-japanese')
    vi.spyOn(Intl, 'DateTimeFormat').mockReturnValue(japanese)
    for (const method of ['toLocaleDateString', 'toLocaleString'] as const)
      vi.spyOn(Date.prototype, method).mockReturnValue(japanese.format(startOfDay(TODAY)))
    const { platform, totals } = await stepPhone(os)
    platform.samples = [walk(day(-1), 4000)]
    expect(await totals()).toEqual({ '2027-03-15': 4000 })
  })

  it('keeps a stored total, and its state, when a read fails; and the total when one is empty', async () => {
    const { platform, totals, state } = await stepPhone(os)
    platform.samples = [walk(TODAY, 8100)]
    await totals()
    platform.readsLeft = 0
    expect([await totals(), await state()]).toEqual([{ [TODAY]: 8100 }, 'linked'])
    Object.assign(platform, { readsLeft: Infinity, samples: [] })
    expect([await totals(), await state()]).toEqual([{ [TODAY]: 8100 }, 'linkedEmpty'])
  })

  it('fills in three days on which the app stayed closed', async () => {
    const { platform, totals, script, handset } = await stepPhone(os)
    platform.samples = [walk(TODAY, 4100), walk(day(1), 6200), walk(day(2), 8300)]
    script.nowMs += 3 * DAY_MS
    await handset.launch()
    expect(await totals()).toEqual({ [TODAY]: 4100, [day(1)]: 6200, [day(2)]: 8300 })
  })

  it('reads today and the seven days before, and no others', async () => {
    const { platform, totals } = await stepPhone(os)
    platform.samples = [{ start: startOfDay(day(-7)) - 60_000, end: startOfDay(day(-7)) + 60_000, count: 200 }]
    expect(await totals()).toEqual({ [day(-7)]: 100 })
  })

  it('rounds 3,999.6 down, on the phone and in what it sends', async () => {
    const { platform, totals, sent } = await stepPhone(os)
    platform.samples = [walk(TODAY, 3999.6)]
    expect(await totals()).toEqual({ [TODAY]: 3999 })
    expect(sent('steps').map(({ steps }) => [steps, stepPoints(steps)])).toEqual([[3999, 0]])
  })

  it('sends a total only when it has changed, up or down, and never an impossible one', async () => {
    const { platform, totals, sent } = await stepPhone(os)
    for (const count of [8100, 8100, 7900, 200_001]) {
      platform.samples = [walk(TODAY, count)]
      await totals()
    }
    expect(sent('steps').map(({ steps }) => steps)).toEqual([8100, 7900])
  })

  it('does not prompt or query until the resident links it', async () => {
    const { platform, healthKit, state, handset } = await stepPhone(os, { link: false })
    platform.samples = [walk(TODAY, 500)]
    expect([await state(), platform.prompts, healthKit.queriedBeforeAsking]).toEqual(['notLinked', 0, false])
    await Promise.all([handset.phone.linkSteps(), handset.phone.linkSteps()])
    expect([await state(), platform.prompts]).toEqual(['linked', 1])
  })

  it('reports a denial as honestly as the platform allows', async () => {
    const { platform, state, handset } = await stepPhone(os, { link: false })
    Object.assign(platform, { willAllow: false, samples: [walk(TODAY, 500)] })
    await handset.phone.linkSteps()
    expect(await state()).toBe(os === 'ios' ? 'linkedEmpty' : 'notLinked')
  })
})

describe('health Connect', () => {
  it('keeps two days when the quota runs out on the third, and asks for the rest first next time', async () => {
    const { healthConnect, totals } = await stepPhone('android')
    healthConnect.samples = Array.from({ length: 8 }, (_, index) => walk(day(-index), 5000))
    for (const daysKnown of [2, 4, 6, 8]) {
      healthConnect.readsLeft = 2
      expect(Object.keys(await totals())).toHaveLength(daysKnown)
    }
  })

  it('finds typed steps past the first thousand records', async () => {
    const { healthConnect, totals } = await stepPhone('android')
    healthConnect.samples = [...Array.from({ length: 1200 }, () => walk(TODAY, 2)), walk(TODAY, 5000, 'typed')]
    expect(await totals()).toEqual({ [TODAY]: 2400 })
  })

  it('keeps the last known deduction, across a restart, when a bad record fails the raw read', async () => {
    const { healthConnect, totals, handset } = await stepPhone('android')
    healthConnect.samples = [walk(TODAY, 50), walk(TODAY, 5000, 'typed')]
    await totals()
    await handset.launch()
    healthConnect.hasBadRecord = true
    healthConnect.samples.push(walk(TODAY, 700))
    expect(await totals()).toEqual({ [TODAY]: 750 })
  })

  it.each([
    { sdkStatus: 1, sensor: false, expected: 'noSensor' },
    { sdkStatus: 2, sensor: false, expected: 'needsInstall' },
    { sdkStatus: 1, sensor: true, expected: 'onlyWhileOpen' },
    { sdkStatus: 3, sensor: true, expected: 'onlyWhileOpen' },
  ])('is $expected with SDK status $sdkStatus and sensor $sensor', async ({ sdkStatus, sensor, expected }) => {
    const { healthConnect, state } = await stepPhone('android', { link: false, sensor })
    healthConnect.sdkStatus = sdkStatus
    expect(await state()).toBe(expected)
  })

  it('leads to the store when it needs installing', async () => {
    const { healthConnect, handset, openUrl } = await stepPhone('android', { link: false })
    healthConnect.sdkStatus = 2
    await handset.phone.linkSteps()
    expect(openUrl).toHaveBeenCalledExactlyOnceWith('market://details?id=com.google.android.apps.healthdata')
  })
})

describe('the pedometer', () => {
  it('adds to the saved tally after a restart on Android, without the first event', async () => {
    const { pedometer, handset, listen, totals } = await stepPhone('android', { link: false, sensor: true })
    const stop = listen()
    ;[1, 4121].forEach(steps => pedometer.emit(steps))
    expect(await totals()).toEqual({ [TODAY]: 4120 })
    stop()
    await handset.launch()
    listen()
    ;[1, 301].forEach(steps => pedometer.emit(steps))
    expect(await totals()).toEqual({ [TODAY]: 4420 })
  })

  it('starts a new tally at midnight on Android', async () => {
    const { pedometer, script, listen, totals } = await stepPhone('android', { link: false, sensor: true })
    listen()
    script.nowMs = Date.parse(`${TODAY}T14:59:59Z`)
    ;[1, 101].forEach(steps => pedometer.emit(steps))
    script.nowMs += 1000
    ;[103, 105].forEach(steps => pedometer.emit(steps))
    expect(await totals()).toEqual({ [TODAY]: 100, [day(1)]: 2 })
  })

  it('does not book earlier days to the day on which Android resumes the app', async () => {
    const { pedometer, script, listen, totals } = await stepPhone('android', { link: false, sensor: true })
    listen()
    ;[1, 101].forEach(steps => pedometer.emit(steps))
    script.nowMs += 2 * DAY_MS
    ;[16_101, 16_131].forEach(steps => pedometer.emit(steps))
    expect(await totals()).toEqual({ [TODAY]: 100, [day(2)]: 30 })
  })

  it('does not pass the cut-off oldest day for a total on iOS', async () => {
    const { pedometer, totals, state } = await stepPhone('ios', { link: false, sensor: true })
    pedometer.samples = [-7, -6].map(offset => ({ start: startOfDay(day(offset)), end: endOfDay(day(offset)), count: 9000 }))
    expect([await totals(), await state()]).toEqual([{ [day(-6)]: 9000 }, 'sensorOnly'])
  })

  it('gives way to a lower platform total, and does not come back when the phone is locked', async () => {
    const { pedometer, healthKit, totals } = await stepPhone('ios', { sensor: true })
    pedometer.samples = [walk(TODAY, 4100)]
    expect(await totals()).toEqual({ [TODAY]: 4100 })
    healthKit.samples = [walk(TODAY, 3950)]
    expect(await totals()).toEqual({ [TODAY]: 3950 })
    healthKit.readsLeft = 0
    expect(await totals()).toEqual({ [TODAY]: 3950 })
  })
})

it('asks again for the pedometer alone, and opens its settings, once the platform is linked', async () => {
  let access: Access = 'notGranted'
  const counter = () => ({ access: async (): Promise<Access> => 'granted', request: vi.fn(async () => {}), read: async () => {}, openSettings: vi.fn(async () => {}) })
  const [platform, sensor] = [counter(), { ...counter(), access: async () => access, request: async () => void (access = 'granted') }]
  const { steps } = (await scriptedPhone(() => ({ platform, sensor }))).handset.phone
  await steps.requestSensor()
  await steps.openSensorSettings()
  expect(steps.status.getState()).toMatchObject({ platform: 'granted', sensor: 'granted' })
  expect([sensor.openSettings, platform.openSettings, platform.request].map(call => call.mock.calls.length)).toEqual([1, 0, 0])
})

it('sends the queue although a platform never answers', async () => {
  const never = () => new Promise<never>(() => {})
  const { handset, script } = await scriptedPhone(() => ({ platform: { access: never, request: never, read: never, openSettings: never } }))
  vi.useFakeTimers()
  await Promise.all([handset.phone.flushQueue(), vi.advanceTimersByTimeAsync(10_000)])
  expect(script.calls[0]?.path).toBe('/sync')
})
