import { z } from 'zod'
import { dayOf, yearOf } from './days'
import { problem, refuse, refusing } from './problems'
import { textSchema } from './text'
import { inDigits, typedAs } from './typed-input'

export const MAX_GROUPS = 3
const EARLIEST_BIRTH_YEAR = 1900

export const nicknameSchema = textSchema({ max: 20 })

export const sexSchema = z.enum(['female', 'male', 'other'])
export type Sex = z.infer<typeof sexSchema>

export const IMPOSSIBLE_BIRTH_YEAR = problem(
  'birth_year_range',
  '生まれた年は1900年から今年までで入力してください。',
  'Enter a birth year from 1900 to this year.',
)
const UNCLEAR_YEAR = problem(
  'birth_year_form',
  '西暦4けた（1954）か、元号つき（昭和29）で入力してください。',
  'Enter four digits (1954) or add the era (S29).',
)
const NO_SUCH_ERA_YEAR = problem('birth_year_era', 'その元号に、その年はありません。', 'That era has no such year.')

export const birthYearSchema = z.number()
  .refine(year => Number.isInteger(year) && year >= EARLIEST_BIRTH_YEAR, refusing(IMPOSSIBLE_BIRTH_YEAR))

export function isBornBy(birthYear: number, nowMs: number): boolean {
  return birthYear <= yearOf(dayOf(nowMs))
}

const ERAS = [
  { names: ['明治', '明', 'M', 'MEIJI'], firstYear: 1868, length: 45 },
  { names: ['大正', '大', 'T', 'TAISHO'], firstYear: 1912, length: 15 },
  { names: ['昭和', '昭', 'しょうわ', 'S', 'SHOWA'], firstYear: 1926, length: 64 },
  { names: ['平成', '平', 'へいせい', 'H', 'HEISEI'], firstYear: 1989, length: 31 },
  { names: ['令和', '令', 'れいわ', 'R', 'REIWA'], firstYear: 2019, length: 99 },
]

/** `1954`, `１９５４年`, `昭和29` or `S29`. A bare `29` could be of any era, so it is refused. */
export const typedBirthYear = typedAs((typed, context) => {
  const text = inDigits(typed).toUpperCase().replace(/^西暦|年(?:生まれ|生)?$/g, '').trim()
  if (/^\d{4}$/.test(text))
    return Number(text)
  const [, eraName = '', count] = /^([^\d\s.元]+)[\s.]*(\d{1,2}|元)$/.exec(text) ?? []
  const era = ERAS.find(({ names }) => names.includes(eraName))
  if (!era)
    return refuse(context, UNCLEAR_YEAR)
  const year = count === '元' ? 1 : Number(count)
  return year >= 1 && year <= era.length ? era.firstYear + year - 1 : refuse(context, NO_SUCH_ERA_YEAR)
}).pipe(birthYearSchema)
