import type { Notifier } from './notifier'

/** A browser cannot schedule notifications, so it behaves like a phone on which they are denied. */
export const notifier: Notifier = {
  isAllowed: async () => false,
  requestPermission: async () => false,
  scheduleReminder: async () => {},
  cancelAll: async () => {},
}
