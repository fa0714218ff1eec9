import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { Touch } from '@/components/ui/touch'
import { useCourses } from '@/hooks/queries/use-courses'
import { activeRoute, lastFinishedRoute, splitRoute } from '@/lib/courses/routes'
import { space } from '@/theme/scales'
import { RoutePosition } from './route-position'
import { StopPicture } from './stop-picture'

/** Home's virtual route. A finished one stays until another is picked, so that arriving is not missed. */
export function ActiveRouteCard(): ReactNode {
  const { t } = useTranslation('courses')
  const courses = useCourses()
  const course = activeRoute(courses.data) ?? lastFinishedRoute(courses.data)
  if (!course?.progress)
    return null
  const stop = splitRoute(course).reached.at(-1)
  return (
    <Touch onPress={() => router.push(`/courses/${course.id}`)}>
      <Card flush>
        {stop && <StopPicture stop={stop} aspectRatio={2} />}
        <Column gap="sm" style={{ padding: space.lg }}>
          <Row spread>
            <Text bold>{course.name}</Text>
            <Icon name="chevron-forward" color="outline" size={20} />
          </Row>
          {stop && <Text variant="note" color="secondary">{t('virtual.lastStop', { name: stop.name })}</Text>}
          {course.progress.finishedAt
            ? <Badge tone="success" icon="trophy" label={t('finished')} />
            : <RoutePosition course={course} />}
        </Column>
      </Card>
    </Touch>
  )
}
