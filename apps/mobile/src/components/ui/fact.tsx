import type { ReactNode } from 'react'
import { Row } from './layout'
import { Text } from './text'

/** A label and its value on one line, or on two when they do not fit. */
export function Fact({ label, value }: { label: string, value: string }): ReactNode {
  return (
    <Row accessible wrap spread gap="xs" align="baseline">
      <Text color="secondary">{label}</Text>
      <Text bold>{value}</Text>
    </Row>
  )
}
