import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { coalesce } from '../src/db/coalesce'

interface Statement {
  inputs: number[]
  answer: () => void
  fail: (error: Error) => void
}

/** A call that doubles its input, on a database whose statements end only when the test says so. */
function doubler() {
  const statements: Statement[] = []
  const double = coalesce((inputs: number[]) => new Promise<number[]>((resolve, reject) => {
    statements.push({ inputs, answer: () => resolve(inputs.map(input => input * 2)), fail: reject })
  }))
  return { double, statements, sent: () => statements.map(statement => statement.inputs) }
}

const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms)

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

it('sends calls of the same moment as one statement at once, and gives each its own answer', async () => {
  const { double, statements, sent } = doubler()
  const answers = Promise.all([1, 2, 3].map(double))
  await pass()
  expect(sent()).toEqual([[1, 2, 3]])
  statements[0]!.answer()
  expect(await answers).toEqual([2, 4, 6])
})

it('gathers the calls that come during a quick statement into the next', async () => {
  const { double, statements, sent } = doubler()
  for (const input of [1, 2, 3]) {
    void double(input)
    await pass(1)
  }
  statements[0]!.answer()
  await pass()
  expect(sent()).toEqual([[1], [2, 3]])
})

it('lets later calls go on past a slow statement', async () => {
  const { double, statements, sent } = doubler()
  const slow = double(1)
  await pass()
  const later = double(2)
  await pass(20)
  statements[1]!.answer()
  expect(await later).toBe(4)
  void double(3)
  await pass()
  expect(sent()).toEqual([[1], [2], [3]])
  statements[0]!.answer()
  expect(await slow).toBe(2)
})

it('sends every call, in bounded batches, although no statement ever ends', async () => {
  const { double, sent } = doubler()
  const inputs = Array.from({ length: 300 }, (_, index) => index)
  inputs.forEach(input => void double(input))
  expect(sent()).toHaveLength(3)
  await pass(60)
  expect(sent().flat()).toEqual(inputs)
  expect(Math.max(...sent().map(batch => batch.length))).toBe(64)
})

it('tries a failed batch again one by one, so that only the call at fault fails', async () => {
  const { double, statements, sent } = doubler()
  const outcomes = Promise.allSettled([1, 2].map(double))
  await pass()
  statements[0]!.fail(new Error('out of range'))
  await pass()
  expect(sent()).toEqual([[1, 2], [1], [2]])
  statements[1]!.fail(new Error('out of range'))
  statements[2]!.answer()
  expect(await outcomes).toMatchObject([{ status: 'rejected' }, { value: 4 }])
})

it('fails only the calls on a lost connection, and does not repeat them', async () => {
  const { double, statements, sent } = doubler()
  const lost = Promise.allSettled([1, 2].map(double))
  await pass()
  const waiting = double(3)
  statements[0]!.fail(Object.assign(new Error('read ECONNRESET'), { code: 'ECONNRESET' }))
  await pass()
  expect(await lost).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }])
  expect(sent()).toEqual([[1, 2], [3]])
  statements[1]!.answer()
  expect(await waiting).toBe(6)
})
