import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { UnlessPhoneHasAccount } from '@/components/onboarding/account-offers'
import { CodeForm } from '@/components/transfer/code-form'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useClaimCode } from '@/hooks/queries/use-transfer'

export default function ClaimRoute(): ReactNode {
  const { t } = useTranslation('transfer', { keyPrefix: 'claim' })
  const claim = useClaimCode()
  return (
    <Screen back title={t('title')}>
      <UnlessPhoneHasAccount>
        <CodeForm submitLabel={t('submit')} sending={claim} onSubmit={claim.mutate} />
        <Text variant="note" color="secondary">{t('effect')}</Text>
      </UnlessPhoneHasAccount>
    </Screen>
  )
}
