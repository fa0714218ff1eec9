import { randomUUID } from 'node:crypto'
import { startOfDay } from '@health-points/rules/days'
import { describe, expect, it } from 'vitest'
import { createDatabase } from '../../src/lib/storage/database'
import { MIGRATIONS } from '../../src/lib/storage/migrations'
import { Handset } from './support/handset'
import { accept, downloadedWeight, NO_HISTORY, ok, TODAY } from './support/scripted-phone'
import { openSqlite } from './support/sql-js'

const NOON = `${TODAY}T03:00:00.000Z`
const DOWNLOADED = { 'history-cursor': null }

interface Row {
  key: string
  topic: string | null
  accepted?: object
  unsent?: object
}

function breakfast(fields: object) {
  return { id: randomUUID(), date: TODAY, slot: 'breakfast', createdAt: NOON, updatedAt: NOON, ...fields }
}

function breakfastRow(accepted: object | undefined, unsent?: object): Row {
  const entry = (fields?: object) => fields && { kind: 'meals', item: breakfast(fields) }
  return { key: `meals/${TODAY}/breakfast`, topic: 'meals', accepted: entry(accepted), unsent: entry(unsent) }
}

/** Today's app on a database of version 1, against a service that holds `meals`. */
async function upgraded({ key, topic, accepted, unsent }: Row, settings: object, meals: object[] = []) {
  const disk = await openSqlite()
  const released = createDatabase(async () => disk, MIGRATIONS.slice(0, 1))
  const session = { id: 'ume', token: 'token', registeredOn: '2027-01-01' }
  for (const [name, value] of Object.entries({ session, ...settings }))
    await released.query(`INSERT INTO settings VALUES (?, 'account', ?)`, name, JSON.stringify(value))
  const versions = [accepted, unsent].map(entry => entry ? JSON.stringify(entry) : null)
  await released.query(`INSERT INTO entries VALUES ('ume', ?, ?, ?, ?, ?)`, key, topic, startOfDay(TODAY), ...versions)

  const sentMeals: { eaten?: boolean, note?: string }[] = []
  const { phone } = await new Handset({
    disk,
    now: () => Date.parse(NOON) + 1000,
    async network({ path, body }) {
      sentMeals.push(...body?.meals ?? [])
      return path === '/sync' ? accept() : ok({ ...NO_HISTORY, meals })
    },
  }).launch()
  const log = await phone.records.dayLog(TODAY)
  await phone.flushQueue()
  return { log, sent: sentMeals.map(({ eaten, note }) => `${eaten} ${note}`).sort() }
}

describe('a database of version 1', () => {
  it('keeps a synced breakfast and its note, and does not call the day incomplete', async () => {
    const { log, sent } = await upgraded(breakfastRow({ eaten: true, note: '納豆' }), DOWNLOADED)
    expect(log).toMatchObject({ complete: true, meals: { eaten: { breakfast: true }, note: '納豆', unsent: false } })
    expect(sent).toEqual([])
  })

  it('sends both the toggle and the note of an unsent breakfast', async () => {
    const row = breakfastRow({ eaten: true, note: '納豆' }, { eaten: false, note: '' })
    const { log, sent } = await upgraded(row, DOWNLOADED)
    expect(log.meals).toMatchObject({ eaten: { breakfast: false }, note: '', unsent: true })
    expect(sent).toEqual(['false undefined', 'undefined '])
  })

  it.each([
    [{ eaten: true }, ['true undefined']],
    [{ eaten: false, note: 'カレー' }, ['undefined 納豆\nカレー']],
    [{ eaten: true, note: 'カレー' }, ['true undefined', 'undefined 納豆\nカレー']],
  ])('erases nothing with %j, which was entered before the download', async (unsent, expected) => {
    const { sent } = await upgraded(breakfastRow(undefined, unsent), {}, [breakfast({ eaten: true, note: '納豆' })])
    expect(sent).toEqual(expected)
  })

  it('lists an unsent deletion', async () => {
    const accepted = { kind: 'vitals', item: downloadedWeight(65) }
    const row = { key: `vitals/${accepted.item.id}`, topic: null, accepted, unsent: { ...accepted, deleted: true } }
    expect((await upgraded(row, DOWNLOADED)).log).toMatchObject({ vitals: [], deletions: [{ value1: 65 }] })
  })
})
