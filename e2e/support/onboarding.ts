import type { Language } from '@health-points/rules/problems'
import type { Page } from '@playwright/test'
import { pickLanguage } from '@health-points/rules/problems'
import { expect } from '@playwright/test'
import { common } from '../../apps/mobile/src/i18n/texts/common'
import { onboarding } from '../../apps/mobile/src/i18n/texts/onboarding'
import { permissions } from '../../apps/mobile/src/i18n/texts/permissions'
import { Caller } from './api'

const TOPICS = ['steps', 'notifications', 'location', 'camera'] as const
type Topic = typeof TOPICS[number]

interface Newcomer {
  nickname?: string
  birthYear?: string
  companyCode?: string
  groupCodes?: string[]
  /** The permissions to allow; the rest are skipped. */
  allow?: Topic[]
}

export async function languageOf(page: Page): Promise<Language> {
  return pickLanguage(await page.evaluate(() => [...navigator.languages]))
}

export async function openTab(page: Page, tab: keyof typeof common.ja.tabs) {
  await page.getByRole('tab', { name: common[await languageOf(page)].tabs[tab] }).click()
}

/** From a first start to the empty registration form. */
export async function openRegistration(page: Page) {
  await page.goto('/')
  const { consent, start } = onboarding[await languageOf(page)]
  await page.getByRole('checkbox', { name: consent.terms }).click()
  await page.getByRole('checkbox', { name: consent.privacy }).click()
  await page.getByRole('button', { name: start }).click()
}

/** From the first permission to Home. */
export async function passPermissions(page: Page, allow: Topic[] = ['steps']) {
  const texts = permissions[await languageOf(page)]
  for (const topic of TOPICS) {
    await expect(page.getByRole('heading', { name: texts[topic].title })).toBeVisible()
    await page.getByRole('button', { name: allow.includes(topic) ? texts[topic].allow : texts.skip }).click()
  }
  await expect(page.getByRole('tablist')).toBeVisible()
}

/** From a first start to the registration form, filled in. */
export async function fillProfile(page: Page, newcomer: Newcomer = {}) {
  const { nickname = 'はなこ', birthYear = '1954', companyCode = '', groupCodes = [] } = newcomer
  await openRegistration(page)
  const { profile } = onboarding[await languageOf(page)]
  await page.getByLabel(profile.nickname).fill(nickname)
  await page.getByLabel(profile.birthYear).fill(birthYear)
  await page.getByLabel(profile.companyCode).fill(companyCode)
  for (const [index, code] of groupCodes.entries())
    await page.getByLabel(profile.groupCode.replace('{{number}}', String(index + 1))).fill(code)
}

export async function submitProfile(page: Page) {
  const name = onboarding[await languageOf(page)].register.submit
  await page.getByRole('button', { name, exact: true }).click()
}

/** Registers through the screens, in the page's language, and ends on Home. It returns the resident's API caller. */
export async function register(page: Page, newcomer: Newcomer = {}) {
  await fillProfile(page, newcomer)
  const reply = page.waitForResponse('**/api/v1/register')
  await submitProfile(page)
  const { token } = await (await reply).json() as { token: string }
  await passPermissions(page, newcomer.allow)
  return new Caller(new URL(page.url()).origin, token)
}
