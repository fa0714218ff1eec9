import type { ExportLog, RedemptionFilter, RedemptionList } from '@health-points/rules/api/reports'
import type { PagedQuery } from '../use-paged-query'
import { fetchExportLog, fetchRedemptions } from '@/api/reports'
import { usePagedQuery } from '../use-paged-query'

export function useRedemptions(filter: RedemptionFilter): PagedQuery<RedemptionList> {
  return usePagedQuery(['redemptions', filter], cursor => fetchRedemptions(filter, cursor))
}

export function useExportLog(): PagedQuery<ExportLog> {
  return usePagedQuery(['exports'], fetchExportLog)
}
