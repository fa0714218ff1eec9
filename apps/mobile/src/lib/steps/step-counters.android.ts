import type { StepCounters } from './step-counter'
import type { RecordingApi } from './step-recording'
import { requireNativeModule } from 'expo'
import { Pedometer } from 'expo-sensors'
import { Linking } from 'react-native'
import * as HealthConnect from 'react-native-health-connect'
import { clock } from '../clock'
import { database } from '../storage'
import { createHealthConnect } from './health-connect'
import { createAndroidPedometer } from './pedometer'

interface StepRecordingModule {
  isAvailable: () => Promise<boolean>
  subscribe: () => Promise<void>
  countSteps: (startMs: number, endMs: number) => Promise<number>
}

// From Expo SDK 59 the Pedometer has these three calls itself, and modules/step-recording can go.
const native = requireNativeModule<StepRecordingModule>('StepRecording')
const recordingApi: RecordingApi = {
  isRecordingAvailableAsync: () => native.isAvailable(),
  subscribeRecordingAsync: () => native.subscribe(),
  getStepCountAsync: async (start, end) => ({ steps: await native.countSteps(start.getTime(), end.getTime()) }),
}

export const stepCounters: StepCounters = {
  platform: createHealthConnect({ library: HealthConnect, database, openUrl: url => Linking.openURL(url) }),
  sensor: createAndroidPedometer({
    library: { ...Pedometer, ...recordingApi },
    database,
    now: clock.now,
    openSettings: () => Linking.openSettings(),
  }),
}
