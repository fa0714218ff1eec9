import type { RequestOptions } from 'node:https'
import http from 'node:http'
import https from 'node:https'

interface Announced extends RequestOptions {
  token?: string
  /** Without one, the body is sent in chunks. */
  length?: number
}

/** Announces a JSON body on a connection of its own. The caller sends as much of it as it likes, or hangs up. */
export function beginPost(url: string, { token, length, ...options }: Announced) {
  const request = (url.startsWith('https') ? https : http).request(url, {
    method: 'POST',
    agent: false,
    headers: {
      'connection': 'keep-alive',
      'content-type': 'application/json',
      ...(length && { 'content-length': length }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
    ...options,
  })
  request.flushHeaders()
  const status = new Promise<number | 'cut off'>((resolve) => {
    request.on('response', reply => resolve(reply.resume().statusCode!))
    request.on('error', () => resolve('cut off'))
  })
  return {
    status,
    /** Ends once the bytes have left, or the answer has come first. */
    send: (bytes: string | Uint8Array) => Promise.race([status, new Promise(sent => request.write(bytes, sent))]),
    hangUp: () => void request.destroy(),
  }
}
