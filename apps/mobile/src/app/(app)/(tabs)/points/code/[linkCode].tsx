import type { ReactNode } from 'react'
import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { LinkCodeCard } from '@/components/points/link-code-card'
import { QueryView } from '@/components/ui/query-view'
import { Screen } from '@/components/ui/screen'
import { EmptyView } from '@/components/ui/states'
import { useLinkCodes } from '@/hooks/queries/use-redemptions'

export default function LinkCodeRoute(): ReactNode {
  const { t } = useTranslation('points', { keyPrefix: 'code' })
  const { linkCode } = useLocalSearchParams<{ linkCode: string }>()
  const codes = useLinkCodes()
  const code = codes.data?.find(recent => recent.linkCode === linkCode)
  return (
    <Screen back title={t('title')}>
      <QueryView query={codes}>
        {() => code
          ? <LinkCodeCard {...code} />
          : <EmptyView icon="time-outline" title={t('missing')} message={t('missingAdvice')} />}
      </QueryView>
    </Screen>
  )
}
