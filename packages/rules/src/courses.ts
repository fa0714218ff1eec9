import type { Position } from './geography'
import type { Problem } from './problems'
import { z } from 'zod'
import { fitsOneSpot } from './checkpoints'
import { problem, refusing } from './problems'
import { textSchema } from './text'
import { normalise, typedDecimal } from './typed-input'

export const MIN_STOPS = 2
export const MAX_STOPS = 60
const METRES_PER_KM = 1000
const MAX_LENGTH_M = 50_000 * METRES_PER_KM

const DISTANCE_OUT_OF_RANGE = problem(
  'out_of_range',
  '距離は0〜50,000 kmの範囲で入力してください。',
  'The distance must be from 0 to 50,000 km.',
)
const OUT_OF_ORDER = problem('stop_order', '前の地点より大きい距離を入力してください。', 'Enter a larger distance than the stop before.')
const CAPTION_NEEDED = problem('required', '到着したときに表示する説明文を入力してください。', 'Enter the caption to show on arrival.')
const PHOTO_NEEDED = problem('required', '到着したときに表示する写真を選んでください。', 'Choose the photo to show on arrival.')
const REPEATED_STOP = problem('repeated_stop', '同じ地点が2回含まれています。', 'The same stop is included twice.')

export const courseKindSchema = z.enum(['real', 'virtual'])
export type CourseKind = z.infer<typeof courseKindSchema>

export const stopNameSchema = textSchema({ max: 40 })
export const captionSchema = textSchema({ max: 200, multiline: true, mayBeEmpty: true })
export const distanceSchema = z.number()
  .refine(metres => Number.isInteger(metres) && metres >= 0 && metres <= MAX_LENGTH_M, refusing(DISTANCE_OUT_OF_RANGE))

const GROUPED_THOUSANDS = /^[1-9]\d?[,、]\d{3}(?!\d)/

/** Kilometres as typed, to whole metres. `1,5` is one and a half, but `2,100` is two thousand one hundred. */
export const typedDistance = z.string()
  .transform(typed => normalise(typed).replace(GROUPED_THOUSANDS, digits => digits.replace(/\D/, '')))
  .pipe(typedDecimal(['km', 'キロメートル', 'キロ']))
  .transform(km => Math.round(km * METRES_PER_KM))
  .pipe(distanceSchema)

export function toKilometres(metres: number): number {
  return metres / METRES_PER_KM
}

/** Such a course would pay for standing still. */
export function needsNoWalking({ kind, stops }: { kind: CourseKind, stops: readonly Position[] }): boolean {
  return kind === 'real' && fitsOneSpot(stops)
}

interface Outline {
  kind: CourseKind
  stops: { id: number | null, atM: number, caption: string, photoKey: string | null }[]
}

/** The rules that span a course's fields, for `superRefine`. */
export function checkStops({ kind, stops }: Outline, context: z.RefinementCtx): void {
  stops.forEach(({ id, atM, caption, photoKey }, index) => {
    const refuseIf = (broken: boolean, field: string, cause: Problem): void => {
      if (broken)
        context.addIssue({ code: 'custom', path: ['stops', index, field], params: { problem: cause } })
    }
    refuseIf(id !== null && stops.findIndex(stop => stop.id === id) < index, 'id', REPEATED_STOP)
    refuseIf(atM <= (stops[index - 1]?.atM ?? -1), 'atM', OUT_OF_ORDER)
    refuseIf(kind === 'virtual' && !caption, 'caption', CAPTION_NEEDED)
    refuseIf(kind === 'virtual' && !photoKey, 'photoKey', PHOTO_NEEDED)
  })
}
