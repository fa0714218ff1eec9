import { expect, it, jest } from '@jest/globals'
import { PHONE } from './support/hardware'
import { launch } from './support/launch'

let mockEvents: string[] = []

/** Stands in for a part, and notes when it is rendered and when it has reached the screen. */
function mockPart(name: string) {
  return () => {
    const { useLayoutEffect } = require('react') as typeof import('react')
    mockEvents.push(`${name} rendered`)
    useLayoutEffect(() => void mockEvents.push(`${name} shown`), [])
    return null
  }
}

// Every screen has one strip.
jest.mock('@/components/ui/offline-strip', () => ({ OfflineStrip: mockPart('screen') }))
jest.mock('@/components/home/points-card', () => ({ PointsCard: mockPart('points') }))

async function restart(link: string | null = null) {
  const first = await launch(PHONE)
  await first.see('New registration')
  await first.signIn()
  await first.wait(1000)
  mockEvents = []
  return launch(PHONE, { disk: first.around.disk, keychain: first.around.keychain, link })
}

it('a start shows Home with its cards before it draws the other four tabs', async () => {
  const { screen } = await restart()
  await screen.findByRole('heading', { name: 'More' })
  expect(mockEvents.slice(0, 4)).toEqual(['screen rendered', 'points rendered', 'screen shown', 'points shown'])
  expect(mockEvents.filter(event => event === 'screen shown')).toHaveLength(5)
})

it('a link into another tab opens its screen, and Back leads to that tab', async () => {
  const { press, screen } = await restart('healthpoints://more/reminders')
  await screen.findByRole('heading', { name: 'Reminders' })
  await press('button', 'Back')
  await screen.findByRole('heading', { name: 'More' })
  expect(screen.queryByRole('heading', { name: 'Reminders' })).toBeNull()
})

it.each([
  ['terms', 'Back'],
  ['no-such-screen', 'Go to the first screen'],
])('after a link to %s, "%s" leads to the welcome, or to Home once signed in', async (screen, button) => {
  const link = `healthpoints://${screen}`
  const newcomer = await launch(PHONE, { link })
  await newcomer.press('button', button)
  await newcomer.see('New registration')

  const resident = await restart(link)
  await resident.press('button', button)
  await resident.wait(1000)
  expect(mockEvents).toContain('points shown')
})
