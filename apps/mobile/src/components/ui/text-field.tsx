import type { ReactNode } from 'react'
import type { Control, FieldPath, FieldValues } from 'react-hook-form'
import type { TextInputProps } from 'react-native'
import type { FieldWords } from './field'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { Platform, StyleSheet, TextInput, View } from 'react-native'
import { useColors } from '@/theme/colors'
import { size, space } from '@/theme/scales'
import { useTypeStyle } from '@/theme/text-scale'
import { Field } from './field'
import { Text } from './text'
import { useBoxStyle } from './use-box-style'

const KEYPADS = {
  text: {},
  decimal: { inputMode: 'decimal', autoCorrect: false },
  whole: { inputMode: 'numeric', autoCorrect: false },
  code: {
    // Android ignores `ascii-capable`. Its password keyboard is the one that a Japanese IME opens with Latin letters.
    keyboardType: Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
    autoCapitalize: 'characters',
    autoCorrect: false,
    spellCheck: false,
  },
} satisfies Record<string, TextInputProps>

type InputProps = Omit<TextInputProps, 'value' | 'onChangeText' | 'style' | 'onBlur' | 'onFocus'>

interface TextFieldProps<Values extends FieldValues, Parsed> extends Omit<FieldWords, 'error'>, InputProps {
  control: Control<Values, unknown, Parsed>
  name: FieldPath<Values>
  unit?: string
  keypad?: keyof typeof KEYPADS
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    // The box around the input shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 2 * size.button, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
})

/** A box bound to react-hook-form. It holds the text exactly as typed; the form's schema reads it. */
export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  optional,
  unit,
  keypad = 'text',
  ...props
}: TextFieldProps<Values, Parsed>): ReactNode {
  const { field: { ref, value, onChange, onBlur }, fieldState: { error, invalid } } = useController({ control, name })
  const [focused, setFocused] = useState(false)
  const colors = useColors()
  const box = useBoxStyle({ invalid, focused })
  const { fontFamily, fontSize } = useTypeStyle(keypad === 'text' ? 'body' : 'figure')
  return (
    <Field label={label} hint={hint} optional={optional} error={error?.message}>
      <View style={box}>
        <TextInput
          ref={ref}
          aria-label={label}
          aria-invalid={invalid}
          accessibilityHint={error?.message ?? hint ?? unit}
          allowFontScaling={false}
          autoComplete="off"
          placeholderTextColor={colors.secondary}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false)
            onBlur()
          }}
          style={[styles.input, props.multiline && styles.multiline, { fontFamily, fontSize, color: colors.text }]}
          {...KEYPADS[keypad]}
          {...props}
        />
        {unit !== undefined && <Text color="secondary" style={styles.unit}>{unit}</Text>}
      </View>
    </Field>
  )
}
