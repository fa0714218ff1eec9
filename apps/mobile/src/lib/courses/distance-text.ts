import { toKilometres } from '@health-points/rules/courses'
import { formats } from '../../i18n/formats'

/** `700 m`, `8 km` or `7.05 km`, which read the same in both languages. It is exact, as an officer gave it. */
export function lengthText(metres: number): string {
  const km = toKilometres(metres)
  const [, decimals = ''] = String(km).split('.')
  return km < 1 ? `${metres}\u00A0m` : `${formats.ja.number(km, decimals.length)}\u00A0km`
}

/** A distance that changes as one walks. It is rounded down, so that a goal never looks reached early. */
export function distanceText(metres: number): string {
  const step = toKilometres(metres) < 1 ? 1 : 100
  return lengthText(Math.floor(metres / step) * step)
}
