import type { StoreApi } from 'zustand/vanilla'
import type { Session } from '../session'
import type { Database } from '../storage/database'
import type { Notifier, ReminderTime } from './notifier'
import { addDays, dayOf, finalAt, HOUR_MS } from '@health-points/rules/days'
import { z } from 'zod'
import { createStore } from 'zustand/vanilla'
import { oneAtATime } from '../one-at-a-time'
import { defineSetting } from '../storage/settings'

const choicesSchema = z.object({ daily: z.boolean(), dailyTime: z.string(), beforeExpiry: z.boolean() })
type ReminderChoices = z.infer<typeof choicesSchema>

const DEFAULT_CHOICES: ReminderChoices = { daily: true, dailyTime: '19:00', beforeExpiry: true }

/** 18:00 JST, with that evening and a whole day left to find a signal. */
const WARNING_LEAD_MS = 30 * HOUR_MS

export interface Reminders {
  choices: StoreApi<ReminderChoices>
  /** Brings what is scheduled in line with the session, the permission, the choices and the last sync. */
  update: () => Promise<void>
  /** Switching a reminder on asks for the permission, if the system still allows asking. */
  choose: (change: Partial<ReminderChoices>) => Promise<void>
}

export interface ReminderOptions {
  database: Database
  session: Session
  notifier: Notifier
  now: () => number
  /** Fixed texts: a lock screen must not show health values. */
  reminderText: (kind: 'daily' | 'beforeExpiry') => string
}

/** Steps walked since the last sync are unsent, so the day of that sync is the first that can run out. */
function nextWarning(lastSyncedAt: number, nowMs: number): number {
  let day = dayOf(lastSyncedAt)
  while (finalAt(day) - WARNING_LEAD_MS <= nowMs)
    day = addDays(day, 1)
  return finalAt(day) - WARNING_LEAD_MS
}

export function createReminders(options: ReminderOptions, lastSyncedAt: () => number | null): Reminders {
  const { database, session, notifier, now, reminderText } = options
  const choices = createStore(() => DEFAULT_CHOICES)
  const savedChoices = defineSetting(database, 'account', 'reminders', choicesSchema)
  let scheduled: string | undefined

  function wanted({ daily, dailyTime, beforeExpiry }: ReminderChoices): Array<[ReminderTime, string]> {
    const reminders: Array<[ReminderTime, string]> = []
    if (daily)
      reminders.push([{ everyDayAt: dailyTime }, reminderText('daily')])
    if (beforeExpiry)
      reminders.push([{ atMs: nextWarning(lastSyncedAt() ?? now(), now()) }, reminderText('beforeExpiry')])
    return reminders
  }

  const update = oneAtATime(async () => {
    choices.setState(await savedChoices.read() ?? DEFAULT_CHOICES)
    const reminders = session.store.getState().account && await notifier.isAllowed() ? wanted(choices.getState()) : []
    if (JSON.stringify(reminders) === scheduled)
      return
    scheduled = undefined
    await notifier.cancelAll()
    for (const [at, text] of reminders)
      await notifier.scheduleReminder(at, text)
    scheduled = JSON.stringify(reminders)
  })

  return {
    choices,
    update,
    async choose(change) {
      await database.transaction(async (sql) => {
        const before = await savedChoices.read(sql) ?? DEFAULT_CHOICES
        await savedChoices.write({ ...before, ...change }, sql)
      })
      if (change.daily || change.beforeExpiry)
        await notifier.requestPermission()
      await update()
    },
  }
}
