import type { Sharp } from 'sharp'
import { Buffer } from 'node:buffer'
import sharp from 'sharp'
import { expect, it } from 'vitest'
import { preparePhoto } from '../src/features/photos/prepare'

function plain(width: number, height: number, background = 'red') {
  return sharp({ create: { width, height, channels: 4, background } })
}

/** 80 × 40: red on the left, and clear on the right. */
async function halfRed(): Promise<Sharp> {
  return sharp(await plain(40, 40).extend({ right: 40, background: '#0000' }).png().toBuffer())
}

async function prepared(file: Sharp | Buffer) {
  return sharp(await preparePhoto((Buffer.isBuffer(file) ? file : await file.toBuffer()).toString('base64')))
}

/** The nearest of the eight pure colours, such as `f00`. */
async function colourAt(image: Sharp, left: number, top: number) {
  const pixel = await image.clone().extract({ left, top, width: 1, height: 1 }).raw().toBuffer()
  return [...pixel].map(level => level > 127 ? 'f' : '0').join('')
}

it.each<[string, (image: Sharp) => Sharp]>([
  ['a progressive JPEG', image => image.flatten({ background: 'white' }).jpeg({ progressive: true })],
  ['a CMYK JPEG', image => image.flatten({ background: 'white' }).withIccProfile('cmyk').jpeg()],
  ['a wide-gamut JPEG', image => image.flatten({ background: 'white' }).withIccProfile('p3').jpeg()],
  ['a transparent PNG', image => image.png()],
  ['a 16-bit interlaced PNG', image => image.toColourspace('rgb16').png({ progressive: true })],
  ['a PNG with a palette', image => image.png({ palette: true })],
])('%s becomes an sRGB JPEG that looks the same', async (_, save) => {
  const stored = await prepared(save(await halfRed()))
  const metadata = await stored.metadata()
  expect(metadata).toMatchObject({ format: 'jpeg', space: 'srgb', depth: 'uchar', width: 80, height: 40 })
  expect([await colourAt(stored, 10, 20), await colourAt(stored, 70, 20)]).toEqual(['f00', 'fff'])
})

it('turns a photo upright and drops its location, also from data appended to the file', async () => {
  const taken = await (await halfRed())
    .flatten({ background: 'white' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 40/1 48/1', GPSMapDatum: 'TOKYO' } })
    .jpeg()
    .toBuffer()
  expect(taken.includes('TOKYO')).toBe(true)
  const jpeg = await preparePhoto(Buffer.concat([taken, Buffer.from('a motion clip from TOKYO')]).toString('base64'))
  const stored = sharp(jpeg)
  const { width, height, exif, xmp } = await stored.metadata()
  expect([width, height, exif, xmp, jpeg.includes('TOKYO')]).toEqual([40, 80, undefined, undefined, false])
  expect([await colourAt(stored, 20, 10), await colourAt(stored, 20, 70)]).toEqual(['f00', 'fff'])
})

it('scales a phone\'s photo down', async () => {
  expect(await (await prepared(plain(3024, 4032).jpeg())).metadata()).toMatchObject({ width: 1500, height: 2000 })
})

it.each<[string, string, () => Promise<Buffer>]>([
  ['HEIC', 'photo_format', async () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
  ['WebP', 'photo_format', () => plain(8, 8).webp().toBuffer()],
  ['SVG', 'photo_format', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  ['a JPEG with nothing after its signature', 'photo_broken', async () => Buffer.from('ffd8ffe0', 'hex')],
  ['a cut-off JPEG', 'photo_broken', async () => (await plain(800, 800).jpeg().toBuffer()).subarray(0, 1500)],
  ['a cut-off PNG', 'photo_broken', async () => (await plain(800, 800).png().toBuffer()).subarray(0, 1500)],
  ['a very wide PNG', 'photo_too_many_pixels', () => plain(10_001, 2).png().toBuffer()],
  ['a huge progressive JPEG', 'photo_too_many_pixels', () => plain(3700, 3700).jpeg({ progressive: true }).toBuffer()],
])('refuses %s as %s', async (_, code, file) => {
  await expect(prepared(await file())).rejects.toMatchObject({ statusCode: 422, field: 'photo', problem: { code } })
})
