import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { unansweredAmount } from '@/api/redemptions'
import { BalanceCard } from '@/components/points/balance-card'
import { RedeemForm } from '@/components/points/redeem-form'
import { QueryView } from '@/components/ui/query-view'
import { Screen } from '@/components/ui/screen'
import { usePoints } from '@/hooks/queries/use-points'
import { useUnanswered } from '@/hooks/use-unanswered'

export default function RedeemRoute(): ReactNode {
  const { t } = useTranslation('points')
  const points = usePoints()
  const leftUnanswered = useUnanswered(unansweredAmount)
  return (
    <Screen back title={t('redeem.title')}>
      <QueryView query={points}>
        {({ balance }) => (
          <>
            <BalanceCard balance={balance} />
            {leftUnanswered !== undefined && <RedeemForm balance={balance} leftUnanswered={leftUnanswered} />}
          </>
        )}
      </QueryView>
    </Screen>
  )
}
