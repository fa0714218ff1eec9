import { Buffer } from 'node:buffer'
import { sql } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { logAct } from '../src/features/officer-log/log'
import { removeOfficer } from '../src/features/officers/roster'
import { claim, linkCodeFor, phoneWith } from './support/link-codes'
import { signedInOfficer } from './support/officer'
import { outcomeOf } from './support/programmes'
import { serviceForFile } from './support/service-for-file'

const city = serviceForFile()

async function redeemer(nickname = 'うめ') {
  const phone = await phoneWith(city, 1250, { nickname })
  const { memberNumber } = await phone.ok('GET', '/me')
  return { phone, memberNumber, linkCode: await linkCodeFor(phone, 1000) }
}

const codesIn = (list: { redemptions: { linkCode: string }[] }) => list.redemptions.map(row => row.linkCode)

async function lister() {
  const officer = await signedInOfficer(city)
  return async (query: string) => {
    const { body } = await officer.call('GET', `/admin/redemptions?${query}`)
    return body.error?.code ?? codesIn(body)
  }
}

describe('the list of redemptions', () => {
  it('filters by JST day of issue, status and code', async () => {
    city.goTo(1, '23:59')
    const [firstDay, late] = [city.day(), await redeemer()]
    city.goTo(1, '00:00')
    const early = await redeemer()
    await claim(city, early.linkCode)
    const listed = await lister()

    expect(await listed(`from=${firstDay}`)).toEqual([early.linkCode, late.linkCode])
    expect(await listed(`from=${firstDay}&to=${firstDay}`)).toEqual([late.linkCode])
    expect(await listed(`from=${city.day()}`)).toEqual([early.linkCode])
    expect(await listed(`from=${firstDay}&status=issued`)).toEqual([late.linkCode])
    expect(await listed(`linkCode=${early.linkCode.toLowerCase()}`)).toEqual([early.linkCode])
    expect(await listed(`from=${city.day()}&to=${firstDay}`)).toBe('backwards_period')
  })

  it('filters by JST day of the claim, however long before it the code was issued', async () => {
    city.goTo(1, '00:01')
    const old = await redeemer()
    city.goTo(6, '23:59')
    const fresh = await redeemer()
    await redeemer()
    await claim(city, fresh.linkCode)
    city.goTo(1, '00:00')
    await claim(city, old.linkCode)
    const [listed, today, yesterday] = [await lister(), city.day(), city.day(-1)]

    expect(await listed(`claimedFrom=${today}`)).toEqual([old.linkCode])
    expect(await listed(`claimedFrom=${yesterday}&claimedTo=${yesterday}`)).toEqual([fresh.linkCode])
    expect(await listed(`claimedFrom=${yesterday}&claimedTo=${today}`)).toEqual([fresh.linkCode, old.linkCode])
    expect(await listed(`claimedFrom=${today}&claimedTo=${yesterday}`)).toBe('backwards_period')
  })
})

describe('an officer\'s claim', () => {
  it('succeeds again for its own officer only, is logged once, and keeps the name after they leave', async () => {
    const { phone, linkCode, memberNumber } = await redeemer()
    const officers = [await signedInOfficer(city), await signedInOfficer(city)]
    const tries = [...officers, ...officers].map(each => each.call('POST', `/admin/redemptions/${linkCode}/claim`))
    const outcomes = (await Promise.all(tries)).map(outcomeOf)
    expect(outcomes.slice(0, 2).sort()).toEqual([204, 'link_code_claimed'])
    expect(outcomes.slice(2)).toEqual(outcomes.slice(0, 2))
    expect(outcomeOf(await claim(city, linkCode))).toBe('link_code_claimed')

    const [winner, other] = outcomes[0] === 204 ? officers : officers.toReversed()
    await removeOfficer(city.db, winner.name)
    const now = new Date(city.nowMs).toISOString()
    const { redemptions } = await other.ok('GET', `/admin/redemptions?linkCode=${linkCode}`)
    expect(redemptions).toMatchObject([{ status: 'claimed', claimedByOfficer: winner.name, claimedAt: now }])
    const { acts } = await other.ok('GET', '/admin/log?kind=code-claimed')
    expect(acts).toMatchObject([{ officer: winner.name, actedAt: now, title: linkCode, memberNumber, before: 1000 }])
    city.goTo(8)
    expect(await phone.balance()).toBe(250)
  })

  it('counts as a retry for ten minutes, and then tells its officer to check before paying', async () => {
    const [{ linkCode }, officer] = [await redeemer(), await signedInOfficer(city)]
    const markAt = (time: string) => {
      city.goTo(0, time)
      return officer.call('POST', `/admin/redemptions/${linkCode}/claim`)
    }
    expect([(await markAt('11:00')).status, (await markAt('11:09')).status]).toEqual([204, 204])
    const refusal = { code: 'link_code_claimed', message: expect.stringContaining('あなたが以前に') }
    expect((await markAt('11:10')).body.error).toMatchObject(refusal)
  })

  it('is refused for a code that the operator has claimed', async () => {
    const [{ linkCode }, officer] = [await redeemer(), await signedInOfficer(city)]
    await claim(city, linkCode)
    expect(outcomeOf(await officer.call('POST', `/admin/redemptions/${linkCode}/claim`))).toBe('link_code_claimed')
  })
})

describe('the officers\' log', () => {
  it('keeps a nickname as text, and forgets it when its resident is purged', async () => {
    const [leaver, stayer] = [await redeemer(), await redeemer()]
    const actor = { officer: 'sato', nowMs: city.nowMs }
    for (const { memberNumber } of [leaver, stayer])
      await logAct(city.db, actor, { kind: 'nickname-reset', memberNumber, before: '123', after: 'true' })
    await leaver.phone.ok('DELETE', '/me')
    city.goTo(2)
    await city.runDueJobs()
    const officer = await signedInOfficer(city)
    expect((await officer.ok('GET', '/admin/log?kind=nickname-reset')).acts).toMatchObject([
      { memberNumber: stayer.memberNumber, before: '123', after: 'true' },
      { memberNumber: leaver.memberNumber, before: null, after: null },
    ])
  })

  it('pages back to its first entry', async () => {
    const actor = { officer: 'sato', nowMs: city.nowMs }
    for (let points = 1; points <= 51; points++)
      await logAct(city.db, actor, { kind: 'event-repriced', title: '健康まつり', before: points - 1, after: points })
    const officer = await signedInOfficer(city)
    const first = await officer.ok('GET', '/admin/log?kind=event-repriced')
    const second = await officer.ok('GET', `/admin/log?kind=event-repriced&cursor=${first.next}`)
    expect([first.acts.length, first.acts[0].after]).toEqual([50, 51])
    expect(second).toMatchObject({ acts: [{ before: 0, after: 1 }], next: null })
  })
})

describe('exports', () => {
  it('are written for Japanese Excel, are logged, and move no points', async () => {
    city.goTo(1, '09:05')
    const { phone, linkCode, memberNumber } = await redeemer('=1+1,"𠮷"')
    await claim(city, linkCode, '000123')
    const officer = await signedInOfficer(city)
    const csv = await officer.call('GET', `/admin/exports/redemptions.csv?claimedFrom=${city.day()}`)
    const at = (offset: number) => `${city.day(offset).replaceAll('-', '/')} 09:05:00`

    expect(Buffer.from(csv.bytes).toString()).toBe(
      '\uFEFF連携コード,ポイント,状態,発行日時,有効期限,受け取り日時,処理した職員,利用者ID,ニックネーム,会員番号,事業者の受付ID\r\n'
      + `${linkCode},1000,受け取り済み,${at(0)},${at(7)},${at(0)},,${phone.id},"'=1+1,""𠮷""",${memberNumber},'000123\r\n`,
    )
    const balances = await officer.call('GET', '/admin/exports/balances.csv', undefined, { 'accept-language': 'en' })
    expect(balances.body).toContain('Resident ID,Nickname,Balance\r\n')
    expect(balances.body).toContain(`${phone.id},"'=1+1,""𠮷""",250\r\n`)
    expect((await officer.ok('GET', '/admin/exports')).exports).toMatchObject([
      { officer: officer.name, exportedAt: new Date(city.nowMs).toISOString(), subject: { kind: 'balances' } },
      { officer: officer.name, subject: { kind: 'redemptions', filter: { claimedFrom: city.day() } } },
    ])
    expect(await phone.balance()).toBe(250)
  })

  it('name nobody who has deleted their account, but keep their open code', async () => {
    const { phone, linkCode, memberNumber } = await redeemer('やめた人')
    await phone.ok('DELETE', '/me')
    const officer = await signedInOfficer(city)
    const paths = ['redemptions', 'exports/redemptions.csv', 'exports/balances.csv']
    const replies = JSON.stringify(await Promise.all(paths.map(path => officer.ok('GET', `/admin/${path}`))))
    expect(replies).toContain(linkCode)
    expect(replies).not.toMatch(new RegExp(`やめた人|${phone.id}|\\b${memberNumber}\\b`))
  })

  it('hold each row once across batches and pages, even when all were made at one instant', async () => {
    city.goTo(1)
    const now = new Date(city.nowMs).toISOString()
    await city.context.patientDb.execute(sql`
      with crowd as (
        insert into residents (nickname, birth_year, registered_on, created_at)
        select 'crowd', 1960, ${city.day()}, ${now} from generate_series(1, 2000) returning id)
      insert into redemptions (resident_id, points, link_code, created_at, expires_at)
      select id, 100, id, ${now}, ${now} from crowd`)
    const officer = await signedInOfficer(city)
    for (const file of ['balances', 'redemptions']) {
      const csv: string = await officer.ok('GET', `/admin/exports/${file}.csv`)
      const lines = csv.split('\r\n').filter(line => line.includes('crowd'))
      expect([lines.length, new Set(lines).size]).toEqual([2000, 2000])
    }
    const first = await officer.ok('GET', '/admin/redemptions')
    const second = await officer.ok('GET', `/admin/redemptions?cursor=${first.next}`)
    expect(new Set([...codesIn(first), ...codesIn(second)]).size).toBe(100)
  })
})
