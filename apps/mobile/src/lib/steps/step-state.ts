import type { Access } from './step-counter'

/**
 * - `linked`: the health platform gives steps.
 * - `linkedEmpty`: it is linked but has given none this week.
 * - `sensorOnly`: the pedometer counts all day, without the platform.
 * - `onlyWhileOpen`: the pedometer counts, but only while the app is open.
 * - `notLinked`, `needsInstall`, `noSensor`: nothing is counted.
 */
export type StepState = 'checking' | 'linked' | 'linkedEmpty' | 'sensorOnly' | 'onlyWhileOpen' | 'notLinked' | 'needsInstall' | 'noSensor'

interface Findings {
  platform: Access
  sensor: Access
  platformHasSteps: boolean
  sensorOnlyWhileOpen: boolean
}

export function stepStateOf({ platform, sensor, platformHasSteps, sensorOnlyWhileOpen }: Findings): StepState {
  if (platform === 'granted' && platformHasSteps)
    return 'linked'
  if (sensor === 'granted' && !sensorOnlyWhileOpen)
    return 'sensorOnly'
  if (platform === 'granted')
    return 'linkedEmpty'
  if (sensor === 'granted')
    return 'onlyWhileOpen'
  if (platform === 'needsInstall')
    return 'needsInstall'
  return platform === 'notGranted' || sensor === 'notGranted' ? 'notLinked' : 'noSensor'
}
