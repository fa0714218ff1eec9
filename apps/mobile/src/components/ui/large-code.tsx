import type { ReactNode } from 'react'
import { groupCode } from '@health-points/rules/codes'
import { Text } from './text'

/** A code to read out, copy or type into another device. Screen readers are given it letter by letter. */
export function LargeCode({ code }: { code: string }): ReactNode {
  return <Text selectable centered variant="figureLarge" accessibilityLabel={[...code].join(' ')} testID="large-code">{groupCode(code)}</Text>
}
