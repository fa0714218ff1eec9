import type { ListedTeam, TeamKind } from '@health-points/rules/api/teams'
import type { ReactNode } from 'react'
import { teamNameBodySchema } from '@health-points/rules/api/teams'
import { useTranslation } from 'react-i18next'
import { TextField } from '@/components/ui/fields'
import { FormDialog } from '@/components/ui/form-dialog'
import { useSaveTeam } from '@/hooks/queries/teams'
import { useSchemaForm } from '@/hooks/use-schema-form'

export function TeamDialog(
  { kind, team, onClose }: { kind: TeamKind, team?: ListedTeam, onClose: () => void },
): ReactNode {
  const { t } = useTranslation()
  const form = useSchemaForm(teamNameBodySchema, { name: team?.name ?? '' })
  const save = useSaveTeam(kind, team?.id)
  const title = team ? t('teams.rename') : t(`teams.${kind}.add`)
  return (
    <FormDialog title={title} form={form} onSubmit={save.mutateAsync} onClose={onClose}>
      <TextField control={form.control} name="name" label={t('teams.name')} data-autofocus />
    </FormDialog>
  )
}
