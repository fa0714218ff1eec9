import type { Page } from '@playwright/test'
import { mkdtemp, readFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { groupCode } from '@health-points/rules/codes'
import initSqlJs from 'sql.js'
import { openEmbedded } from '../apps/server/src/db/embedded'
import released from '../apps/server/test/released/format-1-replies.json' with { type: 'json' }
import { restoreReleasedCity } from '../apps/server/test/support/released'
import { press, shownBalance, shownCode } from './support/account'
import { Caller } from './support/api'
import { openTab } from './support/onboarding'
import { unsentMarks } from './support/records'
import { cutNetwork, expect, test } from './support/test'

const { walker } = released.callers
const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true }).first()

async function releasedDataFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'health-points-upgrade-'))
  await restoreReleasedCity(migrations => openEmbedded(folder, migrations))
  return folder
}

test.use({ data: { makeFolder: releasedDataFolder } })

/** Swaps the app's database for the first release's. The browser keeps it behind a 4 KB header that names it. */
async function restoreReleasedPhone(page: Page) {
  const sqlite = new (await initSqlJs()).Database()
  sqlite.exec(await readFile(new URL('../apps/mobile/test/released/format-1.sql', import.meta.url), 'utf8'))
  await page.goto('/')
  await expect(page.getByRole('checkbox').first()).toBeVisible()
  await page.goto('/healthz')
  await expect(() => page.evaluate(async (bytes) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite')
    for await (const handle of pool.values()) {
      const header = await (await handle.getFile()).slice(0, 4096).arrayBuffer()
      if (new TextDecoder().decode(header).startsWith('/health-points.db\0'))
        await new Blob([header, new Uint8Array(bytes)]).stream().pipeTo(await handle.createWritable())
    }
  }, [...sqlite.export()])).toPass()
}

test('a phone and a service written by the first release open whole, and the phone stays signed in', async ({ page, city }) => {
  await page.context().grantPermissions(['geolocation'])
  await restoreReleasedPhone(page)
  const reconnect = await cutNetwork(page)

  await page.goto('/')
  await expect(shown(page, '6,000')).toBeVisible()
  await expect(shown(page, '海の道')).toBeVisible()
  await openTab(page, 'records')
  for (const reading of ['128/79', '54.5'])
    await expect(shown(page, reading)).toBeVisible()
  await expect(page.getByRole('textbox', { name: '食事のメモ' })).toHaveValue('ごはんとみそ汁、夜は焼き魚')
  await expect(unsentMarks(page).first()).toBeVisible()
  await openTab(page, 'ranking')
  await openTab(page, 'more')
  await expect(shown(page, 'はなこ')).toBeVisible()
  await openTab(page, 'points')
  await expect(shownBalance(page)).toHaveText('254')
  const [{ linkCode }] = walker.replies['/redemptions'].redemptions
  await page.goto(`/points/code/${linkCode}`)
  await expect(shownCode(page)).toHaveText(groupCode(linkCode))
  for (const [list, item] of [['checkups', '市民病院'], ['events', '秋の健康まつり'], ['surveys', '健康の調査']]) {
    await page.goto(`/${list}`)
    await expect(shown(page, item)).toBeVisible()
  }
  await page.goto('/courses')
  await press(page, '公園の道')
  await expect(shown(page, '3か所中 2か所通過')).toBeVisible()

  await reconnect()
  await page.goto('/points')
  await expect(shownBalance(page)).toHaveText('255')
  const resident = new Caller(city.url, walker.token)
  const { steps, vitals, meals } = await resident.ok('GET', '/history')
  expect(steps).toMatchObject([{ steps: 6000 }, { steps: 8100 }])
  expect(vitals.map((vital: { value1: number }) => vital.value1).sort()).toEqual([128, 54.5])
  expect(meals).toContainEqual(expect.objectContaining({ eaten: true, note: 'ごはんとみそ汁、夜は焼き魚' }))
  const checkpointsHit = async () => (await resident.ok('GET', '/courses')).courses[0].progress.checkpointsHit
  await expect.poll(checkpointsHit).toEqual([1, 2])
})
