import type { ReactNode } from 'react'
import { groupCode } from '@health-points/rules/codes'
import { useTypeStyle } from '@/theme/text-scale'
import { Text } from './text'

/** Lets twelve characters share one line on a 360 dp screen. At large text they wrap at the hyphens. */
const SHRINK = 0.85

/** A code to read out, copy or type into another device. Screen readers are given it letter by letter. */
export function LargeCode({ code }: { code: string }): ReactNode {
  const fontSize = useTypeStyle('figureLarge').fontSize * SHRINK
  const spelt = [...code].join(' ')
  return (
    <Text selectable centered variant="figureLarge" accessibilityLabel={spelt} style={{ fontSize }} testID="large-code">
      {groupCode(code)}
    </Text>
  )
}
