import type { CSSVariablesResolver, MantineColorsTuple } from '@mantine/core'
import { createTheme } from '@mantine/core'

const SECONDARY_TEXT = '#52525B'
const DANGER = '#B91C1C'

/** Mantine wants ten shades. Ours are a tint, and a strong shade that has AA contrast on it and on white. */
function shades(tint: string, strong: string, pressed: string): MantineColorsTuple {
  return [tint, tint, tint, tint, strong, strong, strong, pressed, pressed, pressed]
}

export const theme = createTheme({
  primaryColor: 'blue',
  colors: {
    blue: shades('#E8EFFE', '#1D4ED8', '#1E40AF'),
    green: shades('#E3F6EC', '#046C4E', '#03543F'),
    yellow: shades('#FEF3C7', '#854D0E', '#713F12'),
    red: shades('#FDECEC', DANGER, '#991B1B'),
  },
  black: '#09090B',
  fontFamily: '"BIZ UDPGothic", "Hiragino Sans", "Noto Sans CJK JP", Meiryo, system-ui, sans-serif',
  defaultRadius: 'md',
  respectReducedMotion: true,
  components: {
    Badge: { defaultProps: { variant: 'light', size: 'lg', tt: 'none', miw: 'max-content' } },
  },
})

/** Mantine's own greys are too faint for AA. */
export const colourVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: {
    '--mantine-color-dimmed': SECONDARY_TEXT,
    '--mantine-color-placeholder': '#71717A',
    '--mantine-color-error': DANGER,
  },
  dark: {},
})
