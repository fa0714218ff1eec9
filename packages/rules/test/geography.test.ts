import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { drawRoute, metresBetween } from '../src/geography'
import { splitPosition, typedLatitude, typedLongitude } from '../src/typed-coordinates'

const degrees = (limit: number) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map(units => units / 1e5)
const position = fc.record({ lat: degrees(90), lng: degrees(180) })

describe('distance', () => {
  it.each([
    ['a degree of latitude', { lat: 35, lng: 139 }, { lat: 36, lng: 139 }, 111_195],
    ['a few steps east at 60° north', { lat: 60, lng: 10 }, { lat: 60, lng: 10.001 }, 56],
    ['across the date line', { lat: 0, lng: 179.9999 }, { lat: 0, lng: -179.9999 }, 22],
    ['to the far side of the earth', { lat: 35, lng: 139 }, { lat: -35, lng: -41 }, 20_015_114],
  ])('measures %s', (_name, from, to, metres) => {
    expect(Math.round(metresBetween(from, to))).toBe(metres)
  })

  it('is the same both ways, and never shorter by a detour', () => {
    fc.assert(fc.property(position, position, position, (a, b, c) => {
      expect(metresBetween(a, b)).toBeCloseTo(metresBetween(b, a))
      expect(metresBetween(a, b)).toBeLessThanOrEqual(metresBetween(a, c) + metresBetween(c, b) + 1)
    }))
  })
})

describe('a drawn route', () => {
  const canvas = { width: 300, height: 200, margin: 20 }

  it('stays inside the margins, whatever the route', () => {
    fc.assert(fc.property(fc.array(position, { minLength: 1 }), (route) => {
      for (const { x, y } of drawRoute(route, canvas).dots) {
        expect(Math.abs(x - 150)).toBeLessThan(130.001)
        expect(Math.abs(y - 100)).toBeLessThan(80.001)
      }
    }))
  })

  it('has north up, and one scale in both directions', () => {
    const [corner, north, east] = [{ lat: 60, lng: 10 }, { lat: 60.001, lng: 10 }, { lat: 60, lng: 10.002 }]
    const { dots, place } = drawRoute([north, corner, east], canvas)
    expect(dots.map(({ x, y }) => [Math.round(x), Math.round(y)])).toEqual([[70, 20], [70, 180], [230, 180]])
    expect(place(corner)).toEqual(dots[1])
  })

  it('crosses the date line the short way', () => {
    const [tokyo, honolulu] = drawRoute([{ lat: 35.7, lng: 139.8 }, { lat: 21.3, lng: -157.9 }], canvas).dots
    expect(honolulu!.x).toBeGreaterThan(tokyo!.x)
  })
})

describe('typed coordinates', () => {
  it.each([
    ['３５．６８', 35.68],
    ['35,68', 35.68],
    ['北緯35.68度', 35.68],
    ['35°40′48″N', 35.68],
    ['35度40分48秒', 35.68],
    ['−33.86', -33.86],
    ['ー33.86', -33.86],
    ['33.86 s', -33.86],
  ])('reads the latitude %s', (typed, value) => {
    expect(typedLatitude.parse(typed)).toBe(value)
  })

  it.each([
    '',
    '139.76',
    '35.68E',
    '-35.68S',
    '35 68',
    '35.6.8',
    '1e1',
    '35°70′',
    'N',
  ])('refuses the latitude "%s"', (typed) => {
    expect(typedLatitude.safeParse(typed).success).toBe(false)
  })

  it.each([
    '35.68, 139.76',
    '35.68,139.76',
    '３５．６８，１３９．７６',
    '35.68\t139.76',
    '(35.68, 139.76)',
    '35.68° N, 139.76° E',
    '35°40\'48"N 139°45\'36"E',
    '北緯35.68度、東経139.76度',
  ])('splits the pasted %s', (pasted) => {
    expect(splitPosition(pasted)).toEqual({ lat: '35.68', lng: '139.76' })
  })

  it.each(['35.68', '35,68', '35.68,', '35.68, 139.76, 17.5', '東京駅'])('leaves "%s" in its box', (typed) => {
    expect(splitPosition(typed)).toBeUndefined()
  })

  it('tells a pair of whole degrees from a decimal comma', () => {
    expect(splitPosition('35, 139')).toEqual({ lat: '35', lng: '139' })
  })

  it('gives back any position that is pasted', () => {
    fc.assert(fc.property(position, ({ lat, lng }) => {
      const boxes = splitPosition(`${lat}, ${lng}`)
      expect([typedLatitude.parse(boxes?.lat), typedLongitude.parse(boxes?.lng)]).toEqual([lat, lng])
    }))
  })
})
