import type { ReactNode } from 'react'
import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { LinkCodeCard } from '@/components/points/link-code-card'
import { QueryView } from '@/components/ui/query-view'
import { Screen } from '@/components/ui/screen'
import { EmptyView } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { useOpenCodes } from '@/hooks/queries/use-redemptions'

export default function LinkCodeRoute(): ReactNode {
  const { t } = useTranslation('points', { keyPrefix: 'code' })
  const { linkCode } = useLocalSearchParams<{ linkCode: string }>()
  const openCodes = useOpenCodes()
  const code = openCodes.data?.find(open => open.linkCode === linkCode)
  return (
    <Screen back title={t('title')}>
      <QueryView query={openCodes}>
        {() => code
          ? (
              <>
                <LinkCodeCard {...code} />
                <Text>{t('howTo')}</Text>
              </>
            )
          : <EmptyView icon="time-outline" title={t('closed')} message={t('closedAdvice')} />}
      </QueryView>
    </Screen>
  )
}
