import type { FastifyInstance } from 'fastify'
import type { Context } from '../context'
import { extname } from 'node:path'
import helmet from '@fastify/helmet'
import serveStatic from '@fastify/static'
import { NOT_FOUND, Refusal } from './refusal'

const OWN_OR_MADE_HERE = ['\'self\'', 'blob:', 'data:']

/** The built console and, for `local`, the app's browser build. */
export interface PageFolders {
  console?: string
  app?: string
}

async function addSecurityHeaders(scope: FastifyInstance): Promise<void> {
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
}

/** A single-page app: its files, and its index.html at every other address under the prefix. */
async function serveFolder(scope: FastifyInstance, { folder }: { folder: string }): Promise<void> {
  await scope.register(serveStatic, { root: folder })
  scope.setNotFoundHandler((request, reply) => {
    const isFile = extname(request.url.split('?')[0]!) !== ''
    if (request.method !== 'GET' || isFile)
      throw new Refusal(404, NOT_FOUND)
    return reply.sendFile('index.html')
  })
}

/** Everything that a browser opens. */
export async function servePages(scope: FastifyInstance, context: Context, folders: PageFolders): Promise<void> {
  await addSecurityHeaders(scope)
  for (const { pages } of context.features)
    pages?.(scope, context)
  if (folders.console) {
    scope.get('/admin', (_request, reply) => reply.redirect('/admin/'))
    await scope.register(serveFolder, { prefix: '/admin', folder: folders.console })
  }
  if (folders.app)
    await scope.register(serveFolder, { folder: folders.app })
}
