import type { ReactNode } from 'react'
import { TRANSFER_CODE_LIFE_MS } from '@health-points/rules/api/transfer'
import { HOUR_MS } from '@health-points/rules/days'
import { useTranslation } from 'react-i18next'
import { failureText } from '@/api/failure-text'
import { IssuedCode } from '@/components/transfer/issued-code'
import { Button } from '@/components/ui/button'
import { ListCard } from '@/components/ui/list-card'
import { Notice } from '@/components/ui/notice'
import { QueryView } from '@/components/ui/query-view'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useOpenTransfer, useTransferChange } from '@/hooks/queries/use-transfer'

export default function TransferRoute(): ReactNode {
  const { t } = useTranslation('transfer')
  const openTransfer = useOpenTransfer()
  const { mutate, isPending, variables, error } = useTransferChange()
  const pressing = (change: 'issue' | 'cancel'): { onPress: () => void, busy: boolean, disabled: boolean } => ({
    onPress: () => mutate(change),
    busy: isPending && variables === change,
    disabled: isPending && variables !== change,
  })
  const failure = error && <Notice tone="danger" message={failureText(error)} />
  const sentences = [t('steps.issue', { hours: TRANSFER_CODE_LIFE_MS / HOUR_MS }), t('steps.enter'), t('steps.finish')]
  const steps = <ListCard numbered title={t('stepsTitle')} sentences={sentences} />
  return (
    <Screen back title={t('title')}>
      <QueryView query={openTransfer}>
        {open => open
          ? (
              <>
                {open.inDoubt ? <Notice tone="warning" message={t('inDoubt')} /> : <IssuedCode {...open} />}
                {steps}
                {failure}
                <Button variant="outlined" label={t('reissue')} {...pressing('issue')} />
                <Button variant="outlined" label={t('cancel')} {...pressing('cancel')} />
                {!open.inDoubt && <Text variant="note" color="secondary">{t('cancelNote')}</Text>}
              </>
            )
          : (
              <>
                <Text>{t('intro')}</Text>
                <Button label={t('issue')} {...pressing('issue')} />
                {failure}
                {steps}
              </>
            )}
      </QueryView>
    </Screen>
  )
}
