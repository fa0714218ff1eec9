import type { ReactNode, Ref } from 'react'
import { useEffect, useImperativeHandle } from 'react'

// Stand-ins for the native views under @expo/ui's bottom sheet, written from its Kotlin and Swift.

interface ComposeSheetProps {
  ref: Ref<{ hide: () => Promise<void> }>
  properties: { shouldDismissOnBackPress: boolean }
  onDismissRequest: () => void
  children: ReactNode
}

interface SwiftSheetProps {
  isPresented: boolean
  modifiers?: { $type: string, isDisabled?: boolean }[]
  onIsPresentedChange: (event: { nativeEvent: { isPresented: boolean } }) => void
  onDismiss: () => void
  children: ReactNode
}

/** `leave` is the system's own way out of the open sheet: Back on Android, a swipe down on iOS. */
export const system = { leave: () => {}, allowsSwipe: true }

function ModalBottomSheetView({ ref, properties, onDismissRequest, children }: ComposeSheetProps) {
  useImperativeHandle(ref, () => ({ hide: async () => {} }))
  useEffect(() => {
    system.leave = () => properties.shouldDismissOnBackPress && onDismissRequest()
  })
  return children
}

function BottomSheetView({ isPresented, onIsPresentedChange, onDismiss, children }: SwiftSheetProps) {
  useEffect(() => {
    system.leave = () => system.allowsSwipe && onIsPresentedChange({ nativeEvent: { isPresented: false } })
    if (!isPresented)
      onDismiss()
  })
  return children
}

function GroupView({ modifiers = [], children }: SwiftSheetProps) {
  useEffect(() => {
    system.allowsSwipe = !modifiers.find(({ $type }) => $type === 'interactiveDismissDisabled')?.isDisabled
  })
  return children
}

// It takes no touches itself, but the sheet within it is in another window and does.
const HostView = ({ children }: { children: ReactNode }) => children

const VIEWS: Record<string, unknown> = { ModalBottomSheetView, BottomSheetView, GroupView, HostView }

export function withSystemSheets(expo: typeof import('expo')) {
  return {
    ...expo,
    requireNativeView: (module: string, view: string) => VIEWS[view] ?? expo.requireNativeView(module, view),
    requireNativeModule(name: string): unknown {
      const found = expo.requireNativeModule(name)
      return name === 'ExpoUI' ? { ...found, getMaterialColors: () => ({}) } : found
    },
  }
}
