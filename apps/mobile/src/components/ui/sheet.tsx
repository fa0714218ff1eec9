import type { BottomSheetMethods } from '@expo/ui/community/bottom-sheet'
import type { ReactNode, RefObject } from 'react'
import { BottomSheet } from '@expo/ui/community/bottom-sheet'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useColors } from '@/theme/colors'
import { radius, size, space } from '@/theme/scales'
import { IconButton } from './button'
import { DiscardDialog } from './discard-dialog'
import { Row } from './layout'
import { sheetFit } from './sheet-fit'
import { Text } from './text'

interface SheetProps {
  title: string
  /** Called once the sheet has slid away. It must unmount the sheet, and nothing else may: iOS does not dismiss an unmounted one. */
  onClose: () => void
  /** For content that closes the sheet itself. */
  ref?: RefObject<BottomSheetMethods | null>
  /** While true the sheet cannot be swiped away, and its close button asks first. */
  dirty?: boolean
  children: ReactNode
}

const styles = StyleSheet.create({
  surface: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  header: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
})

export function Sheet({ title, onClose, ref, dirty = false, children }: SheetProps): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  const [asking, setAsking] = useState(false)
  const ownRef = useRef<BottomSheetMethods>(null)
  const sheet = ref ?? ownRef
  const close = (): void => {
    setAsking(false)
    sheet.current?.close()
  }
  const fit = sheetFit(title, useWindowDimensions().height)
  return (
    <BottomSheet ref={sheet} snapPoints={fit.snapPoints} enablePanDownToClose={!dirty} onClose={onClose} backgroundStyle={[styles.surface, fit.surface, { backgroundColor: colors.card }]}>
      <View ref={fit.ref} style={[styles.column, fit.body]}>
        <Row spread style={styles.header}>
          <Text variant="heading">{title}</Text>
          <IconButton icon="close" label={t('close')} onPress={dirty ? () => setAsking(true) : close} />
        </Row>
        <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>{children}</ScrollView>
        <DiscardDialog open={asking} onConfirm={close} onCancel={() => setAsking(false)} />
      </View>
    </BottomSheet>
  )
}
