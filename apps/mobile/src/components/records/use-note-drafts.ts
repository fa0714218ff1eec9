import type { Day } from '@health-points/rules/days'
import { mealNoteSchema } from '@health-points/rules/meals'
import { useState } from 'react'
import { records } from '@/api/phone'

export interface NoteDrafts {
  /** The text of a note that could not be saved. */
  unsaved: Partial<Record<Day, string>>
  keep: (day: Day, typed: string) => Promise<void>
}

/**
 * Saves a meal note at every keystroke, so that there is no moment at which leaving loses it.
 * What cannot be saved is held here, above the day and the view, and is shown again with its error.
 */
export function useNoteDrafts(): NoteDrafts {
  const [unsaved, setUnsaved] = useState<NoteDrafts['unsaved']>({})
  const hold = (day: Day, typed: string | undefined): void => setUnsaved(held => held[day] === typed ? held : { ...held, [day]: typed })
  const keep = async (day: Day, typed: string): Promise<void> => {
    try {
      await records.setMealNote(day, mealNoteSchema.parse(typed))
      hold(day, undefined)
    }
    catch {
      hold(day, typed)
    }
  }
  return { unsaved, keep }
}
