import { MEAL_SLOTS } from '@health-points/rules/meals'
import fc from 'fast-check'

type Drawn<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never
type Fields = Record<string, fc.Arbitrary<unknown>>

const between = (min: number, max: number) => fc.integer({ min, max })
const often = <Value>(weight: number, arbitrary: fc.Arbitrary<Value>) => ({ weight, arbitrary })

function event<const Kind extends string, Own extends Fields>(kind: Kind, fields: Own) {
  const drawn = fc.record<Record<string, unknown>>({ ...fields, kind: fc.constant(kind) }, { noNullPrototype: true })
  return drawn as fc.Arbitrary<{ kind: Kind } & { [Name in keyof Own]: Drawn<Own[Name]> }>
}

const values = fc.oneof(
  fc.record({ type: fc.constant('weight' as const), value1: between(200, 2500).map(tenths => tenths / 10) }),
  fc.record({ type: fc.constant('temp' as const), value1: between(340, 420).map(tenths => tenths / 10) }),
  fc.record({
    type: fc.constant('bp' as const),
    value1: between(110, 260),
    value2: between(30, 109),
    value3: fc.option(between(30, 220)),
  }),
)
const recentDay = fc.oneof(between(0, 1), between(0, 6))
const stepDay = fc.oneof(often(3, fc.constant(0)), often(2, recentDay), often(2, fc.constant(7)))
const slots = fc.oneof(fc.constant([...MEAL_SLOTS]), fc.subarray([...MEAL_SLOTS]))
const platformTotal = fc.oneof(between(1, 15_000), fc.constantFrom(20, 1200, 3999, 4000))
/** The pedometer counts each leg of a day's walking, and the platform those that it is linked for. */
const leg = fc.record({
  steps: fc.oneof(between(1, 1500), between(4000, 9000)),
  isPlatformLinked: fc.boolean(),
  isAppOpen: fc.boolean(),
})

/** Something that the resident does to the log. `pick` chooses among the entries there are. */
const change = fc.oneof(
  often(3, event('enter', { values, daysAgo: fc.oneof(often(5, recentDay), often(1, between(9, 40))) })),
  often(3, event('edit', { values, daysAgo: recentDay, pick: fc.nat() })),
  often(1, event('delete', { pick: fc.nat() })),
  often(2, event('meals', { daysAgo: recentDay, slots, eaten: between(0, 3).map(Boolean) })),
  often(2, event('note', { daysAgo: recentDay, note: fc.constantFrom('', 'ごはんと味噌汁', '𠮷野家\n"大盛り"') })),
  often(3, event('platformSays', { daysAgo: stepDay, steps: platformTotal })),
  often(3, event('walks', { legs: fc.array(leg, { minLength: 1, maxLength: 3 }) })),
)
export type Change = Drawn<typeof change>

const fault = fc.constantFrom(
  'offline',
  'lostReply',
  'timeout',
  'tooOld',
  'tooFast',
  'serverError',
  'gatewayPage',
  'hotelPage',
  'hotelLogin',
)
export type Fault = Drawn<typeof fault>

/** What happens to one call, and what the resident does while it is under way. */
const trip = fc.record({
  fault: fc.oneof(fc.constant(undefined), fault),
  meanwhile: fc.option(change, { nil: undefined, freq: 2 }),
})
export type Trip = Drawn<typeof trip>

const midnight = event('midnight', {
  days: fc.oneof(often(4, fc.constant(1)), often(1, between(2, 9))),
  minutesPast: fc.oneof(between(-1, 1), between(0, 1400)),
  jobRuns: fc.boolean(),
})

const happening = fc.oneof(
  often(12, change),
  often(5, event('sync', { trips: fc.array(trip, { minLength: 1, maxLength: 3 }), byTimer: fc.boolean() })),
  often(2, midnight),
  often(1, event('restart', {})),
  often(1, event('crash', { afterStatements: between(1, 30) })),
  often(1, event('clockError', { minutesAhead: between(-30, 30) })),
  often(1, event('lateArrival', {})),
  often(1, event('newPhone', { failedDownloads: between(0, 5) })),
  often(1, event('look', { daysAgo: recentDay })),
)
export type Happening = Drawn<typeof happening>

export const histories = fc.array(happening, { minLength: 20, maxLength: 40 })
