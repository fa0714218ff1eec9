import type { Hardware } from './hardware'
import type { Sqlite } from '@/lib/storage/connection'
import { randomUUID } from 'node:crypto'
import path from 'node:path'
import { jest } from '@jest/globals'
import { AxiosError } from 'axios'

/** What lies outside the app's process, and a record of what the app did to it. */
export interface Surroundings {
  hardware: Hardware
  disk: Sqlite | 'broken' | 'hanging'
  language: string
  link: string | null
  bugsnagKey?: string
  /** Each library that can route, prompt, sense or report, once it has been loaded. */
  loaded: Set<string>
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
  return {
    __esModule: true,
    DeviceType,
    get deviceType() { return DeviceType[around.hardware.type] },
    get brand() { return around.hardware.brand },
    get modelId() { return around.hardware.modelId },
    get modelName() { return typeof around.hardware.modelName === 'function' ? around.hardware.modelName() : around.hardware.modelName },
    getPlatformFeaturesAsync: async () => typeof around.hardware.features === 'function' ? around.hardware.features() : around.hardware.features,
  }
}

function unreachableAxios({ requests }: Surroundings) {
  const axios = jest.requireActual<typeof import('axios').default>('axios')
  axios.defaults.adapter = async ({ url, data }) => {
    requests.push({ url, body: data && JSON.parse(data) })
    throw new AxiosError('Network Error')
  }
  return axios
}

/** Stands in for the native side of every library. All of the app's own code, and the router, are real. */
export function mockNativeModules(around: Surroundings) {
  const locales = [{ languageTag: around.language }]
  const plain: Record<string, () => unknown> = {
    'axios': () => unreachableAxios(around),
    'expo-device': () => expoDevice(around),
    'expo-sqlite': () => ({ openDatabaseAsync: () => openDatabase(around) }),
    'expo-crypto': () => ({ randomUUID, digestStringAsync: async () => 'digest', CryptoDigestAlgorithm: {} }),
    'expo-constants': () => ({ __esModule: true, ExecutionEnvironment: {}, default: { expoConfig: { scheme: 'healthpoints', version: '1.2.3', extra: { bugsnag: { apiKey: around.bugsnagKey } } } } }),
    'expo-secure-store': () => ({ getItem: () => null, setItem() {} }),
    'expo-localization': () => ({ getLocales: () => locales, useLocales: jest.fn(() => locales) }),
    'expo-font': () => ({ useFonts: jest.fn(() => [true, null]), isLoaded: () => true, loadAsync: async () => {}, renderToImageAsync: async () => ({ uri: 'icon.png' }) }),
    'expo-linking': () => ({ getLinkingURL: () => around.link, createURL: (to: string) => `healthpoints://${to}`, addEventListener: () => ({ remove() {} }) }),
    'expo-splash-screen': () => ({ preventAutoHideAsync: async () => {}, hide: jest.fn() }),
    'expo-task-manager': () => ({ defineTask: (name: string, task: () => Promise<unknown>) => around.tasks.set(name, task) }),
    'expo-background-task': () => ({ BackgroundTaskResult: { Success: 1 }, registerTaskAsync: jest.fn(async () => {}), unregisterTaskAsync: async () => {} }),
    'expo-router/_ctx': () => ({ ctx: require('expo-router/build/testing-library/require-context-ponyfill').default(path.join(__dirname, '../../../src/app')) }),
    'react-native-safe-area-context': () => require('react-native-safe-area-context/jest/mock').default,
    'react-native-worklets': () => require('react-native-worklets/src/mock'),
    'react-native-reanimated': () => ({ ...require('react-native-reanimated/mock'), useReducedMotion: jest.fn(() => true) }),
  }
  const watched: Record<string, () => unknown> = {
    '@bugsnag/expo': () => jest.requireActual('@bugsnag/expo'),
    '@react-native-community/netinfo': () => require('@react-native-community/netinfo/jest/netinfo-mock'),
    'expo-router': () => jest.requireActual('expo-router'),
    'expo-camera': () => ({ Camera: { getCameraPermissionsAsync: granted } }),
    'expo-location': () => ({ getForegroundPermissionsAsync: granted }),
    'expo-notifications': () => ({ getPermissionsAsync: async () => ({ granted: false }), cancelAllScheduledNotificationsAsync: async () => {} }),
    'expo-sensors': () => ({ Pedometer: { isAvailableAsync: async () => false } }),
    'react-native-health-connect': () => ({ getSdkStatus: async () => 1 }),
    '@kingstinct/react-native-healthkit': () => ({ isHealthDataAvailable: () => false, isHealthDataAvailableAsync: async () => false }),
  }
  for (const [name, standIn] of Object.entries(plain))
    jest.doMock(name, standIn)
  for (const [name, standIn] of Object.entries(watched)) {
    jest.doMock(name, () => {
      around.loaded.add(name)
      return standIn()
    })
  }
}
