import type { Day } from '@health-points/rules/days'
import type { Call } from './support/handset'
import { randomUUID } from 'node:crypto'
import { addDays, instantAt } from '@health-points/rules/days'
import { describe, expect, it } from 'vitest'
import { readLeftBehind } from '../../src/lib/records/record-reads'
import {
  downloadedWeight,
  NO_HISTORY,
  noReply,
  ok,
  platformWith,
  scriptedPhone,
  TODAY,
  weight,
} from './support/scripted-phone'

const day = (offset: number) => addDays(TODAY, offset)
const todayAt = (time: string) => new Date(instantAt(TODAY, time)).toISOString()

function breakfast(fields: object = {}) {
  return { id: randomUUID(), date: TODAY, slot: 'breakfast', eaten: true, updatedAt: todayAt('06:00'), ...fields }
}

function oldPhonesTotal(date: Day) {
  return { date, steps: 5000, source: 'sensor', readAt: todayAt('06:00'), fromEarlierPhone: true }
}

describe('the download', () => {
  it('carries on from the page at which it broke off, and is then not fetched again', async () => {
    const { script, handset } = await scriptedPhone()
    const first = { ...NO_HISTORY, vitals: [downloadedWeight(60)], next: 'two' }
    script.history = async ({ path }: Call) => path === '/history' ? ok(first) : noReply()
    await handset.phone.refreshNow()
    Object.assign(script, { history: async () => ok({ ...NO_HISTORY, vitals: [downloadedWeight(61)] }), calls: [] })
    const { phone } = await handset.launch()
    await phone.flushQueue()
    await phone.flushQueue()
    expect((await phone.records.dayLog(TODAY)).vitals).toHaveLength(2)
    expect(script.calls.map(call => call.path)).toEqual(['/sync', '/history?cursor=two', '/sync'])
  })

  it('calls a day complete only once every list has passed it, and never takes that back', async () => {
    const { script, handset: { phone: { records, refreshNow } } } = await scriptedPhone()
    const completeness = () => Promise.all([0, -9, -10].map(async at => (await records.dayLog(day(at))).complete))
    const first = { steps: [oldPhonesTotal(day(-90))], vitals: [], meals: [breakfast({ date: day(-10) })], next: 'two' }
    const firstPageOnly = async ({ path }: Call) => path === '/history' ? ok(first) : noReply()
    expect(await completeness()).toEqual([false, false, false])

    script.history = firstPageOnly
    await refreshNow()
    expect([await completeness(), await records.hasArrived()]).toEqual([[true, true, false], false])

    script.history = async () => ok(NO_HISTORY)
    await refreshNow()
    const id = await records.saveVital(weight(65))
    script.sync = async () => ok({ balance: 0, refused: [{ key: id, code: 'too_many_readings', message: 'No.' }] })
    Object.assign(script, { history: firstPageOnly, calls: [] })
    await refreshNow()
    expect(script.calls.at(-1)?.path).toBe('/history?cursor=two')
    expect([await completeness(), await records.hasArrived()]).toEqual([[true, true, true], true])
  })

  it('does not undo a change made while a page was on its way, even if the old phone’s clock was fast', async () => {
    const { script, handset: { phone: { records, flushQueue } }, sent } = await scriptedPhone()
    script.history = async () => {
      await records.setMeal(TODAY, 'breakfast', true)
      return ok({ ...NO_HISTORY, meals: [breakfast({ eaten: false, updatedAt: todayAt('12:00') })] })
    }
    await flushQueue()
    expect((await records.dayLog(TODAY)).meals).toMatchObject({ eaten: { breakfast: true }, unsent: true })
    await flushQueue()
    expect(sent('meals')[0].updatedAt > todayAt('12:00')).toBe(true)
  })

  it('keeps the old phone’s total until this one has counted more, and never adds the two', async () => {
    const walked = { [TODAY]: 300, [day(-1)]: 200 }
    const { script, handset: { phone: { records, flushQueue } } } = await scriptedPhone(platformWith(walked))
    script.history = async () => ok({ ...NO_HISTORY, steps: [TODAY, day(-1)].map(oldPhonesTotal) })
    for (const [today, expected] of [[300, 5000], [4900, 5000], [5200, 5200], [4800, 4800]] as const) {
      walked[TODAY] = today
      await flushQueue()
      expect([await records.stepsOn(TODAY), await records.stepsOn(day(-1))]).toEqual([expected, 5000])
    }
  })
})

describe('before a day has been downloaded', () => {
  async function newPhone(storedNote: string) {
    const { script, handset, sent } = await scriptedPhone()
    script.history = noReply
    return {
      handset,
      sent,
      meals: async () => (await handset.phone.records.dayLog(TODAY)).meals,
      type: (note: string) => handset.phone.records.setMealNote(TODAY, note, { complete: false }),
      download() {
        script.history = async () => ok({ ...NO_HISTORY, meals: [breakfast({ note: storedNote })] })
        return handset.phone.flushQueue()
      },
    }
  }

  it('a toggle is sent without a note', async () => {
    const { handset: { phone }, sent, meals, download } = await newPhone('納豆')
    await phone.records.setMeal(TODAY, 'breakfast', true)
    await phone.refreshNow()
    expect(sent('meals')).toMatchObject([{ eaten: true }])
    expect(sent('meals')[0]).not.toHaveProperty('note')
    await download()
    expect((await meals()).note).toBe('納豆')
  })

  it('a note waits, through a restart, and then goes under the stored one without a toggle', async () => {
    const { handset, sent, meals, type, download } = await newPhone('納豆')
    await type('夕食はカレー')
    await handset.phone.refreshNow()
    await handset.launch()
    expect([await meals(), sent('meals')]).toMatchObject([{ note: '夕食はカレー', unsent: true }, []])
    await download()
    expect(await meals()).toMatchObject({ eaten: { breakfast: true }, note: '納豆\n夕食はカレー', unsent: false })
    expect(sent('meals')).toMatchObject([{ note: '納豆\n夕食はカレー' }])
    expect(sent('meals')[0]).not.toHaveProperty('eaten')
  })

  it('a note that is typed and rubbed out leaves the stored one', async () => {
    const { meals, type, download } = await newPhone('納豆')
    await type('あ')
    await type('')
    await download()
    expect((await meals()).note).toBe('納豆')
  })

  it('a keystroke that crosses the download does not replace the stored note', async () => {
    const { meals, type, download } = await newPhone('納豆')
    await download()
    await type('カレー')
    expect((await meals()).note).toBe('納豆\nカレー')
  })

  it('two notes that are too long together are both kept, and listed at a sign-out', async () => {
    const { handset, sent, type, download } = await newPhone('朝'.repeat(400))
    await type('夕'.repeat(400))
    await download()
    await handset.session.signOut('moved_to_new_phone')
    const note = `${'朝'.repeat(400)}\n${'夕'.repeat(400)}`
    expect([await readLeftBehind(handset.database, 'ume'), sent('meals')]).toMatchObject([[{ item: { note } }], []])
  })
})
