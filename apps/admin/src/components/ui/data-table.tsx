import type { ReactNode } from 'react'
import { Paper, Table, Text } from '@mantine/core'

export interface Column<Row> {
  header: string
  cell: (row: Row) => ReactNode
  /** Right-aligned. */
  numeric?: boolean
}

export interface TableLayout<Row> {
  columns: Column<Row>[]
  rowKey: (row: Row) => string | number
  /** Shown when there are no rows; it says what to do next. */
  empty: string
}

export function DataTable<Row>({ rows, columns, rowKey, empty }: TableLayout<Row> & { rows: Row[] }): ReactNode {
  if (rows.length === 0)
    return <Paper withBorder p="xl"><Text c="dimmed" ta="center">{empty}</Text></Paper>
  return (
    <Table withTableBorder highlightOnHover tabularNums verticalSpacing="sm" horizontalSpacing="md">
      <Table.Thead bg="gray.0">
        <Table.Tr>
          {columns.map(({ header, numeric }) => (
            <Table.Th
              key={header}
              ta={numeric ? 'right' : 'left'}
              style={{ wordBreak: 'keep-all' }}
            >
              {header}
            </Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {rows.map(row => (
          <Table.Tr key={rowKey(row)}>
            {columns.map(({ header, cell, numeric }) => (
              <Table.Td
                key={header}
                ta={numeric ? 'right' : 'left'}
                maw={360}
                style={{ overflowWrap: 'break-word' }}
              >
                {cell(row)}
              </Table.Td>
            ))}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  )
}
