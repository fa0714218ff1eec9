import type { OfficerSignInReply } from '@health-points/rules/api/officers'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

interface SignInState {
  officer: OfficerSignInReply | null
  /** The service no longer takes the token. The officer is kept, so that the open page and its form stay. */
  expired: boolean
}

/** Kept per tab, so that closing the browser on a shared PC signs out. */
export const useSignInStore = create(persist<SignInState>(
  () => ({ officer: null, expired: false }),
  { name: 'officer', storage: createJSONStorage(() => sessionStorage) },
))
