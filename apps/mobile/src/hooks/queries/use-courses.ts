import type { WalkedCourse } from '@health-points/rules/api/courses'
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query'
import { dayOf } from '@health-points/rules/days'
import { useMutation, useQuery } from '@tanstack/react-query'
import { fetchCourses, postPick } from '@/api/courses'
import { passBook, PASSES_KEY } from '@/api/passes'
import { records, refreshNow } from '@/api/phone'
import { cacheKeys } from '@/lib/cache-keys'
import { clock } from '@/lib/clock'
import { queryClient, recordsClient } from '@/lib/query-client'
import { useSession } from '@/stores/session-store'
import { reload } from './paged-list'

function totalAwarded(courses: WalkedCourse[] = []): number {
  return courses.reduce((sum, { progress }) => sum + (progress?.awarded ?? 0), 0)
}

/** The service pays for a finished course while it answers, so the balance on the phone may now be behind. */
function noticingAwards(courses: WalkedCourse[]): WalkedCourse[] {
  if (totalAwarded(courses) !== totalAwarded(queryClient.getQueryData(cacheKeys.courses)))
    void queryClient.cancelQueries({ queryKey: cacheKeys.points }).then(() => reload(cacheKeys.points))
  return courses
}

export function useCourses(): UseQueryResult<WalkedCourse[]> {
  return useQuery({ queryKey: cacheKeys.courses, queryFn: () => fetchCourses().then(noticingAwards) })
}

export function usePickRoute(courseId: string): UseMutationResult<WalkedCourse[], Error, void> {
  return useMutation({
    async mutationFn() {
      // The route counts steps from this moment, so the service has to know where today's count stands.
      await refreshNow()
      const date = dayOf(clock.now())
      return noticingAwards(await postPick(courseId, { today: { date, steps: await records.stepsOn(date) ?? 0 } }))
    },
    async onSuccess(courses) {
      await queryClient.cancelQueries({ queryKey: cacheKeys.courses })
      queryClient.setQueryData(cacheKeys.courses, courses)
    },
    onError: () => reload(cacheKeys.courses),
  })
}

interface Passed {
  /** By the service's record or the phone's. */
  ids: number[]
  hasUnsent: boolean
}

export function usePassedCheckpoints({ id, stops, progress }: WalkedCourse): Passed {
  const owner = useSession(state => state.account?.id)
  const book = useQuery({ queryKey: [...PASSES_KEY, owner], queryFn: passBook.read }, recordsClient)
  const own = book.data?.filter(({ courseId }) => courseId === id) ?? []
  const passed = new Set([...progress?.checkpointsHit ?? [], ...own.map(({ stopId }) => stopId)])
  const ids = stops.map(stop => stop.id).filter(stopId => passed.has(stopId))
  return { ids, hasUnsent: own.some(({ unsentFix }) => unsentFix) }
}
