import type { Day } from '@health-points/rules/days'
import { useState } from 'react'
import { records } from '@/api/phone'

export interface NoteDrafts {
  /** The text of a note that the disk could not take. */
  unsaved: Partial<Record<Day, string>>
  keep: typeof records.setMealNote
}

/**
 * Saves a meal note at every keystroke, so that there is no moment at which leaving loses it.
 * What cannot be saved is held here, above the day and the view, and is shown again with its error.
 */
export function useNoteDrafts(): NoteDrafts {
  const [unsaved, setUnsaved] = useState<NoteDrafts['unsaved']>({})

  function hold(day: Day, typed: string | undefined): void {
    setUnsaved(held => held[day] === typed ? held : { ...held, [day]: typed })
  }

  const keep: NoteDrafts['keep'] = (day, typed, seen) => {
    return records.setMealNote(day, typed, seen).then(() => hold(day, undefined), () => hold(day, typed))
  }
  return { unsaved, keep }
}
