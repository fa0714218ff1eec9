import type { VitalField, VitalType } from '@health-points/rules/vitals'
import type { ReactNode } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import type { ParsedReading, TypedReading } from '@/lib/readings/reading-form'
import { VITALS } from '@health-points/rules/vitals'
import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { useLanguage } from '@/i18n/language'
import { isFullyTyped } from '@/lib/readings/reading-form'
import { size, space } from '@/theme/scales'
import { useTextScale } from '@/theme/text-scale'

export type ReadingForm = UseFormReturn<TypedReading, unknown, ParsedReading>

interface ReadingFieldsProps {
  form: ReadingForm
  type: VitalType
  autoFocus: boolean
  onSubmit: () => void
}

/** Room for three digits at normal text size, with "mmHg" and without. */
const BOX_WITH_UNIT = 150
const BARE_BOX = 100

/** Moves on from a box that can take no further digit. Gives the handler of the keyboard's own Next or Done key. */
function useBoxOrder(form: ReadingForm, fields: VitalField[], onSubmit: () => void): (index: number) => void {
  const { getValues, setFocus, subscribe } = form
  const justMovedRef = useRef(false)

  useEffect(() => subscribe({
    formState: { values: true },
    callback({ type, name, values }) {
      const index = fields.findIndex(({ key }) => key === name)
      const [field, next] = [fields[index], fields[index + 1]]
      if (type !== 'change' || !field)
        return
      const movesOn = next !== undefined && !values[next.key] && isFullyTyped(field, values[field.key] ?? '')
      justMovedRef.current = movesOn
      if (movesOn)
        setFocus(next.key)
    },
  }), [fields, setFocus, subscribe])

  return (index) => {
    // Someone who presses Next out of habit means the box that they have just been moved to.
    const isAlreadyThere = justMovedRef.current && !getValues(fields[index]!.key)
    const next = fields[index + 1]
    justMovedRef.current = false
    if (isAlreadyThere)
      return
    if (next)
      setFocus(next.key)
    else
      onSubmit()
  }
}

/** The boxes stand two to a line, which keeps both pressures above the number pad. */
export function ReadingFields({ form, type, autoFocus, onSubmit }: ReadingFieldsProps): ReactNode {
  const { t } = useTranslation('readings')
  const language = useLanguage()
  const { control, getFieldState, subscribe, trigger } = form
  const { fields } = VITALS[type]
  const leaveBox = useBoxOrder(form, fields, onSubmit)

  const scale = useTextScale()
  const halfLine = (Math.min(useWindowDimensions().width, size.column) - 2 * space.lg - space.md) / 2
  const unitsInBoxes = fields.length === 1 || BOX_WITH_UNIT * scale <= halfLine
  const cell = { flexGrow: 1, flexShrink: 1, flexBasis: (unitsInBoxes ? BOX_WITH_UNIT : BARE_BOX) * scale }
  const units = [...new Set(fields.map(field => field.unitIn[language]))].join(', ')

  // The order of the two pressures is reported at the upper one, and can be put right at the lower.
  useEffect(() => subscribe({
    name: 'value2',
    formState: { values: true },
    callback: ({ name }) => name === 'value2' && getFieldState('value1').invalid && void trigger('value1'),
  }), [getFieldState, subscribe, trigger])

  return (
    <Column gap="sm">
      <Row wrap gap="md" align="flex-start">
        {fields.map(({ key, name, unitIn, decimals, optional }, index) => (
          <View key={key} style={cell}>
            <TextField
              control={control}
              name={key}
              label={name[language]}
              unit={unitsInBoxes ? unitIn[language] : undefined}
              optional={optional}
              keypad={decimals ? 'decimal' : 'whole'}
              autoFocus={autoFocus && index === 0}
              enterKeyHint={index < fields.length - 1 ? 'next' : 'done'}
              submitBehavior="submit"
              // The browser build knows only this older name for it.
              blurOnSubmit={false}
              onSubmitEditing={() => leaveBox(index)}
            />
          </View>
        ))}
        <View style={cell}>
          <TextField
            selectTextOnFocus
            control={control}
            name="time"
            label={t('time')}
            keypad="whole"
            enterKeyHint="done"
            onSubmitEditing={onSubmit}
          />
        </View>
      </Row>
      <Text variant="note" color="secondary">{t('timeHint')}</Text>
      {!unitsInBoxes && <Text variant="note" color="secondary">{t('units', { units })}</Text>}
    </Column>
  )
}
