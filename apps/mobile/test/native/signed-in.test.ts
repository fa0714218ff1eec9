import type { ReactNode } from 'react'
import { beforeEach, expect, it, jest } from '@jest/globals'
import { PHONE } from './support/hardware'
import { launch, RESIDENT } from './support/launch'

const BUGSNAG_KEY = '0'.repeat(32)
const LONGER_THAN_ANY_RETRY_MS = 60_000

const mockFault: { thrown?: unknown } = {}

// Any screen can be made to fail through the frame that they all share.
jest.mock('@/components/ui/offline-strip', () => ({
  OfflineStrip: (): ReactNode => {
    if (mockFault.thrown)
      throw mockFault.thrown
    return null
  },
}))

beforeEach(() => {
  mockFault.thrown = undefined
})

async function crashHome(app: Awaited<ReturnType<typeof launch>>) {
  await app.see('New registration')
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {})
  mockFault.thrown = new Error('Cannot draw 128/82 with note "felt dizzy" for はなこ')
  await app.signIn()
  await app.see('This screen could not be shown')
  await app.wait(1000)
  errorLog.mockRestore()
  return app.around.requests.filter(({ url }) => url?.includes('bugsnag')).map(({ body }) => JSON.stringify(body))
}

it('after a screen fails, all five tabs open again with no network, and with no key nothing is reported', async () => {
  const app = await launch(PHONE)
  const reports = await crashHome(app)
  mockFault.thrown = undefined
  await app.press('button', 'Open again')
  for (const name of ['Records', 'Points', 'Ranking', 'More'])
    expect(await app.screen.findByRole('heading', { name })).toBeTruthy()
  expect([reports, app.around.loaded.has('@bugsnag/expo')]).toEqual([[], false])
})

it('the contact under More telephones the city and opens its page', async () => {
  const { see, signIn, press, library } = await launch(PHONE)
  await see('New registration')
  await signIn()
  const { router } = require('expo-router') as typeof import('expo-router')
  await library.act(async () => router.navigate('/more'))
  const { Linking } = require('react-native') as typeof import('react-native')
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  await see(/ask the Health Office/)
  await press('button', 'Call 03-0000-0000')
  await press('button', 'Open the city\'s page')
  expect(openURL.mock.calls).toEqual([['tel:03-0000-0000'], ['https://city.example/help']])
})

it('a crash report carries the user id, and no readings, notes, token or device id', async () => {
  const [body = ''] = await crashHome(await launch(PHONE, { bugsnagKey: BUGSNAG_KEY }))
  const [event] = JSON.parse(body).events
  expect(event.exceptions[0].message).toBe('Cannot draw * with note * for *')
  expect([event.user, event.app.version]).toEqual([{ id: RESIDENT.id }, '1.2.3'])
  expect([event.breadcrumbs, event.metaData, event.device.id]).toEqual([[], {}, undefined])
  expect(body).not.toMatch(/128\/82|dizzy|はなこ|secret-token/)
})

it('a crash report that cannot be sent is tried once, and not kept', async () => {
  const { see, wait } = await launch(PHONE, { bugsnagKey: BUGSNAG_KEY })
  await see('New registration')
  const keep = jest.spyOn(require('expo-file-system').File.prototype, 'write')
  jest.mocked(fetch).mockRejectedValue(new TypeError('Network request failed'))
  require('@/api/crash-reports').reportCrash(new Error('Broken'))
  await wait(LONGER_THAN_ANY_RETRY_MS)
  expect(fetch).toHaveBeenCalledTimes(1)
  expect(keep).not.toHaveBeenCalled()
})

it('the app starts although Bugsnag cannot, as when the keychain refuses it', async () => {
  const keychain = new Map<string, string>()
  const read = jest.spyOn(keychain, 'get').mockImplementation((key) => {
    if (key.includes('bugsnag'))
      throw new Error('User interaction is not allowed')
    return undefined
  })
  const { see } = await launch(PHONE, { bugsnagKey: BUGSNAG_KEY, keychain })
  await see('New registration')
  expect(read).toHaveBeenCalledWith(expect.stringContaining('bugsnag'))
})
