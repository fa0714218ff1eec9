import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import process from 'node:process'
import { onTestFinished, vi } from 'vitest'
import { freePort } from '../../apps/server/test/support/postgres'
import { deployedFile, findProgram } from './setting'

const TEMPORARY_FOLDERS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']

/** Runs the shipped nginx configuration in front of one service or two until the test ends, and returns its address. */
export async function startNginx(first: string, second = first, changes: Record<string, string> = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'health-points-nginx-'))
  const host = `127.0.0.1:${await freePort()}`
  const site = deployedFile('nginx.conf', {
    '127.0.0.1:8080 ': `${new URL(first).host} `,
    '127.0.0.1:8081 ': `${new URL(second).host} `,
    'listen 443': `listen ${host}`,
    '/etc/ssl/health-points': dirname(process.env.NODE_EXTRA_CA_CERTS!),
    ...changes,
  })
  writeFileSync(join(folder, 'nginx.conf'), `
    daemon off;
    pid nginx.pid;
    error_log error.log;
    error_log stderr emerg;
    events { worker_connections 768; }
    http {
      access_log off;
      ${TEMPORARY_FOLDERS.map(name => `${name}_temp_path ${name};`).join('\n')}
      ${site}
    }`)

  const nginx = spawn(findProgram('nginx') ?? 'nginx', ['-p', folder, '-c', 'nginx.conf'], { stdio: 'inherit' })
  const exited = once(nginx, 'exit')
  onTestFinished(async () => {
    nginx.kill()
    await exited
    rmSync(folder, { recursive: true })
  })
  await vi.waitFor(() => fetch(`https://${host}/healthz`, { method: 'HEAD' }), 30_000)
  return `https://${host}`
}
