import type { SyncBody } from '@health-points/rules/api/sync'
import type { MealChange } from '@health-points/rules/meals'
import type { Judged, Problem } from '@health-points/rules/problems'
import type { StepDay } from '@health-points/rules/steps'
import type { VitalChange } from '@health-points/rules/vitals'
import { MAX_SYNC_ITEMS } from '@health-points/rules/api/sync'
import { judgeMealChange } from '@health-points/rules/meals'
import { problem } from '@health-points/rules/problems'
import { judgeStepDay } from '@health-points/rules/steps'
import { judgeVital } from '@health-points/rules/vitals'
import { Refusal } from '../../http/refusal'

const MAX_KEY_LENGTH = 100
const TOO_MANY = problem(
  'too_many_items',
  `一度に送れる記録は${MAX_SYNC_ITEMS}件までです。`,
  `A sync takes at most ${MAX_SYNC_ITEMS} items.`,
)

export interface Items {
  steps: StepDay[]
  vitals: VitalChange[]
  meals: MealChange[]
}

export interface RefusedItem {
  /** The item's id, or its date for steps. */
  key: string
  problem: Problem
}

type Judge<Item> = (item: unknown, nowMs: number) => Judged<Item>

export function countItems({ steps = [], vitals = [], meals = [] }: SyncBody): number {
  return steps.length + vitals.length + meals.length
}

function keyOf(item: unknown, field: string): string {
  const key = (item as Record<string, unknown> | null)?.[field]
  return typeof key === 'string' ? key.slice(0, MAX_KEY_LENGTH) : ''
}

/** Judges each item alone. */
export function judgeItems(body: SyncBody, nowMs: number): { items: Items, refused: RefusedItem[] } {
  if (countItems(body) > MAX_SYNC_ITEMS)
    throw new Refusal(413, TOO_MANY)
  const refused: RefusedItem[] = []

  function accepted<Item>(judgeItem: Judge<Item>, keyField: string, sent: unknown[] = []): Item[] {
    const items: Item[] = []
    for (const item of sent) {
      const judged = judgeItem(item, nowMs)
      if (judged.ok)
        items.push(judged.value)
      else
        refused.push({ key: keyOf(item, keyField), problem: judged.problem })
    }
    return items
  }

  const items = {
    steps: accepted(judgeStepDay, 'date', body.steps),
    vitals: accepted(judgeVital, 'id', body.vitals),
    meals: accepted(judgeMealChange, 'id', body.meals),
  }
  return { items, refused }
}
