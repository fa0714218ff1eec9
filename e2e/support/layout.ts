import type { Page } from '@playwright/test'
import process from 'node:process'
import AxeBuilder from '@axe-core/playwright'
import { expect } from '@playwright/test'
import { findLayoutFaults } from './layout-faults'

/** Polled, because a sheet or a change of theme takes a moment to settle. */
const SETTLING = { timeout: 20_000 }

async function seriousFindings(page: Page) {
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] })
  const { violations } = await axe.analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`))
}

export async function expectAccessible(page: Page, what = 'axe') {
  await expect.poll(() => seriousFindings(page), { message: what, ...SETTLING }).toEqual([])
}

async function present(page: Page, size: { width: number, height: number }, textSize: string) {
  await page.setViewportSize(size)
  await page.evaluate((fontSize) => {
    document.documentElement.style.fontSize = fontSize
    dispatchEvent(new Event('resize'))
    return new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)))
  }, textSize)
}

/** With SCREENSHOTS set to a folder, every checked state is saved there to be looked at. */
export async function keepPicture(page: Page, name: string) {
  if (!process.env.SCREENSHOTS)
    return
  const language = await page.evaluate(() => navigator.language.slice(0, 2))
  await page.screenshot({ path: `${process.env.SCREENSHOTS}/${language}-${name}.png` })
}

/** Checks what the page shows now: axe in both themes, then a small screen at normal and doubled text size. */
export async function expectSoundLayout(page: Page, name: string, smallScreen = { width: 320, height: 568 }) {
  const ownSize = page.viewportSize()!
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    await expectAccessible(page, `${name}, ${colorScheme}`)
    await keepPicture(page, `${name}-${colorScheme}`)
  }
  for (const percent of [100, 200]) {
    await present(page, smallScreen, `${percent}%`)
    const message = `${name}, ${percent}% text`
    await expect.poll(() => page.evaluate(findLayoutFaults), { message, ...SETTLING }).toEqual([])
  }
  await keepPicture(page, `${name}-200`)
  await present(page, ownSize, '')
}
