import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { failureText } from '@/api/failure-text'
import { PointsAtStake } from '@/components/more/points-at-stake'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { ListCard } from '@/components/ui/list-card'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { useDeleteAccount } from '@/hooks/queries/use-me'

export default function DeleteAccountRoute(): ReactNode {
  const { t } = useTranslation(['more', 'transfer'])
  const deletion = useDeleteAccount()
  const [asking, setAsking] = useState(false)
  const moveInstead = { label: t('transfer:title'), onPress: () => router.replace('/more/transfer') }
  const effects = Object.values(t('deletion.effects', { returnObjects: true }))

  function confirm(): void {
    setAsking(false)
    deletion.mutate()
  }

  return (
    <Screen back title={t('deletion.title')}>
      <Notice message={t('deletion.moving')} action={moveInstead} />
      <PointsAtStake>
        {warning => (
          <>
            <ListCard title={t('deletion.effectsTitle')} sentences={effects} />
            {deletion.isError && <Notice tone="danger" message={failureText(deletion.error)} />}
            <Button
              variant="danger"
              label={t('deletion.submit')}
              busy={deletion.isPending}
              onPress={() => setAsking(true)}
            />
            <ConfirmDialog
              destructive
              open={asking}
              title={t('deletion.confirmTitle')}
              message={warning}
              confirmLabel={t('deletion.confirm')}
              onConfirm={confirm}
              onCancel={() => setAsking(false)}
            />
          </>
        )}
      </PointsAtStake>
    </Screen>
  )
}
