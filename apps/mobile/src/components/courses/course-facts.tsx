import type { Progress, WalkedCourse } from '@health-points/rules/api/courses'
import type { ReactNode } from 'react'
import { dayOf } from '@health-points/rules/days'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useFormat } from '@/i18n/use-format'
import { lengthText } from '@/lib/courses/distance-text'

export function CourseFacts({ course: { lengthM, points } }: { course: WalkedCourse }): ReactNode {
  const { t } = useTranslation('courses')
  const format = useFormat()
  const length = lengthText(lengthM)
  return (
    <Text variant="note" color="secondary">
      {points ? t('facts', { length, points: format.number(points) }) : length}
    </Text>
  )
}

/** Nothing until the course is finished. */
export function FinishNotice({ progress }: { progress: Progress | null }): ReactNode {
  const { t } = useTranslation(['courses', 'notices'])
  const format = useFormat()
  if (!progress?.finishedAt)
    return null
  const values = { day: format.day(dayOf(Date.parse(progress.finishedAt))), points: format.number(progress.awarded) }
  const message = t(progress.awarded ? 'finishedWithPoints' : 'finishedOn', values)
  return (
    <Notice tone="success" icon="trophy" title={t('finishedTitle')} message={message}>
      {progress.paidOnPhone && <Text variant="note">{t('notices:paidOnPhone')}</Text>}
    </Notice>
  )
}
