import type { BottomTabBarProps } from 'expo-router/js-tabs'
import type { PropsWithChildren, ReactNode } from 'react'
import { useIsFocused } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touch } from '@/components/ui/touch'
import { useColors } from '@/theme/colors'
import { size, space } from '@/theme/scales'
import { TABS } from './tab-list'

const styles = StyleSheet.create({
  scene: { flex: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.column, alignSelf: 'center' },
  tab: { flexGrow: 1, alignItems: 'center', paddingTop: space.sm, paddingBottom: space.xs },
})

const SKIPPED: object = { contentVisibility: 'hidden' }

// The library only stacks the other tabs behind the open one, where they are still painted and take keyboard focus.
function Scene({ children }: PropsWithChildren): ReactNode {
  return <View style={[styles.scene, !useIsFocused() && SKIPPED]}>{children}</View>
}

// The stock bar has a fixed height, which clips Japanese labels.
function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  const open = (index: number, folder: string): void => {
    // A second press takes the tab's stack back to its first screen.
    navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true })
    if (index !== state.index)
      navigation.navigate(folder)
  }
  return (
    <View role="navigation" style={{ borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card }}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, folder, icon }, index) => {
          const selected = index === state.index
          const color = selected ? 'accent' : 'secondary'
          const onPress = (): void => open(index, folder)
          return (
            <Touch key={name} role="tab" aria-selected={selected} onPress={onPress} style={styles.tab}>
              <Icon name={selected ? icon : `${icon}-outline`} color={color} />
              <Text variant="label" bold={selected} color={color}>{t(`tabs.${name}`)}</Text>
            </Touch>
          )
        })}
      </View>
    </View>
  )
}

export function AppTabs(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={props => <TabBar {...props} />}
    >
      {TABS.map(({ name, folder }) => <Tabs.Screen key={name} name={folder} />)}
    </Tabs>
  )
}
