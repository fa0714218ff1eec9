import { describe, expect, it } from 'vitest'
import { z } from 'zod'
import { historyPageSchema } from '../src/api/records'
import { surveyPageSchema } from '../src/api/surveys'
import { orUnknown, tolerant } from '../src/api/tolerant'

const AT = '2027-10-01T00:00:00.000Z'
const ID = '00000000-0000-4000-8000-000000000001'

describe('a reply from a later service', () => {
  const colour = z.enum(['red', 'blue'])

  it('gives unknown for a new value of an open enum, which the service itself may not send', () => {
    const reply = z.object({ colour: orUnknown(colour).describe('Open') })
    expect(tolerant(reply).parse({ colour: 'green', shade: 3 })).toEqual({ colour: 'unknown' })
    expect(tolerant(reply).parse({ colour: 'red' })).toEqual({ colour: 'red' })
    expect(z.toJSONSchema(reply).properties?.colour).toMatchObject({ enum: ['red', 'blue'] })
    expect(tolerant(z.object({ colour })).safeParse({ colour: 'green' }).success).toBe(false)
  })

  it('has nothing in a field that may be empty and cannot be read', () => {
    const reply = tolerant(z.object({ roof: colour.nullable(), door: colour.optional() }))
    expect(reply.parse({ roof: 'green', door: 7 })).toEqual({ roof: null })
  })

  it('keeps apart a field that is left out and one that is null', () => {
    const reply = tolerant(z.object({ house: z.object({ roof: colour.nullish(), door: colour.nullish() }) }))
    expect(reply.parse({ house: { roof: null } })).toStrictEqual({ house: { roof: null } })
  })

  it('loses only the item of an unknown kind, and keeps values beyond the limits on input', () => {
    const reading = { id: ID, measuredAt: AT, updatedAt: AT }
    const heavy = { ...reading, type: 'weight', value1: 280 }
    const meal = { id: ID, date: '2027-10-01', slot: 'lunch', eaten: true, note: 'あ'.repeat(900), updatedAt: AT }
    const page = tolerant(historyPageSchema).parse({
      steps: [],
      vitals: [{ ...reading, type: 'glucose', value1: 95 }, heavy],
      meals: [meal, { ...meal, slot: 'snack' }],
      sleep: [],
      next: null,
    })
    expect(page).toEqual({ steps: [], vitals: [heavy], meals: [meal], next: null })
  })

  it('loses a whole survey with a question of an unknown kind, since answers go by position', () => {
    const question = { kind: 'text', text: 'ご意見', required: false }
    const heading = { id: ID, title: '健康', points: 5, closesAt: AT, revision: 1, answered: false }
    const survey = { ...heading, questions: [question] }
    const later = { ...heading, questions: [{ ...question, kind: 'scale' }, question] }
    expect(tolerant(surveyPageSchema).parse({ surveys: [later, survey], next: null }).surveys).toMatchObject([survey])
  })

  it.each(['<html></html>', { loggedIn: false }, null])('is still told from %j', (body) => {
    expect(tolerant(historyPageSchema).safeParse(body).success).toBe(false)
  })
})
