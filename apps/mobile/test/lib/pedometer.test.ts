import { DAY_MS, daysBetween, endOfDay, HOUR_MS, instantAt, startOfDay } from '@health-points/rules/days'
import { describe, expect, it } from 'vitest'
import { SDK_STATUS } from './support/fake-step-libraries'
import { TODAY } from './support/scripted-phone'
import { BOTH_SYSTEMS, day, stepPhone, walk } from './support/step-phone'

const PEDOMETER_ALONE = { link: false, sensor: true }

const allDay = (on: string, count: number) => ({ start: startOfDay(on), end: endOfDay(on), count })

describe.each(BOTH_SYSTEMS)('the pedometer beside the platform on %s', (os) => {
  it('stands when a platform that is linked in the evening gives 20', async () => {
    const { pedometer, platform, handset, reopen, totals } = await stepPhone(os, PEDOMETER_ALONE)
    await totals()
    pedometer.samples = [walk(TODAY, 8100, { at: '13:00' })]
    await reopen(TODAY, '21:00')
    platform.samples = [walk(TODAY, 20, { at: '20:00' })]
    await handset.phone.linkSteps()
    expect(await totals()).toEqual({ [TODAY]: 8100 })
  })

  it.each([
    ['still holds them', [walk(TODAY, 1200)]],
    ['gives nothing', []],
  ])('takes over from a platform that was switched off at 1,200 and %s', async (_, samples) => {
    const { pedometer, platform, reopen, totals } = await stepPhone(os, { sensor: true })
    platform.samples = [walk(TODAY, 1200)]
    expect(await totals()).toEqual({ [TODAY]: 1200 })
    platform.samples = samples
    pedometer.samples = [walk(TODAY, 9000, { at: '13:00' })]
    expect(await reopen(TODAY, '21:00')).toEqual({ [TODAY]: 9000 })
  })

  it('gives way to a lower platform total, and does not come back when the platform cannot be read', async () => {
    const { pedometer, platform, reopen, totals } = await stepPhone(os, { sensor: true })
    pedometer.samples = [walk(TODAY, 4100, { at: '13:00' })]
    expect(await reopen(TODAY, '21:00')).toEqual({ [TODAY]: 4100 })
    platform.samples = [walk(TODAY, 3950)]
    expect(await totals()).toEqual({ [TODAY]: 3950 })
    platform.readsLeft = 0
    expect(await totals()).toEqual({ [TODAY]: 3950 })
  })
})

it('the cut-off oldest day does not pass for a total on iOS', async () => {
  const { pedometer, totals, state } = await stepPhone('ios', PEDOMETER_ALONE)
  pedometer.samples = [allDay(day(-7), 9000), allDay(day(-6), 9000)]
  expect([await totals(), await state()]).toEqual([{ [day(-6)]: 9000 }, 'sensorOnly'])
})

describe.each([
  { subscribingRestartsHistory: false },
  { subscribingRestartsHistory: true },
])('android’s recording, with %o', (behaviour) => {
  /** Android 12 with no Health Connect, which has been recording since 11:47. */
  async function recordingPhone(clockFastMs = 0) {
    const phone = await stepPhone('android', { ...PEDOMETER_ALONE, clockFastMs })
    phone.healthConnect.sdkStatus = SDK_STATUS.needsInstall
    Object.assign(phone.pedometer, behaviour, { granted: false })
    await phone.handset.phone.linkSteps()
    return phone
  }

  it('has the steps of a day on which the screen stayed off', async () => {
    const { pedometer, reopen, state } = await recordingPhone()
    pedometer.samples = [walk(day(1), 5000), walk(day(1), 3100, { at: '17:00' })]
    expect([await reopen(day(2)), await state()]).toEqual([{ [day(1)]: 8100 }, 'sensorOnly'])
  })

  it('counts each step once, however often the app is started', async () => {
    const { pedometer, reopen } = await recordingPhone()
    pedometer.samples = ['13:00', '15:00', '17:00'].map(at => walk(TODAY, 2000, { at }))
    expect(await reopen(TODAY, '14:30')).toEqual({ [TODAY]: 2000 })
    expect(await reopen(TODAY, '14:31')).toEqual({ [TODAY]: 2000 })
    expect(await reopen(TODAY, '15:30')).toEqual({ [TODAY]: 3000 })
    expect(await reopen(day(1))).toEqual({ [TODAY]: 6000 })
    expect(await reopen(day(2))).toEqual({ [TODAY]: 6000 })
  })

  it('counts each step once on a phone whose clock is two hours fast', async () => {
    const { pedometer, reopen } = await recordingPhone(2 * HOUR_MS)
    pedometer.samples = [walk(TODAY, 2000, { at: '15:00' })]
    await reopen(TODAY, '14:30')
    expect(await reopen(TODAY, '14:31')).toEqual({ [TODAY]: 2000 })
  })

  it('counts once the steps that the open app also heard', async () => {
    const { pedometer, script, listen, totals } = await recordingPhone()
    listen()
    pedometer.samples = [walk(TODAY, 2000, { at: '13:00' })]
    script.nowMs = instantAt(TODAY, '14:00')
    await totals()
    pedometer.emit(1, 2001)
    expect(await totals()).toEqual({ [TODAY]: 2000 })
  })

  it('never lowers a day when the history is erased, and records again from the next start', async () => {
    const { pedometer, reopen, totals } = await recordingPhone()
    pedometer.samples = [walk(TODAY, 8100, { at: '13:00' }), walk(TODAY, 300, { at: '17:00' })]
    await reopen(TODAY, '15:00')
    pedometer.recordingSince = instantAt(TODAY, '13:30')
    expect(await totals()).toEqual({ [TODAY]: 8100 })
    pedometer.recordingSince = Infinity
    await reopen(TODAY, '16:00')
    expect(await reopen(TODAY, '19:00')).toEqual({ [TODAY]: 8400 })
  })

  it('gives the whole days among the last ten after an absence, also if the first try fails', async () => {
    const { pedometer, reopen, totals } = await recordingPhone()
    pedometer.samples = daysBetween(day(1), day(19)).map(on => allDay(on, 6000))
    pedometer.playServices = 'failing'
    expect(await reopen(day(20))).toEqual({})
    pedometer.playServices = 'working'
    expect(Object.entries(await totals())).toEqual(daysBetween(day(11), day(19)).map(on => [on, 6000]))
  })

  it('keeps three days away although the first call to Play services fails', async () => {
    const { pedometer, reopen } = await recordingPhone()
    Object.assign(pedometer, { samples: [1, 2, 3].map(offset => walk(day(offset), 6000)), failuresLeft: 1 })
    expect(await reopen(day(4))).toEqual({ [day(1)]: 6000, [day(2)]: 6000, [day(3)]: 6000 })
  })

  it('carries on from the tally that version 0.1.0 stored', async () => {
    const { pedometer, handset, script, reopen } = await stepPhone('android', PEDOMETER_ALONE)
    Object.assign(pedometer, behaviour, { samples: [walk(TODAY, 4120), walk(TODAY, 300, { at: '13:00' })] })
    await handset.database.query(
      `INSERT INTO settings (name, scope, value)
       VALUES ('pedometer-tally', 'account', ?), ('last-step-read', 'account', ?)`,
      JSON.stringify({ [day(-1)]: 6200, [TODAY]: 4120 }),
      JSON.stringify({ at: script.nowMs, platformHasSteps: false }),
    )
    expect(await reopen(TODAY, '12:00')).toEqual({ [day(-1)]: 6200, [TODAY]: 4120 })
    expect(await reopen(TODAY, '15:00')).toEqual({ [day(-1)]: 6200, [TODAY]: 4420 })
  })
})

describe.each(['missing', 'failing'] as const)('android’s own tally, with Play services %s', (playServices) => {
  async function tallyingPhone() {
    const phone = await stepPhone('android', PEDOMETER_ALONE)
    phone.pedometer.playServices = playServices
    return { ...phone, stopListening: phone.listen() }
  }

  it('goes on after a restart, without the first event', async () => {
    const { pedometer, handset, listen, stopListening, totals } = await tallyingPhone()
    pedometer.emit(1, 4121)
    expect(await totals()).toEqual({ [TODAY]: 4120 })
    stopListening()
    await handset.launch()
    listen()
    pedometer.emit(1, 301)
    expect(await totals()).toEqual({ [TODAY]: 4420 })
  })

  it('starts anew at midnight', async () => {
    const { pedometer, script, totals } = await tallyingPhone()
    script.nowMs = Date.parse(`${TODAY}T14:59:59Z`)
    pedometer.emit(1, 101)
    script.nowMs += 1000
    pedometer.emit(103, 105)
    expect(await totals()).toEqual({ [TODAY]: 100, [day(1)]: 2 })
  })

  it('does not book earlier days to the day on which the app is resumed', async () => {
    const { pedometer, script, totals } = await tallyingPhone()
    pedometer.emit(1, 101)
    script.nowMs += 2 * DAY_MS
    pedometer.emit(16_101, 16_131)
    expect(await totals()).toEqual({ [TODAY]: 100, [day(2)]: 30 })
  })
})
