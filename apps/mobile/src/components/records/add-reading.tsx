import type { Day } from '@health-points/rules/days'
import type { VitalType } from '@health-points/rules/vitals'
import type { ReactNode } from 'react'
import type { IconName } from '@/components/ui/icon'
import type { ReadingDraft } from '@/lib/readings/reading-form'
import { dayOf } from '@health-points/rules/days'
import { VITAL_TYPES, VITALS } from '@health-points/rules/vitals'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { Touch } from '@/components/ui/touch'
import { useToday } from '@/hooks/use-today'
import { useLanguage } from '@/i18n/language'
import { clock } from '@/lib/clock'
import { newDraft } from '@/lib/readings/reading-form'
import { useColors } from '@/theme/colors'
import { radius, size, space } from '@/theme/scales'
import { useTextScale } from '@/theme/text-scale'

const ICONS: Record<VitalType, IconName> = { bp: 'heart', weight: 'scale', temp: 'thermometer' }

/** Above this text size, the three buttons share a line only without their pictures. */
const MAX_PICTURE_SCALE = 1.1

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: size.button + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.field,
  },
})

export function AddReading({ day, onOpen }: { day: Day, onOpen: (draft: ReadingDraft) => void }): ReactNode {
  const { t } = useTranslation('readings')
  const language = useLanguage()
  const colors = useColors()
  const today = useToday()
  const showsPictures = useTextScale() <= MAX_PICTURE_SCALE

  function open(type: VitalType): void {
    const nowMs = clock.now()
    // Just after waking, the screen's "today" can still be yesterday.
    onOpen(newDraft(type, day === today ? dayOf(nowMs) : day, nowMs))
  }

  return (
    <Row wrap align="stretch">
      {VITAL_TYPES.map((type) => {
        const name = VITALS[type].name[language]
        return (
          <Touch
            key={type}
            aria-label={t('add', { name: name.toLowerCase() })}
            onPress={() => open(type)}
            style={[styles.tile, { backgroundColor: colors.accentTint }]}
          >
            {showsPictures && <Icon name={ICONS[type]} color="accent" size={20} />}
            <Text bold centered color="accent">{name}</Text>
            <Icon name="add" color="accent" size={16} />
          </Touch>
        )
      })}
    </Row>
  )
}
