import { expect, it } from 'vitest'
import { readSettings } from '../src/commands/settings'

it('takes an empty setting as not set', () => {
  expect(readSettings({ OPERATOR_KEY: '', TRUST_PROXY: '', CONTACT_URL: '' })).toEqual({ city: { name: {} } })
})

it('reads the city, its proxies and the oldest app', () => {
  const trustProxy = '10.0.0.5, 10.0.1.0/24,10.2.0.0/255.255.0.0,fd00::/8,::1,loopback'
  const given = { CITY_NAME_JA: 'みどり市', CONTACT_TELEPHONE: '0120', TRUST_PROXY: trustProxy, MIN_APP_VERSION: '1.4.0' }
  expect(readSettings(given)).toEqual({
    city: { name: { ja: 'みどり市' }, contact: { name: {}, telephone: '0120' } },
    trustProxy,
    minAppVersion: '1.4.0',
  })
})

it.each([
  ['OPERATOR_KEY', 'sesame'],
  ['TRUST_PROXY', 'true'],
  ['MIN_APP_VERSION', 'v2'],
  ['CONTACT_URL', 'javascript:alert(1)'],
])('names a wrong %s without repeating it', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} `))
  expect(() => readSettings({ [name]: value })).not.toThrow(value)
})
