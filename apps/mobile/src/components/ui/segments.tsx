import type { ReactNode } from 'react'
import type { Option } from './choice'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/theme/colors'
import { size, space } from '@/theme/scales'
import { Text } from './text'
import { Touch } from './touch'

interface SegmentsProps<Value> {
  /** For screen readers. */
  label: string
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: size.target / 2 + 4, borderWidth: 1 },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: size.target / 2,
  },
})

/** A segmented control, which wraps onto more lines when its labels need the room. */
export function Segments<Value extends string | number>(
  { label, options, value, onChange }: SegmentsProps<Value>,
): ReactNode {
  const colors = useColors()
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset, borderColor: colors.hairline }]}
    >
      {options.map((option) => {
        const checked = option.value === value
        return (
          <Touch
            key={option.value}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, checked && { backgroundColor: colors.filled }]}
          >
            <Text variant="note" bold centered color={checked ? 'onFilled' : 'secondary'}>{option.label}</Text>
          </Touch>
        )
      })}
    </View>
  )
}
