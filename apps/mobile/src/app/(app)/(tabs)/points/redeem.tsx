import type { Redemption } from '@health-points/rules/api/redemptions'
import type { ReactNode } from 'react'
import { SUSPENDED } from '@health-points/rules/redemptions'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { redeeming } from '@/api/redemptions'
import { BalanceCard } from '@/components/points/balance-card'
import { RedeemForm } from '@/components/points/redeem-form'
import { Notice } from '@/components/ui/notice'
import { QueryView } from '@/components/ui/query-view'
import { Screen } from '@/components/ui/screen'
import { useMe } from '@/hooks/queries/use-me'
import { usePoints } from '@/hooks/queries/use-points'
import { useLinkCodes } from '@/hooks/queries/use-redemptions'
import { useLostReply } from '@/hooks/use-lost-reply'
import { useLanguage } from '@/i18n/language'
import { feelSuccess } from '@/lib/haptics'

function showCode({ linkCode }: Redemption): void {
  feelSuccess()
  router.replace(`/points/code/${linkCode}`)
}

export default function RedeemRoute(): ReactNode {
  const { t } = useTranslation('points')
  const language = useLanguage()
  const points = usePoints()
  const isSuspended = useMe().data?.suspended
  const leftUnanswered = useLostReply(redeeming, showCode)
  // The list is what shows that a request with a lost reply was issued.
  useLinkCodes()
  return (
    <Screen back title={t('redeem.title')}>
      <QueryView query={points}>
        {({ balance }) => (
          <>
            <BalanceCard balance={balance} />
            {isSuspended && <Notice tone="warning" message={SUSPENDED.text[language]} />}
            {!isSuspended && leftUnanswered !== undefined && (
              <RedeemForm balance={balance} leftUnanswered={leftUnanswered} onIssued={showCode} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  )
}
