import type { ReactElement } from 'react'
import { useEffect, useState } from 'react'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { SvgXml } from 'react-native-svg'
import { mascotSvg } from './drawing'

interface MascotProps {
  size: number
  cheering?: boolean
}

// An even count ends where it began. Motion that stops by itself neither distracts nor drains the battery.
const BEATS = 8
/** `lift` is a share of the mascot's height. */
const SWAY = { beatMs: 1100, lift: 0.01, degrees: -4 }
const HOP = { beatMs: 450, lift: 0.05, degrees: 0 }
const GREETING_MS = 4 * HOP.beatMs

function useGreeting(): [isGreeting: boolean, greet: () => void] {
  const [isGreeting, setIsGreeting] = useState(false)
  useEffect(() => {
    if (!isGreeting)
      return
    const timer = setTimeout(setIsGreeting, GREETING_MS, false)
    return () => clearTimeout(timer)
  }, [isGreeting])
  return [isGreeting, () => setIsGreeting(true)]
}

/** A tap makes it cheer for a moment. With reduced motion it changes its pose and does not move. */
export function Mascot({ size, cheering = false }: MascotProps): ReactElement {
  const still = useReducedMotion()
  const [isGreeting, greet] = useGreeting()
  const cheers = cheering || isGreeting
  const { beatMs, lift, degrees } = cheers ? HOP : SWAY
  const phase = useSharedValue(0)
  useEffect(() => {
    if (still)
      return
    const beat = withTiming(1, { duration: beatMs, easing: Easing.inOut(Easing.sin) })
    phase.set(0)
    phase.set(withRepeat(beat, BEATS, true))
  }, [beatMs, isGreeting, phase, still])
  const motion = useAnimatedStyle(() => ({
    transform: [{ translateY: -phase.get() * lift * size }, { rotate: `${phase.get() * degrees}deg` }],
  }))

  const square = { width: size, height: size }
  return (
    <GestureHandlerRootView aria-hidden style={square}>
      {/* In a browser, a drag that begins on the mascot still scrolls the page. */}
      <GestureDetector gesture={Gesture.Tap().runOnJS(true).onStart(greet)} touchAction="pan-y">
        <Animated.View style={[square, { transformOrigin: 'bottom' }, motion]}>
          <SvgXml xml={mascotSvg(cheers)} {...square} />
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  )
}
