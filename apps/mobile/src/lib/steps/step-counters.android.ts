import type { StepCounters } from './step-counter'
import { Pedometer } from 'expo-sensors'
import { Linking } from 'react-native'
import * as HealthConnect from 'react-native-health-connect'
import { clock } from '../clock'
import { accountSetting, database } from '../storage'
import { createHealthConnect } from './health-connect'
import { createAndroidPedometer } from './pedometer'
import { dayCountsSchema } from './step-counter'

export const stepCounters: StepCounters = {
  platform: createHealthConnect(HealthConnect, accountSetting('typed-steps', dayCountsSchema), url => Linking.openURL(url)),
  sensor: createAndroidPedometer({ library: Pedometer, now: clock.now, openSettings: () => Linking.openSettings() }, database),
}
