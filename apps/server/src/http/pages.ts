import type { FastifyInstance } from 'fastify'
import { extname } from 'node:path'
import helmet from '@fastify/helmet'
import serveStatic from '@fastify/static'
import { NOT_FOUND, Refusal } from './refusal'

const OWN_OR_MADE_HERE = ['\'self\'', 'blob:', 'data:']

/** A single-page app: its files, and its index.html at every other address under the prefix. */
export async function servePages(scope: FastifyInstance, { folder }: { folder: string }): Promise<void> {
  await scope.register(helmet, {
    // The service speaks plain HTTP. Insisting on TLS is the job of the proxy in front of it.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        // SQLite and the QR reader are WebAssembly, run in workers.
        scriptSrc: ['\'self\'', '\'wasm-unsafe-eval\'', 'blob:'],
        workerSrc: ['\'self\'', 'blob:'],
        styleSrc: ['\'self\'', '\'unsafe-inline\''],
        connectSrc: OWN_OR_MADE_HERE,
        fontSrc: OWN_OR_MADE_HERE,
        imgSrc: OWN_OR_MADE_HERE,
        mediaSrc: OWN_OR_MADE_HERE,
      },
    },
  })
  await scope.register(serveStatic, { root: folder })
  scope.setNotFoundHandler((request, reply) => {
    const isFile = extname(request.url.split('?')[0]!) !== ''
    if (request.method !== 'GET' || isFile)
      throw new Refusal(404, NOT_FOUND)
    return reply.sendFile('index.html')
  })
}
