import type { BottomSheetMethods } from '@expo/ui/community/bottom-sheet'
import type { ReactNode, Ref } from 'react'
import { BottomSheet } from '@expo/ui/community/bottom-sheet'
import { useEffect, useImperativeHandle, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { countOpenSheet } from '@/stores/sheet-store'
import { useColors } from '@/theme/colors'
import { radius, size, space } from '@/theme/scales'
import { IconButton } from './button'
import { DiscardDialog } from './discard-dialog'
import { Row } from './layout'
import { sheetFit } from './sheet-fit'
import { Text } from './text'

export interface SheetHandle {
  /** Slides the sheet away without asking. */
  close: () => void
}

interface SheetProps {
  title: string
  /**
   * Called once the sheet has slid away. It must unmount the sheet, and nothing else may:
   * iOS does not dismiss an unmounted one.
   */
  onClose: () => void
  /** For content that closes the sheet itself. */
  ref?: Ref<SheetHandle>
  /** While true, leaving asks first. Keep what was typed above the sheet: Android redraws its content afresh. */
  dirty?: boolean
  /** Follows the content, and stays in view when that has to scroll. */
  footer?: ReactNode
  children: ReactNode
}

// Android's sheet either swallows Back or obeys it, and tells us only once it has gone. So there it is let go, the
// question comes after, and "Keep editing" brings it back.
const ASKS_AFTER_LEAVING = Platform.OS === 'android'

const styles = StyleSheet.create({
  surface: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  header: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  scroll: { flexGrow: 0 },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
})

export function Sheet({ title, onClose, ref, dirty = false, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  const fit = sheetFit(title, useWindowDimensions().height)
  const sheetRef = useRef<BottomSheetMethods>(null)
  const closingRef = useRef(false)
  const [asking, setAsking] = useState<'beforeLeaving' | 'afterLeaving' | null>(null)
  useEffect(() => countOpenSheet(), [])

  function close(): void {
    closingRef.current = true
    setAsking(null)
    sheetRef.current?.close()
  }
  useImperativeHandle(ref, () => ({ close }))

  function onGone(): void {
    if (dirty && !closingRef.current && ASKS_AFTER_LEAVING)
      setAsking('afterLeaving')
    else
      onClose()
  }

  function comeBack(): void {
    setAsking(null)
    sheetRef.current?.present()
  }

  return (
    <>
      <BottomSheet
        ref={sheetRef}
        snapPoints={fit.snapPoints}
        enablePanDownToClose={!dirty || ASKS_AFTER_LEAVING}
        onClose={onGone}
        backgroundStyle={[styles.surface, fit.surface, { backgroundColor: colors.card }]}
      >
        <View ref={fit.ref} style={[styles.column, fit.body]}>
          <Row spread style={styles.header}>
            <Text variant="heading">{title}</Text>
            <IconButton icon="close" label={t('close')} onPress={dirty ? () => setAsking('beforeLeaving') : close} />
          </Row>
          <ScrollView
            nestedScrollEnabled
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
          <DiscardDialog open={asking === 'beforeLeaving'} onConfirm={close} onCancel={() => setAsking(null)} />
        </View>
      </BottomSheet>
      <DiscardDialog open={asking === 'afterLeaving'} onConfirm={onClose} onCancel={comeBack} />
    </>
  )
}
