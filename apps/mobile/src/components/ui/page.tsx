import type { ReactNode } from 'react'
import type { ScrollViewProps } from 'react-native'
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useColors } from '@/theme/colors'
import { size, space } from '@/theme/scales'
import { Column } from './layout'

// On an iPhone the scroll view makes room for the keyboard instead, since only that brings a multiline box into view.
const SHRINKS_FOR_KEYBOARD = Platform.OS === 'android'

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gutter: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.lg },
  content: { paddingTop: space.md, paddingBottom: space.xl },
})

/** The page's ground, clear of system bars and the keyboard. It needs no router, so the device gate can use it too. */
export function Page({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors()
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={SHRINKS_FOR_KEYBOARD}
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <SafeAreaView role="main" style={styles.fill}>{children}</SafeAreaView>
    </KeyboardAvoidingView>
  )
}

/** The page's margins, and a centred column when the screen is wide. */
export function Gutter({ style, ...props }: Parameters<typeof Column>[0]): ReactNode {
  return <Column gap="lg" style={[styles.gutter, style]} {...props} />
}

export function PageScroll({ children, ...props }: ScrollViewProps): ReactNode {
  return (
    <ScrollView tabIndex={0} automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled" {...props}>
      <Gutter style={styles.content}>{children}</Gutter>
    </ScrollView>
  )
}
