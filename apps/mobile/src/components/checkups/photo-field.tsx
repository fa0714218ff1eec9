import type { CameraView } from 'expo-camera'
import type { ReactNode } from 'react'
import { useMutation } from '@tanstack/react-query'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Viewfinder } from '@/components/camera/viewfinder'
import { PermissionNotice } from '@/components/permissions/permission-notice'
import { Button } from '@/components/ui/button'
import { Field, FieldError } from '@/components/ui/field'
import { Column } from '@/components/ui/layout'
import { usePermission } from '@/hooks/use-permission'
import { SHEET_RATIO, SheetPhoto } from './sheet-photo'

/** Small print stays readable, at a fraction of the upload. */
const QUALITY = 0.5

function PhotoCamera({ onTaken, onCancel }: { onTaken: (base64: string) => void, onCancel: () => void }): ReactNode {
  const { t } = useTranslation(['checkups', 'common'])
  const cameraRef = useRef<CameraView>(null)
  const shutter = useMutation({
    mutationFn: async () => {
      const { base64 } = await cameraRef.current!.takePictureAsync({ base64: true, imageType: 'jpg', quality: QUALITY })
      // A browser gives a whole data URL.
      onTaken(base64!.replace(/^data:.*?,/, ''))
    },
  })
  return (
    <>
      <Viewfinder ref={cameraRef} label={t('photo.viewfinder')} aspectRatio={SHEET_RATIO} />
      <FieldError message={shutter.isError ? t('photo.failed') : undefined} />
      <Button variant="outlined" icon="camera" label={t('photo.shutter')} busy={shutter.isPending} onPress={() => shutter.mutate()} />
      <Button variant="plain" label={t('common:cancel')} onPress={onCancel} />
    </>
  )
}

interface PhotoFieldProps {
  /** A JPEG in base64. */
  value: string | null | undefined
  onChange: (value: string | null) => void
  error?: string
}

export function PhotoField({ value, onChange, error }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation('checkups')
  const { granted } = usePermission('camera')
  const [shooting, setShooting] = useState(false)
  const keep = (base64: string): void => {
    setShooting(false)
    onChange(base64)
  }
  return (
    <Field label={t('photo.label')} hint={t('photo.hint')} optional error={error}>
      <Column gap="sm">
        <PermissionNotice kind="camera" effect={t('photo.denied')} />
        {granted && shooting
          ? <PhotoCamera onTaken={keep} onCancel={() => setShooting(false)} />
          : (
              <>
                {Boolean(value) && <SheetPhoto source={{ uri: `data:image/jpeg;base64,${value}` }} />}
                {granted && <Button variant="outlined" icon="camera-outline" label={t(value ? 'photo.retake' : 'photo.open')} onPress={() => setShooting(true)} />}
                {Boolean(value) && <Button variant="plain" label={t('photo.remove')} onPress={() => onChange(null)} />}
              </>
            )}
      </Column>
    </Field>
  )
}
