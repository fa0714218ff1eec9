import type { ReactNode } from 'react'
import type { CourseForm } from './course-values'
import { toKilometres } from '@health-points/rules/courses'
import { drawRoute, metresBetween } from '@health-points/rules/geography'
import { Paper, Stack, Text, Title } from '@mantine/core'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { formatNumber } from '@/lib/format'
import { typedPosition } from './course-values'

const CANVAS = { width: 400, height: 300, margin: 24 }
const ACCENT = 'var(--mantine-primary-color-filled)'

/** Follows the boxes as they are typed in. The straight-line length gives away a slipped digit. */
export function RoutePreview({ form }: { form: CourseForm }): ReactNode {
  const { t } = useTranslation()
  const placed = useWatch({ control: form.control, name: 'stops' }).flatMap((stop, index) => {
    const position = typedPosition.safeParse(stop).data
    return position ? [{ ...position, number: index + 1 }] : []
  })
  const { dots } = drawRoute(placed, CANVAS)
  const straightM = placed.reduce((sum, stop, index) => sum + metresBetween(placed[index - 1] ?? stop, stop), 0)
  const km = formatNumber(toKilometres(Math.round(straightM)))

  return (
    <Stack gap="xs" pos="sticky" top={80}>
      <Title order={2} size="h4">{t('courses.preview')}</Title>
      <Paper withBorder bg="gray.0">
        <svg
          role="img"
          aria-label={t('courses.previewOf', { stops: placed.length })}
          viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
          display="block"
        >
          <polyline
            points={dots.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={ACCENT}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          {dots.map(({ x, y }, index) => (
            <g key={placed[index]?.number} transform={`translate(${x} ${y})`}>
              <circle r={12} fill={ACCENT} stroke="white" strokeWidth={2} />
              <text
                fill="white"
                fontSize={12}
                fontWeight={700}
                textAnchor="middle"
                dominantBaseline="central"
              >
                {placed[index]?.number}
              </text>
            </g>
          ))}
        </svg>
      </Paper>
      <Text size="sm" c="dimmed">
        {placed.length > 1 ? t('courses.straightLength', { km }) : t('courses.previewEmpty')}
      </Text>
    </Stack>
  )
}
