import type { Stop, WalkedCourse } from '@health-points/rules/api/courses'
import type { ReactNode } from 'react'
import { CHECKPOINT_RADIUS_M, checkpointsOpen, isAccurate } from '@health-points/rules/checkpoints'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { refreshNow } from '@/api/phone'
import { PermissionNotice } from '@/components/permissions/permission-notice'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { usePassedCheckpoints } from '@/hooks/queries/use-courses'
import { useOnline } from '@/hooks/use-online'
import { usePermission } from '@/hooks/use-permission'
import { useStopDistance } from '@/hooks/use-stop-distance'
import { useTracking } from '@/hooks/use-tracking'
import { CourseFacts, FinishNotice } from './course-facts'
import { CourseMap } from './course-map'
import { TrackingStatus } from './tracking-status'

function CheckpointList(
  { course: { stops, progress }, passedIds }: { course: WalkedCourse, passedIds: number[] },
): ReactNode {
  const { t } = useTranslation('courses')
  const distanceOf = useStopDistance()
  const open = checkpointsOpen(stops, passedIds)

  function detailOf(stop: Stop): string {
    if (passedIds.includes(stop.id))
      return distanceOf(stop)
    if (progress?.finishedAt)
      return `${distanceOf(stop)}\n${t('real.addedLater')}`
    return open.includes(stop) ? distanceOf(stop) : `${distanceOf(stop)}\n${t('real.waits')}`
  }

  return (
    <Card flush title={t('real.passedOf', { passed: passedIds.length, total: stops.length })}>
      {stops.map((stop, index) => (
        <ListRow
          key={stop.id}
          divided
          title={`${index + 1}. ${stop.name}`}
          detail={detailOf(stop)}
          trailing={passedIds.includes(stop.id) && <Badge tone="success" icon="checkmark" label={t('real.passed')} />}
        />
      ))}
    </Card>
  )
}

/** Tells the resident that passes which have not reached the service are safe. */
function SendingNotice({ allPassed, hasUnsent }: { allPassed: boolean, hasUnsent: boolean }): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'real' })
  const online = useOnline()
  if (allPassed)
    return <Notice tone="success" title={t('allPassed')} message={t('allPassedNote')} />
  return hasUnsent && !online && <Notice icon="cloud-offline" message={t('unsent')} />
}

function TrackingButton(
  { active, started, ...button }: { active: boolean, started: boolean, disabled: boolean, onPress: () => void },
): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'real' })
  return active
    ? <Button variant="outlined" icon="pause" label={t('pause')} {...button} />
    : <Button icon="walk" label={t(started ? 'resume' : 'begin')} {...button} />
}

export function RealCourseScreen({ course }: { course: WalkedCourse }): ReactNode {
  const { t } = useTranslation('courses')
  const { granted } = usePermission('location')
  const passed = usePassedCheckpoints(course)
  const [wanted, setWanted] = useState(false)
  const isFinished = Boolean(course.progress?.finishedAt)
  const open = checkpointsOpen(course.stops, passed.ids)
  const hasWayToGo = !isFinished && open.length > 0
  const active = wanted && granted && hasWayToGo
  const tracking = useTracking(course.id, open, active)
  const here = tracking.fix && isAccurate(tracking.fix) ? tracking.fix : undefined

  return (
    <Screen
      back
      title={course.name}
      onRefresh={refreshNow}
      footer={hasWayToGo && (
        <TrackingButton
          active={active}
          started={passed.ids.length > 0}
          disabled={!granted}
          onPress={() => setWanted(!active)}
        />
      )}
    >
      <CourseFacts course={course} />
      {isFinished
        ? <FinishNotice progress={course.progress} />
        : <SendingNotice allPassed={!hasWayToGo} hasUnsent={passed.hasUnsent} />}
      {hasWayToGo && <PermissionNotice kind="location" />}
      {active && <TrackingStatus tracking={tracking} open={open} />}
      <Card flush><CourseMap stops={course.stops} passedIds={passed.ids} here={here} /></Card>
      {hasWayToGo && (
        <Text variant="note" color="secondary">
          {t('real.howItWorks', { radius: CHECKPOINT_RADIUS_M })}
        </Text>
      )}
      <CheckpointList course={course} passedIds={passed.ids} />
    </Screen>
  )
}
