import { env } from '@/config/env'
import { currentLanguage } from '@/i18n/language'
import { clock } from '@/lib/clock'
import { createApi } from '@/lib/http'
import { session } from '@/stores/session-store'

export const api = createApi({
  origin: env.apiOrigin,
  version: env.version,
  clock,
  token: () => session.store.getState().account?.token,
  language: currentLanguage,
  onSignedOut: session.signOut,
})
