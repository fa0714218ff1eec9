import type { SyncStatus } from '@/lib/sync/sync-engine'
import { useStore } from 'zustand'
import { phone } from '@/api/phone'

export function useSyncStatus(): SyncStatus {
  return useStore(phone.sync.status)
}
