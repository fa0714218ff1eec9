import { onboarding } from '../apps/mobile/src/i18n/texts/onboarding'
import { permissions } from '../apps/mobile/src/i18n/texts/permissions'
import { openRegistration } from './support/onboarding'
import { expect, test } from './support/test'

const SPARKLES = 'g[fill="#FFC933"]'

test('a double tap answers one permission, not the next one too', async ({ page }) => {
  const { profile, register } = onboarding.ja
  await openRegistration(page)
  await page.getByLabel(profile.nickname).fill('はなこ')
  await page.getByLabel(profile.birthYear).fill('1954')
  await page.getByRole('button', { name: register.submit, exact: true }).click()

  const skip = page.getByRole('button', { name: permissions.ja.skip })
  const question = page.getByRole('heading', { name: permissions.ja.notifications.title })
  await skip.click({ trial: true })
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 30_000))
  await skip.click()
  await expect(question).toBeVisible()
  await page.clock.runFor(400)
  await skip.click({ force: true })
  await page.clock.resume()
  await skip.click({ trial: true })
  await expect(question).toBeVisible()
})

test('the mascot cheers when tapped, and with reduced motion does so without moving', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await page.goto('/')
  const mascot = page.locator('svg[viewBox="0 0 200 200"]')
  await mascot.scrollIntoViewIfNeeded()
  const place = await mascot.boundingBox()
  await mascot.click()
  await expect(mascot.locator(SPARKLES)).toBeVisible()
  expect(await mascot.boundingBox()).toEqual(place)
  await expect(mascot.locator(SPARKLES)).toBeHidden()
})
