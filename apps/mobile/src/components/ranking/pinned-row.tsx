import type { RankingFilter, RankingRow } from '@health-points/rules/api/rankings'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from '@/components/ui/text'
import { RankRow } from './rank-row'

export function PinnedRow({ me, month }: { me: RankingRow | null, month: RankingFilter['month'] }): ReactNode {
  const { t } = useTranslation('ranking')
  return (
    <View role="region" aria-label={t('myRank')}>
      {me ? <RankRow row={me} mine pinned /> : <Text variant="note" color="secondary" centered>{t(`unranked.${month}`)}</Text>}
    </View>
  )
}
