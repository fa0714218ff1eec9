import { stepPoints } from '@health-points/rules/steps'
import { sql } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { residents } from '../src/features/residents/tables'
import { ensureSampleCity } from '../src/features/sample-city'
import { registeredPhone, TestPhone } from './support/phone'
import { serviceForFile } from './support/service-for-file'

const city = serviceForFile()

async function start() {
  const printed = (await ensureSampleCity(city.context)).join('\n')
  await city.runDueJobs()
  return (label: string) => new RegExp(`${label} code: +(\\S+)`).exec(printed)![1]
}

describe('the sample city', () => {
  it('is made once, of residents marked as samples whose balances equal their ledgers', async () => {
    await start()
    const made = await city.db.select().from(residents)
    await start()
    expect(made.length).toBeGreaterThan(200)
    expect(made.every(resident => resident.sample)).toBe(true)
    expect(await city.db.$count(residents)).toBe(made.length)
    const unbalanced = sql`balance <> (select coalesce(sum(amount), 0) from ledger where resident_id = residents.id)`
    expect(await city.db.$count(residents, unbalanced)).toBe(0)
  })

  it('prints a transfer code for a year of records and 250 points, also on a later day', async () => {
    city.goTo(2)
    const phone = new TestPhone(city)
    await phone.signIn('/transfer-codes/claim', { code: (await start())('Transfer') })
    expect(await phone.balance()).toBe(250)

    const { days } = await phone.ok('GET', `/steps?from=${city.day(-367)}&to=${city.day(-3)}`)
    expect(days).toHaveLength(365)
    const earned = days.map((day: { steps: number }) => stepPoints(day.steps))
    expect(days.map((day: { points: number }) => day.points)).toEqual(earned)
    expect((await phone.ok('GET', `/vitals?from=${city.day(-300)}&to=${city.day(-300)}`)).vitals).toHaveLength(3)
    expect((await phone.ok('GET', '/rankings?board=company')).me.nickname).toBe('サンプルさん')
  })

  it('prints join codes that work', async () => {
    const code = await start()
    const phone = await registeredPhone(city, { companyCode: code('Company'), groupCodes: [code('Group')] })
    const { groups } = await phone.ok('GET', '/me')
    expect((await phone.ok('GET', `/rankings?board=group&groupId=${groups[0].id}&month=last`)).size).toBeGreaterThan(10)
  })
})
