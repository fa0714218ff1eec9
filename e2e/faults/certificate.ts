import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import process from 'node:process'
import which from 'which'

const SELF_SIGNED = [
  'req -x509 -days 1 -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1',
  '-newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout key.pem -out fullchain.pem',
].join(' ')

/** Makes nginx's certificate. Node reads whom it trusts only as it starts, so this runs before the tests' processes. */
export default function makeCertificate() {
  const folder = mkdtempSync(join(tmpdir(), 'health-points-tls-'))
  const openssl = which.sync('openssl', { nothrow: true })
  if (openssl) {
    execFileSync(openssl, SELF_SIGNED.split(' '), { cwd: folder, stdio: 'pipe' })
    process.env.NODE_EXTRA_CA_CERTS = join(folder, 'fullchain.pem')
  }
  return () => rmSync(folder, { recursive: true })
}
