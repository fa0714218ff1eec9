import type { ReactNode } from 'react'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { failureText } from '@/api/failure-text'
import { linkSteps } from '@/api/phone'
import { PermissionStep } from '@/components/permissions/permission-step'
import { Column } from '@/components/ui/layout'
import { Notice } from '@/components/ui/notice'
import { Page, PageScroll } from '@/components/ui/page'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { requestPermission } from '@/lib/permissions/permissions'
import { accountSetting } from '@/lib/storage'
import { session } from '@/stores/session-store'

const TOPICS = ['steps', 'notifications', 'location', 'camera'] as const

// Android may end the app while a system prompt is in front of it, so the place is saved.
const savedStep = accountSetting('permissions-step', z.number().int().min(0).max(TOPICS.length - 1))

export default function PermissionsRoute(): ReactNode {
  const { t } = useTranslation('permissions')
  const [step, setStep] = useState(-1)
  const [askingAt, setAskingAt] = useState<number>()
  const [failure, setFailure] = useState<string>()
  useEffect(() => {
    savedStep.read().then(saved => setStep(saved ?? 0), () => setStep(0))
  }, [])

  const topic = TOPICS[step]
  if (!topic)
    return null

  const moveOn = (): void => {
    const next = step + 1
    // A prompt may be answered after its step was skipped, so the step never moves back.
    const moved = next < TOPICS.length ? savedStep.write(next).then(() => setStep(now => Math.max(now, next))) : session.finishPermissions()
    moved.catch((error: unknown) => setFailure(failureText(error)))
  }
  const allow = (): void => {
    setAskingAt(step)
    // Whatever the answer, the screens that need the permission explain it and ask again.
    const answer = topic === 'steps' ? linkSteps() : requestPermission(topic)
    answer.then(moveOn, moveOn)
  }
  const progress = t('progress', { step: step + 1, steps: TOPICS.length })
  return (
    <Page>
      <PageScroll key={topic}>
        <Column gap="sm">
          <Text variant="note" bold color="secondary">{progress}</Text>
          <ProgressBar label={progress} value={step + 1} max={TOPICS.length} />
        </Column>
        <PermissionStep topic={topic} busy={askingAt === step} onAllow={allow} onSkip={moveOn} />
        {failure !== undefined && <Notice tone="danger" message={failure} />}
        <Text variant="note" color="secondary" centered>{t('changeLater')}</Text>
      </PageScroll>
    </Page>
  )
}
