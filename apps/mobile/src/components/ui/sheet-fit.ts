import type { Ref } from 'react'
import type { View, ViewStyle } from 'react-native'

export interface SheetFit {
  snapPoints?: string[]
  surface?: ViewStyle
  body: ViewStyle
  ref?: Ref<View>
}

// A tall sheet keeps the fields above the keyboard, and the system shortens it while the keyboard is up.
const TALL: SheetFit = { snapPoints: ['92%'], body: { flex: 1 } }

export function sheetFit(_title: string, _windowHeight: number): SheetFit {
  return TALL
}
