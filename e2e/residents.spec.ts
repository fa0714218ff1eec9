import type { Page } from '@playwright/test'
import { randomUUID } from 'node:crypto'
import { help } from '../apps/mobile/src/i18n/texts/help'
import { ranking } from '../apps/mobile/src/i18n/texts/ranking'
import { loseNextReply, openPoints, press } from './support/account'
import { expectAccessible, expectSoundLayout, keepPicture } from './support/layout'
import { signInToConsole, test } from './support/officer'
import { openTab, register } from './support/onboarding'
import { expect } from './support/test'

const fact = (page: Page, name: string) => page.getByRole('row', { name }).getByRole('cell')

async function confirm(page: Page, name: string) {
  await press(page, name)
  await page.getByRole('dialog').getByRole('button', { name }).click()
  await expect(page.getByRole('dialog')).toBeHidden()
}

test('a resident reads out their number, and is credited once through a lost reply', async ({ page, city, consolePage }) => {
  await register(page)
  await openTab(page, 'more')
  const memberNumber = (await page.getByText(/^\d{6}$/).textContent())!
  await press(page, help.ja.earning.title)
  await expect(page.getByText('1日4,000歩で1ポイント')).toBeVisible()
  await expectSoundLayout(page, 'earning')

  await consolePage.getByRole('link', { name: '利用者' }).click()
  await consolePage.getByLabel('会員番号またはニックネーム').fill(memberNumber)
  await press(consolePage, '検索')
  await consolePage.getByRole('link', { name: memberNumber }).click()
  await press(consolePage, 'ポイントを増減')
  await consolePage.getByRole('textbox', { name: 'ポイント' }).fill('１２０')
  await consolePage.getByRole('textbox', { name: '理由' }).fill('健康教室の参加')
  await consolePage.getByLabel('操作').selectOption('debit')
  await press(consolePage, '保存')
  await expect(consolePage.getByText('残高より多くは減らせません')).toBeVisible()
  await keepPicture(consolePage, 'console-adjustment')
  await consolePage.getByLabel('操作').selectOption('credit')
  await loseNextReply(consolePage, 'POST', '/admin/residents/*/adjustments')
  await press(consolePage, '保存')
  await expect(consolePage.getByText('サーバーに接続できませんでした')).toBeVisible()
  await press(consolePage, '保存')
  await expect(fact(consolePage, 'ポイント残高')).toHaveText('120')
  await confirm(consolePage, 'ランキングから外す')

  await city.goTo(0, '11:00')
  await openPoints(page, '120')
  await expect(page.getByText('健康教室の参加')).toBeVisible()
  await openTab(page, 'ranking')
  await expect(page.getByText(ranking.ja.leftOut)).toBeVisible()
})

test('a cheat surfaces in the list, and is renamed, suspended and deleted', async ({ city, officer, consolePage }) => {
  const cheat = await city.resident({ nickname: '<b>わるぐち</b>' })
  await city.resident({ nickname: 'たけ' })
  const { id, memberNumber } = await cheat.ok('GET', '/me')
  const readAt = new Date(city.now).toISOString()
  await cheat.ok('POST', '/sync', { steps: [{ date: city.day(-1), steps: 190_000, source: 'sensor', readAt }] })
  await officer.ok('POST', `/admin/residents/${id}/adjustments`, { requestId: randomUUID(), points: 500, reason: '訂正' })
  await cheat.ok('POST', '/redemptions', { requestId: randomUUID(), points: 300 })

  // The sign-in lapses overnight, and the page that met the refusal must load once the officer is back.
  await city.goTo(1)
  await consolePage.getByRole('link', { name: '利用者' }).click()
  await expect(consolePage.getByText('ログインの有効期限が切れました')).toBeVisible()
  await signInToConsole(consolePage, city)
  const firstRow = consolePage.getByRole('row').nth(1)
  await expect(firstRow).toContainText('たけ')
  await expect(consolePage.getByText('ログインしてください')).toBeHidden()

  await consolePage.getByLabel('並び順').selectOption('redeemed')
  await press(consolePage, '検索')
  await expect(firstRow).toContainText('<b>わるぐち</b>')
  await expectAccessible(consolePage, 'residents')
  await keepPicture(consolePage, 'console-residents')
  await firstRow.getByRole('link').click()
  await consolePage.getByRole('tab', { name: '歩数' }).click()
  await expect(consolePage.getByRole('row', { name: '190,000 歩数計' })).toBeVisible()

  await confirm(consolePage, 'ニックネームを初期化')
  await expect(consolePage.getByRole('heading', { name: `会員${memberNumber}` })).toBeVisible()
  await confirm(consolePage, '利用を停止')
  await expect(fact(consolePage, 'ポイント残高')).toHaveText('505')
  await consolePage.getByRole('tab', { name: '連携コード' }).click()
  await expect(consolePage.getByRole('row', { name: '期限切れ' })).toBeVisible()
  await expectAccessible(consolePage, 'resident')
  await keepPicture(consolePage, 'console-resident')

  await confirm(consolePage, 'アカウントを削除')
  await expect(consolePage.getByRole('row')).toHaveCount(2)
  expect((await cheat.call('GET', '/me')).status).toBe(401)
})

test('the stores\' public pages open without an account, and link to each other', async ({ page }) => {
  await page.goto('/legal/privacy')
  await expectAccessible(page, 'privacy notice')
  await page.getByRole('link', { name: 'アカウントの削除' }).click()
  await keepPicture(page, 'legal-deletion')
  await page.getByRole('link', { name: 'English' }).click()
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Deleting your account')
})
