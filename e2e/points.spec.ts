import type { Locator, Page } from '@playwright/test'
import type { Caller } from './support/api'
import type { City } from './support/city'
import { readFile } from 'node:fs/promises'
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader'
import { common } from '../apps/mobile/src/i18n/texts/common'
import { points } from '../apps/mobile/src/i18n/texts/points'
import {
  attendEvent,
  CONNECTION_NEEDED,
  loseNextReply,
  loseSignalDuring,
  openPoints,
  press,
  shownBalance,
  shownCode,
} from './support/account'
import { expectSoundLayout } from './support/layout'
import { test } from './support/officer'
import { languageOf, openTab, register } from './support/onboarding'
import { cutNetwork, expect, LOCALES } from './support/test'

const { redeem, code, reasons, transfers } = points.ja
const LINK_CODE = /^\w{4}-\w{4}-\w{4}$/
const RECEIVED = '10/12 受取済み'

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true })
const recentCodes = (page: Page) => page.getByTestId('transfers').getByRole('button')
const historyRow = (page: Page, amount: string) => shown(page, amount).locator('..')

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

async function openCodesOf(resident: Caller): Promise<string[]> {
  const { redemptions } = await resident.ok('GET', '/redemptions')
  return redemptions.map((open: { linkCode: string }) => open.linkCode)
}

async function claimLatestCode(resident: Caller, officer: Caller) {
  const [linkCode] = await openCodesOf(resident)
  await officer.ok('POST', `/admin/redemptions/${linkCode}/claim`)
}

function walk(city: City, offset: number, steps: number) {
  return { date: city.day(offset), steps, source: 'platform', readAt: new Date(city.now).toISOString() }
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] })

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
  const [linkCode] = await openCodesOf(resident)
  expect((await shownCode(page).textContent())?.replaceAll('-', '')).toBe(linkCode)
  await expect(shown(page, /10月19日\(火\) 10:\d\d まで有効/)).toBeVisible()
  await press(page, code.copy)
  await expect(shown(page, 'コピーしました')).toBeVisible()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(linkCode)
  await page.emulateMedia({ colorScheme: 'dark' })
  await expect.poll(() => scan(page.getByRole('img', { name: code.qr }))).toBe(linkCode)
  await press(page, common.ja.back)
  await expect(shownBalance(page)).toHaveText('50')
  await expect(recentCodes(page)).toContainText([transfers.states.issued])
  await expect(historyRow(page, '−200')).toContainText(transfers.states.issued)

  await city.goTo(7, '11:00')
  await page.reload()
  await expect(shownBalance(page)).toHaveText('250')
  await expect(recentCodes(page)).toContainText([transfers.states.expired])
  await expect(historyRow(page, '−200')).toContainText(transfers.states.expired)
  await expect(historyRow(page, '+200')).toContainText(reasons.returned)
})

test('a lost reply still gives the code, which turns to received while it is on screen', async ({ page, city, officer }) => {
  const resident = await register(page)
  await attendEvent(resident, officer, { atMs: city.now, points: 400 })
  await openPoints(page, '400')
  await press(page, redeem.title)
  await loseNextReply(page, 'POST', '/redemptions')
  await page.getByLabel(redeem.amount).fill('300')
  await page.getByRole('button', { name: redeem.submit }).dblclick()
  await expect(shownCode(page)).toHaveText(LINK_CODE)
  expect(await openCodesOf(resident)).toHaveLength(1)

  await claimLatestCode(resident, officer)
  await expect(shown(page, RECEIVED)).toBeVisible()
  await expect(page.getByRole('img', { name: code.qr })).toBeHidden()
  await press(page, common.ja.back)
  await expect(shownBalance(page)).toHaveText('100')
  await expect(recentCodes(page)).toContainText([RECEIVED])
  await expect(historyRow(page, '−300')).toContainText(RECEIVED)
})

test('a lost signal and a restart debit once, and a later request for as much is a new one', async ({ page, city, officer }) => {
  const resident = await register(page)
  await attendEvent(resident, officer, { atMs: city.now, points: 700 })
  await openPoints(page, '700')
  await press(page, redeem.title)
  const { reconnect } = await loseSignalDuring(page, 'POST', '/redemptions')
  await askFor(page, '300')
  await expect(page.getByRole('alert').getByText(CONNECTION_NEEDED)).toBeVisible()
  await page.reload()
  await expect(shown(page, '300ポイントの申し込みの結果を、まだ確認できていません')).toBeVisible()
  await expect(page.getByLabel(redeem.amount)).toHaveValue('300')

  await reconnect()
  await page.reload()
  await expect(shownCode(page)).toHaveText(LINK_CODE)
  const first = (await shownCode(page).textContent())!
  await claimLatestCode(resident, officer)
  await press(page, common.ja.back)
  await expect(shownBalance(page)).toHaveText('400')
  await press(page, redeem.title)
  await askFor(page, '300')
  await expect(shownCode(page)).toHaveText(LINK_CODE)
  const second = (await shownCode(page).textContent())!
  expect(second).not.toBe(first)
  await press(page, common.ja.back)
  await expect(shownBalance(page)).toHaveText('100')

  await cutNetwork(page)
  await press(page, common.ja.refresh)
  await expect(shown(page, transfers.stale)).toBeVisible()
  await page.reload()
  await expect(recentCodes(page)).toContainText([transfers.states.issued, RECEIVED])
  await recentCodes(page).first().click()
  await expect(shownCode(page)).toHaveText(second)
})

test('a resident is told of a list that fails, a paused city and a suspension', async ({ page, city, officer }) => {
  await page.route('**/redemptions/recent', route => route.fulfill({ status: 502 }))
  const resident = await register(page)
  await attendEvent(resident, officer, { atMs: city.now, points: 100 })
  await openPoints(page, '100')
  await expect(shown(page, transfers.failed)).toBeVisible()
  await page.unroute('**/redemptions/recent')
  await press(page, common.ja.retry)
  await expect(shown(page, transfers.failed)).toBeHidden()

  await officer.ok('PUT', '/admin/ceiling', { points: 0 })
  await press(page, redeem.title)
  await askFor(page, '100')
  await expect(page.getByRole('alert')).toContainText('市が連携コードの発行を止めています')
  const { id } = await resident.ok('GET', '/me')
  await officer.ok('PATCH', `/admin/residents/${id}`, { suspended: true })
  await press(page, redeem.submit)
  await expect(shown(page, '市が利用を停止しているため')).toBeVisible()
  await expect(shownBalance(page)).toHaveText('100')
})

test('the history says what earned each row, and pages back to the first', async ({ page, city }) => {
  const resident = await register(page)
  await resident.ok('POST', '/sync', { steps: [walk(city, -1, 8100)] })
  // Fifteen more weeks, which is more than a page.
  for (let week = 0; week < 15; week++) {
    await city.goTo(7)
    await resident.ok('POST', '/sync', { steps: Array.from({ length: 7 }, (_, back) => walk(city, -1 - back, 4000)) })
  }
  await openPoints(page, '108')
  const first = page.getByText('8,100歩').locator('../..')
  await page.mouse.move(180, 500)
  let turns = 0
  await expect(async () => {
    // A sync that ends just then cancels the next page, so the list's end is left and reached again.
    await page.mouse.wheel(0, ++turns % 5 === 0 ? -1500 : 3000)
    await expect(first).toBeVisible({ timeout: 500 })
  }).toPass({ timeout: 30_000 })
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

      await resident.ok('POST', '/sync', { steps: [walk(city, -1, 8100)] })
      await attendEvent(resident, officer, { atMs: city.now, points: 10_000 })
      await resident.ok('POST', '/redemptions', { requestId: crypto.randomUUID(), points: 500 })
      await claimLatestCode(resident, officer)
      await openPoints(page, '9,503')
      await press(page, texts.redeem.title)
      await askFor(page, '50')
      await expect(page.getByRole('alert')).toBeVisible()
      await expectSoundLayout(page, 'redeem')
      await askFor(page, '1,000')
      await press(page, texts.code.copy)
      await expectSoundLayout(page, 'link-code')
      await press(page, common[language].back)
      await expect(shownBalance(page)).toHaveText('8,503')
      await expectSoundLayout(page, 'points')
      await recentCodes(page).last().click()
      await expect(page.getByRole('heading', { name: texts.code.title, exact: true })).toBeVisible()
      await expectSoundLayout(page, 'link-code-received')
    })
  })
}
