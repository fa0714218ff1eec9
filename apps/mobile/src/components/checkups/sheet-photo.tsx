import type { ImageSource } from 'expo-image'
import type { ReactNode } from 'react'
import { Image } from 'expo-image'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { FailureView } from '@/components/ui/states'
import { useColors } from '@/theme/colors'
import { radius } from '@/theme/scales'

/** The shape of a phone's photo, held upright. */
export const SHEET_RATIO = 3 / 4

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: SHEET_RATIO, borderRadius: radius.card },
})

/** A photo of a result sheet. It is not cached, so that it does not stay on a phone that has been signed out. */
export function SheetPhoto({ source }: { source: ImageSource }): ReactNode {
  const { t } = useTranslation('checkups')
  const colors = useColors()
  const [failed, setFailed] = useState(false)
  if (failed)
    return <FailureView message={t('photo.notLoaded')} onRetry={() => setFailed(false)} />
  return (
    <Image
      accessible
      accessibilityLabel={t('photo.label')}
      source={source}
      cachePolicy="none"
      contentFit="contain"
      onError={() => setFailed(true)}
      style={[styles.photo, { backgroundColor: colors.inset }]}
    />
  )
}
