import { expect, test } from '@playwright/test'
import { findLayoutFaults } from './support/layout-faults'

test('the layout check finds each kind of fault, and passes what scrolls', async ({ page }) => {
  await page.setContent(`
    <div style="width: 40px; overflow: hidden; white-space: nowrap">Narrow box with long text</div>
    <div style="height: 40px; overflow: auto"><p style="margin-top: 900px">Scrolls</p></div>
    <button style="width: 30px; height: 30px">S</button>
    <div style="position: relative">
      <button style="width: 90px; height: 48px">Covered</button>
      <div style="position: absolute; inset: 0"></div>
    </div>
    <button style="width: 90px; height: 48px">Fine</button>
    <div style="position: fixed; top: 2000px">Below the screen</div>`)
  expect(await page.evaluate(findLayoutFaults)).toEqual([
    'cut off: "Narrow box with long text"',
    'cut off: "Below the screen"',
    'too small (30×30): "S"',
    'unreachable: "Covered"',
  ])
})
