import type { Checkup } from '@health-points/rules/api/checkups'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components/ui/badge'
import { Column } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { usePaymentText } from '@/hooks/use-payment-text'

const LOOKS = {
  pending: { tone: 'warning', icon: 'time' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
} as const

/** The status, with what the approval paid or why it was rejected. */
export function CheckupStatus({ checkup }: { checkup: Checkup }): ReactNode {
  const { t } = useTranslation('checkups')
  const { status, points, paidOnPhone, rejectionReason } = checkup
  const payment = usePaymentText({ awarded: points, paidOnPhone })
  return (
    <Column gap="xs" align="flex-start">
      {status !== 'unknown' && <Badge label={t(`statuses.${status}`)} {...LOOKS[status]} />}
      {status === 'approved' && <Text variant="note">{payment ?? t('unpaid')}</Text>}
      {rejectionReason !== null && <Text variant="note">{t('reason', { reason: rejectionReason })}</Text>}
    </Column>
  )
}
