import type { Sample } from '../lib/support/fake-step-libraries'
import { HOUR_MS, instantAt } from '@health-points/rules/days'
import { beforeEach, expect, it, jest } from '@jest/globals'
import { Platform } from 'react-native'
import { SDK_STATUS } from '../lib/support/fake-step-libraries'
import { PHONE } from './support/hardware'
import { launch, startProcess, unaskedStepSources } from './support/launch'

const TODAY = '2027-03-16'
const TOMORROW = '2027-03-17'
const ON_IOS = Platform.OS === 'ios'
const PLATFORM = ON_IOS ? 'Apple Health' : 'Health Connect'
const ALLOW_STEPS = ON_IOS ? 'Next' : 'Allow reading steps'

function walk(time: string, count: number): Sample {
  return { start: instantAt(TODAY, time), end: instantAt(TODAY, time) + HOUR_MS, count }
}

async function openHome(steps = unaskedStepSources()) {
  const app = await launch(PHONE, { steps })
  await app.see('New registration')
  await app.signIn()
  return app
}

beforeEach(() => jest.setSystemTime(instantAt(TODAY, '09:00')))

it('each permission takes one answer, however the second tap of a double tap is timed', async () => {
  const { around, screen, see, press, wait, signIn } = await launch(PHONE)
  await see('New registration')
  await signIn({ askPermissions: true })
  const questions = [
    { title: 'Reading your steps', allow: ALLOW_STEPS, secondTapMs: 0 },
    { title: 'Notifications', allow: 'Allow notifications', secondTapMs: 120 },
    { title: 'Location', allow: 'Allow location', secondTapMs: 250 },
    { title: 'Camera', allow: 'Allow the camera', secondTapMs: 400 },
  ]
  for (const [answered, { title, allow, secondTapMs }] of questions.entries()) {
    await see(title)
    // Apple rejects "Allow" and "Later" before its own dialog.
    expect(screen.getAllByRole('button')).toHaveLength(ON_IOS ? 1 : 2)
    await wait(secondTapMs)
    await press('button', ON_IOS ? 'Next' : allow)
    await wait(1000)
    expect(around.steps.pedometer.prompts + around.dialogs.length).toBe(answered)
    await press('button', ON_IOS ? 'Next' : allow)
  }
  expect(await screen.findByRole('heading', { name: 'Records' })).toBeTruthy()
  expect(around.dialogs).toEqual(['notifications', 'location', 'camera'])
})

it('with no pedometer, Home leads from no source at all to a platform that gives steps', async () => {
  const steps = unaskedStepSources()
  const { pedometer, healthKit, healthConnect } = steps
  pedometer.available = false
  healthKit.available = false
  healthConnect.sdkStatus = SDK_STATUS.unavailable
  const { screen, see, press, resume } = await openHome(steps)
  const { Linking } = require('react-native') as typeof import('react-native')
  await see('This phone cannot count steps')
  await see('Not available')

  if (!ON_IOS) {
    healthConnect.sdkStatus = SDK_STATUS.needsInstall
    await resume()
    await see('Health Connect is needed')
    await press('button', 'Get Health Connect')
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('id=com.google.android.apps.healthdata'))
  }

  healthKit.available = true
  healthConnect.sdkStatus = SDK_STATUS.available
  await resume()
  await press('button', ALLOW_STEPS)
  await see(`${PLATFORM} has no steps`)
  await press('button', `Open ${PLATFORM}`)
  if (ON_IOS)
    expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://')
  else
    expect(healthConnect.settingsOpened).toBe(1)

  healthKit.samples = healthConnect.samples = [walk('07:00', 4120)]
  await resume()
  await see(/^4,120/)
  expect(screen.queryByText(`${PLATFORM} has no steps`)).toBeNull()
})

it('resumed after midnight, Home shows the new day', async () => {
  const steps = unaskedStepSources()
  Object.assign(steps.pedometer, { granted: true, samples: [walk('13:00', 8100), walk('23:30', 600)] })
  const { screen, see, resume } = await openHome(steps)
  await see('No steps yet')
  await resume(instantAt(TODAY, '22:00'))
  await see(/^8,100/)
  await resume(instantAt(TOMORROW, '07:00'))
  await see(/^300/)
  expect(screen.queryByText(/^8,100/)).toBeNull()
})

it('the background task sends the steps of a day on which the app was never opened', async () => {
  const steps = unaskedStepSources()
  Object.assign(steps.pedometer, { granted: true, samples: [walk('13:00', 8100)] })
  const { around: { disk, keychain }, see } = await openHome(steps)
  await see('No steps yet')
  const [name] = require('expo-background-task').registerTaskAsync.mock.lastCall

  jest.setSystemTime(instantAt(TOMORROW, '03:00'))
  const { around } = await startProcess(PHONE, { disk, keychain, steps })
  const result = await around.tasks.get(name)!()
  expect(result).toBe(require('expo-background-task').BackgroundTaskResult.Success)
  expect(around.requests.find(({ url }) => url === '/sync')?.body)
    .toMatchObject({ steps: [{ date: TODAY, steps: 8100, source: 'sensor' }] })
})

if (!ON_IOS) {
  it('without Play services, Home says that steps count only while it is open, until they are there', async () => {
    const steps = unaskedStepSources()
    Object.assign(steps.pedometer, { granted: true, playServices: 'missing' })
    steps.healthConnect.sdkStatus = SDK_STATUS.unavailable
    const { screen, see, resume, wait } = await openHome(steps)
    await see('Steps count only while the app is open')
    await see(/needs the latest Google Play services/)
    expect(screen.queryByText(/connect another step app/)).toBeNull()
    steps.pedometer.emit(1, 301)
    await see(/^300/)

    steps.pedometer.playServices = 'working'
    await resume()
    await wait(1000)
    expect(screen.queryByText('Steps count only while the app is open')).toBeNull()
  })
}
