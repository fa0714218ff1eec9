import type { Wording } from '@health-points/rules/problems'
import { currentLanguage } from '@/i18n/language'
import { ApiFailure } from '@/lib/http'

const CONNECTION_NEEDED: Wording = {
  ja: 'インターネット接続が必要です。電波のよい場所で、もう一度お試しください。',
  en: 'Connection needed. Please try again where you have a signal.',
}
const SERVICE_TROUBLE: Wording = {
  ja: '市のシステムが不調です。しばらくしてから、もう一度お試しください。',
  en: 'The service is having trouble. Please try again in a while.',
}
const UNEXPECTED: Wording = {
  ja: 'うまくいきませんでした。もう一度お試しください。',
  en: 'That did not work. Please try again.',
}

/** What to tell the resident about a failed call or save: the service's own words when it gave any. */
export function failureText(error: unknown): string {
  if (!(error instanceof ApiFailure))
    return UNEXPECTED[currentLanguage()]
  if (error.kind === 'unreachable')
    return CONNECTION_NEEDED[currentLanguage()]
  return error.kind === 'broken' ? SERVICE_TROUBLE[currentLanguage()] : error.message
}
