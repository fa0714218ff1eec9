import { create } from 'zustand'

interface Consent {
  terms: boolean
  privacy: boolean
}

/** The two boxes on Welcome. They are never saved, so each registration starts with both unticked. */
export const useConsent = create<Consent>(() => ({ terms: false, privacy: false }))

export function isGiven({ terms, privacy }: Consent): boolean {
  return terms && privacy
}
