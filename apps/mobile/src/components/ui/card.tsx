import type { ReactNode } from 'react'
import type { ViewProps } from 'react-native'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/theme/colors'
import { radius, space } from '@/theme/scales'
import { Text } from './text'

interface CardProps extends ViewProps {
  title?: string
  /** No padding or gaps, for list rows and pictures that reach the edges. */
  flush?: boolean
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
  flushTitle: { padding: space.lg, paddingBottom: space.sm },
})

export function Card({ title, flush, style, children, ...props }: CardProps): ReactNode {
  const colors = useColors()
  return (
    <View
      style={[
        styles.card,
        !flush && styles.padded,
        { backgroundColor: colors.card, borderColor: colors.hairline },
        style,
      ]}
      {...props}
    >
      {title !== undefined && <Text variant="heading" style={flush && styles.flushTitle}>{title}</Text>}
      {children}
    </View>
  )
}
