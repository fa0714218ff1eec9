import type { Context, Database, Job } from '../context'
import { MINUTE_MS, startOfDay } from '@health-points/rules/days'
import { eq } from 'drizzle-orm'
import { isPassingFault, loggable } from '../db/errors'
import { jobRuns } from './tables'

const TICK_MS = 1000
const RETRY_AFTER_PASSING_FAULT_MS = 10_000
const RETRY_MS = MINUTE_MS
/** How long a job that has fallen due may take before monitoring is told. */
const GRACE_MS = 15 * MINUTE_MS
const A_MIDNIGHT = startOfDay('2000-01-01')

export interface Scheduler {
  /** Runs the jobs that are due, in order. If one fails the rest still run, and then the call fails. */
  runDue: () => Promise<void>
  /** The names of the jobs that are due and not done, and that have either failed here or outlasted their grace. */
  overdue: () => Promise<string[]>
  /** Keeps asking what is due, rather than setting timers, so that a jumping clock or a sleep misses nothing. */
  start: () => void
  stop: () => Promise<void>
}

function periodOf(job: Job, atMs: number): number {
  return Math.floor((atMs - A_MIDNIGHT) / job.everyMs)
}

/** Runs the job unless a process has done so in this period. The caller holds the job's lock. */
async function runOnce(context: Context, job: Job, { atMs, anyway }: { atMs: number, anyway: boolean }): Promise<void> {
  const { db, patientDb, log } = context
  const [last] = await db.select().from(jobRuns).where(eq(jobRuns.name, job.name))
  if (!anyway && last && periodOf(job, last.startedAt.getTime()) === periodOf(job, atMs))
    return
  await job.run({ ...context, db: patientDb, log: log.child({ job: job.name }) })
  const startedAt = new Date(atMs)
  await db.insert(jobRuns)
    .values({ name: job.name, startedAt })
    .onConflictDoUpdate({ target: jobRuns.name, set: { startedAt } })
}

export function createScheduler(context: Context, { unlessBusy }: Database): Scheduler {
  const { db, now, log, features } = context
  const jobs = features.flatMap(feature => feature.jobs ?? [])
  const createdAtMs = now()
  const knownDone = new Map<Job, number>()
  /** The jobs whose last run here failed, and the time of each one's next try. */
  const failing = new Map<Job, number>()
  let running: Promise<unknown> = Promise.resolve()
  let timer: NodeJS.Timeout | undefined
  let stopped = false

  async function runIfDue(job: Job): Promise<void> {
    const atMs = now()
    if (stopped || knownDone.get(job) === periodOf(job, atMs))
      return
    await unlessBusy(job.name, async () => {
      await runOnce(context, job, { atMs, anyway: Boolean(job.atStart) && !knownDone.has(job) })
      knownDone.set(job, periodOf(job, atMs))
      failing.delete(job)
    })
  }

  async function runEach(chosen: Job[]): Promise<void> {
    const failures: unknown[] = []
    for (const job of chosen) {
      await runIfDue(job).catch((error) => {
        log.error({ job: job.name, error: loggable(error) }, 'job failed')
        failing.set(job, now() + (isPassingFault(error) ? RETRY_AFTER_PASSING_FAULT_MS : RETRY_MS))
        failures.push(error)
      })
    }
    if (failures.length)
      throw failures[0]
  }

  function runInTurn(chosen: Job[]): Promise<void> {
    const run = running.then(() => runEach(chosen))
    running = run.catch(() => {})
    return run
  }

  async function tick(): Promise<void> {
    const ready = jobs.filter(job => (failing.get(job) ?? 0) <= now())
    await runInTurn(ready).catch(() => {})
    if (!stopped)
      timer = setTimeout(tick, TICK_MS)
  }

  async function overdue(): Promise<string[]> {
    const runs = await db.select().from(jobRuns)
    const isOverdue = (job: Job): boolean => {
      const lastRunMs = runs.find(run => run.name === job.name)?.startedAt.getTime()
      return failing.has(job)
        ? periodOf(job, lastRunMs ?? 0) < periodOf(job, now())
        : periodOf(job, lastRunMs ?? createdAtMs) < periodOf(job, now() - GRACE_MS)
    }
    return jobs.filter(isOverdue).map(job => job.name)
  }

  return {
    runDue: () => runInTurn(jobs),
    overdue,
    start: () => void tick(),
    stop: async () => {
      stopped = true
      clearTimeout(timer)
      await running
    },
  }
}
