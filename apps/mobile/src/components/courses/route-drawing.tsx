import type { Checkpoint } from '@health-points/rules/checkpoints'
import type { Position } from '@health-points/rules/geography'
import type { ReactNode } from 'react'
import { drawRoute } from '@health-points/rules/geography'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Circle, Path, Polyline, Text } from 'react-native-svg'
import { stackedMarkers } from '@/lib/courses/routes'
import { useColors } from '@/theme/colors'
import { font } from '@/theme/scales'
import { CheckpointMarker } from './checkpoint-marker'

export interface CourseMapProps {
  stops: Checkpoint[]
  passedIds: number[]
  /** The resident, while tracking. */
  here?: Position
}

const CANVAS = { width: 328, height: 246, margin: 36 }
export const MAP_ASPECT = CANVAS.width / CANVAS.height

/** The route with no map under it, which needs neither a key nor a signal. */
export function RouteDrawing({ stops, passedIds, here }: CourseMapProps): ReactNode {
  const { t } = useTranslation('courses')
  const colors = useColors()
  const { dots, place } = drawRoute(stops, CANVAS)
  const walker = here && place(here)
  return (
    <View
      accessible
      role="img"
      aria-label={t('real.map')}
      style={{ aspectRatio: MAP_ASPECT, backgroundColor: colors.successTint }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
        <Path d="M18 10L24 26L18 22L12 26Z" fill={colors.secondary} />
        <Text
          x={18}
          y={41}
          fill={colors.secondary}
          fontFamily={font.bold}
          fontSize={13}
          textAnchor="middle"
        >
          {t('real.north')}
        </Text>
        <Polyline
          points={dots.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        {stackedMarkers(stops, passedIds).map(({ stop, number, passed }) => (
          <CheckpointMarker key={stop.id} {...dots[number - 1]!} number={number} passed={passed} />
        ))}
        {walker && (
          <Circle
            cx={walker.x}
            cy={walker.y}
            r={8}
            fill={colors.danger}
            stroke={colors.card}
            strokeWidth={3}
          />
        )}
      </Svg>
    </View>
  )
}
