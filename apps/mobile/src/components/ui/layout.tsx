import type { ReactNode } from 'react'
import type { ViewProps, ViewStyle } from 'react-native'
import { View } from 'react-native'
import { space } from '@/theme/scales'

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space
  align?: ViewStyle['alignItems']
}

interface RowProps extends ColumnProps {
  wrap?: boolean
  /** Pushes the children to both ends. */
  spread?: boolean
}

export function Column({ gap = 'md', align, style, ...props }: ColumnProps): ReactNode {
  return <View style={[{ gap: space[gap], alignItems: align }, style]} {...props} />
}

export function Row({ gap = 'sm', align = 'center', wrap, spread, style, ...props }: RowProps): ReactNode {
  const flow: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
  }
  return <Column gap={gap} align={align} style={[flow, style]} {...props} />
}
