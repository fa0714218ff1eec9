import type { Page } from '@playwright/test'
import { DAY_MS, MINUTE_MS } from '@health-points/rules/days'
import { common } from '../apps/mobile/src/i18n/texts/common'
import { entries } from '../apps/mobile/src/i18n/texts/entries'
import { farewell } from '../apps/mobile/src/i18n/texts/farewell'
import { reminders } from '../apps/mobile/src/i18n/texts/reminders'
import { steps } from '../apps/mobile/src/i18n/texts/steps'
import { Caller } from './support/api'
import { expectSoundLayout } from './support/layout'
import { openTab, register } from './support/onboarding'
import { setSteps } from './support/pedometer'
import { logReading, openRecords, unsentMarks } from './support/records'
import { cutNetwork, expect, LOCALES, test } from './support/test'

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true })
const refresh = (page: Page) => page.getByRole('button', { name: /^(更新|Refresh)$/ }).click()

/** Answers every API call so, until the returned function is called. */
async function answerAll(page: Page, status: number, code?: string) {
  const body = code ? JSON.stringify({ error: { code, message: code } }) : '<h1>Bad Gateway</h1>'
  await page.context().route('**/api/**', route => route.fulfill({ status, body }))
  return () => page.context().unroute('**/api/**')
}

test('acceptance check 5: a weight saved offline survives a restart, then syncs and earns its point', async ({ page, city }) => {
  const resident = await register(page)
  const reconnect = await cutNetwork(page)
  await openRecords(page)
  await logReading(page, 'weight', { weight: '65' })
  await page.reload()
  await expect(page.getByRole('button', { name: /65\.0 kg/ })).toBeVisible()
  await expect(unsentMarks(page)).toHaveCount(1)
  await expect(shown(page, common.ja.offline)).toBeVisible()
  const today = `/vitals?from=${city.day()}&to=${city.day()}`
  expect((await resident.ok('GET', today)).vitals).toEqual([])

  await reconnect()
  await expect(unsentMarks(page)).toHaveCount(0)
  await expect(shown(page, common.ja.offline)).toBeHidden()
  await openTab(page, 'points')
  await expect(shown(page, '体の記録')).toBeVisible()
  await expect(page.getByTestId('balance')).toHaveText(/^\D*1\D*$/)
  expect((await resident.ok('GET', today)).vitals).toMatchObject([{ type: 'weight', value1: 65 }])
})

test('after weeks with no network the app opens from its cache, and says how old the balance is', async ({ page, city }) => {
  await register(page)
  await setSteps(page, { yesterday: '８，１００歩' })
  await openTab(page, 'points')
  await expect(page.getByTestId('balance')).toHaveText(/^\D*3\D*$/)
  await cutNetwork(page)
  // The cache is written a moment after the screen changes.
  await page.waitForTimeout(3000)

  // The second start finds whatever the first one's failed refresh left behind.
  for (const weeks of [6, 1]) {
    await city.goTo(7 * weeks)
    await page.reload()
    await expect(shown(page, common.ja.offline)).toBeVisible()
    await expect(page.getByTestId('balance')).toHaveText(/^\D*3\D*$/)
    await expect(shown(page, /10月12日\(火\) 10:0\d 時点/)).toBeVisible()
    await page.waitForTimeout(1000)
  }
})

test('home turns to the new day, and shows yesterday\'s points, when the app comes back after midnight', async ({ page, city }) => {
  await register(page)
  await setSteps(page, { today: 8100 })
  await city.goTo(1, '00:05')
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
  await expect(page.getByRole('heading', { name: '10月13日(水)' })).toBeVisible()
  await expect(shown(page, '8,100')).toBeHidden()
  await expect(page.getByRole('button', { name: /ポイント残高/ })).toContainText(/残高\D*3/)
})

test('a phone that is 10 minutes fast at 23:55 shows today’s steps, offline too', async ({ page, context, city }) => {
  await register(page)
  await setSteps(page, { today: 8100 })
  await city.goTo(0, '23:55')
  await context.clock.setSystemTime(city.now + 10 * MINUTE_MS)
  await page.reload()
  await expect(page.getByRole('heading', { name: '10月12日(火)' })).toBeVisible()
  await refresh(page)
  await cutNetwork(page)
  await page.reload()
  await expect(shown(page, common.ja.offline)).toBeVisible()
  await expect(shown(page, '8,100').first()).toBeVisible()
  await expect(page.getByRole('alert')).toHaveCount(0)
})

test('a fault is called the service’s, and refreshing any screen afterwards sends the queue', async ({ page }) => {
  await register(page)
  await answerAll(page, 500, 'internal')
  await logReading(page, 'weight', { weight: '65' })
  await expect(shown(page, common.ja.serviceTrouble)).toBeVisible()

  const mend = await answerAll(page, 502)
  await openTab(page, 'ranking')
  await expect(shown(page, /不調です。しばらくしてから/)).toBeVisible()
  await expect(shown(page, /電波|通信できません/)).toHaveCount(0)

  await openTab(page, 'points')
  // Each failure doubles the wait, until no retry can come within this test.
  for (let failures = 0; failures < 6; failures++)
    await Promise.all([page.waitForResponse('**/sync'), refresh(page)])
  await mend()
  await refresh(page)
  await expect(page.getByTestId('balance')).toHaveText(/^\D*1\D*$/)
  await expect(shown(page, common.ja.serviceTrouble)).toHaveCount(0)
})

test('a second tab says what is wrong, and works once the first is closed', async ({ page, context }) => {
  await register(page)
  const second = await context.newPage()
  await second.goto('/')
  await expect(second.getByText(common.ja.secondTab.title)).toBeVisible()
  await page.close()
  await second.getByRole('button', { name: common.ja.crash.restart }).click()
  await expect(second.getByRole('tablist')).toBeVisible()
})

for (const language of ['ja', 'en'] as const) {
  test.describe(`in ${language}`, () => {
    test.use({ locale: LOCALES[language] })

    test('a refused entry shows the service\'s message and its values until it is dismissed', async ({ page, context, city }) => {
      await register(page, { allow: [] })
      await expect(shown(page, steps[language].guidance.notLinked.title)).toBeVisible()
      // Offline, a phone whose date is set a day ahead takes an entry that the service will not.
      const reconnect = await cutNetwork(page)
      await context.clock.setSystemTime(city.now + DAY_MS)
      await page.reload()
      await logReading(page, 'bp', { upper: '128', lower: '82' })
      await reconnect()
      await refresh(page)
      const notice = page.getByRole('alert').filter({ hasText: entries[language].refused.title })
      await expect(notice).toContainText(/未来の日付は記録できません|A future date cannot be recorded/)
      await page.reload()
      await expect(notice).toContainText('128/82 mmHg')
      await expectSoundLayout(page, `refused-entry-${language}`)
      await notice.getByRole('button').click()
      await expect(shown(page, '128/82')).toBeHidden()
    })

    test('an app that is too old asks for an update, and keeps its queue', async ({ page }) => {
      await register(page)
      const update = await answerAll(page, 503, 'unavailable')
      await logReading(page, 'weight', { weight: '65' })
      await answerAll(page, 426, 'app_too_old')
      await page.goto('/points')
      await expect(page.getByRole('heading', { name: common[language].update.title })).toBeVisible()
      await expect(page.getByRole('tablist')).toBeHidden()
      await expectSoundLayout(page, 'update-needed')
      await update()
      await page.evaluate(() => dispatchEvent(new Event('offline')) && dispatchEvent(new Event('online')))
      await openTab(page, 'points')
      await expect(page.getByTestId('balance')).toHaveText(/^\D*1\D*$/)
    })

    test('a phone that is signed out lists what it had not sent', async ({ page, city }) => {
      const resident = await register(page)
      const reconnect = await cutNetwork(page)
      await logReading(page, 'temp', { temp: '36.5' })
      const { code } = await resident.ok('POST', '/transfer-codes')
      const device = { id: 'new phone', os: 'ios', modelId: 'iPhone15,4' }
      await new Caller(city.url).ok('POST', '/transfer-codes/claim', { requestId: crypto.randomUUID(), code, device })
      await reconnect()
      const { moved_to_new_phone: moved, discard } = farewell[language]
      await expect(shown(page, moved.title)).toBeVisible()
      await expect(shown(page, '36.5 °C')).toBeVisible()
      await expectSoundLayout(page, `signed-out-${language}`)
      await page.getByRole('button', { name: common[language].close }).click()
      await page.getByRole('button', { name: discard.confirm }).click()
      await expect(shown(page, moved.title)).toBeHidden()
    })

    test('the reminder time is kept, and the step source can be linked later', async ({ page }) => {
      const texts = reminders[language]
      await register(page, { allow: [] })
      await page.goto('/more/reminders')
      const time = page.getByRole('textbox', { name: texts.time })
      await time.fill('25時')
      await time.press('Enter')
      await expect(shown(page, /7:30 のように|like 7:30/)).toBeVisible()
      await time.fill('７３０')
      await time.press('Enter')
      await expect(shown(page, texts.timeSaved)).toBeVisible()
      await page.reload()
      await expect(time).toHaveValue('07:30')
      await expectSoundLayout(page, `reminders-${language}`)

      await page.goto('/more/steps')
      await expect(shown(page, steps[language].source.access.notGranted)).toBeVisible()
      await expectSoundLayout(page, `step-source-${language}`)
      await page.getByRole('button', { name: steps[language].guidance.link }).click()
      await expect(shown(page, steps[language].source.access.granted)).toBeVisible()
    })
  })
}
