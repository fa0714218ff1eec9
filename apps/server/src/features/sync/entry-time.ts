import { believedEntryTime } from '@health-points/rules/days'

/** When a vital or meal counts as entered: a new one when it was created, a change when it was made. */
export function enteredAt({ createdAt, updatedAt }: { createdAt?: string | null, updatedAt: string }, isNew: boolean, nowMs: number): number {
  return believedEntryTime(Date.parse((isNew && createdAt) || updatedAt), nowMs)
}
