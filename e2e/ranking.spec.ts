import type { Page } from '@playwright/test'
import type { Caller } from './support/api'
import type { City } from './support/city'
import { ranking as texts } from '../apps/mobile/src/i18n/texts/ranking'
import { expectSoundLayout } from './support/layout'
import { test } from './support/officer'
import { openTab, register } from './support/onboarding'
import { cutNetwork, expect, LOCALES } from './support/test'

function walk(city: City, resident: Caller, steps: number) {
  const readAt = new Date(city.now).toISOString()
  return resident.ok('POST', '/sync', { steps: [{ date: city.day(), steps, source: 'platform', readAt }] })
}

/** Moves to tomorrow, and waits until the service has ranked again. */
async function rankAgain(city: City, resident: Caller) {
  await city.goTo(1)
  const ageMs = async () => city.now - Date.parse((await resident.ok('GET', '/rankings')).rankedAt)
  await expect.poll(ageMs).toBeLessThan(600_000)
}

const pinned = (page: Page, language: 'ja' | 'en' = 'ja') => page.getByRole('region', { name: texts[language].myRank })
const row = (page: Page, name: string | RegExp) => page.getByRole('group', { name })
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click()

test('acceptance 9: the company filter lists only my company, with my own row pinned', async ({ page, city, consolePage, officer }) => {
  await consolePage.getByRole('link', { name: '会社・グループ' }).click()
  await consolePage.getByRole('button', { name: '会社を追加' }).click()
  await consolePage.getByRole('textbox', { name: '名前' }).fill('川辺工業')
  await consolePage.getByRole('button', { name: '保存' }).click()
  const companyCode = (await consolePage.getByRole('row', { name: '川辺工業' }).getByText(/^\w{4}-\w{4}$/).textContent())!
  const other = await officer.ok('POST', '/admin/teams', { kind: 'company', name: '山手商事' })

  await Promise.all(Array.from({ length: 60 }, async (_, index) => {
    await walk(city, await city.resident({ nickname: `同僚${index + 1}`, companyCode }), 20_000 - index)
  }))
  await walk(city, await city.resident({ nickname: 'よその社員', companyCode: other.joinCode }), 30_000)
  await walk(city, await city.resident({ nickname: '無所属' }), 25_000)
  const me = await register(page, { companyCode })
  await walk(city, me, 5000)
  await rankAgain(city, me)

  await openTab(page, 'ranking')
  await expect(row(page, '1位、よその社員、30,000歩')).toBeVisible()
  await expect(pinned(page).getByRole('group')).toHaveAccessibleName('63位、はなこ（あなた）、5,000歩')

  await choose(page, '会社')
  await expect(page.getByRole('heading', { name: '10月・川辺工業（61人）' })).toBeVisible()
  await expect(row(page, '1位、同僚1、20,000歩')).toBeVisible()
  await expect(row(page, /よその社員|無所属/)).toHaveCount(0)
  await expect(pinned(page).getByRole('group')).toHaveAccessibleName('61位、はなこ（あなた）、5,000歩')
  await expect(pinned(page)).toBeInViewport({ ratio: 1 })

  await page.mouse.move(180, 500)
  await expect(async () => {
    await page.mouse.wheel(0, 2000)
    await expect(row(page, '60位、同僚60、19,941歩')).toBeInViewport({ timeout: 1000 })
  }).toPass()
  await expect(row(page, /^61位、はなこ/)).toHaveCount(2)
  await expect(pinned(page)).toBeInViewport({ ratio: 1 })
})

test('groups, last month, the change against it, and the cached copy offline', async ({ page, city, officer }) => {
  const dawn = await officer.ok('POST', '/admin/teams', { kind: 'group', name: '朝の会' })
  const dusk = await officer.ok('POST', '/admin/teams', { kind: 'group', name: '夕の会' })
  const me = await register(page, { groupCodes: [dawn.joinCode, dusk.joinCode] })
  await walk(city, me, 5000)
  await walk(city, await city.resident({ nickname: '夕方の人', groupCodes: [dusk.joinCode] }), 9000)
  await city.goTo(31)
  await walk(city, me, 6200)
  await rankAgain(city, me)

  await openTab(page, 'ranking')
  await expect(page.getByText('+1,200 歩')).toBeVisible()
  await expect(page.getByText('10/1〜10/12：5,000歩')).toBeVisible()
  await choose(page, '先月')
  await expect(page.getByText(texts.ja.change.nothingBefore.last)).toBeVisible()
  await expect(page.getByText('+1,200 歩')).toBeHidden()
  await choose(page, 'グループ')
  await expect(page.getByRole('heading', { name: /^10月・.の会/ })).toBeVisible()
  await choose(page, '朝の会')
  await expect(pinned(page).getByRole('group')).toHaveAccessibleName(/^1位/)
  await choose(page, '夕の会')
  await expect(pinned(page).getByRole('group')).toHaveAccessibleName(/^2位/)

  await cutNetwork(page)
  await city.goTo(1)
  await choose(page, '全体')
  await choose(page, '今月')
  await expect(page.getByText(/11月13日.* 時点の内容です/)).toBeVisible()
  await page.reload()
  await expect(pinned(page).getByRole('group')).toHaveAccessibleName('1位、はなこ（あなた）、6,200歩')
})

for (const language of ['ja', 'en'] as const) {
  test.describe(language, () => {
    test.use({ locale: LOCALES[language], samples: true })
    const words = texts[language]

    test('the ranking screen is sound in each state', async ({ page, city }) => {
      const groupCodes = [...city.output.matchAll(/Group code: +(\S+)/g)].map(([, code]) => code!)
      const me = await register(page, { nickname: 'ながいなまえのウォーキングだいすきさん', groupCodes })
      await openTab(page, 'ranking')
      await expect(pinned(page, language)).toHaveText(words.unranked.this)
      await expectSoundLayout(page, 'ranking-unranked')

      await choose(page, words.board.company)
      await expect(page.getByText(words.noTeam.company.title)).toBeVisible()
      await expectSoundLayout(page, 'ranking-no-company')

      await walk(city, me, 150_000)
      await city.goTo(31)
      await walk(city, me, 180_000)
      await rankAgain(city, me)
      await choose(page, words.month.last)
      await choose(page, words.board.group)
      await expect(pinned(page, language)).toContainText('150,000')
      await expectSoundLayout(page, 'ranking-group')

      await choose(page, words.board.company)
      await page.getByRole('button', { name: words.noTeam.action }).click()
      await expect(page).toHaveURL(/more\/profile/)
    })
  })
}
