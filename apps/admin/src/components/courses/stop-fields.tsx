import type { CourseKind } from '@health-points/rules/courses'
import type { ClipboardEvent, ReactNode } from 'react'
import type { CourseForm } from './course-values'
import { MIN_STOPS } from '@health-points/rules/courses'
import { splitPosition } from '@health-points/rules/typed-coordinates'
import { Button, Fieldset, Group, SimpleGrid, Stack } from '@mantine/core'
import { useTranslation } from 'react-i18next'
import { ConfirmButton } from '@/components/ui/confirm-button'
import { LongTextField, TextField } from '@/components/ui/fields'
import { StopPhotoField } from './stop-photo-field'

interface StopFieldsProps {
  form: CourseForm
  kind: CourseKind
  index: number
  count: number
  onMove: (to: number) => void
  onRemove: () => void
}

export function StopFields({ form, kind, index, count, onMove, onRemove }: StopFieldsProps): ReactNode {
  const { t } = useTranslation()
  const { control } = form
  const stop = `stops.${index}` as const

  /** Fills both boxes if the text is a whole position. */
  const spread = (text: string): boolean => {
    const position = splitPosition(text)
    if (position) {
      for (const axis of ['lat', 'lng'] as const)
        form.setValue(`${stop}.${axis}`, position[axis], { shouldDirty: true, shouldValidate: true })
    }
    return position !== undefined
  }
  const spreadPasted = (event: ClipboardEvent): void => {
    if (spread(event.clipboardData.getData('text')))
      event.preventDefault()
  }

  return (
    <Fieldset legend={t('courses.stop', { number: index + 1 })}>
      <Stack gap="sm">
        <TextField control={control} name={`${stop}.name`} label={t('courses.stopName')} />
        <SimpleGrid cols={3}>
          {(['lat', 'lng'] as const).map(axis => (
            <TextField
              key={axis}
              control={control}
              name={`${stop}.${axis}`}
              label={t(`courses.${axis}`)}
              onPaste={spreadPasted}
              onBlur={event => spread(event.currentTarget.value)}
            />
          ))}
          <TextField control={control} name={`${stop}.atM`} label={t('courses.distance')} inputMode="decimal" />
        </SimpleGrid>
        {kind === 'virtual' && (
          <>
            <LongTextField control={control} name={`${stop}.caption`} label={t('courses.caption')} minRows={2} />
            <StopPhotoField form={form} index={index} />
          </>
        )}
        <Group gap="xs" justify="end">
          <Button
            variant="default"
            size="xs"
            disabled={index === 0}
            onClick={() => onMove(index - 1)}
          >
            {t('courses.moveUp')}
          </Button>
          <Button
            variant="default"
            size="xs"
            disabled={index === count - 1}
            onClick={() => onMove(index + 1)}
          >
            {t('courses.moveDown')}
          </Button>
          <ConfirmButton
            variant="outline"
            color="red"
            size="xs"
            disabled={count <= MIN_STOPS}
            label={t('common.remove')}
            title={t('courses.removeTitle', { number: index + 1 })}
            body={t('courses.removeBody')}
            onConfirm={async () => onRemove()}
          />
        </Group>
      </Stack>
    </Fieldset>
  )
}
