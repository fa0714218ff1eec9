import type { Day } from '@health-points/rules/days'
import type { ReactNode } from 'react'
import type { DayPoints } from '@/lib/home/day-points'
import type { DayLog } from '@/lib/records/record-reads'
import { router } from 'expo-router'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Figure } from '@/components/records/figure'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { CachedTime } from '@/components/ui/query-view'
import { Text } from '@/components/ui/text'
import { usePoints } from '@/hooks/queries/use-points'
import { useFormat } from '@/i18n/use-format'
import { dayPoints } from '@/lib/home/day-points'
import { space } from '@/theme/scales'

const SHARES = ['steps', 'vitals', 'meals', 'programmes'] as const

const styles = StyleSheet.create({
  today: { padding: space.lg },
})

// Most saves change no points, and then draw nothing here.
const TodayPoints = memo((points: DayPoints): ReactNode => {
  const { t } = useTranslation('home')
  const format = useFormat()
  return (
    <Column role="region" aria-label={t('points.today')} gap="sm" style={styles.today}>
      <Row wrap spread>
        <Text bold>{t('points.today')}</Text>
        <Figure variant="figureLarge" color="accent" value={format.number(points.total)} unit={t('points.unit')} />
      </Row>
      {points.total > 0 && (
        <Row wrap>
          {SHARES.filter(share => points[share] > 0).map(share => <Badge key={share} tone={share === 'steps' ? undefined : 'accent'} label={t(`points.${share}`, { points: format.signed(points[share]) })} />)}
        </Row>
      )}
      {points.steps > 0 && <Text variant="note" color="secondary">{t('points.expected')}</Text>}
    </Column>
  )
})

function Balance(): ReactNode {
  const { t } = useTranslation('home')
  const format = useFormat()
  const ledger = usePoints()
  return (
    <ListRow divided title={t('points.balance')} detail={ledger.data ? undefined : t('points.balanceUnknown')} onPress={() => router.navigate('/points')}>
      {ledger.data && <Figure variant="figureLarge" value={format.number(ledger.data.balance)} unit={t('points.unit')} />}
      <CachedTime query={ledger} />
    </ListRow>
  )
}

export function PointsCard({ today, records }: { today: Day, records: DayLog }): ReactNode {
  const history = usePoints().data?.history ?? []
  return (
    <Card flush>
      <TodayPoints {...dayPoints(today, records, history)} />
      <Balance />
    </Card>
  )
}
