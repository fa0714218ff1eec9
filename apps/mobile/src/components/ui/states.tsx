import type { ReactNode } from 'react'
import type { IconName } from './icon'
import type { Tone } from '@/theme/colors'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useColors } from '@/theme/colors'
import { space } from '@/theme/scales'
import { Button } from './button'
import { IconDisc } from './icon-disc'
import { Column } from './layout'
import { Text } from './text'

interface EmptyViewProps {
  icon: IconName
  tone?: Tone
  title: string
  /** What to do next. */
  message?: string
  action?: { label: string, onPress: () => void }
}

const styles = StyleSheet.create({
  state: { paddingVertical: space.xl },
})

export function LoadingView(): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  return (
    <Column role="status" align="center" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.secondary} />
      <Text color="secondary">{t('loading')}</Text>
    </Column>
  )
}

export function EmptyView({ icon, tone, title, message, action }: EmptyViewProps): ReactNode {
  return (
    <Column align="center" style={styles.state}>
      <IconDisc name={icon} tone={tone} diameter={64} />
      <Text bold centered>{title}</Text>
      {message !== undefined && <Text variant="note" color="secondary" centered>{message}</Text>}
      {action && <Button variant="outlined" {...action} />}
    </Column>
  )
}

export function FailureView({ message, onRetry }: { message?: string, onRetry: () => void }): ReactNode {
  const { t } = useTranslation()
  return (
    <EmptyView
      icon="cloud-offline-outline"
      tone="warning"
      title={t('loadFailed')}
      message={message ?? t('loadFailedAdvice')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  )
}
