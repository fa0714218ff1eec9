import type { ReactNode } from 'react'
import type { FieldWords } from './field'
import type { IconName } from './icon'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/theme/colors'
import { radius, size, space } from '@/theme/scales'
import { Field } from './field'
import { Icon } from './icon'
import { Column } from './layout'
import { Text } from './text'
import { Touch } from './touch'

export interface Option<Value> {
  value: Value
  label: string
}

interface ChoiceProps {
  role: 'checkbox' | 'radio'
  label: string
  checked: boolean
  onPress: () => void
  disabled?: boolean
}

const MARKS: Record<ChoiceProps['role'], Record<'on' | 'off', IconName>> = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
}

const styles = StyleSheet.create({
  choice: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  label: { flex: 1 },
})

function Choice({ label, checked, ...props }: ChoiceProps): ReactNode {
  const colors = useColors()
  const paint = checked
    ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.hairline }
  return (
    <Touch aria-label={label} aria-checked={checked} style={[styles.choice, paint]} {...props}>
      <Icon name={MARKS[props.role][checked ? 'on' : 'off']} color={checked ? 'accent' : 'outline'} size={28} />
      <View style={styles.label}><Text>{label}</Text></View>
    </Touch>
  )
}

export function Checkbox(
  { onChange, ...props }: Omit<ChoiceProps, 'role' | 'onPress'> & { onChange: (checked: boolean) => void },
): ReactNode {
  return <Choice role="checkbox" onPress={() => onChange(!props.checked)} {...props} />
}

interface RadioGroupProps<Value> extends FieldWords {
  options: readonly Option<Value>[]
  value: Value | undefined
  onChange: (value: Value) => void
}

export function RadioGroup<Value extends string | number | null>(
  { options, value, onChange, ...words }: RadioGroupProps<Value>,
): ReactNode {
  return (
    <Field {...words}>
      <Column role="radiogroup" aria-label={words.label} gap="sm">
        {options.map(option => (
          <Choice
            key={String(option.value)}
            role="radio"
            label={option.label}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Column>
    </Field>
  )
}
