import { Platform } from 'react-native'

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const radius = { field: 12, card: 16, pill: 999 } as const

export const size = { target: 48, button: 52, column: 480 } as const

export const MAX_TEXT_SCALE = 2

/** Android knows a built-in font by its file's name, and iOS by the PostScript name inside it. */
export const font = Platform.OS === 'android'
  ? { regular: 'BIZUDPGothic_400Regular', bold: 'BIZUDPGothic_700Bold', figure: 'Inter_700Bold' }
  : { regular: 'BIZUDPGothic-Regular', bold: 'BIZUDPGothic-Bold', figure: 'Inter-Bold' }

/** `maxScale` holds back only what is already large, or has a fixed place, so that it still fits a 320 dp screen. */
export const typeScale = {
  title: { fontFamily: font.bold, fontSize: 26, leading: 1.4, maxScale: 1.5 },
  heading: { fontFamily: font.bold, fontSize: 20, leading: 1.5, maxScale: 1.8 },
  body: { fontFamily: font.regular, fontSize: 17, leading: 1.5, maxScale: MAX_TEXT_SCALE },
  note: { fontFamily: font.regular, fontSize: 16, leading: 1.5, maxScale: MAX_TEXT_SCALE },
  label: { fontFamily: font.regular, fontSize: 12, leading: 1.5, maxScale: 1.2 },
  figureHero: { fontFamily: font.figure, fontSize: 56, leading: 1.2, maxScale: 1.1 },
  figureLarge: { fontFamily: font.figure, fontSize: 32, leading: 1.25, maxScale: 1.4 },
  figure: { fontFamily: font.figure, fontSize: 22, leading: 1.3, maxScale: 1.6 },
} as const
export type TypeStyle = keyof typeof typeScale
