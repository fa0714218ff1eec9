import type { ViewStyle } from 'react-native'
import { useColors } from '@/theme/colors'
import { radius, size, space } from '@/theme/scales'

/** The outline of a box that takes input. */
export function useBoxStyle({ invalid, focused }: { invalid: boolean, focused?: boolean }): ViewStyle {
  const colors = useColors()
  const resting = focused ? colors.accent : colors.outline
  const borderWidth = invalid || focused ? 2 : 1
  return {
    minHeight: size.button + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg - borderWidth,
    borderRadius: radius.field,
    borderWidth,
    borderColor: invalid ? colors.danger : resting,
    backgroundColor: colors.inset,
  }
}
