import type { Access, StepCounter } from '../../src/lib/steps/step-counter'
import { addDays, DAY_MS, dayOf, endOfDay, MINUTE_MS } from '@health-points/rules/days'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { clock } from '../../src/lib/clock'
import { keepInSync } from '../../src/lib/keep-in-sync'
import { watchDay } from '../../src/lib/watch-day'
import { accept, ok, platformWith, scriptedPhone, sentAt, TODAY } from './support/scripted-phone'

function setClock(now: number) {
  vi.useFakeTimers({ now })
  onTestFinished(() => void vi.useRealTimers())
}

function resume() {
  focusManager.setFocused(false)
  focusManager.setFocused(true)
}

it('notices a new day at midnight, and at once on resuming after one', () => {
  setClock(endOfDay(TODAY) - 1000)
  const onNewDay = vi.fn()
  onTestFinished(watchDay(onNewDay))
  vi.advanceTimersByTime(999)
  expect(onNewDay).toHaveBeenCalledTimes(0)
  vi.advanceTimersByTime(1)
  expect(onNewDay).toHaveBeenCalledTimes(1)
  vi.setSystemTime(endOfDay(addDays(TODAY, 1)) + 5000)
  resume()
  expect(onNewDay).toHaveBeenCalledTimes(2)
})

it('syncs at the start, on foreground, on reconnect and at midnight, until stopped', async () => {
  const { handset } = await scriptedPhone()
  setClock(endOfDay(TODAY) - 5000)
  const stop = keepInSync(handset.phone, undefined)
  const reconnect = () => [false, true].forEach(online => onlineManager.setOnline(online))
  const wait = (ms: number) => () => vi.advanceTimersByTime(ms)
  const syncs = []
  for (const event of [wait(0), resume, reconnect, wait(5000), stop, resume, wait(DAY_MS)]) {
    event()
    await vi.advanceTimersByTimeAsync(0)
    syncs.push(handset.syncs)
  }
  expect(syncs).toEqual([1, 2, 3, 4, 4, 4, 4])
})

describe('a phone whose clock is fast', () => {
  const MIDNIGHT = endOfDay(TODAY)
  const TOMORROW = addDays(TODAY, 1)

  it('syncs once the service’s midnight has passed, not only at its own', async () => {
    const { handset, script } = await scriptedPhone()
    const serviceDays: string[] = []
    script.sync = async () => {
      const serviceMs = Date.now() - 3000
      serviceDays.push(dayOf(serviceMs))
      clock.startTrip()(serviceMs)
      return accept()
    }
    setClock(MIDNIGHT - 10_000)
    onTestFinished(keepInSync(handset.phone, undefined))
    await vi.advanceTimersByTimeAsync(12_000)
    expect(serviceDays).toEqual([TODAY])
    await vi.advanceTimersByTimeAsync(1000)
    expect(serviceDays).toEqual([TODAY, TOMORROW])
  })

  it('by 10 minutes at 23:55 has today’s steps after one reply, and no refusal to show', async () => {
    const { handset, script } = await scriptedPhone(platformWith({ [TODAY]: 8100, [TOMORROW]: 40 }))
    const refused = [{ key: TOMORROW, code: 'future_date', message: 'A future date cannot be recorded.' }]
    script.nowMs = MIDNIGHT + 5 * MINUTE_MS
    script.sync = async () => sentAt(MIDNIGHT - 5 * MINUTE_MS, ok({ balance: 0, refused }))
    await handset.phone.flushQueue()
    const { records } = (await handset.launch()).phone
    expect([await records.stepsOn(dayOf(handset.clock.now())), await records.refusals()]).toEqual([8100, []])
  })
})

it('listens to the pedometer only once it is allowed, and shows steps as they are walked', async () => {
  const pedometer = { access: 'notGranted' as Access, steps: 0, onSteps: undefined as (() => void) | undefined }
  const sensor: StepCounter = {
    access: async () => pedometer.access,
    request: async () => void (pedometer.access = 'granted'),
    openSettings: async () => {},
    read: async (_days, report) => report(TODAY, pedometer.steps),
    watch(onSteps) {
      pedometer.onSteps = onSteps
      return () => void (pedometer.onSteps = undefined)
    },
  }
  const { handset: { phone }, script } = await scriptedPhone(() => ({ sensor }))
  setClock(script.nowMs)
  const stop = keepInSync(phone, sensor)
  await vi.advanceTimersByTimeAsync(0)
  expect(pedometer.onSteps).toBeUndefined()
  await phone.linkSteps()
  pedometer.steps = 40
  pedometer.onSteps?.()
  await vi.advanceTimersByTimeAsync(3000)
  expect(await phone.records.stepsOn(TODAY)).toBe(40)
  stop()
  expect(pedometer.onSteps).toBeUndefined()
})
