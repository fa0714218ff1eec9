import type { Locator, Page } from '@playwright/test'
import type { Caller } from './api'
import type { City } from './city'

export function press(page: Page | Locator, name: string | RegExp) {
  return page.getByRole('button', { name }).click()
}

export function follow(page: Page, name: string) {
  return page.getByRole('link', { name }).click()
}

/** Screens further down the stack stay in the page, hidden. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true })
}

export function addEvent(officer: Caller, city: City, fields: object = {}) {
  return officer.ok('POST', '/admin/events', {
    title: '秋の歩こう会',
    place: '中央公園',
    startsAt: `${city.day()}T10:30:00+09:00`,
    capacity: 30,
    points: 20,
    ...fields,
  })
}

export function addSurvey(officer: Caller, city: City) {
  return officer.ok('POST', '/admin/surveys', {
    title: 'ウォーキングと健康づくりについてのアンケート',
    points: 10,
    closesAt: `${city.day(7)}T17:00:00+09:00`,
    questions: [
      { kind: 'single', required: true, text: 'ふだん、どのくらい歩いていますか？', options: ['ほぼ毎日', '週に2〜3日'] },
      { kind: 'multiple', required: false, text: 'よく歩く場所はどこですか？', options: ['公園', '川沿いの遊歩道やサイクリングロード'] },
      { kind: 'text', required: false, text: 'ご意見をお聞かせください。' },
    ],
  })
}

export function realCourse(stops: { name: string, lat: number, lng: number, atM: number }[]) {
  const checkpoints = stops.map(stop => ({ ...stop, id: null, caption: '', photoKey: null }))
  return { kind: 'real', name: '公園の道', points: 20, listed: true, stops: checkpoints }
}

/** Each such call reaches the service, and its reply is lost, until the returned function is called. */
export async function loseReplies(page: Page, method: string, path: string) {
  const address = `**/api/v1${path}`
  await page.route(address, route =>
    route.request().method() === method ? route.fetch().then(() => route.abort()) : route.fallback())
  return () => page.unroute(address)
}
