import type { ReactNode } from 'react'
import { Stack } from 'expo-router'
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
