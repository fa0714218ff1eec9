import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Path, Rect } from 'react-native-svg'
import { useColors } from '@/theme/colors'

/** A crossed-out tablet beside a ticked phone. */
export function DevicesDrawing(): ReactNode {
  const colors = useColors()
  const mark = {
    stroke: colors.card,
    strokeWidth: 4,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    fill: 'none',
  } as const
  return (
    <View aria-hidden style={{ alignItems: 'center' }}>
      <Svg width={240} height={112} viewBox="0 0 240 112">
        <Rect x={6} y={8} width={136} height={98} rx={12} fill={colors.inset} stroke={colors.outline} strokeWidth={4} />
        <Circle cx={16} cy={57} r={2.5} fill={colors.outline} />
        <Circle cx={76} cy={57} r={20} fill={colors.outline} />
        <Path d="M68 49l16 16m0-16L68 65" {...mark} />
        <Rect
          x={176}
          y={8}
          width={56}
          height={98}
          rx={12}
          fill={colors.successTint}
          stroke={colors.success}
          strokeWidth={4}
        />
        <Rect x={196} y={15} width={16} height={4} rx={2} fill={colors.success} />
        <Circle cx={204} cy={57} r={17} fill={colors.success} />
        <Path d="M196 57l6 6 10-12" {...mark} />
      </Svg>
    </View>
  )
}
