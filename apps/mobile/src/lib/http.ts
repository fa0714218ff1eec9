import type { ErrorReply, SignOutReason } from '@health-points/rules/api/common'
import type { Language } from '@health-points/rules/problems'
import type { AxiosAdapter, AxiosRequestConfig, AxiosResponse } from 'axios'
import type { z } from 'zod'
import type { StoreApi } from 'zustand/vanilla'
import type { Clock } from './clock'
import {
  API_PREFIX,
  APP_VERSION_HEADER,
  errorReplySchema,
  SERVICE_TIME_HEADER,
  signOutReasonSchema,
} from '@health-points/rules/api/common'
import { tolerant } from '@health-points/rules/api/tolerant'
import axios from 'axios'
import { createStore } from 'zustand/vanilla'

const TIMEOUT_MS = 10_000

/**
 * - `refused`: the API said no, and would again.
 * - `signedOut`: the API's own 401.
 * - `tooOld`: the API's own 426. The same call will work once the app is updated.
 * - `busy`: the API's own 408, 429 or 5xx; worth another try.
 * - `broken`: a gateway's error page, or a reply of the API's that cannot be read.
 * - `unreachable`: no reply, or one that is not the API's, such as a hotel Wi-Fi page.
 */
type FailureKind = 'refused' | 'signedOut' | 'tooOld' | 'busy' | 'broken' | 'unreachable'

/** Holds nothing of the request, so that no token or health value can travel with it into a crash report. */
export class ApiFailure extends Error {
  override name = 'ApiFailure'
  readonly kind: FailureKind
  readonly code: string
  readonly field: string | undefined
  readonly status: number | undefined

  constructor(kind: FailureKind, said: ErrorReply['error'] = { code: kind, message: kind }, status?: number) {
    super(said.message)
    this.kind = kind
    this.code = said.code
    this.field = said.field
    this.status = status
  }
}

export function isRefusal(error: unknown): error is ApiFailure & { kind: 'refused' } {
  return error instanceof ApiFailure && error.kind === 'refused'
}

/** The API answered that it did nothing. After any other failure, the call may have taken effect. */
export function wasTurnedAway(error: unknown): boolean {
  return error instanceof ApiFailure && (error.kind === 'refused' || error.kind === 'tooOld' || error.status === 429)
}

/** Whose fault a failure is: only for `connection` does a better signal help. */
export type Trouble = 'connection' | 'service'

export function troubleOf(error: unknown): Trouble | null {
  if (!(error instanceof ApiFailure))
    return null
  return error.kind === 'unreachable' ? 'connection' : 'service'
}

/** Only the API's own replies have one. */
function serviceTimeOf({ headers }: AxiosResponse<unknown>): number | undefined {
  return Date.parse(String(headers[SERVICE_TIME_HEADER])) || undefined
}

function kindOfStatus(status: number): FailureKind {
  if (status === 401)
    return 'signedOut'
  if (status === 426)
    return 'tooOld'
  return status === 408 || status === 429 || status >= 500 ? 'busy' : 'refused'
}

function failureOf(response: AxiosResponse<unknown>): ApiFailure {
  const { status, data } = response
  const isFromApi = serviceTimeOf(response) !== undefined
  const said = tolerant(errorReplySchema).safeParse(data).data?.error
  if (!said || status < 400) {
    const isGatewayPage = status >= 500 && status <= 504
    return new ApiFailure(isFromApi || isGatewayPage ? 'broken' : 'unreachable')
  }
  // Signing out wipes the phone, so it takes a reason that the app knows, or the API's mark on a new one.
  if (status === 401 && !isFromApi && !signOutReasonSchema.safeParse(said.code).success)
    return new ApiFailure('unreachable')
  return new ApiFailure(kindOfStatus(status), said, status)
}

type Call<Input> = <Reply>(
  path: string,
  reply: z.ZodType<Reply>,
  input?: Input,
  options?: { timeout: number },
) => Promise<Reply>

/** Paths are relative to `/api/v1`. A call resolves with the reply, read tolerantly, or rejects with `ApiFailure`. */
export interface Api {
  get: Call<Record<string, string | number | null | undefined>>
  post: Call<unknown>
  put: Call<unknown>
  patch: Call<unknown>
  delete: Call<unknown>
  /** For expo-image, to show a picture that needs the resident's token. */
  imageSource: (path: string) => { uri: string, headers: Record<string, string> }
  /** True from a 426 until a call succeeds. */
  tooOld: StoreApi<boolean>
}

interface ApiOptions {
  origin: string
  version: string
  clock: Pick<Clock, 'startTrip'>
  token: () => string | undefined
  language: () => Language
  onSignedOut: (reason: SignOutReason) => Promise<void>
  /** Takes the place of the network in tests. */
  adapter?: AxiosAdapter
}

export function createApi({ origin, version, clock, token, language, onSignedOut, adapter }: ApiOptions): Api {
  const http = axios.create({ baseURL: origin + API_PREFIX, timeout: TIMEOUT_MS, validateStatus: null, adapter })
  const tooOld = createStore(() => false)

  function headers(bearer: string | undefined): Record<string, string> {
    return {
      'Accept-Language': language(),
      [APP_VERSION_HEADER]: version,
      ...(bearer && { Authorization: `Bearer ${bearer}` }),
    }
  }

  async function exchange(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    const correctClock = clock.startTrip()
    const response = await http.request<unknown>(request).catch(() => {
      throw new ApiFailure('unreachable')
    })
    const serviceMs = serviceTimeOf(response)
    if (serviceMs)
      correctClock(serviceMs)
    return response
  }

  async function call<Reply>(request: AxiosRequestConfig, reply: z.ZodType<Reply>): Promise<Reply> {
    const bearer = token()
    const response = await exchange({ ...request, headers: headers(bearer) })
    const parsed = tolerant(reply).safeParse(response.status === 204 ? undefined : response.data)
    if (response.status < 300 && parsed.success) {
      tooOld.setState(false)
      return parsed.data
    }
    const failure = failureOf(response)
    if (failure.kind === 'tooOld')
      tooOld.setState(true)
    // A late 401 for an earlier token must not sign out the account that came after it.
    if (failure.kind === 'signedOut' && bearer && bearer === token())
      await onSignedOut(signOutReasonSchema.catch('signed_out').parse(failure.code))
    throw failure
  }

  function sending(method: string): Call<unknown> {
    return (url, reply, data = {}, options) => call({ ...options, method, url, data }, reply)
  }

  return {
    get: (url, reply, params, options) => call({ ...options, url, params }, reply),
    post: sending('POST'),
    put: sending('PUT'),
    patch: sending('PATCH'),
    delete: (url, reply, data, options) => call({ ...options, method: 'DELETE', url, data }, reply),
    imageSource: path => ({ uri: origin + API_PREFIX + path, headers: headers(token()) }),
    tooOld,
  }
}
