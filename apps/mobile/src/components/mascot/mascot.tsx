import type { ReactElement } from 'react'
import { useEffect } from 'react'
import Animated, { Easing, useAnimatedStyle, useReducedMotion, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'
import { SvgXml } from 'react-native-svg'
import { mascotSvg } from './drawing'

interface MascotProps {
  size: number
  cheering?: boolean
}

// An even count ends where it began. Motion that stops by itself neither distracts nor drains the battery.
const SWAYS = 8

export function Mascot({ size, cheering = false }: MascotProps): ReactElement {
  const still = useReducedMotion()
  const phase = useSharedValue(0)
  useEffect(() => {
    if (still)
      return
    phase.set(0)
    phase.set(withRepeat(withTiming(1, { duration: cheering ? 450 : 1100, easing: Easing.inOut(Easing.sin) }), SWAYS, true))
  }, [cheering, phase, still])
  const motion = useAnimatedStyle(() => ({
    transform: [{ translateY: -phase.get() * size * (cheering ? 0.05 : 0.01) }, { rotate: `${phase.get() * (cheering ? 0 : -4)}deg` }],
  }))

  return (
    <Animated.View aria-hidden style={[{ width: size, height: size, transformOrigin: 'bottom' }, motion]}>
      <SvgXml xml={mascotSvg(cheering)} width={size} height={size} />
    </Animated.View>
  )
}
