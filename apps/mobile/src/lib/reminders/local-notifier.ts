import type { Notifier, ReminderTime } from './notifier'
import * as Notifications from 'expo-notifications'
import { i18n } from '@/i18n/instance'
import { readPermission, requestPermission } from '../permissions/permissions'

const channelId = 'reminders'

function triggerOf(at: ReminderTime): Notifications.SchedulableNotificationTriggerInput {
  if ('atMs' in at)
    return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at.atMs, channelId }
  // The system repeats it, so it keeps coming however long the app stays closed.
  return {
    type: Notifications.SchedulableTriggerInputTypes.DAILY,
    hour: Number(at.everyDayAt.slice(0, 2)),
    minute: Number(at.everyDayAt.slice(3)),
    channelId,
  }
}

export const notifier: Notifier = {
  isAllowed: async () => await readPermission('notifications') === 'granted',
  requestPermission: async () => await requestPermission('notifications') === 'granted',
  async scheduleReminder(at, text) {
    // Android lists the channel by name in its settings; on iOS this does nothing.
    await Notifications.setNotificationChannelAsync(channelId, {
      name: i18n.t('reminders:title'),
      importance: Notifications.AndroidImportance.DEFAULT,
    })
    await Notifications.scheduleNotificationAsync({ content: { body: text }, trigger: triggerOf(at) })
  },
  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
}
