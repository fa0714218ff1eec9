import type { ListedRedemption } from '@health-points/rules/api/reports'
import type { ReactNode } from 'react'
import { groupCode } from '@health-points/rules/codes'
import { Text } from '@mantine/core'
import { useTranslation } from 'react-i18next'
import { markClaimed } from '@/api/reports'
import { ConfirmButton } from '@/components/ui/confirm-button'
import { formatInstant, formatNumber } from '@/lib/format'
import { notifyDone } from '@/lib/notify'

/** Who claimed the code and when, or the button that does so. */
export function ClaimCell({ redemption: { linkCode, points, status, claimedAt, claimedByOfficer } }: { redemption: ListedRedemption }): ReactNode {
  const { t } = useTranslation()
  if (claimedAt) {
    return (
      <>
        {formatInstant(claimedAt)}
        <Text size="sm" c="dimmed">{claimedByOfficer ?? t('redemptions.byOperator')}</Text>
      </>
    )
  }
  return status === 'issued' && (
    <ConfirmButton
      variant="default"
      size="xs"
      label={t('redemptions.markClaimed')}
      title={t('redemptions.confirmTitle')}
      body={t('redemptions.confirmBody', { code: groupCode(linkCode), points: formatNumber(points) })}
      onConfirm={() => markClaimed(linkCode).then(() => notifyDone(t('redemptions.marked')))}
    />
  )
}
