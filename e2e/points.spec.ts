import type { Locator, Page } from '@playwright/test'
import { readFile } from 'node:fs/promises'
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader'
import { common } from '../apps/mobile/src/i18n/texts/common'
import { points } from '../apps/mobile/src/i18n/texts/points'
import { attendEvent, CONNECTION_NEEDED, loseNextReply, openPoints, press, shownBalance, shownCode } from './support/account'
import { expectSoundLayout } from './support/layout'
import { test } from './support/officer'
import { languageOf, openTab, register } from './support/onboarding'
import { cutNetwork, expect, LOCALES } from './support/test'

const { redeem, code, reasons } = points.ja
const LINK_CODE = /^\w{4}-\w{4}-\w{4}$/

async function askFor(page: Page, typed: string) {
  const texts = points[await languageOf(page)].redeem
  await page.getByLabel(texts.amount).fill(typed)
  await press(page, texts.submit)
}

async function scan(picture: Locator) {
  const wasm = await readFile(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')))
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } })
  // Like a simple shop scanner, this one does not try the inverted picture.
  const [found] = await readBarcodes(await picture.screenshot(), { formats: ['QRCode'], tryInvert: false })
  return found?.text
}

test('check 10: of 250 points, 300 is refused and 200 gives a link code and leaves 50', async ({ page, city, officer }) => {
  const resident = await register(page)
  await attendEvent(resident, officer, { atMs: city.now, points: 250 })
  await openPoints(page, '250')
  await press(page, redeem.title)
  for (const [typed, message] of [['300', 'ポイント残高を超えています'], ['150', '100ポイント単位で入力してください']] as const) {
    await askFor(page, typed)
    await expect(page.getByRole('alert')).toContainText(message)
    await expect(page.getByLabel(redeem.amount)).toHaveValue(typed)
  }
  expect((await resident.ok('GET', '/points')).balance).toBe(250)

  await askFor(page, '２００円')
  await expect(shownCode(page)).toHaveText(LINK_CODE)
  const [{ linkCode }] = (await resident.ok('GET', '/redemptions')).redemptions
  expect((await shownCode(page).textContent())?.replaceAll('-', '')).toBe(linkCode)
  await expect(page.getByText(/10月19日\(火\) 10:\d\d まで有効/).filter({ visible: true })).toBeVisible()
  await page.emulateMedia({ colorScheme: 'dark' })
  await expect.poll(() => scan(page.getByRole('img', { name: code.qr }))).toBe(linkCode)
  await press(page, common.ja.back)
  await expect(shownBalance(page)).toHaveText('50')
  await expect(page.getByText('−200')).toBeVisible()

  await city.goTo(7, '11:00')
  await page.reload()
  await expect(shownBalance(page)).toHaveText('250')
  await expect(page.getByText(reasons.returned)).toBeVisible()
  await expect(page.getByText(code.open)).toBeHidden()
})

test('a lost reply and a restart debit once, and the code stays viewable offline', async ({ page, city, officer }) => {
  const resident = await register(page)
  await attendEvent(resident, officer, { atMs: city.now, points: 350 })
  await openPoints(page, '350')
  await press(page, redeem.title)
  await loseNextReply(page, 'POST', '/redemptions')
  await askFor(page, '200')
  await expect(page.getByRole('alert').getByText(CONNECTION_NEEDED)).toBeVisible()

  await page.reload()
  await expect(shownBalance(page)).toHaveText('150')
  await expect(page.getByLabel(redeem.amount)).toHaveValue('200')
  await press(page, redeem.submit)
  await expect(shownCode(page)).toHaveText(LINK_CODE)
  const issued = await shownCode(page).textContent()
  expect((await resident.ok('GET', '/redemptions')).redemptions).toHaveLength(1)

  await cutNetwork(page)
  await page.goto('/points')
  await expect(shownBalance(page)).toHaveText('150')
  await expect(page.getByText(/10月12日\(火\) 10:\d\d 時点/)).toBeVisible()
  await press(page, '200ポイント')
  await expect(shownCode(page)).toHaveText(issued!)
  await press(page, common.ja.back)
  await press(page, redeem.title)
  await askFor(page, '100')
  await expect(page.getByRole('alert').getByText(CONNECTION_NEEDED)).toBeVisible()
  expect((await resident.ok('GET', '/points')).balance).toBe(150)
})

test('the history says what earned each row, and pages back to the first', async ({ page, city }) => {
  const resident = await register(page)
  const walk = (date: string, steps: number) => ({ date, steps, source: 'platform', readAt: new Date(city.now).toISOString() })
  await resident.ok('POST', '/sync', { steps: [walk(city.day(-1), 8100)] })
  // Fifteen more weeks, which is more than a page.
  for (let week = 0; week < 15; week++) {
    await city.goTo(7)
    await resident.ok('POST', '/sync', { steps: Array.from({ length: 7 }, (_, back) => walk(city.day(-1 - back), 4000)) })
  }
  await openPoints(page, '108')
  const first = page.getByText('8,100歩').locator('../..')
  await page.mouse.move(180, 500)
  await expect(async () => {
    await page.mouse.wheel(0, 3000)
    await expect(first).toBeVisible({ timeout: 500 })
  }).toPass()
  await expect(first).toContainText('8,100歩2027年10月11日(月)+3')
})

for (const language of ['ja', 'en'] as const) {
  test.describe(language, () => {
    test.use({ locale: LOCALES[language] })

    test('the Points screens are accessible and fit a small screen', async ({ page, city, officer }) => {
      const texts = points[language]
      const resident = await register(page)
      await openTab(page, 'points')
      await expect(page.getByText(texts.empty.title)).toBeVisible()
      await expectSoundLayout(page, 'points-empty')

      await resident.ok('POST', '/sync', { steps: [{ date: city.day(-1), steps: 8100, source: 'platform', readAt: new Date(city.now).toISOString() }] })
      await attendEvent(resident, officer, { atMs: city.now, points: 10_000 })
      await openPoints(page, '10,003')
      await press(page, texts.redeem.title)
      await askFor(page, '50')
      await expect(page.getByRole('alert')).toBeVisible()
      await expectSoundLayout(page, 'redeem')
      await askFor(page, '1,000')
      await expect(shownCode(page)).toBeVisible()
      await expectSoundLayout(page, 'link-code')
      await press(page, common[language].back)
      await expect(shownBalance(page)).toHaveText('9,003')
      await expectSoundLayout(page, 'points')
    })
  })
}
