import type { BrowserContextOptions, Page } from '@playwright/test'
import { devices } from '@playwright/test'
import { gate } from '../apps/mobile/src/i18n/texts/gate'
import { onboarding } from '../apps/mobile/src/i18n/texts/onboarding'
import { expectSoundLayout } from './support/layout'
import { register } from './support/onboarding'
import { expect, LOCALES, test } from './support/test'

const MAC_SAFARI = [
  'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7)',
  'AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Safari/605.1.15',
].join(' ')

function device(userAgent: string, width: number, height: number, hasTouch = true): BrowserContextOptions {
  return { userAgent, viewport: { width, height }, screen: { width, height }, hasTouch }
}

const IPAD = device(devices['iPad (gen 7)'].userAgent, 810, 1080)
const TABLETS = {
  'an iPad': IPAD,
  'an iPad with a Mac user agent': device(MAC_SAFARI, 820, 1180),
  'an Android tablet': device(devices['Galaxy Tab S4'].userAgent, 712, 1138),
}

const notice = (page: Page) => page.getByRole('heading', { name: gate.ja.title })

for (const [name, options] of Object.entries(TABLETS)) {
  test(`acceptance 12: ${name} is stopped at every address, and calls nothing`, async ({ newDevice }) => {
    const page = await newDevice(options)
    const started: string[] = []
    page.on('request', request => /\/api\/|\.wasm$/.test(request.url()) && started.push(request.url()))

    for (const address of ['/', '/register', '/claim', '/points']) {
      await page.goto(address)
      await expect(notice(page)).toBeVisible()
    }
    await page.goBack()
    await expect(page.getByText('T7', { exact: true })).toBeVisible()

    await page.getByRole('button', { name: gate.ja.checkAgain }).click()
    await expect(page.getByRole('alert')).toHaveText(gate.ja.stillBlocked)
    await expect(page.getByRole('button')).toHaveCount(1)
    await expect(page.getByRole('checkbox')).toHaveCount(0)
    expect(started).toEqual([])
  })
}

for (const language of ['ja', 'en'] as const) {
  test(`the notice is sound in ${language}, upright and on its side`, async ({ newDevice }) => {
    const page = await newDevice({ ...IPAD, locale: LOCALES[language] })
    await page.goto('/')
    await expect(page.getByText(gate[language].safe.title)).toBeVisible()
    await expect(page.getByText('iPad', { exact: true })).toBeVisible()
    await expectSoundLayout(page, 'tablet-upright')
    await page.setViewportSize({ width: 1080, height: 810 })
    await expectSoundLayout(page, 'tablet-sideways', { width: 568, height: 320 })
  })
}

test('the notice checks again by itself when the screen changes', async ({ newDevice }) => {
  const page = await newDevice(TABLETS['an iPad with a Mac user agent'])
  await page.goto('/')
  await expect(notice(page)).toBeVisible()

  const browser = await page.context().newCDPSession(page)
  await browser.send('Emulation.setDeviceMetricsOverride', {
    width: 390,
    height: 844,
    screenWidth: 390,
    screenHeight: 844,
    deviceScaleFactor: 1,
    mobile: false,
  })
  await expect(page.getByRole('button', { name: onboarding.ja.start })).toBeVisible()
})

test('a desktop browser registers and gets a phone-width column', async ({ newDevice }) => {
  const page = await newDevice(device(MAC_SAFARI, 1440, 900, false))
  await register(page)
  const tabs = (await page.getByRole('tablist').boundingBox())!
  expect(tabs.width).toBeLessThanOrEqual(480)
  expect(tabs.x + tabs.width / 2).toBe(720)
})
