import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'

const PROGRAMMES = [
  { name: 'checkups', icon: 'medkit' },
  { name: 'events', icon: 'calendar' },
  { name: 'surveys', icon: 'chatbox-ellipses' },
  { name: 'courses', icon: 'map' },
] as const

export function ProgrammeLinks(): ReactNode {
  const { t } = useTranslation('home')
  return (
    <Card flush title={t('programmes.title')}>
      {PROGRAMMES.map(({ name, icon }, index) => (
        <ListRow
          key={name}
          divided={index > 0}
          icon={icon}
          title={t(`programmes.${name}.title`)}
          detail={t(`programmes.${name}.detail`)}
          onPress={() => router.push(`/${name}`)}
        />
      ))}
    </Card>
  )
}
