import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { join } from 'node:path'
import { DAY_MS, dayOf, instantAt } from '@health-points/rules/days'
import { expect, it } from 'vitest'
import { createDatabase, postgresPrograms } from '../../apps/server/test/support/postgres'
import { Caller, registerByApi } from '../support/api'
import { emptyDatabase, launch, NO_POSTGRES } from './setting'

it.skipIf(NO_POSTGRES)('carries on from a backup that was taken while it ran', async () => {
  const { postgres, env } = await emptyDatabase()
  const at = new Date(instantAt('2028-06-30', '10:00'))
  const aheadMs = at.getTime() - Date.now()
  const resident = await registerByApi(await launch({ args: ['serve', '--port', '0'], env, aheadMs }).listening)
  await resident.ok('POST', '/sync', {
    steps: [{ date: dayOf(at.getTime()), steps: 8100, source: 'platform', readAt: at }],
    vitals: [{ id: randomUUID(), type: 'temp', value1: 36.5, measuredAt: at, updatedAt: at }],
  })

  const restored = await createDatabase(postgres.url)
  const dump = execFileSync(join(postgresPrograms(), 'pg_dump'), ['--format=custom', env.DATABASE_URL])
  execFileSync(join(postgresPrograms(), 'pg_restore'), ['--no-owner', `--dbname=${restored}`], { input: dump })

  const nextDay = launch({ args: ['serve', '--port', '0'], env: { DATABASE_URL: restored }, aheadMs: aheadMs + DAY_MS })
  const samePhone = new Caller(await nextDay.listening, resident.token)
  expect(await samePhone.ok('GET', '/history')).toEqual(await resident.ok('GET', '/history'))
  await expect.poll(() => samePhone.ok('GET', '/points'), { timeout: 30_000, interval: 500 }).toMatchObject({ balance: 4 })
})
