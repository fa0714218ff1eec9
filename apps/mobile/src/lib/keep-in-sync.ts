import type { Phone } from './create-phone'
import type { StepCounter } from './steps/step-counter'
import { MINUTE_MS } from '@health-points/rules/days'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { watchDay } from './watch-day'

/** How soon a step shows on Home. */
const WALKING_READ_MS = 3000

/** Listens to the pedometer for as long as it is allowed, which may begin or end at any time. */
function followWalking({ steps }: Phone, sensor: StepCounter | undefined, readToday: () => void): () => void {
  let stopSensor: (() => void) | undefined
  let timer: ReturnType<typeof setTimeout> | undefined

  function onSteps(): void {
    timer ??= setTimeout(() => {
      timer = undefined
      readToday()
    }, WALKING_READ_MS)
  }

  function listen(wanted: boolean): void {
    if (!wanted)
      stopSensor?.()
    stopSensor = wanted ? stopSensor ?? sensor?.watch?.(onSteps) : undefined
  }

  const stopStatus = steps.status.subscribe(status => listen(status.sensor === 'granted'))
  return () => {
    stopStatus()
    listen(false)
    clearTimeout(timer)
  }
}

/** For a signed-in app: syncs now, on foreground, on reconnect and at midnight. Returns the call that stops it. */
export function keepInSync(phone: Phone, sensor: StepCounter | undefined): () => void {
  const refresh = (wanted = true): void => void (wanted && phone.refreshNow())
  const readToday = (): void => void phone.steps.readToday().catch(() => {})
  // A watch's steps reach the platform without any event from the phone's own sensor.
  const poll = setInterval(() => focusManager.isFocused() && readToday(), MINUTE_MS)
  const stops = [
    focusManager.subscribe(refresh),
    onlineManager.subscribe(refresh),
    watchDay(refresh),
    followWalking(phone, sensor, readToday),
    () => clearInterval(poll),
  ]
  refresh()
  return () => stops.forEach(stop => stop())
}
