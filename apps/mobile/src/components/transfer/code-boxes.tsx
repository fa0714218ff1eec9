import type { ReactNode } from 'react'
import type { OtpInputRef } from 'react-native-otp-entry'
import { TRANSFER_CODE_LENGTH } from '@health-points/rules/api/transfer'
import { normaliseCode } from '@health-points/rules/codes'
import { useEffect, useRef } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { OtpInput } from 'react-native-otp-entry'
import { useColors } from '@/theme/colors'
import { radius, size, space } from '@/theme/scales'
import { useTypeStyle } from '@/theme/text-scale'

interface CodeBoxesProps {
  label: string
  /** As typed or pasted. It is not tidied while the resident types, which would break an IME's composition. */
  value: string
  onChange: (typed: string) => void
  onSubmit: () => void
  invalid: boolean
}

const styles = StyleSheet.create({
  // One row for each group of four, as the code is printed.
  grid: { flexWrap: 'wrap', rowGap: space.sm },
  box: { width: '23%', height: 'auto', minHeight: size.button, borderRadius: radius.field },
  focused: { borderWidth: 2 },
  // The unseen text is tiny, so that a tap on any box puts the caret at its end.
  input: { fontSize: 1 },
})

export function CodeBoxes({ label, value, onChange, onSubmit, invalid }: CodeBoxesProps): ReactNode {
  const colors = useColors()
  const typeStyle = useTypeStyle('figureLarge')
  const borderColor = invalid ? colors.danger : colors.outline
  const boxesRef = useRef<OtpInputRef>(null)
  useEffect(() => boxesRef.current?.setValue(normaliseCode(value)), [value])

  // What does not fit the boxes is dropped, so that the code that is sent is the one that is seen.
  function change(typed: string): void {
    const code = normaliseCode(typed)
    onChange(code.length > TRANSFER_CODE_LENGTH ? code.slice(0, TRANSFER_CODE_LENGTH) : typed)
  }

  return (
    <OtpInput
      ref={boxesRef}
      hideStick
      autoFocus={false}
      numberOfDigits={TRANSFER_CODE_LENGTH}
      focusColor={colors.accent}
      textProps={{ allowFontScaling: false }}
      theme={{
        containerStyle: styles.grid,
        pinCodeContainerStyle: { ...styles.box, backgroundColor: colors.inset, borderColor },
        focusedPinCodeContainerStyle: { ...styles.focused, backgroundColor: colors.accentTint },
        pinCodeTextStyle: { ...typeStyle, color: colors.text },
      }}
      // The library's own input stops at 12 characters, which would cut a pasted code that has hyphens.
      textInputProps={{
        value,
        'onChangeText': change,
        'onSubmitEditing': onSubmit,
        'maxLength': undefined,
        'inputMode': undefined,
        'keyboardType': Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
        'autoCapitalize': 'characters',
        'autoComplete': 'off',
        'autoCorrect': false,
        'aria-label': label,
        'style': styles.input,
      }}
    />
  )
}
