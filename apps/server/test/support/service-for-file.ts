import type { TestServiceOptions } from './test-service'
import { afterAll, beforeAll, inject } from 'vitest'
import { createDatabase } from './postgres'
import { TestService } from './test-service'

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl?: string
  }
}

/** One service and one empty database for the whole test file: embedded or PostgreSQL, by the Vitest project. */
export function serviceForFile(options: TestServiceOptions = {}): TestService {
  const city = new TestService()
  beforeAll(async () => {
    const serverUrl = inject('postgresUrl')
    await city.start({ databaseUrl: serverUrl && await createDatabase(serverUrl), ...options })
  })
  afterAll(() => city.stop())
  return city
}
