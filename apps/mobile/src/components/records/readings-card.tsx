import type { Day } from '@health-points/rules/days'
import type { VitalReading } from '@health-points/rules/vitals'
import type { ReactNode } from 'react'
import type { ReadingDraft } from '@/lib/readings/reading-form'
import type { DayLog, Marked } from '@/lib/records/day-log'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { useLanguage } from '@/i18n/language'
import { useFormat } from '@/i18n/use-format'
import { draftOf } from '@/lib/readings/reading-form'
import { summarise } from '@/lib/readings/summary'
import { space } from '@/theme/scales'
import { AddReading } from './add-reading'
import { Figure } from './figure'
import { UnsentMark } from './unsent-mark'

interface RowsProps {
  log: DayLog
  /** The screen holds the open form, so that midnight, which reloads the rows, cannot close it. */
  onOpen: (draft: ReadingDraft) => void
}

interface RowProps extends Pick<RowsProps, 'onOpen'> {
  reading: Marked<VitalReading>
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.lg, paddingBottom: space.lg },
})

// The compiler does not memoise the rows of a list, and a save changes only one.
const ReadingRow = memo(({ reading, onOpen }: RowProps): ReactNode => {
  const format = useFormat()
  const { name, figure, unit, extras } = summarise(reading, useLanguage())
  return (
    <ListRow divided title={`${format.time(reading.measuredAt)}  ${name}`} onPress={() => onOpen(draftOf(reading))}>
      <Row wrap align="baseline">
        <Figure value={figure} unit={unit} />
        {extras.map(extra => <Text key={extra} variant="note" color="secondary">{extra}</Text>)}
      </Row>
      <UnsentMark unsent={reading.unsent} />
    </ListRow>
  )
})

function DeletionRow({ reading }: { reading: VitalReading }): ReactNode {
  const { t } = useTranslation('records')
  const format = useFormat()
  const { name } = summarise(reading, useLanguage())
  return (
    <ListRow divided title={`${format.time(reading.measuredAt)}  ${name}`}>
      <Row wrap>
        <Badge icon="trash-outline" label={t('readings.deleted')} />
        <UnsentMark unsent />
      </Row>
    </ListRow>
  )
}

/** Newest first, so that a new reading appears at the top. Each opens for editing. */
export function ReadingRows({ log, onOpen }: RowsProps): ReactNode {
  return (
    <>
      {[...log.vitals].reverse().map(reading => <ReadingRow key={reading.id} reading={reading} onOpen={onOpen} />)}
      {log.deletions.map(reading => <DeletionRow key={reading.id} reading={reading} />)}
    </>
  )
}

export function ReadingsCard({ day, log, onOpen }: RowsProps & { day: Day }): ReactNode {
  const { t } = useTranslation('records')
  const hasNone = log.complete && log.vitals.length === 0
  return (
    <Card flush title={t('readings.title')}>
      <Column style={styles.top}>
        <AddReading day={day} onOpen={onOpen} />
        {hasNone && <Text variant="note" color="secondary">{t('readings.empty')}</Text>}
      </Column>
      <ReadingRows log={log} onOpen={onOpen} />
    </Card>
  )
}
