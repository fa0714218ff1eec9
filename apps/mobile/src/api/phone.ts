import { randomUUID } from 'expo-crypto'
import { i18n } from '@/i18n/instance'
import { cacheKeys } from '@/lib/cache-keys'
import { clock } from '@/lib/clock'
import { createPhone } from '@/lib/create-phone'
import { queryClient } from '@/lib/query-client'
import { notifier } from '@/lib/reminders/local-notifier'
import { stepCounters } from '@/lib/steps/step-counters'
import { database } from '@/lib/storage'
import { session } from '@/stores/session-store'
import { api } from './client'
import { passBook } from './passes'
import { confirmPhone } from './sign-in'

export const phone = createPhone({
  database,
  session,
  api,
  clock,
  notifier,
  beforeSync: confirmPhone,
  extraSenders: [passBook.send],
  counters: stepCounters,
  newId: randomUUID,
  after(delayMs, work) {
    const timer = setTimeout(work, delayMs)
    return () => clearTimeout(timer)
  },
  reminderText: kind => i18n.t(`reminders:text.${kind}`),
  onSynced() {
    // A first load that is under way would not be repeated, and it may have left before the sync arrived.
    for (const queryKey of [cacheKeys.points, cacheKeys.courses, cacheKeys.notices])
      void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }))
  },
})

export const { records, reminders, refreshNow, flushQueue, linkSteps } = phone
