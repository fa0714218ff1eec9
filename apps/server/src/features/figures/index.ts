import type { MonthlyFigures } from '@health-points/rules/api/figures'
import type { Api, Context, Feature } from '../../context'
import type { Db } from '../../db/database'
import { figuresQuerySchema, monthlyFiguresSchema } from '@health-points/rules/api/figures'
import { DAY_MS } from '@health-points/rules/days'
import { problem } from '@health-points/rules/problems'
import { desc, eq, getTableColumns, sql } from 'drizzle-orm'
import { languageOf, Refusal } from '../../http/refusal'
import { sendCsv } from '../reports/csv'
import { countFigures } from './count'
import { figuresCsv } from './figures-csv'
import { monthlyFigures } from './tables'

const NOT_COUNTED = problem('not_counted', 'この月はまだ集計されていません。', 'This month has not been counted.')

async function readFigures(db: Db, month: string | undefined): Promise<MonthlyFigures> {
  const months = sql<string[]>`array(select to_char(first_day, 'YYYY-MM') from monthly_figures order by 1 desc)`
  const [found] = await db.select({ ...getTableColumns(monthlyFigures), months })
    .from(monthlyFigures)
    .where(month ? eq(monthlyFigures.firstDay, `${month}-01`) : undefined)
    .orderBy(desc(monthlyFigures.firstDay))
    .limit(1)
  if (!found)
    throw new Refusal(404, NOT_COUNTED)
  const { firstDay, countedAt, books, ...rest } = found
  return { ...books, ...rest, month: firstDay.slice(0, 7), countedAt: countedAt.toISOString() }
}

function routes(api: Api, context: Context): void {
  const config = { caller: 'officer' } as const
  let counting: Promise<void> | undefined

  api.get('/admin/figures', {
    config,
    schema: {
      summary: 'A month\'s figures, as last counted',
      querystring: figuresQuerySchema,
      response: { 200: monthlyFiguresSchema },
    },
  }, ({ query }) => readFigures(context.db, query.month))

  api.post('/admin/figures/recount', {
    config,
    schema: { summary: 'Count the figures now, rather than at the next midnight' },
  }, async (_request, reply) => {
    // Calls that overlap share one count, so that they cannot take the jobs' connections.
    counting ??= countFigures(context).finally(() => counting = undefined)
    await counting
    return reply.code(204).send()
  })

  api.get('/admin/exports/figures.csv', {
    config,
    schema: { summary: 'A month\'s figures as CSV', querystring: figuresQuerySchema },
  }, async (request, reply) => {
    const figures = await readFigures(context.db, request.query.month)
    return sendCsv(context, reply, figuresCsv(figures, languageOf(request)))
  })
}

export const figuresFeature: Feature = {
  routes,
  jobs: [{ name: 'count-figures', everyMs: DAY_MS, run: countFigures }],
}
