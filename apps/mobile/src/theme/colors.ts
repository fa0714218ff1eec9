import { useSystemScheme } from './system-scheme'

const palette = {
  white: '#FFFFFF',
  grey: {
    25: '#FAFAFA',
    50: '#F7F7F8',
    100: '#F1F1F3',
    200: '#E4E4E7',
    300: '#B4B4BD',
    400: '#8E8E98',
    500: '#71717A',
    600: '#52525B',
    700: '#303036',
    800: '#27272A',
    900: '#18181B',
    950: '#09090B',
  },
  blue: { 100: '#E8EFFE', 300: '#8AB4FF', 700: '#1D4ED8', 900: '#16233F' },
  green: { 100: '#E3F6EC', 300: '#5FD6A4', 700: '#046C4E', 900: '#0F2B21' },
  amber: { 100: '#FEF3C7', 300: '#FCD34D', 700: '#854D0E', 900: '#33270A' },
  red: { 100: '#FDECEC', 300: '#FCA5A5', 700: '#B91C1C', 900: '#3A1414' },
}
const { white, grey, blue, green, amber, red } = palette

const light = {
  page: grey[50],
  card: white,
  inset: grey[100],
  hairline: grey[200],
  outline: grey[500],
  text: grey[950],
  secondary: grey[600],
  filled: grey[900],
  onFilled: white,
  accent: blue[700],
  accentTint: blue[100],
  success: green[700],
  successTint: green[100],
  warning: amber[700],
  warningTint: amber[100],
  danger: red[700],
  dangerTint: red[100],
}

export type Colors = typeof light
export type ColorRole = keyof Colors
/** The roles that come with a tint. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger'

const dark: Colors = {
  page: grey[950],
  card: grey[900],
  inset: grey[800],
  hairline: grey[700],
  outline: grey[400],
  text: grey[25],
  secondary: grey[300],
  filled: grey[25],
  onFilled: grey[950],
  accent: blue[300],
  accentTint: blue[900],
  success: green[300],
  successTint: green[900],
  warning: amber[300],
  warningTint: amber[900],
  danger: red[300],
  dangerTint: red[900],
}

export function useIsDark(): boolean {
  return useSystemScheme() === 'dark'
}

export function useColors(): Colors {
  return useIsDark() ? dark : light
}
