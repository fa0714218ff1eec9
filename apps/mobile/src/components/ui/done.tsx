import type { ReactNode } from 'react'
import { Button } from './button'
import { Notice } from './notice'

interface DoneProps {
  title: string
  message: string
  leaveLabel: string
  onLeave: () => void
}

/** Takes a form's place once it has been sent. */
export function Done({ title, message, leaveLabel, onLeave }: DoneProps): ReactNode {
  return (
    <>
      <Notice tone="success" title={title} message={message} />
      <Button label={leaveLabel} onPress={onLeave} />
    </>
  )
}
