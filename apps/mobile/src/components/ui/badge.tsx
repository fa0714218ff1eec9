import type { ReactNode } from 'react'
import type { IconName } from './icon'
import type { Tone } from '@/theme/colors'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/theme/colors'
import { radius, space } from '@/theme/scales'
import { Icon } from './icon'
import { Text } from './text'

interface BadgeProps {
  label: string
  /** Grey when left out. */
  tone?: Tone
  icon?: IconName
}

const styles = StyleSheet.create({
  // The outer row keeps the badge to its own width in a column, and leaves it centred in a row.
  holder: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radius.card,
  },
})

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const colors = useColors()
  const ink = tone ?? 'secondary'
  return (
    <View style={styles.holder}>
      <View style={[styles.badge, { backgroundColor: tone ? colors[`${tone}Tint`] : colors.inset }]}>
        {icon && <Icon name={icon} color={ink} size={16} />}
        <Text variant="note" bold color={ink}>{label}</Text>
      </View>
    </View>
  )
}
