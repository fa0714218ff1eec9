import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { unansweredCode } from '@/api/transfer'
import { ClaimForm } from '@/components/transfer/claim-form'
import { Screen } from '@/components/ui/screen'
import { useUnanswered } from '@/hooks/use-unanswered'

export default function ClaimRoute(): ReactNode {
  const { t } = useTranslation('transfer')
  const leftUnanswered = useUnanswered(unansweredCode)
  return (
    <Screen back title={t('claim.title')}>
      {leftUnanswered !== undefined && <ClaimForm leftUnanswered={leftUnanswered} />}
    </Screen>
  )
}
