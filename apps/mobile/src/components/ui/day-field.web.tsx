import type { ReactNode } from 'react'
import type { DayFieldProps } from './day-field'
import { useState } from 'react'
import { View } from 'react-native'
import { useColors, useIsDark } from '@/theme/colors'
import { size } from '@/theme/scales'
import { useTypeStyle } from '@/theme/text-scale'
import { Field } from './field'
import { useBoxStyle } from './use-box-style'

const BARE_INPUT = { flex: 1, minWidth: 0, minHeight: size.button, padding: 0, border: 0, background: 'none' }

export function DayField({ value, onChange, min, max, ...words }: DayFieldProps): ReactNode {
  const colors = useColors()
  const colorScheme = useIsDark() ? 'dark' : 'light'
  const invalid = Boolean(words.error)
  const box = useBoxStyle({ invalid })
  const { fontFamily, fontSize } = useTypeStyle('body')
  // A date passes through empty and far-off values while it is typed, and those stay in the box.
  const [partial, setPartial] = useState<string | null>(null)
  return (
    <Field {...words}>
      <View style={box}>
        <input
          type="date"
          aria-label={words.label}
          aria-invalid={invalid}
          value={partial ?? value}
          min={min}
          max={max}
          onChange={({ target }) => {
            const isWhole = /^[12]\d{3}-/.test(target.value)
            setPartial(isWhole ? null : target.value)
            if (isWhole)
              onChange(target.value)
          }}
          onBlur={() => setPartial(null)}
          style={{ ...BARE_INPUT, color: colors.text, colorScheme, fontFamily, fontSize }}
        />
      </View>
    </Field>
  )
}
