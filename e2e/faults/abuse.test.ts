import type { ServiceProcess } from '../support/service-process'
import type { Round, Target } from './abuses'
import type { Sync } from './crowd'
import { readFile } from 'node:fs/promises'
import { setTimeout as sleep } from 'node:timers/promises'
import { API_PREFIX } from '@health-points/rules/api/common'
import { DAY_MS, instantAt } from '@health-points/rules/days'
import { expect, it, onTestFinished } from 'vitest'
import { beginPost } from '../../apps/server/test/support/slow-post'
import { heavyBodies, LASTING_ABUSES, REPEATED_ABUSES } from './abuses'
import { Crowd } from './crowd'
import { HEALTH_VALUE, holdUpOneSync, spoilExport, spoilPurge, startRelay } from './mishaps'
import { startNginx } from './nginx'
import { emptyDatabase, lacksPrograms, launch, SHORT, signedInOfficer } from './setting'

const CROWD = SHORT ? 30 : 100
const QUIET_MS = SHORT ? 1000 : 20_000
const ABUSE_MS = SHORT ? 0 : 60_000
const DEFAULT_SETTINGS = { MALLOC_ARENA_MAX: undefined, NODE_OPTIONS: undefined, TRUST_PROXY: undefined }

function failuresAmong(syncs: Sync[]) {
  return syncs.filter(sync => sync.status !== 200)
}

function statusesOf(syncs: Sync[]) {
  return [...new Set(syncs.map(sync => sync.status))].sort()
}

function percentile(syncs: Sync[], share: number) {
  return syncs.map(sync => sync.ms).sort((a, b) => a - b)[Math.ceil(syncs.length * share) - 1]
}

function describeSyncs(syncs: Sync[]) {
  const [median, p99, slowest] = [0.5, 0.99, 1].map(share => percentile(syncs, share).toFixed(1))
  return `${syncs.length}, ${failuresAmong(syncs).length} failed; median ${median}, p99 ${p99}, slowest ${slowest} ms`
}

/** The most that a process has ever held, or 0 if it has ended. */
async function peakMegabytes(pid: number | string) {
  const status = await readFile(`/proc/${pid}/status`, 'utf8').catch(() => '')
  return Math.round(Number(/VmHWM:\s+(\d+)/.exec(status)?.[1] ?? 0) / 1024)
}

/** Keeps looking at the service's short-lived photo converters. */
function watchConverters({ pid }: ServiceProcess) {
  const seen = { peak: 0 }
  const timer = setInterval(async () => {
    const [child] = (await readFile(`/proc/${pid}/task/${pid}/children`, 'utf8').catch(() => '')).split(' ')
    // Until it starts its own program, a child is a copy of the service.
    const command = child && await readFile(`/proc/${child}/cmdline`, 'utf8').catch(() => '')
    const megabytes = command.includes('convert') ? await peakMegabytes(child) : 0
    seen.peak = Math.max(seen.peak, megabytes)
  }, 100)
  onTestFinished(() => clearInterval(timer))
  return seen
}

async function abuseAtOnce(target: Target, bodies: Round['bodies'], mishaps: ((target: Target) => Promise<void>)[]) {
  const run = { over: false }
  const lasting = [...LASTING_ABUSES, ...mishaps].map(abuse => abuse(target))
  const repeated = REPEATED_ABUSES.map(async (abuse) => {
    for (let number = 0; number < 2 || !run.over; number++) {
      await abuse({ ...target, bodies, number })
      await sleep(1000)
    }
  })
  await Promise.all([...repeated, Promise.all([...lasting, sleep(ABUSE_MS)]).finally(() => run.over = true)])
}

async function expectToHeal(crowd: Crowd, silence: () => void) {
  const syncs = await crowd.during(async () => {
    silence()
    const statusesInASecond = async () => statusesOf(await crowd.during(() => sleep(1000)))
    await expect.poll(() => statusesOf(crowd.syncs), { timeout: 30_000 }).toContain(503)
    await expect.poll(statusesInASecond, { timeout: 30_000 }).toEqual([200])
  })
  expect(statusesOf(syncs)).toEqual([200, 503])
  expect(percentile(syncs, 1)).toBeLessThan(10_000)
  return syncs
}

async function secondsToStop(service: ServiceProcess, url: string) {
  const unfinished = beginPost(`${url}${API_PREFIX}/register`, { length: 100 })
  onTestFinished(unfinished.hangUp)
  await unfinished.send('{')
  await sleep(200)
  const askedAt = performance.now()
  expect(await service.stop('SIGTERM')).toBe(0)
  return (performance.now() - askedAt) / 1000
}

it.skipIf(lacksPrograms())('serves residents through every abuse at once, a failover and SIGTERM', async () => {
  const { query, env } = await emptyDatabase()
  const relay = await startRelay(env.DATABASE_URL)
  let aheadMs = instantAt('2028-06-28', '10:00') - Date.now()
  const now = () => Date.now() + aheadMs
  const args = ['serve', '--port', '0']
  const service = launch({ args, env: { ...DEFAULT_SETTINGS, DATABASE_URL: relay.url }, aheadMs })
  const [directUrl, bodies] = await Promise.all([service.listening, heavyBodies(now())])
  const url = await startNginx(directUrl)
  const { headers } = await fetch(`${url}${API_PREFIX}/me`, { method: 'HEAD' })
  expect(headers.get('strict-transport-security')).toContain('max-age=')
  const converters = watchConverters(service)
  const expectOthersPurged = await spoilPurge({ url, query })

  const crowd = await new Crowd(url, now).start(CROWD)
  // The first calls open connections and plan statements, which would flatter the comparison.
  await sleep(QUIET_MS / 4)
  const quiet = await crowd.during(() => sleep(QUIET_MS))
  const abused = await crowd.during(async () => {
    // Every job falls due.
    await service.setClockAhead(aheadMs + 2 * DAY_MS)
    aheadMs += 2 * DAY_MS
    const target = { url, directUrl, query, now, officer: await signedInOfficer(url, env) }
    await abuseAtOnce(target, bodies, [expectOthersPurged, await spoilExport(target), holdUpOneSync])
  })
  const silenced = await expectToHeal(crowd, relay.silence)
  const peak = await peakMegabytes(service.pid)
  const seconds = await secondsToStop(service, url)
  await crowd.stop()

  console.warn([
    `Ordinary syncs, quiet:       ${describeSyncs(quiet)}`,
    `Ordinary syncs, under abuse: ${describeSyncs(abused)}`,
    `Ordinary syncs, in failover: ${describeSyncs(silenced)}`,
    `p99 under abuse: ${(percentile(abused, 0.99) / percentile(quiet, 0.99)).toFixed(1)} times the quiet figure`,
    `Peak memory: the service ${peak} MB, a photo converter ${converters.peak} MB`,
    `SIGTERM with a body still arriving: ${seconds.toFixed(1)} s`,
  ].join('\n'))
  expect.soft(failuresAmong([...quiet, ...abused])).toEqual([])
  expect.soft(peak).toSatisfy(megabytes => megabytes > 0 && megabytes < 400)
  expect.soft(seconds).toBeLessThan(15)
  expect.soft(await crowd.lost(query)).toEqual([])
  expect.soft(service.output).toMatch(/job item failed/)
  expect.soft(service.output).toMatch(/export failed/)
  expect.soft(service.output).not.toMatch(new RegExp(`${HEALTH_VALUE}|params:|request failed`))
})
