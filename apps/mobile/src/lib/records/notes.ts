import type { MealChange } from '@health-points/rules/meals'
import type { MealEntry } from './entry'
import { mealNoteSchema } from '@health-points/rules/meals'

/** A note that the service would refuse is kept as typed, so that none of it is lost before it is corrected. */
export function noteEntry(item: MealChange): MealEntry {
  const judged = mealNoteSchema.safeParse(item.note)
  if (!judged.success)
    return { kind: 'meals', item, hold: 'invalid' }
  return { kind: 'meals', item: { ...item, note: judged.data } }
}

/** Text that was typed without sight of the stored note goes under it, never in its place. */
export function addedToNote(stored: MealEntry | undefined, item: MealChange): MealEntry {
  const before = stored?.item.note ?? ''
  const typed = item.note ?? ''
  return noteEntry({ ...item, note: typed.includes(before) ? typed : `${before}\n${typed}` })
}
