import type { AddressInfo } from 'node:net'
import type { Context } from '../context'
import type { Service, ServiceOptions } from '../service'
import { isIPv6 } from 'node:net'
import process from 'node:process'
import { API_PREFIX } from '@health-points/rules/api/common'
import { ensureFirstOfficer } from '../features/officers/first-officer'
import { ensureSampleCity } from '../features/sample-city'
import { createService } from '../service'
import { StartupError } from '../startup-error'
import { builtPath, openCityDatabase, openLocalDatabase } from './databases'

const MIN_OPERATOR_KEY_LENGTH = 32

export interface Address {
  host: string
  port: number
}

export interface LocalOptions extends Address {
  data: string
  empty?: boolean
  inMemory?: boolean
}

function settings(): Pick<ServiceOptions, 'now' | 'operatorKey' | 'trustProxy'> {
  const { OPERATOR_KEY: operatorKey, TRUST_PROXY: trustProxy } = process.env
  if (operatorKey && operatorKey.length < MIN_OPERATOR_KEY_LENGTH)
    throw new StartupError(`OPERATOR_KEY needs at least ${MIN_OPERATOR_KEY_LENGTH} characters. "openssl rand -hex 32" makes one.`)
  return { now: () => Date.now(), operatorKey, trustProxy }
}

function print(lines: string[]): void {
  process.stdout.write(lines.map(line => `${line}\n`).join(''))
}

/** Serves until SIGTERM or SIGINT. */
async function listen(service: Service, { host, port }: Address, greeting: string[] = []): Promise<void> {
  try {
    await service.app.listen({ host, port })
  }
  catch (error) {
    await service.close()
    const { code, message } = error as NodeJS.ErrnoException
    throw new StartupError(code === 'EADDRINUSE' ? `Port ${port} is in use. Choose another with --port.` : `Cannot listen on ${host}: ${message}.`)
  }
  service.jobs.start()
  let closing: Promise<void> | undefined
  for (const signal of ['SIGTERM', 'SIGINT'])
    process.once(signal, () => closing ??= service.close())

  const origin = `http://${isIPv6(host) ? `[${host}]` : host}:${(service.app.server.address() as AddressInfo).port}`
  print([
    ...greeting,
    ...service.context.mode === 'local' ? [`App:     ${origin}/`] : [],
    `Console: ${origin}/admin/`,
    `API:     ${origin}${API_PREFIX}/openapi.json`,
  ])
}

async function furnish(context: Context, empty: boolean): Promise<string[]> {
  return [...await ensureFirstOfficer(context), ...empty ? [] : await ensureSampleCity(context)]
}

export async function runLocal({ data, empty = false, inMemory, ...address }: LocalOptions): Promise<void> {
  const service = await createService({
    ...settings(),
    mode: 'local',
    database: await openLocalDatabase(inMemory ? undefined : data),
    pages: { console: builtPath('../console'), app: builtPath('../app') },
  })
  const greeting = await furnish(service.context, empty)
  await service.jobs.runDue()
  await listen(service, address, greeting)
}

export async function runServe(address: Address): Promise<void> {
  const service = await createService({ ...settings(), mode: 'serve', database: await openCityDatabase(), pages: { console: builtPath('../console') } })
  await listen(service, address)
}
