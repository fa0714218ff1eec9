import type { ReactNode } from 'react'
import type { DeviceCheck } from '@/lib/device/gate'
import { hide as hideSplash } from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { AppState, Dimensions } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { checkDevice } from '@/lib/device/gate'
import { useFontsSettled } from '@/theme/fonts'
import { UnsupportedDevice } from './unsupported-device'

/** Renders its children only on a phone. While it is checking it renders nothing, and the splash screen stays up. */
export function DeviceGate({ children }: { children: ReactNode }): ReactNode {
  const [check, setCheck] = useState<DeviceCheck>()
  const fontsSettled = useFontsSettled()
  const passed = check?.verdict.supported === true
  const showsNotice = check !== undefined && !passed && fontsSettled

  useEffect(() => {
    if (passed)
      return
    const recheck = (): void => void checkDevice().then(setCheck)
    recheck()
    const subscriptions = [Dimensions.addEventListener('change', recheck), AppState.addEventListener('change', recheck)]
    return () => subscriptions.forEach(subscription => subscription?.remove())
  }, [passed])

  useEffect(() => {
    if (showsNotice)
      hideSplash()
  }, [showsNotice])

  if (!check || !fontsSettled)
    return null
  if (check.verdict.supported)
    return children
  return (
    <SafeAreaProvider>
      <UnsupportedDevice
        reason={check.verdict.reason}
        signals={check.signals}
        onCheckAgain={() => checkDevice().then(setCheck)}
      />
    </SafeAreaProvider>
  )
}
