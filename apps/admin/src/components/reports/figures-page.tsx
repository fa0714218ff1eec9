import type { Cohort, MonthlyFigures } from '@health-points/rules/api/figures'
import type { StatementLine } from '@health-points/rules/figures'
import type { ReactNode } from 'react'
import {
  COHORT_HEADINGS,
  cohortNames,
  FEWEST_FOR_AVERAGE,
  statementOf,
  unexplained,
} from '@health-points/rules/figures'
import { Badge, Button, Flex, Group, NativeSelect, Stack, Table, Text, Title } from '@mantine/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { messageOf } from '@/api/client'
import { FIGURES_CSV } from '@/api/reports'
import { DataTable } from '@/components/ui/data-table'
import { DownloadButton } from '@/components/ui/download-button'
import { Failure } from '@/components/ui/failure'
import { Page } from '@/components/ui/page'
import { QueryView } from '@/components/ui/query-view'
import { useCeiling, useFigures, useRecount } from '@/hooks/queries/reports'
import { currentLanguage } from '@/i18n/i18n'
import { formatDay, formatInstant, formatNumber } from '@/lib/format'
import { CeilingCard } from './ceiling-card'

function StatementRows({ name, points, parts = [] }: StatementLine): ReactNode {
  const language = currentLanguage()
  return (
    <>
      <Table.Tr fw={700} bg="gray.0">
        <Table.Th scope="row">{name[language]}</Table.Th>
        <Table.Td ta="right">{formatNumber(points)}</Table.Td>
      </Table.Tr>
      {parts.map(part => (
        <Table.Tr key={part.name.en}>
          <Table.Th scope="row" fw={400} pl="xl">{part.name[language]}</Table.Th>
          <Table.Td ta="right">{formatNumber(part.points)}</Table.Td>
        </Table.Tr>
      ))}
    </>
  )
}

function Statement({ figures }: { figures: MonthlyFigures }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'reports.figures' })
  const difference = unexplained(figures)
  return (
    <Stack gap="xs" flex="2 1 320px">
      <Title order={2} size="h4">{t('points')}</Title>
      {difference !== 0 && <Failure message={t('unbalanced', { points: formatNumber(difference) })} />}
      <Table withTableBorder tabularNums horizontalSpacing="md">
        <Table.Tbody>{statementOf(figures).map(line => <StatementRows key={line.name.en} {...line} />)}</Table.Tbody>
      </Table>
      <Text size="sm" c="dimmed">{t('identity')}</Text>
    </Stack>
  )
}

function Cohorts({ cohorts }: { cohorts: Cohort[] }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'reports.figures' })
  const language = currentLanguage()
  const participants = cohorts.reduce((sum, cohort) => sum + cohort.participants, 0)
  const names = (['ageBand', 'sex'] as const).map(name => ({
    header: COHORT_HEADINGS[name][language],
    cell: (cohort: Cohort) => cohortNames(cohort)[name][language],
  }))
  const figures = (['participants', 'walkers', 'averageSteps'] as const).map(figure => ({
    header: COHORT_HEADINGS[figure][language],
    cell: (cohort: Cohort) => cohort[figure] === null ? '—' : formatNumber(cohort[figure]),
    numeric: true,
  }))
  return (
    <Stack gap="xs" flex="3 1 560px">
      <Title order={2} size="h4">{t('participants', { total: formatNumber(participants) })}</Title>
      <DataTable
        rows={cohorts}
        rowKey={cohort => `${cohort.ageBand} ${cohort.sex}`}
        empty={t('nobody')}
        columns={[...names, ...figures]}
      />
      <Text size="sm" c="dimmed">{t('tooFew', { fewest: FEWEST_FOR_AVERAGE })}</Text>
    </Stack>
  )
}

interface MonthPickerProps {
  figures: MonthlyFigures
  picked?: string
  onPick: (month: string) => void
}

function MonthPicker({ figures, picked, onPick }: MonthPickerProps): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'reports.figures' })
  return (
    <>
      <NativeSelect
        aria-label={t('month')}
        value={picked ?? figures.month}
        data={figures.months.map(value => ({ value, label: formatDay(value) }))}
        onChange={event => onPick(event.target.value)}
      />
      <Badge color={figures.final ? 'green' : 'yellow'}>{t(figures.final ? 'final' : 'provisional')}</Badge>
      <Text>{t('countedAt', { when: formatInstant(figures.countedAt) })}</Text>
    </>
  )
}

export function FiguresPage(): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'reports.figures' })
  const [month, setMonth] = useState<string>()
  const query = useFigures(month)
  const ceiling = useCeiling()
  const recount = useRecount()
  const shown = query.data
  return (
    <Page
      title={t('title')}
      description={t('description')}
      actions={shown && <DownloadButton url={FIGURES_CSV} params={{ month: shown.month }}>{t('csv')}</DownloadButton>}
    >
      <QueryView query={ceiling}>{today => <CeilingCard {...today} />}</QueryView>
      <Group>
        {shown && <MonthPicker figures={shown} picked={month} onPick={setMonth} />}
        {!shown?.final && (
          <Button variant="default" loading={recount.isPending} onClick={() => recount.mutate()}>{t('recount')}</Button>
        )}
      </Group>
      {recount.error && <Failure message={messageOf(recount.error)} />}
      <QueryView query={query}>
        {figures => (
          <Flex gap="xl" wrap="wrap">
            <Statement figures={figures} />
            <Cohorts cohorts={figures.cohorts} />
          </Flex>
        )}
      </QueryView>
    </Page>
  )
}
