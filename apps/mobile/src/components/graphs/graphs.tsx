import type { Period } from '@health-points/rules/api/common'
import type { Day } from '@health-points/rules/days'
import type { ReactNode } from 'react'
import type { GraphChoice } from './graph'
import type { Metric, VitalMetric } from '@/lib/graphs/metrics'
import type { Span } from '@/lib/graphs/series'
import { ASSUMED_WEIGHT_KG } from '@health-points/rules/calories'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Stored } from '@/components/records/stored'
import { Notice } from '@/components/ui/notice'
import { Segments } from '@/components/ui/segments'
import { Text } from '@/components/ui/text'
import { useMe } from '@/hooks/queries/use-me'
import { useStepDays, useVitals, useWeighings } from '@/hooks/queries/use-records'
import { calorieSamples, stepSamples, vitalSamples } from '@/lib/graphs/metrics'
import { firstDayOf, SPANS } from '@/lib/graphs/series'
import { Graph } from './graph'
import { MetricPicker } from './metric-picker'

function periodOf({ span, today }: GraphChoice): Period {
  return { from: firstDayOf(span, today), to: today }
}

function StepGraph(choice: GraphChoice): ReactNode {
  return <Stored query={useStepDays(periodOf(choice))}>{days => <Graph {...choice} samples={stepSamples(days)} />}</Stored>
}

function CalorieGraph(choice: GraphChoice): ReactNode {
  const { t } = useTranslation('records')
  const heightCm = useMe().data?.heightCm ?? null
  const stepDays = useStepDays(periodOf(choice))
  return (
    <Stored query={useWeighings(periodOf(choice))}>
      {weighings => (
        <Stored query={stepDays}>
          {days => (
            <Graph {...choice} samples={calorieSamples(days, heightCm, weighings)}>
              <Text variant="note" color="secondary">{t('graph.notes.calories')}</Text>
              {weighings.length === 0 && <Notice message={t('graph.assumedWeight', { kg: ASSUMED_WEIGHT_KG })} />}
            </Graph>
          )}
        </Stored>
      )}
    </Stored>
  )
}

function VitalGraph(choice: GraphChoice & { metric: VitalMetric }): ReactNode {
  const { metric } = choice
  const query = useVitals(metric === 'pulse' ? 'bp' : metric, periodOf(choice))
  return <Stored query={query}>{readings => <Graph {...choice} samples={vitalSamples(readings, metric)} />}</Stored>
}

export function Graphs({ today }: { today: Day }): ReactNode {
  const { t } = useTranslation('records')
  const [metric, setMetric] = useState<Metric>('steps')
  const [span, setSpan] = useState<Span>('week')
  const choice = { metric, span, today }
  return (
    <>
      <MetricPicker value={metric} onChange={setMetric} />
      <Segments label={t('graph.span')} options={SPANS.map(value => ({ value, label: t(`graph.spans.${value}`) }))} value={span} onChange={setSpan} />
      {metric === 'steps' && <StepGraph {...choice} />}
      {metric === 'calories' && <CalorieGraph {...choice} />}
      {metric !== 'steps' && metric !== 'calories' && <VitalGraph {...choice} metric={metric} />}
    </>
  )
}
