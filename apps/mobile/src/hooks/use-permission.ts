import type { PermissionKind, PermissionState } from '@/lib/permissions/permissions'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AppState, Linking, Platform } from 'react-native'
import { create } from 'zustand'
import { readPermission, requestPermission } from '@/lib/permissions/permissions'

export interface Permission {
  /** Undefined until it has been read. */
  state: PermissionState | undefined
  granted: boolean
  /** Shows the system's prompt, or opens the phone's settings once the system will not ask again. */
  ask: () => Promise<boolean>
}

const useStates = create<Partial<Record<PermissionKind, PermissionState>>>(() => ({}))

async function keep(kind: PermissionKind, answer: Promise<PermissionState>): Promise<boolean> {
  const state = await answer
  useStates.setState({ [kind]: state })
  return state === 'granted'
}

export function usePermission(kind: PermissionKind): Permission {
  const state = useStates(states => states[kind])
  useEffect(() => {
    void keep(kind, readPermission(kind))
    // The resident may be coming back from the phone's settings.
    const subscription = AppState.addEventListener('change', (next) => {
      if (next === 'active')
        void keep(kind, readPermission(kind))
    })
    return () => subscription.remove()
  }, [kind])
  const ask = async (): Promise<boolean> => {
    if (state !== 'blocked' || Platform.OS === 'web')
      return keep(kind, requestPermission(kind))
    await Linking.openSettings()
    return false
  }
  return { state, granted: state === 'granted', ask }
}

/** Apple's guideline 5.1.1(iv): a screen before the system's dialog may neither say "Allow" nor offer "Later". */
export const ONLY_THE_DIALOG_ASKS = Platform.OS === 'ios'

/** The label of a button that opens the system's dialog. */
export function useAskLabel(allowLabel: string): string {
  const { t } = useTranslation('permissions')
  return ONLY_THE_DIALOG_ASKS ? t('next') : allowLabel
}
