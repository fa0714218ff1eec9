import type { Access, StepCounter } from '../../src/lib/steps/step-counter'
import { addDays, DAY_MS, endOfDay } from '@health-points/rules/days'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { expect, it, onTestFinished, vi } from 'vitest'
import { keepInSync } from '../../src/lib/keep-in-sync'
import { watchDay } from '../../src/lib/watch-day'
import { scriptedPhone, TODAY } from './support/scripted-phone'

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
