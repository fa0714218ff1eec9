import type { PointRow } from '@health-points/rules/api/points'
import type { ReactNode } from 'react'
import { REASON_NAMES } from '@health-points/rules/api/points'
import { Stack, Tabs } from '@mantine/core'
import { useTranslation } from 'react-i18next'
import { fetchMemberCodes, fetchMemberPoints, fetchMemberSteps } from '@/api/members'
import { RedemptionTable } from '@/components/redemptions/redemption-table'
import { CodeText } from '@/components/ui/code-text'
import { PagedTable } from '@/components/ui/paged-table'
import { usePagedQuery } from '@/hooks/use-paged-query'
import { currentLanguage } from '@/i18n/i18n'
import { formatDay, formatInstant, formatNumber } from '@/lib/format'

function Ledger({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'members.records' })
  const detailOf = ({ code, steps, title }: PointRow): ReactNode => {
    if (code)
      return <CodeText code={code.linkCode} />
    return steps === null ? title : t('stepCount', { steps: formatNumber(steps) })
  }
  return (
    <PagedTable
      query={usePagedQuery(['member-points', id], cursor => fetchMemberPoints(id, cursor))}
      rowsOf={page => page.history}
      rowKey={row => row.id}
      empty={t('none')}
      columns={[
        { header: t('day'), cell: row => formatDay(row.day) },
        { header: t('reason'), cell: row => REASON_NAMES[row.reason][currentLanguage()] },
        { header: t('detail'), cell: detailOf },
        { header: t('points'), cell: row => formatNumber(row.amount), numeric: true },
      ]}
    />
  )
}

function StepDays({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'members.records' })
  return (
    <PagedTable
      query={usePagedQuery(['member-steps', id], cursor => fetchMemberSteps(id, cursor))}
      rowsOf={page => page.days}
      rowKey={day => day.date}
      empty={t('none')}
      columns={[
        { header: t('day'), cell: day => formatDay(day.date) },
        { header: t('steps'), cell: day => formatNumber(day.steps), numeric: true },
        { header: t('source'), cell: day => t(`sources.${day.source}`) },
        { header: t('receivedAt'), cell: day => formatInstant(day.receivedAt) },
        { header: t('inTime'), cell: day => t(day.counted ? 'counted' : 'notCounted') },
      ]}
    />
  )
}

function LinkCodes({ id }: { id: string }): ReactNode {
  return <RedemptionTable query={usePagedQuery(['member-codes', id], cursor => fetchMemberCodes(id, cursor))} />
}

export function MemberRecords({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'members.records' })
  return (
    <Tabs defaultValue="ledger" keepMounted={false}>
      <Tabs.List mb="md">
        <Tabs.Tab value="ledger">{t('ledger')}</Tabs.Tab>
        <Tabs.Tab value="steps">{t('steps')}</Tabs.Tab>
        <Tabs.Tab value="codes">{t('codes')}</Tabs.Tab>
      </Tabs.List>
      <Tabs.Panel value="ledger"><Stack><Ledger id={id} /></Stack></Tabs.Panel>
      <Tabs.Panel value="steps"><Stack><StepDays id={id} /></Stack></Tabs.Panel>
      <Tabs.Panel value="codes"><Stack><LinkCodes id={id} /></Stack></Tabs.Panel>
    </Tabs>
  )
}
