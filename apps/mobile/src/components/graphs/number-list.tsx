import type { ReactNode } from 'react'
import type { Slot } from '@/lib/graphs/series'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Figure } from '@/components/records/figure'
import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useFormat } from '@/i18n/use-format'
import { useColors } from '@/theme/colors'
import { space } from '@/theme/scales'

interface NumberListProps {
  slots: readonly Slot[]
  monthly: boolean
  unit: string
  spell: (values: readonly number[]) => string
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md, borderTopWidth: 1 },
})

/** The graph in words, newest first: each month's average, or every single reading with its time. */
export function NumberList({ slots, monthly, unit, spell }: NumberListProps): ReactNode {
  const { t } = useTranslation('records')
  const format = useFormat()
  const colors = useColors()
  const rows = slots.flatMap(({ firstDay, samples, means }) => {
    if (monthly)
      return means ? [{ key: firstDay, when: format.month(firstDay), values: means }] : []
    return samples.map(({ atMs, values }, index) => ({ key: `${firstDay} ${index}`, when: atMs ? format.dayAndTime(atMs) : format.day(firstDay), values }))
  }).reverse()
  return (
    <Card flush title={t(monthly ? 'graph.monthlyNumbers' : 'graph.numbers')}>
      <View role="list">
        {rows.map(({ key, when, values }) => (
          <Row key={key} accessible role="listitem" wrap spread gap="xs" style={[styles.row, { borderColor: colors.hairline }]}>
            <Text variant="note">{when}</Text>
            <Figure value={spell(values)} unit={unit} />
          </Row>
        ))}
      </View>
    </Card>
  )
}
