import type { Trouble } from '@/lib/http'
import { onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { useStore } from 'zustand'
import { phone } from '@/api/phone'

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange)

/** What keeps the phone from syncing, if anything. A hint to show, never a reason not to try. */
export function useTrouble(): Trouble | null {
  const trouble = useStore(phone.sync.status, status => status.trouble)
  const hasNetwork = useSyncExternalStore(subscribe, () => onlineManager.isOnline())
  return hasNetwork ? trouble : 'connection'
}

export function useOnline(): boolean {
  return useTrouble() !== 'connection'
}
