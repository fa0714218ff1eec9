import type { TestPhone } from './support/phone'
import type { TestOfficer } from './support/programmes'
import { Buffer } from 'node:buffer'
import { instantAt } from '@health-points/rules/days'
import { MAX_PHOTO_BYTES } from '@health-points/rules/photos'
import sharp from 'sharp'
import { beforeEach, describe, expect, it } from 'vitest'
import { checkups } from '../src/features/checkups/tables'
import { photos } from '../src/features/photos/tables'
import { samplePhoto } from './support/courses'
import { registeredPhone } from './support/phone'
import { actsOf, checkupOn, freshJanuary, outcomeOf, purge } from './support/programmes'
import { serviceForFile } from './support/service-for-file'

const photo = await samplePhoto()
const city = serviceForFile()
let officer: TestOfficer
let phone: TestPhone
let year: number

beforeEach(async () => {
  ({ officer, phone, year } = await freshJanuary(city))
})

describe('checkups', () => {
  const submit = (date: string, fields?: object) => phone.ok('POST', '/checkups', checkupOn(date, fields))
  const decide = (id: string, decision: object = { status: 'approved' }) =>
    officer.call('POST', `/admin/checkups/${id}/decision`, decision)
  const paidFor = async (date: string) => (await decide((await submit(date)).id)).body.points
  const queued = async () => (await officer.ok('GET', '/admin/checkups')).checkups.map(({ id }: { id: string }) => id)

  it('pays 50 points once a fiscal year, by the checkup\'s date, and not for years before registration', async () => {
    expect(await paidFor(`${year - 1}-03-31`)).toBe(0)
    expect(await paidFor(`${year - 1}-04-01`)).toBe(50)
    city.nowMs = instantAt(`${year}-04-02`, '10:00')
    await officer.signIn()
    expect(await paidFor(`${year}-03-31`)).toBe(0)
    expect(await paidFor(`${year}-04-01`)).toBe(50)
    expect(await phone.balance()).toBe(100)
  })

  it('is decided once, and a rejection carries its reason to the resident', async () => {
    const { id, status } = await submit(city.day())
    expect([status, await queued()]).toEqual(['pending', expect.arrayContaining([id])])
    expect(outcomeOf(await decide(id, { status: 'rejected', reason: ' ' }))).toBe('required')
    expect((await decide(id, { status: 'rejected', reason: '写真が読めません' })).body.reviewedBy).toBe(officer.name)
    expect(outcomeOf(await decide(id))).toBe('already_decided')
    expect((await phone.ok('GET', '/checkups')).checkups).toMatchObject([{
      status: 'rejected',
      rejectionReason: '写真が読めません',
      points: 0,
    }])
    expect(await queued()).not.toContain(id)
    expect(await paidFor(city.day())).toBe(50)
  })

  it('keeps the height of the latest checkup that gives one and was not rejected', async () => {
    const height = async () => (await phone.ok('GET', '/me')).heightCm
    const latest = await submit(city.day(-5), { results: { heightCm: 161 } })
    const older = await submit(city.day(-50), { results: { heightCm: 162.5 } })
    await submit(city.day(-1))
    expect(await height()).toBe(161)
    await decide(latest.id, { status: 'rejected', reason: '日付' })
    expect(await height()).toBe(162.5)
    await decide(older.id, { status: 'rejected', reason: '日付' })
    expect(await height()).toBeNull()
  })

  it('stores a retried checkup and its photo once, and shows the photo only to its owner and officers', async () => {
    const before = await city.db.$count(photos)
    const body = checkupOn(city.day(), { photo })
    const first = await phone.ok('POST', '/checkups', body)
    expect(await phone.ok('POST', '/checkups', body)).toEqual(first)
    expect(await city.db.$count(photos)).toBe(before + 1)

    const own = await phone.call('GET', `/checkups/${first.id}/photo`)
    expect(own.headers).toMatchObject({ 'content-type': 'image/jpeg', 'cache-control': 'no-store' })
    expect(await sharp(own.bytes).metadata()).toMatchObject({ format: 'jpeg', width: 30 })
    expect((await officer.call('GET', `/admin/checkups/${first.id}/photo`)).bytes).toEqual(own.bytes)
    const neighbour = await registeredPhone(city)
    expect((await neighbour.call('GET', `/checkups/${first.id}/photo`)).status).toBe(404)
    expect((await neighbour.ok('GET', '/checkups')).checkups).toEqual([])
  })

  it('takes a photo of exactly 10 MB, and saves nothing of a refused checkup', async () => {
    const padded = (bytes: number) => Buffer.concat([Buffer.from(photo, 'base64')], bytes).toString('base64')
    const tried = (fields: object) => phone.call('POST', '/checkups', checkupOn(city.day(), fields)).then(outcomeOf)
    expect(await tried({ date: city.day(1) })).toBe('future_date')
    expect(await tried({ venue: '' })).toBe('required')
    expect(await tried({ results: { systolic: 80, diastolic: 90 } })).toBe('pressure_order')
    expect(await tried({ photo: 'bm90IGEgcGhvdG8=' })).toBe('photo_format')
    expect(await tried({ photo: padded(MAX_PHOTO_BYTES + 1) })).toBe('photo_too_large')
    expect(await tried({ photo: padded(MAX_PHOTO_BYTES * 1.1) })).toBe('too_large')
    expect((await phone.ok('GET', '/checkups')).checkups).toEqual([])
    expect(await tried({ photo: padded(MAX_PHOTO_BYTES) })).toBe(201)
  })

  it('lets 10 wait at a time', async () => {
    const [oldest] = await Promise.all(Array.from({ length: 10 }, () => submit(city.day())))
    expect(outcomeOf(await phone.call('POST', '/checkups', checkupOn(city.day())))).toBe('too_many_pending')
    await decide(oldest.id)
    expect(outcomeOf(await phone.call('POST', '/checkups', checkupOn(city.day())))).toBe(201)
  })

  it('leaves the queue when the account is deleted, and takes its photo with it at the purge', async () => {
    const before = await city.db.$count(photos)
    const { id } = await submit(city.day(), { photo })
    await phone.ok('DELETE', '/me')
    expect(await queued()).not.toContain(id)
    expect((await decide(id)).status).toBe(404)
    expect((await officer.call('GET', `/admin/checkups/${id}/photo`)).status).toBe(404)
    await purge(city)
    expect(await city.db.$count(photos)).toBe(before)
  })

  it('takes a date in the last five years, and the retry of one that has grown too old meanwhile', async () => {
    const refusal = { code: 'checkup_too_old', field: 'date' }
    expect((await phone.call('POST', '/checkups', checkupOn('1926-06-01'))).body.error).toMatchObject(refusal)
    expect((await phone.call('POST', '/checkups', checkupOn(`${year - 5}-01-09`))).body.error).toMatchObject(refusal)
    const body = checkupOn(`${year - 5}-01-10`)
    const first = await phone.ok('POST', '/checkups', body)
    city.goTo(1, '00:00')
    expect(await phone.ok('POST', '/checkups', body)).toEqual(first)
  })

  it('is withdrawn by its owner while pending, with its photo and its height', async () => {
    const before = await city.db.$count(photos)
    const { id } = await submit(city.day(), { photo, results: { heightCm: 198 } })
    await (await registeredPhone(city)).call('DELETE', `/checkups/${id}`)
    expect(await queued()).toContain(id)

    await phone.ok('DELETE', `/checkups/${id}`)
    expect(await phone.ok('DELETE', `/checkups/${id}`)).toEqual({ withdrawn: true })
    expect((await phone.ok('GET', '/checkups')).checkups).toEqual([])
    expect([await city.db.$count(photos), (await phone.ok('GET', '/me')).heightCm]).toEqual([before, null])
    expect(outcomeOf(await decide(id))).toBe('not_found')

    const approved = (await decide((await submit(city.day())).id)).body
    expect(outcomeOf(await phone.call('DELETE', `/checkups/${approved.id}`))).toBe('already_decided')
  })

  it('answers a repeated decision as it did the first, and logs each once, without its reason', async () => {
    const { memberNumber } = await phone.ok('GET', '/me')
    for (const decision of [{ status: 'approved' }, { status: 'rejected', reason: '血圧が読めません' }]) {
      const { id } = await submit(city.day())
      const first = await decide(id, decision)
      expect(await decide(id, decision)).toMatchObject({ status: 200, body: first.body })
    }
    expect(await actsOf(officer)).toMatchObject([
      { kind: 'checkup-approved', memberNumber, before: 0, after: 50 },
      { kind: 'checkup-rejected', memberNumber, reason: null },
    ])
  })

  it('keeps 100 for one resident', async () => {
    const rejected = { residentId: phone.id, results: {}, status: 'rejected', submittedAt: new Date(0) } as const
    await city.db.insert(checkups).values(Array.from({ length: 99 }, () => ({ ...checkupOn(city.day()), ...rejected })))
    const last = checkupOn(city.day())
    await phone.ok('POST', '/checkups', last)
    expect(outcomeOf(await phone.call('POST', '/checkups', checkupOn(city.day(), { photo })))).toBe('too_many_checkups')
    expect(outcomeOf(await phone.call('POST', '/checkups', last))).toBe(201)
  })
})
