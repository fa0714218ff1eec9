import type { ManagedSurvey, SurveyEdit } from '@health-points/rules/api/surveys'
import type { ReactNode } from 'react'
import type { SurveyDraft } from './survey-draft'
import { Alert, Box } from '@mantine/core'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useNavigate } from 'react-router'
import { deleteSurvey, fetchSurvey, saveSurvey } from '@/api/surveys'
import { useSurvey } from '@/hooks/queries/surveys'
import { useIdParam } from '@/hooks/use-id-param'
import { useItemForm } from '@/hooks/use-item-form'
import { ColleaguesEdit } from '../ui/colleagues-edit'
import { ConfirmButton } from '../ui/confirm-button'
import { DateTimeField, TextField } from '../ui/fields'
import { Form } from '../ui/form'
import { Page } from '../ui/page'
import { QueryView } from '../ui/query-view'
import { QuestionFields } from './question-fields'
import { describeDraft, draftOf, lockedDraftSchema, surveyDraftSchema } from './survey-draft'

function SurveyForm({ survey }: { survey?: ManagedSurvey }): ReactNode {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const locked = survey?.questionsLocked ?? false
  const { form, submit, missed } = useItemForm<ManagedSurvey, SurveyDraft, SurveyEdit>({
    schema: locked ? lockedDraftSchema : surveyDraftSchema,
    item: survey,
    draftOf,
    save: body => saveSurvey(survey?.id, body),
    fetchSaved: requestId => fetchSurvey(survey?.id ?? requestId),
  })
  const questions = useWatch({ control: form.control, name: 'questions' })
  const questionsEdited = JSON.stringify(questions) !== JSON.stringify(draftOf(survey).questions)
  const save = (values: SurveyEdit): Promise<void> => submit(values).then(() => navigate('/surveys'))

  return (
    <Box maw={720}>
      <Form form={form} onSubmit={save}>
        <TextField control={form.control} name="title" label={t('surveys.name')} />
        <DateTimeField control={form.control} name="closesAt" label={t('surveys.closesAt')} w={240} />
        <TextField control={form.control} name="points" label={t('surveys.points')} inputMode="numeric" w={240} />
        {locked && <Alert color="blue" role="status">{t('surveys.locked')}</Alert>}
        <QuestionFields control={form.control} locked={locked} />
        {locked && questionsEdited && <Alert color="blue" role="status">{t('surveys.lockedMeanwhile')}</Alert>}
        {missed && <ColleaguesEdit missed={missed} describe={describeDraft} />}
      </Form>
    </Box>
  )
}

export function NewSurveyPage(): ReactNode {
  const { t } = useTranslation()
  return <Page title={t('surveys.add')} description={t('surveys.description')} backTo="/surveys"><SurveyForm /></Page>
}

export function SurveyPage(): ReactNode {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const id = useIdParam()
  const query = useSurvey(id)
  const removal = query.data?.questionsLocked === false && (
    <ConfirmButton
      variant="outline"
      color="red"
      label={t('common.remove')}
      title={t('surveys.removeTitle')}
      body={t('surveys.removeBody')}
      onConfirm={() => deleteSurvey(id).then(() => navigate('/surveys'))}
    />
  )
  return (
    <Page title={t('surveys.edit')} backTo="/surveys" actions={removal}>
      <QueryView query={query}>{survey => <SurveyForm survey={survey} />}</QueryView>
    </Page>
  )
}
