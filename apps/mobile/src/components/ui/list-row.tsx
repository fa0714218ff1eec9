import type { ReactNode } from 'react'
import type { IconName } from './icon'
import type { Tone } from '@/theme/colors'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/theme/colors'
import { space } from '@/theme/scales'
import { useIsLargeText } from '@/theme/text-scale'
import { Icon } from './icon'
import { IconDisc } from './icon-disc'
import { Text } from './text'
import { Touch } from './touch'

interface ListRowProps {
  title: string
  detail?: string
  icon?: IconName
  tone?: Tone
  /** A figure or badge at the end. It moves below the title at large text. */
  trailing?: ReactNode
  /** More lines under the detail. */
  children?: ReactNode
  onPress?: () => void
  /** Draws a hairline above: set it on every row of a card but the first. */
  divided?: boolean
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, alignItems: 'flex-start', gap: 2 },
})

export function ListRow({ title, detail, icon, tone, trailing, children, onPress, divided }: ListRowProps): ReactNode {
  const colors = useColors()
  const stacked = useIsLargeText()
  const style = [styles.row, divided && { borderTopWidth: 1, borderColor: colors.hairline }]
  const content = (
    <>
      {icon && !stacked && <IconDisc name={icon} tone={tone} />}
      <View style={styles.words}>
        <Text bold>{title}</Text>
        {Boolean(detail) && <Text variant="note" color="secondary">{detail}</Text>}
        {children}
        {stacked && trailing}
      </View>
      {!stacked && trailing}
    </>
  )
  if (!onPress)
    return <View accessible style={style}>{content}</View>
  return (
    <Touch onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-forward" color="outline" size={20} />
    </Touch>
  )
}
