// Makes and times calls on a thread of its own, so that the test's other work is not counted against the service.
import { parentPort } from 'node:worker_threads'

parentPort.on('message', async ({ url, init, replyTo }) => {
  const sentAt = performance.now()
  const status = await fetch(url, { ...init, signal: AbortSignal.timeout(30_000) })
    .then(reply => reply.text().then(() => reply.status))
    .catch(() => 'no answer')
  replyTo.postMessage({ status, ms: performance.now() - sentAt })
  replyTo.close()
})
