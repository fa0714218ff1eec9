import type { CheckupClaim, CheckupDecision } from '@health-points/rules/api/checkups'
import type { ReactNode } from 'react'
import { rejectionReasonSchema } from '@health-points/rules/checkups'
import { Button, Group } from '@mantine/core'
import { useDisclosure } from '@mantine/hooks'
import { useTranslation } from 'react-i18next'
import { useNavigate } from 'react-router'
import { useDecideCheckup } from '@/hooks/queries/checkups'
import { notifyDone } from '@/lib/notify'
import { ConfirmButton } from '../ui/confirm-button'
import { ReasonDialog } from '../ui/reason-dialog'

export function DecisionButtons({ checkup }: { checkup: CheckupClaim }): ReactNode {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const [rejecting, { open, close }] = useDisclosure()
  const { mutateAsync } = useDecideCheckup(checkup.id)

  async function decide(decision: CheckupDecision): Promise<void> {
    const { status, points, paidOnPhone } = await mutateAsync(decision)
    const unpaid = t(paidOnPhone ? 'checkups.approvedPaidOnPhone' : 'checkups.approvedUnpaid')
    const approved = points ? t('checkups.approvedPaid', { points }) : unpaid
    notifyDone(status === 'approved' ? approved : t('checkups.rejected'))
    await navigate('/checkups')
  }

  return (
    <Group>
      <ConfirmButton
        label={t('checkups.approve')}
        title={t('checkups.approveTitle')}
        body={t('checkups.approveBody')}
        onConfirm={() => decide({ status: 'approved' })}
      />
      <Button variant="default" onClick={open}>{t('checkups.reject')}</Button>
      {rejecting && (
        <ReasonDialog
          title={t('checkups.rejectTitle')}
          label={t('checkups.reason')}
          help={t('checkups.reasonHelp')}
          submitLabel={t('checkups.reject')}
          schema={rejectionReasonSchema}
          onSubmit={reason => decide({ status: 'rejected', reason })}
          onClose={close}
        />
      )}
    </Group>
  )
}
