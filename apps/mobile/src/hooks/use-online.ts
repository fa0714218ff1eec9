import { onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { useStore } from 'zustand'
import { phone } from '@/api/phone'

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange)

/** False when the phone has no network, or the last sync did not reach the service. A hint to show, never a reason not to try. */
export function useOnline(): boolean {
  const reachable = useStore(phone.sync.status, status => status.reachable)
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline()) && reachable
}
