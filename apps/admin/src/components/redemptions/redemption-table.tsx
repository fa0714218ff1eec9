import type { ListedRedemption, RedemptionList } from '@health-points/rules/api/reports'
import type { ReactNode } from 'react'
import type { PagedQuery } from '@/hooks/use-paged-query'
import { STATUS_NAMES } from '@health-points/rules/api/reports'
import { groupCode } from '@health-points/rules/codes'
import { Badge, Text } from '@mantine/core'
import { useTranslation } from 'react-i18next'
import { markClaimed } from '@/api/reports'
import { CodeText } from '@/components/ui/code-text'
import { ConfirmButton } from '@/components/ui/confirm-button'
import { PagedTable } from '@/components/ui/paged-table'
import { currentLanguage } from '@/i18n/i18n'
import { formatInstant, formatNumber } from '@/lib/format'
import { notifyDone } from '@/lib/notify'

const STATUS_COLOURS = { issued: 'blue', claimed: 'green', expired: 'gray' }

function Owner({ nickname, memberNumber }: ListedRedemption): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      {nickname ?? t('redemptions.deleted')}
      <Text size="sm" c="dimmed">{memberNumber}</Text>
    </>
  )
}

function Status({ status }: ListedRedemption): ReactNode {
  return <Badge color={STATUS_COLOURS[status]}>{STATUS_NAMES[status][currentLanguage()]}</Badge>
}

/** Who claimed the code and when, or the button that does so. */
function Claim({ linkCode, points, status, claimedAt, claimedByOfficer }: ListedRedemption): ReactNode {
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

export function RedemptionTable({ query }: { query: PagedQuery<RedemptionList> }): ReactNode {
  const { t } = useTranslation()
  return (
    <PagedTable
      query={query}
      rowsOf={page => page.redemptions}
      rowKey={row => row.linkCode}
      empty={t('redemptions.empty')}
      columns={[
        { header: t('redemptions.linkCode'), cell: row => <CodeText code={row.linkCode} /> },
        { header: t('redemptions.owner'), cell: row => <Owner {...row} /> },
        { header: t('redemptions.points'), cell: row => formatNumber(row.points), numeric: true },
        { header: t('redemptions.issuedAt'), cell: row => formatInstant(row.issuedAt) },
        { header: t('redemptions.expiresAt'), cell: row => formatInstant(row.expiresAt) },
        { header: t('redemptions.status'), cell: row => <Status {...row} /> },
        { header: t('redemptions.claim'), cell: row => <Claim {...row} /> },
      ]}
    />
  )
}
