import { expect, it } from 'vitest'
import { judge } from '../src/problems'
import { textSchema } from '../src/text'

it.each([
  ['310 accents', `a${'\u0301\u0316'.repeat(155)}`],
  ['five accents on each letter', [...'abc'].map(letter => letter + '\u0301'.repeat(5)).join('')],
  ['accents between joiners', `a${'\u0301\u200D'.repeat(10)}`],
  ['accents between zero-width spaces', `a${'\u0301\u0301\u200B'.repeat(10)}`],
  ['Thai tone marks', `ก${'\u0E49'.repeat(20)}`],
  ['voicing marks', `か${'\u3099'.repeat(20)}`],
  ['enclosing circles', `a${'\u20DD'.repeat(20)}`],
])('refuses a pile of %s, in a name and in a long text', (_name, text) => {
  for (const limits of [{ max: 20 }, { max: 500, multiline: true }])
    expect(judge(textSchema(limits), text)).toMatchObject({ ok: false, problem: { code: 'unusable_character' } })
})

it.each([
  'がんばるパパ'.normalize('NFD'),
  '葛\u{E0100}城',
  'Nguyễn Thị Việt'.normalize('NFD'),
  'น้ำผึ้ง',
  'कृष्णप्रसाद',
  'မြို့',
  'བསྒྲུབས',
  '(๑•̀ㅂ•́)و✧',
  '1️⃣❤️‍🔥🏳️‍🌈🏴󠁧󠁢󠁳󠁣󠁴󠁿',
  '👨‍👩‍👧‍👦'.repeat(20),
])('keeps %s as it was typed', (text) => {
  expect(judge(textSchema({ max: 20 }), text)).toEqual({ ok: true, value: text })
})
