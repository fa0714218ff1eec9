import type { Adjustment, Member, Standing } from '@health-points/rules/api/members'
import type { ReactNode } from 'react'
import { adjustmentSchema } from '@health-points/rules/api/members'
import { typedPoints } from '@health-points/rules/typed-input'
import { Button, Group } from '@mantine/core'
import { useDisclosure } from '@mantine/hooks'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useNavigate } from 'react-router'
import { z } from 'zod'
import { adjustPoints, changeStanding, deleteMember, resetNickname } from '@/api/members'
import { ConfirmButton } from '@/components/ui/confirm-button'
import { SelectField, TextField } from '@/components/ui/fields'
import { FormDialog } from '@/components/ui/form-dialog'
import { useRequestId } from '@/hooks/use-request-id'
import { useSchemaForm } from '@/hooks/use-schema-form'
import { formatNumber } from '@/lib/format'
import { notifyDone } from '@/lib/notify'

const directionSchema = z.enum(['credit', 'debit'])

const typedAdjustment = z.object({ direction: directionSchema, points: typedPoints, reason: z.string() })
  .transform(({ direction, points, reason }) => ({ points: direction === 'debit' ? -points : points, reason }))
  .pipe(adjustmentSchema.omit({ requestId: true }))

function AdjustDialog({ member, onClose }: { member: Member, onClose: () => void }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'members.adjust' })
  const requestId = useRequestId()
  const form = useSchemaForm(typedAdjustment, { direction: 'credit', points: '', reason: '' })
  const save = useMutation({
    mutationFn: (change: Omit<Adjustment, 'requestId'>) => adjustPoints(member.id, { ...change, requestId }),
    onSuccess: () => notifyDone(),
  })
  const directions = directionSchema.options.map(value => ({ value, label: t(value) }))
  return (
    <FormDialog title={t('title')} form={form} onSubmit={save.mutateAsync} onClose={onClose}>
      <SelectField control={form.control} name="direction" label={t('direction')} data={directions} data-autofocus />
      <TextField control={form.control} name="points" label={t('points')} inputMode="numeric" />
      <TextField control={form.control} name="reason" label={t('reason')} description={t('reasonHelp')} />
    </FormDialog>
  )
}

function StandingButton({ member, flag }: { member: Member, flag: keyof Standing }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: `members.${flag}.${member[flag] ? 'undo' : 'do'}` })
  return (
    <ConfirmButton
      variant="default"
      label={t('label')}
      title={t('title')}
      body={t('body')}
      onConfirm={() => changeStanding(member.id, { [flag]: !member[flag] })}
    />
  )
}

export function MemberActions({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'members' })
  const navigate = useNavigate()
  const queryClient = useQueryClient()
  // A form that is given up after a lost reply may have been saved all the same.
  const [adjusting, { open, close }] = useDisclosure(false, { onClose: () => void queryClient.invalidateQueries() })
  return (
    <Group gap="sm">
      <Button onClick={open}>{t('adjust.title')}</Button>
      <ConfirmButton
        variant="default"
        label={t('reset.label')}
        title={t('reset.title')}
        body={t('reset.body')}
        onConfirm={() => resetNickname(member.id)}
      />
      {/* Keyed, so that an open question never turns into its opposite when a colleague was quicker. */}
      <StandingButton key={`hidden ${member.hidden}`} member={member} flag="hidden" />
      <StandingButton key={`suspended ${member.suspended}`} member={member} flag="suspended" />
      <ConfirmButton
        variant="outline"
        color="red"
        label={t('remove.label')}
        title={t('remove.title')}
        body={t('remove.body', { memberNumber: member.memberNumber, balance: formatNumber(member.balance) })}
        onConfirm={() => deleteMember(member.id).then(() => navigate('/residents'))}
      />
      {adjusting && <AdjustDialog member={member} onClose={close} />}
    </Group>
  )
}
