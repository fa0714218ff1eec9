import type { Page, Route } from '@playwright/test'
import type { Caller } from './api'
import { expect } from '@playwright/test'
import { common } from '../../apps/mobile/src/i18n/texts/common'
import { onboarding } from '../../apps/mobile/src/i18n/texts/onboarding'
import { languageOf, openTab } from './onboarding'

export const CONNECTION_NEEDED = /インターネット接続が必要です|Connection needed/

export const press = (page: Page, name: string) => page.getByRole('button', { name }).click()
export const confirm = (page: Page, name: string) => page.getByRole('alertdialog').getByRole('button', { name }).click()
export const codeBox = (page: Page) => page.getByRole('textbox', { name: /^(引き継ぎコード|Transfer code)$/ })
export const shownBalance = (page: Page) => page.getByTestId('balance').filter({ visible: true }).getByText(/^[\d,]+$/)
export const shownCode = (page: Page) => page.getByTestId('large-code').filter({ visible: true })

interface Reward {
  atMs: number
  points: number
}

/** Earns points in one go, by attending an event that starts now. */
export async function attendEvent(resident: Caller, officer: Caller, { atMs, points }: Reward) {
  const event = { title: '秋の健康まつり', place: '中央公園', startsAt: new Date(atMs).toISOString(), capacity: 10, points }
  const { id, manualCode } = await officer.ok('POST', '/admin/events', event)
  await resident.ok('PUT', `/events/${id}/entry`)
  await resident.ok('POST', `/events/${id}/check-in`, { by: 'code', code: manualCode })
}

/** Opens the Points tab, and refreshes it to show what was earned without the app. */
export async function openPoints(page: Page, balance: string) {
  await openTab(page, 'points')
  await press(page, common[await languageOf(page)].refresh)
  await expect(shownBalance(page)).toHaveText(balance)
}

export async function openClaim(page: Page) {
  await page.goto('/')
  await press(page, onboarding[await languageOf(page)].enterCode)
}

/** The next such call reaches the service, and from then on nothing gets through until `reconnect`. */
export async function loseSignalDuring(page: Page, method: string, path: string) {
  let hear: ((body: ReturnType<typeof JSON.parse>) => void) | undefined
  const lostReply = new Promise<ReturnType<typeof JSON.parse>>(resolve => hear = resolve)
  let lost = false
  async function handle(route: Route) {
    if (!lost) {
      if (route.request().method() !== method || !route.request().url().endsWith(path))
        return route.fallback()
      lost = true
      hear?.(await (await route.fetch()).json().catch(() => undefined))
    }
    await route.abort('internetdisconnected')
  }
  await page.route('**/api/**', handle)
  return { lostReply, reconnect: () => page.unroute('**/api/**', handle) }
}

/** The next such call reaches the service, and its reply never comes back. The app's own repeat gets through. */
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
