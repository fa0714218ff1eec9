import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, it, onTestFinished } from 'vitest'
import { freePort } from '../../apps/server/test/support/postgres'
import { Caller, registerByApi } from '../support/api'
import { launch } from './setting'

async function failureOf(args, env?) {
  const service = launch({ args, env })
  expect(await service.exited).toBe(1)
  return service.output.trim().split('\n')
}

function localInNewFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'health-points-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  return ['local', '--empty', '--port', '0', '--data', folder]
}

it('gives one line for a second `local` on the same folder', async () => {
  const args = localInNewFolder()
  await launch({ args }).listening
  expect(await failureOf(args)).toEqual([expect.stringContaining('Another health-points is using')])
})

it('gives one line for a taken port', async () => {
  const args = ['local', '--empty', '--in-memory', '--port', String(await freePort())]
  await launch({ args }).listening
  expect(await failureOf(args)).toEqual([expect.stringContaining('is in use')])
})

it('gives one line, without the password, for a database that is missing or unreachable', async () => {
  expect(await failureOf(['serve'])).toEqual([expect.stringContaining('Set DATABASE_URL')])
  const lines = await failureOf(['serve'], { DATABASE_URL: `postgres://city:sesame@127.0.0.1:${await freePort()}/points` })
  expect(lines).toEqual([expect.stringMatching(/^Cannot use the database(?!.*sesame)/)])
})

it.each(['SIGTERM', 'SIGINT', 'SIGKILL'])('opens its folder again straight after %s', async (signal) => {
  const args = localInNewFolder()
  const first = launch({ args })
  const { token } = await registerByApi(await first.listening)
  expect(await first.stop(signal)).toBe(signal === 'SIGKILL' ? null : 0)
  expect(await new Caller(await launch({ args }).listening, token).ok('GET', '/me')).toMatchObject({ nickname: 'うめ' })
})
