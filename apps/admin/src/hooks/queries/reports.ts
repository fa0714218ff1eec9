import type { MonthlyFigures } from '@health-points/rules/api/figures'
import type { ActKind, OfficerLog } from '@health-points/rules/api/officer-log'
import type { Ceiling, CeilingChange } from '@health-points/rules/api/redemptions'
import type { RedemptionFilter, RedemptionList } from '@health-points/rules/api/reports'
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query'
import type { PagedQuery } from '../use-paged-query'
import { notifications } from '@mantine/notifications'
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query'
import { messageOf } from '@/api/client'
import { downloadFile } from '@/api/files'
import { changeCeiling, fetchCeiling, fetchFigures, fetchLog, fetchRedemptions, recountFigures } from '@/api/reports'
import { notifyDone } from '@/lib/notify'
import { queryClient } from '@/lib/query-client'
import { usePagedQuery } from '../use-paged-query'

const CEILING_KEY = ['ceiling']
const FAILURE_NOTICE = { color: 'red', autoClose: 10_000, withCloseButton: false, withBorder: true }

export function useRedemptions(filter: RedemptionFilter): PagedQuery<RedemptionList> {
  return usePagedQuery(['redemptions', filter], cursor => fetchRedemptions(filter, cursor))
}

/** A filter that has not changed would otherwise keep showing what it found before. */
export function reloadRedemptions(filter: RedemptionFilter): void {
  void queryClient.resetQueries({ queryKey: ['redemptions', filter], exact: true })
}

export function useCeiling(): UseQueryResult<Ceiling> {
  return useQuery({ queryKey: CEILING_KEY, queryFn: fetchCeiling })
}

export function useChangeCeiling(): UseMutationResult<Ceiling, Error, CeilingChange> {
  return useMutation({
    mutationFn: changeCeiling,
    onSuccess: () => notifyDone(),
    // Shows a colleague's change, which a second try then knowingly replaces.
    onError: () => queryClient.invalidateQueries({ queryKey: CEILING_KEY }),
  })
}

export function useFigures(month?: string): UseQueryResult<MonthlyFigures> {
  return useQuery({
    queryKey: ['figures', month],
    queryFn: () => fetchFigures(month),
    placeholderData: keepPreviousData,
  })
}

export function useRecount(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: recountFigures })
}

export function useLog(kind?: ActKind): PagedQuery<OfficerLog> {
  return usePagedQuery(['log', kind], cursor => fetchLog(kind, cursor))
}

/** Saves an export, given the parameters of its address. */
export function useDownload(url: string): UseMutationResult<void, Error, object | undefined> {
  return useMutation({
    mutationFn: params => downloadFile(url, params),
    onError: error => notifications.show({ ...FAILURE_NOTICE, message: messageOf(error) }),
  })
}
