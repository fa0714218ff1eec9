import { weightOn } from '@health-points/rules/calories'
import { addDays, HOUR_MS } from '@health-points/rules/days'
import { expect, it } from 'vitest'
import { scriptedPhone, TODAY, weight } from './support/scripted-phone'

const day = (offset: number) => addDays(TODAY, offset)
const WHOLE_DAY = { complete: true }

it('shows a saved entry as unsent without calling the service, also after a restart', async () => {
  const { handset, script } = await scriptedPhone()
  await handset.phone.records.saveVital(weight(65.04))
  await handset.launch()
  expect((await handset.phone.records.dayLog(TODAY)).vitals).toMatchObject([{ value1: 65, unsent: true }])
  expect(script.calls).toEqual([])
})

it('rejects an invalid entry, and one that the disk cannot take, and keeps nothing of either', async () => {
  const { handset, sent } = await scriptedPhone()
  const { records } = handset.phone
  await expect(records.saveVital({ ...weight(80), type: 'bp', value2: 90 })).rejects.toThrow('pressure_order')
  await expect(records.setMeal(day(1), 'lunch', true)).rejects.toThrow('future_date')
  handset.beforeStatement = (statement) => {
    if (statement === 'COMMIT')
      throw new Error('disk full')
  }
  await expect(records.saveVital(weight(65))).rejects.toThrow('disk full')
  handset.beforeStatement = undefined
  await handset.phone.flushQueue()
  expect([(await records.dayLog(TODAY)).vitals, sent('vitals'), sent('meals')]).toEqual([[], [], []])
})

it('stamps each change later than the last although the clock goes back, and keeps the time of entry', async () => {
  const { handset, script, sent } = await scriptedPhone()
  const { records, flushQueue } = handset.phone
  const id = await records.saveVital(weight(65))
  await flushQueue()
  script.nowMs -= HOUR_MS
  await records.saveVital({ ...weight(66), id })
  await flushQueue()
  await records.deleteVital(id)
  await flushQueue()
  const [created, edited, deleted] = sent('vitals')
  expect(created.updatedAt < edited.updatedAt && edited.updatedAt < deleted.updatedAt).toBe(true)
  expect(edited.createdAt).toBe(created.updatedAt)
  expect(deleted).toEqual({ id, updatedAt: deleted.updatedAt, deleted: true })
  expect(await handset.database.query('SELECT * FROM entries')).toEqual([])
})

it('moves an entry whose date is edited', async () => {
  const { records } = (await scriptedPhone()).handset.phone
  const id = await records.saveVital(weight(65, TODAY, '00:00'))
  await records.saveVital({ ...weight(65, day(-1), '23:59'), id })
  expect([(await records.dayLog(TODAY)).vitals.length, (await records.dayLog(day(-1))).vitals.length]).toEqual([0, 1])
})

it('keeps toggles and the note apart, however quickly they come', async () => {
  const { handset, sent } = await scriptedPhone()
  const { records } = handset.phone
  const note = '𠮷野家で "朝定食"\n\'); DROP TABLE entries; --'
  await handset.phone.flushQueue()
  await Promise.all([
    records.setMealNote(TODAY, '𠮷', WHOLE_DAY),
    records.setMeal(TODAY, 'breakfast', true),
    records.setMealNote(TODAY, note, WHOLE_DAY),
    records.setMeal(TODAY, 'dinner', true),
  ])
  await handset.phone.flushQueue()
  const eaten = { breakfast: true, lunch: false, dinner: true }
  expect((await records.dayLog(TODAY)).meals).toEqual({ eaten, note, unsent: false })
  expect(await records.mealDays({ from: day(-1), to: TODAY })).toEqual([{ date: TODAY, eaten, note }])
  const changes = sent('meals').map(meal => `${meal.slot} ${meal.eaten} ${meal.note}`)
  expect(changes.sort()).toEqual(['breakfast true undefined', `breakfast undefined ${note}`, 'dinner true undefined'])
})

it('keeps a note that is too long through a restart, and sends it once it is shortened', async () => {
  const { handset, sent } = await scriptedPhone()
  await handset.phone.flushQueue()
  await handset.phone.records.setMealNote(TODAY, '長'.repeat(620), WHOLE_DAY)
  const { records, flushQueue } = (await handset.launch()).phone
  await flushQueue()
  expect((await records.dayLog(TODAY)).meals).toMatchObject({ note: '長'.repeat(620), unsent: true })
  expect(sent('meals')).toEqual([])
  await records.setMealNote(TODAY, '長'.repeat(500), WHOLE_DAY)
  await flushQueue()
  expect(sent('meals')).toMatchObject([{ note: '長'.repeat(500) }])
})

it('lists a deletion until it is sent', async () => {
  const { records, flushQueue } = (await scriptedPhone()).handset.phone
  const id = await records.saveVital(weight(65))
  await flushQueue()
  await records.deleteVital(id)
  expect(await records.dayLog(TODAY)).toMatchObject({ vitals: [], deletions: [{ id }], points: { vitals: 0 } })
  await flushQueue()
  expect((await records.dayLog(TODAY)).deletions).toEqual([])
})

it('gives the weighings that a period\'s calories need', async () => {
  const { records } = (await scriptedPhone()).handset.phone
  for (const [kg, offset] of [[61, -40], [62, -30], [63, -15], [64, -5], [65, -4]] as const)
    await records.saveVital(weight(kg, day(offset)))
  await records.deleteVital(await records.saveVital(weight(99)))
  await records.saveVital({ ...weight(36.5, day(-9)), type: 'temp' })
  expect((await records.weighings({ from: day(-20), to: day(-10) })).map(({ kg }) => kg)).toEqual([62, 63, 64])
  expect(weightOn(day(-50), await records.weighings({ from: day(-50), to: day(-50) }))).toBe(61)
  const weights = await records.vitals('weight', { from: day(-30), to: day(-5) })
  expect(weights.map(({ value1 }) => value1)).toEqual([62, 63, 64])
})
