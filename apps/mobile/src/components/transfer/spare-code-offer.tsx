import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { Notice } from '@/components/ui/notice'
import { useSpareCodeOffer } from '@/hooks/queries/use-transfer'

/** Shows from the first points until either button is pressed. */
export function SpareCodeOffer(): ReactNode {
  const { t } = useTranslation('transfer', { keyPrefix: 'spare.offer' })
  const { isDue, close } = useSpareCodeOffer()
  if (!isDue)
    return null

  function accept(): void {
    close()
    router.navigate('/more/spare-code', { withAnchor: true })
  }

  return (
    <Notice icon="key" message={t('message')}>
      <Row wrap>
        <Button compact variant="outlined" label={t('accept')} onPress={accept} />
        <Button compact variant="plain" label={t('decline')} onPress={close} />
      </Row>
    </Notice>
  )
}
