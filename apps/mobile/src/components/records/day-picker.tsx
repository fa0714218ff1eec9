import type { Day } from '@health-points/rules/days'
import type { ReactNode } from 'react'
import { addDays, yearOf } from '@health-points/rules/days'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button, IconButton } from '@/components/ui/button'
import { DayField } from '@/components/ui/day-field'
import { Icon } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { Touch } from '@/components/ui/touch'
import { useFormat } from '@/i18n/use-format'

interface DayPickerProps {
  day: Day
  today: Day
  onChange: (day: Day) => void
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', justifyContent: 'center' },
})

export function DayPicker({ day, today, onChange }: DayPickerProps): ReactNode {
  const { t } = useTranslation('records')
  const format = useFormat()
  const [choosing, setChoosing] = useState(false)
  const name = yearOf(day) === yearOf(today) ? format.day(day) : format.fullDay(day)
  const step = (days: number): void => onChange(addDays(day, days))
  return (
    <Column gap="sm">
      <Row>
        <IconButton icon="chevron-back" label={t('day.previous')} onPress={() => step(-1)} />
        <Touch
          aria-label={t('day.choose', { day: name })}
          aria-expanded={choosing}
          onPress={() => setChoosing(!choosing)}
          style={styles.day}
        >
          <Text bold centered>{name}</Text>
          <Row gap="xs">
            <Icon name="calendar-outline" color="accent" size={18} />
            <Text variant="note" color="accent">{t(day === today ? 'day.today' : 'day.other')}</Text>
          </Row>
        </Touch>
        <IconButton icon="chevron-forward" label={t('day.next')} disabled={day >= today} onPress={() => step(1)} />
      </Row>
      {choosing && <DayField label={t('day.label')} value={day} max={today} onChange={onChange} />}
      {day !== today && <Button variant="outlined" label={t('day.backToToday')} onPress={() => onChange(today)} />}
    </Column>
  )
}
