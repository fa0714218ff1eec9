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

/** An id is never reused within its course, so an officer's edit cannot hand a pass to another checkpoint. */
export interface Checkpoint extends Position {
  id: number
}

export function isAccurate(fix: Fix): boolean {
  return fix.accuracyM <= WORST_ACCURACY_M
}

export function passes(fix: Fix, checkpoint: Position): boolean {
  return isAccurate(fix) && metresBetween(fix, checkpoint) <= CHECKPOINT_RADIUS_M
}

/** The course is finished when none is left. */
export function checkpointsLeft<Stop extends Checkpoint>(stops: readonly Stop[], passedIds: readonly number[]): Stop[] {
  return stops.filter(({ id }) => !passedIds.includes(id))
}

/**
 * The checkpoints that would count if passed now. They are taken in any order, except that one whose circle overlaps
 * an earlier one's, such as a loop's goal, waits for the stops between the two.
 */
export function checkpointsOpen<Stop extends Checkpoint>(stops: readonly Stop[], passedIds: readonly number[]): Stop[] {
  return checkpointsLeft(stops, passedIds).filter((stop) => {
    const firstNearby = stops.findIndex(other => metresBetween(other, stop) <= 2 * CHECKPOINT_RADIUS_M)
    const between = stops.slice(firstNearby + 1, stops.indexOf(stop))
    return checkpointsLeft(between, passedIds).length === 0
  })
}

/** The radius of the smallest circle that holds three places. */
function enclosingRadius(first: Position, second: Position, third: Position): number {
  const sides = [metresBetween(first, second), metresBetween(second, third), metresBetween(third, first)]
  const [a = 0, b = 0, longest = 0] = sides.sort((one, other) => one - other)
  const isAcute = a ** 2 + b ** 2 > longest ** 2
  if (!isAcute)
    return longest / 2
  const widestAngle = Math.acos((a ** 2 + b ** 2 - longest ** 2) / (2 * a * b))
  return longest / (2 * Math.sin(widestAngle))
}

/** Whether one spot is within reach of every checkpoint. By Helly's theorem it is, if that holds of every three. */
export function fitsOneSpot(stops: readonly Position[]): boolean {
  return stops.every((first, firstIndex) =>
    stops.slice(0, firstIndex).every((second, secondIndex) =>
      stops.slice(0, secondIndex + 1).every(third => enclosingRadius(first, second, third) <= CHECKPOINT_RADIUS_M)))
}
