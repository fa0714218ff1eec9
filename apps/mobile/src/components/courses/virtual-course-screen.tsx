import type { Stop, WalkedCourse } from '@health-points/rules/api/courses'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { failureText } from '@/api/failure-text'
import { refreshNow } from '@/api/phone'
import { StepGuidance } from '@/components/steps/step-guidance'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Column } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useCourses, usePickRoute } from '@/hooks/queries/use-courses'
import { useStopDistance } from '@/hooks/use-stop-distance'
import { activeRoute, splitRoute } from '@/lib/courses/routes'
import { space } from '@/theme/scales'
import { CourseFacts, FinishNotice } from './course-facts'
import { RoutePosition } from './route-position'
import { StopPicture } from './stop-picture'

function ReachedStop({ stop }: { stop: Stop }): ReactNode {
  const distanceOf = useStopDistance()
  return (
    <Card flush>
      <StopPicture stop={stop} aspectRatio={3 / 2} />
      <Column gap="xs" style={{ padding: space.lg }}>
        <Text bold>{stop.name}</Text>
        <Text variant="note" color="secondary">{distanceOf(stop)}</Text>
        <Text>{stop.caption}</Text>
      </Column>
    </Card>
  )
}

function Stops({ course }: { course: WalkedCourse }): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'virtual' })
  const distanceOf = useStopDistance()
  const { reached, ahead } = splitRoute(course)
  return (
    <>
      {reached.length > 0 && <Text variant="heading">{t('reached')}</Text>}
      {reached.reverse().map(stop => <ReachedStop key={stop.id} stop={stop} />)}
      {ahead.length > 0 && (
        <Card flush title={t(course.progress?.finishedAt ? 'addedLater' : 'ahead')}>
          {ahead.map(stop => <ListRow key={stop.id} divided title={stop.name} detail={distanceOf(stop)} />)}
        </Card>
      )}
    </>
  )
}

function PickRoute({ course }: { course: WalkedCourse }): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'virtual' })
  const current = activeRoute(useCourses().data)
  const pick = usePickRoute(course.id)
  const [asking, setAsking] = useState(false)
  return (
    <>
      <Text>{t('howItWorks')}</Text>
      {pick.isError && <Notice tone="danger" message={failureText(pick.error)} />}
      <Button
        icon="footsteps"
        label={t(course.progress ? 'resume' : 'pick')}
        busy={pick.isPending}
        onPress={() => current ? setAsking(true) : pick.mutate()}
      />
      <ConfirmDialog
        open={asking}
        title={t('switchTitle')}
        message={t('switchMessage', { name: current?.name ?? '' })}
        confirmLabel={t('switch')}
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false)
          pick.mutate()
        }}
      />
    </>
  )
}

export function VirtualCourseScreen({ course }: { course: WalkedCourse }): ReactNode {
  const status = course.progress?.status
  const underWay = status === 'active' || status === 'paused'
  return (
    <Screen back title={course.name} onRefresh={refreshNow}>
      <CourseFacts course={course} />
      <FinishNotice progress={course.progress} />
      {status !== 'finished' && <StepGuidance />}
      {underWay && <Card><RoutePosition course={course} /></Card>}
      {(status === undefined || status === 'paused') && <PickRoute course={course} />}
      <Stops course={course} />
    </Screen>
  )
}
