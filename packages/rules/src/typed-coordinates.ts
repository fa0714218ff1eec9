import type { Typed } from './typed-input'
import { positionSchema } from './geography'
import { problem, refuse } from './problems'
import { normalise, typedAs } from './typed-input'

const NOT_A_COORDINATE = problem(
  'not_a_coordinate',
  '35.6812 のように、度を小数で入力してください。',
  'Enter degrees as a decimal, like 35.6812.',
)

/** The words for the two halves of the globe along one axis. */
interface Axis {
  positive: string[]
  negative: string[]
}
const LATITUDE: Axis = { positive: ['', 'N', '北緯'], negative: ['S', '南緯', '-'] }
const LONGITUDE: Axis = { positive: ['', 'E', '東経'], negative: ['W', '西経', '-'] }

const MINUS_SIGNS = /[\u2010-\u2015\u2212\u30FC]/g
const SIDE_AND_ANGLE = /^(\D*)(\d.*?)([NSEW]?)$/
const DECIMAL_DEGREES = /^(\d+)(?:[.,。、](\d+))?[°度]?$/
// NFKC has already turned ″ into two primes.
const SEXAGESIMAL = /^(\d+)[°度]([0-5]?\d)['′分](?:([0-5]?\d(?:\.\d+)?)(?:"|′′|''|秒))?$/

function readAngle(text: string): number | undefined {
  const [, whole, fraction = ''] = DECIMAL_DEGREES.exec(text) ?? []
  if (whole)
    return Number(`${whole}.${fraction}`)
  const [, degrees, minutes, seconds = 0] = SEXAGESIMAL.exec(text) ?? []
  return degrees ? Number((Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600).toFixed(7)) : undefined
}

function readCoordinate(text: string, { positive, negative }: Axis): number | undefined {
  const compact = text.toUpperCase().replace(MINUS_SIGNS, '-').replace(/(?<!\d)\s|\s(?!\d)/g, '')
  const [, before = '', digits = '', after = ''] = SIDE_AND_ANGLE.exec(compact) ?? []
  const angle = readAngle(digits)
  if (positive.includes(before + after))
    return angle
  return angle !== undefined && negative.includes(before + after) ? -angle : undefined
}

function typedCoordinate(axis: Axis): Typed<number> {
  return typedAs((text, context) => readCoordinate(text, axis) ?? refuse(context, NOT_A_COORDINATE))
}

/** `35.68`, `３５．６８`, `北緯35.68度` or `35°40'48"N`. */
export const typedLatitude = typedCoordinate(LATITUDE).pipe(positionSchema.shape.lat)
export const typedLongitude = typedCoordinate(LONGITUDE).pipe(positionSchema.shape.lng)

const MAX_PAIR_LENGTH = 100

/**
 * What the two boxes should hold when a whole position, such as `35.68, 139.76`, is put into one of them.
 * Whole degrees need a space after the comma, because `35,68` is one number with a decimal comma.
 */
export function splitPosition(typed: string): { lat: string, lng: string } | undefined {
  const text = normalise(typed).replace(/^[(@]|\)$/g, '')
  if (text.length > MAX_PAIR_LENGTH)
    return undefined
  for (const { 0: gap, index } of text.matchAll(/[\s,、/]+/g)) {
    const halves = [text.slice(0, index), text.slice(index + gap.length)] as const
    const [lat, lng] = [readCoordinate(halves[0], LATITUDE), readCoordinate(halves[1], LONGITUDE)]
    const isPair = gap.length > 1 || halves.every(half => /[.。°度]/.test(half))
    if (isPair && lat !== undefined && lng !== undefined)
      return { lat: String(lat), lng: String(lng) }
  }
  return undefined
}
