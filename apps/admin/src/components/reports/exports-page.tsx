import type { ExportSubject } from '@health-points/rules/api/reports'
import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import { STATUS_NAMES } from '@health-points/rules/api/reports'
import { Group } from '@mantine/core'
import { useTranslation } from 'react-i18next'
import { BALANCES_CSV, REDEMPTIONS_CSV } from '@/api/reports'
import { DownloadButton } from '@/components/ui/download-button'
import { Page } from '@/components/ui/page'
import { PagedTable } from '@/components/ui/paged-table'
import { useExportLog } from '@/hooks/queries/reports'
import { currentLanguage } from '@/i18n/i18n'
import { formatDay, formatInstant } from '@/lib/format'

function scopeOf(subject: ExportSubject, t: TFunction): string {
  if (subject.kind === 'survey-answers')
    return subject.title
  const { status, from = '', to = '', linkCode } = subject.kind === 'redemptions' ? subject.filter : {}
  const period = (from || to) && t('reports.period', { from: formatDay(from), to: formatDay(to) })
  return [status && STATUS_NAMES[status][currentLanguage()], period, linkCode].filter(Boolean).join(' · ') || t('reports.everything')
}

export function ExportsPage(): ReactNode {
  const { t } = useTranslation()
  const query = useExportLog()
  return (
    <Page title={t('reports.title')} description={t('reports.description')}>
      <Group>
        <DownloadButton url={BALANCES_CSV}>{t('reports.downloadBalances')}</DownloadButton>
        <DownloadButton url={REDEMPTIONS_CSV}>{t('reports.downloadRedemptions')}</DownloadButton>
      </Group>
      <PagedTable
        query={query}
        rowsOf={page => page.exports}
        rowKey={row => row.id}
        empty={t('reports.empty')}
        columns={[
          { header: t('reports.when'), cell: row => formatInstant(row.exportedAt) },
          { header: t('reports.who'), cell: row => row.officer },
          { header: t('reports.what'), cell: row => t(`reports.kinds.${row.subject.kind}`) },
          { header: t('reports.scope'), cell: row => scopeOf(row.subject, t) },
        ]}
      />
    </Page>
  )
}
