import type { ReactNode } from 'react'
import { useWindowEvent } from '@mantine/hooks'
import { useBlocker } from 'react-router'
import { DiscardDialog } from './discard-dialog'

/** While mounted, asks before the page is left, reloaded or closed. */
export function LeaveGuard(): ReactNode {
  const blocker = useBlocker(true)
  useWindowEvent('beforeunload', event => event.preventDefault())
  return blocker.state === 'blocked' && <DiscardDialog onDiscard={blocker.proceed} onKeep={blocker.reset} />
}
