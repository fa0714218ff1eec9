import type { ReactNode } from 'react'
import { groupCode } from '@health-points/rules/codes'
import { Text } from '@mantine/core'

/** A join or link code, grouped for reading aloud. One click selects it all. */
export function CodeText({ code }: { code: string }): ReactNode {
  return <Text span ff="monospace" fw={700} style={{ userSelect: 'all', whiteSpace: 'nowrap' }}>{groupCode(code)}</Text>
}
