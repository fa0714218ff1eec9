// A program of its own: a photo in base64 on standard input becomes a JPEG on standard output. It exits with 0 and
// prints the name of a flaw instead when the photo is at fault. It is JavaScript so that Node can run it as it is.
import { Buffer } from 'node:buffer'
import process from 'node:process'
import { text } from 'node:stream/consumers'
import sharp from 'sharp'

/** Keeps the small print of an A4 result sheet readable. */
const STORED_SIDE = 2000
const MAX_SIDE = 10_000
const MAX_PIXELS = 65_000_000
/** A progressive JPEG or an interlaced PNG is unpacked whole, where others are streamed. */
const MAX_PROGRESSIVE_PIXELS = 13_000_000

async function convert(base64) {
  // Some cameras write harmless oddities, which sharp's default of failing on a warning would refuse.
  const image = sharp(Buffer.from(base64, 'base64'), { autoOrient: true, failOn: 'error', limitInputPixels: false })
  const { width, height, isProgressive } = await image.metadata()
  if (Math.max(width, height) > MAX_SIDE || width * height > (isProgressive ? MAX_PROGRESSIVE_PIXELS : MAX_PIXELS))
    return 'too many pixels'
  return image
    .resize(STORED_SIDE, STORED_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
}

// The other cores are left to residents' calls.
sharp.concurrency(1)

text(process.stdin)
  .then(convert)
  .catch(() => 'broken')
  .then(result => process.stdout.write(result))
