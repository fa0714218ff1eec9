import type { Language } from '@health-points/rules/problems'
import type { Page } from '@playwright/test'
import { randomUUID } from 'node:crypto'
import { readFile, writeFile } from 'node:fs/promises'
import sharp from 'sharp'
import { checkups } from '../apps/mobile/src/i18n/texts/checkups'
import { common } from '../apps/mobile/src/i18n/texts/common'
import { events } from '../apps/mobile/src/i18n/texts/events'
import { surveys } from '../apps/mobile/src/i18n/texts/surveys'
import { expectAccessible, expectSoundLayout } from './support/layout'
import { test as base } from './support/officer'
import { openTab, register } from './support/onboarding'
import { addEvent, addSurvey, follow, loseReplies, press, shown } from './support/programmes'
import { cutNetwork, expect, LOCALES } from './support/test'

interface CameraPhone {
  page: Page
  /** What the camera will see from the next time it opens. */
  show: (picture: Uint8Array) => Promise<void>
}

const FAKE_CAMERA = ['--use-fake-ui-for-media-stream', '--use-fake-device-for-media-stream']

/** Chromium takes its fake camera's file at launch, so this phone has a browser of its own. */
const test = base.extend<{ cameraPhone: CameraPhone }>({
  cameraPhone: async ({ playwright, launchOptions, city, join }, provide, testInfo) => {
    const film = testInfo.outputPath('camera.mjpeg')
    async function show(picture: Uint8Array) {
      const frame = sharp(picture).resize(640, 480, { fit: 'contain', background: 'white' })
      await writeFile(film, await frame.jpeg().toBuffer())
    }
    await show(await sharp({ create: { width: 4, height: 3, channels: 3, background: 'gray' } }).png().toBuffer())
    const browser = await playwright.chromium.launch({
      ...launchOptions,
      args: [...FAKE_CAMERA, `--use-file-for-fake-video-capture=${film}`],
    })
    const context = await browser.newContext({ baseURL: city.url, permissions: ['camera'] })
    await join(context)
    await provide({ page: await context.newPage(), show })
    await browser.close()
  },
})

/** Goes back to Home without a reload, so that a stale balance would show. */
async function expectBalance(page: Page, points: number) {
  await press(page, common.ja.back)
  await openTab(page, 'points')
  await expect(page.getByTestId('balance')).toHaveText(`ポイント残高${points}ポイント`)
  await openTab(page, 'home')
}

async function takePhoto(page: Page, language: Language = 'ja') {
  await page.waitForFunction(() => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA)
  await press(page, checkups[language].photo.shutter)
  await expect(page.getByRole('button', { name: checkups[language].photo.retake })).toBeVisible()
}

test('acceptance check 6: an approved checkup pays 50 points, once in a fiscal year', async ({ cameraPhone: { page }, consolePage: desk }) => {
  async function startCheckup(date: string) {
    await press(page, '健診結果を登録する')
    await page.getByLabel('受診日').fill(date)
    await page.getByLabel('受診した場所').fill('保健センター')
  }
  async function openClaim() {
    await press(page, '健診の一覧へ')
    await expect(shown(page, '確認待ち')).toBeVisible()
    await desk.goto('/admin/checkups')
    await follow(desk, '内容を見る')
  }
  async function approve() {
    await press(desk, '承認する')
    await desk.getByRole('dialog').getByRole('button', { name: '承認する' }).click()
    await expect(desk.getByText('確認待ちの申請はありません。')).toBeVisible()
    await press(page, '更新')
  }

  await register(page)
  await press(page, /^健診/)
  await startCheckup('2027-10-01')
  await page.getByLabel('身長').fill('１５８．５ｃｍ')
  await page.getByLabel('上の血圧').fill('80')
  await page.getByLabel('下の血圧').fill('90')
  await press(page, 'カメラを開く')
  await takePhoto(page)
  await press(page, '送信する')
  await expect(shown(page, '上の血圧は、下の血圧より大きい数')).toBeVisible()
  await page.getByLabel('上の血圧').fill('128')

  // Every reply is lost on the way back: the repeats make no second claim, and the list shows that it arrived.
  const keepReplies = await loseReplies(page, 'POST', '/checkups')
  await press(page, '送信する')
  await openClaim()
  await keepReplies()
  await expect(desk.getByRole('row', { name: '身長' })).toContainText('158.5 cm')
  await expect(desk.getByRole('img', { name: '健診結果の写真' })).toHaveJSProperty('naturalWidth', 640)
  await expectAccessible(desk)
  await approve()
  await expect(shown(page, '50ポイントがつきました。')).toBeVisible()
  await expectBalance(page, 50)

  await press(page, /^健診/)
  await startCheckup('2027-04-01')
  await press(page, '送信する')
  await openClaim()
  await approve()
  await expect(shown(page, checkups.ja.unpaid)).toBeVisible()

  await startCheckup('2027-10-02')
  await press(page, '送信する')
  await openClaim()
  await press(desk, '却下する')
  await desk.getByLabel('却下の理由').fill('<b>写真</b>を添えてください')
  await expectAccessible(desk)
  await desk.getByRole('dialog').getByRole('button', { name: '却下する' }).click()
  await expect(desk.getByText('却下しました。')).toBeVisible()
  await expect(desk.getByRole('dialog')).toBeHidden()
  await desk.getByLabel('状態').selectOption('承認済み')
  await expect(desk.getByRole('link', { name: '内容を見る' })).toHaveCount(2)
  await expectAccessible(desk)
  await press(page, '更新')
  await expect(shown(page, '理由：<b>写真</b>を添えてください')).toBeVisible()
  await expectBalance(page, 50)
})

test('acceptance check 7: scanning the printed QR code checks in and pays, once', async ({ cameraPhone: { page, show }, consolePage: desk, officer, city }) => {
  await desk.goto('/admin/events')
  await press(desk, 'イベントを追加')
  await desk.getByLabel('イベント名').fill('秋の歩こう会')
  await desk.getByLabel('開始日時').fill(`${city.day()}T10:30`)
  await desk.getByLabel('場所').fill('中央公園')
  await desk.getByLabel('定員').fill('３０名')
  await desk.getByLabel('ポイント', { exact: true }).fill('20')
  await expectAccessible(desk)
  await press(desk, '保存')
  await follow(desk, '秋の歩こう会')
  await follow(desk, '受付用QRコード')
  const printed = await desk.getByRole('img', { name: '受付用のQRコード' }).screenshot()
  await expectAccessible(desk)
  await desk.goto(`/admin/events/${(await addEvent(officer, city, { title: '体操教室', place: '公民館' })).id}/sheet`)
  await show(await desk.getByRole('img', { name: '受付用のQRコード' }).screenshot())

  await register(page)
  await press(page, /^イベント/)
  await press(page, /秋の歩こう会.*10月12日\(火\) 10:30.*中央公園.*30人.*20ポイント/)
  await press(page, '申し込む')
  await press(page, '会場で受付をする')
  await expect(shown(page, 'このイベントの受付用QRコードではありません。')).toBeVisible()
  const checkInAddress = page.url()
  await show(printed)
  await press(page, 'もう一度読み取る')
  await expect(shown(page, '20ポイントがつきました。')).toBeVisible()
  await press(page, 'イベントの一覧へ')
  await expect(page.getByRole('button', { name: /秋の歩こう会.*参加済み/ })).toBeVisible()
  await expectBalance(page, 20)

  await page.goto(checkInAddress)
  await expect(shown(page, '受付が済みました')).toBeVisible()
  await expect(shown(page, 'ポイントがつきました')).toBeHidden()
  await expectBalance(page, 20)

  await desk.goto('/admin/events')
  await expect(desk.getByRole('row', { name: '秋の歩こう会' })).toContainText('2027/10/12 10:30')
  await expectAccessible(desk)
  await follow(desk, '秋の歩こう会')
  await expect(desk.getByRole('row', { name: 'はなこ' })).toContainText('出席')
  await expectAccessible(desk)
})

test('acceptance check 7 without a camera: the code under the QR works as well', async ({ page, consolePage: desk, officer, city }) => {
  await desk.goto(`/admin/events/${(await addEvent(officer, city, { capacity: 1 })).id}/sheet`)
  const code = await desk.getByText(/^\w{4}-\w{4}$/).textContent()

  await register(page)
  await press(page, /^イベント/)
  await press(page, /秋の歩こう会/)
  await press(page, '申し込む')
  await expect(shown(page, '残り0人')).toBeVisible()
  await press(page, '申し込みを取り消す')
  await page.getByRole('alertdialog').getByRole('button', { name: '取り消す' }).click()
  await expect(shown(page, '残り1人')).toBeVisible()
  await press(page, '申し込む')
  await press(page, '会場で受付をする')
  await expect(shown(page, events.ja.checkIn.cameraDenied)).toBeVisible()
  await page.getByLabel('受付コード').fill('2222-2222')
  await press(page, 'コードで受付をする')
  await expect(shown(page, '受付コードが違います')).toBeVisible()
  await page.getByLabel('受付コード').fill(code!.toLowerCase().replace('-', 'ー'))
  await press(page, 'コードで受付をする')
  await expect(shown(page, '20ポイントがつきました。')).toBeVisible()
  await press(page, 'イベントの一覧へ')
  await expectBalance(page, 20)
})

test('a survey goes from the editor to the phone and back as CSV, through an edit and a lost signal', async ({ page, consolePage: desk, city }) => {
  const question = (number: number) => desk.getByRole('group', { name: `質問${number}` })
  await desk.goto('/admin/surveys/new')
  await desk.getByLabel('タイトル').fill('運動習慣')
  await desk.getByLabel('締め切り').fill(`${city.day(7)}T17:00`)
  await desk.getByLabel('ポイント', { exact: true }).fill('１０')
  const questions = [['頻度', '1つ選ぶ', '毎日\n週1回'], ['場所', '複数選ぶ', '公園\n川沿い\n'], ['ご意見', '自由記述']]
  for (const [index, [text, kind, options]] of questions.entries()) {
    if (index > 0)
      await press(desk, '質問を追加')
    await question(index + 1).getByLabel('質問文').fill(text!)
    await question(index + 1).getByLabel('回答の形式').selectOption(kind!)
    if (options)
      await question(index + 1).getByLabel('選択肢').fill(options)
  }
  await expectAccessible(desk)
  await press(desk, '保存')
  await follow(desk, '運動習慣')

  await register(page)
  await press(page, /^アンケート/)
  await press(page, /運動習慣.*10月19日\(火\) 17:00/)
  await page.getByRole('checkbox', { name: '川沿い' }).click()
  await page.getByLabel('ご意見').fill('=ベンチを増やしてほしい')
  await press(page, '回答を送信する')
  await expect(shown(page, '質問 1 をお確かめください。')).toBeVisible()
  await page.getByRole('radio', { name: '毎日' }).click()

  await question(1).getByLabel('選択肢').fill('ときどき\n毎日\n週1回')
  await press(desk, '保存')
  await expect(desk.getByRole('link', { name: '運動習慣' })).toBeVisible()
  await press(page, '回答を送信する')
  await press(page, '新しい質問を表示する')
  await page.getByRole('radio', { name: '毎日', checked: false }).click()
  const reconnect = await cutNetwork(page)
  await press(page, '回答を送信する')
  await expect(shown(page, 'インターネット接続が必要です')).toBeVisible()
  await reconnect()
  await press(page, '回答を送信する')
  await expect(shown(page, '10ポイントがつきました。')).toBeVisible()
  await press(page, 'アンケートの一覧へ')
  await expect(shown(page, '回答済み')).toBeVisible()
  await expectBalance(page, 10)

  const [download] = await Promise.all([desk.waitForEvent('download'), press(desk, '回答をCSVで保存')])
  const csv = await readFile(await download.path(), 'utf8')
  expect(csv).toMatch(/Q3 ご意見\r\n2027\/10\/12 10:\d\d:\d\d,毎日,0,1,'=ベンチを増やしてほしい\r\n$/)
  await expectAccessible(desk)
  await follow(desk, '運動習慣')
  await expect(question(1).getByLabel('質問文')).not.toBeEditable()
  await expectAccessible(desk)
  await desk.getByLabel('タイトル').fill('運動習慣（秋）')
  await press(desk, '保存')
  await expect(desk.getByRole('link', { name: '運動習慣（秋）' })).toBeVisible()
})

for (const language of ['ja', 'en'] as const) {
  test.describe(language, () => {
    test.use({ locale: LOCALES[language] })

    test('the checkup, event and survey screens are sound', async ({ cameraPhone: { page }, officer, city }) => {
      const check = (name: string) => expectSoundLayout(page, name)
      const resident = await register(page)
      const texts = { ...checkups[language], event: events[language], survey: surveys[language] }

      await page.goto('/checkups')
      await expect(shown(page, texts.none)).toBeVisible()
      await check('checkups-empty')
      for (const decision of [{ status: 'approved' }, { status: 'rejected', reason: '写真がぼやけていて読み取れませんでした。' }]) {
        const { id } = await resident.ok('POST', '/checkups', {
          requestId: randomUUID(),
          date: city.day(-40),
          venue: '市立総合保健福祉センター',
        })
        await officer.ok('POST', `/admin/checkups/${id}/decision`, decision)
      }
      await press(page, texts.add)
      await press(page, texts.submit)
      await press(page, texts.photo.open)
      await check('checkup-camera')
      await takePhoto(page, language)
      await check('checkup-form')
      await page.getByLabel(texts.date).fill(city.day(-1))
      await page.getByLabel(texts.venue).fill('さくら内科クリニック')
      await page.getByLabel(texts.results.ldl).fill('118')
      await press(page, texts.submit)
      await press(page, texts.toList)
      await expect(shown(page, texts.statuses.pending)).toBeVisible()
      await check('checkups')
      await press(page, /さくら内科/)
      await expect(page.getByRole('img', { name: texts.photo.label })).toHaveJSProperty('naturalWidth', 640)
      await check('checkup')

      const { manualCode } = await addEvent(officer, city, {
        title: '第12回 みんなで歩こう 秋の健康ウォーキング大会',
        capacity: 1200,
        points: 1000,
      })
      const full = await addEvent(officer, city, { capacity: 1, startsAt: `${city.day(5)}T09:00:00+09:00` })
      await (await city.resident()).ok('PUT', `/events/${full.id}/entry`)
      const rainedOff = await addEvent(officer, city, { title: '朝の体操教室', startsAt: `${city.day(1)}T07:00:00+09:00` })
      await resident.ok('PUT', `/events/${rainedOff.id}/entry`)
      await officer.ok('POST', `/admin/events/${rainedOff.id}/cancellation`, { reason: '台風が近づいているため。' })
      await page.goto('/events')
      await expect(shown(page, texts.event.full)).toBeVisible()
      await check('events')
      await press(page, /朝の体操教室/)
      await check('event-cancelled')
      await press(page, common[language].back)
      await press(page, /第12回/)
      await press(page, texts.event.register)
      await expect(page.getByRole('button', { name: texts.event.checkIn.open })).toBeVisible()
      await check('event')
      await press(page, texts.event.checkIn.open)
      await check('check-in')
      await page.getByRole('textbox').fill(manualCode)
      await press(page, texts.event.checkIn.submit)
      await expect(shown(page, texts.event.checkIn.done)).toBeVisible()
      await check('checked-in')

      await addSurvey(officer, city)
      await page.goto('/surveys')
      await expect(shown(page, '健康づくり')).toBeVisible()
      await check('surveys')
      await press(page, /健康づくり/)
      await press(page, texts.survey.submit)
      await check('survey')

      await officer.ok('PUT', '/admin/notice', { text: '台風が近づいています。不要な外出はお控えください。', endsOn: city.day(1) })
      await page.goto('/')
      await expect(shown(page, '不要な外出')).toBeVisible()
      await check('home-with-notices')
    })
  })
}
