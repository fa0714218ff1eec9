import type { Day } from '@health-points/rules/days'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { Movement } from './books'
import type { FiguresRow } from './tables'
import { believedEntryTime, dayOf, finalAt, firstOfMonth, startOfDay } from '@health-points/rules/days'
import { carriedForward, unexplained } from '@health-points/rules/figures'
import { and, desc, eq, isNull, lt, min, sql } from 'drizzle-orm'
import { redemptions } from '../redemptions/tables'
import { residents } from '../residents/tables'
import { booksOf, readHoldings, readMovements } from './books'
import { countCohorts } from './cohorts'
import { monthlyFigures } from './tables'

const LONG_AGO: Day = '2000-01-01'

/** Where a count starts, with every movement since. */
interface Start {
  firstDay: Day
  opening: number
  ledgerId: number
  movements: Movement[]
}

async function startAfter(tx: Db, lastFinal: FiguresRow): Promise<Start> {
  const firstDay = firstOfMonth(lastFinal.firstDay, 1)
  const movements = await readMovements(tx, firstDay, lastFinal.laterLedgerId)
  return { firstDay, opening: carriedForward(lastFinal.books), ledgerId: lastFinal.laterLedgerId, movements }
}

async function startFromNothing(tx: Db, today: Day): Promise<Start> {
  const movements = await readMovements(tx, LONG_AGO, 0)
  const [registered] = await tx.select({ day: min(residents.registeredOn) }).from(residents)
  const [earliest] = [today, registered?.day ?? today, ...movements.map(({ day }) => day)].sort()
  return { firstDay: firstOfMonth(earliest!), opening: 0, ledgerId: 0, movements }
}

/** Whether nothing more can be dated before `day`: no late entry, no day to close, and no code to expire. */
async function isSettledBefore(tx: Db, day: Day, nowMs: number): Promise<boolean> {
  // A phone that was offline can still say that it made an entry in time.
  if (believedEntryTime(finalAt(day), nowMs) <= finalAt(day))
    return false
  const unclosed = await tx.$count(residents, and(isNull(residents.deletedAt), lt(residents.pendingDay, day)))
  const isOverdue = and(eq(redemptions.status, 'issued'), lt(redemptions.expiresAt, new Date(startOfDay(day))))
  return unclosed + await tx.$count(redemptions, isOverdue) === 0
}

function firstLedgerIdFrom(firstDay: Day, { movements, ledgerId }: Start): number {
  const ids = movements.filter(({ day }) => day >= firstDay).flatMap(movement => movement.firstLedgerId ?? [])
  return ids.length ? Math.min(...ids) : ledgerId
}

async function countOpenMonths(tx: Db, nowMs: number): Promise<FiguresRow[]> {
  const today = dayOf(nowMs)
  const [lastFinal] = await tx.select().from(monthlyFigures).orderBy(desc(monthlyFigures.firstDay)).limit(1)
  const start = await (lastFinal ? startAfter(tx, lastFinal) : startFromNothing(tx, today))
  const holdings = await readHoldings(tx)
  const months: FiguresRow[] = []
  let { firstDay, opening } = start
  while (firstDay <= today) {
    const nextMonth = firstOfMonth(firstDay, 1)
    const books = booksOf(firstDay, opening, start.movements, holdings)
    months.push({
      firstDay,
      books,
      cohorts: await countCohorts(tx, firstDay),
      countedAt: new Date(nowMs),
      final: await isSettledBefore(tx, nextMonth, nowMs),
      laterLedgerId: firstLedgerIdFrom(nextMonth, start),
    })
    firstDay = nextMonth
    opening = carriedForward(books)
  }
  return months
}

/** Counts every month that is not yet final, all as of one moment. It locks nothing that a resident's call needs. */
export function countFigures({ patientDb, now, log }: Context): Promise<void> {
  return patientDb.transaction(async (tx) => {
    // First, since the moment is fixed by the first read: a count that had to wait then sees the one before it.
    await tx.execute(sql`lock table ${monthlyFigures} in exclusive mode`)
    await tx.execute(sql`set local work_mem = '64MB'`)
    await tx.delete(monthlyFigures).where(eq(monthlyFigures.final, false))
    for (const month of await countOpenMonths(tx, now())) {
      await tx.insert(monthlyFigures).values(month)
      if (unexplained(month.books) !== 0)
        log.error({ month: month.firstDay, points: unexplained(month.books) }, 'monthly figures do not balance')
    }
  }, { isolationLevel: 'repeatable read' })
}
