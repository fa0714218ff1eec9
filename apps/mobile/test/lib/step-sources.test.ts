import { daysBetween, endOfDay, startOfDay } from '@health-points/rules/days'
import { stepPoints } from '@health-points/rules/steps'
import { afterEach, describe, expect, it, vi } from 'vitest'
import { SDK_STATUS } from './support/fake-step-libraries'
import { scriptedPhone, TODAY } from './support/scripted-phone'
import { BOTH_SYSTEMS, day, stepPhone, walk } from './support/step-phone'

const typed = (count: number, at = '10:00') => walk(TODAY, count, { at, from: 'typed' })
const watched = (count: number, at = '08:00') => walk(TODAY, count, { at, from: 'watch' })
const dailyWalks = (first: number, last: number) => daysBetween(day(first), day(last)).map(on => walk(on, 5000))

afterEach(() => void vi.useRealTimers())

describe.each(BOTH_SYSTEMS)('the health platform on %s', (os) => {
  it.each([
    ['a phone and a watch over the same hour', [walk(TODAY, 12_500), watched(12_200)], 12_500],
    ['50 walked and 5,000 typed in', [walk(TODAY, 50), typed(5000)], 50],
    ['8,000 walked and 5,000 typed over the same hour', [walk(TODAY, 8000), typed(5000, '08:00')], 8000],
    ['the same with a watch', [walk(TODAY, 8000), watched(7900), typed(5000, '08:00'), typed(700)], 8000],
    ['a watch that counted more than the total', [walk(TODAY, 8000), watched(8300), typed(5000, '08:00')], 8000],
    ['a phone, a watch and typing at different hours', [walk(TODAY, 3000), watched(2000, '06:00'), typed(5000)], 5000],
    ['a whole-day record, read at 11:47', [{ start: startOfDay(TODAY), end: endOfDay(TODAY), count: 9878 }], 9878],
  ])('counts what was walked, given %s', async (_, samples, steps) => {
    const { platform, totals } = await stepPhone(os)
    platform.samples = samples
    expect(await totals()).toEqual({ [TODAY]: steps })
  })

  it('is never negative when more was typed than the total', async () => {
    const { platform, totals, sent } = await stepPhone(os)
    Object.assign(platform, { samples: [typed(5000)], forcedTotal: 3000 })
    expect(await totals()).toEqual({})
    expect(sent('steps')).toEqual([])
  })

  // Summer time began in Los Angeles two days before TODAY.
  it.each([
    'Asia/Tokyo',
    'America/Los_Angeles',
    'Asia/Kolkata',
  ])('gives the same days in %s, cut at 15:00Z', async (zone) => {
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

  it('usually reads today and the seven days before, and no others', async () => {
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

  it('is not asked for again when only the pedometer is missing', async () => {
    const { platform, pedometer, handset } = await stepPhone(os, { sensor: true })
    pedometer.granted = false
    await handset.phone.linkSteps()
    expect([platform.prompts, pedometer.prompts, pedometer.granted]).toEqual([1, 1, true])
  })
})

describe.each(BOTH_SYSTEMS)('an absence on %s', (os) => {
  it('of three days is filled in', async () => {
    const { platform, reopen } = await stepPhone(os)
    platform.samples = [walk(TODAY, 4100), walk(day(1), 6200), walk(day(2), 8300)]
    expect(await reopen(day(3))).toEqual({ [TODAY]: 4100, [day(1)]: 6200, [day(2)]: 8300 })
  })

  it('of 45 days is filled in for the last 30', async () => {
    const { platform, reopen } = await stepPhone(os)
    platform.samples = dailyWalks(1, 45)
    expect(Object.keys(await reopen(day(45)))).toEqual(daysBetween(day(15), day(45)))
  })

  it('is still filled in when the first read fails and the app is restarted', async () => {
    const { platform, reopen } = await stepPhone(os, { sensor: true })
    Object.assign(platform, { samples: dailyWalks(1, 20), readsLeft: 0 })
    expect(await reopen(day(20))).toEqual({})
    platform.readsLeft = Infinity
    expect(Object.keys(await reopen(day(21)))).toEqual(daysBetween(day(1), day(20)))
  })

  it('before a reinstall is filled in, although the pedometer is allowed and read first', async () => {
    const { platform, handset, totals } = await stepPhone(os, { link: false, sensor: true })
    platform.samples = dailyWalks(-20, 0)
    await totals()
    await handset.phone.linkSteps()
    expect(Object.keys(await totals())).toEqual(daysBetween(day(-20), TODAY))
  })
})

describe('health Connect', () => {
  it('keeps two days when the quota runs out on the third, and asks for the rest first next time', async () => {
    const { healthConnect, totals } = await stepPhone('android')
    healthConnect.samples = dailyWalks(-7, 0)
    for (const daysKnown of [2, 4, 6, 8]) {
      healthConnect.readsLeft = 2
      expect(Object.keys(await totals())).toHaveLength(daysKnown)
    }
  })

  it('finds typed steps past the first thousand records', async () => {
    const { healthConnect, totals } = await stepPhone('android')
    healthConnect.samples = [...Array.from({ length: 1200 }, () => walk(TODAY, 2)), typed(5000)]
    expect(await totals()).toEqual({ [TODAY]: 2400 })
  })

  it.each([
    { typedAt: '10:00', isInTotal: true },
    { typedAt: '08:00', isInTotal: false },
  ])('keeps the last deduction when a bad record fails the raw read: %o', async ({ typedAt }) => {
    const { healthConnect, totals, reopen } = await stepPhone('android')
    healthConnect.samples = [walk(TODAY, 50), typed(5000, typedAt)]
    await totals()
    healthConnect.hasBadRecord = true
    healthConnect.samples.push(walk(TODAY, 700))
    expect(await reopen(TODAY)).toEqual({ [TODAY]: 750 })
  })

  it.each([
    ['noSensor', SDK_STATUS.unavailable, { available: false }],
    ['needsInstall', SDK_STATUS.needsInstall, { available: false }],
    ['notLinked', SDK_STATUS.needsInstall, { granted: false }],
    ['sensorOnly', SDK_STATUS.needsInstall, {}],
    ['onlyWhileOpen', SDK_STATUS.unavailable, { playServices: 'missing' }],
    ['onlyWhileOpen', SDK_STATUS.available, { playServices: 'failing' }],
  ])('gives %s with SDK status %i and the pedometer %o', async (expected, sdkStatus, sensor) => {
    const { healthConnect, pedometer, state } = await stepPhone('android', { link: false, sensor: true })
    Object.assign(healthConnect, { sdkStatus, granted: true })
    Object.assign(pedometer, sensor)
    expect(await state()).toBe(expected)
  })
})

it('sends the queue although a platform never answers', async () => {
  const never = () => new Promise<never>(() => {})
  const platform = { access: never, request: never, read: never, openSettings: never }
  const { handset, script } = await scriptedPhone(() => ({ platform }))
  vi.useFakeTimers()
  await Promise.all([handset.phone.flushQueue(), vi.advanceTimersByTimeAsync(10_000)])
  expect(script.calls.map(({ path }) => path)).toContain('/sync')
})
