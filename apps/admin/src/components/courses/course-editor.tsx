import type { ReactNode } from 'react'
import type { CourseValues } from './course-values'
import { MAX_STOPS } from '@health-points/rules/courses'
import { Button, Checkbox, Grid, Stack, Text, Title } from '@mantine/core'
import { useFieldArray } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useNavigate } from 'react-router'
import { Refusal } from '@/api/client'
import { TextField } from '@/components/ui/fields'
import { Form } from '@/components/ui/form'
import { useIsUploadingPhoto, useSaveCourse } from '@/hooks/queries/courses'
import { useSchemaForm } from '@/hooks/use-schema-form'
import { notifyDone } from '@/lib/notify'
import { BLANK_STOP, courseFormSchema } from './course-values'
import { RoutePreview } from './route-preview'
import { StopFields } from './stop-fields'

export function CourseEditor({ id, initial }: { id?: string, initial: CourseValues }): ReactNode {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const form = useSchemaForm(courseFormSchema, initial)
  const stops = useFieldArray({ control: form.control, name: 'stops' })
  const save = useSaveCourse(id)
  const isUploading = useIsUploadingPhoto()
  const { kind } = initial

  return (
    <Form
      form={form}
      onSubmit={async (course) => {
        if (isUploading)
          throw new Refusal(t('courses.stillUploading'))
        await save.mutateAsync(course)
        notifyDone()
        await navigate('/courses')
      }}
    >
      <Grid gap="xl">
        <Grid.Col span={{ base: 12, lg: 7 }}>
          <Stack>
            <TextField control={form.control} name="name" label={t('courses.name')} />
            <TextField control={form.control} name="points" label={t('courses.points')} description={t('courses.pointsHelp')} inputMode="numeric" />
            <Checkbox {...form.register('listed')} label={t('courses.list')} description={t('courses.listHelp')} />
            <Title order={2} size="h4" mt="sm">{t(`courses.${kind}.stops`)}</Title>
            <Text c="dimmed" size="sm">{t(`courses.${kind}.help`)}</Text>
            {stops.fields.map((stop, index) => (
              <StopFields key={stop.id} form={form} kind={kind} index={index} count={stops.fields.length} onMove={to => stops.move(index, to)} onRemove={() => stops.remove(index)} />
            ))}
            <Button variant="default" w="fit-content" disabled={stops.fields.length >= MAX_STOPS} onClick={() => stops.append(BLANK_STOP, { focusName: `stops.${stops.fields.length}.name` })}>
              {t('courses.addStop')}
            </Button>
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 5 }}>
          <RoutePreview form={form} />
        </Grid.Col>
      </Grid>
    </Form>
  )
}
