import type { Checkup } from '@health-points/rules/api/checkups'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components/ui/badge'
import { Column } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'

const LOOKS = {
  pending: { tone: 'warning', icon: 'time' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
} as const

/** The status, with what the approval paid or why it was rejected. */
export function CheckupStatus({ checkup: { status, points, rejectionReason } }: { checkup: Checkup }): ReactNode {
  const { t } = useTranslation('checkups')
  return (
    <Column gap="xs" align="flex-start">
      {status !== 'unknown' && <Badge label={t(`statuses.${status}`)} {...LOOKS[status]} />}
      {status === 'approved' && <Text variant="note">{points ? t('paid', { points }) : t('unpaid')}</Text>}
      {rejectionReason !== null && <Text variant="note">{t('reason', { reason: rejectionReason })}</Text>}
    </Column>
  )
}
