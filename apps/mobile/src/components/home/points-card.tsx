import type { Day } from '@health-points/rules/days'
import type { ReactNode } from 'react'
import type { DayLog } from '@/lib/records/day-log'
import { router } from 'expo-router'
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

interface PointsCardProps {
  today: Day
  earned: DayLog['points']
}

const SHARES = ['steps', 'vitals', 'meals', 'programmes'] as const

const styles = StyleSheet.create({
  today: { padding: space.lg },
})

function TodayPoints({ today, earned }: PointsCardProps): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'points' })
  const format = useFormat()
  const points = dayPoints(today, earned, usePoints().data?.history ?? [])
  return (
    <Column role="region" aria-label={t('today')} gap="sm" style={styles.today}>
      <Row wrap spread>
        <Text bold>{t('today')}</Text>
        <Figure variant="figureLarge" color="accent" value={format.number(points.total)} unit={t('unit')} />
      </Row>
      {points.total > 0 && (
        <Row wrap>
          {SHARES.filter(share => points[share] > 0).map(share => (
            <Badge
              key={share}
              tone={share === 'steps' ? undefined : 'accent'}
              label={t(share, { points: format.signed(points[share]) })}
            />
          ))}
        </Row>
      )}
      {points.steps > 0 && <Text variant="note" color="secondary">{t('expected')}</Text>}
    </Column>
  )
}

function Balance(): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'points' })
  const format = useFormat()
  const ledger = usePoints()
  const detail = ledger.data ? undefined : t('balanceUnknown')
  return (
    <ListRow divided title={t('balance')} detail={detail} onPress={() => router.navigate('/points')}>
      {ledger.data && <Figure variant="figureLarge" value={format.number(ledger.data.balance)} unit={t('unit')} />}
      <CachedTime query={ledger} />
    </ListRow>
  )
}

export function PointsCard(props: PointsCardProps): ReactNode {
  return (
    <Card flush>
      <TodayPoints {...props} />
      <Balance />
    </Card>
  )
}
