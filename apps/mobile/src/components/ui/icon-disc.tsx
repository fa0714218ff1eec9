import type { ReactNode } from 'react'
import type { IconName } from './icon'
import type { Tone } from '@/theme/colors'
import { View } from 'react-native'
import { useColors } from '@/theme/colors'
import { radius } from '@/theme/scales'
import { Icon } from './icon'

interface IconDiscProps {
  name: IconName
  tone?: Tone
  diameter?: number
}

export function IconDisc({ name, tone = 'accent', diameter = 44 }: IconDiscProps): ReactNode {
  const colors = useColors()
  return (
    <View style={{ width: diameter, height: diameter, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center', backgroundColor: colors[`${tone}Tint`] }}>
      <Icon name={name} color={tone} size={diameter / 2} />
    </View>
  )
}
