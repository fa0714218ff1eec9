import type { Page } from '@playwright/test'
import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import process from 'node:process'
import { attendEvent, loseNextReply } from './support/account'
import { Caller } from './support/api'
import { expectAccessible } from './support/layout'
import { OFFICE_PC, printedSignIn, signInToConsole, test } from './support/officer'
import { expect } from './support/test'

const OPERATOR_KEY = 'a-test-key-for-the-local-point-app'

test.use({ serviceEnv: { OPERATOR_KEY } })

const open = (page: Page, name: string) => page.getByRole('navigation').getByRole('link', { name }).click()
const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click()

async function check(page: Page, name: string) {
  await expect(page.getByRole('status', { name: /読み込み中|Loading/ })).toHaveCount(0)
  await expectAccessible(page, name)
  if (process.env.SCREENSHOTS)
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/console-${name}.png`, fullPage: true })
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

test('an officer whose claim lost its reply is told on the retry that it succeeded', async ({ city, officer, consolePage: page }) => {
  const resident = await city.resident()
  await attendEvent(resident, officer, { atMs: city.now, points: 300 })
  const redeem = async (points: number) => resident.ok('POST', '/redemptions', { requestId: randomUUID(), points })
  const confirm = () => page.getByRole('dialog').getByRole('button', { name: '受け取り済みにする' }).click()
  await redeem(100)
  await open(page, 'ポイント交換')
  await press(page, '受け取り済みにする')
  await check(page, 'claim')
  await loseNextReply(page, 'POST', '/admin/redemptions/*/claim')
  await confirm()
  await expect(page.getByRole('dialog')).toContainText('サーバーに接続できませんでした')
  await confirm()
  await expect(page.getByText('受け取り済みにしました。')).toBeVisible()
  await expect(page.getByRole('row').last()).toContainText(/受け取り済み2027\/10\/12 10:\d\ddemo/)

  const { linkCode } = await redeem(200)
  await press(page, '絞り込む')
  await press(page, '受け取り済みにする')
  await new Caller(city.url, OPERATOR_KEY).ok('POST', '/operator/claims', { requestId: 'order-1', linkCode })
  await confirm()
  await expect(page.getByRole('dialog')).toContainText('すでに受け取り済みです')
})

test('the log shows a price that was raised and set back, and a change of the ceiling', async ({ city, officer, consolePage: page }) => {
  const event = { title: '秋の健康まつり', place: '中央公園', startsAt: new Date(city.now).toISOString(), capacity: 10 }
  const { id } = await officer.ok('POST', '/admin/events', { ...event, points: 20 })
  for (const points of [10_000, 20])
    await officer.ok('PUT', `/admin/events/${id}`, { ...event, points })

  await open(page, '月次集計')
  await press(page, '上限を変更')
  await page.getByLabel('1日の上限').fill('０円')
  await officer.ok('PUT', '/admin/ceiling', { points: 50_000 })
  await press(page, '保存')
  await expect(page.getByRole('dialog')).toContainText('ほかの職員が上限を50,000ポイントに変更しました')
  await check(page, 'ceiling')
  await press(page, '保存')
  await expect(page.getByText('停止中')).toBeVisible()

  await open(page, '操作履歴')
  await expect(page.getByRole('row')).toHaveText([
    /日時/,
    /^2027\/10\/12 10:\d\ddemo1日の上限の変更50,000 → 0$/,
    /100,000 → 50,000$/,
    /demoイベントのポイント変更秋の健康まつり10,000 → 20$/,
    /demoイベントのポイント変更秋の健康まつり20 → 10,000$/,
    /demoイベントの作成秋の健康まつり— → 20$/,
  ])
  await check(page, 'log')
  await page.getByLabel('操作').selectOption('event-repriced')
  await expect(page.getByRole('row')).toHaveCount(3)
})

test.describe('in the sample city', () => {
  test.use({ samples: true })

  test('an officer finds link codes, and exports what the boxes say', async ({ city, officer, consolePage: page }) => {
    const { redemptions: [unclaimed] } = await officer.ok('GET', '/admin/redemptions?status=issued')
    await open(page, 'ポイント交換')
    await page.getByLabel('状態').selectOption('issued')
    const csv = await download(page, 'この条件でCSVを出力')
    expect(csv.name).toMatch(/^redemptions-20271012-10\d{4}\.csv$/)
    expect(csv.text).toMatch(/^\uFEFF連携コード,.*\r\n(?:.*,未受け取り,.*\r\n)+$/)
    await expect(page.getByRole('row')).toHaveCount(csv.text.trim().split('\n').length)

    await page.getByLabel('連携コード').fill(unclaimed.linkCode.toLowerCase())
    await page.keyboard.press('Enter')
    await expect(page.getByRole('row')).toHaveText([/連携コード/, /2027\/10\/11 19:30/])

    await officer.ok('POST', `/admin/redemptions/${unclaimed.linkCode}/claim`)
    await page.getByLabel('連携コード').clear()
    await page.getByLabel('状態').selectOption('')
    await page.getByLabel('受け取り日（から）').fill(city.day())
    await page.getByLabel('受け取り日（まで）').fill(city.day(-1))
    await press(page, 'この条件でCSVを出力')
    await expect(page.getByText('開始日は終了日以前にしてください。')).toBeVisible()
    await page.getByLabel('受け取り日（まで）').fill(city.day())
    const [, ...billed] = (await download(page, 'この条件でCSVを出力')).text.trim().split('\n')
    expect(billed).toEqual([expect.stringMatching(`^${unclaimed.linkCode},100,受け取り済み,.*,demo,`)])

    await open(page, '操作履歴')
    expect((await download(page, 'ポイント残高をCSVで出力')).text).toContain(',サンプルさん,250\r\n')
    await expect(page.getByRole('row', { name: 'CSVの出力' })).toHaveText([
      /demoCSVの出力ポイント残高すべて$/,
      /ポイント交換受け取り日 2027\/10\/12〜2027\/10\/12$/,
      /ポイント交換未受け取り$/,
    ])
  })

  test('the monthly figures add up on the page and in the CSV, and can be counted again', async ({ city, officer, consolePage: page }) => {
    const line = (name: string) => page.getByRole('row', { name: new RegExp(`^${name} `) }).getByRole('cell')
    const pointsOn = async (name: string) => Number((await line(name).textContent())!.replaceAll(',', ''))
    await open(page, '月次集計')
    await expect(line('イベント')).toHaveText('0')
    const resident = await city.resident()
    await attendEvent(resident, officer, { atMs: city.now, points: 1250 })
    await resident.ok('POST', '/redemptions', { requestId: randomUUID(), points: 1200 })
    await press(page, '今すぐ集計する')
    await expect(line('イベント')).toHaveText('1,250')
    await expect(page.getByText('1,200 ／ 上限 100,000 ポイント')).toBeVisible()
    const octoberOpening = await pointsOn('月初の未払い')

    await page.getByLabel('対象の月').selectOption('2027-09')
    await expect.poll(() => pointsOn('月末の未払い')).toBe(octoberOpening)
    const [opening, earned, claimed] = await Promise.all(['月初の未払い', '付与', '受け取り済み'].map(pointsOn))
    expect([opening! + earned! - claimed!, claimed! > 0]).toEqual([octoberOpening, true])
    const { text } = await download(page, 'この月をCSVで出力')
    expect(text).toContain(`2027,9,月末の未払い,,,,${octoberOpening},暫定,`)
    expect(text).toMatch(/2027,9,1日の平均歩数,,70〜79歳,[^,]+,\d{4}/)
  })

  test('every page of the menu is accessible in both languages', async ({ consolePage: page }) => {
    for (const language of ['ja', 'en']) {
      await page.getByRole('banner').getByRole('combobox').selectOption(language)
      await expect(page.locator('html')).toHaveAttribute('lang', language)
      const links = page.getByRole('navigation').getByRole('link')
      await expect(links).toHaveCount(10)
      for (const [index, link] of (await links.all()).entries()) {
        await link.click()
        await expect(page.getByRole('heading', { level: 1 })).toHaveText((await link.textContent())!)
        await check(page, `${language}-${index}`)
      }
    }
  })
})
