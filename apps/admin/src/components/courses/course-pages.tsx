import type { ManagedCourse } from '@health-points/rules/api/courses'
import type { CourseKind } from '@health-points/rules/courses'
import type { ReactNode } from 'react'
import { courseKindSchema, needsNoWalking, toKilometres } from '@health-points/rules/courses'
import { Alert, Anchor, Button, Text } from '@mantine/core'
import { useTranslation } from 'react-i18next'
import { Link } from 'react-router'
import { DataTable } from '@/components/ui/data-table'
import { Page } from '@/components/ui/page'
import { QueryView } from '@/components/ui/query-view'
import { useCourse, useCourses } from '@/hooks/queries/courses'
import { useIdParam } from '@/hooks/use-id-param'
import { formatNumber } from '@/lib/format'
import { CourseEditor } from './course-editor'

function CourseState({ course }: { course: ManagedCourse }): ReactNode {
  const { t } = useTranslation()
  if (course.listed && needsNoWalking(course))
    return <Text size="sm" fw={700} c="red.9">{t('courses.withheld')}</Text>
  return t(course.listed ? 'courses.listed' : 'courses.unlisted')
}

export function CourseListPage(): ReactNode {
  const { t } = useTranslation()
  const courses = useCourses()
  const addButtons = courseKindSchema.options.map(kind => (
    <Button key={kind} component={Link} to={`new/${kind}`}>{t(`courses.${kind}.add`)}</Button>
  ))
  return (
    <Page title={t('courses.title')} actions={addButtons}>
      <QueryView query={courses}>
        {rows => (
          <DataTable
            rows={rows}
            rowKey={course => course.id}
            empty={t('courses.empty')}
            columns={[
              { header: t('courses.name'), cell: ({ id, name }) => <Anchor component={Link} to={id}>{name}</Anchor> },
              { header: t('courses.kind'), cell: ({ kind }) => t(`courses.${kind}.name`) },
              {
                header: t('courses.length'),
                numeric: true,
                cell: ({ lengthM }) => formatNumber(toKilometres(lengthM)),
              },
              { header: t('courses.stopCount'), numeric: true, cell: ({ stops }) => stops.length },
              { header: t('courses.points'), numeric: true, cell: ({ points }) => formatNumber(points) },
              { header: t('courses.state'), cell: course => <CourseState course={course} /> },
            ]}
          />
        )}
      </QueryView>
    </Page>
  )
}

export function NewCoursePage({ kind }: { kind: CourseKind }): ReactNode {
  const { t } = useTranslation()
  return <Page title={t(`courses.${kind}.add`)} backTo="/courses"><CourseEditor key={kind} kind={kind} /></Page>
}

export function EditCoursePage(): ReactNode {
  const { t } = useTranslation()
  const id = useIdParam()
  const course = useCourse(id)
  return (
    <Page title={t('courses.edit')} description={t('courses.editHelp')} backTo="/courses">
      {course.data && needsNoWalking(course.data) && <Alert color="red">{t('courses.withheldHelp')}</Alert>}
      <QueryView query={course}>{saved => <CourseEditor key={id} kind={saved.kind} course={saved} />}</QueryView>
    </Page>
  )
}
