import type { MonthlyFigures } from '@health-points/rules/api/figures'
import type { TestPhone } from './support/phone'
import { randomUUID } from 'node:crypto'
import { dayOf, instantAt } from '@health-points/rules/days'
import { eq, sql } from 'drizzle-orm'
import { beforeAll, describe, expect, it } from 'vitest'
import { residents } from '../src/features/residents/tables'
import { seededDice } from '../src/features/sample-city/dice'
import { weighing } from './support/entries'
import { claim, linkCodeFor, phoneWith, redeem } from './support/link-codes'
import { signedInOfficer } from './support/officer'
import { registeredPhone } from './support/phone'
import { outcomeOf } from './support/programmes'
import { serviceForFile } from './support/service-for-file'

const city = serviceForFile()
let officer: Awaited<ReturnType<typeof signedInOfficer>>

beforeAll(async () => {
  officer = await signedInOfficer(city)
  // These tests cross many months, and checking a password is slow on purpose.
  await city.db.execute(sql`update officer_sign_ins set expires_at = '2100-01-01'`)
})

async function liveUntil(day: string, time = '10:00') {
  city.nowMs = instantAt(day, time)
  await city.runDueJobs()
}

const recount = () => officer.ok('POST', '/admin/figures/recount')
const figuresOf = (month: string): Promise<MonthlyFigures> => officer.ok('GET', `/admin/figures?month=${month}`)
const change = (phone: TestPhone, standing: object) => officer.ok('PATCH', `/admin/residents/${phone.id}`, standing)

function adjust(phone: TestPhone, points: number) {
  const body = { requestId: randomUUID(), points, reason: '窓口での訂正' }
  return officer.call('POST', `/admin/residents/${phone.id}/adjustments`, body)
}

describe('a month with every kind of movement', () => {
  const january = {
    opening: 0,
    earned: 1976,
    earnedBy: { steps: 6, event: 2000, adjustment: -30, vital: 0 },
    issued: 1100,
    claimed: 100,
    returned: 0,
    forfeited: 300,
    balances: 576,
    openCodes: 1000,
    closing: 1576,
  }
  let stayer: TestPhone

  beforeAll(async () => {
    await liveUntil('2028-01-30')
    stayer = await phoneWith(city, 1000)
    const leaver = await phoneWith(city, 1000)
    await stayer.walk(-1, 12_000)
    await adjust(stayer, -30)
    await liveUntil('2028-01-31', '23:59')
    await stayer.walk(0, 4000)
    await claim(city, await linkCodeFor(stayer, 100))
    await linkCodeFor(stayer, 300)
    const [outliving] = [await linkCodeFor(leaver, 200), await linkCodeFor(leaver, 500)]
    await leaver.ok('DELETE', '/me')
    await liveUntil('2028-02-01', '00:00')
    await claim(city, outliving)
  })

  it('is counted at the midnight that ends it, with its last day\'s steps', async () => {
    expect(await figuresOf('2028-01')).toMatchObject({ ...january, final: false, months: ['2028-02', '2028-01'] })
    expect(await officer.ok('GET', '/admin/figures')).toMatchObject({ month: '2028-02', opening: 1576, claimed: 0 })
    await Promise.all([recount(), recount(), city.runDueJobs()])
    expect(await figuresOf('2028-02')).toMatchObject({ claimed: 200, closing: 1376 })
    expect(outcomeOf(await officer.call('GET', '/admin/figures?month=2028-03'))).toBe('not_counted')
    expect((await officer.call('GET', '/admin/figures?month=2028-13')).status).toBe(422)
  })

  it('is the same after a purge, when one code has returned and another has outlived its account', async () => {
    await liveUntil('2028-02-03')
    await liveUntil('2028-02-07', '23:59')
    expect(await figuresOf('2028-01')).toMatchObject(january)
    expect(await figuresOf('2028-02'))
      .toMatchObject({ opening: 1576, claimed: 200, returned: 300, forfeited: 500, openCodes: 0, closing: 876 })
  })

  it('takes late steps and the latest possible reading, and only then becomes final', async () => {
    await stayer.walk(-7, 8100)
    const keptOffline = weighing(stayer, -7)
    await liveUntil('2028-03-08', '23:58')
    await stayer.sync({ vitals: [keptOffline] })
    expect((await figuresOf('2028-01')).final).toBe(false)
    await liveUntil('2028-03-10')
    expect(await figuresOf('2028-01')).toMatchObject({ earnedBy: { steps: 8, vital: 1 }, closing: 1579, final: true })
    await liveUntil('2028-03-11')
    expect(await figuresOf('2028-03')).toMatchObject({ opening: 879, closing: await stayer.balance() })
  })

  it('is exported with no names, and the export is logged', async () => {
    const english = { 'accept-language': 'en' }
    const { body } = await officer.call('GET', '/admin/exports/figures.csv?month=2028-01', undefined, english)
    const lines: string[] = body.split('\r\n')
    expect(lines[1]).toBe('2028,1,Opening,,,,0,Final,2028/03/10 10:00:00')
    expect(lines.map(line => line.split(',').slice(2, 7).join())).toEqual(expect.arrayContaining([
      'Earned,,,,1979',
      'Earned,Adjustments,,,-30',
      'Claimed,,,,100',
      'Forfeited,,,,300',
      'Closing,,,,1579',
      'Difference,,,,0',
      'Participants,,Ages 70–79,Not given,1',
      'Average steps a day,,Ages 70–79,Not given,',
    ]))
    expect(body).not.toContain('うめ')
    expect((await officer.ok('GET', '/admin/log')).acts[0].exported).toEqual({ kind: 'figures', month: '2028-01' })
  })

  it('stops adding up, and says so, while a balance differs from its ledger', async () => {
    async function addToBalance(points: number) {
      await city.db.update(residents).set({ balance: sql`balance + ${points}` }).where(eq(residents.id, stayer.id))
      await recount()
      return figuresOf('2028-03')
    }
    expect(city.logged.join()).not.toContain('do not balance')
    expect(await addToBalance(100)).toMatchObject({ opening: 879, earned: 0, closing: 979 })
    expect(city.logged.at(-1)).toContain('monthly figures do not balance')
    expect(await addToBalance(-100)).toMatchObject({ opening: 879, closing: 879 })
  })
})

it.each([
  { left: 'a day to close', month: '2028-05', act: (phone: TestPhone) => phone.walk(0, 4000), earned: 101 },
  { left: 'a code to expire', month: '2028-09', act: (phone: TestPhone) => redeem(phone, 100), earned: 100 },
])('keeps a month open after a long outage while it has $left', async ({ month, act, earned }) => {
  await liveUntil(`${month}-10`)
  await act(await phoneWith(city, 100))
  city.goTo(90)
  await recount()
  const { opening, final } = await figuresOf(month)
  expect(final).toBe(false)
  await city.runDueJobs()
  expect(await figuresOf(month)).toMatchObject({ final: true, earned, openCodes: 0, closing: opening + earned })
})

it('gives participants by age band and sex, and an average only of five walkers or more', async () => {
  await liveUntil('2029-01-20')
  const register = (birthYear: number, sex: string) => registeredPhone(city, { birthYear, sex })
  const women = await Promise.all([1980, 1982, 1985, 1987, 1989, 1989].map(year => register(year, 'female')))
  const men = await Promise.all([1980, 1982, 1985, 1987, 1989].map(year => register(year, 'male')))
  await register(1990, 'female')
  for (const walker of [...women.slice(1), ...men.slice(1)])
    await walker.walk(-1, 6000)
  await women[1].walk(0, 12_000)
  await women[2].walk(-15, 100_000)
  await women[0].walk(-1, 200_000)
  await change(women[0], { suspended: true })
  await liveUntil('2029-02-01')
  await register(1980, 'other')
  await recount()
  expect((await figuresOf('2029-01')).cohorts.filter(cohort => cohort.ageBand < 70)).toEqual([
    { ageBand: 30, sex: 'female', participants: 1, walkers: 0, averageSteps: null },
    { ageBand: 40, sex: 'female', participants: 6, walkers: 5, averageSteps: 7000 },
    { ageBand: 40, sex: 'male', participants: 5, walkers: 4, averageSteps: null },
  ])
})

it('agrees with books kept from the replies alone, over months of random acts', async () => {
  await liveUntil('2029-03-10')
  const roll = seededDice(11)
  const kept: { day: string, figure: string, points: number }[] = []
  const note = (figure: string, points: number, day = city.day()) => kept.push({ day, figure, points })
  const phones = await Promise.all([1, 2, 3].map(() => registeredPhone(city)))
  const codes = new Set<{ owner: TestPhone, linkCode: string, points: number, expiresAt: string }>()

  function end(figure: string, wanted: (code: { owner: TestPhone, linkCode: string }) => boolean, day?: string) {
    for (const code of [...codes].filter(wanted)) {
      codes.delete(code)
      note(figure, code.points, day)
    }
  }
  const acts: Record<string, (phone: TestPhone) => Promise<unknown>> = {
    async revise(phone) {
      const [before, offset] = [await phone.balance(), -roll(1, 7)]
      note('earned', (await phone.walk(offset, roll(1, 14_000))).balance - before, city.day(offset))
    },
    async adjust(phone) {
      const amount = roll(-100, 700)
      if ((await adjust(phone, amount)).status < 300)
        note('earned', amount)
    },
    async redeem(owner) {
      const { body } = await redeem(owner, 100 * roll(1, 2))
      if (body.linkCode) {
        codes.add({ owner, ...body })
        note('issued', body.points)
      }
    },
    async claim() {
      const [code] = codes
      if (code && (await claim(city, code.linkCode)).status === 200)
        end('claimed', other => other === code)
    },
    async suspend(phone) {
      await change(phone, { suspended: true })
      await change(phone, { suspended: false })
      end('returned', code => code.owner === phone)
    },
    async leave(phone) {
      note('forfeited', await phone.balance())
      await phone.ok('DELETE', '/me')
      phones[phones.indexOf(phone)] = await registeredPhone(city)
    },
  }
  const choices = [...Object.keys(acts), 'revise', 'revise', 'adjust', 'adjust', 'redeem', 'redeem', 'redeem']

  while (city.day() < '2029-07-15') {
    for (let turn = 0; turn < 6; turn++)
      await acts[choices[roll(0, choices.length - 1)]](phones[roll(0, 2)])
    await liveUntil(city.day(roll(2, 8)), `${roll(10, 23)}:00`)
    for (const code of [...codes].filter(({ expiresAt }) => Date.parse(expiresAt) <= city.nowMs)) {
      const figure = phones.includes(code.owner) ? 'returned' : 'forfeited'
      end(figure, other => other === code, dayOf(Date.parse(code.expiresAt)))
    }
  }

  const FIGURES = ['earned', 'claimed', 'forfeited', 'issued', 'returned']
  expect(new Set(kept.filter(row => row.points).map(row => row.figure))).toEqual(new Set(FIGURES))
  let opening = (await figuresOf('2029-02')).closing
  for (const month of ['2029-03', '2029-04', '2029-05', '2029-06', '2029-07']) {
    const [earned, claimed, forfeited, issued, returned] = FIGURES
      .map(figure => kept.filter(row => row.day.startsWith(month) && row.figure === figure))
      .map(rows => rows.reduce((sum, row) => sum + row.points, 0))
    const closing = opening + earned - claimed - forfeited
    const books = { opening, earned, claimed, forfeited, issued, returned, closing }
    expect(await figuresOf(month)).toMatchObject({ ...books, final: month < '2029-06' })
    opening = closing
  }
})
