import type { CameraView } from 'expo-camera'
import type { ReactNode } from 'react'
import { useMutation } from '@tanstack/react-query'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Viewfinder } from '@/components/camera/viewfinder'
import { Button, IconButton } from '@/components/ui/button'
import { FieldError } from '@/components/ui/field'
import { Screen } from '@/components/ui/screen'
import { discardFile } from '@/lib/discard-file'
import { SHEET_RATIO } from './sheet-photo'

/** Small print stays readable, at a fraction of the upload. */
const QUALITY = 0.5

/** Covers the form, so that the picture and the shutter are on screen together. */
export function PhotoCamera(
  { onTaken, onClose }: { onTaken: (base64: string) => void, onClose: () => void },
): ReactNode {
  const { t } = useTranslation(['checkups', 'common'])
  const cameraRef = useRef<CameraView>(null)
  const shutter = useMutation({
    mutationFn: async () => {
      const { base64, uri } = await cameraRef.current!.takePictureAsync({
        base64: true,
        imageType: 'jpg',
        quality: QUALITY,
      })
      // The camera also saves the picture in the cache folder, where it would outlive the account.
      discardFile(uri)
      // A browser gives a whole data URL.
      onTaken(base64!.replace(/^data:.*?,/, ''))
    },
    onSuccess: onClose,
  })
  return (
    <Modal aria-label={t('photo.label')} onRequestClose={onClose}>
      {/* A modal is a native window of its own, with its own insets. */}
      <SafeAreaProvider>
        <Screen
          title={t('photo.aim')}
          action={<IconButton icon="close" label={t('common:close')} onPress={onClose} />}
          footer={(
            <Button
              icon="camera"
              label={t('photo.shutter')}
              busy={shutter.isPending}
              onPress={() => shutter.mutate()}
            />
          )}
        >
          <FieldError message={shutter.isError ? t('photo.failed') : undefined} />
          <Viewfinder ref={cameraRef} label={t('photo.viewfinder')} aspectRatio={SHEET_RATIO} />
        </Screen>
      </SafeAreaProvider>
    </Modal>
  )
}
