import type { ReactNode } from 'react'
import { StatusBar } from 'expo-status-bar'
import { DeviceGate } from '@/components/gate/device-gate'
import { useFollowPhoneLanguage } from '@/i18n/language'

// Loaded on first render: the router evaluates every layout, and all that they import, as soon as it starts.
function GatedRoutes(): ReactNode {
  return (require('./routes') as typeof import('./routes')).routes
}

export function Root(): ReactNode {
  useFollowPhoneLanguage()
  return (
    <>
      <StatusBar style="auto" />
      <DeviceGate><GatedRoutes /></DeviceGate>
    </>
  )
}
