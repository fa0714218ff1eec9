import type { CheckupClaim, CheckupDecision } from '@health-points/rules/api/checkups'
import type { ReactNode } from 'react'
import { rejectionReasonSchema } from '@health-points/rules/checkups'
import { Button, Group } from '@mantine/core'
import { useDisclosure } from '@mantine/hooks'
import { useTranslation } from 'react-i18next'
import { useNavigate } from 'react-router'
import { z } from 'zod'
import { useDecideCheckup } from '@/hooks/queries/checkups'
import { useSchemaForm } from '@/hooks/use-schema-form'
import { notifyDone } from '@/lib/notify'
import { ConfirmButton } from '../ui/confirm-button'
import { LongTextField } from '../ui/fields'
import { FormDialog } from '../ui/form-dialog'

const rejectionForm = z.object({ reason: rejectionReasonSchema })

function RejectionDialog({ onReject, onClose }: { onReject: (reason: string) => Promise<void>, onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  const form = useSchemaForm(rejectionForm, { reason: '' })
  return (
    <FormDialog title={t('checkups.rejectTitle')} form={form} submitLabel={t('checkups.reject')} onSubmit={({ reason }) => onReject(reason)} onClose={onClose}>
      <LongTextField control={form.control} name="reason" label={t('checkups.reason')} description={t('checkups.reasonHelp')} data-autofocus />
    </FormDialog>
  )
}

export function DecisionButtons({ checkup }: { checkup: CheckupClaim }): ReactNode {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const [rejecting, { open, close }] = useDisclosure()
  const { mutateAsync } = useDecideCheckup(checkup.id)

  async function decide(decision: CheckupDecision): Promise<void> {
    const { status, points } = await mutateAsync(decision)
    const approved = points ? t('checkups.approvedPaid', { points }) : t('checkups.approvedUnpaid')
    notifyDone(status === 'approved' ? approved : t('checkups.rejected'))
    await navigate('/checkups')
  }

  return (
    <Group>
      <ConfirmButton label={t('checkups.approve')} title={t('checkups.approveTitle')} body={t('checkups.approveBody')} onConfirm={() => decide({ status: 'approved' })} />
      <Button variant="default" onClick={open}>{t('checkups.reject')}</Button>
      {rejecting && <RejectionDialog onReject={reason => decide({ status: 'rejected', reason })} onClose={close} />}
    </Group>
  )
}
