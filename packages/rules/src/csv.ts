import { wallClock } from './days'

const MONTHS = 'january february march april may june july august september october november december'.split(' ')
const MONTH = `(?:${MONTHS.flatMap(name => [name, name.slice(0, 3)]).join('|')}|sept)`

/** What a spreadsheet in Japanese or English would not keep as text. */
const NOT_KEPT = {
  formula: /^(?:[\t\r]|\s*[=+\-@])/,
  truth: /^\s*(?:true|false)\s*$/,
  // 007, (5), ¥1,000, 50%, 1e5, 1-2, 1/2 or 7:30 pm. With a third hyphen it is no date, and may be an id.
  figures: /^(?!(?:[^-]*-){3})[\s(¥\\$€£.]*\d[\d\s.,:/-]*(?:e[+-]?\d+|[%)]|[ap]m?)?$/,
  // 1月2日, 7時30分, 令和9年1月2日 or R9.1.2.
  japaneseDate: /^(?:明治|大正|昭和|平成|令和|[明大昭平令mtshr])?(?:\d{1,4}|元)(?:時|[年月./-]\d)[\d\s月日時分秒.:/-]*$/,
  // 2-Jan or March 3, 2027.
  englishDate: new RegExp(`^(?=.*\\d)(?:\\d{1,4}[\\s/-]*)?${MONTH}\\d{0,4}(?:[\\s,./-]+\\d{1,4})*$`),
}

/**
 * Text for a CSV cell. What a spreadsheet would run as a formula, or turn into a number, a date or a time, gets an
 * apostrophe in front. The CSV writer still has to quote the cell.
 */
export function textCell(text: string): string {
  // Japanese Excel reads full-width digits and signs as it does plain ones.
  const plain = text.normalize('NFKC').toLowerCase().replace(/[−‐]/g, '-')
  return Object.values(NOT_KEPT).some(pattern => pattern.test(plain)) ? `'${text}` : text
}

/** An instant as Japanese Excel reads one, in JST: `2027/04/01 09:05:00`. */
export function instantCell(atMs: number): string {
  return wallClock(atMs).replaceAll('-', '/').replace('T', ' ')
}
