import type { Position } from './geography'
import { z } from 'zod'
import { metresBetween, positionSchema } from './geography'

export const CHECKPOINT_RADIUS_M = 30
const WORST_ACCURACY_M = 50
/** Half way round the earth. Anything more is not a poor fix but a malformed one. */
const VAGUEST_FIX_M = 20_000_000

/** A position from the phone, with the radius within which the phone believes it to be right. */
export const fixSchema = positionSchema.extend({ accuracyM: z.number().min(0).max(VAGUEST_FIX_M) })
export type Fix = z.infer<typeof fixSchema>

/** A checkpoint's id is never reused within its course, so an officer's edit cannot hand a pass to another checkpoint. */
export interface Checkpoint extends Position {
  id: number
}

export function isAccurate(fix: Fix): boolean {
  return fix.accuracyM <= WORST_ACCURACY_M
}

export function passes(fix: Fix, checkpoint: Position): boolean {
  return isAccurate(fix) && metresBetween(fix, checkpoint) <= CHECKPOINT_RADIUS_M
}

/** Checkpoints are taken in any order; the course is finished when none is left. */
export function checkpointsLeft<Stop extends Checkpoint>(checkpoints: readonly Stop[], passedIds: readonly number[]): Stop[] {
  return checkpoints.filter(({ id }) => !passedIds.includes(id))
}
