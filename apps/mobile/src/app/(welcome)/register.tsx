import type { ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { register } from '@/api/sign-in'
import { UnlessPhoneHasAccount } from '@/components/onboarding/account-offers'
import { JoinCodeFields, ProfileFields } from '@/components/onboarding/profile-fields'
import { useProfileForm } from '@/components/onboarding/profile-form'
import { Button } from '@/components/ui/button'
import { LeaveGuard } from '@/components/ui/leave-guard'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'

function RegistrationForm(): ReactNode {
  const { t } = useTranslation('onboarding', { keyPrefix: 'register' })
  const { form: { control }, submit } = useProfileForm(register)
  const { errors, isDirty, isSubmitting } = useFormState({ control })
  return (
    <>
      <Text color="secondary">{t('intro')}</Text>
      <ProfileFields control={control} />
      <JoinCodeFields control={control} />
      <Text variant="note" color="secondary">{t('seenByOthers')}</Text>
      {errors.root?.message !== undefined && <Notice tone="danger" message={errors.root.message} />}
      <Button label={t('submit')} busy={isSubmitting} onPress={submit} />
      <LeaveGuard when={isDirty && !isSubmitting} />
    </>
  )
}

export default function RegisterRoute(): ReactNode {
  const { t } = useTranslation('onboarding')
  return (
    <Screen back title={t('register.title')}>
      <UnlessPhoneHasAccount><RegistrationForm /></UnlessPhoneHasAccount>
    </Screen>
  )
}
