import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Checkbox } from '@/components/ui/choice'
import { FieldError } from '@/components/ui/field'
import { isGiven, useConsent } from '@/stores/consent-store'

/** The terms, their two boxes and the button that needs them. */
export function Consent(): ReactNode {
  const { t } = useTranslation('onboarding')
  const consent = useConsent()
  // The button stays enabled and explains itself: a greyed-out one leaves people guessing.
  const [triedEarly, setTriedEarly] = useState(false)
  const readTerms = (): void => router.navigate('/terms')
  const start = (): void => isGiven(consent) ? router.navigate('/register') : setTriedEarly(true)
  return (
    <>
      <Button variant="plain" icon="document-text-outline" label={t('consent.read')} onPress={readTerms} />
      {(['terms', 'privacy'] as const).map(box => (
        <Checkbox
          key={box}
          label={t(`consent.${box}`)}
          checked={consent[box]}
          onChange={checked => useConsent.setState({ [box]: checked })}
        />
      ))}
      <FieldError message={triedEarly && !isGiven(consent) ? t('consent.missing') : undefined} />
      <Button label={t('start')} onPress={start} />
    </>
  )
}
