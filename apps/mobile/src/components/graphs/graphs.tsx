import type { Period } from '@health-points/rules/api/common'
import type { Day } from '@health-points/rules/days'
import type { ReactNode } from 'react'
import type { GraphPeriod } from './graph'
import type { Metric, VitalMetric } from '@/lib/graphs/metrics'
import type { Span } from '@/lib/graphs/series'
import { ASSUMED_WEIGHT_KG } from '@health-points/rules/calories'
import { VITALS } from '@health-points/rules/vitals'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Stored } from '@/components/records/stored'
import { Notice } from '@/components/ui/notice'
import { Segments } from '@/components/ui/segments'
import { Text } from '@/components/ui/text'
import { useMe } from '@/hooks/queries/use-me'
import { useStepDays, useVitals, useWeighings } from '@/hooks/queries/use-records'
import { useLanguage } from '@/i18n/language'
import { CALORIES, calorieSamples, STEPS, stepSamples, vitalSamples } from '@/lib/graphs/metrics'
import { firstDayOf, SPANS } from '@/lib/graphs/series'
import { Graph } from './graph'
import { MetricPicker } from './metric-picker'

function daysOf({ span, today }: GraphPeriod): Period {
  return { from: firstDayOf(span, today), to: today }
}

function StepGraph(period: GraphPeriod): ReactNode {
  const { t } = useTranslation('graphs')
  return (
    <Stored query={useStepDays(daysOf(period))}>
      {days => <Graph {...period} metric={STEPS} samples={stepSamples(days)} emptyAdvice={t('emptySteps')} />}
    </Stored>
  )
}

function CalorieGraph(period: GraphPeriod): ReactNode {
  const { t } = useTranslation('graphs')
  const { heightCm = null, checkupWeightKg = null } = useMe().data ?? {}
  const stepDays = useStepDays(daysOf(period))
  const withoutWeighings = checkupWeightKg === null
    ? t('assumedWeight', { kg: ASSUMED_WEIGHT_KG })
    : t('checkupWeight', { kg: checkupWeightKg })
  return (
    <Stored query={useWeighings(daysOf(period))}>
      {weighings => (
        <Stored query={stepDays}>
          {days => (
            <Graph
              {...period}
              metric={CALORIES}
              samples={calorieSamples(days, { heightCm, checkupWeightKg, weighings })}
              emptyAdvice={t('emptySteps')}
            >
              <Text variant="note" color="secondary">{t('notes.calories')}</Text>
              {weighings.length === 0 && <Notice message={withoutWeighings} />}
            </Graph>
          )}
        </Stored>
      )}
    </Stored>
  )
}

function VitalGraph({ metric, ...period }: GraphPeriod & { metric: VitalMetric }): ReactNode {
  const { t } = useTranslation('graphs')
  const language = useLanguage()
  const kind = VITALS[metric.type].name[language].toLowerCase()
  const name = metric.name[language].toLowerCase()
  return (
    <Stored query={useVitals(metric.type, daysOf(period))}>
      {readings => (
        <Graph
          {...period}
          metric={metric}
          samples={vitalSamples(readings, metric)}
          extras={metric.extras?.map(extra => ({ metric: extra, samples: vitalSamples(readings, extra) }))}
          emptyAdvice={metric.extras ? t('emptyReadings') : t('emptyExtra', { kind, name })}
        />
      )}
    </Stored>
  )
}

export function Graphs({ today }: { today: Day }): ReactNode {
  const { t } = useTranslation('graphs')
  const [metric, setMetric] = useState<Metric | VitalMetric>(STEPS)
  const [span, setSpan] = useState<Span>('week')
  const spans = SPANS.map(value => ({ value, label: t(`spans.${value}`) }))
  return (
    <>
      <MetricPicker value={metric} onChange={setMetric} />
      <Segments label={t('span')} options={spans} value={span} onChange={setSpan} />
      {metric === STEPS && <StepGraph span={span} today={today} />}
      {metric === CALORIES && <CalorieGraph span={span} today={today} />}
      {'type' in metric && <VitalGraph metric={metric} span={span} today={today} />}
    </>
  )
}
