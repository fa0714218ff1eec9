import type * as TestingLibrary from '@testing-library/react-native'
import type { Hardware } from './hardware'
import type { Surroundings } from './native-modules'
import { afterEach, jest } from '@jest/globals'
import { FakeHealthConnect, FakeHealthKit, FakePedometer } from '../../lib/support/fake-step-libraries'
import { openSqlite } from '../../lib/support/sql-js'
import { mockNativeModules } from './native-modules'

type Setting = Partial<Omit<Surroundings, 'hardware' | 'loaded' | 'dialogs' | 'requests' | 'tasks'>>

const SOON = { timeout: 10_000 }

export const RESIDENT = {
  id: 'resident-1',
  nickname: 'Hana',
  birthYear: 1954,
  sex: null,
  registeredOn: '2026-04-01',
  heightCm: null,
  company: null,
  groups: [],
}

/** A health platform and a pedometer, neither of which has been allowed yet. */
export function unaskedStepSources(): Surroundings['steps'] {
  const pedometer = Object.assign(new FakePedometer(), { granted: false })
  return { healthConnect: new FakeHealthConnect(), healthKit: new FakeHealthKit(), pedometer }
}

let stop = async () => {}

afterEach(() => stop())

/** Clearing the timers and loading Testing Library each reset Jest's clock. */
function keepingTheTime<Result>(work: () => Result): Result {
  const nowMs = Date.now()
  const result = work()
  jest.setSystemTime(nowMs)
  return result
}

/** Starts a new process on a device, with no screen, as the system does for a background task. */
export async function startProcess(hardware: Hardware, setting: Setting = {}) {
  await stop()
  keepingTheTime(() => jest.clearAllTimers())
  jest.resetModules()
  const around: Surroundings = {
    hardware,
    disk: await openSqlite(),
    keychain: new Map(),
    androidId: '0123456789abcdef',
    steps: unaskedStepSources(),
    language: 'en-GB',
    link: null,
    replies: {},
    ...setting,
    loaded: new Set(),
    dialogs: [],
    requests: [],
    tasks: new Map(),
  }
  mockNativeModules(around)

  const native = require('react-native') as typeof import('react-native')
  jest.spyOn(native.Linking, 'getInitialURL').mockResolvedValue(around.link)
  const register = jest.spyOn(native.AppRegistry, 'registerComponent')
  const become = (next: Hardware) => {
    around.hardware = next
    const [width, height] = next.screen
    const size = { width, height, scale: 2, fontScale: 1 }
    native.Dimensions.set({ screen: size, window: size })
  }
  become(hardware)
  require('@/entry')
  // Set after the entry file, because Expo installs a fetch of its own when it loads.
  Object.defineProperty(globalThis, 'fetch', {
    configurable: true,
    value: jest.fn(async (url: string, { body }: { body: string }) => {
      around.requests.push({ url, body: JSON.parse(body) })
      return { ok: true, text: async () => '' }
    }),
  })
  return { around, become, Root: register.mock.lastCall![1]() }
}

function setAppState(state: 'active' | 'background') {
  const { AppState } = require('react-native') as typeof import('react-native')
  for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (event === 'change')
      listener(state)
  }
}

/** Starts the app from its real entry file and shows it. */
export async function launch(hardware: Hardware, setting: Setting = {}) {
  const { around, become, Root } = await startProcess(hardware, setting)
  // Loaded afresh, like the React that the app now runs on.
  const library = keepingTheTime(() => require('@testing-library/react-native/pure') as typeof TestingLibrary)
  const { createElement } = require('react') as typeof import('react')
  const screen = await library.renderAsync(createElement(Root))
  stop = () => library.cleanupAsync()
  return {
    around,
    screen,
    /** The copy of Testing Library that belongs to this launch. */
    library,
    press: async (role: string, name: string) => {
      await library.fireEventAsync.press(await screen.findByRole(role, { name }, SOON))
    },
    type: async (label: string, text: string) => {
      await library.fireEventAsync.changeText(await screen.findByLabelText(label, {}, SOON), text)
    },
    see: (text: string | RegExp) => screen.findByText(text, {}, SOON),
    wait: (ms: number) => library.act(() => jest.advanceTimersByTimeAsync(ms)),
    /** Signs a resident in, as registering would, and goes on to Home unless the permissions are to be asked. */
    signIn: ({ askPermissions = false } = {}) => library.act(async () => {
      const { session, signIn } = require('@/stores/session-store') as typeof import('@/stores/session-store')
      await signIn({ token: 'secret-token', user: RESIDENT })
      if (!askPermissions)
        await session.finishPermissions()
    }),
    /** Leaves the app and comes back to it. No timer runs meanwhile, as on a sleeping phone. */
    resume: (atMs = Date.now()) => library.act(async () => {
      setAppState('background')
      jest.setSystemTime(atMs)
      setAppState('active')
    }),
    /** Folds, turns or docks the device. */
    become: (next: Hardware) => library.act(async () => become(next)),
  }
}
