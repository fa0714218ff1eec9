import { Buffer } from 'node:buffer'
import { randomUUID } from 'node:crypto'
import { sql } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { removeOfficer } from '../src/features/officers/roster'
import { signedInOfficer } from './support/officer'
import { registeredPhone } from './support/phone'
import { serviceForFile } from './support/service-for-file'
import { OPERATOR_KEY } from './support/test-service'

const city = serviceForFile()

async function redeemer(nickname = 'うめ') {
  const phone = await registeredPhone(city, { nickname })
  await phone.grant(1250)
  const { linkCode } = await phone.ok('POST', '/redemptions', { requestId: randomUUID(), points: 1000 })
  return { phone, linkCode }
}

const codesIn = (list: { redemptions: { linkCode: string }[] }) => list.redemptions.map(row => row.linkCode)

describe('the list of redemptions', () => {
  it('filters by JST day of issue, status and code', async () => {
    city.goTo(1, '23:59')
    const [firstDay, late] = [city.day(), await redeemer()]
    city.goTo(1, '00:00')
    const early = await redeemer()
    await city.call('POST', '/operator/claims', { token: OPERATOR_KEY, body: { requestId: 'claim-1', linkCode: early.linkCode } })
    const officer = await signedInOfficer(city)
    const listed = async (query: string) => codesIn(await officer.ok('GET', `/admin/redemptions?${query}`))

    expect(await listed(`from=${firstDay}`)).toEqual([early.linkCode, late.linkCode])
    expect(await listed(`from=${firstDay}&to=${firstDay}`)).toEqual([late.linkCode])
    expect(await listed(`from=${city.day()}`)).toEqual([early.linkCode])
    expect(await listed(`from=${firstDay}&status=issued`)).toEqual([late.linkCode])
    expect(await listed(`linkCode=${early.linkCode.toLowerCase()}`)).toEqual([early.linkCode])
    expect((await officer.call('GET', `/admin/redemptions?from=${city.day()}&to=${firstDay}`)).body.error.code).toBe('backwards_period')
  })

  it('records who marked a code as claimed, once, and keeps the name after they leave', async () => {
    const { phone, linkCode } = await redeemer()
    const [first, second] = [await signedInOfficer(city), await signedInOfficer(city)]
    await first.ok('POST', `/admin/redemptions/${linkCode}/claim`)
    expect((await second.call('POST', `/admin/redemptions/${linkCode}/claim`)).body.error.code).toBe('link_code_claimed')
    await removeOfficer(city.db, first.name)
    const { redemptions } = await second.ok('GET', `/admin/redemptions?linkCode=${linkCode}`)
    expect(redemptions).toMatchObject([{ status: 'claimed', claimedByOfficer: first.name, claimedAt: new Date(city.nowMs).toISOString() }])
    city.goTo(8)
    expect(await phone.balance()).toBe(250)
  })
})

describe('exports', () => {
  it('are written for Japanese Excel, are logged, and move no points', async () => {
    city.goTo(1, '09:05')
    const { phone, linkCode } = await redeemer('=1+1,"𠮷"')
    const officer = await signedInOfficer(city)
    const csv = await officer.call('GET', `/admin/exports/redemptions.csv?from=${city.day()}`)
    const at = (offset: number) => `${city.day(offset).replaceAll('-', '/')} 09:05:00`

    expect(Buffer.from(csv.bytes).toString()).toBe(
      '\uFEFF連携コード,ポイント,状態,発行日時,有効期限,受け取り日時,処理した職員,利用者ID,ニックネーム\r\n'
      + `${linkCode},1000,未受け取り,${at(0)},${at(7)},,,${phone.id},"'=1+1,""𠮷"""\r\n`,
    )
    const balances = await officer.call('GET', '/admin/exports/balances.csv', undefined, { 'accept-language': 'en' })
    expect(balances.body).toContain('Resident ID,Nickname,Balance\r\n')
    expect(balances.body).toContain(`${phone.id},"'=1+1,""𠮷""",250\r\n`)
    expect((await officer.ok('GET', '/admin/exports')).exports.slice(0, 2)).toMatchObject([
      { officer: officer.name, exportedAt: new Date(city.nowMs).toISOString(), subject: { kind: 'balances' } },
      { officer: officer.name, subject: { kind: 'redemptions', filter: { from: city.day() } } },
    ])
    expect(await phone.balance()).toBe(250)
  })

  it('name nobody who has deleted their account, but keep their open code', async () => {
    const { phone, linkCode } = await redeemer('やめた人')
    await phone.ok('DELETE', '/me')
    const officer = await signedInOfficer(city)
    const replies = await Promise.all(['redemptions', 'exports/redemptions.csv', 'exports/balances.csv'].map(path => officer.ok('GET', `/admin/${path}`)))
    expect(JSON.stringify(replies)).toContain(linkCode)
    expect(JSON.stringify(replies)).not.toMatch(new RegExp(`やめた人|${phone.id}`))
  })

  it('hold each row once across batches and pages, even when all were made at one instant', async () => {
    city.goTo(1)
    const now = new Date(city.nowMs).toISOString()
    await city.db.execute(sql`
      with crowd as (
        insert into residents (nickname, birth_year, registered_on, created_at)
        select 'crowd', 1960, ${city.day()}, ${now} from generate_series(1, 2000) returning id)
      insert into redemptions (resident_id, points, link_code, created_at, expires_at) select id, 100, id, ${now}, ${now} from crowd`)
    const officer = await signedInOfficer(city)
    for (const file of ['balances', 'redemptions']) {
      const lines = (await officer.ok('GET', `/admin/exports/${file}.csv`)).split('\r\n').filter((line: string) => line.includes('crowd'))
      expect([lines.length, new Set(lines).size]).toEqual([2000, 2000])
    }
    const first = await officer.ok('GET', '/admin/redemptions')
    const second = await officer.ok('GET', `/admin/redemptions?cursor=${first.next}`)
    expect(new Set([...codesIn(first), ...codesIn(second)]).size).toBe(100)
  })
})
