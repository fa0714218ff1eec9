import { toKilometres } from '@health-points/rules/courses'
import { formats } from '@/i18n/formats'

/** `700 m`, `8 km` or `8.4 km`, which read the same in both languages. Rounded down, so that a goal never looks reached early. */
export function distanceText(metres: number): string {
  const km = toKilometres(metres - metres % 100)
  return km < 1 ? `${Math.floor(metres)}\u00A0m` : `${formats.ja.number(km, Number.isInteger(km) ? 0 : 1)}\u00A0km`
}
