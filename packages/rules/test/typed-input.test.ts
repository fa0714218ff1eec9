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
    [['36・5', '36･5', '36度5分', '３６度５分', '36度 5分', '36度5', '36℃5分', '三十六度五分', '三十六点五'], 36.5],
    [['34', '34.', '34.0', '34度', '34度0分'], 34],
    [['365', '33.99', '42.01'], 'refused: out_of_range'],
    [['36.5kg', '36度55分', '36.5度5分', '36分', '36・5・1'], 'refused: not_a_number'],
  ]],
  ['weight', WEIGHT.typed, [
    [['６５ｋｇ', ' 65 ', '\u300065㎏', '65 KG', '65キロ', '六十五キロ'], 65],
    [['93,5'], 93.5],
    [['', '\u3000'], 'refused: required'],
    [['6 5', '6.5.1', '1e2', '-65', 'kg', '65度5分', '6五', '六十十', '一65'], 'refused: not_a_number'],
  ]],
  ['pulse', optionalTyped(PULSE.typed), [
    [['', ' '], undefined],
    [['７２', '72回', '72回/分', '72 bpm'], 72],
    [['29'], 'refused: out_of_range'],
  ]],
  ['birth year', typedBirthYear, [
    [['１９５４年', '昭和29', 'S29', 'ｓ２９', 'S.29', '昭和 29 年生まれ'], 1954],
    [['昭和二十九年', '昭和二九年', '一九五四年', '千九百五十四', '西暦 1954 年'], 1954],
    [['昭和十年', '昭和一〇年'], 1935],
    [['平成元年', '昭和64'], 1989],
    [['29', '195', 'X29', '二十九', '昭和十十年', '昭和二〇十年'], 'refused: birth_year_form'],
    [['昭和65', 'H0'], 'refused: birth_year_era'],
    [['1899'], 'refused: birth_year_range'],
  ]],
  ['points', typedPoints, [
    [['1,000', '１０００円', '１，０００ポイント', '千円'], 1000],
    [['1,00', '100.5', '-100', '一100', '1千'], 'refused: not_a_whole_number'],
  ]],
  ['time', typedTime, [
    [['7:30', '０７：３０', '730', '0730', '7.30', '7時30分'], '07:30'],
    [['７。３０', '7時半', '午前7時半', '午前 7時 30分', '朝七時半', '7:30 AM'], '07:30'],
    [['午前7時', '7時', '7am'], '07:00'],
    [['7時5分', '7時05分', '705'], '07:05'],
    [['19', '19時', '1900', '午後7時', '午後19時', '夜7時', '7 p.m.'], '19:00'],
    [['午後0時10分', '午後12時10分', '12:10pm'], '12:10'],
    [['午前0時10分', '12:10am', '010'], '00:10'],
    [['24:00', '7:60', '7:5', '7時5', '7半', '7時30分半', '午前', '午前13時', '夜1時', '午前7時pm'], 'refused: not_a_time'],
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
  const marks = fc.constantFrom('.', ',', '。', '、', '・')
  const units = fc.constantFrom('', 'kg', ' kg ')
  fc.assert(fc.property(fc.integer({ min: 200, max: 2500 }), marks, units, (tenths, mark, unit) => {
    const typed = `${Math.floor(tenths / 10)}${mark}${tenths % 10}${unit}`
    expect([typed, fullWidth(typed)].map(text => outcome(WEIGHT.typed, text))).toEqual([tenths / 10, tenths / 10])
  }))
})

it('reads any code back from the way it is shown', () => {
  fc.assert(fc.property(fc.string({ unit: fc.constantFrom(...CODE_ALPHABET), minLength: 8, maxLength: 8 }), code =>
    outcome(joinCodeSchema, fullWidth(groupCode(code).toLowerCase())) === code))
})

it('names the range and its unit in the resident\'s language', () => {
  const refusals = (schema, typed) =>
    ['ja', 'en'].map(language => schema.safeParse(typed, wordedIn(language)).error.issues[0].message)
  expect(refusals(TEMPERATURE.typed, '365'))
    .toEqual(['体温は34.0〜42.0 °Cの範囲で入力してください。', 'Temperature must be from 34.0 to 42.0 °C.'])
  expect(refusals(PULSE.typed, '7')).toEqual(['脈拍は30〜220 回/分の範囲で入力してください。', 'Pulse must be from 30 to 220 bpm.'])
})

it('picks the first language that it speaks', () => {
  const wishes = [['ja-JP'], ['pt-BR', ' ja;q=0.8'], ['pt-BR'], ['*'], []]
  expect(wishes.map(pickLanguage)).toEqual(['ja', 'ja', 'en', 'ja', 'ja'])
})
