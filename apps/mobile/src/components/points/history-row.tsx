import type { PointReason, PointRow } from '@health-points/rules/api/points'
import type { ReactNode } from 'react'
import type { IconName } from '@/components/ui/icon'
import { yearOf } from '@health-points/rules/days'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { useFormat } from '@/i18n/use-format'

const ICONS: Record<PointReason, IconName> = {
  steps: 'footsteps',
  vital: 'heart',
  meal: 'restaurant',
  checkup: 'medkit',
  event: 'calendar',
  survey: 'clipboard',
  course: 'map',
  adjustment: 'business',
  transfer: 'swap-horizontal',
}

export function HistoryRow({ row, thisYear }: { row: PointRow, thisYear: number }): ReactNode {
  const { day, reason, amount, steps, title } = row
  const { t } = useTranslation('points', { keyPrefix: 'reasons' })
  const format = useFormat()
  const date = yearOf(day) === thisYear ? format.day(day) : format.fullDay(day)
  const kind = t(reason === 'transfer' && amount > 0 ? 'returned' : reason)
  return (
    <ListRow
      icon={ICONS[reason]}
      title={title ?? (steps === null ? kind : t('stepTotal', { steps: format.number(steps) }))}
      detail={date}
      trailing={(
        <Text variant="figure" color={amount > 0 ? 'success' : 'text'} style={{ flexShrink: 0 }}>
          {format.signed(amount)}
        </Text>
      )}
    />
  )
}
