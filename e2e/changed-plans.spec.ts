import type { Page } from '@playwright/test'
import { randomUUID } from 'node:crypto'
import { CONNECTION_NEEDED } from './support/account'
import { expectAccessible, keepPicture } from './support/layout'
import { test } from './support/officer'
import { register } from './support/onboarding'
import { addEvent, addSurvey, follow, loseReplies, press, realCourse, shown } from './support/programmes'
import { cutNetwork, expect } from './support/test'

const COLLEAGUE_WAS_FIRST = 'ほかの職員が先に変更を保存したため'

const pointsBox = (desk: Page) => desk.getByLabel('ポイント', { exact: true })
const confirm = (desk: Page, name: string) => press(desk.getByRole('dialog'), name)

function colleagues(desk: Page, label: string) {
  return desk.getByRole('region', { name: 'ほかの職員が保存した変更' }).getByRole('row', { name: label })
}

async function expectSoundPage(desk: Page, name: string) {
  await expectAccessible(desk, name)
  await keepPicture(desk, `console-${name}`)
}

test('an event is added once through a lost reply, and two officers\' edits both stand', async ({ consolePage: desk, officer, city }) => {
  await follow(desk, 'イベント')
  await press(desk, 'イベントを追加')
  await desk.getByLabel('イベント名').fill('秋の歩こう会')
  await desk.getByLabel('開始日時').fill(`${city.day()}T10:30`)
  await desk.getByLabel('場所').fill('中央公園')
  await desk.getByLabel('定員').fill('30')
  await pointsBox(desk).fill('20')
  const keepReplies = await loseReplies(desk, 'POST', '/admin/events')
  await press(desk, '保存')
  await expect(desk.getByText('サーバーに接続できませんでした')).toBeVisible()
  await keepReplies()
  await desk.getByLabel('定員').fill('40')
  await press(desk, '保存')
  await follow(desk, '秋の歩こう会')
  const { events } = await officer.ok('GET', '/admin/events')
  expect(events).toMatchObject([{ capacity: 40 }])

  const path = `/admin/events/${events[0].id}`
  await press(desk, '編集')
  await pointsBox(desk).fill('30')
  await officer.ok('PUT', path, { ...events[0], place: '市民体育館' })
  await press(desk, '保存')
  await expect(desk.getByText(COLLEAGUE_WAS_FIRST)).toBeInViewport()
  // The second half of a double click, arriving after the refusal, must not save.
  await desk.getByRole('button', { name: '保存' }).dispatchEvent('click', { detail: 2 })
  await expect(colleagues(desk, '場所')).toContainText(/市民体育館.*反映済み/)
  await expect(pointsBox(desk)).toHaveValue('30')
  await expectSoundPage(desk, 'event-conflict')
  expect((await officer.ok('GET', path)).points).toBe(20)
  await press(desk, '保存')
  await expect(desk.getByRole('dialog')).toBeHidden()
  expect(await officer.ok('GET', path)).toMatchObject({ place: '市民体育館', points: 30 })
})

test('a course\'s second editor sees what saving would replace, and one spot is no course', async ({ consolePage: desk, officer }) => {
  const stops = [{ name: '門', lat: 35, lng: 139, atM: 0 }, { name: '池', lat: 35.02, lng: 139, atM: 3000 }]
  const course = await officer.ok('POST', '/admin/courses', realCourse(stops))
  const path = `/admin/courses/${course.id}`
  const latitude = desk.getByRole('group', { name: '地点2' }).getByLabel('緯度')
  await desk.goto(path)
  await latitude.fill('35.0001')
  await press(desk, '保存')
  await expect(desk.getByText('歩かずに完歩できてしまいます')).toBeVisible()
  await latitude.fill('35.02')

  await pointsBox(desk).fill('30')
  const [hill] = realCourse([{ name: '丘', lat: 35.03, lng: 139.01, atM: 4000 }]).stops
  await officer.ok('PUT', path, { ...course, points: 50, listed: false, stops: [...course.stops, hill] })
  await press(desk, '保存')
  await expect(colleagues(desk, 'ポイント')).toContainText(/50.*置き換わります/)
  await expect(desk.getByRole('group', { name: '地点3' }).getByLabel('地点名')).toHaveValue('丘')
  await desk.getByText(COLLEAGUE_WAS_FIRST).scrollIntoViewIfNeeded()
  await expectSoundPage(desk, 'course-conflict')
  await press(desk, '保存')
  await expect(desk.getByRole('link', { name: course.name })).toBeVisible()
  expect(await officer.ok('GET', path)).toMatchObject({ points: 30, listed: false, lengthM: 4000 })
})

test('a survey is saved without its questions when the first answer arrives during an edit', async ({ consolePage: desk, officer, city }) => {
  const survey = await addSurvey(officer, city)
  const path = `/admin/surveys/${survey.id}`
  const wording = desk.getByLabel('質問文').last()
  await desk.goto(path)
  await desk.getByLabel('タイトル').fill('運動習慣')
  await wording.fill('ご感想をお聞かせください。')
  await officer.ok('PUT', path, { ...survey, points: 15 })
  await press(desk, '保存')
  await expect(desk.getByText(COLLEAGUE_WAS_FIRST)).toBeVisible()

  await (await city.resident()).ok('POST', `/surveys/${survey.id}/answers`, { revision: 1, answers: [[0], [], ''] })
  await press(desk, '保存')
  await expect(desk.getByText('編集中に最初の回答が届きました')).toBeVisible()
  await expect(wording).toHaveValue('ご感想をお聞かせください。')
  await expectSoundPage(desk, 'survey-locked')
  await press(desk, '保存')
  await expect(desk.getByRole('link', { name: '運動習慣' })).toBeVisible()
  expect(await officer.ok('GET', path)).toMatchObject({ points: 15, questions: survey.questions })
})

test('an officer marks an attendee whose phone is flat', async ({ consolePage: desk, officer, city }) => {
  const { id } = await addEvent(officer, city)
  const resident = await city.resident({ nickname: 'まつこ' })
  for (const registrant of [await city.resident(), resident])
    await registrant.ok('PUT', `/events/${id}/entry`)
  await desk.goto(`/admin/events/${id}`)
  await expect(desk.getByRole('button', { name: '出席にする' })).toHaveCount(2)
  await desk.getByRole('searchbox').fill('マツ')
  await expect(desk.getByRole('button', { name: '出席にする' })).toHaveCount(1)
  await expectSoundPage(desk, 'event')
  await press(desk, '出席にする')
  await confirm(desk, '出席にする')
  await expect(desk.getByRole('cell', { name: '出席', exact: true })).toBeVisible()
  expect((await resident.ok('GET', '/points')).balance).toBe(20)
})

test('a cancelled event and the city\'s notice reach Home, stay offline, and run out there', async ({ page, consolePage: desk, officer, city }) => {
  const { id } = await addEvent(officer, city)
  await register(page)
  await press(page, /^イベント/)
  await press(page, /秋の歩こう会/)
  await loseReplies(page, 'PUT', '/events/*/entry')
  await press(page, '申し込む')
  await expect(page.getByRole('button', { name: '会場で受付をする' })).toBeVisible()
  await expect(shown(page, CONNECTION_NEEDED)).toBeHidden()
  await page.goto('/')

  await desk.goto(`/admin/events/${id}`)
  await press(desk, '中止する')
  await desk.getByLabel('中止の理由').fill('<b>台風</b>のため')
  await expectSoundPage(desk, 'event-cancelling')
  await confirm(desk, '中止する')
  await expect(desk.getByText('このイベントは中止しました')).toBeVisible()
  await expect(desk.getByRole('button', { name: '削除' })).toBeHidden()
  await follow(desk, 'お知らせ')
  await press(desk, '掲載する')
  await expect(desk.getByText('入力してください。', { exact: true })).toHaveCount(2)
  await desk.getByLabel('本文').fill('不要な外出はお控えください。')
  await desk.getByLabel('掲載の最終日').fill(city.day(1))
  await press(desk, '掲載する')
  await expect(desk.getByText('2027/10/13 まで掲載中です。')).toBeVisible()
  await expectSoundPage(desk, 'notice')

  const [notice, cancellation] = [shown(page, '不要な外出'), shown(page, '10月12日(火)の「秋の歩こう会」は中止です')]
  await press(page, '更新')
  await expect(notice).toBeVisible()
  await press(page, /^イベント/)
  await expect(page.getByRole('button', { name: /秋の歩こう会.*中止.*<b>台風<\/b>のため/ })).toBeVisible()
  await cutNetwork(page)

  await press(desk, '掲載をやめる')
  await confirm(desk, '掲載をやめる')
  await expect(desk.getByText('掲載中のお知らせはありません。')).toBeVisible()
  await expect(desk.getByLabel('本文')).toHaveValue('')

  for (const counts of [[1, 1], [1, 0], [0, 0]]) {
    await page.goto('/')
    await expect(page.getByRole('button', { name: /^イベント/ })).toBeVisible()
    await expect.poll(() => Promise.all([notice.count(), cancellation.count()])).toEqual(counts)
    await city.goTo(1)
  }
})

test('a checkup of 1926 is refused, and a pending one is withdrawn through a lost reply', async ({ page, city }) => {
  const resident = await register(page)
  await resident.ok('POST', '/checkups', { requestId: randomUUID(), date: city.day(-1), venue: '保健センター' })
  await press(page, /^健診/)
  await press(page, /保健センター/)
  await loseReplies(page, 'DELETE', '/checkups/*')
  await press(page, 'この健診を取り下げる')
  await press(page.getByRole('alertdialog'), '取り下げる')
  await expect(page.getByRole('dialog')).toBeHidden()
  await expect(shown(page, '登録した健診はまだありません')).toBeVisible()

  await press(page, '健診結果を登録する')
  await page.getByLabel('受診日').fill('1926-06-01')
  await page.getByLabel('受診した場所').fill('保健センター')
  await press(page, '送信する')
  await expect(shown(page, '過去5年以内の健診です')).toBeVisible()
})
