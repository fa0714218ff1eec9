import type { Page } from '@playwright/test'
import { expect } from '@playwright/test'

const BOXES = { today: /今日の歩数（模擬）|Simulated steps today/, yesterday: /昨日の歩数（模擬）|Simulated steps yesterday/ }

/** Sets totals on Home's simulated pedometer, in either language, and waits until the app has tried to send them. */
export async function setSteps(page: Page, totals: Partial<Record<keyof typeof BOXES, number | string>>) {
  for (const day of ['today', 'yesterday'] as const)
    await page.getByRole('textbox', { name: BOXES[day] }).fill(String(totals[day] ?? ''))
  await page.getByRole('button', { name: /歩数を反映する|Set steps/ }).click()
  await expect(page.getByText(/歩数計に設定しました|The pedometer has been set/)).toBeVisible()
}
