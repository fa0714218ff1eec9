import type { Day } from '@health-points/rules/days'
import { dayOf, timeOf } from '@health-points/rules/days'

/** `2027/04/01`, which reads the same in both languages. */
export function formatDay(day: Day): string {
  return day.replaceAll('-', '/')
}

/** `2027/04/01 09:05` in JST, whatever the PC's zone. */
export function formatInstant(instant: string): string {
  const atMs = Date.parse(instant)
  return `${formatDay(dayOf(atMs))} ${timeOf(atMs)}`
}

export function formatNumber(value: number): string {
  return value.toLocaleString('ja-JP')
}
