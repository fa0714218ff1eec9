import type { Event } from '@bugsnag/expo'
import Bugsnag from '@bugsnag/expo'
import { env } from '@/config/env'
import { session } from '@/stores/session-store'

// An error's message can quote what it failed on: quoted text, any word with a digit (so readings and tokens) and Japanese are masked.
const QUOTABLE = /"[^"]*"|[\w-]*\d[\w.,/-]*|[\u0080-\uFFFF]+/g

function keepOnlyUserId(event: Event): void {
  for (const error of event.errors)
    error.errorMessage = error.errorMessage.replace(QUOTABLE, '*')
  // The library fills both ids with a lasting device id of its own.
  event.setUser(session.store.getState().account?.id)
  event.device.id = undefined
  // A thrown value that is not an Error is attached whole, under the name of the handler that caught it.
  for (const section of Object.keys((event as Event & { toJSON: () => { metaData: object } }).toJSON().metaData))
    event.clearMetadata(section)
}

/** Does nothing in a build with no key. */
export function startCrashReports(): void {
  if (env.bugsnagKey && !Bugsnag.isStarted())
    Bugsnag.start({ apiKey: env.bugsnagKey, logger: null, autoTrackSessions: false, enabledBreadcrumbTypes: [], maxBreadcrumbs: 0, onError: keepOnlyUserId })
}

export function reportCrash(error: Error): void {
  if (Bugsnag.isStarted())
    Bugsnag.notify(error)
}
