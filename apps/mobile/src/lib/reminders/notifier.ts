/** Once, or every day at `HH:mm` on the phone's own clock. */
export type ReminderTime = { atMs: number } | { everyDayAt: string }

export interface Notifier {
  /** Never prompts. */
  isAllowed: () => Promise<boolean>
  requestPermission: () => Promise<boolean>
  scheduleReminder: (at: ReminderTime, text: string) => Promise<void>
  cancelAll: () => Promise<void>
}
