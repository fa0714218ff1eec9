import type { ActKind, LoggedAct } from '@health-points/rules/api/officer-log'
import type { ExportSubject, RedemptionFilter } from '@health-points/rules/api/reports'
import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import { actKindSchema } from '@health-points/rules/api/officer-log'
import { STATUS_NAMES } from '@health-points/rules/api/reports'
import { NativeSelect, Text } from '@mantine/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BALANCES_CSV } from '@/api/reports'
import { DownloadButton } from '@/components/ui/download-button'
import { Page } from '@/components/ui/page'
import { PagedTable } from '@/components/ui/paged-table'
import { useLog } from '@/hooks/queries/reports'
import { currentLanguage } from '@/i18n/i18n'
import { formatDay, formatInstant, formatNumber } from '@/lib/format'

const BALANCE_ACTS: readonly ActKind[] = [
  'checkup-approved',
  'attendance-marked',
  'points-adjusted',
  'resident-suspended',
  'resident-deleted',
]

function describeFilter(filter: RedemptionFilter, t: TFunction): string {
  const { status, from, to, claimedFrom, claimedTo, linkCode } = filter
  function period(kind: 'issued' | 'claimed', first = '', last = ''): string {
    return (first || last) && t(`reports.periods.${kind}`, { from: formatDay(first), to: formatDay(last) })
  }
  const statusName = status && STATUS_NAMES[status][currentLanguage()]
  const parts = [statusName, period('issued', from, to), period('claimed', claimedFrom, claimedTo), linkCode]
  return parts.filter(Boolean).join(' · ') || t('reports.everything')
}

function scopeOf(subject: ExportSubject, t: TFunction): string {
  switch (subject.kind) {
    case 'redemptions': return describeFilter(subject.filter, t)
    case 'survey-answers': return subject.title
    case 'figures': return formatDay(subject.month)
    case 'balances': return t('reports.everything')
  }
}

function Subject({ title, memberNumber, exported }: LoggedAct): ReactNode {
  const { t } = useTranslation()
  const member = memberNumber === null ? null : t('reports.member', { number: memberNumber })
  const lines = exported ? [t(`reports.exports.${exported.kind}`), scopeOf(exported, t)] : [title, member]
  const [first, second] = lines.filter(Boolean)
  return (
    <>
      {first}
      <Text size="sm" c="dimmed">{second}</Text>
    </>
  )
}

function shown(value: LoggedAct['before']): string {
  return typeof value === 'number' ? formatNumber(value) : value ?? '—'
}

function changeOf({ kind, before, after }: LoggedAct, t: TFunction): string {
  if (before === null && after === null)
    return ''
  const change = `${shown(before)} → ${shown(after)}`
  return BALANCE_ACTS.includes(kind) ? t('reports.ofBalance', { change }) : change
}

export function LogPage(): ReactNode {
  const { t } = useTranslation()
  const [kind, setKind] = useState<ActKind>()
  const query = useLog(kind)
  const kinds = actKindSchema.options.map(value => ({ value, label: t(`reports.acts.${value}`) }))
  return (
    <Page
      title={t('reports.title')}
      description={t('reports.description')}
      actions={<DownloadButton url={BALANCES_CSV}>{t('reports.downloadBalances')}</DownloadButton>}
    >
      <NativeSelect
        w={300}
        label={t('reports.what')}
        data={[{ value: '', label: t('reports.everything') }, ...kinds]}
        onChange={event => setKind(actKindSchema.safeParse(event.target.value).data)}
      />
      <PagedTable
        query={query}
        rowsOf={page => page.acts}
        rowKey={row => row.id}
        empty={t('reports.empty')}
        columns={[
          { header: t('reports.when'), cell: row => formatInstant(row.actedAt) },
          { header: t('reports.who'), cell: row => row.officer },
          { header: t('reports.what'), cell: row => t(`reports.acts.${row.kind}`) },
          { header: t('reports.subject'), cell: row => <Subject {...row} /> },
          { header: t('reports.change'), cell: row => changeOf(row, t) },
          { header: t('reports.reason'), cell: row => row.reason },
        ]}
      />
    </Page>
  )
}
