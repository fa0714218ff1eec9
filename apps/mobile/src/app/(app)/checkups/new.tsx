import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { checkupSubmission } from '@/api/checkups'
import { CheckupForm } from '@/components/checkups/checkup-form'
import { Done } from '@/components/ui/done'
import { Screen } from '@/components/ui/screen'
import { useSubmitCheckup } from '@/hooks/queries/use-checkups'
import { useLostReply } from '@/hooks/use-lost-reply'

export default function NewCheckupScreen(): ReactNode {
  const { t } = useTranslation('checkups')
  const { mutateAsync, isIdle, isSuccess } = useSubmitCheckup()
  const [workedAfterAll, setWorkedAfterAll] = useState(false)
  useLostReply(checkupSubmission, () => setWorkedAfterAll(!isIdle))
  return (
    <Screen back title={t('add')}>
      {isSuccess || workedAfterAll
        ? (
            <Done
              title={t('sent')}
              message={t('sentAdvice')}
              leaveLabel={t('toList')}
              onLeave={() => router.dismissTo('/checkups')}
            />
          )
        : <CheckupForm onSubmit={mutateAsync} />}
    </Screen>
  )
}
