import type { Page } from '@playwright/test'
import { expect } from '@playwright/test'

// Every step here works in both languages.
const ADD = {
  weight: /^(体重を記録|Log weight)$/,
  bp: /^(血圧を記録|Log blood pressure)$/,
  temp: /^(体温を記録|Log temperature)$/,
}
const BOXES = {
  weight: /^(体重|Weight)$/,
  temp: /^(体温|Temperature)$/,
  upper: /^(上の血圧|Upper number)$/,
  lower: /^(下の血圧|Lower number)$/,
  pulse: /^(脈拍|Pulse)$/,
  time: /^(測った時刻|Time measured)$/,
}

type Typed = Partial<Record<keyof typeof BOXES, string>>

export const readingForm = (page: Page) => page.getByRole('dialog')

export function readingBox(page: Page, box: keyof typeof BOXES) {
  return readingForm(page).getByRole('textbox', { name: BOXES[box] })
}

export async function openRecords(page: Page) {
  await page.getByRole('tab', { name: /記録|Records/ }).click()
  await expect(page.getByRole('radio', { name: /グラフ|Graphs/ })).toBeVisible()
}

/** From Home or the daily log. */
export async function openReadingForm(page: Page, type: keyof typeof ADD) {
  await page.getByRole('button', { name: ADD[type] }).click()
}

export async function fillReading(page: Page, typed: Typed) {
  for (const [box, text] of Object.entries(typed))
    await readingBox(page, box as keyof Typed).fill(text)
}

/** Fills boxes of the open form and presses Save. */
export async function submitReading(page: Page, typed: Typed) {
  await fillReading(page, typed)
  await readingForm(page).getByRole('button', { name: /^(保存する|Save)$/ }).click()
}

/** From Home or the daily log. It returns once the reading is saved on the phone, which is before it is sent. */
export async function logReading(page: Page, type: keyof typeof ADD, typed: Typed) {
  await openReadingForm(page, type)
  await submitReading(page, typed)
  await expect(readingForm(page)).toBeHidden()
}

export const unsentMarks = (page: Page) => page.getByRole('main').getByText(/^(未送信|Not sent yet)$/)
