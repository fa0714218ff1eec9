import type { ManagedNotice, NoticeBody } from '@health-points/rules/api/notices'
import { managedNoticeSchema } from '@health-points/rules/api/notices'
import { request } from './client'

export function fetchNotice(): Promise<ManagedNotice> {
  return request(managedNoticeSchema, { url: '/notice' })
}

export function saveNotice(data: NoticeBody): Promise<ManagedNotice> {
  return request(managedNoticeSchema, { method: 'PUT', url: '/notice', data })
}

/** Refused if a colleague has put up another notice meanwhile. One that is already down stays so. */
export async function takeDownNotice({ endsOn, version }: ManagedNotice): Promise<ManagedNotice> {
  const latest = await fetchNotice()
  if (!latest.text)
    return latest
  return saveNotice({ text: '', endsOn, baseVersion: version })
}
