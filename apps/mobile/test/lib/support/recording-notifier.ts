import type { Notifier, ReminderTime } from '../../../src/lib/reminders/notifier'

/** The notifier's stand-in. It schedules whatever it is told to, allowed or not, so that a test can see the mistake. */
export class RecordingNotifier implements Notifier {
  permission: 'granted' | 'denied' | 'willGrant' = 'granted'
  calls: string[] = []
  scheduled: Array<{ at: ReminderTime, text: string }> = []

  async isAllowed() {
    return this.permission === 'granted'
  }

  async requestPermission() {
    this.calls.push('requestPermission')
    if (this.permission === 'willGrant')
      this.permission = 'granted'
    return this.isAllowed()
  }

  async scheduleReminder(at: ReminderTime, text: string) {
    this.calls.push('scheduleReminder')
    this.scheduled.push({ at, text })
  }

  async cancelAll() {
    this.calls.push('cancelAll')
    this.scheduled = []
  }
}
