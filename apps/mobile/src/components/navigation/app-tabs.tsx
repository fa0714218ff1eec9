import type { ReactNode } from 'react'
import Ionicons from '@expo/vector-icons/Ionicons'
import { NativeTabs } from 'expo-router/unstable-native-tabs'
import { useTranslation } from 'react-i18next'
import { useColors } from '@/theme/colors'
import { TABS } from './tab-list'

export function AppTabs(): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  return (
    <NativeTabs
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
      backgroundColor={colors.card}
      indicatorColor={colors.accentTint}
      iconColor={{ default: colors.secondary, selected: colors.accent }}
      labelStyle={{ default: { color: colors.secondary }, selected: { color: colors.accent } }}
    >
      {TABS.map(({ name, folder, icon, symbol }) => (
        <NativeTabs.Trigger key={name} name={folder}>
          <NativeTabs.Trigger.Label>{t(`tabs.${name}`)}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={symbol} src={<NativeTabs.Trigger.VectorIcon family={Ionicons} name={icon} />} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  )
}
