import { randomUUID } from 'expo-crypto'
import { cacheKeys } from '@/api/cache-keys'
import { api } from '@/api/client'
import { i18n } from '@/i18n/instance'
import { session } from '@/stores/session-store'
import { createPhone } from './create-phone'
import { extraSenders } from './extra-senders'
import { queryClient } from './query-client'
import { notifier } from './reminders/local-notifier'
import { stepCounters } from './steps/step-counters'
import { database } from './storage'

export const phone = createPhone({
  database,
  session,
  api,
  notifier,
  extraSenders,
  counters: stepCounters,
  newId: randomUUID,
  now: () => Date.now(),
  after(delayMs, work) {
    const timer = setTimeout(work, delayMs)
    return () => clearTimeout(timer)
  },
  reminderText: kind => i18n.t(`reminders:text.${kind}`),
  onSynced() {
    // A first load that is under way would not be repeated, and it may have left before the sync arrived.
    for (const queryKey of [cacheKeys.points, cacheKeys.courses])
      void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }))
  },
})

export const { records, reminders, refreshNow, flushQueue, linkSteps } = phone
