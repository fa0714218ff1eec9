import type { SurveyEdit } from '@health-points/rules/api/surveys'
import type { ReactNode } from 'react'
import type { Control } from 'react-hook-form'
import type { SurveyDraft } from './survey-draft'
import { MAX_QUESTIONS } from '@health-points/rules/surveys'
import { Button, Checkbox, Fieldset, Group, Stack } from '@mantine/core'
import { useController, useFieldArray, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { LongTextField, SelectField, TextField } from '../ui/fields'
import { BLANK_QUESTION } from './survey-draft'

const KINDS = ['single', 'multiple', 'text'] as const

interface QuestionsProps {
  control: Control<SurveyDraft, unknown, SurveyEdit>
  locked: boolean
}

function QuestionBoxes({ control, locked, index }: QuestionsProps & { index: number }): ReactNode {
  const { t } = useTranslation()
  const kind = useWatch({ control, name: `questions.${index}.kind` })
  const { field: required } = useController({ control, name: `questions.${index}.required` })
  return (
    <>
      <TextField
        control={control}
        name={`questions.${index}.text`}
        label={t('surveys.questionText')}
        readOnly={locked}
      />
      <SelectField
        control={control}
        name={`questions.${index}.kind`}
        label={t('surveys.kind')}
        data={KINDS.map(value => ({ value, label: t(`surveys.kinds.${value}`) }))}
        disabled={locked}
        w={240}
      />
      {kind !== 'text' && (
        <LongTextField
          control={control}
          name={`questions.${index}.options`}
          label={t('surveys.options')}
          description={t('surveys.optionsHelp')}
          readOnly={locked}
        />
      )}
      <Checkbox label={t('surveys.required')} checked={required.value} onChange={required.onChange} disabled={locked} />
    </>
  )
}

export function QuestionFields({ control, locked }: QuestionsProps): ReactNode {
  const { t } = useTranslation()
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'questions' })
  return (
    <>
      {fields.map(({ id }, index) => (
        <Fieldset key={id} legend={t('surveys.question', { number: index + 1 })}>
          <Stack gap="sm">
            <QuestionBoxes control={control} locked={locked} index={index} />
            {!locked && fields.length > 1 && (
              <Group gap="sm">
                {index > 0 && (
                  <Button
                    variant="default"
                    size="xs"
                    onClick={() => swap(index, index - 1)}
                  >
                    {t('surveys.moveUp')}
                  </Button>
                )}
                <Button variant="default" size="xs" onClick={() => remove(index)}>{t('surveys.removeQuestion')}</Button>
              </Group>
            )}
          </Stack>
        </Fieldset>
      ))}
      {!locked && fields.length < MAX_QUESTIONS && (
        <Button
          variant="default"
          w="fit-content"
          onClick={() => append(BLANK_QUESTION)}
        >
          {t('surveys.addQuestion')}
        </Button>
      )}
    </>
  )
}
