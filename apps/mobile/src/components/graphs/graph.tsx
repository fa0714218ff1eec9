import type { Day } from '@health-points/rules/days'
import type { ReactNode } from 'react'
import type { Metric } from '@/lib/graphs/metrics'
import type { Sample, Series, Span } from '@/lib/graphs/series'
import { DAYPART_NAMES } from '@health-points/rules/vitals'
import { useDeferredValue } from 'react'
import { useTranslation } from 'react-i18next'
import { Figure } from '@/components/records/figure'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { Notice } from '@/components/ui/notice'
import { EmptyView } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { useHasArrived } from '@/hooks/queries/use-records'
import { useLanguage } from '@/i18n/language'
import { useFormat } from '@/i18n/use-format'
import { firstDayOf, seriesByDaypart, seriesOf } from '@/lib/graphs/series'
import { LineChart } from './line-chart'
import { LineKey } from './line-marks'
import { NumberList, NumberTable } from './number-list'

export interface GraphPeriod {
  span: Span
  today: Day
}

interface Sampled {
  metric: Metric
  samples: readonly Sample[]
}

interface GraphProps extends GraphPeriod, Sampled {
  /** Listed beside the mornings and evenings, and not drawn. */
  extras?: readonly Sampled[]
  /** What to do when the period has no record. */
  emptyAdvice: string
  /** Remarks under the chart. */
  children?: ReactNode
}

function Average({ metric, series: { daypart, average } }: { metric: Metric, series: Series }): ReactNode {
  const { t } = useTranslation('graphs')
  const language = useLanguage()
  const format = useFormat()
  return (
    <Row accessible wrap spread>
      {daypart && <LineKey look={daypart} label={DAYPART_NAMES[daypart][language]} />}
      {average
        ? <Figure variant="figureLarge" value={format.numbers(average, metric.decimals)} unit={metric.unit[language]} />
        : <Text color="secondary">{t('notRecorded')}</Text>}
    </Row>
  )
}

function Numbers({ metric, span, today, series, extras = [] }: GraphProps & { series: Series[] }): ReactNode {
  const { t } = useTranslation('graphs')
  const language = useLanguage()
  const monthly = span === 'year'
  const listed = [
    ...series.map(own => ({ metric, ...own })),
    ...extras.map(extra => ({ metric: extra.metric, ...seriesOf(extra.samples, span, today) })),
  ]
  const columns = listed.map((column) => {
    const name = column.daypart ? DAYPART_NAMES[column.daypart] : column.metric.name
    return { ...column, heading: name[language] }
  })
  return (
    <Card flush title={t(monthly ? 'monthlyNumbers' : 'numbers')}>
      {columns.length > 1
        ? <NumberTable columns={columns} monthly={monthly} />
        : <NumberList metric={metric} slots={series[0]!.slots} monthly={monthly} />}
    </Card>
  )
}

function Drawn(props: GraphProps): ReactNode {
  const { metric, span, today, samples, children } = props
  const { t } = useTranslation('graphs')
  const language = useLanguage()
  const format = useFormat()
  // The numbers begin below the first screenful, so the chart does not wait for them.
  const chartDrawn = useDeferredValue(true, false)
  const series = metric.byDaypart ? seriesByDaypart(samples, span, today) : [seriesOf(samples, span, today)]
  const monthly = span === 'year'
  const nameDay = monthly ? format.month : format.shortDay
  const period = t('period', { from: nameDay(firstDayOf(span, today)), to: nameDay(today) })
  const averaged = monthly || series.some(({ slots }) => slots.some(slot => slot.samples.length > 1))
  return (
    <>
      <Card>
        <Column gap="xs">
          <Text variant="heading">{t('average', { name: metric.name[language] })}</Text>
          {series.map(own => <Average key={own.daypart ?? 'all'} metric={metric} series={own} />)}
          <Text variant="note" color="secondary">{period}</Text>
        </Column>
        <LineChart metric={metric} series={series} monthly={monthly} />
        {metric.goal !== undefined && <LineKey look="goal" label={t('goal', { goal: format.number(metric.goal) })} />}
        {metric.byDaypart && <Text variant="note" color="secondary">{t('notes.dayparts')}</Text>}
        {averaged && <Text variant="note" color="secondary">{t(monthly ? 'notes.months' : 'notes.days')}</Text>}
        {children}
      </Card>
      {chartDrawn && <Numbers {...props} series={series} />}
    </>
  )
}

export function Graph(props: GraphProps): ReactNode {
  const { t } = useTranslation(['graphs', 'records'])
  const hasArrived = useHasArrived(firstDayOf(props.span, props.today))
  const isEmpty = props.samples.length === 0
  if (isEmpty && hasArrived)
    return <Card><EmptyView icon="analytics-outline" title={t('empty')} message={props.emptyAdvice} /></Card>
  return (
    <>
      {hasArrived === false && <Notice message={t('records:downloading')} />}
      {!isEmpty && <Drawn {...props} />}
    </>
  )
}
