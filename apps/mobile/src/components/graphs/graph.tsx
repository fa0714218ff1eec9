import type { Day } from '@health-points/rules/days'
import type { ReactNode } from 'react'
import type { Metric } from '@/lib/graphs/metrics'
import type { Sample, Span } from '@/lib/graphs/series'
import { useDeferredValue } from 'react'
import { useTranslation } from 'react-i18next'
import { Figure } from '@/components/records/figure'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { EmptyView } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { useFormat } from '@/i18n/use-format'
import { METRIC_SCALES } from '@/lib/graphs/metrics'
import { dailyMeans, firstDayOf, slotsOf } from '@/lib/graphs/series'
import { LineChart } from './line-chart'
import { LineKey } from './line-marks'
import { NumberList } from './number-list'

export interface GraphChoice {
  metric: Metric
  span: Span
  today: Day
}

interface GraphProps extends GraphChoice {
  samples: readonly Sample[]
  /** Remarks under the chart. */
  children?: ReactNode
}

const EMPTY_ADVICE = { steps: 'emptySteps', calories: 'emptySteps', weight: 'emptyReadings', bp: 'emptyReadings', pulse: 'emptyPulse', temp: 'emptyReadings' } as const

export function Graph({ metric, span, today, samples, children }: GraphProps): ReactNode {
  const { t } = useTranslation('records')
  const format = useFormat()
  // The numbers begin below the first screenful, so the chart does not wait for them.
  const chartDrawn = useDeferredValue(true, false)
  const average = dailyMeans(samples)
  if (!average)
    return <Card><EmptyView icon="analytics-outline" title={t('graph.empty')} message={t(`graph.${EMPTY_ADVICE[metric]}`)} /></Card>

  const { decimals, goal } = METRIC_SCALES[metric]
  const slots = slotsOf(samples, span, today)
  const monthly = span === 'year'
  const nameDay = monthly ? format.month : format.shortDay
  const unit = t(`units.${metric}`)
  const spell = (values: readonly number[]): string => values.map(value => format.number(value, decimals)).join('/')
  return (
    <>
      <Card>
        <Column gap="xs">
          <Text variant="heading">{t('graph.average', { name: t(`names.${metric}`) })}</Text>
          <Figure variant="figureLarge" value={spell(average)} unit={unit} />
          <Text variant="note" color="secondary">{t('graph.period', { from: nameDay(firstDayOf(span, today)), to: nameDay(today) })}</Text>
        </Column>
        <LineChart metric={metric} slots={slots} monthly={monthly} />
        {goal !== undefined && <LineKey look="goal" label={t('graph.goal', { goal: format.number(goal) })} />}
        {metric === 'bp' && (
          <Row wrap gap="md">
            <LineKey look="first" label={t('names.systolic')} />
            <LineKey look="second" label={t('names.diastolic')} />
          </Row>
        )}
        {(monthly || slots.some(slot => slot.samples.length > 1)) && <Text variant="note" color="secondary">{t(`graph.notes.${monthly ? 'months' : 'days'}`)}</Text>}
        {children}
      </Card>
      {chartDrawn && <NumberList slots={slots} monthly={monthly} unit={unit} spell={spell} />}
    </>
  )
}
