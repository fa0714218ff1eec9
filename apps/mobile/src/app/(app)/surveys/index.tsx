import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components/ui/badge'
import { Row } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { ListScreen } from '@/components/ui/list-screen'
import { EmptyView } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { useSurveys } from '@/hooks/queries/use-surveys'
import { useFormat } from '@/i18n/use-format'

export default function SurveysScreen(): ReactNode {
  const { t } = useTranslation('surveys')
  const format = useFormat()
  const surveys = useSurveys()
  return (
    <ListScreen
      back
      title={t('title')}
      query={surveys}
      items={surveys.data ?? []}
      keyOf={survey => survey.id}
      empty={<EmptyView icon="chatbox-ellipses-outline" title={t('none')} message={t('noneAdvice')} />}
      renderItem={({ id, title, closesAt, points, answered }) => (
        <ListRow
          title={title}
          detail={t('closes', { when: format.dayAndTime(closesAt) })}
          onPress={answered ? undefined : () => router.push(`/surveys/${id}`)}
        >
          <Row wrap>
            <Text bold color="accent">{t('points', { count: points, points: format.number(points) })}</Text>
            {answered && <Badge tone="success" icon="checkmark-circle" label={t('answered')} />}
          </Row>
        </ListRow>
      )}
    />
  )
}
