import type { Day } from '@health-points/rules/days'
import type { VitalReading } from '@health-points/rules/vitals'
import type { ReactNode } from 'react'
import type { ReadingDraft } from '@/lib/readings/reading-form'
import type { Marked } from '@/lib/records/record-reads'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { useFormat } from '@/i18n/use-format'
import { draftOf } from '@/lib/readings/reading-form'
import { space } from '@/theme/scales'
import { AddReading } from './add-reading'
import { Figure } from './figure'
import { UnsentMark } from './unsent-mark'

interface ReadingsCardProps {
  title: string
  day: Day
  readings: readonly Marked<VitalReading>[]
  /** Shown while the day has no reading. */
  advice: string
  /** The screen holds the open form, so that midnight, which reloads this card, cannot close it. */
  onOpen: (draft: ReadingDraft) => void
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.lg, paddingBottom: space.lg },
})

// The compiler does not memoise the rows of a list, and a save changes only one.
const ReadingRow = memo(({ reading, onOpen }: { reading: Marked<VitalReading> } & Pick<ReadingsCardProps, 'onOpen'>): ReactNode => {
  const { t } = useTranslation('records')
  const format = useFormat()
  const isPressure = reading.type === 'bp'
  return (
    <ListRow divided title={`${format.time(reading.measuredAt)}  ${t(`names.${reading.type}`)}`} onPress={() => onOpen(draftOf(reading))}>
      <Row wrap align="baseline">
        <Figure value={isPressure ? `${reading.value1}/${reading.value2}` : format.number(reading.value1, 1)} unit={t(`units.${reading.type}`)} />
        {isPressure && Boolean(reading.value3) && <Text variant="note" color="secondary">{`${t('names.pulse')} ${reading.value3}`}</Text>}
      </Row>
      <UnsentMark unsent={reading.unsent} />
    </ListRow>
  )
})

/** A day's readings, newest first so that a new one appears right under the buttons. Each opens for editing. */
export function ReadingsCard({ title, day, readings, advice, onOpen }: ReadingsCardProps): ReactNode {
  return (
    <Card flush title={title}>
      <Column style={styles.top}>
        <AddReading day={day} onOpen={onOpen} />
        {readings.length === 0 && <Text variant="note" color="secondary">{advice}</Text>}
      </Column>
      {[...readings].reverse().map(reading => <ReadingRow key={reading.id} reading={reading} onOpen={onOpen} />)}
    </Card>
  )
}
