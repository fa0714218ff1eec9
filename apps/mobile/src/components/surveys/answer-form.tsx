import type { AnswerBody, Survey } from '@health-points/rules/api/surveys'
import type { ReactNode } from 'react'
import { answerSheetSchema, blankAnswerTo, carryAnswers } from '@health-points/rules/surveys'
import { useState } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { failureText } from '@/api/failure-text'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { LeaveGuard } from '@/components/ui/leave-guard'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useSchemaForm } from '@/hooks/use-schema-form'
import { QuestionField } from './question-field'

interface AnswerFormProps {
  survey: Survey
  onSubmit: (body: AnswerBody) => Promise<unknown>
}

type Draft = Pick<Survey, 'revision' | 'questions'> & Pick<AnswerBody, 'answers'>

function DraftForm(
  { draft, survey, onSubmit, onRevise }: AnswerFormProps & { draft: Draft, onRevise: (next: Draft) => void },
): ReactNode {
  const { t } = useTranslation('surveys')
  const schema = answerSheetSchema(draft.questions)
  const { control, handleSubmit, setError, getValues } = useSchemaForm(schema, { answers: draft.answers })
  const { errors, isDirty, isSubmitting } = useFormState({ control })
  const faulty = draft.questions.flatMap((_, index) => errors.answers?.[index] ? [index + 1] : [])
  const numbers = faulty.join(', ')
  const failure = numbers ? t('checkQuestions', { count: faulty.length, numbers }) : errors.root?.message

  const showFailure = (error: unknown): void => setError('root', { message: failureText(error) })
  const submit = handleSubmit(({ answers }) => onSubmit({ revision: draft.revision, answers }).catch(showFailure))
  const revise = (): void => {
    const answers = carryAnswers(draft.questions, getValues('answers'), survey.questions)
    onRevise({ ...survey, answers })
  }

  return (
    <>
      {draft.questions.map((question, index) => (
        // eslint-disable-next-line react/no-array-index-key -- the form is remade when the questions change
        <Card key={index}><QuestionField control={control} question={question} index={index} /></Card>
      ))}
      <Text variant="note" color="secondary">{t('privacy')}</Text>
      {survey.revision === draft.revision
        ? (
            <>
              {failure !== undefined && <Notice tone="danger" message={failure} />}
              <Button label={t('submit')} busy={isSubmitting} onPress={() => void submit()} />
            </>
          )
        : <Notice tone="danger" message={t('revised')} action={{ label: t('showRevised'), onPress: revise }} />}
      <LeaveGuard when={isDirty || draft.answers.some(answer => answer.length > 0)} />
    </>
  )
}

/** If an officer edits the questions meanwhile, they are not swapped under the resident's hands. */
export function AnswerForm({ survey, onSubmit }: AnswerFormProps): ReactNode {
  const [draft, setDraft] = useState<Draft>(() => ({ ...survey, answers: survey.questions.map(blankAnswerTo) }))
  return <DraftForm key={draft.revision} draft={draft} survey={survey} onSubmit={onSubmit} onRevise={setDraft} />
}
