import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/theme/colors'
import { radius, size, space } from '@/theme/scales'
import { Icon } from './icon'
import { Text } from './text'
import { Touch } from './touch'

interface ToggleProps {
  label: string
  detail?: string
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
}

const styles = StyleSheet.create({
  row: { minHeight: size.button, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  track: { width: 56, padding: 3, borderRadius: radius.pill },
  thumb: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
})

/** The whole row is the switch. The platform's own is a small target and shows its state by colour alone. */
export function Toggle({ label, detail, value, onChange, disabled }: ToggleProps): ReactNode {
  const colors = useColors()
  const track = {
    alignItems: value ? 'flex-end' : 'flex-start',
    backgroundColor: value ? colors.accent : colors.outline,
    opacity: disabled ? 0.4 : 1,
  } as const
  return (
    <Touch
      role="switch"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text bold color={disabled ? 'secondary' : 'text'}>{label}</Text>
        {detail !== undefined && <Text variant="note" color="secondary">{detail}</Text>}
      </View>
      <View style={[styles.track, track]}>
        <View style={[styles.thumb, { backgroundColor: colors.card }]}>
          {value && <Icon name="checkmark" color="accent" size={18} />}
        </View>
      </View>
    </Touch>
  )
}
