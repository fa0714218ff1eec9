import type { Network } from './support/handset'
import { DAY_MS } from '@health-points/rules/days'
import { afterEach, describe, expect, it, vi } from 'vitest'
import * as http from '@/lib/http'
import { Handset } from './support/handset'
import { noReply, ok, refusal } from './support/scripted-phone'
import { openSqlite } from './support/sql-js'

const expiresAt = '2099-01-01T00:00:00.000Z'

/** The app's real calls on an empty disk, with the next replies in the test's hands. */
async function freshApp() {
  const service = vi.fn<Network>()
  const { api } = await new Handset({ now: Date.now, network: service }).launch()
  vi.resetModules()
  // The calls must know the failures of the client that they are given.
  vi.doMock('@/lib/http', () => http)
  vi.doMock('expo-sqlite', () => ({ openDatabaseAsync: openSqlite }))
  vi.doMock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }))
  vi.doMock('@/api/client', () => ({ api }))
  vi.doMock('@/api/phone', () => ({ flushQueue: async () => {} }))
  vi.doMock('@/lib/device/gate', () => ({ currentDevice: vi.fn() }))
  vi.doMock('@/stores/session-store', () => ({ signIn: vi.fn() }))
  return { service, ...await import('@/api/redemptions'), ...await import('@/api/transfer') }
}

afterEach(() => void vi.useRealTimers())

describe('a transfer code whose reissue fails', () => {
  it.each([
    ['a refusal', async () => refusal(422, 'refused'), undefined],
    ['429', async () => refusal(429, 'too_many'), undefined],
    ['500', async () => refusal(500, 'fault'), true],
    ['no reply', noReply, true],
  ])('is kept after %s, in doubt only if the call may have worked', async (_, reply, inDoubt) => {
    const { service, issueTransferCode, readIssuedTransfer } = await freshApp()
    service.mockResolvedValueOnce(ok({ code: 'ABCDEFGHJKMN', expiresAt })).mockImplementation(reply)
    await issueTransferCode()
    await expect(issueTransferCode()).rejects.toThrow()
    expect(await readIssuedTransfer()).toEqual({ code: 'ABCDEFGHJKMN', expiresAt, inDoubt })
  })
})

describe('a redemption whose reply was lost', () => {
  it.each([
    { when: 'it may still be on its way', afterMs: 1000, open: [], kept: true },
    { when: 'its code is open', afterMs: DAY_MS, open: [200], kept: true },
    { when: 'its code is gone', afterMs: DAY_MS, open: [300], kept: false },
  ])('is kept: $kept, when $when', async ({ afterMs, open, kept }) => {
    const { service, redeem, fetchOpenCodes, unansweredAmount } = await freshApp()
    service.mockImplementation(async ({ method }) => method === 'GET' ? ok({ redemptions: open.map(points => ({ linkCode: 'A', points, expiresAt })) }) : noReply())
    await expect(redeem(200)).rejects.toThrow()
    vi.setSystemTime(Date.now() + afterMs)
    await fetchOpenCodes()
    expect(await unansweredAmount.read()).toBe(kept ? '200' : null)
    await expect(redeem(200)).rejects.toThrow()
    const [first, , second] = service.mock.calls.map(([call]) => call.body?.requestId)
    expect(first === second).toBe(kept)
  })
})
