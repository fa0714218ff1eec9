import type { Day } from '@health-points/rules/days'
import type { ReactNode } from 'react'
import type { FieldWords } from './field'
import { DateTimePicker } from '@expo/ui/community/datetime-picker'
import { dayOf } from '@health-points/rules/days'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Platform } from 'react-native'
import { useFormat } from '@/i18n/use-format'
import { clock } from '@/lib/clock'
import { useColors } from '@/theme/colors'
import { Field } from './field'
import { Icon } from './icon'
import { Text } from './text'
import { Touch } from './touch'
import { useBoxStyle } from './use-box-style'

export interface DayFieldProps extends FieldWords {
  /** Empty until a day is chosen. */
  value: Day
  onChange: (day: Day) => void
  min?: Day
  max?: Day
}

// The picker shows days in the phone's zone, so a JST day travels as noon of the same date there.
function localNoon(day: Day): Date {
  return new Date(`${day}T12:00:00`)
}

function localDay(date: Date): Day {
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10)
}

// Android's calendar is a dialog. The iPhone's sits in the page, reports a turn of its month wheel as a change, and
// reports nothing for a tap on the day it already shows.
const IN_PAGE = Platform.OS === 'ios'

export function DayField({ value, onChange, min, max, ...words }: DayFieldProps): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const colors = useColors()
  // The day on which the calendar stands, while it is open.
  const [shown, setShown] = useState<Day | null>(null)
  const box = useBoxStyle({ invalid: Boolean(words.error), focused: shown !== null })
  const text = value ? format.fullDay(value) : t('chooseDay')
  const toggle = (): void => {
    Keyboard.dismiss()
    const start = value || dayOf(clock.now())
    setShown(shown ? null : start)
    if (IN_PAGE && !value)
      onChange(start)
  }
  return (
    <Field {...words}>
      <Touch aria-label={`${words.label}, ${text}`} aria-expanded={shown !== null} onPress={toggle} style={box}>
        <Icon name="calendar-outline" color="secondary" />
        <Text>{text}</Text>
      </Touch>
      {shown !== null && (
        <DateTimePicker
          display="inline"
          accentColor={colors.accent}
          value={localNoon(shown)}
          minimumDate={min ? localNoon(min) : undefined}
          maximumDate={max ? localNoon(max) : undefined}
          onDismiss={() => setShown(null)}
          onValueChange={(_, date) => {
            setShown(IN_PAGE ? localDay(date) : null)
            onChange(localDay(date))
          }}
        />
      )}
    </Field>
  )
}
