import type { Answer, Question } from '@health-points/rules/surveys'
import type { ReactNode } from 'react'
import type { Control } from 'react-hook-form'
import { MAX_ANSWER_LENGTH } from '@health-points/rules/surveys'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Checkbox, RadioGroup } from '@/components/ui/choice'
import { Field } from '@/components/ui/field'
import { Column } from '@/components/ui/layout'
import { TextField } from '@/components/ui/text-field'
import { useFormat } from '@/i18n/use-format'

interface QuestionProps<Asked> {
  control: Control<{ answers: Answer[] }>
  question: Asked
  index: number
}

/** A radio button cannot be unticked, so an optional question has this as a further option. */
const NO_ANSWER = -1

type ChoiceProps = QuestionProps<Extract<Question, { options: string[] }>> & { label: string }

function ChoiceField({ control, question, index, label }: ChoiceProps): ReactNode {
  const { t } = useTranslation('surveys')
  const { field, fieldState } = useController({ control, name: `answers.${index}` })
  const chosen = field.value as number[]
  const words = {
    label,
    hint: t(`hints.${question.kind}`),
    optional: !question.required,
    error: fieldState.error?.message,
  }
  const options = question.options.map((option, position) => ({ label: option, value: position }))

  if (question.kind === 'single') {
    const offered = question.required ? options : [...options, { label: t('noAnswer'), value: NO_ANSWER }]
    return (
      <RadioGroup
        {...words}
        options={offered}
        value={chosen[0] ?? NO_ANSWER}
        onChange={position => field.onChange(position === NO_ANSWER ? [] : [position])}
      />
    )
  }
  return (
    <Field {...words}>
      <Column role="group" aria-label={label} gap="sm">
        {options.map(({ label: option, value }) => (
          <Checkbox
            key={value}
            label={option}
            checked={chosen.includes(value)}
            onChange={on => field.onChange(on ? [...chosen, value] : chosen.filter(other => other !== value))}
          />
        ))}
      </Column>
    </Field>
  )
}

export function QuestionField({ control, question, index }: QuestionProps<Question>): ReactNode {
  const { t } = useTranslation('surveys')
  const format = useFormat()
  const label = `${index + 1}. ${question.text}`
  if (question.kind === 'text') {
    return (
      <TextField
        multiline
        control={control}
        name={`answers.${index}`}
        label={label}
        hint={t('hints.text', { max: format.number(MAX_ANSWER_LENGTH) })}
        optional={!question.required}
      />
    )
  }
  return <ChoiceField control={control} question={question} index={index} label={label} />
}
