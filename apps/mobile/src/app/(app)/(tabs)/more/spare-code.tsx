import type { ReactNode } from 'react'
import { dayOf } from '@health-points/rules/days'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { failureText } from '@/api/failure-text'
import { replacingSpareCode } from '@/api/transfer'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { LargeCode } from '@/components/ui/large-code'
import { ListCard } from '@/components/ui/list-card'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useMe } from '@/hooks/queries/use-me'
import { useIssueSpareCode } from '@/hooks/queries/use-transfer'
import { useLostReply } from '@/hooks/use-lost-reply'
import { useFormat } from '@/i18n/use-format'
import { isUnanswered } from '@/lib/lost-replies'

function NewCode({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('transfer')
  return (
    <>
      <Card>
        <LargeCode code={code} />
        <Text bold>{t('spare.writeDown')}</Text>
      </Card>
      <Notice tone="warning" message={t('keepSecret')} />
      <Button label={t('spare.done')} onPress={() => router.dismissTo('/more')} />
    </>
  )
}

function CodeRequest({ issue }: { issue: ReturnType<typeof useIssueSpareCode> }): ReactNode {
  const { t } = useTranslation('transfer', { keyPrefix: 'spare' })
  const format = useFormat()
  const issuedAt = useMe().data?.spareCodeIssuedAt
  const leftUnanswered = useLostReply(replacingSpareCode)
  const inDoubt = Boolean(leftUnanswered) || isUnanswered(issue.error)
  const hasCode = issuedAt && !inDoubt
  const [asking, setAsking] = useState(false)

  function send(): void {
    setAsking(false)
    issue.mutate()
  }

  return (
    <>
      <Text>{t('intro')}</Text>
      {hasCode && <Notice message={t('issuedAt', { when: format.fullDay(dayOf(Date.parse(issuedAt))) })} />}
      {issuedAt && inDoubt && <Notice tone="warning" message={t('inDoubt')} />}
      {issue.error && <Notice tone="danger" message={failureText(issue.error)} />}
      {hasCode
        ? <Button variant="outlined" label={t('reissue')} busy={issue.isPending} onPress={() => setAsking(true)} />
        : <Button label={t('issue')} busy={issue.isPending} onPress={send} />}
      <ConfirmDialog
        open={asking}
        title={t('replace.title')}
        message={t('replace.message')}
        confirmLabel={t('replace.confirm')}
        onConfirm={send}
        onCancel={() => setAsking(false)}
      />
    </>
  )
}

export default function SpareCodeRoute(): ReactNode {
  const { t } = useTranslation('transfer', { keyPrefix: 'spare' })
  const issue = useIssueSpareCode()
  return (
    <Screen back title={t('title')}>
      {issue.data ? <NewCode code={issue.data} /> : <CodeRequest issue={issue} />}
      <ListCard numbered title={t('stepsTitle')} sentences={Object.values(t('steps', { returnObjects: true }))} />
    </Screen>
  )
}
