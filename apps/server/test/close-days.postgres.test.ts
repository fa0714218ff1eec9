import { sql } from 'drizzle-orm'
import pg from 'pg'
import { expect, inject, it } from 'vitest'
import { closeDays } from '../src/features/sync/close-days'
import { createDatabase } from './support/postgres'
import { TestService } from './support/test-service'

/** Enough batches for PostgreSQL to settle on one plan for each statement. */
const RESIDENTS = 24_000

it('reads each resident\'s total once, however many batches the city takes', async () => {
  const databaseUrl = await createDatabase(inject('postgresUrl')!)
  const city = await new TestService().start({ databaseUrl })
  const yesterday = city.day(-1)
  await city.context.patientDb.execute(sql`
    with added as (
      insert into residents (nickname, birth_year, registered_on, created_at, pending_day)
      select 'さんぽ', 1950, ${yesterday}, 'epoch', ${yesterday} from generate_series(1, ${RESIDENTS}) returning id
    )
    insert into step_days (resident_id, date, steps, read_at, synced_at, source)
    select id, ${yesterday}, 8100, 'epoch', 'epoch', 'platform' from added`)
  await city.db.execute(sql`analyze residents, step_days`)
  await closeDays({ ...city.context, db: city.context.patientDb })
  await city.stop()

  const client = new pg.Client(databaseUrl)
  await client.connect()
  // A connection reports its counts as it ends.
  const counts = async () => (await client.query(`
    select (select sum(balance) from residents) as points, seq_tup_read + idx_tup_fetch as "totalsRead"
    from pg_stat_user_tables
    where relname = 'step_days' and (select count(*) from pg_stat_activity
      where datname = current_database() and application_name = 'health-points') = 0`)).rows
  await expect.poll(counts, { timeout: 10_000 }).toEqual([{ points: 3 * RESIDENTS, totalsRead: RESIDENTS }])
  await client.end()
})
