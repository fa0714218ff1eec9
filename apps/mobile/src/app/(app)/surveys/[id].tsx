import type { ReactNode } from 'react'
import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { AnswerForm } from '@/components/surveys/answer-form'
import { Done } from '@/components/ui/done'
import { QueryView } from '@/components/ui/query-view'
import { Screen } from '@/components/ui/screen'
import { EmptyView } from '@/components/ui/states'
import { useAnswerSurvey, useSurveys } from '@/hooks/queries/use-surveys'
import { usePaymentText } from '@/hooks/use-payment-text'

function toList(): void {
  router.dismissTo('/surveys')
}

export default function SurveyScreen(): ReactNode {
  const { t } = useTranslation('surveys')
  const { id } = useLocalSearchParams<{ id: string }>()
  const surveys = useSurveys()
  const survey = surveys.data?.find(listed => listed.id === id)
  const { mutateAsync, data: reply } = useAnswerSurvey(id)
  const message = usePaymentText(reply) ?? t('received')

  function body(): ReactNode {
    if (reply || survey?.answered)
      return <Done title={t('thanks')} message={message} leaveLabel={t('toList')} onLeave={toList} />
    return survey
      ? <AnswerForm survey={survey} onSubmit={mutateAsync} />
      : <EmptyView icon="chatbox-ellipses-outline" title={t('gone')} action={{ label: t('toList'), onPress: toList }} />
  }

  return <Screen back title={survey?.title ?? t('title')}><QueryView query={surveys}>{body}</QueryView></Screen>
}
