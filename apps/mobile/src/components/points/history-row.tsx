import type { PointRow } from '@health-points/rules/api/points'
import type { Redemption } from '@health-points/rules/api/redemptions'
import type { ReactNode } from 'react'
import type { IconName } from '@/components/ui/icon'
import { yearOf } from '@health-points/rules/days'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { useFormat } from '@/i18n/use-format'
import { useOutcome } from './transfer-words'

const ICONS: Record<PointRow['reason'], IconName> = {
  steps: 'footsteps',
  vital: 'heart',
  meal: 'restaurant',
  checkup: 'medkit',
  event: 'calendar',
  survey: 'clipboard',
  course: 'map',
  adjustment: 'business',
  transfer: 'swap-horizontal',
  unknown: 'ellipsis-horizontal',
}

function Outcome({ code }: { code: Redemption }): ReactNode {
  const { label, tone } = useOutcome(code)
  return <Text variant="note" color={tone}>{label}</Text>
}

export function HistoryRow({ row, thisYear }: { row: PointRow, thisYear: number }): ReactNode {
  const { day, reason, amount, steps, title, code } = row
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
    >
      {reason === 'adjustment' && <Text variant="note" color="secondary">{kind}</Text>}
      {code && amount < 0 && <Outcome code={code} />}
    </ListRow>
  )
}
