import type { ReactNode } from 'react'
import type { Refresh } from './use-refresh'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'
import { useStartOver } from '@/hooks/use-stage'
import { useColors } from '@/theme/colors'
import { space } from '@/theme/scales'
import { IconButton } from './button'
import { Icon } from './icon'
import { Row } from './layout'
import { OfflineStrip } from './offline-strip'
import { Gutter, Page } from './page'
import { Text } from './text'
import { Touch } from './touch'

export interface ScreenFrameProps {
  title: string
  /** Shows the back button. */
  back?: boolean
  /** A control at the end of the title's line. */
  action?: ReactNode
  /** Pull to refresh; a button in the browser. Each refresh also sends the queue. */
  onRefresh?: () => Promise<unknown>
  /** Stays at the bottom while the rest scrolls, so keep it to one short row. */
  footer?: ReactNode
}

type FrameProps = Pick<ScreenFrameProps, 'back' | 'footer'> & { children: ReactNode }
type TitleProps = Pick<ScreenFrameProps, 'title' | 'action'> & { refresh?: Refresh }

const styles = StyleSheet.create({
  back: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    marginLeft: -space.sm,
    paddingRight: space.lg,
  },
  title: { flexGrow: 1 },
  footer: { borderTopWidth: 1, paddingVertical: space.sm },
})

export function ScreenFrame({ back, footer, children }: FrameProps): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  const startOver = useStartOver()
  // After a deep link or a reload there is no screen to go back to.
  const goBack = (): void => router.canGoBack() ? router.back() : startOver()
  return (
    <Page>
      <OfflineStrip />
      {back && (
        <Gutter>
          <Touch onPress={goBack} style={styles.back}>
            <Icon name="chevron-back" color="accent" size={26} />
            <Text bold color="accent">{t('back')}</Text>
          </Touch>
        </Gutter>
      )}
      {children}
      {Boolean(footer) && (
        <View style={[styles.footer, { backgroundColor: colors.card, borderColor: colors.hairline }]}>
          <Gutter>{footer}</Gutter>
        </View>
      )}
    </Page>
  )
}

/** The title scrolls with the content, so that at large text it can wrap without using up the screen. */
export function ScreenTitle({ title, action, refresh }: TitleProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Row>
      <Text variant="title" style={styles.title}>{title}</Text>
      {action}
      {refresh && Platform.OS === 'web' && (
        <IconButton icon="refresh" label={t('refresh')} disabled={refresh.refreshing} onPress={refresh.onRefresh} />
      )}
    </Row>
  )
}
