import type { Stop } from '@health-points/rules/api/courses'
import type { CourseRow, FormerPlace } from './tables'
import { DAY_MS } from '@health-points/rules/days'

/** A phone with no signal does not know that a checkpoint has moved, so its old place counts for this long. */
const HONOURED_MS = 7 * DAY_MS

export function stillHonoured(places: FormerPlace[], nowMs: number): FormerPlace[] {
  return places.filter(({ movedAtMs }) => nowMs < movedAtMs + HONOURED_MS)
}

export function formerPlacesAfter(before: CourseRow, stops: Stop[], nowMs: number): FormerPlace[] {
  const moved = before.stops.filter(old => stops.some(({ id, lat, lng }) => id === old.id && (lat !== old.lat || lng !== old.lng)))
  return [...stillHonoured(before.formerPlaces, nowMs), ...moved.map(({ id, lat, lng }) => ({ id, lat, lng, movedAtMs: nowMs }))]
}
