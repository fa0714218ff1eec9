import { MEAL_SLOTS } from '@health-points/rules/meals'
import fc from 'fast-check'

const between = (min: number, max: number) => fc.integer({ min, max })
function event<const Kind extends string, Fields extends Record<string, fc.Arbitrary<unknown>>>(kind: Kind, fields: Fields) {
  return fc.record(fields as never, { noNullPrototype: true }).map(values => ({ kind, ...values }) as { kind: Kind } & { [Name in keyof Fields]: Fields[Name] extends fc.Arbitrary<infer Value> ? Value : never })
}

const values = fc.oneof(
  fc.record({ type: fc.constant('weight' as const), value1: between(200, 2500).map(tenths => tenths / 10) }),
  fc.record({ type: fc.constant('temp' as const), value1: between(340, 420).map(tenths => tenths / 10) }),
  fc.record({ type: fc.constant('bp' as const), value1: between(110, 260), value2: between(30, 109), value3: fc.option(between(30, 220)) }),
)
const recentDay = fc.oneof(between(0, 1), between(0, 6))

/** Something that the resident does to the log. `pick` chooses among the entries there are. */
const change = fc.oneof(
  { weight: 3, arbitrary: event('enter', { values, daysAgo: fc.oneof({ weight: 5, arbitrary: recentDay }, { weight: 1, arbitrary: between(9, 40) }) }) },
  { weight: 3, arbitrary: event('edit', { values, daysAgo: recentDay, pick: fc.nat() }) },
  { weight: 1, arbitrary: event('delete', { pick: fc.nat() }) },
  { weight: 2, arbitrary: event('meals', { daysAgo: recentDay, slots: fc.oneof(fc.constant([...MEAL_SLOTS]), fc.subarray([...MEAL_SLOTS])), eaten: between(0, 3).map(Boolean) }) },
  { weight: 1, arbitrary: event('note', { daysAgo: recentDay, note: fc.constantFrom('', 'ごはんと味噌汁', '𠮷野家\n"大盛り"') }) },
  { weight: 4, arbitrary: event('walk', { daysAgo: fc.oneof(recentDay, fc.constant(7)), steps: fc.oneof(between(1, 15_000), fc.constantFrom(3999, 4000)) }) },
)
export type Change = typeof change extends fc.Arbitrary<infer Value> ? Value : never

const FAULTS = ['offline', 'lostReply', 'timeout', 'tooFast', 'serverError', 'gatewayPage', 'hotelPage', 'hotelLogin'] as const
export type Fault = typeof FAULTS[number]

/** What happens to one call, and what the resident does while it is under way. */
const trip = fc.record({ fault: fc.oneof(fc.constant(undefined), fc.constantFrom(...FAULTS)), meanwhile: fc.option(change, { nil: undefined, freq: 2 }) })
export type Trip = typeof trip extends fc.Arbitrary<infer Value> ? Value : never

const happening = fc.oneof(
  { weight: 10, arbitrary: change },
  { weight: 5, arbitrary: event('sync', { trips: fc.array(trip, { minLength: 1, maxLength: 3 }), byTimer: fc.boolean() }) },
  { weight: 2, arbitrary: event('midnight', { days: fc.oneof({ weight: 4, arbitrary: fc.constant(1) }, { weight: 1, arbitrary: between(2, 9) }), minutesPast: fc.oneof(between(-1, 1), between(0, 1400)), jobRuns: fc.boolean() }) },
  { weight: 1, arbitrary: event('restart', {}) },
  { weight: 1, arbitrary: event('crash', { afterStatements: between(1, 30) }) },
  { weight: 1, arbitrary: event('clockError', { minutesBehind: between(0, 30) }) },
  { weight: 1, arbitrary: event('lateArrival', {}) },
)
export type Happening = typeof happening extends fc.Arbitrary<infer Value> ? Value : never

export const histories = fc.array(happening, { minLength: 20, maxLength: 40 })
