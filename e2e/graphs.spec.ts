import type { Page } from '@playwright/test'
import type { City } from './support/city'
import { randomUUID } from 'node:crypto'
import { EventEmitter, once } from 'node:events'
import { readFile } from 'node:fs/promises'
import { expectSoundLayout } from './support/layout'
import { openTab, register } from './support/onboarding'
import { setSteps } from './support/pedometer'
import { expect, LOCALES, test } from './support/test'

const choose = (page: Page, name: RegExp) => page.getByRole('radio', { name }).click()

/** Registers a resident who has earlier readings. They reach the phone when the returned function is called. */
async function registerWithHistory(page: Page, city: City) {
  const history = new EventEmitter()
  const released = once(history, 'released')
  await page.route('**/api/v1/history*', route => released.then(() => route.continue()))
  const resident = await register(page)
  const reading = (daysAgo: number, time: string, values: object) => {
    const measuredAt = `${city.day(-daysAgo)}T${time}:00+09:00`
    return { id: randomUUID(), measuredAt, updatedAt: measuredAt, ...values }
  }
  const pressures = [1, 2, 4, 5, 40, 200].flatMap(ago => [
    reading(ago, '07:00', { type: 'bp', value1: 147 + ago % 7, value2: 95, value3: 72 }),
    reading(ago, '21:00', { type: 'bp', value1: 123 - ago % 7, value2: 78, value3: 68 }),
  ])
  const weights = [1, 8, 15, 22].map(ago => reading(ago, '07:05', { type: 'weight', value1: 54 + ago / 10 }))
  await resident.ok('POST', '/sync', { vitals: [...pressures, ...weights] })
  return () => history.emit('released')
}

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(language, () => {
    test.use({ locale })

    test('graphs keep mornings and evenings apart, list their numbers and have a sound layout', async ({ page, city }) => {
      const releaseHistory = await registerWithHistory(page, city)
      releaseHistory()
      await setSteps(page, { today: 3200, yesterday: 12_000 })
      await openTab(page, 'records')
      await choose(page, /グラフ|Graphs/)
      const rows = page.getByRole('listitem')
      await expect(rows).toContainText(['3,200', '12,000'])
      await expectSoundLayout(page, 'graph-steps')

      await choose(page, /血圧|Blood pressure/)
      await expect(page.getByRole('main')).toContainText(/(朝|Morning)150\/95 mmHg(晩|Evening)120\/78 mmHg/)
      await expect(rows).toHaveCount(4)
      await expect(rows.first()).toHaveAccessibleName(/(朝|Morning) 148\/95, (晩|Evening) 122\/78, (脈拍|Pulse) 70$/)
      await choose(page, /12か月|12 months/)
      await expect(rows).toContainText(['150/95120/78', '152/95118/78', '151/95119/78'])
      await expectSoundLayout(page, 'graph-pressure')

      await choose(page, /体温|Temperature/)
      await expect(page.getByText(/この期間の記録はありません|Nothing recorded/)).toBeVisible()
      await expectSoundLayout(page, 'graph-empty')
    })

    test('the records can be saved as a file, but not before all of them have reached the phone', async ({ page, city }) => {
      const releaseHistory = await registerWithHistory(page, city)
      await openTab(page, 'more')
      await page.getByRole('button', { name: /記録を保存する|Save my records/ }).click()
      const save = page.getByRole('button', { name: /ファイルを保存・送信する|Save or send the file/ })
      await expect(page.getByText(/まだすべて届いていません|have not all reached/)).toBeVisible()
      await expect(save).toBeDisabled()

      releaseHistory()
      const [download] = await Promise.all([page.waitForEvent('download'), save.click()])
      expect(download.suggestedFilename()).toBe('health-records-2027-10-12.csv')
      const lines = (await readFile(await download.path(), 'utf8')).split('\r\n').slice(0, -1)
      expect(lines).toHaveLength(17)
      expect(lines[0]).toMatch(/^\uFEFF(日付|Date),/)
      expect(lines.at(-1)).toMatch(/^2027\/10\/11,2027\/10\/11 21:00:00,(晩|Evening),122,78,68,/)
      await expectSoundLayout(page, 'save-records')
    })
  })
}
