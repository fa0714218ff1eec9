import type { RankingFilter, RankingRow } from '@health-points/rules/api/rankings'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/ui/text'
import { useFormat } from '@/i18n/use-format'
import { useColors } from '@/theme/colors'
import { radius, size, space } from '@/theme/scales'
import { useIsLargeText } from '@/theme/text-scale'

interface RankRowProps {
  row: RankingRow
  mine: boolean
  /** Stays on screen, so it keeps short by leaving out a long nickname, and any name at large text. */
  pinned?: boolean
}

const PODIUM = 3
const MAX_PINNED_NICKNAME = 8

const styles = StyleSheet.create({
  row: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  pinned: { borderRadius: radius.field },
  wrapped: { flexWrap: 'wrap', justifyContent: 'space-between' },
  rank: { minWidth: 32, flexShrink: 0 },
  name: { flex: 1 },
  nameLine: { width: '100%' },
  steps: { flexShrink: 0 },
})

function isNameless(nickname: string, pinned = false): boolean {
  return pinned && nickname.length > MAX_PINNED_NICKNAME
}

export function RankRow({ row: { rank, nickname, steps }, mine, pinned }: RankRowProps): ReactNode {
  const { t } = useTranslation('ranking')
  const colors = useColors()
  const format = useFormat()
  const large = useIsLargeText()
  const shown = {
    rank: format.number(rank),
    nickname: mine ? t('you', { nickname }) : nickname,
    steps: format.number(steps),
  }
  const shortName = isNameless(nickname, pinned) ? t('justYou') : shown.nickname
  const name = <Text bold={mine} style={large ? styles.nameLine : styles.name}>{shortName}</Text>
  return (
    <View
      accessible
      role="group"
      aria-label={t('row', shown)}
      style={[
        styles.row,
        large && styles.wrapped,
        pinned && styles.pinned,
        mine && { backgroundColor: colors.accentTint },
      ]}
    >
      <Text
        variant="figure"
        centered
        color={mine || rank <= PODIUM ? 'accent' : 'secondary'}
        style={styles.rank}
      >
        {shown.rank}
      </Text>
      {!large && name}
      <Text bold style={styles.steps}>{t('steps', shown)}</Text>
      {large && !pinned && name}
    </View>
  )
}

export function PinnedRow({ me, month }: { me: RankingRow | null, month: RankingFilter['month'] }): ReactNode {
  const { t } = useTranslation('ranking')
  return (
    <View role="region" aria-label={t('myRank')}>
      {me && <RankRow row={me} mine pinned />}
      {!me && <Text variant="note" color="secondary" centered>{t(`unranked.${month}`)}</Text>}
    </View>
  )
}
