import type { Stop } from '@health-points/rules/api/courses'
import type { ReactNode } from 'react'
import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import { api } from '@/api/client'
import { Icon } from '@/components/ui/icon'
import { useColors } from '@/theme/colors'

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
})

/** The icon lies under the picture, and shows while that loads or cannot be fetched. */
export function StopPicture({ stop: { name, photoKey }, aspectRatio }: { stop: Stop, aspectRatio: number }): ReactNode {
  const colors = useColors()
  return (
    <View style={[styles.frame, { aspectRatio, backgroundColor: colors.inset }]}>
      <Icon name="image-outline" color="outline" size={40} />
      {photoKey !== null && (
        <Image
          source={api.imageSource(`/course-photos/${photoKey}`)}
          accessibilityLabel={name}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}
