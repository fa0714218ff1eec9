import type { ReactNode } from 'react'
import { Stack, useIsFocused } from 'expo-router'
import { useDeferredValue } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useColors } from '@/theme/colors'

/** Screens that draw their own headers. It measures its own insets, as Android's tab bar has cleared the system's. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactNode {
  const colors = useColors()
  return (
    <SafeAreaProvider>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>{children}</Stack>
    </SafeAreaProvider>
  )
}

/** A tab's screens. Native tabs draw all five at a start, so the four that are not in view wait for the one that is. */
export function TabStack(): ReactNode {
  const isDrawn = useDeferredValue(true, useIsFocused())
  return isDrawn && <ScreenStack />
}
