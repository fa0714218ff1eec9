import type { WalkedCourse } from '@health-points/rules/api/courses'
import { expect, it } from 'vitest'
import { distanceText, lengthText } from '../../src/lib/courses/distance-text'
import { splitRoute, stackedMarkers } from '../../src/lib/courses/routes'

it.each([
  [7049, 7050, '7 km / 7.05 km'],
  [7000, 7001, '7 km / 7.001 km'],
  [6999, 7000, '6.9 km / 7 km'],
  [999, 1000, '999 m / 1 km'],
  [0, 2_100_500, '0 m / 2,100.5 km'],
])('%d m of %d m reads %s', (walked, length, text) => {
  expect(`${distanceText(walked)} / ${lengthText(length)}`.replaceAll('\u00A0', ' ')).toBe(text)
})

it('does not count a stop as reached that was added to a finished route', () => {
  const stops = [{ id: 1, atM: 0 }, { id: 3, atM: 500 }, { id: 2, atM: 900 }]
  const reachedWith = (checkpointsHit: number[]) => {
    const route = { stops, progress: { metersDone: 900, checkpointsHit } } as WalkedCourse
    return splitRoute(route).reached.map(({ id }) => id)
  }
  expect([reachedWith([1, 2]), reachedWith([])]).toEqual([[1, 2], [1, 3, 2]])
})

it('shows a loop\'s start, then its tick, then its goal, where the two meet on the map', () => {
  const stops = [35, 35.01, 35].map((lat, index) => ({ id: index + 1, lat, lng: 139 }))
  const onTop = (passedIds: number[]) => stackedMarkers(stops, passedIds).filter(({ stop }) => stop.lat === 35).at(-1)
  expect([onTop([]), onTop([1]), onTop([1, 2])]).toMatchObject([
    { number: 1, passed: false },
    { number: 1, passed: true },
    { number: 3, passed: false },
  ])
})
