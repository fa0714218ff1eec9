import type { RankingReply } from '@health-points/rules/api/rankings'
import type { TestPhone } from './support/phone'
import { rankingReplySchema } from '@health-points/rules/api/rankings'
import { HOUR_MS, instantAt } from '@health-points/rules/days'
import { sql } from 'drizzle-orm'
import { beforeEach, describe, expect, it } from 'vitest'
import { rebuildRankings } from '../src/features/rankings/rebuild'
import { rankingPages, rankingSnapshots, rankingTotals } from '../src/features/rankings/tables'
import { residents } from '../src/features/residents/tables'
import { createTeam } from '../src/features/teams/teams'
import { registeredPhone } from './support/phone'
import { serviceForFile } from './support/service-for-file'

const city = serviceForFile()

beforeEach(async () => {
  await city.db.delete(residents)
  city.nowMs = instantAt('2028-01-03', '10:00')
})

async function walker(nickname: string, steps: number, fields = {}) {
  const phone = await registeredPhone(city, { nickname, ...fields })
  await phone.walk(0, steps)
  return phone
}

async function ranking(phone: TestPhone, query = '') {
  return rankingReplySchema.parse(await phone.ok('GET', `/rankings?${query}`))
}

function teams(kind: 'company' | 'group', ...names: string[]) {
  return Promise.all(names.map(name => createTeam(city.db, { kind, name })))
}

const namesIn = ({ rows }: RankingReply) => rows.map(row => row.nickname)
const rebuild = () => rebuildRankings(city.context)

describe('rankings', () => {
  it('are empty until first built, then follow the hour', async () => {
    const phone = await walker('a "\\ 𠮷', 5000)
    const unbuilt = { rankedAt: null, month: '2028-01-01', rows: [], me: null, nextPage: null }
    expect(await ranking(phone)).toMatchObject(unbuilt)
    await city.runDueJobs()
    await phone.walk(0, 6000)
    city.nowMs += HOUR_MS - 1
    await city.runDueJobs()
    expect((await ranking(phone)).rows).toEqual([{ rank: 1, nickname: 'a "\\ 𠮷', steps: 5000 }])
    city.nowMs += 1
    await city.runDueJobs()
    const rankedAt = new Date(city.nowMs).toISOString()
    expect(await ranking(phone)).toMatchObject({ rankedAt, me: { steps: 6000 }, myIndex: 0 })
  })

  it('rank ties 1, 2, 2, 4 across pages, and give each caller that same rank from any page', async () => {
    const totals = [9000, 8000, 8000, 7000, ...Array.from<number>({ length: 110 }).fill(6000), 5000]
    const phones = await Promise.all(totals.map((steps, index) => walker(`w${index}`, steps)))
    await rebuild()
    const expected = totals.map(steps => ({ steps, rank: totals.indexOf(steps) + 1 }))

    const pages = await Promise.all([0, 1, 2, 3].map(page => ranking(phones.at(-1)!, `page=${page}`)))
    expect(pages.flatMap(page => page.rows)).toMatchObject(expected)
    expect(new Set(pages.flatMap(namesIn)).size).toBe(totals.length)
    const outlines = pages.map(({ nextPage, myIndex, size }) => [nextPage, myIndex, size])
    expect(outlines).toEqual([[1, null, 115], [2, null, 115], [null, 14, 115], [null, null, 115]])
    const own = await Promise.all(phones.map(async phone => (await ranking(phone, 'page=1')).me))
    expect(own).toEqual(expected.map((row, index) => ({ ...row, nickname: `w${index}` })))
  })

  it('keep company and group boards to their members', async () => {
    const [ours, theirs] = await teams('company', 'ours', 'theirs')
    const [dawn, dusk] = await teams('group', 'dawn', 'dusk')
    const me = await walker('me', 5000, { companyCode: ours!.joinCode, groupCodes: [dawn!.joinCode, dusk!.joinCode] })
    await walker('colleague', 6000, { companyCode: ours!.joinCode, groupCodes: [dusk!.joinCode] })
    await walker('rival', 7000, { companyCode: theirs!.joinCode, groupCodes: [dawn!.joinCode] })
    const loner = await walker('loner', 5000)
    await rebuild()

    expect(namesIn(await ranking(me, 'board=company'))).toEqual(['colleague', 'me'])
    expect(namesIn(await ranking(me, `board=group&groupId=${dawn!.id}`))).toEqual(['rival', 'me'])
    expect(await ranking(me, `board=group&groupId=${dusk!.id}`)).toMatchObject({ size: 2, me: { rank: 2 } })
    for (const query of ['board=company', 'board=group', `board=group&groupId=${dawn!.id}`])
      expect((await loner.call('GET', `/rankings?${query}`)).status).toBe(403)

    // Joining shows the board at once, without borrowing the rank of a member who has the same total.
    await loner.ok('PATCH', '/me', { nickname: 'loner', birthYear: 1954, companyCode: ours!.joinCode })
    expect(await ranking(loner, 'board=company')).toMatchObject({ size: 2, me: null })
  })

  it('band ages by the year of the month ranked', async () => {
    const phones = await Promise.all([1958, 1959, 1949].map((birthYear, index) => {
      return walker(String(birthYear), 9000 - index, { birthYear })
    }))
    await city.db.execute(sql`
      insert into step_days (resident_id, date, steps, source, read_at, synced_at)
      select resident_id, '2027-12-31', steps, source, read_at, synced_at from step_days`)
    await rebuild()
    const [january, december] = [
      await ranking(phones[0]!, 'board=age'),
      await ranking(phones[0]!, 'board=age&month=last'),
    ]
    expect([january.ageBand, namesIn(january)]).toEqual([70, ['1958', '1949']])
    expect([december.month, december.ageBand, namesIn(december)]).toEqual(['2027-12-01', 60, ['1958', '1959']])
  })

  it('sum JST months of the totals that count, and compare the same closed days', async () => {
    const phone = await registeredPhone(city)
    for (const [date, steps] of [
      ['2028-01-31', 1],
      ['2028-02-01', 10],
      ['2028-02-02', 100],
      ['2028-02-03', 1000],
    ] as const) {
      city.nowMs = instantAt(date, '10:00')
      await phone.walk(0, steps)
    }
    for (const [date, steps] of [
      ['2028-02-29', 2],
      ['2028-03-01', 20],
      ['2028-03-02', 200],
      ['2028-03-03', 2000],
    ] as const) {
      city.nowMs = instantAt(date, '00:30')
      await phone.walk(0, steps)
    }
    // Too late to count.
    await phone.walk(-20, 90_000)
    await rebuild()

    // January's one step fell on a day that February does not have.
    expect(await ranking(phone, 'month=last')).toMatchObject({
      me: { steps: 1112 },
      comparison: {
        thisMonth: { from: '2028-02-01', to: '2028-02-29', steps: 1112 },
        lastMonth: { from: '2028-01-01', to: '2028-01-29', steps: 0 },
      },
    })
    expect(await ranking(phone)).toMatchObject({
      me: { steps: 2220 },
      comparison: {
        thisMonth: { from: '2028-03-01', to: '2028-03-02', steps: 220 },
        lastMonth: { from: '2028-02-01', to: '2028-02-02', steps: 110 },
      },
    })
    city.nowMs = instantAt('2028-04-01', '00:00')
    // The month turns at midnight, whether or not the rebuild has run.
    for (const prepare of [async () => {}, rebuild]) {
      await prepare()
      expect(await ranking(phone)).toMatchObject({ month: '2028-04-01', rows: [], me: null, comparison: null })
      expect(await ranking(phone, 'month=last')).toMatchObject({
        me: { steps: 2220 },
        comparison: { thisMonth: { to: '2028-03-29', steps: 2220 }, lastMonth: { to: '2028-02-29', steps: 1112 } },
      })
    }
  })

  it('drop a deleted resident at once, and close the gap at the next rebuild', async () => {
    const [leaver, me] = [await walker('leaver', 9000), await walker('me', 8000), await walker('third', 7000)]
    await rebuild()
    await leaver.ok('DELETE', '/me')
    const atOnce = await ranking(me)
    expect([namesIn(atOnce), atOnce.myIndex]).toEqual([['me', 'third'], 0])
    expect((await leaver.call('GET', '/rankings')).body.error.code).toBe('account_deleted')
    await rebuild()
    expect(await ranking(me)).toMatchObject({ size: 2, me: { rank: 1 } })
  })

  it('ignore an interrupted rebuild, and keep nothing but the newest', async () => {
    const phone = await walker('me', 8000)
    await rebuild()
    await city.db.insert(rankingSnapshots).values({
      rankedAt: new Date(city.nowMs),
      thisMonth: '2028-01-01',
      lastMonth: '2027-12-01',
    })
    expect((await ranking(phone)).me?.rank).toBe(1)
    await rebuild()
    const counts = [rankingSnapshots, rankingTotals, rankingPages].map(table => city.db.$count(table))
    expect(await Promise.all(counts)).toEqual([1, 1, 2])
  })
})
