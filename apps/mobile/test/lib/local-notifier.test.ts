import { scheduleNotificationAsync } from 'expo-notifications'
import { expect, it, vi } from 'vitest'
import { notifier } from '../../src/lib/reminders/local-notifier'

vi.mock('@/i18n/instance', () => ({ i18n: { t: String } }))
vi.mock('../../src/lib/permissions/permissions', () => ({}))
vi.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  setNotificationChannelAsync: vi.fn(),
  scheduleNotificationAsync: vi.fn(),
}))

it.each([
  [{ everyDayAt: '07:05' }, { type: 'daily', hour: 7, minute: 5 }],
  [{ atMs: 1_800_000_000_000 }, { type: 'date', date: 1_800_000_000_000 }],
])('hands %j to the system as %j', async (at, trigger) => {
  await notifier.scheduleReminder(at, 'Time to record')
  expect(scheduleNotificationAsync).toHaveBeenLastCalledWith({
    content: { body: 'Time to record' },
    trigger: { ...trigger, channelId: 'reminders' },
  })
})
