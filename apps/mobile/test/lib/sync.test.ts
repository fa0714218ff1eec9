import { describe, expect, it, vi } from 'vitest'
import { z } from 'zod'
import { readLeftBehind } from '../../src/lib/records/record-reads'
import { defineSetting } from '../../src/lib/storage/settings'
import {
  accept,
  downloadedWeight,
  HOTEL_PAGE,
  NO_HISTORY,
  noReply,
  ok,
  refusal,
  scriptedPhone,
  signInReply,
  TODAY,
  weight,
} from './support/scripted-phone'

async function syncingPhone(...options: Parameters<typeof scriptedPhone>) {
  const scripted = await scriptedPhone(...options)
  const { handset } = scripted
  async function weights() {
    const { vitals } = await handset.phone.records.dayLog(TODAY)
    return vitals.map(({ value1, unsent }) => `${value1}${unsent ? ' unsent' : ''}`).sort()
  }
  return { ...scripted, ...handset.phone, weights, delays: () => [...handset.timers].map(timer => timer.delayMs) }
}

describe('the queue', () => {
  it('sends by itself soon after a save', async () => {
    const { records, handset, weights, delays } = await syncingPhone()
    await records.saveVital(weight(65))
    await records.saveVital(weight(66))
    expect(delays()).toEqual([1000])
    ;[...handset.timers][0]!.work()
    await vi.waitFor(async () => expect(await weights()).toEqual(['65', '66']))
  })

  it('keeps an entry through every kind of failure, waiting longer each time, up to five minutes', async () => {
    const { records, script, flushQueue, weights, delays, handset } = await syncingPhone()
    await records.saveVital(weight(65))
    const replies = [
      refusal(408, 'timeout'),
      refusal(426, 'app_too_old'),
      refusal(429, 'too_fast'),
      refusal(500, 'internal'),
      { status: 502, body: '<h1>Bad Gateway</h1>' },
      ok(HOTEL_PAGE),
      { status: 401, body: HOTEL_PAGE },
    ]
    for (const [index, seconds] of [2, 4, 8, 16, 32, 64, 128, 256, 300, 300].entries()) {
      script.sync = async () => replies[index] ?? noReply()
      await expect(flushQueue()).rejects.toThrow()
      expect(delays()).toEqual([expect.toSatisfy(delay => delay >= 750 * seconds && delay <= 1000 * seconds)])
      expect(handset.phone.sync.status.getState().trouble).toBe(index < 5 ? 'service' : 'connection')
    }
    expect([await weights(), handset.syncs]).toEqual([['65 unsent'], 0])
    script.sync = accept
    await flushQueue()
    expect([await weights(), handset.syncs, delays()]).toEqual([['65'], 1, []])
    expect([handset.phone.sync.status.getState().trouble, handset.api.tooOld.getState()]).toEqual([null, false])
  })

  it('does not lose an edit made while its entry is in flight', async () => {
    const { records, script, flushQueue, weights, sent } = await syncingPhone()
    const id = await records.saveVital(weight(65))
    script.sync = async () => {
      script.sync = accept
      await records.saveVital({ ...weight(66), id })
      return accept()
    }
    await flushQueue()
    expect([sent('vitals').map(({ value1 }) => value1), await weights()]).toEqual([[65, 66], ['66']])
  })

  it('sends a long queue in batches, once, however many ask at the same time', async () => {
    const { records, script, flushQueue, sent } = await syncingPhone()
    for (let count = 0; count < 520; count++)
      await records.saveVital(weight(65))
    await Promise.all([flushQueue(), flushQueue(), flushQueue()])
    expect(script.calls.flatMap(call => call.body?.vitals.length || [])).toEqual([200, 200, 120])
    expect(new Set(sent('vitals').map(({ id }) => id)).size).toBe(520)
  })

  it('shows a refused edit with its message and values until dismissed, and goes back to what the service holds', async () => {
    const { records, script, flushQueue, weights, handset } = await syncingPhone()
    const id = await records.saveVital(weight(65))
    await flushQueue()
    await records.saveVital({ ...weight(66), id })
    await records.saveVital(weight(70))
    script.sync = async () => ok({ balance: 0, refused: [{ key: id, code: 'future_date', message: 'Too early.' }] })
    await flushQueue()
    expect(await weights()).toEqual(['65', '70'])
    const { phone } = await handset.launch()
    const refusals = await phone.records.refusals()
    expect(refusals).toMatchObject([{ message: 'Too early.', entry: { item: { value1: 66 } } }])
    await phone.records.dismissRefusal(refusals[0]!.key)
    expect(await phone.records.refusals()).toEqual([])
  })

  it('drops only the entry at fault when a batch is refused as a whole', async () => {
    const { records, script, flushQueue, weights } = await syncingPhone()
    for (const kg of [61, 62, 63, 64, 65])
      await records.saveVital(weight(kg))
    const isAtFault = (vital: { value1: number }) => vital.value1 === 63
    script.sync = async ({ body }) => body.vitals.some(isAtFault) ? refusal(422, 'invalid_input', 'Not 63.') : accept()
    await flushQueue()
    expect(await weights()).toEqual(['61', '62', '64', '65'])
    expect(await records.refusals()).toMatchObject([{ message: 'Not 63.', entry: { item: { value1: 63 } } }])
  })

  it('drops nothing when the call itself is refused', async () => {
    const { records, script, flushQueue, weights } = await syncingPhone()
    await records.saveVital(weight(65))
    await records.saveVital(weight(66))
    script.sync = async () => refusal(404, 'not_found')
    await expect(flushQueue()).rejects.toMatchObject({ code: 'not_found' })
    expect([await weights(), await records.refusals()]).toEqual([['65 unsent', '66 unsent'], []])
  })

  it('retries another feature\'s sender without holding up entries or history', async () => {
    const { records, script, flushQueue, weights, delays } = await syncingPhone(undefined, [noReply])
    script.history = async () => ok({ ...NO_HISTORY, vitals: [downloadedWeight(60)] })
    await records.saveVital(weight(65))
    await expect(flushQueue()).rejects.toThrow('timeout')
    expect([await weights(), delays().length]).toEqual([['60', '65'], 1])
  })
})

describe('signing out', () => {
  async function movedAway(reason: string) {
    const phone = await syncingPhone()
    const { records, script, flushQueue, handset } = phone
    await defineSetting(handset.database, 'install', 'device', z.string()).write('kept')
    await records.saveVital(weight(65))
    await flushQueue()
    await records.saveVital(weight(66))
    script.sync = async () => refusal(401, reason)
    await expect(flushQueue()).rejects.toMatchObject({ kind: 'signedOut' })
    Object.assign(script, { sync: accept, calls: [] })
    async function settings() {
      const rows = await handset.database.query<{ name: string }>('SELECT name FROM settings ORDER BY name')
      return rows.map(row => row.name)
    }
    return { ...phone, settings }
  }

  it('wipes all but the unsent entries, which the notice lists until it is dismissed', async () => {
    const { handset, settings, delays } = await movedAway('moved_to_new_phone')
    expect(delays()).toEqual([])
    await handset.launch()
    const farewell = { reason: 'moved_to_new_phone', owner: 'ume' }
    expect(handset.session.store.getState()).toMatchObject({ account: null, farewell })
    expect(await settings()).toEqual(['device', 'farewell'])
    expect(await handset.database.query('SELECT accepted FROM entries')).toEqual([{ accepted: null }])
    expect(await readLeftBehind(handset.database, 'ume')).toMatchObject([{ item: { value1: 66 } }])
    await handset.session.dismissFarewell()
    expect([await readLeftBehind(handset.database, 'ume'), await settings()]).toEqual([[], ['device']])
  })

  it('erases them, unseen and unsent, when another account signs in', async () => {
    const { handset, flushQueue, weights, sent } = await movedAway('moved_to_new_phone')
    await handset.session.signIn(signInReply('take'))
    await flushQueue()
    expect([await weights(), sent('vitals')]).toEqual([[], []])
    expect(await handset.database.query('SELECT * FROM entries')).toEqual([])
  })

  it('sends them when their owner returns', async () => {
    const { handset, flushQueue, sent } = await movedAway('moved_to_new_phone')
    await handset.session.signIn(signInReply('ume'))
    await flushQueue()
    expect(sent('vitals')).toMatchObject([{ value1: 66 }])
  })

  it('wipes the phone entirely for a deleted account', async () => {
    const { handset, settings } = await movedAway('account_deleted')
    expect([await handset.database.query('SELECT * FROM entries'), await settings()]).toEqual([[], ['farewell']])
  })

  it('lets no late reply refill a wiped phone', async () => {
    const { handset, script, refreshNow } = await syncingPhone()
    script.history = async () => {
      await handset.session.signOut('account_deleted')
      return ok({ ...NO_HISTORY, vitals: [downloadedWeight(60)] })
    }
    await refreshNow()
    expect(await handset.database.query('SELECT * FROM entries')).toEqual([])
  })
})
