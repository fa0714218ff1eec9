import { expect, it, jest } from '@jest/globals'
import { PHONE } from './support/hardware'
import { launch } from './support/launch'

const CODE = { linkCode: 'K7QM3XPD9RTA', points: 200, expiresAt: '2099-01-01T00:00:00.000Z', status: 'issued' }
const ROW = { day: '2026-04-02', steps: null, title: null }
const HISTORY = [
  { ...ROW, id: '2', reason: 'birthday', amount: 7 },
  { ...ROW, id: '1', reason: 'adjustment', amount: -30, title: 'Paid twice by mistake' },
]

async function launchWithCode() {
  const app = await launch(PHONE, {
    replies: {
      '/points': { status: 200, data: { balance: 50, history: HISTORY, next: null } },
      '/redemptions/recent': { status: 200, data: { redemptions: [CODE] } },
    },
  })
  await app.see('New registration')
  await app.signIn()
  const { router } = require('expo-router') as typeof import('expo-router')
  await app.library.act(async () => router.navigate('/points'))
  return app
}

it('shows an officer\'s reason and a reason it does not know, and hands a code to the city\'s own app', async () => {
  const { see, press } = await launchWithCode()
  for (const text of ['Other', '+7', 'Paid twice by mistake', 'Adjusted by the city'])
    expect(await see(text)).toBeTruthy()

  const { Linking } = require('react-native') as typeof import('react-native')
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No app can open this'))
  await press('button', '200 points')
  await press('button', 'Copy the code')
  await see('Copied. Paste it into Sakura Pay.')
  expect(require('expo-clipboard').setStringAsync).toHaveBeenCalledWith(CODE.linkCode)
  await press('button', 'Open Sakura Pay')
  await see(/^Could not open Sakura Pay/)
  expect(openURL).toHaveBeenCalledWith('https://pay.example/app')
})
