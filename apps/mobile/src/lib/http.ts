import type { ErrorReply, SignOutReason } from '@health-points/rules/api/common'
import type { Language } from '@health-points/rules/problems'
import type { AxiosAdapter, AxiosRequestConfig, AxiosResponse } from 'axios'
import type { z } from 'zod'
import { API_PREFIX, errorReplySchema, signOutReasonSchema } from '@health-points/rules/api/common'
import axios from 'axios'

const TIMEOUT_MS = 10_000

/**
 * - `refused`: the API said no, and would again.
 * - `signedOut`: the API's own 401.
 * - `busy`: the API's own 408, 429 or 5xx; worth another try.
 * - `unreachable`: no reply, or one that is not the API's, such as a hotel Wi-Fi page.
 */
type FailureKind = 'refused' | 'signedOut' | 'busy' | 'unreachable'

/** Holds nothing of the request, so that no token or health value can travel with it into a crash report. */
export class ApiFailure extends Error {
  override name = 'ApiFailure'
  readonly kind: FailureKind
  readonly code: string
  readonly field: string | undefined
  readonly status: number | undefined

  constructor(kind: FailureKind, { code, message, field }: ErrorReply['error'] = { code: kind, message: kind }, status?: number) {
    super(message)
    this.kind = kind
    this.code = code
    this.field = field
    this.status = status
  }
}

export function isRefusal(error: unknown): error is ApiFailure & { kind: 'refused' } {
  return error instanceof ApiFailure && error.kind === 'refused'
}

/** The API answered that it did nothing. After any other failure, the call may have taken effect. */
export function wasTurnedAway(error: unknown): boolean {
  return isRefusal(error) || (error instanceof ApiFailure && error.status === 429)
}

function failureOf({ status, data }: AxiosResponse<unknown>): ApiFailure {
  const said = errorReplySchema.safeParse(data).data?.error
  if (!said || status < 400)
    return new ApiFailure('unreachable')
  if (status === 401)
    return signOutReasonSchema.safeParse(said.code).success ? new ApiFailure('signedOut', said) : new ApiFailure('unreachable')
  return new ApiFailure(status === 408 || status === 429 || status >= 500 ? 'busy' : 'refused', said, status)
}

type Call<Input> = <Reply>(path: string, reply: z.ZodType<Reply>, input?: Input, options?: { timeout: number }) => Promise<Reply>

/** Paths are relative to `/api/v1`. Every call resolves with a parsed reply or rejects with an `ApiFailure`. */
export interface Api {
  get: Call<Record<string, string | number | null | undefined>>
  post: Call<unknown>
  put: Call<unknown>
  patch: Call<unknown>
  delete: Call<unknown>
  /** For expo-image, to show a picture that needs the resident's token. */
  imageSource: (path: string) => { uri: string, headers: Record<string, string> }
}

interface ApiOptions {
  origin: string
  token: () => string | undefined
  language: () => Language
  onSignedOut: (reason: SignOutReason) => Promise<void>
  /** Takes the place of the network in tests. */
  adapter?: AxiosAdapter
}

export function createApi({ origin, token, language, onSignedOut, adapter }: ApiOptions): Api {
  const http = axios.create({ baseURL: origin + API_PREFIX, timeout: TIMEOUT_MS, validateStatus: null, adapter })

  function headers(): Record<string, string> {
    return { 'Accept-Language': language(), ...(token() && { Authorization: `Bearer ${token()}` }) }
  }

  async function call<Reply>(request: AxiosRequestConfig, reply: z.ZodType<Reply>): Promise<Reply> {
    const bearer = token()
    const response = await http.request<unknown>({ ...request, headers: headers() }).catch(() => {
      throw new ApiFailure('unreachable')
    })
    const parsed = reply.safeParse(response.status === 204 ? undefined : response.data)
    if (response.status < 300 && parsed.success)
      return parsed.data
    const failure = failureOf(response)
    // A late 401 for an earlier token must not sign out the account that came after it.
    if (failure.kind === 'signedOut' && bearer && bearer === token())
      await onSignedOut(signOutReasonSchema.parse(failure.code))
    throw failure
  }

  const sending = (method: string): Call<unknown> => (url, reply, data = {}, options) => call({ ...options, method, url, data }, reply)
  return {
    get: (url, reply, params, options) => call({ ...options, url, params }, reply),
    post: sending('POST'),
    put: sending('PUT'),
    patch: sending('PATCH'),
    delete: (url, reply, data, options) => call({ ...options, method: 'DELETE', url, data }, reply),
    imageSource: path => ({ uri: origin + API_PREFIX + path, headers: headers() }),
  }
}
