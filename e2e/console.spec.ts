import type { Page } from '@playwright/test'
import { readFile } from 'node:fs/promises'
import process from 'node:process'
import { expectAccessible } from './support/layout'
import { OFFICE_PC, printedSignIn, signInToConsole, test } from './support/officer'
import { expect } from './support/test'

const open = (page: Page, name: string) => page.getByRole('navigation').getByRole('link', { name }).click()
const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click()

async function check(page: Page, name: string) {
  await expect(page.getByRole('status', { name: /読み込み中|Loading/ })).toBeHidden()
  await expectAccessible(page, name)
  if (process.env.SCREENSHOTS)
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/console-${name}.png` })
}

async function download(page: Page, button: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, button)])
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') }
}

test('an officer signs in at the page they asked for, and signs out', async ({ city, newDevice }) => {
  const page = await newDevice(OFFICE_PC)
  await page.goto('/admin/redemptions')
  await page.getByLabel('職員名').fill(printedSignIn(city).name)
  await page.getByLabel('パスワード').fill('not the password')
  await press(page, 'ログイン')
  await expect(page.getByText('職員名またはパスワードが違います。')).toBeVisible()
  await check(page, 'sign-in')

  await signInToConsole(page, city)
  await page.reload()
  await expect(page.getByRole('heading', { name: 'ポイント交換' })).toBeVisible()
  await page.goto('/admin/courses')
  await page.getByRole('main').getByRole('link').first().click()
  await page.getByRole('textbox').first().fill('書きかけ')
  await press(page, 'ログアウト')
  await press(page, '破棄する')
  await expect(page.getByRole('heading', { name: 'ログイン' })).toBeVisible()
  await page.reload()
  await expect(page.getByRole('heading', { name: 'ログイン' })).toBeVisible()
})

test('a half-filled form outlasts a slip, a lost connection and an expired sign-in', async ({ city, consolePage: page }) => {
  await open(page, '会社・グループ')
  await page.getByRole('tab', { name: 'グループ' }).click()
  await press(page, 'グループを追加')
  await press(page, '保存')
  await expect(page.getByText('入力してください。')).toBeVisible()
  const name = page.getByRole('textbox', { name: '名前' })
  await name.fill('<b>朝の会</b>')

  await page.keyboard.press('Escape')
  await check(page, 'discard')
  await press(page, '入力を続ける')

  await page.route('**/api/**', route => route.abort(), { times: 1 })
  await press(page, '保存')
  await expect(page.getByRole('alert').filter({ hasText: 'サーバーに接続できませんでした' })).toBeVisible()

  await city.goTo(1)
  await press(page, '保存')
  await expect(page.getByText('ログインの有効期限が切れました')).toBeVisible()
  await check(page, 'expired')
  await signInToConsole(page, city)
  await expect(name).toHaveValue('<b>朝の会</b>')
  await press(page, '保存')

  const code = await page.getByRole('row', { name: '<b>朝の会</b>' }).getByText(/^\w{4}-\w{4}$/).textContent()
  await city.resident({ groupCodes: [code] })
  await press(page, '<b>朝の会</b>の名前を変更')
  await name.fill('夕の会')
  await press(page, '保存')
  await expect(page.getByRole('row', { name: '夕の会' }).getByRole('cell')).toHaveText(['夕の会', code!, '1', '名前を変更'])
  await expect(page.getByRole('button', { name: '夕の会の名前を変更' })).toBeFocused()
})

test.describe('in the sample city', () => {
  test.use({ samples: true })

  test('an officer finds a link code, marks it claimed and exports it', async ({ city, officer, consolePage: page }) => {
    const { redemptions: [mine, colleagues] } = await officer.ok('GET', '/admin/redemptions?status=issued')
    await open(page, 'ポイント交換')
    await page.getByLabel('連携コード').fill(mine.linkCode.toLowerCase())
    await press(page, '絞り込む')
    await expect(page.getByRole('row')).toHaveCount(2)
    await expect(page.getByRole('row').last()).toContainText('2027/10/11 19:30')
    await press(page, '受け取り済みにする')
    await check(page, 'claim')
    await page.getByRole('dialog').getByRole('button', { name: '受け取り済みにする' }).click()
    await expect(page.getByRole('row').last()).toContainText(/受け取り済み2027\/10\/12 10:\d\ddemo/)

    await page.getByLabel('連携コード').fill(colleagues.linkCode)
    await press(page, '絞り込む')
    await press(page, '受け取り済みにする')
    await officer.ok('POST', `/admin/redemptions/${colleagues.linkCode}/claim`)
    await page.getByRole('dialog').getByRole('button', { name: '受け取り済みにする' }).click()
    await expect(page.getByRole('dialog')).toContainText('すでに受け取り済みです')
    await press(page, 'キャンセル')

    await page.getByLabel('連携コード').clear()
    await page.getByLabel('状態').selectOption('claimed')
    await page.getByLabel('発行日（から）').fill(city.day(-1))
    await page.getByLabel('発行日（まで）').fill(city.day(-2))
    await press(page, '絞り込む')
    await expect(page.getByText('開始日は終了日以前にしてください。')).toBeVisible()
    await page.getByLabel('発行日（まで）').fill(city.day(-1))
    await press(page, '絞り込む')
    // These two, and one that the local point app claimed.
    await expect(page.getByRole('cell', { name: '受け取り済み', exact: true })).toHaveCount(3)
    await expect(page.getByRole('cell', { name: '地域ポイントアプリ' })).toHaveCount(1)
    const csv = await download(page, 'この一覧をCSVで出力')
    expect(csv.name).toMatch(/^redemptions-20271012-10\d{4}\.csv$/)
    expect(csv.text).toMatch(/^\uFEFF連携コード,.*\r\n(?:.*,受け取り済み,2027\/10\/11 19:30:00,.*\r\n){3}$/)
    expect(csv.text).toMatch(new RegExp(`${mine.linkCode},100,.*,demo,`))

    await open(page, '出力と出力履歴')
    expect((await download(page, 'ポイント残高をCSVで出力')).text).toContain(',サンプルさん,250\r\n')
    await expect(page.getByRole('row')).toHaveText([/日時/, /demoポイント残高すべて$/, /demoポイント交換受け取り済み · 2027\/10\/11〜2027\/10\/11$/])
    await check(page, 'exports')
  })

  test('every page of the menu is accessible in both languages', async ({ consolePage: page }) => {
    for (const language of ['ja', 'en']) {
      await page.getByRole('banner').getByRole('combobox').selectOption(language)
      await expect(page.locator('html')).toHaveAttribute('lang', language)
      const links = page.getByRole('navigation').getByRole('link')
      await expect(links).toHaveCount(7)
      for (const [index, link] of (await links.all()).entries()) {
        await link.click()
        await expect(page.getByRole('heading', { level: 1 })).toHaveText((await link.textContent())!)
        await check(page, `${language}-${index}`)
      }
    }
  })
})
