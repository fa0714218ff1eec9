import type { ManagedCourse } from '@health-points/rules/api/courses'
import type { CourseKind } from '@health-points/rules/courses'
import type { ReactNode } from 'react'
import { MAX_STOPS } from '@health-points/rules/courses'
import { Button, Checkbox, Grid, Stack, Text, Title } from '@mantine/core'
import { useFieldArray } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useNavigate } from 'react-router'
import { Refusal } from '@/api/client'
import { fetchCourse, saveCourse } from '@/api/courses'
import { ColleaguesEdit } from '@/components/ui/colleagues-edit'
import { TextField } from '@/components/ui/fields'
import { Form } from '@/components/ui/form'
import { useIsUploadingPhoto } from '@/hooks/queries/courses'
import { useItemForm } from '@/hooks/use-item-form'
import { BLANK_STOP, blankCourse, courseFormSchema, describeValues, valuesOf } from './course-values'
import { RoutePreview } from './route-preview'
import { StopFields } from './stop-fields'

export function CourseEditor({ kind, course }: { kind: CourseKind, course?: ManagedCourse }): ReactNode {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const { form, submit, missed } = useItemForm({
    schema: courseFormSchema,
    item: course,
    draftOf: saved => saved ? valuesOf(saved) : blankCourse(kind),
    save: body => saveCourse(course?.id, body),
    fetchSaved: requestId => fetchCourse(course?.id ?? requestId),
  })
  const stops = useFieldArray({ control: form.control, name: 'stops' })
  const isUploading = useIsUploadingPhoto()
  const addStop = (): void => stops.append(BLANK_STOP, { focusName: `stops.${stops.fields.length}.name` })

  return (
    <Form
      form={form}
      onSubmit={async (values) => {
        if (isUploading)
          throw new Refusal(t('courses.stillUploading'))
        await submit(values)
        await navigate('/courses')
      }}
    >
      <Grid gap="xl">
        <Grid.Col span={{ base: 12, lg: 7 }}>
          <Stack>
            <TextField control={form.control} name="name" label={t('courses.name')} />
            <TextField
              control={form.control}
              name="points"
              label={t('courses.points')}
              description={t('courses.pointsHelp')}
              inputMode="numeric"
            />
            <Checkbox {...form.register('listed')} label={t('courses.list')} description={t('courses.listHelp')} />
            <Title order={2} size="h4" mt="sm">{t(`courses.${kind}.stops`)}</Title>
            <Text c="dimmed" size="sm">{t(`courses.${kind}.help`)}</Text>
            {stops.fields.map((stop, index) => (
              <StopFields
                key={stop.id}
                form={form}
                kind={kind}
                index={index}
                count={stops.fields.length}
                onMove={to => stops.move(index, to)}
                onRemove={() => stops.remove(index)}
              />
            ))}
            <Button variant="default" w="fit-content" disabled={stops.fields.length >= MAX_STOPS} onClick={addStop}>
              {t('courses.addStop')}
            </Button>
            {missed && <ColleaguesEdit missed={missed} describe={describeValues} />}
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 5 }}>
          <RoutePreview form={form} />
        </Grid.Col>
      </Grid>
    </Form>
  )
}
