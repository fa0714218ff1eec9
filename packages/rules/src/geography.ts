import { z } from 'zod'
import { problem, refusing } from './problems'

const EARTH_RADIUS_M = 6_371_008.8
const RADIANS_PER_DEGREE = Math.PI / 180

const LATITUDE_RANGE = problem(
  'out_of_range',
  '緯度は-90〜90の範囲で入力してください。経度と逆になっていませんか。',
  'Latitude must be from -90 to 90. Is it swapped with the longitude?',
)
const LONGITUDE_RANGE = problem('out_of_range', '経度は-180〜180の範囲で入力してください。', 'Longitude must be from -180 to 180.')

export const positionSchema = z.object({
  lat: z.number().refine(degrees => Math.abs(degrees) <= 90, refusing(LATITUDE_RANGE)),
  lng: z.number().refine(degrees => Math.abs(degrees) <= 180, refusing(LONGITUDE_RANGE)),
})
export type Position = z.infer<typeof positionSchema>

/** The great-circle distance, by the haversine formula, which stays exact over a few metres. */
export function metresBetween(from: Position, to: Position): number {
  const haversine = (degrees: number): number => Math.sin(degrees * RADIANS_PER_DEGREE / 2) ** 2
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE)
  const halfChord = Math.sqrt(haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng))
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(halfChord, 1))
}

export interface Canvas {
  width: number
  height: number
  /** Kept free on every side, for the markers. */
  margin: number
}

export interface Dot {
  x: number
  y: number
}

export interface DrawnRoute {
  dots: Dot[]
  /** Where any other position falls. It may be off the canvas. */
  place: (position: Position) => Dot
}

/** The same meridian, written within 180° of another, so that a route crosses the date line the short way. */
function longitudeNear(lng: number, neighbour: number): number {
  return lng - 360 * Math.round((lng - neighbour) / 360)
}

export function extent(values: number[]): { middle: number, span: number } {
  const [low, high] = [Math.min(...values), Math.max(...values)]
  return { middle: (low + high) / 2, span: high - low }
}

// About a metre. A route of one place has no size of its own to be scaled by.
const SMALLEST_SPAN_DEGREES = 1e-5

/** Centres a route on a canvas, north up and to one scale in both directions. */
export function drawRoute(route: readonly Position[], { width, height, margin }: Canvas): DrawnRoute {
  const unwound: Position[] = []
  for (const { lat, lng } of route)
    unwound.push({ lat, lng: longitudeNear(lng, unwound.at(-1)?.lng ?? lng) })

  const northSouth = extent(unwound.map(({ lat }) => lat))
  const eastWest = extent(unwound.map(({ lng }) => lng))
  const narrowing = Math.cos(northSouth.middle * RADIANS_PER_DEGREE)
  const scale = Math.min(
    (width - 2 * margin) / Math.max(eastWest.span * narrowing, SMALLEST_SPAN_DEGREES),
    (height - 2 * margin) / Math.max(northSouth.span, SMALLEST_SPAN_DEGREES),
  )
  const project = ({ lat, lng }: Position): Dot => ({
    x: width / 2 + (lng - eastWest.middle) * narrowing * scale,
    y: height / 2 - (lat - northSouth.middle) * scale,
  })
  return {
    dots: unwound.map(project),
    place: ({ lat, lng }) => project({ lat, lng: longitudeNear(lng, eastWest.middle) }),
  }
}
