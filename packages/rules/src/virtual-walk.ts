import type { Day } from './days'
import { strideMetres } from './calories'

/** A day's total. As a mark it is a moment in a resident's walking: when that day's count stood at `steps`. */
export interface StepMark {
  date: Day
  steps: number
}

/** A spell during which one route was the active one. `to` is null while it still is. */
export interface Leg {
  from: StepMark
  to: StepMark | null
}

/**
 * Where one leg ends and the next begins: today's highest known count. Given the marks of earlier legs too,
 * it never moves back, so legs cannot overlap even after a total is revised downwards.
 */
export function markToday(today: Day, known: readonly StepMark[]): StepMark {
  return { date: today, steps: Math.max(0, ...known.filter(({ date }) => date === today).map(({ steps }) => steps)) }
}

function stepsBefore(mark: StepMark, day: StepMark): number {
  if (day.date === mark.date)
    return Math.min(day.steps, mark.steps)
  return day.date < mark.date ? day.steps : 0
}

/** Derived from day totals every time, so a total that is sent again adds nothing. */
export function stepsDuring(legs: readonly Leg[], days: readonly StepMark[]): number {
  let steps = 0
  for (const { from, to } of legs) {
    for (const day of days)
      steps += (to ? stepsBefore(to, day) : day.steps) - stepsBefore(from, day)
  }
  return steps
}

/** Whole metres, rounded down so that a stop is never reached early. */
export function metresWalked(steps: number, heightCm: number | null): number {
  // An exact metre can land a hair below itself in binary.
  return Math.floor(steps * strideMetres(heightCm) + 1e-6)
}

/** What is left of the legs from the start of a day on. */
export function legsSince(day: Day, legs: readonly Leg[]): Leg[] {
  return legs
    .filter(({ to }) => !to || to.date >= day)
    .map(({ from, to }) => ({ from: from.date < day ? { date: day, steps: 0 } : from, to }))
}

export interface SplitStops<Stop> {
  reached: Stop[]
  ahead: Stop[]
}

/** Splits a route's stops, which are in order of distance, at the resident's position. */
export function splitStops<Stop extends { atM: number }>(stops: readonly Stop[], metersDone: number): SplitStops<Stop> {
  return { reached: stops.filter(({ atM }) => atM <= metersDone), ahead: stops.filter(({ atM }) => atM > metersDone) }
}
