import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PointsAtStake } from '@/components/more/points-at-stake'
import { CodeForm } from '@/components/transfer/code-form'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useClaimCode } from '@/hooks/queries/use-transfer'

export default function SwapAccountRoute(): ReactNode {
  const { t } = useTranslation('transfer', { keyPrefix: 'swap' })
  const swap = useClaimCode()
  const [askingFor, setAskingFor] = useState<string | null>(null)

  function confirm(): void {
    setAskingFor(null)
    if (askingFor)
      swap.mutate(askingFor)
  }

  return (
    <Screen back title={t('title')}>
      <Text>{t('intro')}</Text>
      <PointsAtStake>
        {warning => (
          <>
            <CodeForm submitLabel={t('submit')} sending={swap} onSubmit={setAskingFor} />
            <ConfirmDialog
              destructive
              open={askingFor !== null}
              title={t('confirmTitle')}
              message={warning}
              confirmLabel={t('confirm')}
              onConfirm={confirm}
              onCancel={() => setAskingFor(null)}
            />
          </>
        )}
      </PointsAtStake>
    </Screen>
  )
}
