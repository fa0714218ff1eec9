import type { ReactNode } from 'react'
import type { IconName } from '@/components/ui/icon'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { failureText } from '@/api/failure-text'
import { linkSteps } from '@/api/phone'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconDisc } from '@/components/ui/icon-disc'
import { Column } from '@/components/ui/layout'
import { Notice } from '@/components/ui/notice'
import { Page, PageScroll } from '@/components/ui/page'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { useAnnouncement } from '@/components/ui/use-announcement'
import { ONLY_THE_DIALOG_ASKS, useAskLabel } from '@/hooks/use-permission'
import { requestPermission } from '@/lib/permissions/permissions'
import { accountSetting } from '@/lib/storage'
import { session } from '@/stores/session-store'
import { space } from '@/theme/scales'

const TOPICS = ['steps', 'notifications', 'location', 'camera'] as const
type Topic = typeof TOPICS[number]

const ICONS: Record<Topic, IconName> = {
  steps: 'footsteps',
  notifications: 'notifications',
  location: 'location',
  camera: 'camera',
}

/** Longer than the gap in a slow double tap, and shorter than anyone takes to read the next question. */
const DOUBLE_TAP_MS = 500

// Android may end the app while a system prompt is in front of it, so the place is saved.
const savedStep = accountSetting('permissions-step', z.number().int().min(0).max(TOPICS.length - 1))

/** Each question's buttons appear where the last one's were, so at first they let a second tap pass. */
function useTakesTaps(): boolean {
  const [takesTaps, setTakesTaps] = useState(false)
  useEffect(() => {
    const timer = setTimeout(setTakesTaps, DOUBLE_TAP_MS, true)
    return () => clearTimeout(timer)
  }, [])
  return takesTaps
}

async function ask(topic: Topic): Promise<void> {
  const answer = topic === 'steps' ? linkSteps() : requestPermission(topic)
  // Whatever comes of it, the screens that need the permission explain it and ask again.
  await answer.catch(() => {})
}

function Question({ topic, moveOn }: { topic: Topic, moveOn: () => Promise<void> }): ReactNode {
  const { t } = useTranslation('permissions')
  const askLabel = useAskLabel(t(`${topic}.allow`))
  const takesTaps = useTakesTaps()
  const moving = useMutation({ mutationFn: moveOn })
  const asking = useMutation({ mutationFn: ask })
  // This callback is dropped with the question, so a prompt that is answered after a skip moves nothing.
  const askAndMoveOn = (): void => asking.mutate(topic, { onSuccess: () => moving.mutate() })
  useAnnouncement(t(`${topic}.title`))
  return (
    <>
      <Column align="center" gap="lg" style={{ paddingTop: space.lg }}>
        <IconDisc name={ICONS[topic]} diameter={96} />
        <Text variant="title" centered>{t(`${topic}.title`)}</Text>
      </Column>
      <Text>{t(`${topic}.purpose`)}</Text>
      <Card>
        <Text bold>{t('ifDeclined')}</Text>
        <Text variant="note" color="secondary">{t(`${topic}.effect`)}</Text>
      </Card>
      <Column gap="sm" style={{ pointerEvents: takesTaps ? 'auto' : 'none' }}>
        <Button label={askLabel} busy={asking.isPending} onPress={askAndMoveOn} />
        {!ONLY_THE_DIALOG_ASKS && <Button variant="plain" label={t('skip')} onPress={() => moving.mutate()} />}
      </Column>
      {moving.isError && <Notice tone="danger" message={failureText(moving.error)} />}
    </>
  )
}

export default function PermissionsRoute(): ReactNode {
  const { t } = useTranslation('permissions')
  const [step, setStep] = useState(-1)
  useEffect(() => {
    savedStep.read().then(saved => setStep(saved ?? 0), () => setStep(0))
  }, [])

  async function moveOn(): Promise<void> {
    const next = step + 1
    if (next === TOPICS.length)
      return session.finishPermissions()
    await savedStep.write(next)
    setStep(next)
  }

  const topic = TOPICS[step]
  if (!topic)
    return null
  const progress = t('progress', { step: step + 1, steps: TOPICS.length })
  return (
    <Page>
      <PageScroll key={topic}>
        <Column gap="sm">
          <Text variant="note" bold color="secondary">{progress}</Text>
          <ProgressBar label={progress} value={step + 1} max={TOPICS.length} />
        </Column>
        <Question topic={topic} moveOn={moveOn} />
        <Text variant="note" color="secondary" centered>{t('changeLater')}</Text>
      </PageScroll>
    </Page>
  )
}
