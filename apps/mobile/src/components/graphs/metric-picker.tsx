import type { ReactNode } from 'react'
import type { Metric } from '@/lib/graphs/metrics'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { Touch } from '@/components/ui/touch'
import { useLanguage } from '@/i18n/language'
import { METRICS } from '@/lib/graphs/metrics'
import { useColors } from '@/theme/colors'
import { radius, space } from '@/theme/scales'

const styles = StyleSheet.create({
  chip: {
    // Three to a line, or fewer where their names need the room.
    flexGrow: 1,
    minWidth: '31%',
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
  },
})

export function MetricPicker({ value, onChange }: { value: Metric, onChange: (metric: Metric) => void }): ReactNode {
  const { t } = useTranslation('graphs')
  const language = useLanguage()
  const colors = useColors()
  return (
    <Row wrap role="radiogroup" aria-label={t('metric')} align="stretch">
      {METRICS.map((metric) => {
        const checked = metric === value
        const paint = checked
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { backgroundColor: colors.card, borderColor: colors.hairline }
        return (
          <Touch
            key={metric.name.en}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(metric)}
            style={[styles.chip, paint]}
          >
            <Text variant="note" bold centered color={checked ? 'onFilled' : 'text'}>{metric.name[language]}</Text>
          </Touch>
        )
      })}
    </Row>
  )
}
