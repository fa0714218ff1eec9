import type { Slot } from './series'
import { scaleLinear } from 'd3-scale'
import { line } from 'd3-shape'

/** What the value axis must show, whatever the data. */
export interface ValueAxis {
  /** The least height of the axis. */
  leastRange: number
  /** Counts are drawn from zero. */
  fromZero?: boolean
  goal?: number
}

interface Frame {
  left: number
  right: number
  top: number
  bottom: number
}

interface Point {
  x: number
  y: number
}

export interface PlottedLine {
  path: string
  /** One for each recorded slot, so that a day between two gaps shows too. */
  marks: Point[]
}

interface Scales {
  xOf: (slotIndex: number) => number
  yOf: (value: number) => number
}

const TICK_COUNT = 4

/** Round values, lowest first, whose ends enclose the data and the goal. */
export function valueTicks(slots: readonly Slot[], { leastRange, fromZero, goal }: ValueAxis): number[] {
  const values = [...slots.flatMap(({ means }) => means ?? []), ...goal ? [goal] : []]
  const [low, high] = [Math.min(...values), Math.max(...values)]
  const slack = Math.max(0, leastRange - (high - low)) / 2
  const domain = fromZero ? [0, Math.max(high, leastRange)] : [low - slack, high + slack]
  return scaleLinear(domain, [0, 1]).nice(TICK_COUNT).ticks(TICK_COUNT)
}

export function scalesOf(slotCount: number, ticks: readonly number[], frame: Frame): Scales {
  return {
    xOf: scaleLinear([0, slotCount - 1], [frame.left, frame.right]),
    yOf: scaleLinear([ticks[0]!, ticks.at(-1)!], [frame.bottom, frame.top]),
  }
}

/** A line for each value of the slots. Unless `joined`, it breaks at a slot without a record. */
export function linesOf(slots: readonly Slot[], { xOf, yOf }: Scales, joined = false): PlottedLine[] {
  const trace = line<Point | null>(point => point!.x, point => point!.y).defined(point => point !== null)
  const lineCount = slots.find(({ means }) => means)?.means?.length ?? 0
  return Array.from({ length: lineCount }, (_, lineIndex) => {
    const points = slots.map(({ means }, index) => means && { x: xOf(index), y: yOf(means[lineIndex]!) })
    const marks = points.filter(point => point !== null)
    return { path: trace(joined ? marks : points) ?? '', marks }
  })
}

/** Evenly spaced slots that have room for a label. The newest always has one. */
export function labelledSlots(slotCount: number, plotWidth: number, labelWidth: number): number[] {
  const every = Math.max(1, Math.ceil(labelWidth / (plotWidth / (slotCount - 1))))
  return Array.from({ length: slotCount }, (_, index) => index).filter(index => (slotCount - 1 - index) % every === 0)
}
