import type { Checkup } from '@health-points/rules/api/checkups'
import type { ReactNode } from 'react'
import { CHECKUP_POINTS } from '@health-points/rules/checkups'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CheckupSheet } from '@/components/checkups/checkup-sheet'
import { CheckupStatus } from '@/components/checkups/checkup-status'
import { Button } from '@/components/ui/button'
import { ListRow } from '@/components/ui/list-row'
import { ListScreen } from '@/components/ui/list-screen'
import { EmptyView } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { useCheckups } from '@/hooks/queries/use-checkups'
import { useFormat } from '@/i18n/use-format'

export default function CheckupsScreen(): ReactNode {
  const { t } = useTranslation('checkups')
  const format = useFormat()
  const checkups = useCheckups()
  const [opened, setOpened] = useState<Checkup>()
  const listed = checkups.data?.find(({ id }) => id === opened?.id)
  return (
    <>
      <ListScreen
        back
        title={t('title')}
        query={checkups}
        items={checkups.data ?? []}
        keyOf={checkup => checkup.id}
        empty={<EmptyView icon="medkit-outline" title={t('none')} message={t('noneAdvice')} />}
        renderItem={checkup => (
          <ListRow title={format.fullDay(checkup.date)} detail={checkup.venue} onPress={() => setOpened(checkup)}>
            <CheckupStatus checkup={checkup} />
          </ListRow>
        )}
      >
        <Text color="secondary">{t('purpose', { points: CHECKUP_POINTS })}</Text>
        <Button icon="add" label={t('add')} onPress={() => router.push('/checkups/new')} />
      </ListScreen>
      {opened && <CheckupSheet checkup={listed ?? opened} isWithdrawn={!listed} onClose={() => setOpened(undefined)} />}
    </>
  )
}
