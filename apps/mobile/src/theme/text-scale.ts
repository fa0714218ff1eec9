import type { TextStyle } from 'react-native'
import type { TypeStyle } from './scales'
import { MAX_TEXT_SCALE, typeScale } from './scales'
import { useSystemTextScale } from './system-text-scale'

const LARGE_TEXT_SCALE = 1.3

/** The resident's text size, from 1 to 2. Our sizes are already the smallest that read well. */
export function useTextScale(): number {
  return Math.min(Math.max(useSystemTextScale(), 1), MAX_TEXT_SCALE)
}

/** True when things that stand side by side should stack instead. */
export function useIsLargeText(): boolean {
  return useTextScale() >= LARGE_TEXT_SCALE
}

/** An already scaled style, for text with `allowFontScaling={false}`, so that phone and browser lay out alike. */
export function useTypeStyle(name: TypeStyle): Required<Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'>> {
  const { fontFamily, fontSize, leading, maxScale } = typeScale[name]
  const scaled = fontSize * Math.min(useTextScale(), maxScale)
  return { fontFamily, fontSize: scaled, lineHeight: Math.round(scaled * leading) }
}
