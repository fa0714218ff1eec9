import type { Language } from '@health-points/rules/problems'
import type { ReactNode } from 'react'
import { dayOf } from '@health-points/rules/days'
import { VITAL_TYPES } from '@health-points/rules/vitals'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { records } from '@/api/phone'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useHasArrived } from '@/hooks/queries/use-records'
import { useLanguage } from '@/i18n/language'
import { clock } from '@/lib/clock'
import { recordsCsv } from '@/lib/readings/records-csv'
import { shareCsv } from '@/lib/share'

const ALL_TIME = { from: '1900-01-01', to: '9998-12-31' }

async function shareRecords(language: Language): Promise<'shared' | 'empty'> {
  const [steps, meals, ...readings] = await Promise.all([
    records.stepDays(ALL_TIME),
    records.mealDays(ALL_TIME),
    ...VITAL_TYPES.map(type => records.vitals(type, ALL_TIME)),
  ])
  const csv = recordsCsv({ steps, meals, readings: readings.flat() }, language)
  if (csv === null)
    return 'empty'
  await shareCsv(`health-records-${dayOf(clock.now())}.csv`, csv)
  return 'shared'
}

export default function SaveRecordsRoute(): ReactNode {
  const { t } = useTranslation('readings', { keyPrefix: 'file' })
  const language = useLanguage()
  const isWhole = useHasArrived()
  const sharing = useMutation({ mutationFn: shareRecords })
  return (
    <Screen back title={t('title')}>
      <Card>
        <Text>{t('purpose')}</Text>
        <Text variant="note" color="secondary">{t('privacy')}</Text>
      </Card>
      {isWhole === false && <Notice tone="warning" message={t('incomplete')} />}
      {sharing.data === 'empty' && <Notice message={t('empty')} />}
      {sharing.isError && <Notice tone="danger" message={t('failed')} />}
      <Button
        icon="share-outline"
        label={t('share')}
        disabled={!isWhole}
        busy={sharing.isPending}
        onPress={() => sharing.mutate(language)}
      />
    </Screen>
  )
}
