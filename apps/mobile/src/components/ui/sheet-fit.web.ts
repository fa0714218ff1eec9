import type { SheetFit } from './sheet-fit'
import { size, space } from '@/theme/scales'

const SURFACE: object = {
  padding: 0,
  paddingTop: space.sm,
  maxWidth: size.column,
  marginLeft: 'auto',
  marginRight: 'auto',
  outlineWidth: 0,
  // When the window resizes during typing, the library fixes the sheet's height and never frees it.
  minHeight: 'max-content',
  maxHeight: 'max-content',
}

export function sheetFit(title: string, windowHeight: number): SheetFit {
  return {
    surface: SURFACE,
    body: { maxHeight: 0.9 * windowHeight },
    // The library has no prop that names its dialog.
    ref: view => (view as HTMLElement | null)?.closest('[role=dialog]')?.setAttribute('aria-label', title),
  }
}
