import type { ReactNode } from 'react'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { deleteAccount } from '@/api/account'
import { failureText } from '@/api/failure-text'
import { BalanceCard } from '@/components/points/balance-card'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { ListCard } from '@/components/ui/list-card'
import { Notice } from '@/components/ui/notice'
import { QueryView } from '@/components/ui/query-view'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { usePoints } from '@/hooks/queries/use-points'
import { useFormat } from '@/i18n/use-format'

export default function DeleteAccountRoute(): ReactNode {
  const { t } = useTranslation(['more', 'transfer'])
  const format = useFormat()
  const points = usePoints()
  const [asking, setAsking] = useState(false)
  const deletion = useMutation({ mutationFn: deleteAccount, onMutate: () => setAsking(false) })
  return (
    <Screen back title={t('deletion.title')}>
      <Notice message={t('deletion.moving')} action={{ label: t('transfer:title'), onPress: () => router.replace('/more/transfer') }} />
      <QueryView query={points}>
        {({ balance }) => (
          <>
            <BalanceCard balance={balance}>
              <Text bold color="danger">{t('deletion.lost')}</Text>
            </BalanceCard>
            <ListCard title={t('deletion.effectsTitle')} sentences={Object.values(t('deletion.effects', { returnObjects: true }))} />
            {deletion.isError && <Notice tone="danger" message={failureText(deletion.error)} />}
            <Button variant="danger" label={t('deletion.submit')} busy={deletion.isPending} onPress={() => setAsking(true)} />
            <ConfirmDialog
              destructive
              open={asking}
              title={t('deletion.confirmTitle')}
              message={t('deletion.confirmMessage', { count: balance, balance: format.number(balance) })}
              confirmLabel={t('deletion.confirm')}
              onConfirm={() => deletion.mutate()}
              onCancel={() => setAsking(false)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  )
}
