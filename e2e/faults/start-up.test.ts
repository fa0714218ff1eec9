import { rmSync } from 'node:fs'
import { expect, it, onTestFinished } from 'vitest'
import { emptyDataFolder } from '../../apps/server/test/support/embedded'
import { freePort } from '../../apps/server/test/support/postgres'
import { version } from '../../package.json'
import { Caller, registerByApi } from '../support/api'
import { launch } from './setting'

async function failureOf(args, env?) {
  const service = launch({ args, env })
  expect(await service.exited).toBe(1)
  // These runs build the service alone, so it may also log that the console's folder is missing.
  return service.output.trim().split('\n').filter(line => !line.includes('must exist'))
}

async function localInNewFolder(port = '0') {
  const folder = await emptyDataFolder()
  onTestFinished(() => rmSync(folder, { recursive: true }))
  return ['local', '--empty', '--port', port, '--data', folder]
}

it('gives its version', async () => {
  const command = launch({ args: ['--version'] })
  expect([await command.exited, command.output]).toEqual([0, `${version}\n`])
})

it('gives one line for a second `local` on the same folder, or on the same port', async () => {
  const args = await localInNewFolder()
  const { port } = new URL(await launch({ args }).listening)
  expect(await failureOf(args)).toEqual([expect.stringContaining('Another health-points is using')])
  expect(await failureOf(await localInNewFolder(port))).toEqual([expect.stringContaining('is in use')])
})

it('gives one line, without the password, for a database that is missing or unreachable', async () => {
  expect(await failureOf(['serve'])).toEqual([expect.stringContaining('Set DATABASE_URL')])
  const unreachable = `postgres://city:sesame@127.0.0.1:${await freePort()}/points`
  const lines = await failureOf(['serve'], { DATABASE_URL: unreachable })
  expect(lines).toEqual([expect.stringMatching(/^Cannot use the database(?!.*sesame)/)])
})

it('opens its folder again straight after SIGTERM, SIGINT and SIGKILL', async () => {
  const args = await localInNewFolder()
  let service = launch({ args })
  for (const [signal, exitCode] of [['SIGTERM', 0], ['SIGINT', 0], ['SIGKILL', null]] as const) {
    const { token } = await registerByApi(await service.listening, { nickname: signal })
    expect(await service.stop(signal)).toBe(exitCode)
    service = launch({ args })
    expect(await new Caller(await service.listening, token).ok('GET', '/me')).toMatchObject({ nickname: signal })
  }
})
