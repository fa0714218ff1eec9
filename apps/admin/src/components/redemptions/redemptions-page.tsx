import type { RedemptionFilter } from '@health-points/rules/api/reports'
import type { ReactNode } from 'react'
import { STATUS_NAMES } from '@health-points/rules/api/reports'
import { Badge } from '@mantine/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { REDEMPTIONS_CSV } from '@/api/reports'
import { CodeText } from '@/components/ui/code-text'
import { DownloadButton } from '@/components/ui/download-button'
import { Page } from '@/components/ui/page'
import { PagedTable } from '@/components/ui/paged-table'
import { useRedemptions } from '@/hooks/queries/reports'
import { currentLanguage } from '@/i18n/i18n'
import { formatInstant, formatNumber } from '@/lib/format'
import { ClaimCell } from './claim-cell'
import { FilterForm } from './filter-form'

const STATUS_COLOURS = { issued: 'blue', claimed: 'green', expired: 'gray' }

export function RedemptionsPage(): ReactNode {
  const { t } = useTranslation()
  const [filter, setFilter] = useState<RedemptionFilter>({})
  const query = useRedemptions(filter)
  return (
    <Page
      title={t('redemptions.title')}
      description={t('redemptions.description')}
      actions={<DownloadButton url={REDEMPTIONS_CSV} params={filter}>{t('redemptions.download')}</DownloadButton>}
    >
      <FilterForm onFilter={setFilter} />
      <PagedTable
        query={query}
        rowsOf={page => page.redemptions}
        rowKey={row => row.linkCode}
        empty={t('redemptions.empty')}
        columns={[
          { header: t('redemptions.linkCode'), cell: row => <CodeText code={row.linkCode} /> },
          { header: t('redemptions.nickname'), cell: row => row.nickname ?? t('redemptions.deleted') },
          { header: t('redemptions.points'), cell: row => formatNumber(row.points), numeric: true },
          { header: t('redemptions.issuedAt'), cell: row => formatInstant(row.issuedAt) },
          { header: t('redemptions.expiresAt'), cell: row => formatInstant(row.expiresAt) },
          { header: t('redemptions.status'), cell: row => <Badge color={STATUS_COLOURS[row.status]}>{STATUS_NAMES[row.status][currentLanguage()]}</Badge> },
          { header: t('redemptions.claim'), cell: row => <ClaimCell redemption={row} /> },
        ]}
      />
    </Page>
  )
}
