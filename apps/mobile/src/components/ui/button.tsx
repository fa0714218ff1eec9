import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import type { IconName } from './icon'
import type { ColorRole } from '@/theme/colors'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useColors } from '@/theme/colors'
import { radius, size, space } from '@/theme/scales'
import { Icon } from './icon'
import { Text } from './text'
import { Touch } from './touch'

interface Look {
  ink: ColorRole
  fill?: ColorRole
  edge?: ColorRole
}

const LOOKS = {
  filled: { ink: 'onFilled', fill: 'filled' },
  outlined: { ink: 'text', fill: 'card', edge: 'outline' },
  plain: { ink: 'accent' },
  danger: { ink: 'danger', fill: 'card', edge: 'danger' },
} satisfies Record<string, Look>
const DISABLED: Look = { ink: 'secondary', fill: 'hairline' }

interface ButtonProps {
  'label': string
  'onPress': () => void
  'variant'?: keyof typeof LOOKS
  'icon'?: IconName
  /** Shows a spinner and ignores presses. */
  'busy'?: boolean
  'disabled'?: boolean
  /** As wide as its label, not as its container. */
  'compact'?: boolean
  'aria-label'?: string
  'style'?: StyleProp<ViewStyle>
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: size.button / 2,
    borderWidth: 1.5,
  },
  compact: { minHeight: size.target, alignSelf: 'flex-start' },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
})

export function Button(
  { label, variant = 'filled', icon, busy, disabled, compact, style, ...props }: ButtonProps,
): ReactNode {
  const colors = useColors()
  const { ink, fill, edge }: Look = disabled ? DISABLED : LOOKS[variant]
  const paint = { backgroundColor: fill && colors[fill], borderColor: edge ? colors[edge] : 'transparent' }
  return (
    <Touch
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, compact && styles.compact, paint, style]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon name={icon} color={ink} size={22} />}
      <Text bold centered color={ink}>{label}</Text>
    </Touch>
  )
}

interface IconButtonProps {
  icon: IconName
  /** For screen readers. */
  label: string
  onPress: () => void
  disabled?: boolean
}

export function IconButton({ icon, label, ...props }: IconButtonProps): ReactNode {
  const colors = useColors()
  return (
    <Touch
      aria-label={label}
      style={[styles.round, { backgroundColor: props.disabled ? undefined : colors.inset }]}
      {...props}
    >
      <Icon name={icon} color={props.disabled ? 'outline' : 'text'} />
    </Touch>
  )
}
