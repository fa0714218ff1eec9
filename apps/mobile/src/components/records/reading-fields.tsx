import type { VitalType } from '@health-points/rules/vitals'
import type { ReactNode } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import type { ParsedReading, TypedReading } from '@/lib/readings/reading-form'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { READING_FORMS } from '@/lib/readings/reading-form'
import { useTextScale } from '@/theme/text-scale'

interface ReadingFieldsProps {
  form: UseFormReturn<TypedReading, unknown, ParsedReading>
  type: VitalType
  autoFocus: boolean
  onSubmit: () => void
}

/** Room for three digits and "mmHg". */
const BOX_WIDTH = 150

/** The boxes stand two to a line where they fit, which keeps the whole form above the number pad. */
export function ReadingFields({ form, type, autoFocus, onSubmit }: ReadingFieldsProps): ReactNode {
  const { t } = useTranslation('records')
  const { control, getFieldState, setFocus, subscribe, trigger } = form
  const { boxes } = READING_FORMS[type]
  const cell = { flexGrow: 1, flexShrink: 1, flexBasis: BOX_WIDTH * useTextScale() }

  // The order of the two pressures is reported at the upper one, and can be put right at the lower.
  useEffect(() => subscribe({
    name: 'value2',
    formState: { values: true },
    callback: ({ name }) => name === 'value2' && getFieldState('value1').invalid && void trigger('value1'),
  }), [getFieldState, subscribe, trigger])

  return (
    <Column gap="sm">
      <Row wrap gap="md" align="flex-start">
        {boxes.map(({ name, label, measure, optional }, index) => {
          const next = boxes[index + 1]
          return (
            <View key={name} style={cell}>
              <TextField
                control={control}
                name={name}
                label={t(`names.${label}`)}
                unit={t(`units.${label}`)}
                optional={optional}
                keypad={measure.decimals ? 'decimal' : 'whole'}
                autoFocus={autoFocus && index === 0}
                enterKeyHint={next ? 'next' : 'done'}
                submitBehavior="submit"
                onSubmitEditing={next ? () => setFocus(next.name) : onSubmit}
              />
            </View>
          )
        })}
        <View style={cell}>
          <TextField control={control} name="time" label={t('readings.time')} keypad="whole" selectTextOnFocus enterKeyHint="done" onSubmitEditing={onSubmit} />
        </View>
      </Row>
      <Text variant="note" color="secondary">{t('readings.timeHint')}</Text>
    </Column>
  )
}
