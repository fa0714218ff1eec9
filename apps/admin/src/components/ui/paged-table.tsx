import type { ReactNode } from 'react'
import type { TableLayout } from './data-table'
import type { PagedQuery } from '@/hooks/use-paged-query'
import { Button, Center } from '@mantine/core'
import { useTranslation } from 'react-i18next'
import { DataTable } from './data-table'
import { QueryView } from './query-view'

interface PagedTableProps<Page, Row> extends TableLayout<Row> {
  query: PagedQuery<Page>
  rowsOf: (page: Page) => Row[]
}

export function PagedTable<Page, Row>({ query, rowsOf, ...layout }: PagedTableProps<Page, Row>): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <QueryView query={query}>{({ pages }) => <DataTable rows={pages.flatMap(rowsOf)} {...layout} />}</QueryView>
      {query.hasNextPage && (
        <Center>
          <Button
            variant="default"
            loading={query.isFetchingNextPage}
            onClick={() => void query.fetchNextPage()}
          >
            {t('common.more')}
          </Button>
        </Center>
      )}
    </>
  )
}
