import type { ReactNode } from 'react'
import { Stack } from 'expo-router'
import { useColors } from '@/theme/colors'

/** A stack of screens that draw their own headers. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactNode {
  const colors = useColors()
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>{children}</Stack>
}
