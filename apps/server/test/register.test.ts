import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { beforeAll, describe, expect, it } from 'vitest'
import { companies, groups, residents } from '../src/features/residents/tables'
import { registeredPhone, TABLET, TestPhone } from './support/phone'
import { serviceForFile } from './support/service-for-file'

const city = serviceForFile()

beforeAll(async () => {
  await city.db.insert(companies).values({ name: '港製作所', joinCode: 'CMPY2345' })
  await city.db.insert(groups).values([{ name: 'A', joinCode: 'GRPA2345' }, { name: 'B', joinCode: 'GRPB2345' }])
})

describe('register', () => {
  it('joins the teams whose codes were typed, each once', async () => {
    const phone = await registeredPhone(city, {
      nickname: ' 𠮷田 ',
      sex: 'female',
      companyCode: 'ｃｍｐｙー2345',
      groupCodes: ['grpb 2345', 'GRPA-2345', 'GRPA2345'],
    })
    expect(await phone.ok('GET', '/me')).toMatchObject({
      id: phone.id,
      nickname: '𠮷田',
      sex: 'female',
      registeredOn: city.day(),
      heightCm: null,
      memberNumber: 100_001,
      phonePaidThrough: null,
      suspended: false,
      company: { name: '港製作所' },
      groups: [{ name: 'A' }, { name: 'B' }],
    })
  })

  it('records which terms were agreed to, where the app says', async () => {
    const phones = [await registeredPhone(city, { termsVersion: '2027-01-07' }), await registeredPhone(city)]
    const rows = await Promise.all(phones.map(({ id }) => city.db.select().from(residents).where(eq(residents.id, id))))
    expect(rows.flat().map(row => row.termsVersion)).toEqual(['2027-01-07', null])
  })

  it.each([
    [{ companyCode: 'GRPA2345' }, 'unknown_company_code', 'companyCode'],
    [{ groupCodes: ['GRPA2345', 'ZZZZ2345'] }, 'unknown_group_code', 'groupCodes.1'],
    [{ birthYear: 2029 }, 'birth_year_range', 'birthYear'],
    [{ termsAccepted: false }, 'terms_required', 'termsAccepted'],
    [{ nickname: 'a\0b' }, 'unusable_character', 'nickname'],
  ])('refuses %j at its field and saves nothing', async (fields, code, field) => {
    const before = await city.db.$count(residents)
    expect(await new TestPhone(city).register(fields)).toMatchObject({ status: 422, body: { error: { code, field } } })
    expect(await city.db.$count(residents)).toBe(before)
  })

  it('refuses a tablet before looking at anything else', async () => {
    const reply = await new TestPhone(city, TABLET).register({ nickname: '', companyCode: 'ZZZZ2345' })
    expect(reply).toMatchObject({ status: 403, body: { error: { code: 'unsupported_device' } } })
  })

  it('takes a browser in local only', async () => {
    const { status } = await new TestPhone(city, { os: 'web', type: 'desktop' }).register()
    expect(status).toBe(city.context.mode === 'local' ? 201 : 403)
  })

  it('gives retries the same token, until it has been used and to that phone only', async () => {
    const [phone, requestId] = [new TestPhone(city), randomUUID()]
    const replies = await Promise.all(Array.from({ length: 5 }, () => phone.register({ requestId })))
    expect(new Set(replies.map(reply => reply.body.token))).toEqual(new Set([phone.token]))
    expect((await new TestPhone(city).register({ requestId })).status).toBe(422)
    await phone.ok('GET', '/me')
    expect((await phone.register({ requestId })).body.error.code).toBe('request_used')

    const stored = JSON.stringify(await city.db.select().from(residents).where(eq(residents.id, phone.id)))
    expect(stored).not.toContain(phone.token)
    expect(stored).not.toContain(requestId)
    expect(stored).not.toContain(phone.device.id)
  })

  it('stops an address that keeps guessing join codes, for a while', async () => {
    const phone = new TestPhone(city)
    const replies = await Promise.all(Array.from({ length: 70 }, () => phone.register({ companyCode: 'ZZZZ2345' })))
    expect(replies.filter(reply => reply.status === 422)).toHaveLength(60)
    expect((await phone.register({ companyCode: 'CMPY2345' })).status).toBe(429)
    expect((await new TestPhone(city).register({ companyCode: 'CMPY2345' })).status).toBe(201)
    city.nowMs += 15 * 60_000
    expect((await phone.register({ companyCode: 'CMPY2345' })).status).toBe(201)
  })
})
