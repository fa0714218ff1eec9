import { records } from '../apps/mobile/src/i18n/texts/records'
import { expectSoundLayout } from './support/layout'
import { register } from './support/onboarding'
import { setSteps } from './support/pedometer'
import { openRecords, unsentMarks } from './support/records'
import { cutNetwork, expect, LOCALES, test } from './support/test'

test('a day that is still downloading is not called empty, and what is entered on it erases nothing', async ({ page, city }) => {
  await page.route('**/api/v1/history*', route => route.abort('timedout'))
  const resident = await register(page)
  const updatedAt = new Date(city.now).toISOString()
  const meal = (slot: string) => ({ id: crypto.randomUUID(), date: city.day(), slot, eaten: true, updatedAt })
  await resident.ok('POST', '/sync', {
    meals: [{ ...meal('breakfast'), note: '納豆' }, meal('lunch'), meal('dinner')],
    vitals: [{ id: crypto.randomUUID(), type: 'weight', value1: 54, measuredAt: updatedAt, updatedAt }],
  })

  await openRecords(page)
  const note = page.getByRole('textbox', { name: records.ja.meals.note })
  await page.getByRole('switch', { name: records.ja.meals.breakfast }).click()
  await expect(page.getByText(records.ja.readings.empty)).toHaveCount(0)
  await note.fill('夕食は')
  await expectSoundLayout(page, 'day-downloading')

  await page.unroute('**/api/v1/history*')
  await page.getByRole('button', { name: '更新' }).click()
  await expect(note).toHaveValue('納豆\n夕食は')
  await note.press('Control+End')
  await note.pressSequentially('カレー')
  const storedBreakfast = async () => (await resident.ok('GET', '/history')).meals.at(-1)
  await expect.poll(storedBreakfast).toMatchObject({ slot: 'breakfast', eaten: true, note: '納豆\n夕食はカレー' })
  expect((await resident.ok('GET', '/points')).balance).toBe(2)

  await cutNetwork(page)
  await page.getByRole('button', { name: /54\.0 kg/ }).click()
  await page.getByRole('button', { name: 'この記録を削除' }).click()
  await page.getByRole('button', { name: '削除する' }).click()
  await expect(page.getByRole('main').getByText(records.ja.readings.deleted)).toBeVisible()
  await expect(unsentMarks(page)).toHaveCount(1)
  await expectSoundLayout(page, 'unsent-deletion')
})

const WORDS = {
  ja: { short: '4,000歩に150歩足りません', late: /12,000歩の記録は、期限に間に合わなかった.*300歩/ },
  en: { short: '150 short of 4,000', late: /12,000 steps arrived too late to earn. 300/ },
}

for (const language of ['ja', 'en'] as const) {
  test.describe(`in ${language}`, () => {
    test.use({ locale: LOCALES[language] })

    test('a day’s page says why it earned nothing', async ({ page, city }) => {
      const { day, earned } = records[language]
      const card = page.getByRole('region', { name: earned.title })
      const goBack = (clickCount: number) => page.getByRole('button', { name: day.previous }).click({ clickCount })
      await register(page)
      await setSteps(page, { yesterday: 3850, today: 300 })
      const reconnect = await cutNetwork(page)
      await page.reload()
      await setSteps(page, { today: 12_000 })
      await city.goTo(8)
      await reconnect()
      await page.goto('/records')

      await goBack(8)
      await expect(card).toContainText(WORDS[language].late)
      await expect(unsentMarks(page)).toHaveCount(0)
      await expect(card).toContainText(WORDS[language].late)
      await card.scrollIntoViewIfNeeded()
      await expectSoundLayout(page, 'day-late')
      await goBack(1)
      await expect(card).toContainText(WORDS[language].short)
      await goBack(1)
      await expect(card).toContainText(earned.bars.beforeRegistration)
    })
  })
}
