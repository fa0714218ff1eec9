import type { Page } from '@playwright/test'
import type { Caller } from './support/api'
import { expectSoundLayout } from './support/layout'
import { openTab, register } from './support/onboarding'
import { setSteps } from './support/pedometer'
import { logReading, openReadingForm, readingBox, readingForm, submitReading, unsentMarks } from './support/records'
import { cutNetwork, expect, LOCALES, test } from './support/test'

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click()
const rows = (page: Page) => page.getByRole('button', { name: /^\d+:\d\d/ })
const OCTOBER = 'from=2027-10-01&to=2027-10-31'
const sentVitals = async (resident: Caller) => (await resident.ok('GET', `/vitals?${OCTOBER}`)).vitals
const balanceOf = async (resident: Caller) => (await resident.ok('GET', '/points')).balance

async function startOnRecords(page: Page) {
  const resident = await register(page)
  await openTab(page, 'records')
  return resident
}

test('acceptance 3: 80 over 90 is refused at its field, and nothing is saved', async ({ page }) => {
  const resident = await startOnRecords(page)
  await openReadingForm(page, 'bp')
  await submitReading(page, { upper: '80', lower: '90' })
  await expect(page.getByRole('alert')).toContainText('上の血圧は、下の血圧より大きい数を入力してください。')
  await expect(readingBox(page, 'upper')).toHaveAttribute('aria-invalid', 'true')
  await expect(readingBox(page, 'upper')).toHaveValue('80')
  await expect(readingBox(page, 'lower')).toHaveValue('90')

  await readingBox(page, 'lower').fill('60')
  await expect(page.getByRole('alert')).toBeHidden()
  await press(page, '閉じる')
  await press(page, '消して閉じる')
  await expect(page.getByText('この日の測定はまだありません')).toBeVisible()

  // Had anything been queued, it would arrive with this.
  await logReading(page, 'temp', { temp: '36.5' })
  await expect.poll(() => sentVitals(resident)).toMatchObject([{ type: 'temp' }])
})

test('readings are taken as people type them, several a day, and can be edited and deleted', async ({ page }) => {
  const resident = await startOnRecords(page)
  await openReadingForm(page, 'temp')
  await expect(readingBox(page, 'time')).toHaveValue(/^10:0\d$/)
  await submitReading(page, { temp: '365' })
  await expect(page.getByRole('alert')).toContainText('34.0〜42.0')
  await submitReading(page, { temp: '３６度５分', time: '23:00' })
  await expect(page.getByRole('alert')).toContainText('今より後の時刻は記録できません。')
  await expect(readingBox(page, 'time')).toHaveAttribute('aria-invalid', 'true')
  await submitReading(page, { time: '午前6時半' })
  await expect(readingForm(page)).toBeHidden()

  await openReadingForm(page, 'bp')
  await readingBox(page, 'time').fill('7時05分')
  await readingBox(page, 'upper').fill('１２８')
  await page.keyboard.press('Enter')
  await expect(readingBox(page, 'lower')).toBeFocused()
  await page.keyboard.type('82')
  await readingForm(page).getByRole('button', { name: '保存する' }).dblclick()
  await expect(readingForm(page)).toBeHidden()
  await expect(rows(page)).toContainText([/7:05\s+血圧128\/82 mmHg/, /6:30\s+体温36.5 °C/])
  await expect.poll(() => sentVitals(resident)).toHaveLength(2)

  await rows(page).first().click()
  await expect(readingBox(page, 'upper')).toHaveValue('128')
  await submitReading(page, { upper: '132', pulse: '68' })
  await expect(rows(page).first()).toContainText('132/82 mmHg脈拍 68')
  await expect.poll(() => sentVitals(resident)).toMatchObject([
    { value1: 36.5 },
    { value1: 132, value2: 82, value3: 68, measuredAt: '2027-10-11T22:05:00.000Z' },
  ])

  for (const left of [1, 0]) {
    await rows(page).first().click()
    await press(page, 'この記録を削除')
    await press(page, '削除する')
    await expect(readingForm(page)).toBeHidden()
    await expect(rows(page)).toHaveCount(left)
    await expect.poll(() => sentVitals(resident)).toHaveLength(left)
    expect(await balanceOf(resident)).toBe(left)
  }
})

test('154.0 kg after 54.0 is asked about, and can be corrected before anything is saved', async ({ page }) => {
  const resident = await startOnRecords(page)
  await logReading(page, 'weight', { weight: '54.0' })
  await openReadingForm(page, 'weight')
  await submitReading(page, { weight: '154.0' })
  await expect(page.getByRole('alertdialog')).toContainText(/体重 154.0 kg\s+10月12日\(火\)の 54.0 kg から/)
  await press(page, '入力し直す')
  await expect(readingBox(page, 'weight')).toHaveValue('154.0')
  await submitReading(page, { weight: '54.1' })
  await expect.poll(() => sentVitals(resident)).toMatchObject([{ value1: 54 }, { value1: 54.1 }])
})

test('a reading goes to the day picked, which cannot be in the future', async ({ page }) => {
  const resident = await startOnRecords(page)
  await expect(page.getByRole('button', { name: '次の日' })).toBeDisabled()
  await press(page, /日付を選ぶ/)
  await page.getByLabel('日付', { exact: true }).fill('2027-10-13')
  await expect(page.getByRole('button', { name: /^10月12日/ })).toBeVisible()
  await page.getByLabel('日付', { exact: true }).fill('2027-10-03')
  await logReading(page, 'weight', { weight: '93,5', time: '2359' })
  await expect.poll(() => sentVitals(resident))
    .toMatchObject([{ value1: 93.5, measuredAt: '2027-10-03T14:59:00.000Z' }])
  await press(page, '今日に戻る')
  await expect(page.getByText('この日の測定はまだありません')).toBeVisible()
})

test('three meals earn a point, and the note outlives a change of day and a restart', async ({ page }) => {
  const resident = await startOnRecords(page)
  const note = page.getByRole('textbox', { name: '食事のメモ' })
  const reconnect = await cutNetwork(page)
  for (const name of ['朝食', '昼食', '夕食'])
    await page.getByRole('switch', { name }).click()
  await note.pressSequentially('ごはん と\n<b>みそ汁</b>')
  await press(page, '前の日')
  await expect(note).toHaveValue('')

  await note.fill('長'.repeat(501))
  await press(page, '次の日')
  await expect(note).toHaveValue('ごはん と\n<b>みそ汁</b>')
  await expect(unsentMarks(page)).toHaveCount(1)
  await press(page, '前の日')
  await expect(note).toHaveValue('長'.repeat(501))
  await expect(page.getByRole('alert')).toContainText('500文字以内')

  await reconnect()
  await page.reload()
  await expect(note).toHaveValue('ごはん と\n<b>みそ汁</b>')
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(3)
  await expect.poll(() => balanceOf(resident)).toBe(1)
  await expect(unsentMarks(page)).toHaveCount(0)
})

test('a save that the phone cannot store is shown, keeps its values and can be repeated', async ({ page }) => {
  const resident = await startOnRecords(page)
  const lunch = page.getByRole('switch', { name: '昼食' })
  await expect(lunch).toBeVisible()
  // The browser build's SQLite runs in a worker, so this fails every statement.
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype
    Worker.prototype.postMessage = () => {
      throw new Error('database or disk is full')
    }
    addEventListener('freed', () => Worker.prototype.postMessage = postMessage)
  })
  await lunch.click()
  await expect(page.getByRole('alert')).toContainText('保存できませんでした')
  await expect(lunch).not.toBeChecked()
  await openReadingForm(page, 'weight')
  await submitReading(page, { weight: '65' })
  await expect(readingForm(page).getByRole('alert')).toContainText('保存できませんでした')
  await page.evaluate(() => dispatchEvent(new Event('freed')))
  await submitReading(page, {})
  await expect.poll(() => sentVitals(resident)).toMatchObject([{ value1: 65 }])
  await lunch.click()
  await expect(lunch).toBeChecked()
  await expect(page.getByRole('alert')).toBeHidden()
})

test('the Tab key stays within the open tab', async ({ page }) => {
  await startOnRecords(page)
  await page.getByRole('radio', { name: /グラフ/ }).focus()
  for (let step = 0; step < 6; step++) {
    await page.keyboard.press('Shift+Tab')
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0, { timeout: 1000 })
  }
})

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(language, () => {
    test.use({ locale })

    test('the daily log and its forms have a sound layout', async ({ page }) => {
      await register(page)
      await setSteps(page, { today: 12_345 })
      await openTab(page, 'records')
      await cutNetwork(page)
      await openReadingForm(page, 'bp')
      await submitReading(page, { upper: '300', lower: '110' })
      await expectSoundLayout(page, 'reading-form')
      await submitReading(page, { upper: '180', pulse: '102' })
      await expect(page.getByRole('alertdialog')).toContainText('180/110 mmHg')
      await expectSoundLayout(page, 'reading-slip')
      await press(page, /この値で保存する|Yes, save it/)
      await expect(readingForm(page)).toBeHidden()
      await logReading(page, 'temp', { temp: '36.5' })
      await press(page, /日付を選ぶ|choose a date/)
      await expectSoundLayout(page, 'daily-log')
      await press(page, /36.5/)
      await expectSoundLayout(page, 'reading-edit')
      await press(page, /この記録を削除|Delete this reading/)
      await expectSoundLayout(page, 'reading-delete')
    })

    test('the meals of a day that cannot earn promise no point', async ({ page }) => {
      await startOnRecords(page)
      const notice = page.getByText(/この日はポイントの対象外です|This day does not earn points/)
      await expect(page.getByRole('switch')).toHaveCount(3)
      await expect(notice).toBeHidden()
      await press(page, /前の日|Previous day/)
      await press(page, /前の日|Previous day/)
      await notice.scrollIntoViewIfNeeded()
      await expectSoundLayout(page, 'meals-no-point')
    })
  })
}
