import { expect, it, jest } from '@jest/globals'
import { Platform } from 'react-native'
import { PHONE } from './support/hardware'
import { launch } from './support/launch'

jest.mock('expo', () => {
  const expo = jest.requireActual<typeof import('expo')>('expo')
  const requireNativeView = (module: string, view: string) =>
    require('./support/system-sheets').sheetViews[view] ?? expo.requireNativeView(module, view)
  return { ...expo, requireNativeView }
})

async function openPressureSheet() {
  const app = await launch(PHONE)
  await app.see('New registration')
  await app.signIn()
  // The copies that the app has loaded.
  const { library } = app
  const { system } = require('./support/system-sheets') as typeof import('./support/system-sheets')
  const { records } = require('@/api/phone') as typeof import('@/api/phone')
  const alerts = jest.spyOn((require('react-native') as typeof import('react-native')).Alert, 'alert').mock

  const open = async () => library.fireEventAsync.press((await app.screen.findAllByLabelText('Log blood pressure'))[0])
  await open()
  return {
    ...app,
    open,
    eventually: library.waitFor,
    leave: () => library.act(async () => void system.leave()),
    questions: () => alerts.calls.map(([title]) => title),
    answer: (text: string) => library.act(async () => alerts.lastCall![2]!.find(key => key.text === text)!.onPress!()),
    /** Undefined once the sheet has gone. */
    upperBox: (): string | undefined => app.screen.queryByLabelText('Upper number')?.props.value,
    saved: () => records.vitals('bp', { from: '2000-01-01', to: '2999-01-01' }),
  }
}

it('saves 220/130 once, after one question, and then leaves without another', async () => {
  const sheet = await openPressureSheet()
  await sheet.type('Upper number', '220')
  await sheet.type('Lower number', '130')
  await sheet.press('button', 'Save')
  await sheet.press('button', 'Save')
  await sheet.eventually(() => expect(sheet.questions()).toEqual(['Is this right?']))
  expect(await sheet.saved()).toEqual([])

  await sheet.answer('Yes, save it')
  await sheet.see('Saved: Blood pressure 220/130 mmHg')
  expect(await sheet.saved()).toMatchObject([{ value1: 220, value2: 130 }])
  expect([sheet.upperBox(), sheet.questions()]).toEqual([undefined, ['Is this right?']])
})

it('lets an untouched sheet go, and loses no half-filled one without asking', async () => {
  const sheet = await openPressureSheet()
  await sheet.leave()
  expect([sheet.upperBox(), sheet.questions()]).toEqual([undefined, []])

  await sheet.open()
  await sheet.type('Upper number', '12')
  await sheet.leave()
  if (Platform.OS === 'android') {
    expect(sheet.questions()).toEqual(['Discard what you entered?'])
    await sheet.answer('Keep editing')
  }
  expect(sheet.upperBox()).toBe('12')

  await (Platform.OS === 'android' ? sheet.leave() : sheet.press('button', 'Close'))
  await sheet.answer('Discard')
  expect(sheet.upperBox()).toBeUndefined()
  await sheet.open()
  expect([sheet.upperBox(), await sheet.saved()]).toEqual(['', []])
})
