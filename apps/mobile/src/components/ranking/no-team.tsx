import type { TeamKind } from '@health-points/rules/api/teams'
import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { EmptyView } from '@/components/ui/states'

export function NoTeam({ kind }: { kind: TeamKind }): ReactNode {
  const { t } = useTranslation('ranking')
  const action = { label: t('noTeam.action'), onPress: () => router.navigate('/more/profile', { withAnchor: true }) }
  return <EmptyView icon="people-outline" title={t(`noTeam.${kind}.title`)} message={t(`noTeam.${kind}.message`)} action={action} />
}
