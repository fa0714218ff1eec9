import type { ListedTeam, TeamKind } from '@health-points/rules/api/teams'
import type { ReactNode } from 'react'
import { teamKindSchema } from '@health-points/rules/api/teams'
import { Button, Stack, Tabs } from '@mantine/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CodeText } from '@/components/ui/code-text'
import { Page } from '@/components/ui/page'
import { PagedTable } from '@/components/ui/paged-table'
import { useTeams } from '@/hooks/queries/teams'
import { formatNumber } from '@/lib/format'
import { TeamDialog } from './team-dialog'

function TeamsTable({ kind, onRename }: { kind: TeamKind, onRename: (team: ListedTeam) => void }): ReactNode {
  const { t } = useTranslation()
  return (
    <PagedTable
      query={useTeams(kind)}
      rowsOf={page => page.teams}
      rowKey={team => team.id}
      empty={t(`teams.${kind}.empty`)}
      columns={[
        { header: t('teams.name'), cell: team => team.name },
        { header: t('teams.joinCode'), cell: team => <CodeText code={team.joinCode} /> },
        { header: t('teams.members'), cell: team => formatNumber(team.members), numeric: true },
        {
          header: t('common.actions'),
          cell: team => (
            <Button
              variant="default"
              size="xs"
              aria-label={t('teams.renameOf', { name: team.name })}
              onClick={() => onRename(team)}
            >
              {t('teams.rename')}
            </Button>
          ),
        },
      ]}
    />
  )
}

export function TeamsPage(): ReactNode {
  const { t } = useTranslation()
  const [kind, setKind] = useState<TeamKind>('company')
  const [editing, setEditing] = useState<{ team?: ListedTeam }>()
  const add = <Button onClick={() => setEditing({})}>{t(`teams.${kind}.add`)}</Button>
  return (
    <Page title={t('teams.title')} description={t('teams.description')} actions={add}>
      <Tabs value={kind} onChange={value => setKind(teamKindSchema.parse(value))}>
        <Tabs.List mb="md">
          {teamKindSchema.options.map(option => (
            <Tabs.Tab key={option} value={option}>
              {t(`teams.${option}.title`)}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value={kind}>
          <Stack><TeamsTable kind={kind} onRename={team => setEditing({ team })} /></Stack>
        </Tabs.Panel>
      </Tabs>
      {editing && <TeamDialog kind={kind} team={editing.team} onClose={() => setEditing(undefined)} />}
    </Page>
  )
}
