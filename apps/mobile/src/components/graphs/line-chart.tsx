import type { ReactNode } from 'react'
import type { Metric } from '@/lib/graphs/metrics'
import type { Series } from '@/lib/graphs/series'
import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Line, Text as SvgText } from 'react-native-svg'
import { create } from 'zustand'
import { useLanguage } from '@/i18n/language'
import { useFormat } from '@/i18n/use-format'
import { labelledSlots, linesOf, scalesOf, valueTicks } from '@/lib/graphs/plot'
import { useColors } from '@/theme/colors'
import { font, space } from '@/theme/scales'
import { useTextScale } from '@/theme/text-scale'
import { LineMarks } from './line-marks'

interface LineChartProps {
  metric: Metric
  series: readonly Series[]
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

function Drawing({ metric, series, monthly, width }: LineChartProps & { width: number }): ReactNode {
  const { t } = useTranslation('graphs')
  const language = useLanguage()
  const format = useFormat()
  const colors = useColors()
  const em = LABEL_SIZE * Math.min(useTextScale(), MAX_LABEL_SCALE)
  const ink = { fontFamily: font.regular, fontSize: em, fill: colors.secondary }

  const days = series[0]!.slots.map(slot => slot.firstDay)
  const nameDay = monthly ? format.shortMonth : format.shortDay
  const ticks = valueTicks(series.flatMap(({ slots }) => slots), metric)
  const nameTick = (tick: number): string => format.number(tick, ticks.every(Number.isInteger) ? 0 : 1)
  const gridLeft = nameTick(ticks.at(-1)!).length * DIGIT_EMS * em + space.xs
  const bottom = HEIGHT - 3.5 * em
  const frame = { left: gridLeft + space.md, right: width - DATE_EMS * em / 2, top: 2.5 * em, bottom }
  const scales = scalesOf(days.length, ticks, frame)
  const lines = series.flatMap(({ daypart, slots }) =>
    linesOf(slots, scales, metric.joined).map((line, index) => ({ id: `${daypart} ${index}`, look: daypart, ...line })))

  return (
    <Svg width={width} height={HEIGHT}>
      <SvgText {...ink} x={0} y={em}>{metric.unit[language]}</SvgText>
      {ticks.map((tick, index) => {
        const y = scales.yOf(tick)
        return (
          <Fragment key={tick}>
            <Line x1={gridLeft} x2={width} y1={y} y2={y} stroke={index ? colors.hairline : colors.outline} />
            <SvgText {...ink} x={gridLeft - space.xs} y={y + em / 3} textAnchor="end">{nameTick(tick)}</SvgText>
          </Fragment>
        )
      })}
      {labelledSlots(days.length, frame.right - frame.left, DATE_EMS * em).map((index) => {
        const x = scales.xOf(index)
        return (
          <Fragment key={index}>
            <Line x1={x} x2={x} y1={bottom} y2={bottom + space.xs} stroke={colors.outline} />
            <SvgText {...ink} x={x} y={bottom + 1.5 * em} textAnchor="middle">{nameDay(days[index]!)}</SvgText>
          </Fragment>
        )
      })}
      <SvgText {...ink} x={width} y={HEIGHT - em / 2} textAnchor="end">{t(monthly ? 'monthAxis' : 'dayAxis')}</SvgText>
      {metric.goal !== undefined && (
        <LineMarks look="goal" path={`M${gridLeft},${scales.yOf(metric.goal)}H${width}`} marks={[]} />
      )}
      {lines.map(({ id, ...line }) => <LineMarks key={id} dense={days.length > 12} {...line} />)}
    </Svg>
  )
}

export function LineChart(props: LineChartProps): ReactNode {
  const { t } = useTranslation('graphs')
  const language = useLanguage()
  const width = useChartWidth()
  return (
    <View
      accessible
      role="img"
      aria-label={t('picture', { name: props.metric.name[language] })}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => useChartWidth.setState(nativeEvent.layout.width, true)}
    >
      {width > 0 && <Drawing {...props} width={width} />}
    </View>
  )
}
