import type { Api } from '../context'
import { APP_VERSION_HEADER } from '@health-points/rules/api/common'
import { problem } from '@health-points/rules/problems'
import { Refusal } from './refusal'

const APP_TOO_OLD = problem(
  'app_too_old',
  'このバージョンのアプリは使えなくなりました。ストアで更新してください。',
  'This version of the app no longer works. Please update it in the store.',
)

/** Puts 1.9.0 before 1.10.0. */
const BY_NUMBERS = new Intl.Collator('en', { numeric: true })

/** What does not begin like a version is before nothing. */
function isBefore(version: string, minimum: string): boolean {
  const [, major, minor = '0', patch = '0'] = /^(\d+)(?:\.(\d+))?(?:\.(\d+))?/.exec(version) ?? []
  return major !== undefined && BY_NUMBERS.compare(`${major}.${minor}.${patch}`, minimum) < 0
}

/** Only the phone app names a version; the console and the local point app are always served. */
export function refuseOldApps(api: Api, minimum: string): void {
  api.addHook('onRequest', async ({ headers }) => {
    if (isBefore(String(headers[APP_VERSION_HEADER] ?? ''), minimum))
      throw new Refusal(426, APP_TOO_OLD)
  })
}
