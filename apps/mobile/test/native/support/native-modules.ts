import type { FakeHealthConnect, FakeHealthKit, FakePedometer } from '../../lib/support/fake-step-libraries'
import type { Hardware } from './hardware'
import type { Sqlite } from '@/lib/storage/connection'
import { createHash, randomBytes, randomUUID } from 'node:crypto'
import path from 'node:path'
import { jest } from '@jest/globals'
import { AxiosError } from 'axios'
import { Platform } from 'react-native'

type StandIns = Record<string, () => unknown>

/** What lies outside the app's process, and a record of what the app did to it. */
export interface Surroundings {
  hardware: Hardware
  disk: Sqlite | 'broken' | 'hanging'
  /** The secure store. Like the Android id, it outlives a reinstall and stays on its phone. */
  keychain: Map<string, string>
  androidId: string
  steps: { healthConnect: FakeHealthConnect, healthKit: FakeHealthKit, pedometer: FakePedometer }
  language: string
  link: string | null
  bugsnagKey?: string
  /** The service's replies by address, such as `/sync`. Any other call finds no network. */
  replies: Record<string, { status: number, data: unknown }>
  /** Each library that can route, prompt, sense or report, once it has been loaded. */
  loaded: Set<string>
  /** The permission dialogs shown, other than those for steps. The resident declines them all. */
  dialogs: string[]
  requests: { url?: string, body: unknown }[]
  tasks: Map<string, () => Promise<unknown>>
}

const granted = async () => ({ granted: true, canAskAgain: true })

function openDatabase({ disk }: Surroundings) {
  if (disk === 'broken')
    return Promise.reject(new Error('Disk failure'))
  return disk === 'hanging' ? new Promise(() => {}) : Promise.resolve(disk)
}

function expoDevice(around: Surroundings) {
  const { DeviceType } = jest.requireActual<typeof import('expo-device')>('expo-device')
  const valueOf = (signal: unknown) => typeof signal === 'function' ? signal() : signal
  return {
    __esModule: true,
    DeviceType,
    get deviceType() { return DeviceType[around.hardware.type] },
    get brand() { return around.hardware.brand },
    get modelId() { return around.hardware.modelId },
    get modelName() { return valueOf(around.hardware.modelName) },
    getPlatformFeaturesAsync: async () => valueOf(around.hardware.features),
  }
}

function expoConstants({ bugsnagKey }: Surroundings) {
  const expoConfig = {
    scheme: 'healthpoints',
    version: '1.2.3',
    ios: { appStoreUrl: 'https://store.example/ios' },
    android: { playStoreUrl: 'https://store.example/android' },
    extra: {
      bugsnag: { apiKey: bugsnagKey },
      cityContact: { name: { en: 'the Health Office' }, telephone: '03-0000-0000', url: 'https://city.example/help' },
      localPointApp: { name: { ja: 'さくらペイ', en: 'Sakura Pay' }, url: 'https://pay.example/app' },
    },
  }
  return { __esModule: true, ExecutionEnvironment: {}, default: { expoConfig } }
}

function scriptedAxios({ requests, replies }: Surroundings) {
  const axios = jest.requireActual<typeof import('axios').default>('axios')
  axios.defaults.adapter = async (config) => {
    const { url = '', data } = config
    requests.push({ url, body: data && JSON.parse(data) })
    if (!replies[url])
      throw new AxiosError('Network Error')
    return { ...replies[url], statusText: '', headers: {}, config }
  }
  return axios
}

function quietLibraries(around: Surroundings): StandIns {
  const locales = [{ languageTag: around.language }]
  return {
    'axios': () => scriptedAxios(around),
    'expo': () => expoWithNativeParts(around),
    'expo-application': () => ({ getAndroidId: () => around.androidId }),
    'expo-background-task': () => ({
      BackgroundTaskResult: { Success: 1, Failed: 2 },
      registerTaskAsync: jest.fn(async () => {}),
      unregisterTaskAsync: async () => {},
    }),
    'expo-clipboard': () => ({ setStringAsync: jest.fn(async () => true) }),
    'expo-constants': () => expoConstants(around),
    'expo-crypto': () => ({
      CryptoDigestAlgorithm: { SHA1: 'sha1', SHA256: 'sha256' },
      digestStringAsync: async (algorithm: string, text: string) => createHash(algorithm).update(text).digest('hex'),
      getRandomBytes: randomBytes,
      randomUUID,
    }),
    'expo-device': () => expoDevice(around),
    'expo-font': () => ({
      useFonts: jest.fn(() => [true, null]),
      isLoaded: () => true,
      loadAsync: async () => {},
      renderToImageAsync: async () => ({ uri: 'icon.png' }),
    }),
    'expo-linking': () => ({
      getLinkingURL: () => around.link,
      createURL: (to: string) => `healthpoints://${to}`,
      addEventListener: () => ({ remove() {} }),
    }),
    'expo-localization': () => ({ getLocales: () => locales, useLocales: jest.fn(() => locales) }),
    'expo-router/_ctx': () => {
      const requireContext = require('expo-router/build/testing-library/require-context-ponyfill').default
      return { ctx: requireContext(path.join(__dirname, '../../../src/app')) }
    },
    'expo-secure-store': () => ({
      getItem: (key: string) => around.keychain.get(key) ?? null,
      getItemAsync: async (key: string) => around.keychain.get(key) ?? null,
      setItem: (key: string, value: string) => void around.keychain.set(key, value),
      setItemAsync: async (key: string, value: string) => void around.keychain.set(key, value),
    }),
    'expo-sharing': () => ({ isAvailableAsync: async () => true, shareAsync: jest.fn(async () => {}) }),
    'expo-splash-screen': () => ({ preventAutoHideAsync: async () => {}, hide: jest.fn() }),
    'expo-sqlite': () => ({ openDatabaseAsync: () => openDatabase(around) }),
    'expo-task-manager': () => ({
      defineTask: (name: string, task: () => Promise<unknown>) => around.tasks.set(name, task),
    }),
    'react-native-reanimated': () => ({
      ...require('react-native-reanimated/mock'),
      useReducedMotion: jest.fn(() => true),
    }),
    'react-native-safe-area-context': () => require('react-native-safe-area-context/jest/mock').default,
    'react-native-worklets': () => require('react-native-worklets/src/mock'),
  }
}

function pedometerOf({ steps }: Surroundings) {
  return steps.pedometer.library(Platform.OS, () => Date.now())
}

/** Expo with the system's sheets, and with the calls that the app's own Kotlin module declares. */
function expoWithNativeParts(around: Surroundings) {
  // Loaded here, so that it uses this launch's React.
  const { withSystemSheets } = require('./system-sheets') as typeof import('./system-sheets')
  const expo = withSystemSheets(jest.requireActual<typeof import('expo')>('expo'))
  const api = pedometerOf(around)
  const stepRecording = {
    isAvailable: api.isRecordingAvailableAsync,
    subscribe: api.subscribeRecordingAsync,
    async countSteps(startMs: number, endMs: number) {
      return (await api.getStepCountAsync(new Date(startMs), new Date(endMs))).steps
    },
  }
  const find = (name: string) => name === 'StepRecording' ? stepRecording : expo.requireNativeModule(name)
  return { ...expo, requireNativeModule: find }
}

function watchedLibraries(around: Surroundings): StandIns {
  const declined = (dialog: string) => async () => {
    around.dialogs.push(dialog)
    return { granted: false, canAskAgain: false }
  }
  return {
    '@bugsnag/expo': () => jest.requireActual('@bugsnag/expo'),
    '@kingstinct/react-native-healthkit': () => around.steps.healthKit.library(),
    '@react-native-community/netinfo': () => require('@react-native-community/netinfo/jest/netinfo-mock'),
    'expo-camera': () => ({
      Camera: { getCameraPermissionsAsync: granted, requestCameraPermissionsAsync: declined('camera') },
    }),
    'expo-location': () => ({
      getForegroundPermissionsAsync: granted,
      requestForegroundPermissionsAsync: declined('location'),
    }),
    'expo-notifications': () => ({
      getPermissionsAsync: async () => ({ granted: false }),
      requestPermissionsAsync: declined('notifications'),
      cancelAllScheduledNotificationsAsync: async () => {},
    }),
    'expo-router': () => jest.requireActual('expo-router'),
    'expo-sensors': () => ({ Pedometer: pedometerOf(around) }),
    'react-native-health-connect': () => around.steps.healthConnect.library(),
  }
}

/** Stands in for the native side of every library. All of the app's own code, and the router, are real. */
export function mockNativeModules(around: Surroundings) {
  require('react-native-gesture-handler/jestSetup')
  for (const [name, standIn] of Object.entries(quietLibraries(around)))
    jest.doMock(name, standIn)
  for (const [name, standIn] of Object.entries(watchedLibraries(around))) {
    jest.doMock(name, () => {
      around.loaded.add(name)
      return standIn()
    })
  }
}
