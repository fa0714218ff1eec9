import type { SheetFit } from './sheet-fit'
import { size, space } from '@/theme/scales'

export function sheetFit(title: string, windowHeight: number): SheetFit {
  return {
    surface: { padding: 0, paddingTop: space.sm, maxWidth: size.column, marginLeft: 'auto', marginRight: 'auto', outlineWidth: 0 },
    body: { maxHeight: 0.9 * windowHeight },
    // The library has no prop that names its dialog.
    ref: view => (view as HTMLElement | null)?.closest('[role=dialog]')?.setAttribute('aria-label', title),
  }
}
