import type { Locator, Page } from '@playwright/test'
import { Buffer } from 'node:buffer'
import sharp from 'sharp'
import { courses as texts } from '../apps/mobile/src/i18n/texts/courses'
import { expectAccessible, expectSoundLayout } from './support/layout'
import { test } from './support/officer'
import { openTab, register } from './support/onboarding'
import { setSteps } from './support/pedometer'
import { realCourse, shown } from './support/programmes'
import { cutNetwork, expect, LOCALES } from './support/test'

const METRES_PER_DEGREE = 111_195
const GATE = { name: '公園の門', lat: 35.68, lng: 139.76, atM: 0 }
const POND = { name: '池', lat: 35.684, lng: 139.762, atM: 500 }
const HILL = { name: '丘', lat: 35.686, lng: 139.768, atM: 1200 }
const PARK = realCourse([GATE, POND, HILL])

const button = (page: Page | Locator, name: string | RegExp) => page.getByRole('button', { name })
const stopBox = (consolePage: Page, number: number) => consolePage.getByRole('group', { name: `地点${number}` })
const goBack = (page: Page) => button(page, /^(戻る|Back)$/).click()

/** Puts the phone that many metres north of a place. */
function standNear(page: Page, { lat, lng }: { lat: number, lng: number }, metres = 0, accuracy = 10) {
  return page.context().setGeolocation({ latitude: lat + metres / METRES_PER_DEGREE, longitude: lng, accuracy })
}

async function openCourse(page: Page, name: string) {
  await button(page, /^(コース|Courses)/).click()
  await button(page, name).click()
}

async function paste(box: Locator, text: string) {
  await box.page().context().grantPermissions(['clipboard-read', 'clipboard-write'])
  await box.page().evaluate(copied => navigator.clipboard.writeText(copied), text)
  await box.press('ControlOrMeta+V')
}

async function fillCourse(consolePage: Page, kind: '市内' | 'バーチャル', name: string, stops: typeof GATE[]) {
  await consolePage.getByRole('link', { name: 'コース', exact: true }).click()
  await consolePage.getByRole('link', { name: `${kind}コースを追加` }).click()
  await consolePage.getByLabel('コース名').fill(name)
  await consolePage.getByLabel('ポイント', { exact: true }).fill('２０')
  for (const [index, stop] of stops.entries()) {
    if (index >= 2)
      await button(consolePage, '地点を追加').click()
    const box = stopBox(consolePage, index + 1)
    await box.getByLabel('地点名').fill(stop.name)
    await paste(box.getByLabel(index % 2 ? '経度' : '緯度'), `${stop.lat}, ${stop.lng}`)
    await box.getByLabel('スタートから').fill(`${stop.atM / 1000}km`)
  }
}

async function saveCourse(consolePage: Page, name: string) {
  await button(consolePage, '保存').click()
  await expect(consolePage.getByRole('link', { name })).toBeVisible()
}

test('check 8: a real course is disabled without location, and pays once every checkpoint is passed within 30 m', async ({ page, consolePage }) => {
  await fillCourse(consolePage, '市内', PARK.name, [GATE, POND])
  await expect(consolePage.getByRole('img', { name: '2地点を結んだ経路図' })).toBeVisible()
  await saveCourse(consolePage, PARK.name)
  await expectAccessible(consolePage, 'course list')

  // Granting one permission denies the rest.
  await page.context().grantPermissions(['notifications'])
  await register(page)
  await button(page, /^コース/).click()
  await expect(shown(page, '市内のウォーキングコースは使えません')).toBeVisible()
  await expect(shown(page, PARK.name)).toBeVisible()
  await expect(button(page, PARK.name)).toHaveCount(0)

  const sent: unknown[] = []
  page.on('request', request => request.url().endsWith('/hits') && sent.push(...request.postDataJSON().hits))
  await page.context().grantPermissions(['geolocation'])
  await standNear(page, POND, 0, 51)
  await button(page, '位置情報を許可する').click()
  await button(page, PARK.name).click()
  await button(page, '歩きはじめる').click()
  await expect(shown(page, '画面は自動で消えません')).toBeVisible()
  await expect(shown(page, '現在地がはっきりしない')).toBeVisible()
  await standNear(page, POND, 31)
  await expect(shown(page, '池まで 31 m')).toBeVisible()
  await expect(shown(page, '2か所中 0か所通過')).toBeVisible()
  await standNear(page, POND, 29)
  await expect(shown(page, '2か所中 1か所通過')).toBeVisible()

  await button(page, 'ひと休みする').click()
  await button(page, '続きを歩く').click()
  await standNear(page, GATE, 100)
  await expect(shown(page, '公園の門まで 100 m')).toBeVisible()
  await standNear(page, GATE, 29)
  await expect(shown(page, '20ポイントがつきました')).toBeVisible()
  expect(sent).toMatchObject([{ stopId: 2 }, { stopId: 1 }])

  await goBack(page)
  await goBack(page)
  await openTab(page, 'points')
  await expect(page.getByTestId('balance')).toHaveText('ポイント残高20ポイント')
  await expect(shown(page, PARK.name)).toBeVisible()
})

test('a walk survives no signal, restarts and an officer\'s edit, and is sent without reopening the course', async ({ page, officer, consolePage }) => {
  await officer.ok('POST', '/admin/courses', PARK)
  await page.context().grantPermissions(['geolocation'])
  await standNear(page, HILL, 500)
  const resident = await register(page)
  await openCourse(page, PARK.name)
  const reconnect = await cutNetwork(page)
  await button(page, '歩きはじめる').click()
  await standNear(page, HILL)
  await expect(shown(page, '電波が戻ると自動で送信します')).toBeVisible()

  await page.reload()
  await expect(shown(page, '3か所中 1か所通過')).toBeVisible()
  await button(page, '続きを歩く').click()
  await standNear(page, GATE)
  await expect(shown(page, '3か所中 2か所通過')).toBeVisible()
  await standNear(page, POND)
  await expect(shown(page, 'すべて通過しました')).toBeVisible()
  await page.goto('/')

  await consolePage.goto('/admin/courses')
  await consolePage.getByRole('link', { name: PARK.name }).click()
  await button(stopBox(consolePage, 1), '削除').click()
  await button(consolePage.getByRole('dialog'), '削除').click()
  await button(stopBox(consolePage, 2), '上へ').click()
  await button(consolePage, '保存').click()
  await expect(stopBox(consolePage, 2).getByText('前の地点より大きい距離')).toBeVisible()
  await stopBox(consolePage, 1).getByLabel('スタートから').fill('0')
  await stopBox(consolePage, 1).getByLabel('緯度').fill('35.69')
  await saveCourse(consolePage, PARK.name)
  expect((await resident.ok('GET', '/points')).balance).toBe(0)

  await reconnect()
  await expect(button(page, /ポイント残高/)).toContainText('20', { timeout: 40_000 })
})

test('a loop\'s goal waits for the way back, and the finished course opens without location', async ({ page, officer }) => {
  const loop = await officer.ok('POST', '/admin/courses', realCourse([GATE, POND, { ...GATE, name: 'ゴール', atM: 1000 }]))
  await page.context().grantPermissions(['geolocation'])
  await standNear(page, GATE)
  await register(page)
  await openCourse(page, loop.name)
  const reconnect = await cutNetwork(page)
  await button(page, '歩きはじめる').click()
  await expect(shown(page, '3か所中 1か所通過')).toBeVisible()
  await expect(shown(page, /^池まで/)).toBeVisible()
  await expect(shown(page, texts.ja.real.waits)).toBeVisible()
  await standNear(page, POND)
  await expect(shown(page, '3か所中 2か所通過')).toBeVisible()
  await reconnect()
  await standNear(page, GATE)
  await expect(shown(page, '20ポイントがつきました')).toBeVisible()

  await officer.ok('PUT', `/admin/courses/${loop.id}`, { ...loop, stops: [...loop.stops, PARK.stops[2]] })
  await page.context().clearPermissions()
  await page.context().grantPermissions(['notifications'])
  await page.goto('/courses')
  await expect(shown(page, '市内のウォーキングコースは使えません')).toBeVisible()
  await button(page, loop.name).click()
  await expect(shown(page, '4か所中 3か所通過')).toBeVisible()
  await expect(button(page, '続きを歩く')).toBeHidden()
  await shown(page, texts.ja.real.addedLater).scrollIntoViewIfNeeded()
  await expectSoundLayout(page, 'course-finished')
})

test('a virtual route counts steps after it is picked, shows each stop when reached, and appears on Home', async ({ page, consolePage }) => {
  const stops = [GATE, { ...POND, atM: 3000 }, { ...HILL, atM: 7050 }]
  await fillCourse(consolePage, 'バーチャル', '丘への旅', stops)
  await button(consolePage, '保存').click()
  await expect(consolePage.getByText('写真を選んでください')).toHaveCount(3)
  await stopBox(consolePage, 1).locator('[type=file]').setInputFiles({
    name: 'scan.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('%PDF-1.7'),
  })
  await expect(consolePage.getByText('写真はJPEGかPNGにしてください')).toBeVisible()
  const view = sharp({ create: { width: 300, height: 200, channels: 3, background: 'teal' } })
  const buffer = await view.png().toBuffer()
  for (const [index, { name }] of stops.entries()) {
    const box = stopBox(consolePage, index + 1)
    await box.getByLabel('説明文').fill(`${name}の眺めです。`)
    await box.locator('[type=file]').setInputFiles({ name: 'view.png', mimeType: 'image/png', buffer })
    await expect(box.getByRole('img')).toBeVisible()
  }
  await expectAccessible(consolePage, 'course editor')
  await saveCourse(consolePage, '丘への旅')

  await register(page)
  await setSteps(page, { today: 3000 })
  await openCourse(page, '丘への旅')
  await button(page, 'このコースを選ぶ').click()
  await expect(shown(page, '公園の門の眺めです。')).toBeVisible()
  await expect(shown(page, '池の眺めです。')).toHaveCount(0)
  await goBack(page)
  await goBack(page)

  await setSteps(page, { today: 8000 })
  const card = button(page, /丘への旅/)
  await expect(card).toContainText(/池に着きました.*3\.5\skm/)
  await card.click()
  await expect(shown(page, '池の眺めです。')).toBeVisible()
  await expect(page.getByRole('img', { name: '池' })).toHaveJSProperty('naturalWidth', 300)
  await expect(shown(page, '丘の眺めです。')).toHaveCount(0)
  await goBack(page)

  await setSteps(page, { today: 13_000 })
  await expect(card).toContainText(/7\skm\/ 7\.05\skm.*10月12日\(火\) 10:\d\d 時点/)
  await setSteps(page, { today: 13_100 })
  await expect(card).toContainText('完歩しました')
  await expect(button(page, /ポイント残高/)).toContainText('20')
})

for (const language of ['ja', 'en'] as const) {
  test.describe(() => {
    test.use({ locale: LOCALES[language], samples: true })
    const { real, virtual } = texts[language]

    test(`the sample courses' screens are sound (${language})`, async ({ page }) => {
      test.slow()
      const resident = await register(page)
      await button(page, /^(コース|Courses)/).click()
      await expect(shown(page, real.disabled)).toHaveCount(2)
      await expectSoundLayout(page, 'courses')

      await button(page, '世界一周').click()
      await button(page, virtual.pick).click()
      await expect(shown(page, virtual.reached)).toBeVisible()
      await goBack(page)
      await button(page, '東海道').click()
      await expectSoundLayout(page, 'route-unpicked')
      await button(page, virtual.pick).click()
      await button(page.getByRole('alertdialog'), virtual.switch).click()
      await expect(shown(page, virtual.reached)).toBeVisible()
      await page.goto('/')
      await setSteps(page, { today: 12_000 })
      await button(page, /品川宿/).scrollIntoViewIfNeeded()
      await expectSoundLayout(page, 'home-with-route')
      await button(page, /品川宿/).click()
      await expectSoundLayout(page, 'route')

      const { courses } = await resident.ok('GET', '/courses')
      const { id, stops } = courses.find(({ kind }: { kind: string }) => kind === 'real')
      await page.context().grantPermissions(['geolocation'])
      await standNear(page, stops[0])
      await page.goto(`/courses/${id}`)
      await button(page, real.begin).click()
      await expect(page.getByText(real.passed, { exact: true })).toBeVisible()
      await standNear(page, stops[0], 200)
      await expect(shown(page, '397 m')).toBeVisible()
      await expectSoundLayout(page, 'course-tracking')
    })
  })
}
