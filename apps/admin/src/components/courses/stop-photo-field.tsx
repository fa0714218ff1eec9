import type { ReactNode } from 'react'
import type { CourseForm } from './course-values'
import { Button, FileButton, Group, Input, Stack, Text } from '@mantine/core'
import { useRef } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { messageOf } from '@/api/client'
import { ProtectedImage } from '@/components/ui/protected-image'
import { useUploadStopPhoto } from '@/hooks/queries/courses'

/** Uploads at once, so that a photo that is refused costs nothing else in the form. */
export function StopPhotoField({ form, index }: { form: CourseForm, index: number }): ReactNode {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control: form.control, name: `stops.${index}.photoKey` })
  const { value: photoKey, onChange, ref } = field
  const label = t(photoKey ? 'courses.changePhoto' : 'courses.choosePhoto')
  const upload = useUploadStopPhoto(onChange)
  const forgetFileRef = useRef<() => void>(null)
  const error = upload.error ? messageOf(upload.error) : fieldState.error?.message

  const choose = (file: File | null): void => {
    if (file)
      upload.mutate(file)
    // Otherwise choosing the same file again, after a failed upload, would do nothing.
    forgetFileRef.current?.()
  }

  return (
    <Group align="start" wrap="nowrap">
      {photoKey && (
        <ProtectedImage
          url={`/course-photos/${photoKey}`}
          alt={t('courses.photoOf', { number: index + 1 })}
          w={180}
          h={120}
          fit="cover"
          radius="sm"
        />
      )}
      <Stack gap={4} align="start">
        <FileButton accept="image/jpeg,image/png" resetRef={forgetFileRef} onChange={choose}>
          {opener => <Button {...opener} ref={ref} variant="default" loading={upload.isPending}>{label}</Button>}
        </FileButton>
        <Text size="xs" c="dimmed">{t('courses.photoHelp')}</Text>
        {error && <Input.Error role="alert">{error}</Input.Error>}
      </Stack>
    </Group>
  )
}
