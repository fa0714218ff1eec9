import type { ReactNode } from 'react'
import type { Tone } from '@/theme/colors'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/theme/colors'
import { radius } from '@/theme/scales'

interface ProgressBarProps {
  /** For screen readers. */
  label: string
  value: number
  max: number
  tone?: Tone
}

const styles = StyleSheet.create({
  bar: { height: 12, borderRadius: radius.pill, overflow: 'hidden' },
})

export function ProgressBar({ label, value, max, tone = 'accent' }: ProgressBarProps): ReactNode {
  const colors = useColors()
  const percent = max > 0 ? Math.floor(100 * Math.min(Math.max(value / max, 0), 1)) : 0
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.hairline }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  )
}
