import type { Day } from '@health-points/rules/days'
import type { Daypart } from '@health-points/rules/vitals'
import { addDays, daysBetween, firstOfMonth } from '@health-points/rules/days'
import { DAYPARTS } from '@health-points/rules/vitals'

export const SPANS = ['week', 'month', 'year'] as const
export type Span = typeof SPANS[number]

/** A day's total or one reading. It has a value for each line of its graph. */
export interface Sample {
  day: Day
  values: number[]
  /** Day totals have no time. */
  atMs?: number
  daypart?: Daypart
}

/** One position along a graph: a day, or a month when the span is a year. */
export interface Slot {
  firstDay: Day
  samples: Sample[]
  /** Null when nothing was recorded, which is a gap and not a zero. */
  means: number[] | null
}

/** What is drawn and averaged together: all of a graph's samples, or those of its mornings or its evenings. */
export interface Series {
  daypart?: Daypart
  slots: Slot[]
  average: number[] | null
}

export function firstDayOf(span: Span, today: Day): Day {
  return span === 'year' ? firstOfMonth(today, -11) : addDays(today, span === 'week' ? -6 : -29)
}

function groupBy(samples: readonly Sample[], keyOf: (sample: Sample) => string): Map<string, Sample[]> {
  const groups = new Map<string, Sample[]>()
  for (const sample of samples) {
    const key = keyOf(sample)
    const group = groups.get(key)
    if (group)
      group.push(sample)
    else
      groups.set(key, [sample])
  }
  return groups
}

function meansOf(rows: readonly number[][]): number[] {
  return rows[0]!.map((_, line) => rows.reduce((sum, row) => sum + row[line]!, 0) / rows.length)
}

/** Every recorded day counts once, so that a day of many readings does not outweigh the others. */
function dailyMeans(samples: readonly Sample[]): number[] | null {
  const days = [...groupBy(samples, ({ day }) => day).values()]
  return days.length ? meansOf(days.map(day => meansOf(day.map(({ values }) => values)))) : null
}

/** The span's slots, oldest first, with none left out. */
function slotsOf(samples: readonly Sample[], span: Span, today: Day): Slot[] {
  const first = firstDayOf(span, today)
  const byMonth = span === 'year'
  const groups = groupBy(samples, ({ day }) => byMonth ? `${day.slice(0, 7)}-01` : day)
  const firstDays = byMonth
    ? Array.from({ length: 12 }, (_, month) => firstOfMonth(first, month))
    : daysBetween(first, today)
  return firstDays.map((firstDay) => {
    const inSlot = groups.get(firstDay) ?? []
    return { firstDay, samples: inSlot, means: dailyMeans(inSlot) }
  })
}

export function seriesOf(samples: readonly Sample[], span: Span, today: Day): Series {
  const slots = slotsOf(samples.filter(({ day }) => day <= today), span, today)
  return { slots, average: dailyMeans(slots.flatMap(slot => slot.samples)) }
}

/** The mornings, then the evenings. */
export function seriesByDaypart(samples: readonly Sample[], span: Span, today: Day): Series[] {
  return DAYPARTS.map((daypart) => {
    const own = samples.filter(sample => sample.daypart === daypart)
    return { daypart, ...seriesOf(own, span, today) }
  })
}
