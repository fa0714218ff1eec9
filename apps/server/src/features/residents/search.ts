import type { SQL } from 'drizzle-orm'
import { normalise } from '@health-points/rules/typed-input'
import { eq, or, sql } from 'drizzle-orm'
import { residents } from './tables'

const KATAKANA_OFFSET = 0x60

/** On the telephone nobody can hear whether a name is in hiragana or katakana. */
function kanaSpellings(text: string): Set<string> {
  const shifted = (kana: string, by: number): string => String.fromCharCode(kana.charCodeAt(0) + by)
  return new Set([
    text,
    text.replace(/[\u3041-\u3096]/g, hiragana => shifted(hiragana, KATAKANA_OFFSET)),
    text.replace(/[\u30A1-\u30F6]/g, katakana => shifted(katakana, -KATAKANA_OFFSET)),
  ])
}

/** An officer's search: a whole member number, or part of a nickname. */
export function residentsMatching(search: string): SQL | undefined {
  const text = normalise(search).toLowerCase()
  const patterns = [...kanaSpellings(text)].map(spelling => `%${spelling.replace(/[\\%_]/g, '\\$&')}%`)
  const digits = text.replace(/[\sー-]/g, '')
  return or(
    /^\d{1,9}$/.test(digits) ? eq(residents.memberNumber, Number(digits)) : undefined,
    sql`lower(normalize(${residents.nickname}, nfkc)) like any(${sql.param(patterns)}::text[])`,
  )
}
