import { Buffer } from 'node:buffer'
import fc from 'fast-check'

const DEEP = '<deep>'
const DEEP_JSON = '['.repeat(50_000) + ']'.repeat(50_000)

const CURSOR_WITH_NUL = Buffer.from('["\\u0000",{}]').toString('base64url')
const BAD_BYTES = ['%00', '%ff', '%E3%81']
const BAD_FIGURES = ['-1', '1e999', '0000-00-00']
export const BAD_PARAMETERS = [...BAD_BYTES, ...BAD_FIGURES, `'%20or%201=1--`, 'x'.repeat(5000), CURSOR_WITH_NUL]

const BAD_VALUES = {
  string: valid => [`${valid}\0`, '\uD800', 'あ'.repeat(60_000), 7, true],
  number: () => [1e308, -1e15, '1\0', true],
  boolean: () => ['yes', 1],
  object: () => ['text', 7, true],
}

function kindOf(value) {
  return Array.isArray(value) ? 'array' : typeof value
}

function* places(value, path = []) {
  yield [path, value]
  if (value && typeof value === 'object') {
    for (const [key, inner] of Object.entries(value))
      yield* places(inner, [...path, key])
  }
}

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined)
    return replacement
  return Object.assign(structuredClone(value), { [key]: replaced(value[key], rest, replacement) })
}

/** Bodies that differ from a valid one in one place, each as [description, text]. */
export function* spoiled(body, randomPerPlace) {
  const text = JSON.stringify(body)
  yield ['cut short', text.slice(0, -1)]
  yield ['with a raw NUL', `${text}\0`]
  yield ['with a prototype key', `{"__proto__":{"role":"admin"},${text.slice(1)}`]
  yield ['of 16 MB', JSON.stringify({ ...body, padding: 'x'.repeat(16 << 20) })]
  for (const [path, valid] of places(body)) {
    const otherKinds = fc.jsonValue().filter(value => value !== null && kindOf(value) !== kindOf(valid))
    const random = fc.sample(otherKinds, { seed: path.join().length, numRuns: randomPerPlace })
    for (const bad of [...BAD_VALUES[typeof valid](valid), DEEP, ...random]) {
      const description = `${path.join('.')} = ${JSON.stringify(bad).slice(0, 40)}`
      yield [description, JSON.stringify(replaced(body, path, bad)).replace(`"${DEEP}"`, DEEP_JSON)]
    }
  }
}

/** Files that begin like a photo and are not one. */
export function brokenImages(jpeg: Uint8Array) {
  const bytes = Buffer.from(jpeg)
  const pngStart = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')
  return [
    bytes.subarray(0, 20),
    bytes.subarray(0, bytes.length >> 1),
    Buffer.concat([pngStart, bytes]),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ].map(image => image.toString('base64'))
}
