import type { Page } from '@playwright/test'
import type { Caller } from './support/api'
import type { City } from './support/city'
import { expectSoundLayout } from './support/layout'
import { openTab, register } from './support/onboarding'
import { setSteps } from './support/pedometer'
import { logReading, openReadingForm, readingBox, submitReading } from './support/records'
import { cutNetwork, expect, LOCALES, test } from './support/test'

const steps = (page: Page) => page.getByRole('region', { name: /今日の歩数|Steps today/ })
const todaysPoints = (page: Page) => page.getByRole('region', { name: '今日のポイント' })
const stillToEarn = (page: Page) => page.getByRole('region', { name: '今日まだもらえるポイント' })

function expectBalance(page: Page, points: number) {
  return expect(page.getByRole('button', { name: `ポイント残高 ${points} pt` })).toBeVisible()
}

async function vitalsOn(resident: Caller, day: string) {
  return (await resident.ok('GET', `/vitals?from=${day}&to=${day}`)).vitals
}

async function passMidnight(page: Page, city: City) {
  await city.goTo(1, '00:01')
  // The app looks at the date every 30 seconds.
  await page.clock.fastForward(30_000)
}

test('acceptance 1: 3,999 steps earn nothing, and 4,000 earn 1 point', async ({ page, city }) => {
  const resident = await register(page)
  const yesterday = city.day(-1)
  await setSteps(page, { yesterday: 3999 })
  await expect.poll(() => resident.ok('GET', `/steps?from=${yesterday}&to=${yesterday}`))
    .toMatchObject({ days: [{ steps: 3999, points: 0 }] })
  await expectBalance(page, 0)

  await setSteps(page, { yesterday: 4000 })
  await expectBalance(page, 1)
  expect(await resident.ok('GET', '/points'))
    .toMatchObject({ history: [{ day: yesterday, reason: 'steps', amount: 1 }] })
})

test('acceptance 2: 8,100 steps are credited with 3 points at midnight, and graphed as calories', async ({ page, city }) => {
  await register(page)
  await setSteps(page, { today: 2500 })
  await expect(steps(page)).toContainText('あと1,500歩で 1ポイント')
  await setSteps(page, { today: 8100 })
  await expect(steps(page)).toContainText('8,100 歩')
  await expect(steps(page)).toContainText('あと1,900歩で もう1ポイント')
  await expect(todaysPoints(page)).toContainText('歩数 +3（予定）')
  await expect(stillToEarn(page)).toContainText(/12,000歩まで増えます\+2 pt.*測定を記録.*あと 朝食・昼食・夕食\+1 pt/)
  await expectBalance(page, 0)

  await passMidnight(page, city)
  await expect(page.getByRole('heading', { name: '10月13日(水)' })).toBeVisible()
  await expect(steps(page)).toContainText('まだ歩数が届いていません')
  await expect(todaysPoints(page)).toHaveText('今日のポイント0 pt')
  await expectBalance(page, 3)

  await openTab(page, 'records')
  await page.getByRole('radio', { name: 'グラフ' }).click()
  await page.getByRole('radio', { name: 'カロリー' }).click()
  // 8,100 × 0.7 m × 60 kg × 0.001
  await expect(page.getByRole('listitem')).toHaveText(['10月12日(火)340 kcal'])
  await expect(page.getByText('60kgと仮定')).toBeVisible()

  await page.getByRole('radio', { name: '毎日の記録' }).click()
  await logReading(page, 'weight', { weight: '72.5' })
  await page.getByRole('radio', { name: 'グラフ' }).click()
  await page.getByRole('radio', { name: 'カロリー' }).click()
  await expect(page.getByRole('listitem')).toHaveText(['10月12日(火)411 kcal'])
  await expect(page.getByText('60kgと仮定')).toBeHidden()
})

test('acceptance 4: a weight and a temperature on one day add exactly 1 point', async ({ page, city }) => {
  const resident = await register(page)
  await logReading(page, 'weight', { weight: '65' })
  await logReading(page, 'temp', { temp: '36.5' })
  await expect.poll(() => vitalsOn(resident, city.day())).toHaveLength(2)
  expect(await resident.ok('GET', '/points')).toMatchObject({ balance: 1, history: [{ reason: 'vital', amount: 1 }] })
  await expect(todaysPoints(page)).toContainText('1 pt測定 +1')
  await expectBalance(page, 1)

  await openTab(page, 'records')
  await page.getByRole('button', { name: '前の日' }).click()
  await page.getByRole('radio', { name: 'グラフ' }).click()
  await openTab(page, 'home')
  await expect(stillToEarn(page)).not.toContainText('測定を記録')
  await stillToEarn(page).getByRole('button', { name: '食事を記録' }).click()
  await page.getByRole('switch', { name: '昼食' }).click()
  await openTab(page, 'home')
  await expect(stillToEarn(page)).toContainText('あと 朝食・夕食')
})

test('Home promises no point on a day for which this phone was paid under another account', async ({ page }) => {
  const earlier = await register(page)
  await setSteps(page, { today: 4000, yesterday: 4000 })
  await expectBalance(page, 1)
  await earlier.ok('DELETE', '/me')
  await register(page)
  await setSteps(page, { today: 8100 })
  await expect(steps(page)).toContainText('8,100 歩')
  await expect(page.getByText('別のアカウントがポイントの対象でした')).toBeVisible()
  await expect(steps(page)).not.toContainText('ポイント')
  await expect(stillToEarn(page)).toBeHidden()
  await expect(todaysPoints(page)).toHaveText('今日のポイント0 pt')
})

test('a blood pressure takes one tap, the digits and Save, with no scrolling at 360 × 640 and 150% text', async ({ page, city }) => {
  // With no source of steps and no network, so that Home has its notices to show.
  const resident = await register(page, { allow: [] })
  const reconnect = await cutNetwork(page)
  await page.setViewportSize({ width: 360, height: 640 })
  await page.reload()
  await page.addStyleTag({ content: 'html { font-size: 150% }' })
  const add = page.getByRole('button', { name: '血圧を記録' })
  await expect(add.getByText('血圧')).toHaveCSS('font-size', '25.5px')
  await expect(add).toBeInViewport({ ratio: 1 })
  await add.tap()

  const save = page.getByRole('button', { name: '保存する' })
  const [upper, lower] = [readingBox(page, 'upper'), readingBox(page, 'lower')]
  for (const control of [upper, lower, readingBox(page, 'pulse'), save])
    await expect(control).toBeInViewport({ ratio: 1 })
  // A number pad takes about 280 of the 640.
  await page.setViewportSize({ width: 360, height: 360 })
  for (const control of [upper, lower, save])
    await expect(control).toBeInViewport({ ratio: 1 })

  for (const [box, digits] of [['upper', '128'], ['lower', '82'], ['pulse', '70']] as const) {
    await expect(readingBox(page, box)).toBeFocused()
    await page.keyboard.type(digits)
  }
  await reconnect()
  await save.tap()
  await expect(page.getByText('血圧 128/82 mmHg・脈拍 70 を記録しました')).toBeInViewport()
  await expect.poll(() => vitalsOn(resident, city.day())).toMatchObject([{ value1: 128, value2: 82, value3: 70 }])
})

test('a form opened yesterday and left untouched saves this morning’s reading on today', async ({ page, city }) => {
  const resident = await register(page)
  await openReadingForm(page, 'weight')
  await city.goTo(1, '07:00')
  await page.clock.fastForward(30_000)
  await expect(readingBox(page, 'time')).toHaveValue(/^07:0\d$/)
  await submitReading(page, { weight: '58.2' })
  await expect.poll(() => resident.ok('GET', '/points'))
    .toMatchObject({ history: [{ day: city.day(), reason: 'vital', amount: 1 }] })
})

test('Home opens from the phone\'s own data, and a form that is open at midnight keeps its text and its day', async ({ page, city }) => {
  const resident = await register(page)
  await setSteps(page, { today: 5200, yesterday: 6000 })
  await expectBalance(page, 2)
  await city.goTo(0, '23:50')
  // The cache is written a moment after a reply, and nothing on the screen tells when.
  await page.waitForTimeout(3000)
  const reconnect = await cutNetwork(page)
  await page.reload()
  await expectBalance(page, 2)
  await expect(steps(page)).toContainText('5,200 歩')
  await expect(page.getByRole('button', { name: /ポイント残高/ })).toContainText(/10月12日\(火\) 10:\d\d 時点/)
  await reconnect()

  await openReadingForm(page, 'weight')
  await readingBox(page, 'weight').fill('58.2')
  await passMidnight(page, city)
  await expect(page.getByText('10月13日(水)', { exact: true })).toBeAttached()
  await expect(page.getByText('10月12日(火)の記録です')).toBeVisible()
  await submitReading(page, {})
  await expect.poll(() => vitalsOn(resident, city.day(-1))).toMatchObject([{ value1: 58.2 }])
})

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(language, () => {
    test.use({ locale })

    test('Home says that steps are not available, never 0, and its layout is sound with and without them', async ({ page }) => {
      await register(page, { allow: [] })
      await expect(steps(page)).toContainText(/歩数を取得できません|Not available/)
      await expect(steps(page)).not.toContainText('0')
      await expectSoundLayout(page, 'home-no-steps')

      await page.getByRole('button', { name: /歩数の読み取りを許可する|Allow reading steps/ }).click()
      await setSteps(page, { today: 10_480, yesterday: 12_000 })
      await logReading(page, 'bp', { upper: '128', lower: '82', pulse: '70' })
      await page.getByRole('heading', { level: 1 }).scrollIntoViewIfNeeded()
      await expectSoundLayout(page, 'home')
    })
  })
}
