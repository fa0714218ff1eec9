import { Buffer } from 'node:buffer'
import { execFile } from 'node:child_process'
import process from 'node:process'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { problem } from '@health-points/rules/problems'
import pLimit from 'p-limit'
import { Refusal, uploadsBusy } from '../../http/refusal'

const CONVERTER = fileURLToPath(new URL('./convert.mjs', import.meta.url))
const CONVERTER_LIMITS = { encoding: 'buffer', timeout: 60_000, maxBuffer: 16 * 1024 * 1024 } as const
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

/** By the name that the converter prints. */
const FLAWS = new Map([['broken', BROKEN], ['too many pixels', TOO_MANY_PIXELS]])

const inTurn = pLimit(1)

function isJpegOrPng(file: Buffer): boolean {
  return SIGNATURES.some(signature => signature.equals(file.subarray(0, signature.length)))
}

/**
 * In a process of its own, which gives back its memory by ending: the C library's allocator would keep hundreds of
 * megabytes in this one. A file that crashes the decoder then also takes nothing else with it.
 */
async function convert(base64: string): Promise<Buffer> {
  // It needs no secrets, and whatever NODE_OPTIONS loads could print into the picture.
  const env = { ...process.env, DATABASE_URL: undefined, OPERATOR_KEY: undefined, NODE_OPTIONS: undefined }
  const converting = promisify(execFile)(process.execPath, [CONVERTER], { ...CONVERTER_LIMITS, env })
  // A converter that ends early fails `converting`, which says more than the broken pipe.
  converting.child.stdin?.on('error', () => {}).end(base64, 'latin1')
  return (await converting).stdout
}

/** Makes an upright sRGB JPEG with no metadata, and so no location. It is slow: call it outside transactions. */
export async function preparePhoto(base64: string, field = 'photo'): Promise<Buffer> {
  // Checked here so that sharp's other decoders never see an upload.
  if (!isJpegOrPng(Buffer.from(base64.slice(0, 12), 'base64')))
    throw new Refusal(422, WRONG_FORMAT, field)
  if (inTurn.pendingCount >= MAX_WAITING)
    throw uploadsBusy()
  const output = await inTurn(convert, base64)
  if (!isJpegOrPng(output))
    throw new Refusal(422, FLAWS.get(output.toString()) ?? BROKEN, field)
  return output
}
