import { HOUR_MS, MINUTE_MS } from '@health-points/rules/days'
import { describe, expect, it } from 'vitest'
import { ensureFirstOfficer } from '../src/features/officers/first-officer'
import { addOfficer, removeOfficer, renewPassword } from '../src/features/officers/roster'
import { officers, officerSignIns } from '../src/features/officers/tables'
import { groups } from '../src/features/residents/tables'
import { signedInOfficer } from './support/officer'
import { registeredPhone } from './support/phone'
import { serviceForFile } from './support/service-for-file'

const city = serviceForFile()
const ANY_PAGE = '/admin/teams?kind=company'

function signIn(name: string, password: string, address?: string) {
  return city.call('POST', '/admin/sign-in', { body: { name, password }, address })
}

describe('signing in', () => {
  it('takes the name and password however they are typed', async () => {
    const password = (await addOfficer(city.db, 'kenko'))!
    const reply = await signIn(' Ｋｅｎｋｏ ', password.toLowerCase().replaceAll('-', ' '))
    expect(reply.body.name).toBe('kenko')
    expect((await city.call('GET', ANY_PAGE, { token: reply.body.token })).status).toBe(200)
  })

  it('answers a wrong password and an unknown name alike', async () => {
    const { name, password } = await signedInOfficer(city)
    const wrong = await signIn(name, 'wrong')
    expect(wrong).toMatchObject({ status: 422, body: { error: { code: 'wrong_password' } } })
    expect((await signIn(name, `${password}\0`)).status).toBe(422)
    expect((await signIn('nobody', password)).body).toEqual(wrong.body)
  })

  it('stores neither the password nor the token', async () => {
    const officer = await signedInOfficer(city)
    const token = await officer.signIn()
    const stored = JSON.stringify([await city.db.select().from(officers), await city.db.select().from(officerSignIns)])
    for (const secret of [token, officer.password, officer.password.replaceAll('-', '')])
      expect(stored).not.toContain(secret)
  })

  it('stops after ten wrong passwords, for that address only and for 15 minutes', async () => {
    const { name, password } = await signedInOfficer(city)
    const guesses = await Promise.all(Array.from({ length: 14 }, () => signIn(name, 'wrong', '10.9.0.1')))
    expect(guesses.filter(guess => guess.status === 422)).toHaveLength(10)
    expect((await signIn(name, password, '10.9.0.1')).status).toBe(429)
    expect((await signIn(name, password, '10.9.0.2')).status).toBe(200)
    city.nowMs += 15 * MINUTE_MS
    expect((await signIn(name, password, '10.9.0.1')).status).toBe(200)
  })

  it('works with the password that the latest start of local printed', async () => {
    const printed = async () => /Password: (\S+)/.exec((await ensureFirstOfficer(city.context)).join('\n'))![1]!
    const [first, second] = [await printed(), await printed()]
    expect([(await signIn('demo', first)).status, (await signIn('demo', second)).status]).toEqual([422, 200])
  })
})

describe('a sign-in ends', () => {
  it.each<[string, (officer: Awaited<ReturnType<typeof signedInOfficer>>) => unknown]>([
    ['after 8 hours', () => city.nowMs += 1],
    ['on signing out', officer => officer.ok('POST', '/admin/sign-out')],
    ['when the officer is given a new password', officer => renewPassword(city.db, officer.name)],
    ['when the officer is removed', officer => removeOfficer(city.db, officer.name)],
  ])('%s', async (_when, end) => {
    const officer = await signedInOfficer(city)
    city.nowMs += 8 * HOUR_MS - 1
    const colleague = await signedInOfficer(city)
    expect((await officer.call('GET', ANY_PAGE)).status).toBe(200)
    await end(officer)
    expect((await officer.call('GET', ANY_PAGE)).status).toBe(401)
    expect((await colleague.call('GET', ANY_PAGE)).status).toBe(200)
  })
})

describe('companies and groups', () => {
  it('are joined by code, counted and renamed', async () => {
    const officer = await signedInOfficer(city)
    const company = await officer.ok('POST', '/admin/teams', { kind: 'company', name: ' 川辺工業 ' })
    const group = await officer.ok('POST', '/admin/teams', { kind: 'group', name: '朝の会' })
    await officer.ok('POST', '/admin/teams', { kind: 'group', name: '朝の会 2' })
    const phone = await registeredPhone(city, { companyCode: company.joinCode, groupCodes: [group.joinCode] })
    await registeredPhone(city, { companyCode: company.joinCode })
    await officer.ok('PATCH', `/admin/teams/${company.id}`, { name: '川辺産業' })

    expect((await officer.ok('GET', '/admin/teams?kind=company')).teams).toEqual([{
      ...company,
      name: '川辺産業',
      members: 2,
    }])
    expect((await officer.ok('GET', '/admin/teams?kind=group')).teams).toMatchObject([
      { id: group.id, members: 1 },
      { members: 0 },
    ])
    expect((await phone.ok('GET', '/me')).company.name).toBe('川辺産業')
    expect((await officer.call('PATCH', `/admin/teams/${phone.id}`, { name: 'x' })).status).toBe(404)
    expect((await officer.call('POST', '/admin/teams', { kind: 'group', name: '　' })).body.error.field).toBe('name')
  })

  it('cannot share a name, however it is typed and however many officers try at once', async () => {
    const officer = await signedInOfficer(city)
    const create = (name: string) => officer.call('POST', '/admin/teams', { kind: 'company', name })
    const replies = await Promise.all(['ABC商事', 'ＡＢＣ　商事', 'abc 商事'].map(create))
    expect(replies.map(reply => reply.body.error?.code).sort()).toEqual(['name_taken', 'name_taken', undefined])

    const { id } = (await create('山手商事')).body
    const rename = async (name: string) => (await officer.call('PATCH', `/admin/teams/${id}`, { name })).status
    expect([await rename('ABC商事'), await rename('山手 商事')]).toEqual([422, 204])
  })

  it('are paged without a gap or a repeat, even when names are alike', async () => {
    const officer = await signedInOfficer(city)
    const twins = Array.from({ length: 60 }, (_, index) => ({ name: '歩こう会', joinCode: `twin ${index}` }))
    await city.db.insert(groups).values(twins)
    const first = await officer.ok('GET', '/admin/teams?kind=group')
    const second = await officer.ok('GET', `/admin/teams?kind=group&cursor=${first.next}`)
    const alike = [...first.teams, ...second.teams].filter(team => team.name === '歩こう会')
    expect([alike.length, new Set(alike.map(team => team.id)).size, second.next]).toEqual([60, 60, null])
  })
})
