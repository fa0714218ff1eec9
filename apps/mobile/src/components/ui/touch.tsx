import type { KeyboardEvent, ReactNode } from 'react'
import type { PressableProps, StyleProp, ViewStyle } from 'react-native'
import { Pressable, StyleSheet } from 'react-native'
import { feelPress } from '@/lib/haptics'
import { size } from '@/theme/scales'

interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void
  style?: StyleProp<ViewStyle>
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.6 },
})

/** The base of everything that can be tapped: a full-size target that shows, and lets one feel, the press. */
export function Touch({ onPress, role = 'button', style, ...props }: TouchProps): ReactNode {
  const press = (): void => {
    feelPress()
    onPress()
  }
  // In a browser only buttons answer the space bar by themselves.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key === ' ' && role !== 'button' && !props.disabled) {
      event.preventDefault()
      press()
    }
  }
  return (
    <Pressable
      role={role}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...{ onKeyDown }}
      {...props}
    />
  )
}
