import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { CODE_ALPHABET, groupCode, joinCodeSchema } from '../src/codes'
import { PULSE, TEMPERATURE, WEIGHT } from '../src/measures'
import { judge, pickLanguage, wordedIn } from '../src/problems'
import { nicknameSchema, typedBirthYear } from '../src/profile'
import { optionalTyped, typedPoints, typedTime } from '../src/typed-input'

function outcome(schema, typed) {
  const judged = judge(schema, typed)
  return judged.ok ? judged.value : `refused: ${judged.problem.code}`
}

const fullWidth = text => text.replace(/[\w.,-]/g, character => String.fromCharCode(character.charCodeAt(0) + 0xFEE0))

describe.each([
  ['temperature', TEMPERATURE.typed, [
    [['３６．５', '36,5', '36。5', '36、5', '36.5℃', '36.5度', '36.45'], 36.5],
    [['34', '34.', '34.0'], 34],
    [['365', '33.99', '42.01'], 'refused: out_of_range'],
    [['36.5kg'], 'refused: not_a_number'],
  ]],
  ['weight', WEIGHT.typed, [
    [['６５ｋｇ', ' 65 ', '\u300065㎏', '65 KG', '65キロ'], 65],
    [['93,5'], 93.5],
    [['', '\u3000'], 'refused: required'],
    [['6 5', '6.5.1', '1e2', '-65', 'kg'], 'refused: not_a_number'],
  ]],
  ['pulse', optionalTyped(PULSE.typed), [[['', ' '], undefined], [['７２', '72回'], 72], [['29'], 'refused: out_of_range']]],
  ['birth year', typedBirthYear, [
    [['１９５４年', '昭和29', 'S29', 'ｓ２９', 'S.29', '昭和 29 年生まれ'], 1954],
    [['平成元年', '昭和64'], 1989],
    [['29', '195', 'X29'], 'refused: birth_year_form'],
    [['昭和65', 'H0'], 'refused: birth_year_era'],
    [['1899'], 'refused: birth_year_range'],
  ]],
  ['points', typedPoints, [[['1,000', '１０００円', '１，０００ポイント'], 1000], [['1,00', '100.5', '-100'], 'refused: not_a_whole_number']]],
  ['time', typedTime, [
    [['7:30', '０７：３０', '730', '0730', '7.30', '7時30分'], '07:30'],
    [['19', '19時', '1900'], '19:00'],
    [['24:00', '7:60', '7:5'], 'refused: not_a_time'],
  ]],
  ['code', joinCodeSchema, [
    [['abcd-2345', 'ＡＢＣＤー２３４５', ' abcd 2345\n'], 'ABCD2345'],
    [['ABCD234', 'A'.repeat(1000)], 'refused: code_length'],
    [['ABCD2340'], 'refused: misread_code'],
  ]],
  ['nickname', nicknameSchema, [
    [[' 𠮷田\u3000'], '𠮷田'],
    [['ｻｸﾗ'], 'ｻｸﾗ'],
    [['👨‍👩‍👧'.repeat(20)], '👨‍👩‍👧'.repeat(20)],
    [['あ'.repeat(21), `a${'\u0301'.repeat(1000)}`], 'refused: too_long'],
    [['', ' \u3000', '\u200B', '\u3164'], 'refused: required'],
    [['a\0b', 'a\nb', '\u202Eabc', '\uD842'], 'refused: unusable_character'],
  ]],
])('a typed %s', (_, schema, cases) => {
  it.each(cases)('%j gives %s', (typings, expected) => {
    expect(typings.map(typed => outcome(schema, typed))).toEqual(typings.map(() => expected))
  })
})

it('reads any weight the same however it is typed', () => {
  fc.assert(fc.property(fc.integer({ min: 200, max: 2500 }), fc.constantFrom('.', ',', '。', '、'), fc.constantFrom('', 'kg', ' kg '), (tenths, mark, unit) => {
    const typed = `${Math.floor(tenths / 10)}${mark}${tenths % 10}${unit}`
    expect([typed, fullWidth(typed)].map(text => outcome(WEIGHT.typed, text))).toEqual([tenths / 10, tenths / 10])
  }))
})

it('reads any code back from the way it is shown', () => {
  fc.assert(fc.property(fc.string({ unit: fc.constantFrom(...CODE_ALPHABET), minLength: 8, maxLength: 8 }), code =>
    outcome(joinCodeSchema, fullWidth(groupCode(code).toLowerCase())) === code))
})

it('names the range in the resident\'s language', () => {
  const messages = ['ja', 'en'].map(language => TEMPERATURE.typed.safeParse('365', wordedIn(language)).error.issues[0].message)
  expect(messages).toEqual(['体温は34.0〜42.0 °Cの範囲で入力してください。', 'Temperature must be from 34.0 to 42.0 °C.'])
  expect([['ja-JP'], ['pt-BR', ' ja;q=0.8'], ['pt-BR'], ['*'], []].map(pickLanguage)).toEqual(['ja', 'ja', 'en', 'ja', 'ja'])
})
