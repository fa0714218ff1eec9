import { Buffer } from 'node:buffer'
import { problem } from '@health-points/rules/problems'
import pLimit from 'p-limit'
import sharp from 'sharp'
import { Refusal } from '../../http/refusal'
import { PHOTOS_BUSY } from './upload-room'

/** Keeps the small print of an A4 result sheet readable. */
const STORED_SIDE = 2000
const MAX_SIDE = 10_000
const MAX_PIXELS = 65_000_000
/** A progressive JPEG or an interlaced PNG is unpacked whole, where others are streamed. */
const MAX_PROGRESSIVE_PIXELS = 13_000_000
const MAX_WAITING = 16

const SIGNATURES = ['ffd8ff', '89504e470d0a1a0a'].map(hex => Buffer.from(hex, 'hex'))

const WRONG_FORMAT = problem(
  'photo_format',
  '写真はJPEGかPNGにしてください。HEICなどの形式は、名前を変えても使えません。',
  'The photo must be a JPEG or a PNG. Renaming another format, such as HEIC, does not convert it.',
)
const BROKEN = problem(
  'photo_broken',
  '写真が壊れているため読み込めません。別の写真でお試しください。',
  'The photo is damaged and cannot be read. Please try another.',
)
const TOO_MANY_PIXELS = problem(
  'photo_too_many_pixels',
  '写真の画素数が多すぎます。長い辺を3,600ピクセル以下にしてください。',
  'The photo has too many pixels. Reduce its longer side to 3,600 pixels or less.',
)

// One photo at a time, on one thread and with nothing kept, bounds the memory that uploads can take.
sharp.cache(false)
sharp.concurrency(1)
const inTurn = pLimit(1)

async function reencode(file: Buffer, field: string): Promise<Buffer> {
  const refuseAsBroken = (): never => {
    throw new Refusal(422, BROKEN, field)
  }
  // Some cameras write harmless oddities, which sharp's default of failing on a warning would refuse.
  const image = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false })
  const { width, height, isProgressive } = await image.metadata().catch(refuseAsBroken)
  if (Math.max(width, height) > MAX_SIDE || width * height > (isProgressive ? MAX_PROGRESSIVE_PIXELS : MAX_PIXELS))
    throw new Refusal(422, TOO_MANY_PIXELS, field)
  return image
    .resize(STORED_SIDE, STORED_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(refuseAsBroken)
}

/** Makes an upright sRGB JPEG with no metadata, and so no location. It is slow: call it outside transactions. */
export async function preparePhoto(base64: string, field = 'photo'): Promise<Buffer> {
  const file = Buffer.from(base64, 'base64')
  // Checked here so that sharp's other decoders never see an upload.
  if (!SIGNATURES.some(signature => signature.equals(file.subarray(0, signature.length))))
    throw new Refusal(422, WRONG_FORMAT, field)
  if (inTurn.pendingCount >= MAX_WAITING)
    throw new Refusal(429, PHOTOS_BUSY)
  return inTurn(reencode, file, field)
}
