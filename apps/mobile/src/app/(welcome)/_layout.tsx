import type { ReactNode } from 'react'
import { Stack } from 'expo-router'
import { useEffect } from 'react'
import { ScreenStack } from '@/components/navigation/screen-stack'
import { isGiven, useConsent } from '@/stores/consent-store'

export const unstable_settings = { anchor: 'welcome' }

export default function WelcomeLayout(): ReactNode {
  const consented = useConsent(isGiven)
  useEffect(() => () => useConsent.setState(useConsent.getInitialState()), [])
  return (
    <ScreenStack>
      <Stack.Screen name="welcome" />
      <Stack.Protected guard={consented}>
        <Stack.Screen name="register" />
      </Stack.Protected>
    </ScreenStack>
  )
}
