import type { StepCounters } from './step-counter'
import * as HealthKit from '@kingstinct/react-native-healthkit'
import { Pedometer } from 'expo-sensors'
import { Linking } from 'react-native'
import { createHealthKit } from './health-kit'
import { createIosPedometer } from './pedometer'

/** The iPhone's. Android and the browser each have a file of their own, so no bundle holds another's libraries. */
export const stepCounters: StepCounters = {
  platform: createHealthKit({ library: HealthKit, openUrl: url => Linking.openURL(url) }),
  // iOS forgets steps by its own clock, right or wrong.
  sensor: createIosPedometer({ library: Pedometer, now: () => Date.now(), openSettings: () => Linking.openSettings() }),
}
