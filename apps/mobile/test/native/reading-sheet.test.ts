import { expect, it, jest } from '@jest/globals'
import { Platform } from 'react-native'
import { PHONE } from './support/hardware'
import { launch } from './support/launch'

async function openPressureSheet() {
  const app = await launch(PHONE)
  await app.see('New registration')
  await app.signIn()
  const { library } = app
  // Each `require` gives the copy that belongs to this launch.
  const { system } = require('./support/system-sheets') as typeof import('./support/system-sheets')
  const { records } = require('@/api/phone') as typeof import('@/api/phone')
  const alerts = jest.spyOn((require('react-native') as typeof import('react-native')).Alert, 'alert').mock

  async function open() {
    const [onHome] = await app.screen.findAllByLabelText('Log blood pressure')
    await library.fireEventAsync.press(onHome!)
  }
  await open()
  return {
    ...app,
    open,
    eventually: library.waitFor,
    leave: () => library.act(async () => void system.leave()),
    questions: () => alerts.calls.map(([title]) => title),
    async answer(text: string) {
      const [, , buttons = []] = alerts.calls.at(-1)!
      await library.act(async () => buttons.find(button => button.text === text)!.onPress!())
    },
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
