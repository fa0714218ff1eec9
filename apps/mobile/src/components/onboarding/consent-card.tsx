import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Checkbox } from '@/components/ui/choice'
import { FieldError } from '@/components/ui/field'
import { Text } from '@/components/ui/text'
import { isGiven, useConsent } from '@/stores/consent-store'

export function ConsentCard(): ReactNode {
  const { t } = useTranslation('onboarding')
  const consent = useConsent()
  // The button stays enabled and explains itself: a greyed-out one leaves people guessing.
  const [triedEarly, setTriedEarly] = useState(false)
  return (
    <Card title={t('consent.title')}>
      <Text variant="note">{t('consent.summary')}</Text>
      <Button variant="plain" icon="document-text-outline" label={t('consent.read')} onPress={() => router.navigate('/terms')} />
      <Checkbox label={t('consent.terms')} checked={consent.terms} onChange={terms => useConsent.setState({ terms })} />
      <Checkbox label={t('consent.privacy')} checked={consent.privacy} onChange={privacy => useConsent.setState({ privacy })} />
      <FieldError message={triedEarly && !isGiven(consent) ? t('consent.missing') : undefined} />
      <Button label={t('start')} onPress={() => isGiven(consent) ? router.navigate('/register') : setTriedEarly(true)} />
    </Card>
  )
}
