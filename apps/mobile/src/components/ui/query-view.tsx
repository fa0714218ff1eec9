import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { failureText } from '@/api/failure-text'
import { refreshNow } from '@/api/phone'
import { useFormat } from '@/i18n/use-format'
import { troubleOf } from '@/lib/http'
import { FailureView, LoadingView } from './states'
import { Text } from './text'

type Progress = 'data' | 'dataUpdatedAt' | 'error' | 'isError' | 'isPaused'
export type QueryProgress<Data> = Pick<UseQueryResult<Data>, Progress> & { refetch: () => Promise<unknown> }

/** When the cached answer was fetched, and whether a newer one could not be. */
export function CachedTime({ query }: { query: QueryProgress<unknown> }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  if (!query.dataUpdatedAt)
    return null
  const stale = query.isError || query.isPaused
  const words = t(stale ? 'staleSince' : 'updatedAt', { when: format.dayAndTime(query.dataUpdatedAt) })
  return <Text variant="note" color={stale ? 'warning' : 'secondary'}>{words}</Text>
}

function QueryFailure({ query }: { query: QueryProgress<unknown> }): ReactNode {
  const advice = troubleOf(query.error) === 'service' ? failureText(query.error) : undefined
  return <FailureView message={advice} onRetry={() => void Promise.all([query.refetch(), refreshNow()])} />
}

interface QueryViewProps<Data> {
  query: QueryProgress<Data>
  /** Shows the cached time always, not only when a refresh has failed. */
  timed?: boolean
  children: (data: Data) => ReactNode
}

/** Cached data is shown whenever there is any; loading and failure only when there is none. */
export function QueryView<Data>({ query, timed, children }: QueryViewProps<Data>): ReactNode {
  const failed = query.isError || query.isPaused
  if (query.data === undefined)
    return failed ? <QueryFailure query={query} /> : <LoadingView />
  return (
    <>
      {(timed || failed) && <CachedTime query={query} />}
      {children(query.data)}
    </>
  )
}
