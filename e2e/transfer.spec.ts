import { devices } from '@playwright/test'
import { farewell } from '../apps/mobile/src/i18n/texts/farewell'
import { gate } from '../apps/mobile/src/i18n/texts/gate'
import { transfer } from '../apps/mobile/src/i18n/texts/transfer'
import {
  codeBox,
  CONNECTION_NEEDED,
  loseNextReply,
  loseSignalDuring,
  openClaim,
  press,
  shownBalance,
  shownCode,
} from './support/account'
import { expectSoundLayout } from './support/layout'
import { openTab, passPermissions, register } from './support/onboarding'
import { setSteps } from './support/pedometer'
import { logReading, openRecords } from './support/records'
import { cutNetwork, expect, LOCALES, test } from './support/test'

const { title, issue, cancel, moving, claim } = transfer.ja

test('check 11: a code from phone A brings history and balance to phone B, and signs A out', async ({ page: old, newDevice, city }) => {
  await register(old)
  await setSteps(old, { yesterday: 8100 })
  const reconnect = await cutNetwork(old)
  await logReading(old, 'weight', { weight: '65' })
  await openTab(old, 'more')
  await press(old, title)
  await press(old, issue)
  await expect(old.getByRole('alert').getByText(CONNECTION_NEEDED)).toBeVisible()
  await reconnect()
  await press(old, issue)
  const code = (await shownCode(old).textContent())!
  expect(code).toMatch(/^\w{4}-\w{4}-\w{4}$/)

  await city.goTo(0, '23:00')
  const fresh = await newDevice()
  await openClaim(fresh)
  await codeBox(fresh).focus()
  const fullWidth = (letter: string) => String.fromCharCode(letter.charCodeAt(0) + 0xFEE0)
  await fresh.keyboard.insertText(` ${code.toLowerCase().replace(/\S/g, fullWidth)} `)
  await expect(fresh.getByTestId('otp-input')).toHaveText([...code.replaceAll('-', '')])
  await press(fresh, claim.submit)
  await passPermissions(fresh)
  await openTab(fresh, 'points')
  await expect(shownBalance(fresh)).toHaveText('4')
  await expect(fresh.getByText('8,100歩')).toBeVisible()
  await openRecords(fresh)
  await expect(fresh.getByRole('button', { name: '65.0 kg' })).toBeVisible()

  await expect(old.getByText(farewell.ja.moved_to_new_phone.title)).toBeVisible()
  await expect(old.getByRole('tablist')).toBeHidden()
})

test('a wrong code is refused and kept, and one lost reply is never seen', async ({ page, city }) => {
  const old = await city.resident()
  const { code } = await old.ok('POST', '/transfer-codes')
  await openClaim(page)
  await codeBox(page).pressSequentially('zzzz-zzzz-zzzzy')
  await press(page, claim.submit)
  await expect(page.getByRole('alert')).toContainText('このコードは使えません')
  await expect(page.getByTestId('otp-input')).toHaveText([...'ZZZZZZZZZZZZ'])

  await loseNextReply(page, 'POST', '/transfer-codes/claim')
  await codeBox(page).fill(code)
  await press(page, claim.submit)
  await passPermissions(page)
})

test('a tablet cannot enter a code, by the gate or past it, and the code stays usable', async ({ page, newDevice, city }) => {
  const { code } = await (await city.resident()).ok('POST', '/transfer-codes')
  const { userAgent, viewport } = devices['Galaxy Tab S4']
  const tablet = await newDevice({ userAgent, viewport, screen: viewport })
  await tablet.goto('/claim')
  await expect(tablet.getByText(gate.ja.usePhone)).toBeVisible()
  await expect(codeBox(tablet)).toHaveCount(0)

  await page.route('**/transfer-codes/claim', (route) => {
    const body = route.request().postDataJSON()
    return route.continue({ postData: { ...body, device: { ...body.device, type: 'tablet' } } })
  }, { times: 1 })
  await openClaim(page)
  await codeBox(page).fill(code)
  await press(page, claim.submit)
  await expect(page.getByRole('alert')).toContainText('この端末ではご利用いただけません')
  await press(page, claim.submit)
  await passPermissions(page)
})

test('Home and Records point to the new phone until the code is cancelled or expires', async ({ page, city }) => {
  const notice = page.getByRole('main').getByText(moving.title)
  await register(page)
  await page.goto('/more/transfer')
  await press(page, issue)
  const code = await shownCode(page).textContent()
  await page.goto('/')
  await expect(notice).toBeVisible()
  await openRecords(page)
  await press(page, moving.show)
  await expect(shownCode(page)).toHaveText(code!)
  await press(page, cancel)
  await expect(shownCode(page)).toBeHidden()

  await press(page, issue)
  await openRecords(page)
  await expect(notice).toBeVisible()
  await city.goTo(1, '11:00')
  await expect(notice).toBeHidden()
})

for (const language of ['ja', 'en'] as const) {
  test.describe(language, () => {
    test.use({ locale: LOCALES[language] })

    test('the screens for changing phones are accessible and fit a small screen', async ({ page }) => {
      const texts = transfer[language]
      await openClaim(page)
      await codeBox(page).fill('WMWM-ABCD-23')
      await press(page, texts.claim.submit)
      await expect(page.getByRole('alert')).toContainText('12')
      await expectSoundLayout(page, 'claim')

      await register(page)
      await openTab(page, 'more')
      await press(page, texts.title)
      await expectSoundLayout(page, 'transfer')
      await press(page, texts.issue)
      await expect(shownCode(page)).toBeVisible()
      await expectSoundLayout(page, 'transfer-code')
      await loseSignalDuring(page, 'DELETE', '/transfer-codes')
      await press(page, texts.cancel)
      await expect(page.getByText(texts.inDoubt)).toBeVisible()
      await expect(shownCode(page)).toBeHidden()
      await expectSoundLayout(page, 'transfer-in-doubt')
    })
  })
}
