import type { ReactNode } from 'react'
import type { Metric } from '@/lib/graphs/metrics'
import type { Slot } from '@/lib/graphs/series'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Figure } from '@/components/records/figure'
import { Fact } from '@/components/ui/fact'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useLanguage } from '@/i18n/language'
import { useFormat } from '@/i18n/use-format'
import { useColors } from '@/theme/colors'
import { font, space } from '@/theme/scales'
import { useTextScale } from '@/theme/text-scale'

interface Numbers {
  metric: Metric
  slots: readonly Slot[]
}

interface NumberTableProps {
  columns: readonly (Numbers & { heading: string })[]
  monthly: boolean
}

/** The narrowest screen on which a date, two pressures and a pulse share a line, at normal text size. */
const TABLE_WIDTH = 350

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md, borderTopWidth: 1 },
  headings: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  date: { flex: 10 },
  main: { flex: 7, textAlign: 'right' },
  extra: { flex: 5, textAlign: 'right' },
  figures: { fontFamily: font.figure },
  wholeLine: { width: '100%' },
})

function ListItem({ label, children }: { label?: string, children: ReactNode }): ReactNode {
  const style = [styles.row, { borderColor: useColors().hairline }]
  return <Row accessible role="listitem" aria-label={label} wrap spread gap="xs" style={style}>{children}</Row>
}

/** A graph in words, newest first: each month's average, or every single reading with its time. */
export function NumberList({ metric, slots, monthly }: Numbers & { monthly: boolean }): ReactNode {
  const language = useLanguage()
  const format = useFormat()
  const rows = slots.flatMap(({ firstDay, samples, means }) => {
    if (monthly)
      return means ? [{ key: firstDay, when: format.month(firstDay), values: means }] : []
    return samples.map(({ atMs, values }, index) => {
      const when = atMs ? format.dayAndTime(atMs) : format.day(firstDay)
      return { key: `${firstDay} ${index}`, when, values }
    })
  }).reverse()
  return (
    <View role="list">
      {rows.map(({ key, when, values }) => (
        <ListItem key={key}>
          <Text variant="note">{when}</Text>
          <Figure value={format.numbers(values, metric.decimals)} unit={metric.unit[language]} />
        </ListItem>
      ))}
    </View>
  )
}

/** One row a day or a month, newest first, as in a blood pressure notebook. Without room, its cells stack. */
export function NumberTable({ columns, monthly }: NumberTableProps): ReactNode {
  const { t } = useTranslation('graphs')
  const format = useFormat()
  const scale = useTextScale()
  const stacked = useWindowDimensions().width < TABLE_WIDTH * scale
  const nameDay = monthly ? format.month : format.tableDay
  const widths = columns.map(({ metric }) => metric === columns[0]!.metric ? styles.main : styles.extra)

  const rows = columns[0]!.slots.map(({ firstDay }, index) => {
    const cells = columns.map(({ heading, metric, slots }) => {
      const { means } = slots[index]!
      return { heading, text: means && format.numbers(means, metric.decimals) }
    })
    return { when: nameDay(firstDay), cells }
  }).filter(({ cells }) => cells.some(cell => cell.text)).reverse()

  if (stacked) {
    return (
      <View role="list">
        {rows.map(({ when, cells }) => (
          <ListItem key={when}>
            <Text bold>{when}</Text>
            <View style={styles.wholeLine}>
              {cells.map(({ heading, text }) => text && <Fact key={heading} label={heading} value={text} />)}
            </View>
          </ListItem>
        ))}
      </View>
    )
  }
  return (
    <>
      <Row aria-hidden gap="xs" style={styles.headings}>
        <View style={styles.date} />
        {columns.map(({ heading }, index) => (
          <Text key={heading} variant="note" color="secondary" style={widths[index]}>{heading}</Text>
        ))}
      </Row>
      <View role="list">
        {rows.map(({ when, cells }) => {
          const spoken = cells.map(({ heading, text }) => `${heading} ${text ?? t('notRecorded')}`)
          return (
            <ListItem key={when} label={[when, ...spoken].join(', ')}>
              <Text variant="note" style={styles.date}>{when}</Text>
              {cells.map(({ heading, text }, index) => (
                <Text key={heading} variant="note" style={[styles.figures, widths[index]]}>{text ?? '–'}</Text>
              ))}
            </ListItem>
          )
        })}
      </View>
    </>
  )
}
