import { expect, it, jest } from '@jest/globals'
import { PHONE } from './support/hardware'
import { launch } from './support/launch'

const TOO_OLD = { status: 426, data: { error: { code: 'app_too_old', message: 'Please update.' } } }

jest.mock('@/config/env', () => {
  const { env } = jest.requireActual<typeof import('@/config/env')>('@/config/env')
  return { env: { ...env, storeUrl: 'https://store.example/health-points' } }
})

it('an app that is too old leads to its page in the store', async () => {
  const app = await launch(PHONE, { replies: { '/sync': TOO_OLD } })
  await app.see('New registration')
  await app.signIn()
  await app.press('button', 'Open the store')
  await app.wait(0)
  const { Linking } = require('react-native') as typeof import('react-native')
  expect(Linking.openURL).toHaveBeenCalledWith('https://store.example/health-points')
  expect(app.screen.queryByRole('heading', { name: 'Records' })).toBeNull()
})
