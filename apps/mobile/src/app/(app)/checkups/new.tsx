import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { CheckupForm } from '@/components/checkups/checkup-form'
import { Done } from '@/components/ui/done'
import { Screen } from '@/components/ui/screen'
import { useSubmitCheckup } from '@/hooks/queries/use-checkups'

export default function NewCheckupScreen(): ReactNode {
  const { t } = useTranslation('checkups')
  const { mutateAsync, isSuccess } = useSubmitCheckup()
  return (
    <Screen back title={t('add')}>
      {isSuccess
        ? <Done title={t('sent')} message={t('sentAdvice')} leaveLabel={t('toList')} onLeave={() => router.dismissTo('/checkups')} />
        : <CheckupForm onSubmit={mutateAsync} />}
    </Screen>
  )
}
