import type { ReactNode } from 'react'
import { Table } from '@mantine/core'

/** One record as labelled rows. Rows without a value are left out. */
export function Facts({ rows }: { rows: [label: string, value: ReactNode][] }): ReactNode {
  return (
    <Table variant="vertical" layout="fixed" withTableBorder maw={640}>
      <Table.Tbody>
        {rows.filter(([, value]) => value !== null).map(([label, value]) => (
          <Table.Tr key={label}>
            <Table.Th scope="row" w={190}>{label}</Table.Th>
            <Table.Td style={{ overflowWrap: 'break-word', whiteSpace: 'pre-wrap' }}>{value}</Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  )
}
