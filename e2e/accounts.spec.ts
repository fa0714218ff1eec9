import type { Page } from '@playwright/test'
import { common } from '../apps/mobile/src/i18n/texts/common'
import { onboarding } from '../apps/mobile/src/i18n/texts/onboarding'
import { transfer } from '../apps/mobile/src/i18n/texts/transfer'
import {
  attendEvent,
  codeBox,
  confirm,
  CONNECTION_NEEDED,
  loseNextReply,
  loseSignalDuring,
  openClaim,
  openPoints,
  press,
  shownCode,
} from './support/account'
import { Caller } from './support/api'
import { expectSoundLayout } from './support/layout'
import { test } from './support/officer'
import { fillProfile, openTab, passPermissions, register, submitProfile } from './support/onboarding'
import { setSteps } from './support/pedometer'
import { expect, LOCALES } from './support/test'

const { copied, resume, profile } = onboarding.ja
const { claim, spare } = transfer.ja

/** Erases the app's database. The device id is kept elsewhere, as on a phone. */
async function reinstall(page: Page) {
  await page.goto('/healthz')
  await expect(() => page.evaluate(async () => {
    const files = await navigator.storage.getDirectory()
    for await (const name of files.keys())
      await files.removeEntry(name, { recursive: true })
  })).toPass()
  await page.goto('/')
}

async function restoreToAnotherPhone(page: Page) {
  await page.goto('/healthz')
  await page.evaluate(() => localStorage.clear())
}

/** Welcome then cannot learn that the phone has an account, as when the signal comes back only later. */
function blindWelcome(page: Page) {
  return page.route('**/api/v1/resume/preview', route => route.abort())
}

test('a registration whose reply is lost and whose form is then changed makes one account', async ({ page, city }) => {
  await fillProfile(page)
  const { reconnect, lostReply } = await loseSignalDuring(page, 'POST', '/register')
  await blindWelcome(page)
  await submitProfile(page)
  await expect(page.getByRole('alert')).toContainText(CONNECTION_NEEDED)
  await reconnect()

  await page.getByLabel(profile.nickname).fill('さくら')
  await submitProfile(page)
  await passPermissions(page)
  const resident = new Caller(city.url, (await lostReply).token)
  expect(await resident.ok('GET', '/me')).toMatchObject({ nickname: 'さくら', memberNumber: 100_001 })
})

for (const way of ['takes the offer', 'registers']) {
  test(`a move whose reply is lost finishes when the resident restarts and ${way}`, async ({ page, city, officer }) => {
    const old = await city.resident()
    await attendEvent(old, officer, { atMs: city.now, points: 400 })
    await openClaim(page)
    await codeBox(page).fill((await old.ok('POST', '/transfer-codes')).code)
    const { reconnect } = await loseSignalDuring(page, 'POST', '/transfer-codes/claim')
    await press(page, claim.submit)
    await expect(page.getByRole('alert')).toContainText(CONNECTION_NEEDED)
    expect((await old.call('GET', '/me')).status).toBe(401)
    await page.goto('/healthz')
    await reconnect()

    if (way === 'registers') {
      await blindWelcome(page)
      await fillProfile(page)
      await submitProfile(page)
    }
    else {
      await page.goto('/')
      await press(page, resume.submit)
    }
    await passPermissions(page)
    await openPoints(page, '400')
  })
}

test('a copy that is declined leaves the account on the old phone, and makes way for a new one', async ({ page }) => {
  const oldPhone = await register(page)
  await restoreToAnotherPhone(page)
  await page.goto('/')
  await press(page, copied.decline)
  await confirm(page, copied.discard.confirm)
  await expect(page.getByRole('checkbox')).toHaveCount(2)
  await register(page, { nickname: 'さくら' })
  expect((await oldPhone.ok('GET', '/me')).nickname).toBe('はなこ')
})

test('a spare code is offered once with the first points, and recovers the account', async ({ page, newDevice }) => {
  const offer = page.getByText(spare.offer.message)
  const resident = await register(page)
  await expect(offer).toBeHidden()
  await setSteps(page, { yesterday: 8100 })
  await openTab(page, 'home')
  await page.getByRole('button', { name: spare.offer.accept, exact: true }).click()
  await expect(page.getByRole('heading', { name: spare.title })).toBeVisible()
  // It leaves Home once the answer is saved.
  await expect(offer).not.toBeAttached()
  await page.goto('/')
  await openPoints(page, '3')
  await openTab(page, 'home')
  await expect(offer).toBeHidden()

  await openTab(page, 'more')
  await press(page, spare.title)
  await loseNextReply(page, 'POST', '/spare-codes')
  await press(page, spare.issue)
  const code = (await shownCode(page).textContent())!
  await press(page, spare.done)
  await press(page, spare.title)
  await press(page, spare.reissue)
  await confirm(page, common.ja.cancel)

  const fresh = await newDevice()
  await openClaim(fresh)
  await codeBox(fresh).fill(code)
  await press(fresh, claim.submit)
  await passPermissions(fresh)
  await openPoints(fresh, '3')
  expect((await resident.call('GET', '/me')).status).toBe(401)
})

for (const language of ['ja', 'en'] as const) {
  test.describe(language, () => {
    test.use({ locale: LOCALES[language] })
    const welcome = onboarding[language]
    const texts = transfer[language]

    test('a restored backup moves the account, and a reinstall continues with it', async ({ page, city }) => {
      const oldPhone = await register(page)
      const walk = { date: city.day(-1), steps: 8100, source: 'platform', readAt: new Date(city.now).toISOString() }
      await oldPhone.ok('POST', '/sync', { steps: [walk] })

      await restoreToAnotherPhone(page)
      const tokensSent: unknown[] = []
      page.on('request', request => tokensSent.push(request.headers().authorization))
      await page.goto('/')
      await expect(page.getByText(welcome.copied.message)).toBeVisible()
      await expectSoundLayout(page, 'welcome-copied')
      expect(tokensSent.filter(Boolean)).toEqual([])
      await press(page, welcome.copied.submit)
      await passPermissions(page)
      expect((await oldPhone.call('GET', '/me')).body.error.code).toBe('moved_to_new_phone')

      await reinstall(page)
      await expect(page.getByText('はなこ')).toBeVisible()
      await expect(page.getByRole('button', { name: welcome.start })).toBeHidden()
      await expectSoundLayout(page, 'welcome-resume')
      await press(page, welcome.resume.submit)
      await passPermissions(page)
      await openPoints(page, '3')
    })

    test('a mistaken account is swapped for an earlier one, only by a code that works', async ({ page, city }) => {
      const earlier = await city.resident({ nickname: 'もとのうめ' })
      const { code } = await earlier.ok('POST', '/spare-codes')
      const mistaken = await register(page)
      await openTab(page, 'more')
      await press(page, texts.swap.title)
      await codeBox(page).fill('ZZZZ-ZZZZ-ZZZZ')
      await press(page, texts.swap.submit)
      await confirm(page, texts.swap.confirm)
      await expect(page.getByRole('alert')).toBeVisible()
      expect((await mistaken.call('GET', '/me')).status).toBe(200)
      await expectSoundLayout(page, 'swap')

      await codeBox(page).fill(code)
      await loseNextReply(page, 'POST', '/transfer-codes/claim')
      await press(page, texts.swap.submit)
      await confirm(page, texts.swap.confirm)
      await passPermissions(page)
      await openTab(page, 'more')
      await expect(page.getByText('もとのうめ')).toBeVisible()
      expect((await mistaken.call('GET', '/me')).body.error.code).toBe('account_deleted')

      await press(page, texts.spare.title)
      const { reconnect } = await loseSignalDuring(page, 'POST', '/spare-codes')
      await press(page, texts.spare.issue)
      await expect(page.getByRole('alert').getByText(CONNECTION_NEEDED)).toBeVisible()
      await reconnect()
      await page.reload()
      await expect(page.getByText(texts.spare.inDoubt)).toBeVisible()
      await expectSoundLayout(page, 'spare-code-in-doubt')
      await press(page, texts.spare.issue)
      await expect(shownCode(page)).toBeVisible()
      await expectSoundLayout(page, 'spare-code')
    })
  })
}
