import { sql } from 'drizzle-orm'
import { expect, inject, it } from 'vitest'
import { serviceForFile } from './support/service-for-file'

const city = serviceForFile()

it('gives counts and sums as numbers', async () => {
  const { rows } = await city.db.execute(sql`select count(*), sum(1.5)`)
  expect(rows).toEqual([{ count: 1, sum: 1.5 }])
})

it.runIf(inject('postgresUrl'))('turns JIT compilation off on every connection', async () => {
  const asked = sql`select setting, reset_val as server from pg_settings where name = 'jit'`
  const results = await Promise.all([city.db, city.db, city.context.patientDb].map(db => db.execute(asked)))
  for (const { rows } of results)
    expect(rows).toEqual([{ setting: 'off', server: 'on' }])
})
