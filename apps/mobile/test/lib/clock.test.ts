import { DAY_MS, HOUR_MS, instantAt, MINUTE_MS } from '@health-points/rules/days'
import { describe, expect, it } from 'vitest'
import { createClock } from '../../src/lib/clock'
import { createDatabase } from '../../src/lib/storage/database'
import { openSqlite } from './support/sql-js'

/** A phone whose clock is off by `errorMs`, and which has had one reply. */
async function phoneOffBy(errorMs: number) {
  const database = createDatabase(openSqlite)
  let trueMs = instantAt('2027-03-16', '23:55')
  let awakeMs = 0
  const start = async () => {
    awakeMs = 0
    const started = createClock({ wall: () => trueMs + errorMs, ticks: () => awakeMs })
    await started.keepIn(database)
    return started
  }
  let clock = await start()
  clock.startTrip()(trueMs)
  const sleep = (ms: number) => void (trueMs += ms)
  return {
    sleep,
    run(ms: number) {
      sleep(ms)
      awakeMs += ms
    },
    restart: async () => void (clock = await start()),
    setClockOffBy: (ms: number) => void (errorMs = ms),
    /** Gives the call that reads the reply, which the service sends at once. */
    callService() {
      const [hear, sentAt] = [clock.startTrip(), trueMs]
      return () => hear(sentAt)
    },
    /** How far the app's time is from the true one. */
    error: () => clock.now() - trueMs,
  }
}

describe('the app’s time', () => {
  it.each([3000, 10 * MINUTE_MS, -10 * MINUTE_MS, DAY_MS, -400 * DAY_MS])(
    'is right on a phone that is off by %i ms, through a restart and a week offline',
    async (errorMs) => {
      const phone = await phoneOffBy(errorMs)
      phone.run(HOUR_MS)
      expect(phone.error()).toBe(0)
      phone.sleep(7 * DAY_MS)
      await phone.restart()
      expect(phone.error()).toBe(0)
    },
  )

  it.each([10 * MINUTE_MS, DAY_MS, -DAY_MS, -400 * DAY_MS])(
    'stays right offline when an error of %i ms is put right',
    async (errorMs) => {
      const phone = await phoneOffBy(errorMs)
      phone.run(2 * DAY_MS)
      phone.setClockOffBy(0)
      expect(phone.error()).toBe(0)
      phone.sleep(3 * DAY_MS)
      await phone.restart()
      expect(phone.error()).toBe(0)
    },
  )

  it.each([DAY_MS, -DAY_MS])('stays right when an error of %i ms is put right with the app closed', async (errorMs) => {
    const phone = await phoneOffBy(errorMs)
    phone.sleep(HOUR_MS)
    phone.setClockOffBy(0)
    await phone.restart()
    expect(phone.error()).toBe(0)
  })

  it('goes on from the last reply when a flat battery resets the clock, and recovers when it is set', async () => {
    const phone = await phoneOffBy(0)
    phone.sleep(HOUR_MS)
    phone.setClockOffBy(-9000 * DAY_MS)
    await phone.restart()
    expect(phone.error()).toBe(-HOUR_MS)
    phone.setClockOffBy(0)
    expect(phone.error()).toBe(0)
  })

  it('follows a clock that is set forward only until the next reply', async () => {
    const phone = await phoneOffBy(0)
    phone.setClockOffBy(DAY_MS)
    expect(phone.error()).toBe(DAY_MS)
    phone.callService()()
    expect(phone.error()).toBe(0)
  })

  it('ignores a reply that lay unread while the phone slept', async () => {
    const phone = await phoneOffBy(0)
    const readReply = phone.callService()
    phone.sleep(8 * HOUR_MS)
    readReply()
    expect(phone.error()).toBe(0)
  })
})
