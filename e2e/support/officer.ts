import type { Page } from '@playwright/test'
import type { City } from './city'
import { devices } from '@playwright/test'
import { Caller } from './api'
import { test as base, expect } from './test'

/** Far from Japan, so that a time that follows the PC's zone is caught. */
const { userAgent, viewport, hasTouch } = devices['Desktop Chrome']
export const OFFICE_PC = { userAgent, viewport, screen: viewport, hasTouch, timezoneId: 'America/Los_Angeles' }

export function printedSignIn(city: City) {
  const [, name = '', password = ''] = /Officer: +(\S+)\s+Password: +(\S+)/.exec(city.output) ?? []
  return { name, password }
}

/** Calls the API as the officer. A sign-in lasts 8 hours, so get another after moving the clock further. */
async function officerCaller(city: City) {
  const { token } = await new Caller(city.url).ok('POST', '/admin/sign-in', printedSignIn(city))
  return new Caller(city.url, token)
}

/** Fills in the sign-in form, on its own page or over a page whose sign-in has expired. */
export async function signInToConsole(page: Page, city: City) {
  const { name, password } = printedSignIn(city)
  const nameBox = page.locator('[autocomplete=username]')
  if (await nameBox.isEditable())
    await nameBox.fill(name)
  await page.locator('[type=password]').fill(password)
  await page.keyboard.press('Enter')
  await expect(nameBox).toBeHidden()
}

export const test = base.extend<{ officer: Caller, consolePage: Page }>({
  officer: async ({ city }, provide) => provide(await officerCaller(city)),

  consolePage: async ({ city, newDevice }, provide) => {
    const page = await newDevice(OFFICE_PC)
    await page.goto('/admin/')
    await signInToConsole(page, city)
    await provide(page)
  },
})
