import type { Dot } from '@health-points/rules/geography'
import type { ReactNode } from 'react'
import { Circle, G, Path, Text } from 'react-native-svg'
import { useColors } from '@/theme/colors'
import { font } from '@/theme/scales'

export const MARKER_SIZE = 34

interface CheckpointMarkerProps extends Dot {
  number: number
  passed: boolean
}

/** Drawn around a point of an SVG. A passed checkpoint has a tick in place of its number. */
export function CheckpointMarker({ x, y, number, passed }: CheckpointMarkerProps): ReactNode {
  const colors = useColors()
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle
        r={MARKER_SIZE / 2 - 2}
        fill={passed ? colors.success : colors.card}
        stroke={passed ? colors.card : colors.accent}
        strokeWidth={3}
      />
      {passed
        ? (
            <Path
              d="M-6 0L-2 5L7 -5"
              fill="none"
              stroke={colors.card}
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )
        : <Text y={5.5} fill={colors.accent} fontFamily={font.figure} fontSize={16} textAnchor="middle">{number}</Text>}
    </G>
  )
}
