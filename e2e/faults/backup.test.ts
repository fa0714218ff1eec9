import type { ThrowAwayPostgres } from '../../apps/server/test/support/postgres'
import type { Query } from './setting'
import { randomUUID } from 'node:crypto'
import { appendFileSync, chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { DAY_MS, instantAt, MINUTE_MS } from '@health-points/rules/days'
import { expect, it, onTestFinished } from 'vitest'
import { Caller, registerByApi } from '../support/api'
import { Crowd } from './crowd'
import { newPhone } from './every-write'
import { startNginx } from './nginx'
import { deployedFile, emptyDatabase, lacksPrograms, launch, OPERATOR_KEY, SHORT, signedInOfficer } from './setting'

function pgBackRest(postgres: ThrowAwayPostgres, ...args: string[]) {
  return postgres.runAsOwner('pgbackrest', ['--stanza=health-points', ...args])
}

/** A database that is archived as docs/backup.md says, to a folder that stands for another disk. */
async function archivedDatabase() {
  const otherDisk = mkdtempSync(join(tmpdir(), 'health-points-backup-'))
  onTestFinished(() => rmSync(otherDisk, { recursive: true }))
  // PostgreSQL may run as another user.
  chmodSync(otherDisk, 0o1777)
  const configuration = join(otherDisk, 'pgbackrest.conf')
  const database = await emptyDatabase({
    PGBACKREST_CONFIG: configuration,
    PGBACKREST_LOCK_PATH: otherDisk,
    PGBACKREST_LOG_PATH: otherDisk,
    PGBACKREST_SPOOL_PATH: join(otherDisk, 'spool'),
    PGUSER: 'postgres',
  })
  const { postgres } = database
  const shipped = deployedFile('pgbackrest.conf', {
    '/mnt/backup/health-points': join(otherDisk, 'repository'),
    '/var/lib/postgresql/15/main': join(postgres.folder, 'data'),
    'repo1-cipher-pass=': `repo1-cipher-pass=${randomUUID()}`,
  })
  writeFileSync(configuration, `${shipped}pg1-socket-path=${postgres.folder}\npg1-port=${new URL(postgres.url).port}\n`)
  const archiving = deployedFile('postgresql.conf', SHORT ? { 'archive_timeout = 30s': 'archive_timeout = 3s' } : {})
  appendFileSync(join(postgres.folder, 'data/postgresql.conf'), archiving)
  await postgres.restart()
  await pgBackRest(postgres, 'stanza-create')
  await pgBackRest(postgres, 'check')
  for (const [, command] of deployedFile('backup.cron').matchAll(/ postgres pgbackrest (.+)/g))
    await postgres.runAsOwner('pgbackrest', command.split(' '))
  return database
}

/** Does the three things that a restored dump would undo, and returns a check that they still stand. */
async function claimMoveAndDelete(officer: Caller, nowMs: number) {
  const { url } = officer
  const [oldPhone, leaver] = [await registerByApi(url), await registerByApi(url)]
  const outing = { title: '歩こう会', startsAt: new Date(nowMs), place: '中央公園', capacity: 10, points: 250 }
  const event = await officer.ok('POST', '/admin/events', outing)
  await oldPhone.ok('PUT', `/events/${event.id}/entry`)
  await oldPhone.ok('POST', `/events/${event.id}/check-in`, { by: 'code', code: event.manualCode })

  const { linkCode } = await oldPhone.ok('POST', '/redemptions', { requestId: randomUUID(), points: 200 })
  const operator = new Caller(url, OPERATOR_KEY)
  const claim = () => operator.call('POST', '/operator/claims', { requestId: randomUUID(), linkCode })
  expect((await claim()).status).toBe(200)
  const { code } = await oldPhone.ok('POST', '/transfer-codes')
  const { token } = await new Caller(url).ok('POST', '/transfer-codes/claim', { ...newPhone(), code })
  await leaver.ok('DELETE', '/me')

  return async () => {
    const refusals = await Promise.all([claim(), oldPhone.call('GET', '/me'), leaver.call('GET', '/me')])
    const codes = refusals.map(reply => reply.body.error?.code)
    expect(codes).toEqual(['link_code_claimed', 'moved_to_new_phone', 'account_deleted'])
    expect(await new Caller(url, token).ok('GET', '/points')).toMatchObject({ balance: 50 })
  }
}

/** Waits, for no more than the minute, until PostgreSQL has by itself archived all that it has written so far. */
async function untilArchived(query: Query) {
  const [{ file }] = await query('select pg_walfile_name(pg_current_wal_lsn()) as file')
  const archived = () => query(`select from pg_stat_archiver where left(last_archived_wal, 24) >= '${file}'`)
  await expect.poll(archived, { timeout: MINUTE_MS, interval: 500 }).toHaveLength(1)
}

const run = it.skipIf(lacksPrograms('pgbackrest'))

run('loses nothing older than a minute when the database\'s folder is destroyed under load', async () => {
  const { postgres, query, env } = await archivedDatabase()
  const aheadMs = instantAt('2028-06-30', '10:00') - Date.now()
  const service = launch({ args: ['serve', '--port', '0'], env, aheadMs })
  const url = await startNginx(await service.listening)
  const crowd = await new Crowd(url, () => Date.now() + aheadMs).start(SHORT ? 10 : 50)
  const expectActsToStand = await claimMoveAndDelete(await signedInOfficer(url, env), crowd.now())

  const safeUntil = performance.now()
  await (SHORT ? untilArchived(query) : sleep(MINUTE_MS))
  const destroyedAt = performance.now()
  await postgres.stop('immediate')
  rmSync(join(postgres.folder, 'data'), { recursive: true })
  // Otherwise the phones would send their totals again, and hide what the restore lacks.
  await crowd.stop()

  await pgBackRest(postgres, 'restore')
  await postgres.start()
  const patiently = { timeout: MINUTE_MS, interval: 250 }
  await expect.poll(() => query('select where pg_is_in_recovery()'), patiently).toEqual([])

  await expectActsToStand()
  const lost = await crowd.lost(query)
  expect(lost.filter(sync => sync.answeredAt <= safeUntil)).toEqual([])
  const walkers = new Set(crowd.syncs.map(sync => sync.residentId))
  await service.setClockAhead(aheadMs + DAY_MS)
  await expect.poll(() => query(`select from ledger where reason = 'steps'`), patiently).toHaveLength(walkers.size)

  const seconds = (destroyedAt - (lost[0]?.answeredAt ?? destroyedAt)) / 1000
  console.warn(`The restore lacked the last ${seconds.toFixed(1)} s: ${lost.length} of ${crowd.syncs.length} syncs`)
})
