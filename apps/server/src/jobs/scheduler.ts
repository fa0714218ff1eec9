import type { Context, Job } from '../context'
import type { Database } from '../db/database'
import { startOfDay } from '@health-points/rules/days'
import { eq } from 'drizzle-orm'
import { loggable } from '../http/errors'
import { jobRuns } from './tables'

const TICK_MS = 1000
const RETRY_MS = 10_000
const A_MIDNIGHT = startOfDay('2000-01-01')

export interface Scheduler {
  /** Runs the jobs that are due, in order. If one fails the rest still run, and then the call fails. */
  runDue: () => Promise<void>
  /** Keeps asking what is due, rather than setting timers, so that a clock that jumps or a machine that sleeps misses nothing. */
  start: () => void
  stop: () => Promise<void>
}

function periodOf(job: Job, atMs: number): number {
  return Math.floor((atMs - A_MIDNIGHT) / job.everyMs)
}

export function createScheduler(context: Context, { unlessBusy }: Database): Scheduler {
  const { db, now, log, features } = context
  const knownDone = new Map<Job, number>()
  let running: Promise<unknown> = Promise.resolve()
  let timer: NodeJS.Timeout | undefined
  let stopped = false

  async function runIfDue(job: Job): Promise<void> {
    const startedAt = new Date(now())
    const period = periodOf(job, startedAt.getTime())
    if (knownDone.get(job) === period)
      return
    await unlessBusy(job.name, async () => {
      const [last] = await db.select().from(jobRuns).where(eq(jobRuns.name, job.name))
      if (!last || periodOf(job, last.startedAt.getTime()) !== period || (job.atStart && !knownDone.has(job))) {
        await job.run(context)
        await db.insert(jobRuns).values({ name: job.name, startedAt }).onConflictDoUpdate({ target: jobRuns.name, set: { startedAt } })
      }
      knownDone.set(job, period)
    })
  }

  async function runEach(): Promise<void> {
    const failures: unknown[] = []
    for (const job of features.flatMap(feature => feature.jobs ?? [])) {
      if (stopped)
        break
      await runIfDue(job).catch((error) => {
        log.error({ job: job.name, error: loggable(error) }, 'job failed')
        failures.push(error)
      })
    }
    if (failures.length)
      throw failures[0]
  }

  function runDue(): Promise<void> {
    const run = running.then(runEach)
    running = run.catch(() => {})
    return run
  }

  async function tick(): Promise<void> {
    const pause = await runDue().then(() => TICK_MS, () => RETRY_MS)
    if (!stopped)
      timer = setTimeout(tick, pause)
  }

  return {
    runDue,
    start: () => void tick(),
    stop: async () => {
      stopped = true
      clearTimeout(timer)
      await running
    },
  }
}
