import type { ReactNode } from 'react'
import type { IconName } from './icon'
import type { Tone } from '@/theme/colors'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/theme/colors'
import { radius, space } from '@/theme/scales'
import { useIsLargeText } from '@/theme/text-scale'
import { Button } from './button'
import { Icon } from './icon'
import { Text } from './text'
import { useAnnouncement } from './use-announcement'

interface NoticeProps {
  message: string
  title?: string
  /** `danger` is an alert and `success` a status; screen readers speak both when they appear. */
  tone?: Tone
  icon?: IconName
  action?: { label: string, onPress: () => void, busy?: boolean }
  children?: ReactNode
}

const ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
}
const ROLES: Partial<Record<Tone, 'alert' | 'status'>> = { danger: 'alert', success: 'status' }

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.lg, borderRadius: radius.card },
  words: { flexShrink: 1, flexGrow: 1, gap: space.sm },
})

export function Notice({ message, title, tone = 'accent', icon, action, children }: NoticeProps): ReactNode {
  const colors = useColors()
  const stacked = useIsLargeText()
  const look = { flexDirection: stacked ? 'column' : 'row', backgroundColor: colors[`${tone}Tint`] } as const
  useAnnouncement(ROLES[tone] && message)
  return (
    <View role={ROLES[tone]} style={[styles.notice, look]}>
      <Icon name={icon ?? ICONS[tone]} color={tone} />
      <View style={styles.words}>
        {title !== undefined && <Text bold color={tone}>{title}</Text>}
        <Text variant="note">{message}</Text>
        {children}
        {action && <Button compact variant="outlined" {...action} />}
      </View>
    </View>
  )
}
