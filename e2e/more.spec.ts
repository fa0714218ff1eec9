import type { Page } from '@playwright/test'
import type { Caller } from './support/api'
import { randomUUID } from 'node:crypto'
import { groupCode } from '@health-points/rules/codes'
import { common } from '../apps/mobile/src/i18n/texts/common'
import { farewell } from '../apps/mobile/src/i18n/texts/farewell'
import { more } from '../apps/mobile/src/i18n/texts/more'
import { onboarding } from '../apps/mobile/src/i18n/texts/onboarding'
import { permissions } from '../apps/mobile/src/i18n/texts/permissions'
import { reminders } from '../apps/mobile/src/i18n/texts/reminders'
import { steps } from '../apps/mobile/src/i18n/texts/steps'
import { terms } from '../apps/mobile/src/i18n/texts/terms'
import {
  attendEvent,
  confirm,
  CONNECTION_NEEDED,
  loseNextReply,
  loseSignalDuring,
  openPoints,
  press,
} from './support/account'
import { expectSoundLayout } from './support/layout'
import { test } from './support/officer'
import { openTab, register } from './support/onboarding'
import { logReading } from './support/records'
import { cutNetwork, expect, LOCALES } from './support/test'

const { profile, deletion, recommend } = more.ja
const fields = onboarding.ja.profile

async function joinCodeOf(officer: Caller, kind: 'company' | 'group', name: string): Promise<string> {
  return (await officer.ok('POST', '/admin/teams', { kind, name })).joinCode
}

async function confirmDeletion(page: Page) {
  await press(page, deletion.submit)
  await confirm(page, deletion.confirm)
}

test('the profile is edited, a company left and a group swapped, and nothing typed is lost on the way', async ({ page, officer }) => {
  const groups = [...'桜松竹梅'].map(name => joinCodeOf(officer, 'group', `${name}の会`))
  const [spare = '', ...groupCodes] = await Promise.all(groups)
  const resident = await register(page, { companyCode: await joinCodeOf(officer, 'company', '港製作所'), groupCodes })
  const groupBox = page.getByLabel(fields.groupCode.replace('{{number}}', '1'))
  await openTab(page, 'more')
  await press(page, profile.title)
  await page.getByLabel(fields.nickname).fill('𠮷田')
  await page.getByLabel(fields.birthYear).fill('昭和30')
  await expect(groupBox).toBeHidden()
  await page.getByRole('checkbox', { name: '港製作所' }).click()
  await page.getByRole('checkbox', { name: '松の会' }).click()
  await groupBox.fill('ZZZZ-ZZZZ')
  await press(page, common.ja.save)
  await expect(groupBox).toHaveAttribute('aria-invalid', 'true')

  await groupBox.fill(spare.toLowerCase())
  await press(page, common.ja.back)
  await press(page, common.ja.discard.keep)
  const reconnect = await cutNetwork(page)
  await press(page, common.ja.save)
  await expect(page.getByRole('alert').getByText(CONNECTION_NEEDED)).toBeVisible()
  await reconnect()
  await press(page, common.ja.save)
  await expect(page.getByText(profile.saved)).toBeVisible()

  const saved = await resident.ok('GET', '/me')
  expect(saved).toMatchObject({ nickname: '𠮷田', birthYear: 1955, company: null })
  expect(new Set(saved.groups.map((group: { name: string }) => group.name))).toEqual(new Set(['桜の会', '竹の会', '梅の会']))
  await press(page, common.ja.back)
  await expect(page.getByRole('button', { name: profile.title })).toContainText('𠮷田')
})

test('another company\'s code replaces the company only after a yes', async ({ page, officer }) => {
  const resident = await register(page, { companyCode: await joinCodeOf(officer, 'company', '港製作所') })
  const company = async () => (await resident.ok('GET', '/me')).company.name
  await openTab(page, 'more')
  await press(page, profile.title)
  await page.getByLabel(fields.companyCode).fill(await joinCodeOf(officer, 'company', '山商店'))
  await press(page, common.ja.save)
  await expect(page.getByRole('alertdialog')).toContainText('港製作所')
  await confirm(page, common.ja.cancel)
  await press(page, common.ja.save)
  expect(await company()).toBe('港製作所')
  await confirm(page, profile.replaceCompany.confirm)
  await expect(page.getByText(profile.saved)).toBeVisible()
  expect(await company()).toBe('山商店')
})

test('deletion names all that is at stake, needs a yes and a connection, and outlasts a lost reply', async ({ page, city, officer }) => {
  const resident = await register(page)
  await openPoints(page, '0')
  await attendEvent(resident, officer, { atMs: city.now, points: 505 })
  const { linkCode } = await resident.ok('POST', '/redemptions', { requestId: randomUUID(), points: 300 })
  await openTab(page, 'more')
  await press(page, deletion.title)
  await expect(page.getByRole('main').getByText(groupCode(linkCode))).toBeVisible()
  await expectSoundLayout(page, 'deletion-with-codes')
  await press(page, deletion.submit)
  await expect(page.getByRole('alertdialog')).toContainText(/205ポイント.*1件の300ポイント.*505ポイント/)
  await press(page, common.ja.cancel)
  const reconnect = await cutNetwork(page)
  await confirmDeletion(page)
  await expect(page.getByRole('alert').getByText(CONNECTION_NEEDED)).toBeVisible()
  expect((await resident.call('GET', '/me')).status).toBe(200)

  await reconnect()
  await loseNextReply(page, 'DELETE', '/me')
  await confirmDeletion(page)
  await expect(page.getByText(farewell.ja.account_deleted.title)).toBeVisible()
  expect((await resident.call('GET', '/me')).body.error.code).toBe('account_deleted')
})

test('a deletion during which the signal goes still wipes the phone, unsent entries included', async ({ page }) => {
  await register(page)
  await page.route('**/api/v1/sync', route => route.abort())
  await logReading(page, 'weight', { weight: '65' })
  await openTab(page, 'more')
  await press(page, deletion.title)
  const { reconnect } = await loseSignalDuring(page, 'DELETE', '/me')
  await confirmDeletion(page)
  await expect(page.getByRole('alert').getByText(CONNECTION_NEEDED)).toBeVisible()

  await reconnect()
  await page.unroute('**/api/v1/sync')
  await page.reload()
  await expect(page.getByText(farewell.ja.account_deleted.title)).toBeVisible()
  await expect(page.getByText('65.0')).toHaveCount(0)
})

test('More leads to every setting, and grants a permission that was skipped', async ({ page, context }) => {
  await register(page)
  await openTab(page, 'more')
  await expect(page.getByText(/^バージョン \d+\.\d+\.\d+$/)).toBeVisible()
  for (const name of [reminders.ja.title, steps.ja.source.title, terms.ja.title]) {
    await press(page, name)
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible()
    await press(page, common.ja.back)
  }

  await press(page, more.ja.permissions.title)
  await expect(page.getByText(permissions.ja.location.off)).toBeVisible()
  await context.grantPermissions(['geolocation', 'clipboard-read', 'clipboard-write'])
  await context.setGeolocation({ latitude: 35, longitude: 139 })
  await press(page, permissions.ja.location.allow)
  await expect(page.getByText(permissions.ja.location.off)).toBeHidden()

  await press(page, common.ja.back)
  await press(page, recommend.title)
  await expect(page.getByText(recommend.copied)).toBeVisible()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('市の公式アプリ「健康ポイント」')
})

for (const language of ['ja', 'en'] as const) {
  test.describe(language, () => {
    test.use({ locale: LOCALES[language] })

    test('More and its screens are accessible and fit a small screen', async ({ page, officer }) => {
      const texts = more[language]
      const companyCode = await joinCodeOf(officer, 'company', '株式会社みなと製作所 第二工場')
      const group = await joinCodeOf(officer, 'group', '朝の散歩会')
      await register(page, { nickname: 'W'.repeat(20), companyCode, groupCodes: [group] })
      await openTab(page, 'more')
      await expectSoundLayout(page, 'more')
      for (const screen of ['profile', 'permissions', 'deletion'] as const) {
        await press(page, texts[screen].title)
        await expect(page.getByRole('heading', { name: texts[screen].title })).toBeVisible()
        await expectSoundLayout(page, screen)
        await press(page, common[language].back)
      }
      await press(page, texts.deletion.title)
      await press(page, texts.deletion.submit)
      await expectSoundLayout(page, 'deletion-confirm')
    })
  })
}
