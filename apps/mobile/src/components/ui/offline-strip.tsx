import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTrouble } from '@/hooks/use-online'
import { useColors } from '@/theme/colors'
import { space } from '@/theme/scales'
import { Icon } from './icon'
import { Row } from './layout'
import { Gutter } from './page'
import { Text } from './text'

const LOOKS = {
  connection: { icon: 'cloud-offline-outline', words: 'offline' },
  service: { icon: 'construct-outline', words: 'serviceTrouble' },
} as const

export function OfflineStrip(): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  const trouble = useTrouble()
  if (!trouble)
    return null
  const { icon, words } = LOOKS[trouble]
  return (
    <View role="status" style={{ backgroundColor: colors.warningTint, paddingVertical: space.xs }}>
      <Gutter>
        <Row>
          <Icon name={icon} color="warning" size={20} />
          <Text variant="note" bold color="warning">{t(words)}</Text>
        </Row>
      </Gutter>
    </View>
  )
}
