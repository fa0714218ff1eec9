import type { Notices } from '@health-points/rules/api/notices'
import { isNoticeUp, noticesSchema } from '@health-points/rules/api/notices'
import { dayOf } from '@health-points/rules/days'
import { useQuery } from '@tanstack/react-query'
import { api } from '@/api/client'
import { cacheKeys } from '@/lib/cache-keys'
import { useToday } from '../use-today'
import { amendItem } from './paged-list'

async function fetchNotices(): Promise<Notices> {
  const notices = await api.get('/notices', noticesSchema)
  // The list of events may next be opened with no signal, and must not contradict Home.
  for (const event of notices.cancelledEvents)
    amendItem(cacheKeys.events, event)
  return notices
}

/** What the city last said, without whatever has run out since. */
export function useNotices(): Notices {
  const today = useToday()
  const { data } = useQuery({ queryKey: cacheKeys.notices, queryFn: fetchNotices })
  const { notice = null, cancelledEvents = [] } = data ?? {}
  return {
    notice: notice && isNoticeUp(notice, today) ? notice : null,
    cancelledEvents: cancelledEvents.filter(({ startsAt }) => dayOf(Date.parse(startsAt)) >= today),
  }
}
