import type { ReactNode } from 'react'
import type { PlottedLine } from '@/lib/graphs/plot'
import type { ColorRole } from '@/theme/colors'
import { symbol, symbolCircle, symbolSquare } from 'd3-shape'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useColors } from '@/theme/colors'

interface Look {
  color: ColorRole
  width: number
  dashes?: string
  shape?: typeof symbolCircle
  hollow?: boolean
}

const PLAIN: Look = { color: 'accent', width: 3, shape: symbolCircle }

// Those of one graph differ in stroke and mark as well as in colour.
const LOOKS = {
  plain: PLAIN,
  morning: PLAIN,
  evening: { color: 'text', width: 2, dashes: '5 5', shape: symbolSquare, hollow: true },
  goal: { color: 'success', width: 2, dashes: '8 5' },
} satisfies Record<string, Look>

interface LineMarksProps extends PlottedLine {
  look?: keyof typeof LOOKS
  /** Smaller marks, for when there are many. */
  dense?: boolean
}

export function LineMarks({ look = 'plain', path, marks, dense }: LineMarksProps): ReactNode {
  const colors = useColors()
  const { color, width, dashes, shape, hollow }: Look = LOOKS[look]
  const stroke = colors[color]
  const mark = { d: symbol(shape, dense ? 22 : 60)()!, fill: hollow ? colors.card : stroke, stroke, strokeWidth: 2 }
  return (
    <>
      <Path d={path} fill="none" stroke={stroke} strokeWidth={width} strokeDasharray={dashes} strokeLinejoin="round" />
      {marks.map(({ x, y }) => <Path key={x} transform={`translate(${x} ${y})`} {...mark} />)}
    </>
  )
}

export function LineKey({ look, label }: Pick<LineMarksProps, 'look'> & { label: string }): ReactNode {
  return (
    <Row style={{ maxWidth: '100%' }}>
      <View aria-hidden>
        <Svg width={36} height={16}>
          <LineMarks look={look} path="M0,8H36" marks={look === 'goal' ? [] : [{ x: 18, y: 8 }]} />
        </Svg>
      </View>
      <Text variant="note">{label}</Text>
    </Row>
  )
}
