import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useOnline } from '@/hooks/use-online'
import { useColors } from '@/theme/colors'
import { space } from '@/theme/scales'
import { Icon } from './icon'
import { Row } from './layout'
import { Gutter } from './page'
import { Text } from './text'

export function OfflineStrip(): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  if (useOnline())
    return null
  return (
    <View role="status" style={{ backgroundColor: colors.warningTint, paddingVertical: space.xs }}>
      <Gutter>
        <Row>
          <Icon name="cloud-offline-outline" color="warning" size={20} />
          <Text variant="note" bold color="warning">{t('offline')}</Text>
        </Row>
      </Gutter>
    </View>
  )
}
