import { mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { afterAll } from 'vitest'

export const RELEASE_SETTINGS = {
  API_ORIGIN: 'https://points.city.example',
  APP_ID: 'test.city.healthpoints',
  EXPO_NO_DOTENV: '1',
}

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'health-points-app-'))
  afterAll(() => rmSync(folder, { recursive: true }))
  return folder
}

export function filesIn(folder: string) {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name))
}
