import type { Redemption } from '@health-points/rules/api/redemptions'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { codeStateAt } from '@health-points/rules/redemptions'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Notice } from '@/components/ui/notice'
import { useNow } from '@/hooks/use-now'
import { useFormat } from '@/i18n/use-format'
import { useOutcome } from './transfer-words'

/** Older ones are in the history, unless they can still be used. */
const LATEST_SHOWN = 2

function TransferRow({ code, divided }: { code: Redemption, divided: boolean }): ReactNode {
  const { t } = useTranslation('points')
  const format = useFormat()
  const { state, label, icon, tone } = useOutcome(code)
  const until = t('transfers.until', { when: format.dayAndTime(code.expiresAt) })
  return (
    <ListRow
      divided={divided}
      icon={icon}
      tone={tone}
      title={t('amount', { amount: format.number(code.points) })}
      detail={state === 'issued' ? `${label}\n${until}` : label}
      onPress={() => router.push(`/points/code/${code.linkCode}`)}
    />
  )
}

export function Transfers({ query }: { query: UseQueryResult<Redemption[]> }): ReactNode {
  const { t } = useTranslation(['points', 'common'])
  const now = useNow()
  const shown = query.data?.filter((code, index) => index < LATEST_SHOWN || codeStateAt(code, now) === 'issued') ?? []
  return (
    <>
      {query.isError && (
        <Notice
          tone="warning"
          message={t(shown.length ? 'transfers.stale' : 'transfers.failed')}
          action={{ label: t('common:retry'), busy: query.isFetching, onPress: () => void query.refetch() }}
        />
      )}
      {shown.length > 0 && (
        <Card flush title={t('transfers.title')} testID="transfers">
          {shown.map((code, index) => <TransferRow key={code.linkCode} code={code} divided={index > 0} />)}
        </Card>
      )}
    </>
  )
}
