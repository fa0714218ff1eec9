import type { AxiosRequestConfig, AxiosResponse } from 'axios'
import type { z } from 'zod'
import { errorReplySchema } from '@health-points/rules/api/common'
import { ADMIN_PREFIX } from '@health-points/rules/api/officers'
import axios from 'axios'
import { currentLanguage, i18n } from '@/i18n/i18n'
import { useSignInStore } from '@/stores/sign-in'

const TIMEOUT_MS = 30_000

/** The service's own refusal, worded in the officer's language. */
export class Refusal extends Error {
  constructor(message: string, readonly field?: string, readonly code?: string) {
    super(message)
  }
}

export function messageOf(error: unknown): string {
  return error instanceof Refusal ? error.message : i18n.t('common.unreachable')
}

const http = axios.create({ baseURL: ADMIN_PREFIX, timeout: TIMEOUT_MS, validateStatus: null })

async function refusalIn({ data }: AxiosResponse<unknown>): Promise<Refusal> {
  const { error } = errorReplySchema.parse(data instanceof Blob ? JSON.parse(await data.text()) : data)
  return new Refusal(error.message, error.field, error.code)
}

/** A call whose reply is not needed. */
export async function send<Reply = unknown>(config: AxiosRequestConfig): Promise<AxiosResponse<Reply>> {
  const token = useSignInStore.getState().officer?.token
  const response = await http.request<Reply>({
    ...config,
    headers: { 'Accept-Language': currentLanguage(), 'Authorization': token && `Bearer ${token}`, ...config.headers },
  })
  if (response.status < 300)
    return response
  const refusal = await refusalIn(response)
  // A late reply to an older token says nothing about the present sign-in.
  if (response.status === 401 && token && token === useSignInStore.getState().officer?.token)
    useSignInStore.setState({ expired: true })
  throw refusal
}

/** A call under `/api/v1/admin`, with its reply checked against the shared schema. */
export async function request<Reply>(replySchema: z.ZodType<Reply>, config: AxiosRequestConfig): Promise<Reply> {
  return replySchema.parse((await send(config)).data)
}
