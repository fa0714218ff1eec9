import type { ReactNode } from 'react'
import { Center, Loader } from '@mantine/core'
import { useTranslation } from 'react-i18next'
import { messageOf } from '@/api/client'
import { Failure } from './failure'

interface QueryViewProps<Data> {
  query: { data: Data | undefined, error: Error | null, refetch: () => unknown }
  children: (data: Data) => ReactNode
}

/** Loading and error states. What has loaded stays mounted when a reload fails, so a form inside keeps its values. */
export function QueryView<Data>({ query: { data, error, refetch }, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      {error && <Failure message={messageOf(error)} onRetry={refetch} />}
      {data === undefined && !error && (
        <Center p="xl">
          <Loader role="status" aria-label={t('common.loading')} />
        </Center>
      )}
      {data !== undefined && children(data)}
    </>
  )
}
