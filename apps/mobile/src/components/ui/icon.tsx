import type { ReactNode } from 'react'
import type { ColorRole } from '@/theme/colors'
import Ionicons from '@expo/vector-icons/Ionicons'
import { useColors } from '@/theme/colors'
import { useTextScale } from '@/theme/text-scale'

export type IconName = keyof typeof Ionicons.glyphMap

interface IconProps {
  name: IconName
  color?: ColorRole
  size?: number
}

const MAX_ICON_SCALE = 1.3

/** Always decorative: the text or control beside it carries the meaning. */
export function Icon({ name, color = 'text', size = 24 }: IconProps): ReactNode {
  const colors = useColors()
  const scale = Math.min(useTextScale(), MAX_ICON_SCALE)
  return <Ionicons aria-hidden name={name} size={Math.round(size * scale)} color={colors[color]} />
}
