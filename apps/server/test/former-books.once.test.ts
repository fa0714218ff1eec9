import { sql } from 'drizzle-orm'
import { expect, it } from 'vitest'
import { upgradedServiceForFile } from './support/first-release'
import { claim } from './support/link-codes'
import { signedInOfficer } from './support/officer'
import { outcomeOf } from './support/programmes'

// The first release logged only exports, recorded no forfeits, and let one operator id claim several codes.

const [LIVE, DELETED] = [`md5('live')::uuid`, `md5('deleted')::uuid`]

const STORED = [
  `insert into residents (id, nickname, birth_year, registered_on, created_at, deleted_at, balance) values
    (${LIVE}, 'うめ', 1954, '2027-10-01', '2027-10-01', null, 700),
    (${DELETED}, 'たけ', 1954, '2027-10-01', '2027-10-01', '2028-01-10 09:00+09', 50)`,
  `insert into redemptions
    (resident_id, link_code, points, status, created_at, expires_at, claimed_at, claim_request_id) values
    (${LIVE}, 'AAAAAAAAAAAA', 100, 'claimed', '2027-10-05Z', '2027-10-12Z', '2027-10-06Z', 'order-1'),
    (${LIVE}, 'BBBBBBBBBBBB', 100, 'claimed', '2027-10-30Z', '2027-11-06Z', '2027-11-02Z', 'order-1'),
    (${LIVE}, 'CCCCCCCCCCCC', 200, 'expired', '2027-11-28Z', '2027-12-05Z', null, null),
    (null, 'DDDDDDDDDDDD', 300, 'expired', '2027-11-28Z', '2027-12-05Z', null, null),
    (${LIVE}, 'EEEEEEEEEEEE', 100, 'issued', '2028-01-09Z', '2028-01-16Z', null, null)`,
  `insert into ledger (resident_id, day, amount, reason, ref_id) values
    (${LIVE}, '2027-10-02', 1000, 'event', 'fair'),
    (${DELETED}, '2027-10-02', 50, 'checkup', '2027'),
    (null, '2027-10-02', 340, 'event', '')`,
  `insert into ledger (resident_id, day, amount, reason, ref_id)
    select resident_id, (created_at at time zone 'UTC')::date, -points, 'transfer', id::text from redemptions`,
  `insert into ledger (resident_id, day, amount, reason, ref_id)
    select resident_id, '2027-12-05', points, 'transfer', id::text from redemptions where link_code like 'C%'`,
  `insert into export_log (officer, exported_at, subject) values
    ('sato', '2027-12-01Z', '{"kind": "redemptions", "filter": {"status": "claimed", "from": "2027-11-01"}}'),
    ('ito', '2027-12-02Z', '{"kind": "survey-answers", "title": "調査"}')`,
]

const city = upgradedServiceForFile(async (db) => {
  for (const statement of STORED)
    await db.execute(sql.raw(statement))
})

it('balances every earlier month, with deleted and purged accounts and a code that outlived its own', async () => {
  await city.runDueJobs()
  const officer = await signedInOfficer(city)
  const months: string[] = (await officer.ok('GET', '/admin/figures')).months.toReversed()
  expect(await Promise.all(months.map(month => officer.ok('GET', `/admin/figures?month=${month}`)))).toMatchObject([
    { month: '2027-10', opening: 0, earned: 1390, claimed: 100, forfeited: 0, closing: 1290, openCodes: 100 },
    { month: '2027-11', opening: 1290, earned: 0, claimed: 100, forfeited: 40, closing: 1150, openCodes: 500 },
    { month: '2027-12', opening: 1150, earned: 0, claimed: 0, forfeited: 300, closing: 850, returned: 200 },
    { month: '2028-01', opening: 850, earned: 0, claimed: 0, forfeited: 50, closing: 800, openCodes: 100 },
  ])
})

it('still answers each claim made under a reused id, and lets the id claim nothing more', async () => {
  const replies = await Promise.all([...'ABE'].map(letter => claim(city, letter.repeat(12), 'order-1')))
  expect(replies.map(outcomeOf)).toEqual([200, 200, 'request_used'])
})

it('keeps the export log, and adds to it', async () => {
  const officer = await signedInOfficer(city)
  await officer.ok('GET', '/admin/exports/balances.csv')
  expect((await officer.ok('GET', '/admin/exports')).exports).toMatchObject([
    { id: 3, officer: officer.name, subject: { kind: 'balances' } },
    { id: 2, officer: 'ito', exportedAt: '2027-12-02T00:00:00.000Z', subject: { title: '調査' } },
    { id: 1, officer: 'sato', subject: { filter: { status: 'claimed', from: '2027-11-01' } } },
  ])
})
