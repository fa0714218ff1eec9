import type { Page } from '@playwright/test'
import { common } from '../apps/mobile/src/i18n/texts/common'
import { onboarding } from '../apps/mobile/src/i18n/texts/onboarding'
import { permissions } from '../apps/mobile/src/i18n/texts/permissions'
import { terms } from '../apps/mobile/src/i18n/texts/terms'
import { expectSoundLayout } from './support/layout'
import { fillProfile, openRegistration, passPermissions, register, submitProfile } from './support/onboarding'
import { expect, LOCALES, test } from './support/test'

const { consent, profile, start } = onboarding.ja

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true })
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true })

test('registration needs both consents, whichever way it is reached', async ({ page }) => {
  for (const address of ['/register', '/points']) {
    await page.goto(address)
    await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(2)
  }
  await page.getByRole('checkbox', { name: consent.terms }).click()
  await button(page, start).click()
  await expect(page.getByRole('alert')).toContainText(consent.missing)

  await page.getByRole('checkbox', { name: consent.privacy }).press('Space')
  await button(page, start).click()
  await expect(page.getByLabel(profile.nickname)).toBeVisible()
})

test('a resident registers as people really type, and is still signed in after a restart', async ({ page }) => {
  const resident = await register(page, { nickname: ' 𠮷田 ', birthYear: '昭和２９年' })
  expect(await resident.ok('GET', '/me')).toMatchObject({ nickname: '𠮷田', birthYear: 1954, sex: null, groups: [] })
  await page.goto('/welcome')
  await expect(page.getByRole('tab')).toHaveCount(5)
})

test('mistakes are shown at their fields, and nothing typed is lost', async ({ page }) => {
  await fillProfile(page)
  await page.getByLabel(profile.birthYear).fill('29')
  await submitProfile(page)
  await expect(page.getByRole('alert')).toContainText('西暦4けた')
  await expect(page.getByLabel(profile.birthYear)).toBeFocused()

  // The first group box is emptied again, so the service's "first code" is the form's second box.
  const groupBoxes = page.getByLabel('グループの参加コード')
  await page.getByLabel(profile.birthYear).fill('S29')
  await groupBoxes.nth(0).fill('x')
  await groupBoxes.nth(1).fill('abcd-efgh')
  await groupBoxes.nth(0).clear()
  await submitProfile(page)
  await expect(groupBoxes.nth(1)).toHaveAttribute('aria-invalid', 'true')
  await expect(page.getByRole('alert')).toHaveCount(1)

  await button(page, common.ja.back).click()
  await button(page, common.ja.discard.keep).click()
  await expect(groupBoxes.nth(1)).toHaveValue('abcd-efgh')
  await button(page, common.ja.back).click()
  await button(page, common.ja.discard.confirm).click()
  await expect(button(page, start)).toBeVisible()
})

test('permissions carry on after a restart, and a refusal moves on like a skip', async ({ page }) => {
  await fillProfile(page)
  await submitProfile(page)
  await button(page, permissions.ja.skip).click()
  await expect(heading(page, permissions.ja.notifications.title)).toBeVisible()

  await page.goto('/points')
  for (const topic of ['notifications', 'location', 'camera'] as const)
    await button(page, permissions.ja[topic].allow).click()
  await expect(page.getByRole('tablist')).toBeVisible()
})

test('a second tab says what is wrong, and works once the first is closed', async ({ page, context }) => {
  await page.goto('/')
  await expect(button(page, start)).toBeVisible()
  const second = await context.newPage()
  await second.goto('/')
  await expect(second.getByText(common.ja.secondTab.title)).toBeVisible()
  await expectSoundLayout(second, 'second-tab')
  await page.close()
  await button(second, common.ja.crash.restart).click()
  await expect(button(second, start)).toBeVisible()
})

for (const language of ['ja', 'en'] as const) {
  test.describe(language, () => {
    test.use({ locale: LOCALES[language] })

    test('the first screens are sound', async ({ page }) => {
      const texts = onboarding[language]
      await page.goto('/no/such/page')
      await expect(button(page, common[language].notFound.home)).toBeVisible()
      await expectSoundLayout(page, 'not-found')
      await button(page, common[language].notFound.home).click()
      await expect(button(page, texts.start)).toBeVisible()
      // A 360 × 640 screen, less its status bar and navigation bar.
      await page.setViewportSize({ width: 360, height: 568 })
      for (const name of [texts.start, texts.enterCode])
        await expect(button(page, name)).toBeInViewport({ ratio: 1 })
      await page.setViewportSize({ width: 360, height: 640 })
      await expectSoundLayout(page, 'welcome')

      await button(page, texts.consent.read).click()
      await expect(heading(page, terms[language].title)).toBeVisible()
      await expectSoundLayout(page, 'terms')

      await openRegistration(page)
      await button(page, texts.register.submit).click()
      await expect(page.getByRole('alert')).toHaveCount(2)
      await expectSoundLayout(page, 'registration')

      await page.getByLabel(texts.profile.nickname).fill('Hana')
      await button(page, common[language].back).click()
      await expectSoundLayout(page, 'discard')
      await button(page, common[language].discard.keep).click()

      await page.getByLabel(texts.profile.birthYear).fill('1954')
      await button(page, texts.register.submit).click()
      await expect(heading(page, permissions[language].steps.title)).toBeVisible()
      await expectSoundLayout(page, 'permissions')
      await passPermissions(page)
    })
  })
}
