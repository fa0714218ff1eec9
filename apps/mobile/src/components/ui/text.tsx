import type { ReactNode } from 'react'
import type { TextProps as NativeTextProps } from 'react-native'
import type { ColorRole } from '@/theme/colors'
import type { TypeStyle } from '@/theme/scales'
import { Text as NativeText, StyleSheet } from 'react-native'
import { useColors } from '@/theme/colors'
import { font } from '@/theme/scales'
import { useTypeStyle } from '@/theme/text-scale'

interface TextProps extends NativeTextProps {
  variant?: TypeStyle
  color?: ColorRole
  bold?: boolean
  centered?: boolean
}

const HEADINGS: Partial<Record<TypeStyle, object>> = {
  title: { 'role': 'heading', 'aria-level': 1 },
  heading: { 'role': 'heading', 'aria-level': 2 },
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  bold: { fontFamily: font.bold },
  centered: { textAlign: 'center' },
})

export function Text({ variant = 'body', color = 'text', bold, centered, style, ...props }: TextProps): ReactNode {
  const colors = useColors()
  const typeStyle = useTypeStyle(variant)
  return (
    <NativeText
      allowFontScaling={false}
      {...HEADINGS[variant]}
      style={[
        styles.text,
        typeStyle,
        { color: colors[color] },
        bold && styles.bold,
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  )
}
