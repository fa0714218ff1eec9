import type { CourseBody, Stop } from '@health-points/rules/api/courses'
import type { Position } from '@health-points/rules/geography'
import type { ItemKind } from '../items/saving'
import type { CourseRow, FormerPlace } from './tables'
import { CHECKPOINT_RADIUS_M } from '@health-points/rules/checkpoints'
import { needsNoWalking } from '@health-points/rules/courses'
import { DAY_MS } from '@health-points/rules/days'
import { problem } from '@health-points/rules/problems'
import { Refusal } from '../../http/refusal'
import { holdStopPhotos } from './stop-photos'
import { courses } from './tables'

/** A phone with no signal does not know that a checkpoint has moved, so its old place counts for this long. */
const HONOURED_MS = 7 * DAY_MS

const KIND_IS_FIXED = problem('kind_is_fixed', 'コースの種類は変更できません。', 'The kind of a course cannot be changed.')
const ONE_SPOT = problem(
  'stops_too_close',
  `すべての地点が1か所から${CHECKPOINT_RADIUS_M} m以内にあり、歩かずに完歩できてしまいます。緯度と経度をお確かめください。`,
  `Every stop is within ${CHECKPOINT_RADIUS_M} m of one spot, so finishing needs no walking. Check the positions.`,
)

type SentStop = CourseBody['stops'][number]
type Layout = Pick<CourseRow, 'stops' | 'lastStopId' | 'lengthM'>

function isSamePlace(one: Position, other: Position): boolean {
  return one.lat === other.lat && one.lng === other.lng
}

export function stillHonoured(places: FormerPlace[], nowMs: number): FormerPlace[] {
  return places.filter(({ movedAtMs }) => nowMs < movedAtMs + HONOURED_MS)
}

function formerPlacesAfter(before: CourseRow, stops: Stop[], nowMs: number): FormerPlace[] {
  if (needsNoWalking(before))
    return []
  const moved = before.stops.filter(old => stops.some(stop => stop.id === old.id && !isSamePlace(stop, old)))
  const justLeft = moved.map(({ id, lat, lng }) => ({ id, lat, lng, movedAtMs: nowMs }))
  return [...stillHonoured(before.formerPlaces, nowMs), ...justLeft]
}

/** A stop keeps its id through any edit. Any other id, such as one that a colleague has just deleted, is replaced. */
function layoutOf(sent: SentStop[], before: Omit<Layout, 'lengthM'>): Layout {
  const unnamed = before.stops.filter(old => !sent.some(({ id }) => id === old.id))
  // A form that never heard the reply to its save sends its new stops without ids again.
  const savedAs = (stop: SentStop): Stop | undefined => before.stops.find(({ id }) => id === stop.id)
    ?? unnamed.find(old => isSamePlace(old, stop) && old.atM === stop.atM)

  let { lastStopId } = before
  const stops = sent.map(stop => ({ ...stop, id: savedAs(stop)?.id ?? ++lastStopId }))
  return { stops, lastStopId, lengthM: Math.max(...stops.map(({ atM }) => atM)) }
}

export const COURSE: ItemKind<CourseRow, CourseBody> = {
  table: courses,
  priceOf: ({ name, points }) => ({ kind: 'course', title: name, points }),

  async created(body, { tx, nowMs }) {
    if (needsNoWalking(body))
      throw new Refusal(422, ONE_SPOT, 'stops')
    await holdStopPhotos(tx, body.stops, nowMs)
    const layout = layoutOf(body.stops, { stops: [], lastStopId: 0 })
    return { ...body, ...layout, formerPlaces: [], createdAt: new Date(nowMs) }
  },

  async edited(body, before, { tx, nowMs }) {
    if (before.kind !== body.kind)
      throw new Refusal(422, KIND_IS_FIXED)
    // One that is already stored that way stays editable. Nobody can start it until its stops are spread out.
    if (needsNoWalking(body) && !needsNoWalking(before))
      throw new Refusal(422, ONE_SPOT, 'stops')
    await holdStopPhotos(tx, body.stops, nowMs)
    const layout = layoutOf(body.stops, before)
    return { ...body, ...layout, formerPlaces: formerPlacesAfter(before, layout.stops, nowMs) }
  },
}
