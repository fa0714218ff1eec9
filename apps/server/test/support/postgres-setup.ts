import type { TestProject } from 'vitest/node'
import { startPostgres } from './postgres'

export default async function setUp(project: TestProject) {
  const { url, dispose } = await startPostgres({ settings: { max_connections: '300' } })
  project.provide('postgresUrl', url)
  return dispose
}
