import type { Day } from '@health-points/rules/days'
import type { VitalType } from '@health-points/rules/vitals'
import type { ReactNode } from 'react'
import type { IconName } from '@/components/ui/icon'
import type { ReadingDraft } from '@/lib/readings/reading-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { Touch } from '@/components/ui/touch'
import { clock } from '@/lib/clock'
import { newDraft } from '@/lib/readings/reading-form'
import { useColors } from '@/theme/colors'
import { radius, space } from '@/theme/scales'

const TYPES: { type: VitalType, icon: IconName }[] = [
  { type: 'bp', icon: 'heart' },
  { type: 'weight', icon: 'scale' },
  { type: 'temp', icon: 'thermometer' },
]

const styles = StyleSheet.create({
  tile: { flexGrow: 1, maxWidth: '100%', alignItems: 'center', gap: space.xs, padding: space.md, borderRadius: radius.field },
})

export function AddReading({ day, onOpen }: { day: Day, onOpen: (draft: ReadingDraft) => void }): ReactNode {
  const { t } = useTranslation('records')
  const colors = useColors()
  return (
    <Row wrap align="stretch">
      {TYPES.map(({ type, icon }) => (
        <Touch key={type} aria-label={t(`readings.add.${type}`)} onPress={() => onOpen(newDraft(type, day, clock.now()))} style={[styles.tile, { backgroundColor: colors.accentTint }]}>
          <Row gap="xs">
            <Icon name="add" color="accent" size={18} />
            <Icon name={icon} color="accent" size={28} />
          </Row>
          <Text bold centered color="accent">{t(`names.${type}`)}</Text>
        </Touch>
      ))}
    </Row>
  )
}
