import type { ReactNode } from 'react'
import { dayOf, yearOf } from '@health-points/rules/days'
import { STEP_GOAL } from '@health-points/rules/steps'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { BalanceCard } from '@/components/points/balance-card'
import { HistoryRow } from '@/components/points/history-row'
import { Transfers } from '@/components/points/transfers'
import { Button } from '@/components/ui/button'
import { ListScreen } from '@/components/ui/list-screen'
import { EmptyView } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { usePoints } from '@/hooks/queries/use-points'
import { useLinkCodes } from '@/hooks/queries/use-redemptions'
import { useFormat } from '@/i18n/use-format'

export default function PointsRoute(): ReactNode {
  const { t } = useTranslation(['points', 'common'])
  const format = useFormat()
  const points = usePoints()
  const codes = useLinkCodes()
  const thisYear = yearOf(dayOf(points.dataUpdatedAt))
  const howToEarn = t('empty.message', { steps: format.number(STEP_GOAL) })
  return (
    <ListScreen
      timed
      title={t('common:tabs.points')}
      query={points}
      onRefresh={() => Promise.all([points.refetch(), codes.refetch()])}
      items={points.data?.history ?? []}
      keyOf={row => row.id}
      renderItem={row => <HistoryRow row={row} thisYear={thisYear} />}
      empty={<EmptyView icon="footsteps-outline" title={t('empty.title')} message={howToEarn} />}
    >
      {points.data && (
        <>
          <BalanceCard balance={points.data.balance}>
            <Text variant="note" color="secondary">{t('worth')}</Text>
            <Button label={t('redeem.title')} onPress={() => router.push('/points/redeem')} />
          </BalanceCard>
          <Transfers query={codes} />
          <Text variant="heading">{t('history')}</Text>
        </>
      )}
    </ListScreen>
  )
}
