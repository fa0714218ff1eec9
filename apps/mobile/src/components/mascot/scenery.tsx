import type { Day } from '@health-points/rules/days'
import type { ReactElement } from 'react'
import { Image } from 'expo-image'
import { useDeferredValue } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius } from '@/theme/scales'
import { Mascot } from './mascot'

// A city shows its own photos by replacing these four files. Any size works: they are cropped to fill the frame.
const FROM_DECEMBER: number[] = [
  require('../../assets/scenery/winter.jpg'),
  require('../../assets/scenery/spring.jpg'),
  require('../../assets/scenery/summer.jpg'),
  require('../../assets/scenery/autumn.jpg'),
]

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1.8, overflow: 'hidden' },
  rounded: { borderRadius: radius.card },
  mascot: { position: 'absolute', right: 6, bottom: 2 },
})

interface SceneryProps {
  day: Day
  cheering?: boolean
  /** Square corners, for the top of a card. */
  flush?: boolean
}

export function Scenery({ day, cheering, flush }: SceneryProps): ReactElement {
  const season = Math.floor(Number(day.slice(5, 7)) % 12 / 3)
  // A frame late, so that the step count does not wait for the animation and gesture libraries to load.
  const showsMascot = useDeferredValue(true, false)
  return (
    <View aria-hidden style={[styles.frame, !flush && styles.rounded]}>
      <Image source={FROM_DECEMBER[season]} accessibilityLabel="" contentFit="cover" style={StyleSheet.absoluteFill} />
      <View style={styles.mascot}>
        {showsMascot && <Mascot size={108} cheering={cheering} />}
      </View>
    </View>
  )
}
