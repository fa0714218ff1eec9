import type { Client, Event } from '@bugsnag/expo'
import { env } from '@/config/env'
import { within } from '@/lib/device/within'
import { session } from '@/stores/session-store'

const REPORTING_API = 'https://notify.bugsnag.com'
const NOTIFIER = { name: 'Bugsnag Expo', version: '57.0.0', url: 'https://github.com/bugsnag/bugsnag-expo' }
/** A fatal error ends the app only once its report has been dealt with. */
const PATIENCE_MS = 3000

// An error's message can quote what it failed on: quoted text, Japanese, and any word with a digit, such as a reading.
const QUOTABLE = /"[^"]*"|[\w-]*\d[\w.,/-]*|[\u0080-\uFFFF]+/g

let client: Client | undefined

function keepOnlyUserId(event: Event): void {
  for (const error of event.errors)
    error.errorMessage = error.errorMessage.replace(QUOTABLE, '*')
  // The library fills both ids with a lasting device id of its own.
  event.setUser(session.store.getState().account?.id)
  event.device.id = undefined
  // A thrown value that is not an Error is attached whole, under the name of the handler that caught it.
  const { metaData } = (event as Event & { toJSON: () => { metaData: object } }).toJSON()
  for (const section of Object.keys(metaData))
    event.clearMetadata(section)
}

/**
 * The library keeps a report that it cannot send on the phone, and has no setting against that. So the report gets
 * one try here, and the answer `false` tells the library to discard it.
 */
async function sendOrDrop(apiKey: string, event: Event): Promise<false> {
  await within(PATIENCE_MS, () => {
    keepOnlyUserId(event)
    return fetch(REPORTING_API, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Bugsnag-Api-Key': apiKey, 'Bugsnag-Payload-Version': '4' },
      body: JSON.stringify({ apiKey, notifier: NOTIFIER, events: [event] }),
    })
  })
  return false
}

/** Does nothing in a build with no key, and never throws. */
export function startCrashReports(): void {
  const apiKey = env.bugsnagKey
  if (!apiKey || client)
    return
  const usualHandler = ErrorUtils.getGlobalHandler()
  try {
    // Loaded only now, since loading it can fail too.
    const Bugsnag = (require('@bugsnag/expo') as typeof import('@bugsnag/expo')).default
    client = Bugsnag.start({
      apiKey,
      logger: null,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      maxBreadcrumbs: 0,
    })
    // Added last, so that the library's own callbacks have filled the report in.
    client.addOnError(event => sendOrDrop(apiKey, event))
  }
  catch {
    // The app goes on without reports. A half-started library's handler would swallow fatal errors.
    ErrorUtils.setGlobalHandler(usualHandler)
  }
}

export function reportCrash(error: Error): void {
  client?.notify(error)
}
