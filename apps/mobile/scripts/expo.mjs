import { spawnSync } from 'node:child_process'
import { createRequire } from 'node:module'
import { fileURLToPath } from 'node:url'

const cli = createRequire(import.meta.url).resolve('expo/bin/cli')
const project = fileURLToPath(new URL('..', import.meta.url))

/** Runs an Expo command with no network. It returns what the command printed, and shows it only on failure. */
export function expo(args, { env = {}, cwd = project } = {}) {
  const { status, stdout, stderr, error } = spawnSync(process.execPath, [cli, ...args], {
    cwd,
    encoding: 'utf8',
    maxBuffer: Infinity,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  })
  if (status !== 0)
    throw new Error(`expo ${args.join(' ')} failed\n${stdout}${stderr}`, { cause: error })
  return stdout
}
