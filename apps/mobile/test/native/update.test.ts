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

it('a reading that is being typed can be saved before the update screen comes', async () => {
  const app = await launch(PHONE)
  await app.see('New registration')
  await app.signIn()
  const { records, refreshNow } = require('@/api/phone') as typeof import('@/api/phone')
  const [onHome] = await app.screen.findAllByLabelText('Log blood pressure')
  await app.library.fireEventAsync.press(onHome!)
  await app.type('Upper number', '128')

  app.around.replies['/sync'] = TOO_OLD
  await app.library.act(refreshNow)
  await app.type('Lower number', '82')
  await app.press('button', 'Save')
  await app.see('Please update the app')
  const saved = await records.vitals('bp', { from: '2000-01-01', to: '2999-01-01' })
  expect(saved).toMatchObject([{ value1: 128, value2: 82 }])
})
