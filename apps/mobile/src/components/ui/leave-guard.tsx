import type { NavigationAction } from 'expo-router/react-navigation'
import type { ReactNode } from 'react'
import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useState } from 'react'
import { DiscardDialog } from './discard-dialog'

/**
 * Asks before going back would throw typed text away.
 * Turn `when` off, and let that render, before leaving after a save.
 */
export function LeaveGuard({ when }: { when: boolean }): ReactNode {
  const navigation = useNavigation()
  const [held, setHeld] = useState<NavigationAction | null>(null)
  usePreventRemove(when, ({ data }) => setHeld(data.action))
  const leave = (): void => {
    setHeld(null)
    if (held)
      navigation.dispatch(held)
  }
  return <DiscardDialog open={held !== null} onConfirm={leave} onCancel={() => setHeld(null)} />
}
