import type { ReactNode } from 'react'
import type { IconName } from './icon'
import type { Tone } from '@/theme/colors'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/theme/colors'
import { radius } from '@/theme/scales'
import { Icon } from './icon'

interface IconDiscProps {
  name: IconName
  tone?: Tone
  diameter?: number
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
})

export function IconDisc({ name, tone = 'accent', diameter = 44 }: IconDiscProps): ReactNode {
  const colors = useColors()
  return (
    <View style={[styles.disc, { width: diameter, height: diameter, backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={name} color={tone} size={diameter / 2} />
    </View>
  )
}
