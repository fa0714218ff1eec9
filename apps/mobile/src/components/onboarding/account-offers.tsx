import type { ReactNode } from 'react'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { failureText } from '@/api/failure-text'
import { moveCopiedAccount, resume } from '@/api/sign-in'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { usePhonesAccount } from '@/hooks/queries/use-me'
import { EraseDialog } from './erase-dialog'

function SignInButton({ label, signIn }: { label: string, signIn: () => Promise<unknown> }): ReactNode {
  const { mutate, isPending, error } = useMutation({ mutationFn: signIn })
  return (
    <>
      {error && <Notice tone="danger" message={failureText(error)} />}
      <Button label={label} busy={isPending} onPress={() => mutate()} />
    </>
  )
}

/** A phone that has an account can get no other, so the offer to continue with it takes the place of `children`. */
export function UnlessPhoneHasAccount({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('onboarding', { keyPrefix: 'resume' })
  const account = usePhonesAccount()
  if (!account)
    return children
  return (
    <Card title={t('title')}>
      <Text>{t('message', { nickname: account.nickname })}</Text>
      <SignInButton label={t('submit')} signIn={resume} />
      <Text variant="note" color="secondary">{t('otherAccount')}</Text>
    </Card>
  )
}

/** For a database that came from another phone. */
export function CopiedAccountOffer(): ReactNode {
  const { t } = useTranslation('onboarding', { keyPrefix: 'copied' })
  const [asking, setAsking] = useState(false)
  return (
    <Card title={t('title')}>
      <Text>{t('message')}</Text>
      <SignInButton label={t('submit')} signIn={moveCopiedAccount} />
      <Button variant="plain" label={t('decline')} onPress={() => setAsking(true)} />
      <EraseDialog open={asking} words={t('discard', { returnObjects: true })} onClose={() => setAsking(false)} />
    </Card>
  )
}
