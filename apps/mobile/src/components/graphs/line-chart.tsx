import type { ReactNode } from 'react'
import type { Metric } from '@/lib/graphs/metrics'
import type { Slot } from '@/lib/graphs/series'
import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Line, Text as SvgText } from 'react-native-svg'
import { create } from 'zustand'
import { useFormat } from '@/i18n/use-format'
import { METRIC_SCALES } from '@/lib/graphs/metrics'
import { labelledSlots, plot, valueTicks } from '@/lib/graphs/plot'
import { useColors } from '@/theme/colors'
import { font, space } from '@/theme/scales'
import { useTextScale } from '@/theme/text-scale'
import { LineMarks } from './line-marks'

interface LineChartProps {
  metric: Metric
  slots: readonly Slot[]
  monthly: boolean
}

const HEIGHT = 250
const LABEL_SIZE = 14
const MAX_LABEL_SCALE = 1.25
// SVG text cannot be measured before it is drawn. These are the widest that our labels get, in ems.
const DIGIT_EMS = 0.76
const DATE_EMS = 3.8

// All charts are equally wide, so only the first has to be measured before it can be drawn.
const useChartWidth = create(() => 0)

function Drawing({ metric, slots, monthly, width }: LineChartProps & { width: number }): ReactNode {
  const { t } = useTranslation('records')
  const format = useFormat()
  const colors = useColors()
  const em = LABEL_SIZE * Math.min(useTextScale(), MAX_LABEL_SCALE)
  const ink = { fontFamily: font.regular, fontSize: em, fill: colors.secondary }

  const axis = METRIC_SCALES[metric]
  const ticks = valueTicks(slots, axis)
  const nameTick = (tick: number): string => format.number(tick, ticks.every(Number.isInteger) ? 0 : 1)
  const gridLeft = nameTick(ticks.at(-1)!).length * DIGIT_EMS * em + space.xs
  const frame = { left: gridLeft + space.md, right: width - DATE_EMS * em / 2, top: 2.5 * em, bottom: HEIGHT - 3.5 * em }
  const { lines, xOf, yOf } = plot(slots, ticks, frame)
  const nameSlot = monthly ? format.shortMonth : format.shortDay

  return (
    <Svg width={width} height={HEIGHT}>
      <SvgText {...ink} x={0} y={em}>{t(`units.${metric}`)}</SvgText>
      {ticks.map((tick, index) => (
        <Fragment key={tick}>
          <Line x1={gridLeft} x2={width} y1={yOf(tick)} y2={yOf(tick)} stroke={index ? colors.hairline : colors.outline} />
          <SvgText {...ink} x={gridLeft - space.xs} y={yOf(tick) + em / 3} textAnchor="end">{nameTick(tick)}</SvgText>
        </Fragment>
      ))}
      {labelledSlots(slots.length, frame.right - frame.left, DATE_EMS * em).map(index => (
        <Fragment key={index}>
          <Line x1={xOf(index)} x2={xOf(index)} y1={frame.bottom} y2={frame.bottom + space.xs} stroke={colors.outline} />
          <SvgText {...ink} x={xOf(index)} y={frame.bottom + 1.5 * em} textAnchor="middle">{nameSlot(slots[index]!.firstDay)}</SvgText>
        </Fragment>
      ))}
      <SvgText {...ink} x={width} y={HEIGHT - em / 2} textAnchor="end">{t(monthly ? 'graph.monthAxis' : 'graph.dayAxis')}</SvgText>
      {axis.goal !== undefined && <LineMarks look="goal" path={`M${gridLeft},${yOf(axis.goal)}H${width}`} marks={[]} />}
      {(['first', 'second'] as const).map((look, index) => lines[index] && <LineMarks key={look} look={look} dense={slots.length > 12} {...lines[index]} />)}
    </Svg>
  )
}

export function LineChart(props: LineChartProps): ReactNode {
  const { t } = useTranslation('records')
  const width = useChartWidth()
  return (
    <View accessible role="img" aria-label={t('graph.picture', { name: t(`names.${props.metric}`) })} style={{ height: HEIGHT }} onLayout={({ nativeEvent }) => useChartWidth.setState(nativeEvent.layout.width, true)}>
      {width > 0 && <Drawing {...props} width={width} />}
    </View>
  )
}
