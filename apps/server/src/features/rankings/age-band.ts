import { AGE_BAND_YEARS } from '@health-points/rules/rankings'

/** SQL for the youngest age of a band, from two SQL expressions. Someone born after the month counts as 0. */
export function ageBandSql(month: string, birthYear: string): string {
  return `greatest(date_part('year', ${month})::int - ${birthYear}, 0) / ${AGE_BAND_YEARS} * ${AGE_BAND_YEARS}`
}
