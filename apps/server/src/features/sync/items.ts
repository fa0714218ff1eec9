import type { SyncBody, SyncReply } from '@health-points/rules/api/sync'
import type { Meal } from '@health-points/rules/meals'
import type { Judged, Language } from '@health-points/rules/problems'
import type { StepDay } from '@health-points/rules/steps'
import type { VitalChange } from '@health-points/rules/vitals'
import { MAX_SYNC_ITEMS } from '@health-points/rules/api/sync'
import { judgeMeal } from '@health-points/rules/meals'
import { problem } from '@health-points/rules/problems'
import { judgeStepDay } from '@health-points/rules/steps'
import { judgeVital } from '@health-points/rules/vitals'
import { Refusal } from '../../http/refusal'

const MAX_KEY_LENGTH = 100
const TOO_MANY = problem('too_many_items', `一度に送れる記録は${MAX_SYNC_ITEMS}件までです。`, `A sync takes at most ${MAX_SYNC_ITEMS} items.`)

export interface Items {
  steps: StepDay[]
  vitals: VitalChange[]
  meals: Meal[]
}

function keyOf(item: unknown, field: string): string {
  const key = (item as Record<string, unknown> | null)?.[field]
  return typeof key === 'string' ? key.slice(0, MAX_KEY_LENGTH) : ''
}

/** Judges each item alone. */
export function judgeItems({ steps = [], vitals = [], meals = [] }: SyncBody, nowMs: number, language: Language): { items: Items, refused: SyncReply['refused'] } {
  if (steps.length + vitals.length + meals.length > MAX_SYNC_ITEMS)
    throw new Refusal(413, TOO_MANY)
  const refused: SyncReply['refused'] = []

  function accepted<Item>(sent: unknown[], judgeItem: (item: unknown, nowMs: number) => Judged<Item>, keyField: string): Item[] {
    const items: Item[] = []
    for (const item of sent) {
      const judged = judgeItem(item, nowMs)
      if (judged.ok)
        items.push(judged.value)
      else
        refused.push({ key: keyOf(item, keyField), code: judged.problem.code, message: judged.problem.text[language] })
    }
    return items
  }

  const items = { steps: accepted(steps, judgeStepDay, 'date'), vitals: accepted(vitals, judgeVital, 'id'), meals: accepted(meals, judgeMeal, 'id') }
  return { items, refused }
}
