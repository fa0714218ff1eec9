import type { Access } from './step-counter'

/**
 * - `linked`: the health platform gives steps.
 * - `sensorOnly`: the pedometer counts all day, without the platform.
 * - `onlyWhileOpen`: the pedometer counts, but only while the app is open, as on Android without Play services.
 * - `linkedEmpty`: the platform is the only source, and has given no steps this week.
 * - `notLinked`, `needsInstall`, `noSensor`: nothing is counted.
 */
export type StepState
  = | 'checking'
    | 'linked'
    | 'sensorOnly'
    | 'onlyWhileOpen'
    | 'linkedEmpty'
    | 'notLinked'
    | 'needsInstall'
    | 'noSensor'

interface Findings {
  platform: Access
  sensor: Access
  platformHasSteps: boolean
  sensorOnlyWhileOpen: boolean
}

export function stepStateOf({ platform, sensor, platformHasSteps, sensorOnlyWhileOpen }: Findings): StepState {
  if (platform === 'granted' && platformHasSteps)
    return 'linked'
  if (sensor === 'granted')
    return sensorOnlyWhileOpen ? 'onlyWhileOpen' : 'sensorOnly'
  if (platform === 'granted')
    return 'linkedEmpty'
  if (platform === 'notGranted' || sensor === 'notGranted')
    return 'notLinked'
  return platform === 'needsInstall' ? 'needsInstall' : 'noSensor'
}
