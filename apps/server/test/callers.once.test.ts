import { randomUUID } from 'node:crypto'
import { API_PREFIX } from '@health-points/rules/api/common'
import { describe, expect, it } from 'vitest'
import { signedInOfficer } from './support/officer'
import { registeredPhone } from './support/phone'
import { serviceForFile } from './support/service-for-file'
import { OPERATOR_KEY } from './support/test-service'

const city = serviceForFile()

const PUBLIC = [
  'GET /openapi.json',
  'HEAD /openapi.json',
  'POST /admin/sign-in',
  'POST /move',
  'POST /register',
  'POST /resume',
  'POST /resume/preview',
  'POST /transfer-codes/claim',
]

function routeTable() {
  return city.service.routes.map(({ method, url, caller }) => ({ method, caller, path: url.slice(API_PREFIX.length) }))
}

describe('the route table', () => {
  it('has only the listed public routes', () => {
    const open = routeTable().filter(route => route.caller === 'public')
    expect(open.map(({ method, path }) => `${method} ${path}`).sort()).toEqual(PUBLIC)
  })

  it('refuses every caller but its own kind on every other route', async () => {
    const tokens = {
      nobody: undefined,
      stranger: 'a-token-that-was-never-issued',
      resident: (await registeredPhone(city)).token,
      officer: await (await signedInOfficer(city)).signIn(),
      operator: OPERATOR_KEY,
    }
    const guarded = routeTable().filter(route => route.caller !== 'public')
    const admitted = []
    for (const { method, path, caller } of guarded) {
      for (const [kind, token] of Object.entries(tokens).filter(([kind]) => kind !== caller)) {
        // Sync reads a small body before it looks the token up, so the body has to be valid for it.
        const body = method === 'POST' ? {} : undefined
        const { status } = await city.call(method, path.replace(/:\w+/g, randomUUID()), { token, body })
        if (status !== 401 && status !== 403)
          admitted.push(`${method} ${path} answered ${status} to ${kind}`)
      }
    }
    expect(admitted).toEqual([])
    expect(new Set(guarded.map(route => route.caller))).toEqual(new Set(['resident', 'officer', 'operator']))
  })

  it('has no call by which a resident can become an officer', async () => {
    const claim = { role: 'admin', admin: true, caller: 'officer' }
    const phone = await registeredPhone(city, claim)
    const profile = { ...await phone.ok('GET', '/me'), ...claim }
    const writes = routeTable().filter(route => route.caller === 'resident' && route.method.startsWith('P'))
    for (const { method, path } of writes)
      await phone.call(method, path.replace(/:\w+/g, phone.id), profile)

    expect(await phone.ok('GET', '/me')).not.toHaveProperty('role')
    expect((await phone.call('GET', '/admin/redemptions')).status).toBe(401)
  })
})
