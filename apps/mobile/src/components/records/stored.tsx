import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FailureView, LoadingView } from '@/components/ui/states'

interface StoredProps<Data> {
  query: UseQueryResult<Data>
  children: (data: Data) => ReactNode
}

const UNNOTICED_MS = 300

/** A read normally ends within a frame or two, and a spinner for that long is only a flicker. */
function SlowRead(): ReactNode {
  const [slow, setSlow] = useState(false)
  useEffect(() => {
    const timer = setTimeout(setSlow, UNNOTICED_MS, true)
    return () => clearTimeout(timer)
  }, [])
  return slow && <LoadingView />
}

/**
 * Shows records that are read from the phone itself, where a failure has nothing to do with the signal.
 * The compiler does not memoise inside `children`: return one component, so that a change redraws only its own card.
 */
export function Stored<Data>({ query, children }: StoredProps<Data>): ReactNode {
  const { t } = useTranslation('records')
  if (query.isError)
    return <FailureView message={t('unreadable')} onRetry={() => void query.refetch()} />
  return query.data === undefined ? <SlowRead /> : children(query.data)
}
