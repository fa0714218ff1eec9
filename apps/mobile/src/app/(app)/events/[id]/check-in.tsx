import type { ReactNode } from 'react'
import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { failureText } from '@/api/failure-text'
import { ManualCodeForm } from '@/components/events/manual-code-form'
import { QrScanner } from '@/components/events/qr-scanner'
import { PermissionNotice } from '@/components/permissions/permission-notice'
import { Done } from '@/components/ui/done'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { LoadingView } from '@/components/ui/states'
import { useCheckIn, useEvents } from '@/hooks/queries/use-events'
import { usePaymentText } from '@/hooks/use-payment-text'
import { usePermission } from '@/hooks/use-permission'

export default function CheckInScreen(): ReactNode {
  const { t } = useTranslation('events')
  const { id } = useLocalSearchParams<{ id: string }>()
  const { granted } = usePermission('camera')
  const scan = useCheckIn(id)
  const typed = useCheckIn(id)
  const reply = scan.data ?? typed.data
  const message = usePaymentText(reply) ?? t('thanks')
  const isListedAsAttended = useEvents().data?.some(event => event.id === id && event.entry === 'attended')
  const workedAfterAll = isListedAsAttended && [scan, typed].some(attempt => attempt.isError)

  if (reply || workedAfterAll) {
    return (
      <Screen back title={t('checkIn.title')}>
        <Done
          title={t('checkIn.done')}
          message={message}
          leaveLabel={t('toList')}
          onLeave={() => router.dismissTo('/events')}
        />
      </Screen>
    )
  }
  return (
    <Screen back title={t('checkIn.title')}>
      <PermissionNotice kind="camera" effect={t('checkIn.cameraDenied')} />
      {granted && scan.isIdle && <QrScanner onScanned={text => scan.mutate({ by: 'qr', text })} />}
      {scan.isPending && <LoadingView />}
      {scan.error && (
        <Notice
          tone="danger"
          message={failureText(scan.error)}
          action={{ label: t('checkIn.scanAgain'), onPress: scan.reset }}
        />
      )}
      <ManualCodeForm onSubmit={code => typed.mutateAsync({ by: 'code', code })} />
    </Screen>
  )
}
