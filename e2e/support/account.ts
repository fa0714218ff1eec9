import type { Page } from '@playwright/test'
import type { Caller } from './api'
import { expect } from '@playwright/test'
import { common } from '../../apps/mobile/src/i18n/texts/common'
import { languageOf, openTab } from './onboarding'

export const CONNECTION_NEEDED = /インターネット接続が必要です|Connection needed/

export const press = (page: Page, name: string) => page.getByRole('button', { name }).click()
export const shownBalance = (page: Page) => page.getByTestId('balance').filter({ visible: true }).getByText(/^[\d,]+$/)
export const shownCode = (page: Page) => page.getByTestId('large-code').filter({ visible: true })

/** Earns points in one go, by attending an event that starts now. */
export async function attendEvent(resident: Caller, officer: Caller, { atMs, points }: { atMs: number, points: number }) {
  const { id, manualCode } = await officer.ok('POST', '/admin/events', { title: '秋の健康まつり', place: '中央公園', startsAt: new Date(atMs).toISOString(), capacity: 10, points })
  await resident.ok('PUT', `/events/${id}/entry`)
  await resident.ok('POST', `/events/${id}/check-in`, { by: 'code', code: manualCode })
}

/** Opens the Points tab, and refreshes it to show what was earned without the app. */
export async function openPoints(page: Page, balance: string) {
  await openTab(page, 'points')
  await press(page, common[await languageOf(page)].refresh)
  await expect(shownBalance(page)).toHaveText(balance)
}

/** The next such call reaches the service, and its reply never comes back. */
export function loseNextReply(page: Page, method: string, path: string) {
  let lost = false
  return page.route(`**/api/v1${path}`, async (route) => {
    if (lost || route.request().method() !== method)
      return route.fallback()
    lost = true
    await route.fetch()
    await route.abort('connectionreset')
  })
}
