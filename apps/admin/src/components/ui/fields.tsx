import type { NativeSelectProps, TextareaProps, TextInputProps } from '@mantine/core'
import type { ReactNode } from 'react'
import type { Control, FieldValues, Path } from 'react-hook-form'
import { wallClock } from '@health-points/rules/days'
import { REQUIRED } from '@health-points/rules/problems'
import { NativeSelect, Textarea, TextInput } from '@mantine/core'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { currentLanguage } from '@/i18n/i18n'

type Bound<Props, Typed extends FieldValues, Parsed> = Omit<Props, 'name' | 'form' | 'defaultValue'> & {
  control: Control<Typed, unknown, Parsed>
  name: Path<Typed>
  label: string
}

/** Also for numbers, which the `typed*` schemas read from text, and for a day with `type="date"`. */
export function TextField<Typed extends FieldValues, Parsed>(
  { control, name, ...input }: Bound<TextInputProps, Typed, Parsed>,
): ReactNode {
  const { field, fieldState } = useController({ control, name })
  return <TextInput autoComplete="off" {...field} error={fieldState.error?.message} {...input} />
}

export function LongTextField<Typed extends FieldValues, Parsed>(
  { control, name, ...input }: Bound<TextareaProps, Typed, Parsed>,
): ReactNode {
  const { field, fieldState } = useController({ control, name })
  return <Textarea autosize minRows={3} {...field} error={fieldState.error?.message} {...input} />
}

export function SelectField<Typed extends FieldValues, Parsed>(
  { control, name, ...input }: Bound<NativeSelectProps, Typed, Parsed>,
): ReactNode {
  const { field, fieldState } = useController({ control, name })
  return <NativeSelect {...field} error={fieldState.error?.message} {...input} />
}

/** Holds an ISO instant, or '' while incomplete. It is shown and typed as JST, whatever the PC's zone. */
export function DateTimeField<Typed extends FieldValues, Parsed>(
  { control, name, ...input }: Bound<TextInputProps, Typed, Parsed>,
): ReactNode {
  const { t } = useTranslation()
  const { field, fieldState: { error } } = useController({ control, name })
  return (
    <TextInput
      type="datetime-local"
      // Without a limit the year takes six digits.
      max="9998-12-31T23:59"
      description={t('common.jst')}
      {...field}
      value={field.value && wallClock(Date.parse(field.value)).slice(0, 16)}
      onChange={({ target: { value } }) => field.onChange(value && `${value.slice(0, 16)}:00+09:00`)}
      error={error && (field.value ? error.message : REQUIRED.text[currentLanguage()])}
      {...input}
    />
  )
}
