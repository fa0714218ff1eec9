import type { Wording } from '@health-points/rules/problems'
import type { CameraViewProps } from 'expo-camera'
import type { ReactNode, Ref } from 'react'
import { CameraView } from 'expo-camera'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Notice } from '@/components/ui/notice'
import { useLanguage } from '@/i18n/language'
import { radius } from '@/theme/scales'

interface ViewfinderProps extends Pick<CameraViewProps, 'barcodeScannerSettings' | 'onBarcodeScanned'> {
  label: string
  /** Width over height. */
  aspectRatio: number
  ref?: Ref<CameraView>
}

const NOT_STARTED: Wording = {
  ja: 'カメラを起動できませんでした。ほかのアプリがカメラを使っていないか、お確かめください。',
  en: 'The camera could not start. Please check that no other app is using it.',
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: 'black',
  },
  camera: { flex: 1 },
})

/** The back camera. Render it only once the permission is granted. */
export function Viewfinder({ label, aspectRatio, ...camera }: ViewfinderProps): ReactNode {
  const { t } = useTranslation()
  const language = useLanguage()
  const [failed, setFailed] = useState(false)
  if (failed) {
    return (
      <Notice
        tone="warning"
        message={NOT_STARTED[language]}
        action={{ label: t('retry'), onPress: () => setFailed(false) }}
      />
    )
  }
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, { aspectRatio }]}>
      <CameraView facing="back" style={styles.camera} onMountError={() => setFailed(true)} {...camera} />
    </View>
  )
}
