import type { ReactNode } from 'react'
import { beforeEach, expect, it, jest } from '@jest/globals'
import { PHONE } from './support/hardware'
import { launch, RESIDENT } from './support/launch'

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

async function crashHome(bugsnagKey?: string) {
  const app = await launch(PHONE, { bugsnagKey })
  await app.see('New registration')
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {})
  mockFault.thrown = new Error('Cannot draw 128/82 with note "felt dizzy" for はなこ')
  await app.signIn()
  await app.see('This screen could not be shown')
  await jest.advanceTimersByTimeAsync(1000)
  errorLog.mockRestore()
  return { ...app, reports: app.around.requests.filter(({ url }) => url?.includes('bugsnag')).map(({ body }) => JSON.stringify(body)) }
}

it('the five native tabs and their screens mount with no network', async () => {
  const { screen, see, signIn } = await launch(PHONE)
  await see('New registration')
  await signIn()
  for (const name of ['Records', 'Points', 'Ranking', 'More'])
    expect(await screen.findByRole('heading', { name })).toBeTruthy()
})

it('a screen that fails can be opened again, and with no key nothing is reported', async () => {
  const { screen, press, reports } = await crashHome()
  mockFault.thrown = undefined
  await press('button', 'Open again')
  expect(await screen.findByRole('heading', { name: 'Records' })).toBeTruthy()
  expect(reports).toEqual([])
})

it('a crash report carries the user id, and no readings, notes, token or device id', async () => {
  const { reports: [body = ''] } = await crashHome('0'.repeat(32))
  const [event] = JSON.parse(body).events
  expect(event.exceptions[0].message).toBe('Cannot draw * with note * for *')
  expect([event.user, event.breadcrumbs, event.metaData, event.device.id]).toEqual([{ id: RESIDENT.id }, [], {}, undefined])
  expect(body).not.toMatch(/128\/82|dizzy|はなこ|secret-token/)
})
