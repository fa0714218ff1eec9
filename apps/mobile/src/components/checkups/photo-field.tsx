import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PermissionNotice } from '@/components/permissions/permission-notice'
import { Button } from '@/components/ui/button'
import { Field } from '@/components/ui/field'
import { Column } from '@/components/ui/layout'
import { usePermission } from '@/hooks/use-permission'
import { PhotoCamera } from './photo-camera'
import { SheetPhoto } from './sheet-photo'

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
  return (
    <Field label={t('photo.label')} hint={t('photo.hint')} optional error={error}>
      <Column gap="sm">
        <PermissionNotice kind="camera" effect={t('photo.denied')} />
        {Boolean(value) && <SheetPhoto source={{ uri: `data:image/jpeg;base64,${value}` }} />}
        {granted && (
          <Button
            variant="outlined"
            icon="camera-outline"
            label={t(value ? 'photo.retake' : 'photo.open')}
            onPress={() => setShooting(true)}
          />
        )}
        {Boolean(value) && <Button variant="plain" label={t('photo.remove')} onPress={() => onChange(null)} />}
      </Column>
      {shooting && <PhotoCamera onTaken={onChange} onClose={() => setShooting(false)} />}
    </Field>
  )
}
