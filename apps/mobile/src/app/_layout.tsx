import type { ReactNode } from 'react'
import { Stack } from 'expo-router'
import { hide as hideSplash } from 'expo-splash-screen'
import { useEffect } from 'react'
import { startCrashReports } from '@/api/crash-reports'
import { ScreenStack } from '@/components/navigation/screen-stack'
import { VersionGate } from '@/components/update/version-gate'
import { useStage } from '@/hooks/use-stage'
import { discardSharedFiles } from '@/lib/share'
import { DataProvider } from '@/providers/data-provider'

export { CrashScreen as ErrorBoundary } from '@/components/crash/crash-screen'

// The router loads this file only once the device gate has passed.
startCrashReports()

function Stages(): ReactNode {
  const stage = useStage()
  useEffect(() => {
    hideSplash()
    discardSharedFiles()
  }, [])
  return (
    <ScreenStack>
      <Stack.Protected guard={stage === 'welcome'}>
        <Stack.Screen name="(welcome)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'permissions'}>
        <Stack.Screen name="permissions" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'home'}>
        <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
      </Stack.Protected>
    </ScreenStack>
  )
}

export default function RootLayout(): ReactNode {
  return <DataProvider><VersionGate><Stages /></VersionGate></DataProvider>
}
